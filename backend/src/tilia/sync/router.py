import hashlib
from http import HTTPStatus
from typing import Annotated, Any

from fastapi import APIRouter, Header, Request, Response

from tilia.database import DatabaseSession
from tilia.errors import ErrorCode, InvalidInputError, PreconditionRequiredError, describe_errors
from tilia.files.storage import AppStorage
from tilia.files.transfer import BINARY_CONTENT, describe_download
from tilia.middleware import BodyLimit, set_body_limit
from tilia.sessions.dependencies import CurrentPrincipal
from tilia.sync import service
from tilia.sync.schemas import AttachmentId, SyncAttachmentList

BLOB_LIMIT = BodyLimit(service.MAX_BLOB_BYTE_COUNT, ErrorCode.SYNC_BLOB_TOO_LARGE)
ATTACHMENT_LIMIT = BodyLimit(service.MAX_ATTACHMENT_BYTE_COUNT, ErrorCode.SYNC_ATTACHMENT_TOO_LARGE)

OCTET_STREAM = "application/octet-stream"
BINARY_REQUEST = {"requestBody": {"required": True, "content": {OCTET_STREAM: BINARY_CONTENT}}}
BINARY_RESPONSES = describe_download(OCTET_STREAM) | describe_errors(404)
NOT_MODIFIED_RESPONSE: dict[int | str, dict[str, Any]] = {304: {}}

ConditionHeader = Annotated[str, Header()]

router = APIRouter(prefix="/sync", tags=["sync"], responses=describe_errors(401))


def build_etag_header(revision: str) -> dict[str, str]:
    return {"ETag": f'"{revision}"'}


def parse_etag(header: str) -> str:
    """A compressing proxy marks an ETag as weak; it still names the same revision."""
    return header.removeprefix("W/").strip('"')


async def read_content(request: Request, limit: BodyLimit) -> bytes:
    set_body_limit(request, limit)
    content = await request.body()
    if not content:
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "body: must not be empty")
    return content


@router.head("/blob", response_class=Response, responses=describe_errors(404))
async def get_sync_revision(principal: CurrentPrincipal, session: DatabaseSession) -> Response:
    revision = await service.get_revision(session, principal.account_id)
    return Response(headers=build_etag_header(revision))


@router.get("/blob", response_class=Response, responses=BINARY_RESPONSES | NOT_MODIFIED_RESPONSE)
async def download_sync_blob(
    principal: CurrentPrincipal, session: DatabaseSession, if_none_match: ConditionHeader = ""
) -> Response:
    """The `ETag` header is the revision."""
    revision = await service.get_revision(session, principal.account_id)
    if parse_etag(if_none_match) == revision:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=build_etag_header(revision))
    blob = await service.load_blob(session, principal.account_id)
    return Response(blob.content, media_type=OCTET_STREAM, headers=build_etag_header(blob.revision))


@router.put(
    "/blob", status_code=204, responses=describe_errors(412, 428), openapi_extra=BINARY_REQUEST
)
async def upload_sync_blob(
    request: Request,
    response: Response,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    if_match: ConditionHeader = "",
    if_none_match: ConditionHeader = "",
) -> None:
    """Replace the revision in `If-Match`, or create the blob with `If-None-Match: *`."""
    if not if_match and if_none_match != "*":
        raise PreconditionRequiredError(
            ErrorCode.REVISION_REQUIRED, "If-Match or If-None-Match: * is required"
        )
    content = await read_content(request, BLOB_LIMIT)
    account_id = principal.account_id
    if if_match:
        revision = await service.replace_blob(session, account_id, content, parse_etag(if_match))
    else:
        revision = await service.create_blob(session, account_id, content)
    response.headers.update(build_etag_header(revision))


@router.delete("/blob", status_code=204)
async def delete_sync_blob(principal: CurrentPrincipal, session: DatabaseSession) -> None:
    """Delete the blob and all attachments."""
    await service.delete_blob(session, principal.account_id)


@router.get("/attachments", response_model=SyncAttachmentList, responses=NOT_MODIFIED_RESPONSE)
async def list_sync_attachments(
    response: Response,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    if_none_match: ConditionHeader = "",
) -> SyncAttachmentList | Response:
    """The `ETag` header changes with the set of ids."""
    ids = await service.list_attachment_ids(session, principal.account_id)
    digest = hashlib.sha256(",".join(ids).encode()).hexdigest()
    if parse_etag(if_none_match) == digest:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=build_etag_header(digest))
    response.headers.update(build_etag_header(digest))
    return SyncAttachmentList(ids=ids)


@router.get("/attachments/{id}", response_class=Response, responses=BINARY_RESPONSES)
async def download_sync_attachment(
    id: AttachmentId, principal: CurrentPrincipal, session: DatabaseSession, storage: AppStorage
) -> Response:
    content = await service.read_attachment(session, storage, principal.account_id, id)
    return Response(content, media_type=OCTET_STREAM)


@router.put(
    "/attachments/{id}",
    status_code=204,
    responses=describe_errors(404),
    openapi_extra=BINARY_REQUEST,
)
async def upload_sync_attachment(
    id: AttachmentId,
    request: Request,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    storage: AppStorage,
) -> None:
    """Add an attachment to the blob; 404 without one. A repeated `id` keeps the first content."""
    content = await read_content(request, ATTACHMENT_LIMIT)
    await service.save_attachment(session, storage, principal.account_id, id, content)


@router.delete("/attachments/{id}", status_code=204)
async def delete_sync_attachment(
    id: AttachmentId, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    await service.delete_attachment(session, principal.account_id, id)
