from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tilia.authentication.schemas import SessionTokens
from tilia.backoffice import create_backoffice_router
from tilia.database import ReadSession, WriteSession
from tilia.encryption import AppCipher
from tilia.errors import describe_errors
from tilia.registration import letters, service
from tilia.registration.schemas import (
    ActivateRequest,
    LetterFilter,
    LetterListPage,
    RegisterRequest,
    Registration,
)
from tilia.settings import AppSettings
from tilia.throttling.service import RequestThrottle

router = APIRouter(tags=["registration"], responses=describe_errors(429))
backoffice_router = create_backoffice_router()


@router.post("/register", responses=describe_errors(403))
async def register_account(
    body: RegisterRequest, session: WriteSession, cipher: AppCipher, throttle: RequestThrottle
) -> Registration:
    """Queue a letter with access data, at most one in 24 hours. This also recovers an account."""
    return await service.register_account(session, cipher, throttle, body)


@router.post("/activate", responses=describe_errors(401, 403))
async def activate_account(
    body: ActivateRequest,
    session: WriteSession,
    cipher: AppCipher,
    settings: AppSettings,
    throttle: RequestThrottle,
) -> SessionTokens:
    """Set the password with the letter's single-use code, and revoke all other sessions."""
    return await service.activate_account(session, cipher, settings.jwt_secret, throttle, body)


@backoffice_router.get("/letters")
async def list_pending_letters(
    filters: Annotated[LetterFilter, Query()], session: ReadSession, cipher: AppCipher
) -> LetterListPage:
    """List the letters that await dispatch, oldest first."""
    return await letters.list_pending_letters(session, cipher, filters)


@backoffice_router.post("/letters/{id}/dispatch", status_code=204, responses=describe_errors(404))
async def dispatch_letter(id: UUID, session: WriteSession) -> None:
    """Mark a letter as posted, which erases the server's readable copy of its code."""
    await letters.dispatch_letter(session, id)
