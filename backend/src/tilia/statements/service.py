"""A policyholder's view of their statements."""

from datetime import date
from uuid import UUID

from sqlalchemy import extract, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.accounts.queries import load_own_row
from tilia.database import Reader
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.normalization import normalize_spelling
from tilia.pagination import Keyset
from tilia.statements.models import ReimbursementItemRow, StatementRow
from tilia.statements.schemas import (
    Reimbursement,
    Statement,
    StatementFilter,
    StatementListPage,
    StatementSummary,
    YearTotals,
)

# A query without ORM attributes skips the ORM's compilation and row loading.
COLUMNS = StatementRow.__table__.columns
NEWEST_FIRST = Keyset(COLUMNS.issued_at, COLUMNS.posted_at, COLUMNS.id, descending=True)
LIST_QUERY = select(
    COLUMNS.id,
    COLUMNS.title,
    COLUMNS.issued_at,
    COLUMNS.posted_at,
    COLUMNS.read,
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


async def get_summary(session: Reader, account_id: UUID) -> StatementSummary:
    year = extract("year", StatementRow.issued_at).label("year")
    result = await session.execute(
        select(
            year,
            func.count().filter(~StatementRow.read).label("unread_count"),
            func.coalesce(func.sum(StatementRow.invoiced_cents), 0).label("invoiced_cents"),
            func.coalesce(func.sum(StatementRow.reimbursed_cents), 0).label("reimbursed_cents"),
        )
        .where(StatementRow.account_id == account_id)
        .group_by(year)
        .order_by(year.desc())
    )
    rows = result.all()
    return StatementSummary(
        unread_count=sum(row.unread_count for row in rows),
        years=[YearTotals.model_validate(row) for row in rows],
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


async def find_reimbursements(
    session: Reader, submission_ids: list[UUID]
) -> dict[UUID, Reimbursement]:
    item = ReimbursementItemRow
    result = await session.execute(
        select(
            item.submission_id,
            func.sum(item.invoiced_cents)
            .over(partition_by=item.submission_id)
            .label("invoiced_cents"),
            func.sum(item.reimbursed_cents)
            .over(partition_by=item.submission_id)
            .label("reimbursed_cents"),
            item.statement_id,
            StatementRow.posted_at,
        )
        .join_from(item, StatementRow)
        .where(item.submission_id.in_(submission_ids))
        .order_by(StatementRow.posted_at)
    )
    return {row.submission_id: Reimbursement.model_validate(row) for row in result}
