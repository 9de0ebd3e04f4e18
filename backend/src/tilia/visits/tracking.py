"""Brings a visit and its counterpart at the partner into agreement, and publishes each change."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.encryption import Cipher
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.partner.client import PartnerClient
from tilia.partner.polling import LATE_REQUEST_PERIOD, lock_row
from tilia.partner.schemas import PartnerVisit
from tilia.prescriptions.service import issue_prescription
from tilia.visits.models import OPEN_STATUSES, CancellationReason, VisitRow, VisitStatus
from tilia.visits.patients import is_minor
from tilia.visits.schemas import StoredVisit

STATUS_EVENT_TYPES = {
    VisitStatus.IN_CALL: EventType.DOCTOR_READY,
    VisitStatus.COMPLETED: EventType.VISIT_ENDED,
    VisitStatus.REFERRED_IN_PERSON: EventType.VISIT_ENDED,
}


def decrypt_content(cipher: Cipher, visit: VisitRow) -> StoredVisit:
    return cipher.decrypt_model(StoredVisit, visit.encrypted_content, visit.id)


async def synchronize_visit(
    session: AsyncSession, cipher: Cipher, partner: PartnerClient, visit: VisitRow
) -> None:
    """Send the visit's pending request, or else read the visit, and store the answer.

    Raises RefusalError for a refused booking, and PartnerUnavailableError without an answer.
    """
    content = decrypt_content(cipher, visit)
    if visit.cancellation_reason:
        partner_visit = await cancel_at_partner(partner, visit.id, visit.partner_id)
    elif visit.partner_id:
        partner_visit = await partner.get_visit(visit.partner_id)
    else:
        assert content.request, "A visit without partner_id keeps its request"
        partner_visit = await partner.create_visit(content.request, str(visit.id))

    # Most polls end here, without a database round trip.
    if partner_visit and not has_changed(visit, content, partner_visit):
        return
    async with session.begin():
        locked_visit = await lock_row(session, VisitRow, visit.id)
        if locked_visit is None or locked_visit.next_poll_at is None:
            return
        if partner_visit:
            await apply_partner_visit(session, cipher, locked_visit, partner_visit)
        else:
            await record_missing_visit(session, locked_visit)


async def cancel_at_partner(
    partner: PartnerClient, visit_id: UUID, partner_id: str | None
) -> PartnerVisit | None:
    """Never repeats an unconfirmed booking, because its consent is withdrawn or out of date."""
    if partner_id:
        return await partner.cancel_visit(partner_id)
    partner_visit = await partner.find_visit(str(visit_id))
    return partner_visit and await partner.cancel_visit(partner_visit.id)


def convert_status(partner_visit: PartnerVisit) -> VisitStatus:
    is_scheduled = partner_visit.status == "scheduled"
    return VisitStatus.REQUESTED if is_scheduled else VisitStatus(partner_visit.status)


def merge_content(content: StoredVisit, partner_visit: PartnerVisit) -> StoredVisit:
    return StoredVisit.model_validate(dict(partner_visit) | {"patient": content.patient})


def has_changed(visit: VisitRow, content: StoredVisit, partner_visit: PartnerVisit) -> bool:
    status = convert_status(partner_visit)
    return (
        status not in OPEN_STATUSES
        or status != visit.status
        or partner_visit.slot_at not in {None, visit.slot_at}
        or merge_content(content, partner_visit) != content
    )


def is_stale_status(stored_status: VisitStatus, partner_status: VisitStatus) -> bool:
    if stored_status in OPEN_STATUSES:
        return partner_status in OPEN_STATUSES[: OPEN_STATUSES.index(stored_status)]
    # Tilia has ended the visit. Only the partner's final status, with its results, replaces that.
    return partner_status in OPEN_STATUSES


async def apply_partner_visit(
    session: AsyncSession, cipher: Cipher, visit: VisitRow, partner_visit: PartnerVisit
) -> None:
    status, previous_content = convert_status(partner_visit), decrypt_content(cipher, visit)
    visit.partner_id = partner_visit.id
    if is_stale_status(visit.status, status):
        return
    if not has_changed(visit, previous_content, partner_visit):
        return

    content = merge_content(previous_content, partner_visit)
    visit.encrypted_content = cipher.encrypt_model(content, visit.id)
    visit.slot_at = partner_visit.slot_at or visit.slot_at
    visit.started_at = partner_visit.started_at
    event_type = EventType.VISIT_UPDATED
    if status != visit.status:
        event_type = STATUS_EVENT_TYPES.get(status, event_type)
        change_status(visit, status)
    await publish_event(session, visit.account_id, event_type, visit.id)

    if status not in OPEN_STATUSES:
        visit.ended_at = partner_visit.ended_at or visit.ended_at
        visit.next_poll_at = None
        for prescription in partner_visit.prescriptions:
            await issue_prescription(
                session, cipher, visit.account_id, visit.id, prescription, content.patient
            )
    elif content.patient and not is_minor(content.patient.birth_date, get_planned_start(visit)):
        await end_visit(session, visit, CancellationReason.PATIENT_OF_AGE)


def get_planned_start(visit: VisitRow) -> datetime:
    return visit.slot_at or visit.created_at


def change_status(visit: VisitRow, status: VisitStatus) -> None:
    visit.status = status
    if status == VisitStatus.CANCELLED:
        visit.cancellation_reason = visit.cancellation_reason or CancellationReason.PARTNER
    elif status not in {VisitStatus.REQUESTED, VisitStatus.WAITING}:
        # The call started before a pending cancellation arrived.
        visit.cancellation_reason = None
    if status not in OPEN_STATUSES:
        visit.is_outcome_unread = visit.cancellation_reason != CancellationReason.PATIENT


async def end_visit(session: AsyncSession, visit: VisitRow, reason: CancellationReason) -> None:
    """End an open visit without the partner. Later polls cancel it there or fetch its result."""
    if visit.status not in OPEN_STATUSES:
        return
    visit.cancellation_reason = visit.cancellation_reason or reason
    visit.ended_at = datetime.now(UTC)
    change_status(visit, VisitStatus.CANCELLED)
    await publish_event(session, visit.account_id, EventType.VISIT_UPDATED, visit.id)


async def record_missing_visit(session: AsyncSession, visit: VisitRow) -> None:
    await end_visit(session, visit, CancellationReason.LOST)
    if visit.ended_at and datetime.now(UTC) - visit.ended_at >= LATE_REQUEST_PERIOD:
        visit.next_poll_at = None
