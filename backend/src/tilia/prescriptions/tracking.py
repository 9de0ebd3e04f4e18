"""The jobs that move a prescription to `redeemed` or `expired`."""

from sqlalchemy import ColumnElement, Date, cast, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.database import Database
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.partner.client import PartnerClient
from tilia.partner.polling import poll_due_rows
from tilia.prescriptions.models import PrescriptionRow, RedemptionStatus
from tilia.settings import Settings

PARTNER_TODAY = cast(func.timezone("Europe/Berlin", func.now()), Date)
IS_LEASE_FREE = func.coalesce(PrescriptionRow.lease_expires_at <= func.now(), True)


async def finalize_prescriptions(
    session: AsyncSession, status: RedemptionStatus, *conditions: ColumnElement[bool]
) -> None:
    result = await session.execute(
        update(PrescriptionRow)
        .where(*conditions)
        .values(redemption=status, next_poll_at=None)
        .returning(PrescriptionRow.account_id, PrescriptionRow.id)
    )
    for account_id, prescription_id in result:
        await publish_event(session, account_id, EventType.PRESCRIPTION_UPDATED, prescription_id)


async def expire_overdue_prescriptions(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> None:
    await finalize_prescriptions(
        session,
        RedemptionStatus.EXPIRED,
        PrescriptionRow.redemption == RedemptionStatus.OPEN,
        PrescriptionRow.valid_until < PARTNER_TODAY,
        IS_LEASE_FREE,
        *conditions,
    )


async def expire_prescriptions(database: Database) -> None:
    async with database.open_session.begin() as session:
        await expire_overdue_prescriptions(session)


async def poll_redemptions(database: Database, partner: PartnerClient, settings: Settings) -> None:
    async def poll_redemption(prescription: PrescriptionRow) -> None:
        assert prescription.partner_redemption_id, "next_poll_at requires partner_redemption_id"
        redemption = await partner.get_redemption(prescription.partner_redemption_id)
        if redemption.status == "redeemed":
            async with database.open_session.begin() as session:
                await finalize_prescriptions(
                    session, RedemptionStatus.REDEEMED, PrescriptionRow.id == prescription.id
                )

    # A handover takes hours or days.
    interval_seconds = settings.partner_slow_poll_interval_seconds
    await poll_due_rows(database, PrescriptionRow, interval_seconds, poll_redemption)
