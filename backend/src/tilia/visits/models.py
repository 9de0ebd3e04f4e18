from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false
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


class CancellationReason(StrEnum):
    PATIENT = "patient"
    PARTNER = "partner"
    SLOT_UNAVAILABLE = "slotUnavailable"
    # The partner refused the booking, or did not answer it in time.
    NOT_CONFIRMED = "notConfirmed"
    # The partner no longer knows the visit.
    LOST = "lost"
    NOT_STARTED = "notStarted"
    NOT_ENDED = "notEnded"
    # The partner moved a child's visit to the 18th birthday or later.
    PATIENT_OF_AGE = "patientOfAge"


class VisitConsentRow(Base):
    """Committed before any data reaches the partner, so it also exists for a failed request."""

    __tablename__ = "visit_consents"

    visit_id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(AccountRow.id))
    # The child for whom the policyholder consented as guardian.
    patient_id: Mapped[str | None]
    version: Mapped[int]
    consented_at: Mapped[InsertTimestamp]


class VisitRow(PolledRow):
    """`id` is the booking's idempotency key.

    A visit that Tilia has ended keeps a `next_poll_at` until the partner has ended it too.
    """

    __tablename__ = "visits"
    __table_args__ = (Index(None, "account_id", "created_at", "id"),)

    account_id: Mapped[UUID] = mapped_column(ForeignKey(AccountRow.id))
    # The insurer's id of a co-insured child. NULL for the policyholder.
    patient_id: Mapped[str | None]
    # NULL until the partner confirms the booking.
    partner_id: Mapped[str | None]
    status: Mapped[VisitStatus] = mapped_column(default=VisitStatus.REQUESTED)
    encrypted_symptoms: Mapped[bytes]
    encrypted_content: Mapped[bytes]
    created_at: Mapped[InsertTimestamp]
    slot_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    # While this is set, each poll asks the partner to cancel.
    cancellation_reason: Mapped[CancellationReason | None]
    is_outcome_unread: Mapped[bool] = mapped_column(server_default=false())


class VisitCancellationRow(PolledRow):
    """A deleted account's visit that the partner has yet to cancel. `id` is the visit's."""

    __tablename__ = "visit_cancellations"

    partner_id: Mapped[str | None]
    created_at: Mapped[InsertTimestamp]
