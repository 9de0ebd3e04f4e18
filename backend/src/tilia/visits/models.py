from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tilia.accounts.models import AccountRow
from tilia.database import Base, InsertTimestamp
from tilia.partner.polling import PolledRow


class VisitStatus(StrEnum):
    REQUESTED = "requested"
    WAITING = "waiting"
    IN_CALL = "inCall"
    COMPLETED = "completed"
    REFERRED_IN_PERSON = "referredInPerson"
    CANCELLED = "cancelled"


# In the order in which a visit passes through them. Every other status is final.
OPEN_STATUSES = [VisitStatus.REQUESTED, VisitStatus.WAITING, VisitStatus.IN_CALL]


class VisitConsentRow(Base):
    """Committed before any data reaches the partner, so it also exists for a failed request."""

    __tablename__ = "visit_consents"

    visit_id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(AccountRow.id))
    version: Mapped[int]
    consented_at: Mapped[InsertTimestamp]


class VisitRow(PolledRow):
    __tablename__ = "visits"
    __table_args__ = (Index(None, "account_id", "created_at", "id"),)

    account_id: Mapped[UUID] = mapped_column(ForeignKey(AccountRow.id))
    partner_id: Mapped[str]
    status: Mapped[VisitStatus] = mapped_column(default=VisitStatus.REQUESTED)
    encrypted_symptoms: Mapped[bytes]
    encrypted_content: Mapped[bytes]
    created_at: Mapped[InsertTimestamp]
    slot_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]


class VisitCancellationRow(PolledRow):
    """A deleted account's visit that the partner has yet to cancel."""

    __tablename__ = "visit_cancellations"

    partner_id: Mapped[str]
