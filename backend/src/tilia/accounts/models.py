from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tilia.contracts.models import ContractRow
from tilia.database import Base, InsertTimestamp


class AccountStatus(StrEnum):
    REGISTERED = auto()
    LETTERED = auto()
    ACTIVE = auto()
    LOCKED = auto()


class Language(StrEnum):
    EN = auto()
    DE = auto()


class AccountRow(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    contract_id: Mapped[UUID] = mapped_column(ForeignKey(ContractRow.id), unique=True)
    user_id: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    status: Mapped[AccountStatus] = mapped_column(default=AccountStatus.REGISTERED)
    language: Mapped[Language] = mapped_column(default=Language.EN)
    created_at: Mapped[InsertTimestamp]

    contract: Mapped[ContractRow] = relationship(lazy="raise")
