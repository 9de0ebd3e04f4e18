"""Copies a visit's state from the partner and publishes an event for each change."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.database import Database
from tilia.encryption import Cipher
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.partner.client import PartnerClient
from tilia.partner.polling import poll_due_rows
from tilia.partner.schemas import PartnerVisit, VisitContent
from tilia.prescriptions.service import issue_prescription
from tilia.settings import Settings
from tilia.visits.models import OPEN_STATUSES, VisitRow, VisitStatus

# From this long before its slot, a booked visit is polled as often as a waiting one.
SLOT_LEAD_TIME = timedelta(minutes=15)
STATUS_EVENT_TYPES = {
    VisitStatus.IN_CALL: EventType.DOCTOR_READY,
    VisitStatus.COMPLETED: EventType.VISIT_ENDED,
    VisitStatus.REFERRED_IN_PERSON: EventType.VISIT_ENDED,
}


def convert_status(partner_visit: PartnerVisit) -> VisitStatus:
    return (
        VisitStatus.REQUESTED
        if partner_visit.status == "scheduled"
        else VisitStatus(partner_visit.status)
    )


def extract_content(partner_visit: PartnerVisit) -> VisitContent:
    return VisitContent.model_validate(partner_visit.model_dump())


def is_stale_status(stored_status: VisitStatus, partner_status: VisitStatus) -> bool:
    return (
        stored_status not in OPEN_STATUSES
        or partner_status in OPEN_STATUSES[: OPEN_STATUSES.index(stored_status)]
    )


async def apply_partner_visit(
    session: AsyncSession, cipher: Cipher, visit_id: UUID, partner_visit: PartnerVisit
) -> VisitRow:
    """Update the visit in the caller's transaction, unless the partner's status is stale."""
    visit = await session.get_one(VisitRow, visit_id, with_for_update=True, populate_existing=True)
    status, content = convert_status(partner_visit), extract_content(partner_visit)
    if is_stale_status(visit.status, status):
        return visit

    previous_content = cipher.decrypt_model(VisitContent, visit.encrypted_content, visit.id)
    if status != visit.status and status in STATUS_EVENT_TYPES:
        await publish_event(session, visit.account_id, STATUS_EVENT_TYPES[status], visit.id)
    elif (status, content, partner_visit.slot_at) != (
        visit.status,
        previous_content,
        visit.slot_at,
    ):
        await publish_event(session, visit.account_id, EventType.VISIT_UPDATED, visit.id)

    visit.status = status
    visit.encrypted_content = cipher.encrypt_model(content, visit.id)
    visit.slot_at = partner_visit.slot_at
    visit.started_at = partner_visit.started_at
    visit.ended_at = partner_visit.ended_at
    if status not in OPEN_STATUSES:
        visit.next_poll_at = None
        for prescription in partner_visit.prescriptions:
            await issue_prescription(session, cipher, visit.account_id, visit.id, prescription)
    return visit


async def poll_visits(
    database: Database, cipher: Cipher, partner: PartnerClient, settings: Settings
) -> None:
    slow_interval = timedelta(seconds=settings.partner_slow_poll_interval_seconds)

    async def poll_visit(claimed_visit: VisitRow) -> None:
        partner_visit = await partner.get_visit(claimed_visit.partner_id)
        async with database.open_session.begin() as session:
            if not await session.get(VisitRow, claimed_visit.id, with_for_update=True):
                # The account was deleted during the call.
                return
            visit = await apply_partner_visit(session, cipher, claimed_visit.id, partner_visit)
            if visit.status == VisitStatus.REQUESTED and visit.slot_at and visit.next_poll_at:
                due_at = min(datetime.now(UTC) + slow_interval, visit.slot_at - SLOT_LEAD_TIME)
                visit.next_poll_at = max(visit.next_poll_at, due_at)

    await poll_due_rows(database, VisitRow, settings.partner_poll_interval_seconds, poll_visit)
