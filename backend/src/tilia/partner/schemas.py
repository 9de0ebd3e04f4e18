"""The partner's side of the contract in docs/partner.md."""

from datetime import date
from enum import StrEnum, auto
from typing import Annotated, Any, Literal, Self, TypeVar

from pydantic import (
    AwareDatetime,
    Field,
    HttpUrl,
    ModelWrapValidatorHandler,
    OnErrorOmit,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    model_validator,
)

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

ValueT = TypeVar("ValueT")


def replace_invalid_value(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


OnErrorNone = Annotated[ValueT | None, WrapValidator(replace_invalid_value)]


class RefusalCode(StrEnum):
    NOT_FOUND = auto()
    SLOT_UNAVAILABLE = auto()
    VISIT_NOT_CANCELLABLE = auto()
    ALREADY_REDEEMED = auto()
    PRESCRIPTION_EXPIRED = auto()
    PHARMACY_NOT_FOUND = auto()
    INVALID_REQUEST = auto()


class VisitMode(StrEnum):
    NOW = auto()
    SCHEDULED = auto()


class VisitPart(StrEnum):
    SUMMARY = auto()
    MEDIA = auto()
    PRESCRIPTION = auto()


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


class ChildPatient(Patient):
    """A co-insured child, as the contract named it at the time of booking."""

    id: str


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


class PrescriptionContent(Schema):
    medication: str
    strength: str | None
    form: str | None
    instructions: str | None


class PartnerPrescription(PrescriptionContent):
    id: PartnerId
    issued_at: AwareDatetime
    valid_until: date


class PartnerVisit(Schema):
    """An invalid part is omitted, so that it cannot withhold the status or a prescription."""

    id: PartnerId
    status: Literal["scheduled", "waiting", "inCall", "completed", "referredInPerson", "cancelled"]
    slot_at: OnErrorNone[AwareDatetime] = None
    started_at: OnErrorNone[AwareDatetime] = None
    ended_at: OnErrorNone[AwareDatetime] = None
    doctor: OnErrorNone[Doctor] = None
    queue_position: OnErrorNone[int] = None
    estimated_wait_minutes: OnErrorNone[int] = None
    room_url: OnErrorNone[HttpUrl] = None
    summary: OnErrorNone[str] = None
    media: list[OnErrorOmit[VisitMedia]]
    prescriptions: list[OnErrorOmit[PartnerPrescription]]
    omitted_parts: list[VisitPart] = Field(default_factory=list)

    @model_validator(mode="wrap")
    @classmethod
    def list_omitted_parts(cls, body: Any, validate: ModelWrapValidatorHandler[Self]) -> Self:  # noqa: ANN401
        if isinstance(body, dict) and not isinstance(body.get("media"), list):
            body = body | {"media": []}
        visit = validate(body)
        is_omitted = {
            VisitPart.SUMMARY: visit.summary != body.get("summary"),
            VisitPart.MEDIA: len(visit.media) < len(body["media"]),
            VisitPart.PRESCRIPTION: len(visit.prescriptions) < len(body["prescriptions"]),
        }
        visit.omitted_parts = [part for part in VisitPart if is_omitted[part]]
        return visit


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
    pharmacy: OnErrorNone[Pharmacy] = None


class PartnerRefusal(Schema):
    code: str
