from datetime import date
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Uuid, column, func, table
from sqlalchemy.orm import Mapped, column_property, mapped_column

from tilia.database import BERLIN_TODAY, Base

# The columns that a contract's event needs. `accounts` imports this package, not the reverse.
ACCOUNTS = table("accounts", column("id", Uuid), column("contract_id", Uuid))


class ContractType(StrEnum):
    FULL = "full"
    SUPPLEMENTARY = "supplementary"
    ABROAD_ONLY = "abroadOnly"


class ContractRow(Base):
    __tablename__ = "contracts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    policy_number: Mapped[str]
    normalized_policy_number: Mapped[str] = mapped_column(unique=True)
    given_name: Mapped[str]
    surname: Mapped[str]
    birth_date: Mapped[date]
    street: Mapped[str]
    postcode: Mapped[str]
    city: Mapped[str]
    contract_type: Mapped[ContractType]
    telemed_eligible: Mapped[bool]
    # The last day of cover.
    ends_on: Mapped[date | None] = mapped_column()
    has_cover_ended: Mapped[bool] = column_property(func.coalesce(ends_on < BERLIN_TODAY, False))
    encrypted_tariff: Mapped[bytes | None]
    encrypted_co_insured_persons: Mapped[bytes | None]
    encrypted_earlier_tariffs: Mapped[bytes | None]
