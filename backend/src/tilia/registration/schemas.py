from datetime import datetime
from uuid import UUID

from tilia.accounts.passwords import NewPassword
from tilia.accounts.schemas import NormalizedIdentifier
from tilia.contracts.schemas import PolicyNumber
from tilia.pagination import Page, PageRequest
from tilia.schemas import CalendarDate, Postcode, Schema, ShortText


class RegisterRequest(Schema):
    policy_number: PolicyNumber
    surname: ShortText
    birth_date: CalendarDate
    postcode: Postcode


class Registration(Schema):
    letter_queued_at: datetime
    is_new_letter: bool


class ActivateRequest(Schema):
    user_id: NormalizedIdentifier
    activation_code: NormalizedIdentifier
    password: NewPassword


class LetterFilter(PageRequest):
    policy_number: PolicyNumber | None = None


class Letter(Schema):
    id: UUID
    policy_number: str
    user_id: str
    activation_code: str
    given_name: str
    surname: str
    street: str
    postcode: str
    city: str
    queued_at: datetime
    expires_at: datetime


class LetterListPage(Page[Letter]):
    pass
