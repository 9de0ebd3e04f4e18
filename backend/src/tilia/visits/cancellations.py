"""Cancels the visits of deleted accounts, and repeats each call until the partner answers."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.database import Database
from tilia.partner.client import PartnerClient
from tilia.partner.polling import LATE_REQUEST_PERIOD, Poller
from tilia.settings import Settings
from tilia.visits.models import VisitCancellationRow, VisitRow
from tilia.visits.tracking import cancel_at_partner


async def queue_cancellations(session: AsyncSession, account_id: UUID) -> None:
    """Queue each visit of the account that may be open at the partner."""
    visits = select(VisitRow.id, VisitRow.partner_id, func.now()).where(
        VisitRow.account_id == account_id, VisitRow.next_poll_at.is_not(None)
    )
    await session.execute(
        insert(VisitCancellationRow).from_select(["id", "partner_id", "next_poll_at"], visits)
    )


def create_cancellation_poller(
    database: Database, partner: PartnerClient, settings: Settings
) -> Poller[VisitCancellationRow]:
    async def send_cancellation(session: AsyncSession, row: VisitCancellationRow) -> None:
        partner_visit = await cancel_at_partner(partner, row.id, row.partner_id)
        may_arrive_late = datetime.now(UTC) - row.created_at < LATE_REQUEST_PERIOD
        if partner_visit or row.partner_id or not may_arrive_late:
            async with session.begin():
                await session.execute(delete(VisitCancellationRow).filter_by(id=row.id))

    interval_seconds = settings.partner_poll_interval_seconds
    return Poller(database, VisitCancellationRow, interval_seconds, send_cancellation)
