"""Authentication of the insurer's back office."""

import hmac
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tilia.errors import ErrorCode, UnauthorizedError, describe_errors
from tilia.settings import AppSettings

api_key_scheme = HTTPBearer(scheme_name="BackofficeApiKey", auto_error=False)


async def require_api_key(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(api_key_scheme)],
    settings: AppSettings,
) -> None:
    api_key = credentials.credentials if credentials else ""
    if not any(
        hmac.compare_digest(api_key.encode(), expected_key.get_secret_value().encode())
        for expected_key in (settings.backoffice_api_key, settings.backoffice_fallback_api_key)
        if expected_key is not None
    ):
        raise UnauthorizedError(
            ErrorCode.INVALID_TOKEN, "The bearer token does not match BACKOFFICE_API_KEY"
        )


def create_backoffice_router() -> APIRouter:
    return APIRouter(
        prefix="/backoffice",
        tags=["backoffice"],
        dependencies=[Depends(require_api_key)],
        responses=describe_errors(401),
    )
