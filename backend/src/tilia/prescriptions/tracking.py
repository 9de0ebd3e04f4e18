"""Sends stored redemptions, and moves each prescription to `redeemed` or `expired`."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.database import BERLIN_TODAY, Database
from tilia.encryption import Cipher
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.partner.client import PartnerClient, RefusalError
from tilia.partner.polling import Poller, lock_row
from tilia.partner.schemas import PartnerRedemption, PartnerRedemptionRequest, RefusalCode
from tilia.prescriptions.models import PrescriptionRow, RedemptionFailure, RedemptionStatus
from tilia.prescriptions.schemas import RedeemRequest
from tilia.prescriptions.service import decrypt_content
from tilia.settings import Settings

# Counts from `valid_until`. The partner must answer and report the handover within it.
REDEMPTION_TIMEOUT = timedelta(days=30)


@dataclass(frozen=True)
class Outcome:
    status: RedemptionStatus
    failure: RedemptionFailure | None = None
    request: RedeemRequest | None = None
    redemption: PartnerRedemption | None = None


REFUSAL_OUTCOMES = {
    RefusalCode.ALREADY_REDEEMED: Outcome(RedemptionStatus.REDEEMED),
    RefusalCode.PRESCRIPTION_EXPIRED: Outcome(RedemptionStatus.EXPIRED),
    RefusalCode.PHARMACY_NOT_FOUND: Outcome(
        RedemptionStatus.OPEN, RedemptionFailure.UNKNOWN_PHARMACY
    ),
}
OTHER_REFUSAL_OUTCOME = Outcome(RedemptionStatus.OPEN, RedemptionFailure.REFUSED)


def build_partner_request(
    cipher: Cipher, prescription: PrescriptionRow, request: RedeemRequest
) -> tuple[PartnerRedemptionRequest, str]:
    """Return the body and its idempotency key."""
    body = PartnerRedemptionRequest(**dict(request), prescription_id=prescription.partner_id)
    return body, cipher.compute_digest(body.model_dump_json()).hex()


def build_acceptance(request: RedeemRequest, redemption: PartnerRedemption) -> Outcome:
    is_redeemed = redemption.status == "redeemed"
    status = RedemptionStatus.REDEEMED if is_redeemed else RedemptionStatus(request.method)
    return Outcome(status, request=request, redemption=redemption)


async def find_accepted_attempt(
    cipher: Cipher, partner: PartnerClient, prescription: PrescriptionRow
) -> Outcome | None:
    for attempt in decrypt_content(cipher, prescription).attempts:
        _, idempotency_key = build_partner_request(cipher, prescription, attempt)
        if redemption := await partner.find_redemption(idempotency_key):
            return build_acceptance(attempt, redemption)
    return None


async def submit_redemption(
    session: AsyncSession, cipher: Cipher, partner: PartnerClient, prescription: PrescriptionRow
) -> None:
    """Send the newest attempt and store the answer. Raises PartnerUnavailableError without one."""
    request = decrypt_content(cipher, prescription).attempts[0]
    body, idempotency_key = build_partner_request(cipher, prescription, request)
    try:
        outcome = build_acceptance(request, await partner.create_redemption(body, idempotency_key))
    except RefusalError as error:
        outcome = REFUSAL_OUTCOMES.get(error.code, OTHER_REFUSAL_OUTCOME)
        if error.code == RefusalCode.ALREADY_REDEEMED:
            outcome = await find_accepted_attempt(cipher, partner, prescription) or outcome
    await record_outcome(session, cipher, prescription, outcome)


def get_progress(prescription: PrescriptionRow) -> tuple[RedemptionStatus, datetime | None]:
    return prescription.redemption, prescription.redemption_requested_at


async def record_outcome(
    session: AsyncSession, cipher: Cipher, prescription: PrescriptionRow, outcome: Outcome
) -> None:
    """Store `outcome`, unless another request or worker got further during the partner call."""
    progress = get_progress(prescription)
    async with session.begin():
        row = await lock_row(session, PrescriptionRow, prescription.id)
        if row is None or get_progress(row) != progress:
            return
        content = decrypt_content(cipher, row)
        if outcome.request and outcome.redemption:
            content.attempts = [outcome.request]
            content.pharmacy = outcome.redemption.pharmacy
            content.delivery_address = outcome.request.delivery_address
            row.partner_redemption_id = outcome.redemption.id
        elif outcome.status == RedemptionStatus.OPEN:
            content.pharmacy = content.delivery_address = row.partner_redemption_id = None
        elif row.redemption_requested_at:
            content.attempts = []
        row.encrypted_content = cipher.encrypt_model(content, row.id)
        row.redemption = outcome.status
        row.redemption_failure = outcome.failure
        row.redemption_requested_at = None
        is_accepted = outcome.status in {RedemptionStatus.PHARMACY, RedemptionStatus.DELIVERY}
        row.next_poll_at = datetime.now(UTC) if is_accepted else None
        await publish_event(session, row.account_id, EventType.PRESCRIPTION_UPDATED, row.id)


def create_redemption_poller(
    database: Database, cipher: Cipher, partner: PartnerClient, settings: Settings
) -> Poller[PrescriptionRow]:
    # A handover takes hours or days.
    handover_interval = timedelta(seconds=settings.partner_slow_poll_interval_seconds)

    async def schedule_poll(
        session: AsyncSession, prescription: PrescriptionRow, next_poll_at: datetime | None
    ) -> None:
        async with session.begin():
            await session.execute(
                update(PrescriptionRow)
                .filter_by(id=prescription.id, next_poll_at=prescription.next_poll_at)
                .values(next_poll_at=next_poll_at)
            )

    async def poll_redemption(session: AsyncSession, prescription: PrescriptionRow) -> None:
        if prescription.redemption_requested_at:
            await submit_redemption(session, cipher, partner, prescription)
        elif prescription.partner_redemption_id:
            await schedule_poll(session, prescription, datetime.now(UTC) + handover_interval)
            redemption = await partner.get_redemption(prescription.partner_redemption_id)
            if redemption is None:
                outcome = Outcome(RedemptionStatus.OPEN, RedemptionFailure.LOST)
                await record_outcome(session, cipher, prescription, outcome)
            elif redemption.status == "redeemed":
                outcome = Outcome(RedemptionStatus.REDEEMED)
                await record_outcome(session, cipher, prescription, outcome)
        # Release 1.0.0 stored its attempts without repeating them.
        elif acceptance := await find_accepted_attempt(cipher, partner, prescription):
            await record_outcome(session, cipher, prescription, acceptance)
        else:
            await schedule_poll(session, prescription, None)

    interval_seconds = settings.partner_poll_interval_seconds
    return Poller(database, PrescriptionRow, interval_seconds, poll_redemption)


async def mark_expired(
    session: AsyncSession, failure: RedemptionFailure | None, *conditions: ColumnElement[bool]
) -> None:
    result = await session.execute(
        update(PrescriptionRow)
        .where(*conditions)
        .values(
            redemption=RedemptionStatus.EXPIRED,
            redemption_failure=failure,
            redemption_requested_at=None,
            next_poll_at=None,
        )
        .returning(PrescriptionRow.account_id, PrescriptionRow.id)
    )
    for account_id, prescription_id in result:
        await publish_event(session, account_id, EventType.PRESCRIPTION_UPDATED, prescription_id)


async def expire_overdue_prescriptions(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> None:
    await mark_expired(
        session,
        None,
        PrescriptionRow.redemption == RedemptionStatus.OPEN,
        PrescriptionRow.valid_until < BERLIN_TODAY,
        PrescriptionRow.next_poll_at.is_(None),
        *conditions,
    )


async def expire_prescriptions(database: Database) -> None:
    async with database.open_session.begin() as session:
        await expire_overdue_prescriptions(session)
        await mark_expired(
            session,
            RedemptionFailure.NOT_CONFIRMED,
            PrescriptionRow.redemption.in_(
                [RedemptionStatus.OPEN, RedemptionStatus.PHARMACY, RedemptionStatus.DELIVERY]
            ),
            PrescriptionRow.valid_until < BERLIN_TODAY - REDEMPTION_TIMEOUT.days,
        )
