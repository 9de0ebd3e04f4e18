from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.security import HTTPAuthorizationCredentials

from tilia.account_deletion import service
from tilia.account_deletion.schemas import DeletionRequest, DeletionStatus, DeletionStatusRequest
from tilia.database import AppDatabase, ReadSession, WriteSession
from tilia.errors import ApiError, describe_errors
from tilia.sessions.dependencies import access_token_scheme
from tilia.sessions.service import check_session
from tilia.sessions.tokens import decode_access_token
from tilia.settings import AppSettings
from tilia.throttling.service import RequestThrottle

router = APIRouter(tags=["account"])


async def authenticate_deletion(
    database: AppDatabase,
    settings: AppSettings,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(access_token_scheme)],
) -> UUID:
    """Return the id of the token's account, which has a valid session or is already deleted."""
    access_token = credentials.credentials if credentials else ""
    principal = decode_access_token(access_token, settings.jwt_secret)
    try:
        await check_session(database, principal)
    except ApiError:
        async with database.open_session() as session:
            if not await service.is_account_deleted(session, principal.account_id):
                raise
    return principal.account_id


@router.post("/account/deletion", status_code=204, responses=describe_errors(401, 403, 429))
async def delete_account(
    body: DeletionRequest,
    account_id: Annotated[UUID, Depends(authenticate_deletion)],
    session: WriteSession,
    throttle: RequestThrottle,
) -> None:
    """Delete the account. A repetition answers 204 until the access token expires."""
    await service.delete_own_account(session, throttle, account_id, body.password)


@router.post("/account/deletion/status")
async def get_deletion_status(body: DeletionStatusRequest, session: ReadSession) -> DeletionStatus:
    """Tell a phone without a session whether the account with this random id is gone."""
    return DeletionStatus(is_deleted=await service.is_account_deleted(session, body.account_id))
