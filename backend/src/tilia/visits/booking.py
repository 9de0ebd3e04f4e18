"""Stores a booking or a cancellation, then makes the first attempt. The poller repeats it."""

from contextlib import suppress
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.accounts.models import AccountRow
from tilia.accounts.queries import load_account_for_update, load_own_row
from tilia.contracts.service import check_telemed_eligibility
from tilia.encryption import Cipher
from tilia.errors import ConflictError, ErrorCode
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.partner.client import PartnerClient, PartnerUnavailableError, RefusalError
from tilia.partner.polling import resume_polling
from tilia.partner.schemas import PartnerVisitRequest, Patient, RefusalCode
from tilia.visits.models import (
    OPEN_STATUSES,
    CancellationReason,
    VisitConsentRow,
    VisitRow,
    VisitStatus,
)
from tilia.visits.patients import get_child_patient
from tilia.visits.schemas import StoredVisit, VisitRequest
from tilia.visits.tracking import synchronize_visit

CANCELLABLE_STATUSES = [VisitStatus.REQUESTED, VisitStatus.WAITING]


async def request_visit(
    session: AsyncSession,
    cipher: Cipher,
    partner: PartnerClient,
    account_id: UUID,
    request: VisitRequest,
) -> None:
    async with session.begin():
        visit = await store_visit(session, cipher, account_id, request, partner.timeout_seconds)
    if visit:
        await send_first_attempt(session, cipher, partner, visit)
    # A repeated request also does this, so that a refusal does not discard the visit it returns.
    async with session.begin():
        await resume_polling(session, VisitRow, request.id)


async def store_visit(
    session: AsyncSession,
    cipher: Cipher,
    account_id: UUID,
    request: VisitRequest,
    poll_delay_seconds: float,
) -> VisitRow | None:
    """Return None for a repeated `request.id`."""
    # The lock keeps two phones from booking for one patient at once.
    account = await load_account_for_update(session, account_id)
    if await session.scalar(select(VisitRow).filter_by(id=request.id, account_id=account_id)):
        return None
    check_telemed_eligibility(account.contract)
    visit = build_visit_row(cipher, account, request)
    await record_consent(session, account_id, request)
    await check_no_competing_visit(session, account_id, request)
    # The poller leaves the first attempt to this request, unless its worker stops.
    visit.next_poll_at = datetime.now(UTC) + timedelta(seconds=poll_delay_seconds)
    session.add(visit)
    await publish_event(session, account_id, EventType.VISIT_UPDATED, visit.id)
    return visit


async def send_first_attempt(
    session: AsyncSession, cipher: Cipher, partner: PartnerClient, visit: VisitRow
) -> None:
    try:
        with suppress(PartnerUnavailableError):
            await synchronize_visit(session, cipher, partner, visit)
    except RefusalError as error:
        await discard_visit(session, visit)
        is_slot_taken = error.code == RefusalCode.SLOT_UNAVAILABLE
        code = ErrorCode.SLOT_UNAVAILABLE if is_slot_taken else ErrorCode.PARTNER_REFUSED
        raise ConflictError(code, str(error)) from error


def build_visit_row(cipher: Cipher, account: AccountRow, request: VisitRequest) -> VisitRow:
    child = None
    if request.patient_id:
        child = get_child_patient(cipher, account.contract, request.patient_id, request.slot_at)
    content = StoredVisit(
        doctor=None,
        queue_position=None,
        estimated_wait_minutes=None,
        room_url=None,
        summary=None,
        media=[],
        patient=child,
        request=PartnerVisitRequest(
            mode=request.mode,
            slot_at=request.slot_at,
            symptoms=request.symptoms,
            language=account.language,
            patient=child or Patient.model_validate(account.contract),
        ),
    )
    return VisitRow(
        id=request.id,
        account_id=account.id,
        patient_id=request.patient_id,
        slot_at=request.slot_at,
        encrypted_symptoms=cipher.encrypt_text(request.symptoms, request.id),
        encrypted_content=cipher.encrypt_model(content, request.id),
    )


async def record_consent(session: AsyncSession, account_id: UUID, request: VisitRequest) -> None:
    """Replace the consent of a refused request with the same id."""
    values = {
        "patient_id": request.patient_id,
        "version": request.consent_version,
        "consented_at": func.now(),
    }
    if not await session.scalar(
        insert(VisitConsentRow)
        .values(visit_id=request.id, account_id=account_id, **values)
        .on_conflict_do_update(
            index_elements=[VisitConsentRow.visit_id],
            set_=values,
            where=VisitConsentRow.account_id == account_id,
        )
        .returning(VisitConsentRow.visit_id)
    ):
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={request.id} is not available")


async def check_no_competing_visit(
    session: AsyncSession, account_id: UUID, request: VisitRequest
) -> None:
    """Refuse while the patient has a visit at the same time, or an unconfirmed booking."""
    is_simultaneous = (
        VisitRow.slot_at == request.slot_at
        if request.slot_at
        else or_(VisitRow.slot_at.is_(None), VisitRow.status != VisitStatus.REQUESTED)
    )
    visit_id = await session.scalar(
        select(VisitRow.id)
        .filter_by(account_id=account_id, patient_id=request.patient_id, cancellation_reason=None)
        .where(VisitRow.status.in_(OPEN_STATUSES), is_simultaneous | VisitRow.partner_id.is_(None))
    )
    if visit_id:
        raise ConflictError(
            ErrorCode.VISIT_ALREADY_OPEN, f"The patient has the open visit id={visit_id}"
        )


async def discard_visit(session: AsyncSession, visit: VisitRow) -> None:
    """Keep a visit that another request has rescheduled for the poller, which records its end."""
    async with session.begin():
        await publish_event(session, visit.account_id, EventType.VISIT_UPDATED, visit.id)
        await session.execute(
            delete(VisitRow).filter_by(id=visit.id, next_poll_at=visit.next_poll_at)
        )


async def cancel_visit(
    session: AsyncSession, cipher: Cipher, partner: PartnerClient, account_id: UUID, visit_id: UUID
) -> None:
    async with session.begin():
        visit = await load_own_row(session, VisitRow, account_id, visit_id)
        await session.refresh(visit, with_for_update=True)
        if visit.status in CANCELLABLE_STATUSES:
            visit.cancellation_reason = CancellationReason.PATIENT
            visit.next_poll_at = datetime.now(UTC)
            await publish_event(session, account_id, EventType.VISIT_UPDATED, visit_id)

    if visit.status in CANCELLABLE_STATUSES:
        with suppress(PartnerUnavailableError):
            await synchronize_visit(session, cipher, partner, visit)
    if visit.status not in [*CANCELLABLE_STATUSES, VisitStatus.CANCELLED]:
        raise ConflictError(ErrorCode.VISIT_NOT_CANCELLABLE, f"The visit has status={visit.status}")
