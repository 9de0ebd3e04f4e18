import hashlib
from http import HTTPStatus
from typing import Annotated, Any, TypeVar
from uuid import UUID

from fastapi import APIRouter, Header, Request, Response
from fastapi.responses import StreamingResponse

from tilia.database import AppDatabase, ReadSession, WriteSession
from tilia.errors import ErrorCode, PreconditionRequiredError, describe_errors
from tilia.files.storage import AppStorage
from tilia.files.transfer import BINARY_CONTENT, StoredFileResponse, describe_download
from tilia.middleware import BodyLimit, set_body_limit
from tilia.schemas import Schema
from tilia.sessions.dependencies import CurrentPrincipal
from tilia.sync import attachments, blobs, partitions
from tilia.sync.files import Upload
from tilia.sync.quota import DAILY_UPLOAD_LIMIT, MAX_ATTACHMENT_BYTE_COUNT, MAX_BLOB_BYTE_COUNT
from tilia.sync.schemas import (
    AttachmentId,
    EntriesRevision,
    MonthName,
    SyncAttachmentList,
    SyncPartitionList,
)
from tilia.throttling.uploads import meter_upload

BLOB_LIMIT = BodyLimit(MAX_BLOB_BYTE_COUNT, ErrorCode.SYNC_BLOB_TOO_LARGE)
ATTACHMENT_LIMIT = BodyLimit(MAX_ATTACHMENT_BYTE_COUNT, ErrorCode.SYNC_ATTACHMENT_TOO_LARGE)

OCTET_STREAM = "application/octet-stream"
BINARY_REQUEST = {"requestBody": {"required": True, "content": {OCTET_STREAM: BINARY_CONTENT}}}
BINARY_RESPONSES = describe_download(OCTET_STREAM) | describe_errors(404)
NOT_MODIFIED_RESPONSE: dict[int | str, dict[str, Any]] = {304: {}}

ConditionHeader = Annotated[str, Header()]
ListBody = TypeVar("ListBody", bound=Schema)

router = APIRouter(prefix="/sync", tags=["sync"], responses=describe_errors(401))


def build_etag_header(revision: str) -> dict[str, str]:
    return {"ETag": f'"{revision}"'}


def parse_etag(header: str) -> str:
    """A compressing proxy marks an ETag as weak; it still names the same revision."""
    return header.removeprefix("W/").strip('"')


def parse_precondition(if_match: str, if_none_match: str) -> str | None:
    """Return the revision that a PUT replaces, or None if it creates the partition."""
    if if_match:
        return parse_etag(if_match)
    if if_none_match != "*":
        raise PreconditionRequiredError(
            ErrorCode.REVISION_REQUIRED, "If-Match or If-None-Match: * is required"
        )
    return None


def build_not_modified_response(revision: str) -> Response:
    return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=build_etag_header(revision))


def build_list_response(
    body: ListBody, response: Response, if_none_match: str
) -> ListBody | Response:
    """Use the digest of `body` as its ETag."""
    digest = hashlib.sha256(body.model_dump_json().encode()).hexdigest()
    if parse_etag(if_none_match) == digest:
        return build_not_modified_response(digest)
    response.headers.update(build_etag_header(digest))
    return body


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
    if parse_etag(if_none_match) == blob.revision:
        return build_not_modified_response(blob.revision)
    headers = build_etag_header(blob.revision)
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
    expected_revision = parse_precondition(if_match, if_none_match)
    upload = open_upload(request, principal.account_id, BLOB_LIMIT)
    revision = await blobs.save_blob(
        session, storage, principal.account_id, upload, expected_revision
    )
    response.headers.update(build_etag_header(revision))


@router.delete("/blob", status_code=204)
async def delete_sync_blob(principal: CurrentPrincipal, session: WriteSession) -> None:
    """Delete the blob, all months and all attachments."""
    await blobs.delete_blob(session, principal.account_id)


@router.get("/partitions", response_model=SyncPartitionList, responses=NOT_MODIFIED_RESPONSE)
async def list_sync_partitions(
    response: Response,
    principal: CurrentPrincipal,
    session: ReadSession,
    if_none_match: ConditionHeader = "",
) -> SyncPartitionList | Response:
    """List `entries`, which is the blob, and every month. The `ETag` changes with any of them."""
    items = await partitions.list_partitions(session, principal.account_id)
    return build_list_response(SyncPartitionList(items=items), response, if_none_match)


@router.get(
    "/partitions/{name}",
    response_class=Response,
    responses=BINARY_RESPONSES | NOT_MODIFIED_RESPONSE,
)
async def download_sync_partition(
    name: MonthName,
    principal: CurrentPrincipal,
    session: ReadSession,
    storage: AppStorage,
    if_none_match: ConditionHeader = "",
) -> Response:
    """The `ETag` header is the month's revision."""
    month = await partitions.load_month(session, principal.account_id, name)
    if parse_etag(if_none_match) == month.revision:
        return build_not_modified_response(month.revision)
    headers = build_etag_header(month.revision)
    return StoredFileResponse(storage, month.file_key, OCTET_STREAM, month.byte_count, headers)


@router.put(
    "/partitions/{name}",
    status_code=204,
    responses=describe_errors(408, 412, 428, 429),
    openapi_extra=BINARY_REQUEST,
)
async def upload_sync_partition(
    name: MonthName,
    entries_revision: EntriesRevision,
    request: Request,
    response: Response,
    principal: CurrentPrincipal,
    session: WriteSession,
    storage: AppStorage,
    if_match: ConditionHeader = "",
    if_none_match: ConditionHeader = "",
) -> None:
    """Write a month like the blob; 412 also if `entriesRevision` is not current at the commit."""
    precondition = partitions.MonthPrecondition(
        entries_revision=entries_revision,
        month_revision=parse_precondition(if_match, if_none_match),
    )
    upload = open_upload(request, principal.account_id, BLOB_LIMIT)
    revision = await partitions.save_month(
        session, storage, principal.account_id, name, upload, precondition
    )
    response.headers.update(build_etag_header(revision))


@router.get("/attachments", response_model=SyncAttachmentList, responses=NOT_MODIFIED_RESPONSE)
async def list_sync_attachments(
    response: Response,
    principal: CurrentPrincipal,
    session: ReadSession,
    if_none_match: ConditionHeader = "",
) -> SyncAttachmentList | Response:
    """The `ETag` header changes with the set of ids."""
    ids = await attachments.list_attachment_ids(session, principal.account_id)
    return build_list_response(SyncAttachmentList(ids=ids), response, if_none_match)


@router.get("/attachments/{id}", response_class=Response, responses=BINARY_RESPONSES)
async def download_sync_attachment(
    id: AttachmentId, principal: CurrentPrincipal, session: ReadSession, storage: AppStorage
) -> Response:
    attachment = await attachments.load_intact_attachment(
        session, storage, principal.account_id, id
    )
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
