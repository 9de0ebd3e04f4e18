from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tilia.database import DatabaseSession
from tilia.sessions.service import check_session
from tilia.sessions.tokens import Principal, decode_access_token
from tilia.settings import AppSettings

access_token_scheme = HTTPBearer(scheme_name="AccessToken", bearerFormat="JWT", auto_error=False)


async def authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(access_token_scheme)],
    session: DatabaseSession,
    settings: AppSettings,
) -> Principal:
    access_token = credentials.credentials if credentials else ""
    principal = decode_access_token(access_token, settings.jwt_secret)
    await check_session(session, principal)
    return principal


CurrentPrincipal = Annotated[Principal, Depends(authenticate_request)]
