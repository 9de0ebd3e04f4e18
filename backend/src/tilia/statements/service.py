"""A policyholder's view of their statements."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.accounts.queries import load_own_row
from tilia.database import Reader
from tilia.encryption import Cipher
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.normalization import normalize_spelling
from tilia.pagination import Keyset
from tilia.statements.models import ReimbursementItemRow, StatementDeliveryRow, StatementRow
from tilia.statements.reimbursements import read_reason
from tilia.statements.schemas import (
    Statement,
    StatementDetail,
    StatementFilter,
    StatementItem,
    StatementListPage,
)
from tilia.submission_changes import SUBMISSIONS

# A query without ORM attributes skips the ORM's compilation and row loading.
COLUMNS = StatementRow.__table__.columns
NEWEST_FIRST = Keyset(COLUMNS.issued_at, COLUMNS.posted_at, COLUMNS.id, descending=True)
LIST_QUERY = select(
    COLUMNS.id,
    COLUMNS.title,
    COLUMNS.issued_at,
    COLUMNS.posted_at,
    COLUMNS.read,
    COLUMNS.replaced,
    COLUMNS.invoiced_cents,
    COLUMNS.reimbursed_cents,
)


async def list_statements(
    session: Reader, account_id: UUID, filters: StatementFilter, search_text: str = ""
) -> StatementListPage:
    query = LIST_QUERY.where(COLUMNS.account_id == account_id)
    if year := filters.year:
        query = query.where(COLUMNS.issued_at.between(date(year, 1, 1), date(year, 12, 31)))
    for word in search_text.split():
        query = query.where(COLUMNS.search_text.contains(normalize_spelling(word)))
    page = await NEWEST_FIRST.fetch_page(session, query, filters, Statement.model_validate)
    return StatementListPage.model_validate(page)


async def get_statement(
    session: Reader, cipher: Cipher, account_id: UUID, statement_id: UUID
) -> StatementDetail:
    statement = await load_own_row(session, StatementRow, account_id, statement_id)
    items = await session.execute(
        select(ReimbursementItemRow, SUBMISSIONS.c.reference)
        .outerjoin(SUBMISSIONS, SUBMISSIONS.c.id == ReimbursementItemRow.submission_id)
        .where(ReimbursementItemRow.statement_id == statement_id)
        .order_by(ReimbursementItemRow.index)
    )
    # The joins leave out a statement that is not in the mailbox.
    predecessor_query = (
        select(StatementRow.id)
        .join(StatementDeliveryRow, StatementDeliveryRow.id == StatementRow.id)
        .where(StatementDeliveryRow.replaced_by_id == statement_id)
    )
    successor_query = (
        select(StatementRow.id)
        .join(StatementDeliveryRow, StatementDeliveryRow.replaced_by_id == StatementRow.id)
        .where(StatementDeliveryRow.id == statement_id)
    )
    return StatementDetail(
        **Statement.model_validate(statement).model_dump(),
        replaces_id=await session.scalar(predecessor_query),
        replaced_by_id=await session.scalar(successor_query) if statement.replaced else None,
        items=[
            StatementItem(
                submission_id=item.submission_id,
                reference=reference,
                invoiced_cents=item.invoiced_cents,
                reimbursed_cents=item.reimbursed_cents,
                reason=read_reason(cipher, item),
            )
            for item, reference in items
        ],
    )


async def set_read_state(
    session: AsyncSession, account_id: UUID, statement_id: UUID, is_read: bool
) -> Statement:
    async with session.begin():
        statement = await load_own_row(session, StatementRow, account_id, statement_id)
        if statement.read != is_read:
            statement.read = is_read
            await publish_event(session, account_id, EventType.STATEMENT_READ, statement_id)
    return Statement.model_validate(statement)
