"""Account lookups that several features share."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from tilia.accounts.models import AccountRow, AccountStatus
from tilia.contracts.models import ContractRow, ContractType
from tilia.database import Base, Reader
from tilia.errors import NotFoundError

RowT = TypeVar("RowT", bound=Base)

HAS_APP_ACCESS = and_(
    AccountRow.status == AccountStatus.ACTIVE,
    ContractRow.contract_type != ContractType.ABROAD_ONLY,
)


def select_accounts() -> Select[AccountRow]:
    """Select accounts with their contracts loaded."""
    return select(AccountRow).join(AccountRow.contract).options(contains_eager(AccountRow.contract))


async def load_account(session: Reader, account_id: UUID) -> AccountRow:
    return (await session.scalars(select_accounts().where(AccountRow.id == account_id))).one()


def select_accounts_for_update() -> Select[AccountRow]:
    """Also reload the accounts, and hold their row locks until the transaction ends."""
    return (
        select_accounts()
        # FOR NO KEY UPDATE does not block inserts that reference the account.
        .with_for_update(of=AccountRow, key_share=True)
        .execution_options(populate_existing=True)
    )


async def find_account_for_update(
    session: AsyncSession, condition: ColumnElement[bool]
) -> AccountRow | None:
    """Return None also if the account was deleted while this waited for its lock."""
    return await session.scalar(select_accounts_for_update().where(condition))


async def load_account_for_update(session: AsyncSession, account_id: UUID) -> AccountRow:
    query = select_accounts_for_update().where(AccountRow.id == account_id)
    return (await session.scalars(query)).one()


async def load_own_row(session: Reader, model: type[RowT], account_id: UUID, row_id: UUID) -> RowT:
    """Load a row by id. Another account's row is indistinguishable from a missing one."""
    row = await session.scalar(select(model).filter_by(id=row_id, account_id=account_id))
    if row is None:
        raise NotFoundError(f"None of the account's {model.__tablename__} has id={row_id}")
    return row
