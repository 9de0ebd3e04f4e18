from datetime import date
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from tilia.database import Base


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
