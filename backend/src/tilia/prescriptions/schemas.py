from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tilia.pagination import Page, PageRequest
from tilia.partner.schemas import (
    ChildPatient,
    DeliveryAddress,
    Pharmacy,
    PrescriptionContent,
    RedemptionChoice,
    RedemptionMethod,
)
from tilia.prescriptions.models import RedemptionFailure, RedemptionStatus


class RedeemRequest(RedemptionChoice):
    @model_validator(mode="after")
    def check_destination(self) -> Self:
        if (self.method == RedemptionMethod.PHARMACY) != (self.pharmacy_id is not None):
            raise ValueError("pharmacyId is required for method=pharmacy and invalid otherwise")
        if (self.method == RedemptionMethod.DELIVERY) != (self.delivery_address is not None):
            raise ValueError(
                "deliveryAddress is required for method=delivery and invalid otherwise"
            )
        return self


class StoredPrescription(PrescriptionContent):
    """The plaintext of `PrescriptionRow.encrypted_content`."""

    patient: ChildPatient | None = None
    pharmacy: Pharmacy | None = None
    delivery_address: DeliveryAddress | None = None
    # Newest first. The partner may have accepted one of these although its response never arrived.
    attempts: list[RedeemRequest] = Field(default_factory=list)


class PrescriptionFilter(PageRequest):
    redemption: RedemptionStatus | None = None


class Prescription(PrescriptionContent):
    id: UUID
    visit_id: UUID
    issued_at: datetime
    valid_until: date
    patient: ChildPatient | None = Field(description="Null for the policyholder.")
    redemption: RedemptionStatus
    pending_method: RedemptionMethod | None = Field(
        description="The redemption that the partner has yet to answer. The server repeats it."
    )
    redemption_failure: RedemptionFailure | None = Field(
        description="Why the last redemption came to nothing."
    )
    pharmacy: Pharmacy | None
    delivery_address: DeliveryAddress | None


class PrescriptionListPage(Page[Prescription]):
    pass
