from typing import Annotated, Self

from fastapi import Path
from pydantic import AfterValidator, model_validator

from tilia.contracts.models import ContractType
from tilia.normalization import normalize_identifier
from tilia.schemas import CalendarDate, NormalizedText, Postcode, Schema, ShortText, limit_length


def require_alphanumerics(text: str) -> str:
    if not normalize_identifier(text):
        raise ValueError("must contain a letter or a digit")
    return text


PolicyNumber = Annotated[
    str, limit_length(40), NormalizedText, AfterValidator(require_alphanumerics)
]
# Routes declare it as `{policyNumber:path}`, because a policy number may contain a slash.
PolicyNumberPath = Annotated[PolicyNumber, Path(alias="policyNumber")]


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
    @model_validator(mode="after")
    def check_eligibility(self) -> Self:
        if self.telemed_eligible and self.contract_type != ContractType.FULL:
            raise ValueError("telemedEligible=true requires contractType=full")
        return self


class Contract(ContractFields):
    policy_number: str
