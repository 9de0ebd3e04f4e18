from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tilia.accounts.models import AccountRow
from tilia.partner.polling import PolledRow


class RedemptionStatus(StrEnum):
    OPEN = auto()
    PHARMACY = auto()
    DELIVERY = auto()
    REDEEMED = auto()
    EXPIRED = auto()


class RedemptionFailure(StrEnum):
    UNKNOWN_PHARMACY = "unknownPharmacy"
    REFUSED = "refused"
    # The partner no longer knows the redemption that it had accepted.
    LOST = "lost"
    # The partner never answered the request, or never reported the handover.
    NOT_CONFIRMED = "notConfirmed"


class PrescriptionRow(PolledRow):
    __tablename__ = "prescriptions"
    __table_args__ = (
        Index(None, "account_id", "issued_at", "id"),
        Index(None, "redemption", "valid_until"),
    )

    account_id: Mapped[UUID] = mapped_column(ForeignKey(AccountRow.id))
    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id"), index=True)
    partner_id: Mapped[str]
    encrypted_content: Mapped[bytes]
    issued_at: Mapped[datetime]
    valid_until: Mapped[date]
    redemption: Mapped[RedemptionStatus] = mapped_column(default=RedemptionStatus.OPEN)
    partner_redemption_id: Mapped[str | None]
    # Set until the partner answers the newest attempt in `encrypted_content`.
    redemption_requested_at: Mapped[datetime | None]
    redemption_failure: Mapped[RedemptionFailure | None]
