from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, HttpUrl, model_validator

from tilia.contracts.schemas import CoInsuredId
from tilia.pagination import Page, PageRequest
from tilia.partner.schemas import (
    ChildPatient,
    Doctor,
    PartnerVisitRequest,
    VisitMedia,
    VisitMode,
    VisitPart,
)
from tilia.prescriptions.schemas import Prescription
from tilia.schemas import NormalizedText, Schema, limit_length
from tilia.visits.models import CancellationReason, VisitStatus

# A slot is stored before the partner checks it, so date arithmetic must not overflow on it.
MIN_SLOT_YEAR = 2000
MAX_SLOT_YEAR = 2100


class VisitRequest(Schema):
    id: UUID
    mode: VisitMode
    slot_at: AwareDatetime | None = None
    symptoms: Annotated[str, limit_length(1000), NormalizedText]
    patient_id: CoInsuredId | None = Field(
        None, description="A co-insured child's id. Without it, the policyholder is the patient."
    )
    consent_version: Literal[1, 2]

    @model_validator(mode="after")
    def check_slot(self) -> Self:
        if (self.mode == VisitMode.SCHEDULED) != (self.slot_at is not None):
            raise ValueError("slotAt is required for mode=scheduled and invalid for mode=now")
        if self.slot_at and not MIN_SLOT_YEAR <= self.slot_at.year <= MAX_SLOT_YEAR:
            raise ValueError(f"slotAt must be between {MIN_SLOT_YEAR} and {MAX_SLOT_YEAR}")
        return self

    @model_validator(mode="after")
    def check_consent(self) -> Self:
        if self.patient_id is not None and self.consent_version < 2:
            raise ValueError("patientId requires consentVersion=2")
        return self


class VisitFilter(PageRequest):
    open: bool | None = None
    current: bool = Field(False, description="Only visits that are open or have an unread outcome.")


class VisitContent(Schema):
    doctor: Doctor | None
    queue_position: int | None
    estimated_wait_minutes: int | None
    room_url: HttpUrl | None
    summary: str | None
    media: list[VisitMedia]
    omitted_parts: list[VisitPart] = Field([], description="What the partner sent malformed.")


class StoredVisit(VisitContent):
    """The plaintext of `VisitRow.encrypted_content`."""

    patient: ChildPatient | None = None
    # Kept until the partner confirms the booking.
    request: PartnerVisitRequest | None = None


class PendingRequest(StrEnum):
    BOOKING = auto()
    CANCELLATION = auto()


class Visit(VisitContent):
    id: UUID
    mode: VisitMode
    status: VisitStatus
    symptoms: str
    created_at: datetime
    slot_at: datetime | None
    started_at: datetime | None
    ended_at: datetime | None
    patient: ChildPatient | None = Field(description="Null for the policyholder.")
    pending_request: PendingRequest | None = Field(
        description="The request that the partner has yet to answer. The server repeats it."
    )
    is_partner_unavailable: bool = Field(description="The visit may be out of date.")
    cancellation_reason: CancellationReason | None
    is_outcome_unread: bool


class VisitListPage(Page[Visit]):
    pass


class VisitDetail(Visit):
    consented_at: datetime
    prescriptions: list[Prescription]
