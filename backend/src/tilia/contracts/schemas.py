from datetime import date
from enum import StrEnum, auto
from typing import Annotated, Self

from fastapi import Path
from pydantic import AfterValidator, Field, RootModel, model_validator

from tilia.contracts.models import ContractType
from tilia.normalization import normalize_identifier
from tilia.schemas import (
    CalendarDate,
    Cents,
    NormalizedText,
    Postcode,
    Schema,
    ShortText,
    limit_length,
)

MAX_CO_INSURED_COUNT = 30


def require_alphanumerics(text: str) -> str:
    if not normalize_identifier(text):
        raise ValueError("must contain a letter or a digit")
    return text


PolicyNumber = Annotated[
    str, limit_length(40), NormalizedText, AfterValidator(require_alphanumerics)
]
# Routes declare it as `{policyNumber:path}`, because a policy number may contain a slash.
PolicyNumberPath = Annotated[PolicyNumber, Path(alias="policyNumber")]
CoInsuredId = Annotated[str, limit_length(64), NormalizedText]

Percent = Annotated[int, Field(ge=0, le=100, strict=True)]


class Tariff(Schema):
    name: ShortText
    coverage_percent: Percent
    beihilfe_percent: Percent = 0
    deductible_cents: Cents = Field(0, description="Per treatment year.")
    premium_refund_cents: Cents = Field(0, description="Paid for a year without claims.")

    @model_validator(mode="after")
    def check_percentages(self) -> Self:
        if self.coverage_percent + self.beihilfe_percent > 100:
            raise ValueError("coveragePercent plus beihilfePercent must not exceed 100")
        return self


class Relation(StrEnum):
    PARTNER = auto()
    CHILD = auto()
    OTHER = auto()


class CoInsuredPerson(Schema):
    id: CoInsuredId
    given_name: ShortText
    surname: ShortText
    birth_date: CalendarDate
    relation: Relation
    telemed_eligible: bool
    tariff: Tariff | None = None


class CoInsuredPersonList(RootModel[list[CoInsuredPerson]]):
    pass


class CoInsuredTariff(Schema):
    id: CoInsuredId
    tariff: Tariff | None


class ContractTariffs(Schema):
    tariff: Tariff | None
    co_insured_persons: list[CoInsuredTariff]


class EarlierTariffs(ContractTariffs):
    replaced_on: date = Field(description="The first day on which they no longer apply.")


class EarlierTariffsList(RootModel[list[EarlierTariffs]]):
    pass


class ContractFields(Schema):
    given_name: ShortText
    surname: ShortText
    birth_date: CalendarDate
    street: ShortText
    postcode: Postcode
    city: ShortText
    contract_type: ContractType
    telemed_eligible: bool
    ends_on: CalendarDate | None = None


class ContractRequest(ContractFields):
    ends_on: CalendarDate | None = Field(None, description="If omitted, the stored one is kept.")
    tariff: Tariff | None = Field(None, description="If omitted, the stored one is kept.")
    co_insured_persons: list[CoInsuredPerson] | None = Field(
        None, max_length=MAX_CO_INSURED_COUNT, description="If omitted, the stored ones are kept."
    )
    tariffs_valid_from: CalendarDate | None = Field(
        None, description="The first day on which the tariffs apply: today, or an earlier one."
    )

    @model_validator(mode="after")
    def check_co_insured_ids(self) -> Self:
        ids = [person.id for person in self.co_insured_persons or []]
        if len(set(ids)) != len(ids):
            raise ValueError("coInsuredPersons must not repeat an id")
        return self

    @model_validator(mode="after")
    def check_eligibility(self) -> Self:
        is_anyone_eligible = self.telemed_eligible or any(
            person.telemed_eligible for person in self.co_insured_persons or []
        )
        if is_anyone_eligible and self.contract_type != ContractType.FULL:
            raise ValueError("telemedEligible=true requires contractType=full")
        return self


class Contract(ContractFields):
    policy_number: str
    tariff: Tariff | None
    co_insured_persons: list[CoInsuredPerson]
