"""The job that repeats pending requests, follows open visits and ends those that are overdue."""

from datetime import UTC, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.database import Database
from tilia.encryption import Cipher
from tilia.partner.client import PartnerClient, RefusalError
from tilia.partner.polling import LATE_REQUEST_PERIOD, Poller, lock_row
from tilia.partner.schemas import RefusalCode
from tilia.settings import Settings
from tilia.visits.models import OPEN_STATUSES, CancellationReason, VisitRow, VisitStatus
from tilia.visits.tracking import end_visit, get_planned_start, synchronize_visit

# From this long before its slot, a booked visit is polled as often as a waiting one.
SLOT_LEAD_TIME = timedelta(minutes=15)
# The first two count from the planned start.
CONFIRMATION_TIMEOUT = timedelta(minutes=15)
WAIT_TIMEOUT = timedelta(hours=4)
CALL_TIMEOUT = timedelta(hours=2)
# After Tilia has ended a visit, the partner's result can still arrive for this long.
FOLLOW_UP_PERIOD = timedelta(days=7)


def find_timeout_reason(visit: VisitRow) -> CancellationReason | None:
    now, planned_start = datetime.now(UTC), get_planned_start(visit)
    wait_deadline = planned_start + WAIT_TIMEOUT
    if visit.status not in OPEN_STATUSES:
        return None
    if visit.partner_id is None:
        is_overdue = now >= planned_start + CONFIRMATION_TIMEOUT
        return CancellationReason.NOT_CONFIRMED if is_overdue else None
    if visit.status != VisitStatus.IN_CALL:
        return CancellationReason.NOT_STARTED if now >= wait_deadline else None
    # The bounds keep a wrong `startedAt` from ending the call at once, or never.
    call_start = min(max(visit.started_at or wait_deadline, visit.created_at), wait_deadline)
    return CancellationReason.NOT_ENDED if now >= call_start + CALL_TIMEOUT else None


def get_next_poll_time(visit: VisitRow, slow_interval: timedelta) -> datetime | None:
    """Postpone the poll of a distant booking, and of a visit that Tilia ended a while ago."""
    now = datetime.now(UTC)
    if visit.next_poll_at is None:
        return None
    if visit.ended_at and now - visit.ended_at >= FOLLOW_UP_PERIOD:
        return None
    if visit.ended_at and now - visit.ended_at >= LATE_REQUEST_PERIOD:
        return now + slow_interval
    is_booked = visit.status == VisitStatus.REQUESTED and visit.partner_id
    if is_booked and visit.slot_at and not visit.cancellation_reason:
        return max(visit.next_poll_at, min(now + slow_interval, visit.slot_at - SLOT_LEAD_TIME))
    return visit.next_poll_at


def create_visit_poller(
    database: Database, cipher: Cipher, partner: PartnerClient, settings: Settings
) -> Poller[VisitRow]:
    slow_interval = timedelta(seconds=settings.partner_slow_poll_interval_seconds)

    async def apply_time_limits(session: AsyncSession, due_visit: VisitRow) -> None:
        is_postponed = get_next_poll_time(due_visit, slow_interval) != due_visit.next_poll_at
        if not is_postponed and not find_timeout_reason(due_visit):
            return
        async with session.begin():
            if visit := await lock_row(session, VisitRow, due_visit.id):
                if reason := find_timeout_reason(visit):
                    await end_visit(session, visit, reason)
                visit.next_poll_at = get_next_poll_time(visit, slow_interval)

    async def record_refusal(session: AsyncSession, due_visit: VisitRow, code: RefusalCode) -> None:
        reason = (
            CancellationReason.SLOT_UNAVAILABLE
            if code == RefusalCode.SLOT_UNAVAILABLE
            else CancellationReason.NOT_CONFIRMED
        )
        async with session.begin():
            visit = await lock_row(session, VisitRow, due_visit.id)
            if visit and visit.partner_id is None:
                await end_visit(session, visit, reason)

    async def poll_visit(session: AsyncSession, visit: VisitRow) -> None:
        try:
            # After downtime, an overdue booking must not put the patient into the queue.
            if find_timeout_reason(visit) != CancellationReason.NOT_CONFIRMED:
                await synchronize_visit(session, cipher, partner, visit)
        except RefusalError as error:
            await record_refusal(session, visit, error.code)
        finally:
            await apply_time_limits(session, visit)

    return Poller(database, VisitRow, settings.partner_poll_interval_seconds, poll_visit)
