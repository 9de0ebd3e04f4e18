"""An account's yearly totals. A replaced statement adds to no amount and is never unread."""

from uuid import UUID

from sqlalchemy import extract, func, select

from tilia.accounts.models import AccountRow
from tilia.database import Reader
from tilia.statements.models import (
    DeliveryChannel,
    ReimbursementItemRow,
    StatementDeliveryRow,
    StatementRow,
)
from tilia.statements.schemas import StatementSummary, UnlinkedItem, YearTotals

IS_CURRENT = ~StatementRow.replaced


async def get_summary(session: Reader, account_id: UUID) -> StatementSummary:
    totals = await sum_years(session, account_id)
    for year, postal_count in (await count_postal_statements(session, account_id)).items():
        totals[year] = totals.get(year, {"year": year}) | {"postal_count": postal_count}
    years = [YearTotals.model_validate(totals[year]) for year in sorted(totals, reverse=True)]
    return StatementSummary(
        unread_count=sum(year_totals.unread_count for year_totals in years),
        years=years,
        unlinked_items=await list_unlinked_items(session, account_id),
    )


async def sum_years(session: Reader, account_id: UUID) -> dict[int, dict[str, int]]:
    year = extract("year", StatementRow.issued_at).label("year")
    invoiced_cents = func.sum(StatementRow.invoiced_cents).filter(IS_CURRENT)
    reimbursed_cents = func.sum(StatementRow.reimbursed_cents).filter(IS_CURRENT)
    result = await session.execute(
        select(
            year,
            func.count().label("mailbox_count"),
            func.count().filter(IS_CURRENT, ~StatementRow.read).label("unread_count"),
            func.coalesce(invoiced_cents, 0).label("invoiced_cents"),
            func.coalesce(reimbursed_cents, 0).label("reimbursed_cents"),
        )
        .where(StatementRow.account_id == account_id)
        .group_by(year)
    )
    return {int(row["year"]): dict(row) for row in result.mappings()}


async def count_postal_statements(session: Reader, account_id: UUID) -> dict[int, int]:
    year = extract("year", StatementDeliveryRow.issued_at)
    result = await session.execute(
        select(year, func.count())
        .join(AccountRow, AccountRow.contract_id == StatementDeliveryRow.contract_id)
        .where(
            AccountRow.id == account_id,
            StatementDeliveryRow.delivery == DeliveryChannel.POST,
            StatementDeliveryRow.replaced_by_id.is_(None),
            StatementDeliveryRow.issued_at.is_not(None),
        )
        .group_by(year)
    )
    return {int(issue_year): postal_count for issue_year, postal_count in result}


async def list_unlinked_items(session: Reader, account_id: UUID) -> list[UnlinkedItem]:
    result = await session.execute(
        select(
            ReimbursementItemRow.statement_id,
            ReimbursementItemRow.index.label("item_index"),
            StatementRow.issued_at,
            ReimbursementItemRow.invoiced_cents,
            ReimbursementItemRow.reimbursed_cents,
        )
        .join(StatementRow)
        .where(
            StatementRow.account_id == account_id,
            IS_CURRENT,
            ReimbursementItemRow.submission_id.is_(None),
        )
        .order_by(StatementRow.issued_at, StatementRow.posted_at, ReimbursementItemRow.index)
    )
    return [UnlinkedItem.model_validate(row) for row in result]
