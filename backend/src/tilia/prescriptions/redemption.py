"""Stores a redemption, then makes the first attempt. The poller repeats it."""

from contextlib import suppress
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.accounts.queries import load_own_row
from tilia.encryption import Cipher
from tilia.errors import ApiError, ConflictError, ErrorCode, InvalidInputError
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.partner.client import PartnerClient, PartnerUnavailableError
from tilia.partner.polling import resume_polling
from tilia.prescriptions.models import PrescriptionRow, RedemptionFailure, RedemptionStatus
from tilia.prescriptions.schemas import RedeemRequest
from tilia.prescriptions.service import decrypt_content
from tilia.prescriptions.tracking import expire_overdue_prescriptions, submit_redemption

MAX_STORED_ATTEMPT_COUNT = 10


async def redeem_prescription(
    session: AsyncSession,
    cipher: Cipher,
    partner: PartnerClient,
    account_id: UUID,
    prescription_id: UUID,
    request: RedeemRequest,
) -> None:
    async with session.begin():
        prescription = await load_own_row(session, PrescriptionRow, account_id, prescription_id)
        await expire_overdue_prescriptions(session, PrescriptionRow.id == prescription_id)
        await session.refresh(prescription, with_for_update=True)
        is_redeemable = (
            prescription.redemption == RedemptionStatus.OPEN
            and prescription.redemption_requested_at is None
        )
        if is_redeemable:
            store_attempt(cipher, prescription, request)
            # The poller leaves the first attempt to this request, unless its worker stops.
            delay = timedelta(seconds=partner.timeout_seconds)
            prescription.next_poll_at = datetime.now(UTC) + delay
            await publish_event(
                session, account_id, EventType.REDEMPTION_ATTEMPTED, prescription_id
            )

    if is_redeemable:
        with suppress(PartnerUnavailableError):
            await submit_redemption(session, cipher, partner, prescription)
        async with session.begin():
            await resume_polling(session, PrescriptionRow, prescription_id)
    if error := find_redemption_error(cipher, prescription, request):
        raise error


def store_attempt(cipher: Cipher, prescription: PrescriptionRow, request: RedeemRequest) -> None:
    content = decrypt_content(cipher, prescription)
    earlier_attempts = [attempt for attempt in content.attempts if attempt != request]
    content.attempts = [request, *earlier_attempts][:MAX_STORED_ATTEMPT_COUNT]
    prescription.encrypted_content = cipher.encrypt_model(content, prescription.id)
    prescription.redemption_requested_at = datetime.now(UTC)
    prescription.redemption_failure = None


def find_redemption_error(
    cipher: Cipher, prescription: PrescriptionRow, request: RedeemRequest
) -> ApiError | None:
    """Return None if `request` is pending or accepted, so that repeating it is safe."""
    is_current_request = decrypt_content(cipher, prescription).attempts[:1] == [request]
    if prescription.redemption_requested_at:
        detail = "The partner has yet to answer another redemption"
        return (
            None if is_current_request else ConflictError(ErrorCode.REDEMPTION_IN_PROGRESS, detail)
        )
    if prescription.redemption == RedemptionStatus.EXPIRED:
        detail = f"validUntil={prescription.valid_until} has passed"
        return ConflictError(ErrorCode.PRESCRIPTION_EXPIRED, detail)
    if prescription.redemption_failure == RedemptionFailure.UNKNOWN_PHARMACY:
        detail = f"The partner has no pharmacy with pharmacyId={request.pharmacy_id}"
        return InvalidInputError(ErrorCode.UNKNOWN_PHARMACY, detail)
    if prescription.redemption_failure:
        return ConflictError(ErrorCode.PARTNER_REFUSED, "The partner refused the redemption")
    if is_current_request:
        return None
    detail = "Another request has redeemed this prescription"
    return ConflictError(ErrorCode.PRESCRIPTION_ALREADY_REDEEMED, detail)
