from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.accounts.queries import load_account, load_own_row
from tilia.contracts.service import check_telemed_eligibility
from tilia.database import Reader
from tilia.encryption import Cipher
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.pagination import Keyset
from tilia.partner.client import PartnerClient
from tilia.partner.schemas import SlotList, VisitMode
from tilia.prescriptions.service import list_visit_prescriptions
from tilia.visits.models import OPEN_STATUSES, VisitConsentRow, VisitRow, VisitStatus
from tilia.visits.schemas import PendingRequest, Visit, VisitDetail, VisitFilter, VisitListPage
from tilia.visits.tracking import decrypt_content

NEWEST_FIRST = Keyset(VisitRow.created_at, VisitRow.id, descending=True)
# A single failed poll is not worth a notice.
MIN_OUTAGE_DURATION = timedelta(seconds=5)


async def list_slots(session: Reader, partner: PartnerClient, account_id: UUID) -> SlotList:
    account = await load_account(session, account_id)
    check_telemed_eligibility(account.contract)
    await session.close()
    return await partner.list_slots()


async def mark_outcome_read(session: AsyncSession, account_id: UUID, visit_id: UUID) -> None:
    async with session.begin():
        visit = await load_own_row(session, VisitRow, account_id, visit_id)
        if visit.is_outcome_unread:
            visit.is_outcome_unread = False
            await publish_event(session, account_id, EventType.VISIT_UPDATED, visit_id)


async def list_visits(
    session: Reader, cipher: Cipher, account_id: UUID, filters: VisitFilter
) -> VisitListPage:
    query = select(VisitRow, VisitRow.created_at, VisitRow.id).where(
        VisitRow.account_id == account_id
    )
    is_open = VisitRow.status.in_(OPEN_STATUSES)
    if filters.open is not None:
        query = query.where(is_open if filters.open else ~is_open)
    if filters.current:
        query = query.where(is_open | VisitRow.is_outcome_unread)
    page = await NEWEST_FIRST.fetch_page(
        session, query, filters, lambda row: build_visit(cipher, row["VisitRow"])
    )
    return VisitListPage.model_validate(page)


async def get_visit(
    session: Reader, cipher: Cipher, account_id: UUID, visit_id: UUID
) -> VisitDetail:
    visit = build_visit(cipher, await load_own_row(session, VisitRow, account_id, visit_id))
    prescriptions = await list_visit_prescriptions(session, cipher, visit_id)
    consent = await session.get_one(VisitConsentRow, visit_id)
    return VisitDetail(
        **dict(visit), consented_at=consent.consented_at, prescriptions=prescriptions
    )


def get_pending_request(visit: VisitRow) -> PendingRequest | None:
    if visit.status not in OPEN_STATUSES:
        return None
    if visit.cancellation_reason:
        return PendingRequest.CANCELLATION
    return None if visit.partner_id else PendingRequest.BOOKING


def is_partner_unavailable(visit: VisitRow) -> bool:
    return (
        visit.status in OPEN_STATUSES
        and visit.poll_failing_since is not None
        and datetime.now(UTC) - visit.poll_failing_since >= MIN_OUTAGE_DURATION
    )


def build_visit(cipher: Cipher, visit: VisitRow) -> Visit:
    is_cancelled = visit.status == VisitStatus.CANCELLED
    return Visit(
        **decrypt_content(cipher, visit).model_dump(exclude={"request"}),
        id=visit.id,
        mode=VisitMode.SCHEDULED if visit.slot_at else VisitMode.NOW,
        status=visit.status,
        symptoms=cipher.decrypt_text(visit.encrypted_symptoms, visit.id),
        created_at=visit.created_at,
        slot_at=visit.slot_at,
        started_at=visit.started_at,
        ended_at=visit.ended_at,
        pending_request=get_pending_request(visit),
        is_partner_unavailable=is_partner_unavailable(visit),
        cancellation_reason=visit.cancellation_reason if is_cancelled else None,
        is_outcome_unread=visit.is_outcome_unread,
    )
