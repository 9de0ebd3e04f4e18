from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.accounts.models import AccountRow, AccountStatus
from tilia.accounts.passwords import hash_password
from tilia.accounts.queries import find_account_for_update
from tilia.authentication.schemas import SessionTokens
from tilia.authentication.service import check_app_access, revoke_sessions, start_session
from tilia.contracts.models import ContractRow
from tilia.contracts.service import check_cover, match_policy_number
from tilia.database import Reader
from tilia.encryption import Cipher
from tilia.errors import ErrorCode, InvalidInputError, UnauthorizedError
from tilia.mailbox.models import MailboxRow
from tilia.normalization import normalize_identifier
from tilia.registration.codes import generate_user_id
from tilia.registration.letters import queue_letter
from tilia.registration.matching import is_same_postcode, is_same_surname
from tilia.registration.models import LetterRow
from tilia.registration.schemas import ActivateRequest, RegisterRequest, Registration
from tilia.throttling.service import Throttle

MIN_LETTER_INTERVAL = timedelta(hours=24)


async def register_account(
    session: AsyncSession, cipher: Cipher, throttle: Throttle, request: RegisterRequest
) -> Registration:
    await throttle.record_attempt("register", normalize_identifier(request.policy_number))
    async with session.begin():
        contract = await find_contract(session, request)
        account = await ensure_account(session, contract.id)
        # A refusal also rolls back a new account.
        check_app_access(account)
        # An activated account stays recoverable, for late invoices and its statements.
        if account.password_hash is None:
            check_cover(contract, ErrorCode.CONTRACT_ENDED)

        letter = await session.scalar(select(LetterRow).where(LetterRow.account_id == account.id))
        if letter and datetime.now(UTC) - letter.queued_at < MIN_LETTER_INTERVAL:
            return Registration(letter_queued_at=letter.queued_at, is_new_letter=False)
        letter = await queue_letter(session, cipher, account)
    return Registration(letter_queued_at=letter.queued_at, is_new_letter=True)


async def find_contract(session: Reader, request: RegisterRequest) -> ContractRow:
    contract = await session.scalar(
        select(ContractRow).where(
            match_policy_number(request.policy_number),
            ContractRow.birth_date == request.birth_date,
        )
    )
    if not (
        contract
        and is_same_postcode(contract.postcode, request.postcode)
        and is_same_surname(contract.surname, request.surname)
    ):
        raise InvalidInputError(ErrorCode.CONTRACT_NOT_FOUND, "No contract matches all four fields")
    return contract


async def ensure_account(session: AsyncSession, contract_id: UUID) -> AccountRow:
    """Lock and return the contract's account, creating it and its mailbox if needed."""
    is_contract_account = AccountRow.contract_id == contract_id
    # The insert does nothing after a concurrent registration or when the user ID is taken.
    while (account := await find_account_for_update(session, is_contract_account)) is None:
        await session.execute(
            insert(AccountRow)
            .values(contract_id=contract_id, user_id=generate_user_id())
            .on_conflict_do_nothing()
        )
    await session.execute(insert(MailboxRow).values(account_id=account.id).on_conflict_do_nothing())
    return account


async def activate_account(
    session: AsyncSession,
    cipher: Cipher,
    secret: SecretStr,
    throttle: Throttle,
    request: ActivateRequest,
) -> SessionTokens:
    await throttle.record_attempt("activate", request.user_id)
    password_hash = await hash_password(request.password)

    async with session.begin():
        account = await consume_activation_code(session, cipher, request)
        await revoke_sessions(session, account.id)
        tokens = start_session(session, secret, account)
        account.password_hash = password_hash
        account.status = AccountStatus.ACTIVE
    # Failed logins before a recovery must not throttle the new password.
    await throttle.reset_attempts("login", account.user_id)
    return tokens


async def consume_activation_code(
    session: AsyncSession, cipher: Cipher, request: ActivateRequest
) -> AccountRow:
    """The account's row lock lets only one of several concurrent requests find the code."""
    mismatch_error = UnauthorizedError(
        ErrorCode.INVALID_ACTIVATION_CODE, "userId and activationCode do not match"
    )
    account = await find_account_for_update(session, AccountRow.user_id == request.user_id)
    if account is None:
        raise mismatch_error
    letter = await session.scalar(
        select(LetterRow).where(
            LetterRow.account_id == account.id,
            LetterRow.code_digest == cipher.compute_digest(request.activation_code),
        )
    )
    if letter is None:
        raise mismatch_error
    if letter.expires_at <= datetime.now(UTC):
        raise UnauthorizedError(
            ErrorCode.ACTIVATION_CODE_EXPIRED, f"activationCode expired at {letter.expires_at}"
        )
    letter.code_digest = None
    letter.encrypted_code = None
    return account
