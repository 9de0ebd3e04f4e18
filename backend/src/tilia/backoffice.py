"""Authentication of the insurer's back office."""

from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tilia.api_keys import check_api_key
from tilia.errors import describe_errors
from tilia.settings import AppSettings

api_key_scheme = HTTPBearer(scheme_name="BackofficeApiKey", auto_error=False)


async def require_api_key(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(api_key_scheme)],
    settings: AppSettings,
) -> None:
    check_api_key(
        credentials,
        "BACKOFFICE_API_KEY",
        settings.backoffice_api_key,
        settings.backoffice_fallback_api_key,
    )


def create_backoffice_router() -> APIRouter:
    return APIRouter(
        prefix="/backoffice",
        tags=["backoffice"],
        dependencies=[Depends(require_api_key)],
        responses=describe_errors(401),
    )
