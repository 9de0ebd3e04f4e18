from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from tilia.accounts.models import AccountStatus, Language
from tilia.accounts.passwords import NewPassword, Password
from tilia.contracts.schemas import Contract, EarlierTariffs
from tilia.schemas import Schema


class Account(Contract):
    id: UUID
    user_id: str
    status: AccountStatus
    language: Language
    created_at: datetime
    earlier_tariffs: list[EarlierTariffs] = Field(
        description="The tariffs that applied before the present ones, oldest first."
    )


class AccountUpdate(Schema):
    language: Language


class ChangePasswordRequest(Schema):
    current_password: Password
    new_password: NewPassword


class AccountStatusUpdate(Schema):
    status: Literal[AccountStatus.ACTIVE, AccountStatus.LOCKED]
