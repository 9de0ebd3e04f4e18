"""Cancels the open visits of deleted accounts, and repeats each call until the partner answers."""

from contextlib import suppress
from uuid import uuid4

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.database import Database
from tilia.errors import ConflictError
from tilia.partner.client import PartnerClient
from tilia.partner.polling import poll_due_rows
from tilia.settings import Settings
from tilia.visits.models import VisitCancellationRow


def queue_cancellation(session: AsyncSession, partner_id: str) -> None:
    session.add(VisitCancellationRow(id=uuid4(), partner_id=partner_id, next_poll_at=func.now()))


async def send_cancellations(
    database: Database, partner: PartnerClient, settings: Settings
) -> None:
    async def send_cancellation(cancellation: VisitCancellationRow) -> None:
        # The partner refuses once the call has started, which leaves nothing to cancel.
        with suppress(ConflictError):
            await partner.cancel_visit(cancellation.partner_id)
        async with database.open_session.begin() as session:
            await session.execute(delete(VisitCancellationRow).filter_by(id=cancellation.id))

    interval_seconds = settings.partner_poll_interval_seconds
    await poll_due_rows(database, VisitCancellationRow, interval_seconds, send_cancellation)
