"""The queue of letters that the back office prints and posts."""

from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.accounts.models import AccountRow, AccountStatus
from tilia.contracts.models import ContractRow
from tilia.contracts.service import match_policy_number
from tilia.database import Reader
from tilia.encryption import Cipher
from tilia.errors import NotFoundError
from tilia.normalization import normalize_identifier
from tilia.pagination import Keyset
from tilia.registration.codes import generate_activation_code
from tilia.registration.models import LetterRow
from tilia.registration.schemas import Letter, LetterFilter, LetterListPage

ACTIVATION_CODE_LIFETIME = timedelta(days=30)
OLDEST_FIRST = Keyset(LetterRow.queued_at, LetterRow.id, descending=False)


async def queue_letter(session: AsyncSession, cipher: Cipher, account: AccountRow) -> LetterRow:
    """Replace the account's letter, and with it the pending code, in the caller's transaction."""
    await session.execute(delete(LetterRow).where(LetterRow.account_id == account.id))
    letter_id = uuid4()
    activation_code = generate_activation_code()
    letter = LetterRow(
        id=letter_id,
        account_id=account.id,
        code_digest=cipher.compute_digest(normalize_identifier(activation_code)),
        encrypted_code=cipher.encrypt_text(activation_code, letter_id),
        expires_at=func.now() + ACTIVATION_CODE_LIFETIME,
    )
    session.add(letter)
    if account.status == AccountStatus.REGISTERED:
        account.status = AccountStatus.LETTERED
    return letter


async def list_pending_letters(
    session: Reader, cipher: Cipher, filters: LetterFilter
) -> LetterListPage:
    query = (
        select(
            LetterRow.id,
            LetterRow.encrypted_code,
            LetterRow.queued_at,
            LetterRow.expires_at,
            AccountRow.user_id,
            ContractRow.policy_number,
            ContractRow.given_name,
            ContractRow.surname,
            ContractRow.street,
            ContractRow.postcode,
            ContractRow.city,
        )
        .join_from(LetterRow, AccountRow)
        .join(AccountRow.contract)
        .where(LetterRow.encrypted_code.is_not(None), LetterRow.expires_at > func.now())
    )
    if filters.policy_number:
        query = query.where(match_policy_number(filters.policy_number))

    def build_letter(row: dict[str, Any]) -> Letter:
        return Letter(**row, activation_code=cipher.decrypt_text(row["encrypted_code"], row["id"]))

    page = await OLDEST_FIRST.fetch_page(session, query, filters, build_letter)
    return LetterListPage.model_validate(page)


async def dispatch_letter(session: AsyncSession, letter_id: UUID) -> None:
    async with session.begin():
        letter = await session.get(LetterRow, letter_id, with_for_update=True)
        if letter is None:
            raise NotFoundError(f"No letter has id={letter_id}")
        letter.encrypted_code = None
