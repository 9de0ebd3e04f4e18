from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.account_management.schemas import Account, ChangePasswordRequest
from tilia.accounts.models import AccountRow, AccountStatus, Language
from tilia.accounts.passwords import hash_password, verify_password
from tilia.accounts.queries import (
    find_account_for_update,
    load_account,
    load_account_for_update,
    select_accounts,
)
from tilia.authentication.service import revoke_sessions
from tilia.contracts.service import build_contract, match_policy_number, read_earlier_tariffs
from tilia.database import Reader
from tilia.encryption import Cipher
from tilia.errors import ErrorCode, ForbiddenError, InvalidInputError, NotFoundError
from tilia.events.service import publish_revocation
from tilia.sessions.tokens import Principal
from tilia.throttling.service import Throttle


def build_account(cipher: Cipher, account: AccountRow) -> Account:
    return Account(
        **build_contract(cipher, account.contract).model_dump(),
        id=account.id,
        user_id=account.user_id,
        status=account.status,
        language=account.language,
        created_at=account.created_at,
        earlier_tariffs=read_earlier_tariffs(cipher, account.contract),
    )


def require_account(account: AccountRow | None) -> AccountRow:
    if account is None:
        raise NotFoundError("No account is registered for policyNumber")
    return account


async def load_account_by_policy_number(session: Reader, policy_number: str) -> AccountRow:
    query = select_accounts().where(match_policy_number(policy_number))
    return require_account(await session.scalar(query))


async def set_language(session: AsyncSession, account_id: UUID, language: Language) -> AccountRow:
    async with session.begin():
        account = await load_account(session, account_id)
        account.language = language
    return account


async def change_password(
    session: AsyncSession, throttle: Throttle, principal: Principal, request: ChangePasswordRequest
) -> None:
    async with session.begin():
        account = await load_account(session, principal.account_id)
    current_hash = account.password_hash
    await throttle.record_attempt("change_password", account.user_id)
    # Checked first, so that a request repeated after a lost response learns the outcome.
    if await verify_password(request.new_password, current_hash):
        raise InvalidInputError(ErrorCode.PASSWORD_UNCHANGED, "newPassword is already set")
    is_verified = await verify_password(request.current_password, current_hash)
    new_hash = await hash_password(request.new_password)

    async with session.begin():
        account = await load_account_for_update(session, account.id)
        if not is_verified or account.password_hash != current_hash:
            raise ForbiddenError(ErrorCode.WRONG_PASSWORD, "currentPassword does not match")
        account.password_hash = new_hash
        await revoke_sessions(session, account.id, except_session_id=principal.session_id)
    await throttle.reset_attempts("change_password", account.user_id)


async def set_status(
    session: AsyncSession, policy_number: str, status: AccountStatus
) -> AccountRow:
    async with session.begin():
        account = require_account(
            await find_account_for_update(session, match_policy_number(policy_number))
        )
        if status == AccountStatus.LOCKED:
            # The sessions are invalid from now on. Their rows let a refresh name the lock.
            account.status = AccountStatus.LOCKED
            await publish_revocation(session, account.id)
        elif account.status == AccountStatus.LOCKED:
            await revoke_sessions(session, account.id)
            account.status = (
                AccountStatus.ACTIVE if account.password_hash else AccountStatus.LETTERED
            )
    return account
