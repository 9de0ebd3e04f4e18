import hashlib
from http import HTTPStatus
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Header, Request, Response
from fastapi.responses import StreamingResponse

from tilia.database import AppDatabase, ReadSession, WriteSession
from tilia.errors import ErrorCode, PreconditionRequiredError, describe_errors
from tilia.files.storage import AppStorage
from tilia.files.transfer import BINARY_CONTENT, StoredFileResponse, describe_download
from tilia.middleware import BodyLimit, set_body_limit
from tilia.sessions.dependencies import CurrentPrincipal
from tilia.sync import attachments, blobs
from tilia.sync.files import Upload
from tilia.sync.quota import DAILY_UPLOAD_LIMIT, MAX_ATTACHMENT_BYTE_COUNT, MAX_BLOB_BYTE_COUNT
from tilia.sync.schemas import AttachmentId, SyncAttachmentList
from tilia.throttling.uploads import meter_upload

BLOB_LIMIT = BodyLimit(MAX_BLOB_BYTE_COUNT, ErrorCode.SYNC_BLOB_TOO_LARGE)
ATTACHMENT_LIMIT = BodyLimit(MAX_ATTACHMENT_BYTE_COUNT, ErrorCode.SYNC_ATTACHMENT_TOO_LARGE)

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


def open_upload(request: Request, account_id: UUID, limit: BodyLimit) -> Upload:
    declared_byte_count = int(request.headers.get("Content-Length", 0))
    limit.check_size(declared_byte_count)
    set_body_limit(request, limit)
    return Upload(
        chunks=meter_upload(request, account_id, DAILY_UPLOAD_LIMIT).stream(),
        min_byte_count=declared_byte_count,
        max_byte_count=declared_byte_count or limit.max_byte_count,
    )


@router.head("/blob", response_class=Response, responses=describe_errors(404))
async def get_sync_revision(principal: CurrentPrincipal, session: ReadSession) -> Response:
    blob = await blobs.load_blob(session, principal.account_id)
    return Response(headers=build_etag_header(blob.revision))


@router.get("/blob", response_class=Response, responses=BINARY_RESPONSES | NOT_MODIFIED_RESPONSE)
async def download_sync_blob(
    principal: CurrentPrincipal,
    session: ReadSession,
    database: AppDatabase,
    storage: AppStorage,
    if_none_match: ConditionHeader = "",
) -> Response:
    """The `ETag` header is the revision."""
    blob = await blobs.load_blob(session, principal.account_id)
    headers = build_etag_header(blob.revision)
    if parse_etag(if_none_match) == blob.revision:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    if blob.file_key:
        return StoredFileResponse(storage, blob.file_key, OCTET_STREAM, blob.byte_count, headers)
    return StreamingResponse(
        blobs.read_content_column(database, blob),
        media_type=OCTET_STREAM,
        headers=headers | {"Content-Length": str(blob.byte_count)},
    )


@router.put(
    "/blob",
    status_code=204,
    responses=describe_errors(408, 412, 428, 429),
    openapi_extra=BINARY_REQUEST,
)
async def upload_sync_blob(
    request: Request,
    response: Response,
    principal: CurrentPrincipal,
    session: WriteSession,
    storage: AppStorage,
    if_match: ConditionHeader = "",
    if_none_match: ConditionHeader = "",
) -> None:
    """Replace the revision in `If-Match`, or create the blob with `If-None-Match: *`."""
    if not if_match and if_none_match != "*":
        raise PreconditionRequiredError(
            ErrorCode.REVISION_REQUIRED, "If-Match or If-None-Match: * is required"
        )
    upload = open_upload(request, principal.account_id, BLOB_LIMIT)
    expected_revision = parse_etag(if_match) if if_match else None
    revision = await blobs.save_blob(
        session, storage, principal.account_id, upload, expected_revision
    )
    response.headers.update(build_etag_header(revision))


@router.delete("/blob", status_code=204)
async def delete_sync_blob(principal: CurrentPrincipal, session: WriteSession) -> None:
    """Delete the blob and all attachments."""
    await blobs.delete_blob(session, principal.account_id)


@router.get("/attachments", response_model=SyncAttachmentList, responses=NOT_MODIFIED_RESPONSE)
async def list_sync_attachments(
    response: Response,
    principal: CurrentPrincipal,
    session: ReadSession,
    if_none_match: ConditionHeader = "",
) -> SyncAttachmentList | Response:
    """The `ETag` header changes with the set of ids."""
    ids = await attachments.list_attachment_ids(session, principal.account_id)
    digest = hashlib.sha256(",".join(ids).encode()).hexdigest()
    if parse_etag(if_none_match) == digest:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=build_etag_header(digest))
    response.headers.update(build_etag_header(digest))
    return SyncAttachmentList(ids=ids)


@router.get("/attachments/{id}", response_class=Response, responses=BINARY_RESPONSES)
async def download_sync_attachment(
    id: AttachmentId, principal: CurrentPrincipal, session: ReadSession, storage: AppStorage
) -> Response:
    attachment = await attachments.load_attachment(session, principal.account_id, id)
    return StoredFileResponse(storage, attachment.file_key, OCTET_STREAM, attachment.byte_count)


@router.put(
    "/attachments/{id}",
    status_code=204,
    responses=describe_errors(404, 408, 429),
    openapi_extra=BINARY_REQUEST,
)
async def upload_sync_attachment(
    id: AttachmentId,
    request: Request,
    principal: CurrentPrincipal,
    session: WriteSession,
    storage: AppStorage,
) -> None:
    """Add an attachment to the blob; 404 without one. A repeated `id` keeps the first content."""
    upload = open_upload(request, principal.account_id, ATTACHMENT_LIMIT)
    await attachments.save_attachment(session, storage, principal.account_id, id, upload)


@router.delete("/attachments/{id}", status_code=204)
async def delete_sync_attachment(
    id: AttachmentId, principal: CurrentPrincipal, session: WriteSession
) -> None:
    await attachments.delete_attachment(session, principal.account_id, id)
