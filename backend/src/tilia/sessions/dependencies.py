from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.exc import IntegrityError, NoResultFound

from tilia.sessions.service import check_session
from tilia.sessions.tokens import Principal, decode_access_token

access_token_scheme = HTTPBearer(scheme_name="AccessToken", bearerFormat="JWT", auto_error=False)


async def authenticate_request(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(access_token_scheme)],
) -> AsyncIterator[Principal]:
    access_token = credentials.credentials if credentials else ""
    principal = decode_access_token(access_token, request.app.state.settings.jwt_secret)
    await check_session(request.app.state.database, principal)
    try:
        yield principal
    except (IntegrityError, NoResultFound):
        # Raises 401 if the cause is that the account was deleted during the request.
        await check_session(request.app.state.database, principal)
        raise


CurrentPrincipal = Annotated[Principal, Depends(authenticate_request)]
