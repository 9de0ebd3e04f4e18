from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from tilia.backoffice import create_backoffice_router
from tilia.database import ReadSession, WriteSession
from tilia.encryption import AppCipher
from tilia.errors import ErrorCode, describe_errors
from tilia.files.forms import FORM_OVERHEAD_BYTE_COUNT, describe_form, open_form
from tilia.files.inspection import MEBIBYTE, MediaType
from tilia.files.storage import AppStorage
from tilia.files.transfer import build_download, describe_download
from tilia.middleware import BodyLimit
from tilia.pagination import PageRequest
from tilia.sessions.dependencies import CurrentPrincipal
from tilia.submissions import review, service, upload
from tilia.submissions.schemas import (
    MAX_SUBMISSION_BYTE_COUNT,
    BackofficeSubmissionDetail,
    BackofficeSubmissionFilter,
    BackofficeSubmissionListPage,
    Duplicate,
    DuplicateRequest,
    FileIndex,
    SubmissionChangePage,
    SubmissionDecision,
    SubmissionDetail,
    SubmissionFilter,
    SubmissionForm,
    SubmissionListPage,
    SubmissionUpdate,
)
from tilia.throttling.uploads import UploadLimit, meter_upload

DAILY_UPLOAD_LIMIT = UploadLimit("submission", 2048 * MEBIBYTE)
BODY_LIMIT = BodyLimit(
    MAX_SUBMISSION_BYTE_COUNT + FORM_OVERHEAD_BYTE_COUNT, ErrorCode.SUBMISSION_TOO_LARGE
)
FILE_RESPONSES = describe_download(*MediaType) | describe_errors(404)

router = APIRouter(tags=["submissions"], responses=describe_errors(401))
backoffice_router = create_backoffice_router()


@router.post(
    "/submissions",
    status_code=201,
    responses=describe_errors(409, 429),
    openapi_extra=describe_form(SubmissionForm),
)
async def create_submission(
    request: Request,
    principal: CurrentPrincipal,
    session: WriteSession,
    cipher: AppCipher,
    storage: AppStorage,
) -> SubmissionDetail:
    """Submit documents. A repeated `id` returns the first submission, before any validation.

    A `replacesId` that already has a replacement answers 409 `already_replaced`.
    """
    account_id = principal.account_id
    metered_request = meter_upload(request, account_id, DAILY_UPLOAD_LIMIT)
    async with open_form(metered_request, session, storage, BODY_LIMIT) as receiver:
        id = await upload.receive_submission(session, cipher, storage, account_id, receiver)
    submission = await service.load_own_submission(session, account_id, id)
    return await service.build_detail(session, cipher, submission)


@router.get("/submissions")
async def list_submissions(
    filters: Annotated[SubmissionFilter, Query()],
    principal: CurrentPrincipal,
    session: ReadSession,
) -> SubmissionListPage:
    """List the account's submissions, newest first."""
    return await service.list_submissions(session, principal.account_id, filters)


@router.get("/submissions/changes")
async def list_submission_changes(
    request: Annotated[PageRequest, Query()],
    principal: CurrentPrincipal,
    session: ReadSession,
    cipher: AppCipher,
) -> SubmissionChangePage:
    """List the submissions that were created or changed after `cursor`, in that order."""
    return await service.list_changes(session, cipher, principal.account_id, request)


@router.post("/submissions/duplicates")
async def find_duplicate(
    body: DuplicateRequest, principal: CurrentPrincipal, session: ReadSession, cipher: AppCipher
) -> Duplicate:
    """Find the latest submission that contains the file and is not rejected."""
    return await service.find_duplicate(session, cipher, principal.account_id, body.sha256)


@router.get("/submissions/{id}", responses=describe_errors(404))
async def get_submission(
    id: UUID, principal: CurrentPrincipal, session: ReadSession, cipher: AppCipher
) -> SubmissionDetail:
    submission = await service.load_own_submission(session, principal.account_id, id)
    return await service.build_detail(session, cipher, submission)


@router.patch("/submissions/{id}", responses=describe_errors(404))
async def update_submission(
    id: UUID,
    body: SubmissionUpdate,
    principal: CurrentPrincipal,
    session: WriteSession,
    cipher: AppCipher,
) -> SubmissionDetail:
    """Mark a foreign invoice's original as posted, or dismiss a rejection."""
    submission = await service.update_submission(session, principal.account_id, id, body)
    return await service.build_detail(session, cipher, submission)


@router.get("/submissions/{id}/files/{index}", response_class=Response, responses=FILE_RESPONSES)
async def download_submission_file(
    id: UUID,
    index: FileIndex,
    principal: CurrentPrincipal,
    session: ReadSession,
    storage: AppStorage,
) -> Response:
    submission = await service.load_own_submission(session, principal.account_id, id)
    file = service.get_file(submission, index)
    return build_download(storage, file.file_key, file.media_type, file.byte_count)


@backoffice_router.get("/submissions")
async def list_backoffice_submissions(
    filters: Annotated[BackofficeSubmissionFilter, Query()], session: ReadSession
) -> BackofficeSubmissionListPage:
    """List the submissions of all accounts, oldest first."""
    return await review.list_submissions(session, filters)


@backoffice_router.get("/submissions/{id}", responses=describe_errors(404))
async def get_backoffice_submission(
    id: UUID, session: ReadSession, cipher: AppCipher
) -> BackofficeSubmissionDetail:
    return await review.get_submission(session, cipher, id)


@backoffice_router.patch("/submissions/{id}", responses=describe_errors(404, 409))
async def decide_submission(
    id: UUID, body: SubmissionDecision, session: WriteSession, cipher: AppCipher
) -> BackofficeSubmissionDetail:
    """Mark a sent submission as received or rejected. Repeating the same status is safe."""
    await review.decide_submission(session, id, body)
    return await review.get_submission(session, cipher, id)


@backoffice_router.get(
    "/submissions/{id}/files/{index}", response_class=Response, responses=FILE_RESPONSES
)
async def download_backoffice_submission_file(
    id: UUID, index: FileIndex, session: ReadSession, storage: AppStorage
) -> Response:
    file = service.get_file(await service.load_submission(session, id), index)
    return build_download(storage, file.file_key, file.media_type, file.byte_count)
