import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy import ColumnElement, delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.accounts.models import AccountRow, AccountStatus
from tilia.accounts.passwords import verify_password
from tilia.accounts.queries import find_account_for_update, select_accounts
from tilia.authentication.schemas import LoginRequest, SessionTokens
from tilia.contracts.service import check_contract_type
from tilia.database import Reader
from tilia.errors import ApiError, ErrorCode, ForbiddenError, UnauthorizedError
from tilia.events.service import publish_revocation
from tilia.sessions.models import DeviceSessionRow
from tilia.sessions.service import IS_SESSION_VALID
from tilia.sessions.tokens import (
    Principal,
    derive_next_refresh_token,
    encode_access_token,
    hash_refresh_token,
)
from tilia.throttling.service import Throttle

SESSION_IDLE_LIFETIME = timedelta(days=180)


def check_app_access(account: AccountRow) -> None:
    if account.status == AccountStatus.LOCKED:
        raise ForbiddenError(ErrorCode.ACCOUNT_LOCKED, "The account has status=locked")
    check_contract_type(account.contract)


def start_session(session: AsyncSession, secret: SecretStr, account: AccountRow) -> SessionTokens:
    """Add a device session to the caller's transaction, which holds the account's row lock."""
    check_app_access(account)
    principal = Principal(account_id=account.id, session_id=uuid4())
    refresh_token = secrets.token_hex(32)
    session.add(
        DeviceSessionRow(
            id=principal.session_id,
            account_id=account.id,
            token_digest=hash_refresh_token(refresh_token),
            expires_at=func.now() + SESSION_IDLE_LIFETIME,
        )
    )
    return SessionTokens(
        access_token=encode_access_token(principal, secret), refresh_token=refresh_token
    )


async def log_in(
    session: AsyncSession, secret: SecretStr, throttle: Throttle, request: LoginRequest
) -> SessionTokens:
    async with session.begin():
        account = await session.scalar(select(AccountRow).filter_by(user_id=request.user_id))
    password_hash = account.password_hash if account else None
    await throttle.record_attempt("login", request.user_id)
    mismatch_error = UnauthorizedError(
        ErrorCode.INVALID_CREDENTIALS, "userId and password do not match"
    )
    if not await verify_password(request.password, password_hash) or account is None:
        raise mismatch_error

    async with session.begin():
        account = await find_account_for_update(session, AccountRow.id == account.id)
        # A password change during the verification must not leave a session for the old password.
        if account is None or account.password_hash != password_hash:
            raise mismatch_error
        tokens = start_session(session, secret, account)
    await throttle.reset_attempts("login", request.user_id)
    return tokens


def match_token_digest(token_digest: bytes) -> ColumnElement[bool]:
    return or_(
        DeviceSessionRow.token_digest == token_digest,
        DeviceSessionRow.previous_token_digest == token_digest,
    )


async def build_refresh_error(session: Reader, token_digest: bytes) -> UnauthorizedError:
    """The status is 401 for every reason, because the app ends its session only on that status."""
    account = await session.scalar(
        select_accounts()
        .join(DeviceSessionRow, DeviceSessionRow.account_id == AccountRow.id)
        .where(match_token_digest(token_digest), DeviceSessionRow.expires_at > func.now())
    )
    if account is not None:
        try:
            check_app_access(account)
        except ApiError as error:
            return UnauthorizedError(error.code, error.detail)
    return UnauthorizedError(ErrorCode.INVALID_TOKEN, "refreshToken is revoked or expired")


async def refresh_session(
    session: AsyncSession, secret: SecretStr, refresh_token: str
) -> SessionTokens:
    """Rotate the refresh token. A token stays valid until its successor is used."""
    token_digest = hash_refresh_token(refresh_token)
    next_token = derive_next_refresh_token(refresh_token, secret)
    async with session.begin():
        result = await session.execute(
            update(DeviceSessionRow)
            .where(match_token_digest(token_digest), IS_SESSION_VALID)
            .values(
                token_digest=hash_refresh_token(next_token),
                previous_token_digest=token_digest,
                expires_at=func.now() + SESSION_IDLE_LIFETIME,
            )
            .returning(DeviceSessionRow.account_id, DeviceSessionRow.id)
        )
        row = result.one_or_none()
        if row is None:
            raise await build_refresh_error(session, token_digest)
    principal = Principal(account_id=row.account_id, session_id=row.id)
    return SessionTokens(
        access_token=encode_access_token(principal, secret), refresh_token=next_token
    )


async def end_session(session: AsyncSession, principal: Principal) -> None:
    async with session.begin():
        await session.execute(
            delete(DeviceSessionRow).where(DeviceSessionRow.id == principal.session_id)
        )
        await publish_revocation(session, principal.account_id)


async def revoke_sessions(
    session: AsyncSession, account_id: UUID, except_session_id: UUID | None = None
) -> None:
    """Revoke the account's sessions as part of the caller's transaction."""
    await session.execute(
        delete(DeviceSessionRow).where(
            DeviceSessionRow.account_id == account_id,
            DeviceSessionRow.id.is_distinct_from(except_session_id),
        )
    )
    await publish_revocation(session, account_id)
