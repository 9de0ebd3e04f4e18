"""Redeems a prescription once, despite concurrent requests and lost partner responses."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.accounts.queries import load_own_row
from tilia.encryption import Cipher
from tilia.errors import ConflictError, ErrorCode
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.partner.client import PartnerClient
from tilia.partner.schemas import PartnerRedemption, PartnerRedemptionRequest
from tilia.prescriptions.models import PrescriptionRow, RedemptionStatus
from tilia.prescriptions.schemas import RedeemRequest
from tilia.prescriptions.service import decrypt_content
from tilia.prescriptions.tracking import expire_overdue_prescriptions

# A request releases its lease, so the expiry applies only after a worker crash.
LEASE_DURATION = timedelta(minutes=1)
MAX_STORED_ATTEMPT_COUNT = 10


class AlreadyRedeemedError(ConflictError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.PRESCRIPTION_ALREADY_REDEEMED, "Another request redeems this prescription"
        )


async def redeem_prescription(
    session: AsyncSession,
    cipher: Cipher,
    partner: PartnerClient,
    account_id: UUID,
    prescription_id: UUID,
    request: RedeemRequest,
) -> PrescriptionRow:
    # The expiry has its own transaction, because the refusal that follows it rolls back.
    async with session.begin():
        prescription = await load_own_row(session, PrescriptionRow, account_id, prescription_id)
        await expire_overdue_prescriptions(session, PrescriptionRow.id == prescription_id)
    async with session.begin():
        await acquire_lease(session, cipher, prescription, request)

    try:
        accepted_request, redemption = await submit_attempts(cipher, partner, prescription)
    except Exception:
        async with session.begin():
            prescription.lease_expires_at = None
        raise
    async with session.begin():
        await record_redemption(session, cipher, prescription, accepted_request, redemption)
    if accepted_request != request:
        raise AlreadyRedeemedError
    return prescription


async def acquire_lease(
    session: AsyncSession, cipher: Cipher, prescription: PrescriptionRow, request: RedeemRequest
) -> None:
    """Exclude other requests without holding a row lock, and store the request as an attempt."""
    await session.refresh(prescription, with_for_update=True)
    now = datetime.now(UTC)
    if prescription.redemption == RedemptionStatus.EXPIRED:
        raise ConflictError(
            ErrorCode.PRESCRIPTION_EXPIRED, f"validUntil={prescription.valid_until} has passed"
        )
    is_leased = prescription.lease_expires_at and prescription.lease_expires_at > now
    if is_leased or prescription.redemption != RedemptionStatus.OPEN:
        raise AlreadyRedeemedError

    content = decrypt_content(cipher, prescription)
    earlier_attempts = [attempt for attempt in content.attempts if attempt != request]
    content.attempts = [request, *earlier_attempts][:MAX_STORED_ATTEMPT_COUNT]
    prescription.encrypted_content = cipher.encrypt_model(content, prescription.id)
    prescription.lease_expires_at = now + LEASE_DURATION


async def submit_attempts(
    cipher: Cipher, partner: PartnerClient, prescription: PrescriptionRow
) -> tuple[RedeemRequest, PartnerRedemption]:
    """Submit the newest attempt. If an earlier one had succeeded, find it by repeating each."""
    for attempt in decrypt_content(cipher, prescription).attempts:
        body = PartnerRedemptionRequest(**dict(attempt), prescription_id=prescription.partner_id)
        idempotency_key = cipher.compute_digest(body.model_dump_json()).hex()
        try:
            return attempt, await partner.create_redemption(body, idempotency_key)
        except ConflictError as error:
            if error.code != ErrorCode.PRESCRIPTION_ALREADY_REDEEMED:
                raise
    raise AlreadyRedeemedError


async def record_redemption(
    session: AsyncSession,
    cipher: Cipher,
    prescription: PrescriptionRow,
    request: RedeemRequest,
    redemption: PartnerRedemption,
) -> None:
    content = decrypt_content(cipher, prescription)
    content.pharmacy = redemption.pharmacy
    content.delivery_address = request.delivery_address
    content.attempts = []
    prescription.encrypted_content = cipher.encrypt_model(content, prescription.id)
    prescription.redemption = RedemptionStatus(request.method)
    prescription.partner_redemption_id = redemption.id
    prescription.lease_expires_at = None
    prescription.next_poll_at = datetime.now(UTC)
    await publish_event(
        session, prescription.account_id, EventType.PRESCRIPTION_UPDATED, prescription.id
    )
