from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.account_deletion.erasure import erase_account, lock_account_data
from tilia.account_deletion.models import DeletedAccountRow, hash_account_id
from tilia.accounts.models import AccountRow
from tilia.accounts.passwords import verify_password
from tilia.authentication.schemas import LoginRequest
from tilia.database import Reader
from tilia.errors import ErrorCode, ForbiddenError
from tilia.throttling.service import Throttle


async def is_account_deleted(session: Reader, account_id: UUID) -> bool:
    return await session.get(DeletedAccountRow, hash_account_id(account_id)) is not None


async def delete_own_account(
    session: AsyncSession, throttle: Throttle, account_id: UUID, password: str
) -> None:
    async with session.begin():
        account = await session.get(AccountRow, account_id)
    if account is None:
        return
    # Both routes test the password for a session, so they share one attempt limit.
    await throttle.record_attempt("change_password", account.user_id)
    await delete_with_password(session, account, password)


async def delete_with_credentials(
    session: AsyncSession, throttle: Throttle, credentials: LoginRequest
) -> None:
    """Needs no session, so it also deletes a locked account."""
    async with session.begin():
        account = await session.scalar(select(AccountRow).filter_by(user_id=credentials.user_id))
    await throttle.record_attempt("login", credentials.user_id)
    await delete_with_password(session, account, credentials.password)


async def delete_with_password(
    session: AsyncSession, account: AccountRow | None, password: str
) -> None:
    mismatch_error = ForbiddenError(ErrorCode.WRONG_PASSWORD, "password does not match")
    password_hash = account.password_hash if account else None
    if not await verify_password(password, password_hash) or account is None:
        raise mismatch_error

    async with session.begin():
        locked_account = await lock_account_data(session, account.id)
        if locked_account is None:
            # A concurrent request deleted it first.
            return
        if locked_account.password_hash != password_hash:
            raise mismatch_error
        await erase_account(session, account.id)
