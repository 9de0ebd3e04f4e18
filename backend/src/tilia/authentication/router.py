from fastapi import APIRouter

from tilia.authentication import service
from tilia.authentication.schemas import LoginRequest, RefreshRequest, SessionTokens
from tilia.database import WriteSession
from tilia.errors import describe_errors
from tilia.sessions.dependencies import CurrentPrincipal
from tilia.settings import AppSettings
from tilia.throttling.service import RequestThrottle

router = APIRouter(tags=["sessions"], responses=describe_errors(401))


@router.post("/login", responses=describe_errors(403, 429))
async def log_in(
    body: LoginRequest, session: WriteSession, settings: AppSettings, throttle: RequestThrottle
) -> SessionTokens:
    return await service.log_in(session, settings.jwt_secret, throttle, body)


@router.post("/session/refresh")
async def refresh_session(
    body: RefreshRequest, session: WriteSession, settings: AppSettings
) -> SessionTokens:
    """Rotate the tokens. Repeating a request whose response was lost is safe.

    A refusal is a 401 with `account_locked`, `abroad_only` or `invalid_token`.
    """
    return await service.refresh_session(session, settings.jwt_secret, body.refresh_token)


@router.delete("/session", status_code=204)
async def end_session(principal: CurrentPrincipal, session: WriteSession) -> None:
    await service.end_session(session, principal)
