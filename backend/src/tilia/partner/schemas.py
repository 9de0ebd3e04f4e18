"""The partner's side of the contract in docs/partner.md."""

from datetime import date
from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import AwareDatetime, HttpUrl, StringConstraints

from tilia.accounts.models import Language
from tilia.normalization import normalize_pharmacy_query
from tilia.schemas import (
    GermanPostcode,
    NormalizedText,
    Schema,
    ShortText,
    apply_normalizer,
    limit_length,
)

PartnerId = Annotated[str, StringConstraints(pattern="^[A-Za-z0-9._~-]{1,64}$")]


class VisitMode(StrEnum):
    NOW = auto()
    SCHEDULED = auto()


class RedemptionMethod(StrEnum):
    PHARMACY = auto()
    DELIVERY = auto()


class Slot(Schema):
    starts_at: AwareDatetime


class SlotList(Schema):
    items: list[Slot]


class Patient(Schema):
    given_name: str
    surname: str
    birth_date: date


class PartnerVisitRequest(Schema):
    mode: VisitMode
    slot_at: AwareDatetime | None
    symptoms: str
    language: Language
    patient: Patient


class Doctor(Schema):
    name: str
    specialty: str


class VisitMedia(Schema):
    title: str
    media_type: str
    url: HttpUrl


class VisitContent(Schema):
    doctor: Doctor | None
    queue_position: int | None
    estimated_wait_minutes: int | None
    room_url: HttpUrl | None
    summary: str | None
    media: list[VisitMedia]


class PrescriptionContent(Schema):
    medication: str
    strength: str | None
    form: str | None
    instructions: str | None


class PartnerPrescription(PrescriptionContent):
    id: PartnerId
    issued_at: AwareDatetime
    valid_until: date


class PartnerVisit(VisitContent):
    id: PartnerId
    status: Literal["scheduled", "waiting", "inCall", "completed", "referredInPerson", "cancelled"]
    symptoms: str
    slot_at: AwareDatetime | None
    started_at: AwareDatetime | None
    ended_at: AwareDatetime | None
    prescriptions: list[PartnerPrescription]


class PharmacySearchRequest(Schema):
    query: Annotated[
        str,
        limit_length(100, min_length=0),
        NormalizedText,
        apply_normalizer(normalize_pharmacy_query),
    ]


class Pharmacy(Schema):
    id: PartnerId
    name: str
    street: str
    postcode: str
    city: str


class PharmacyList(Schema):
    items: list[Pharmacy]


class DeliveryAddress(Schema):
    name: ShortText
    street: ShortText
    postcode: GermanPostcode
    city: ShortText


class RedemptionChoice(Schema):
    method: RedemptionMethod
    pharmacy_id: PartnerId | None = None
    delivery_address: DeliveryAddress | None = None


class PartnerRedemptionRequest(RedemptionChoice):
    prescription_id: PartnerId


class PartnerRedemption(Schema):
    id: PartnerId
    status: Literal["accepted", "redeemed"]
    pharmacy: Pharmacy | None


class PartnerRefusal(Schema):
    code: str
