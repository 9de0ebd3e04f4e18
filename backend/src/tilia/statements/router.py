from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from tilia.accounts.queries import load_own_row
from tilia.backoffice import create_backoffice_router
from tilia.database import ReadSession, WriteSession
from tilia.encryption import AppCipher
from tilia.errors import ErrorCode, describe_errors
from tilia.files.forms import FORM_OVERHEAD_BYTE_COUNT, describe_form, open_form
from tilia.files.inspection import MAX_PDF_BYTE_COUNT, MediaType
from tilia.files.storage import AppStorage
from tilia.files.transfer import build_download, describe_download
from tilia.middleware import BodyLimit
from tilia.sessions.dependencies import CurrentPrincipal
from tilia.statements import posting, service, summary
from tilia.statements.models import StatementRow
from tilia.statements.schemas import (
    Statement,
    StatementDelivery,
    StatementDetail,
    StatementFilter,
    StatementForm,
    StatementListPage,
    StatementSearchRequest,
    StatementSummary,
    StatementUpdate,
)

BODY_LIMIT = BodyLimit(MAX_PDF_BYTE_COUNT + FORM_OVERHEAD_BYTE_COUNT, ErrorCode.PDF_TOO_LARGE)

router = APIRouter(tags=["statements"], responses=describe_errors(401))
backoffice_router = create_backoffice_router()


@router.get("/statements")
async def list_statements(
    filters: Annotated[StatementFilter, Query()],
    principal: CurrentPrincipal,
    session: ReadSession,
) -> StatementListPage:
    """List the account's statements, newest first."""
    return await service.list_statements(session, principal.account_id, filters)


@router.post("/statements/search")
async def search_statements(
    body: StatementSearchRequest, principal: CurrentPrincipal, session: ReadSession
) -> StatementListPage:
    """List the statements whose title contains every word. POST keeps the words out of URLs."""
    return await service.list_statements(session, principal.account_id, body, body.query)


@router.get("/statements/summary")
async def get_statement_summary(
    principal: CurrentPrincipal, session: ReadSession
) -> StatementSummary:
    return await summary.get_summary(session, principal.account_id)


@router.get("/statements/{id}", responses=describe_errors(404))
async def get_statement(
    id: UUID, principal: CurrentPrincipal, session: ReadSession, cipher: AppCipher
) -> StatementDetail:
    return await service.get_statement(session, cipher, principal.account_id, id)


@router.patch("/statements/{id}", responses=describe_errors(404))
async def update_statement(
    id: UUID, body: StatementUpdate, principal: CurrentPrincipal, session: WriteSession
) -> Statement:
    return await service.set_read_state(session, principal.account_id, id, body.read)


@router.get(
    "/statements/{id}/file",
    response_class=Response,
    responses=describe_download(MediaType.PDF) | describe_errors(404),
)
async def download_statement_file(
    id: UUID, principal: CurrentPrincipal, session: ReadSession, storage: AppStorage
) -> Response:
    statement = await load_own_row(session, StatementRow, principal.account_id, id)
    return build_download(storage, statement.file_key, MediaType.PDF)


@backoffice_router.post(
    "/statements",
    status_code=201,
    responses=describe_errors(404, 409),
    openapi_extra=describe_form(StatementForm),
)
async def post_statement(
    request: Request, session: WriteSession, cipher: AppCipher, storage: AppStorage
) -> StatementDelivery:
    """Deliver a statement. With `delivery: post` it is not stored and must go out on paper.

    A repeated `id` returns the first response and has no further effect. A `replacesId` that
    already has a replacement answers 409 `already_replaced`.
    """
    async with open_form(request, session, storage, BODY_LIMIT) as receiver:
        await receiver.receive_remaining_parts()
        form = receiver.validate_fields(StatementForm)
        return await posting.post_statement(session, cipher, storage, form)
