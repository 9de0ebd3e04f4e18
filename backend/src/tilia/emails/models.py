from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tilia.accounts.models import AccountRow
from tilia.database import Base, InsertTimestamp


class EmailKind(StrEnum):
    STATEMENT_NOTICE = auto()
    REJECTION_NOTICE = auto()
    CONFIRMATION = auto()
    CHANGE_NOTICE = auto()


class OutboxEmailRow(Base):
    """An e-mail that awaits delivery, which deletes the row."""

    __tablename__ = "outbox_emails"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(AccountRow.id))
    kind: Mapped[EmailKind]
    previous_address: Mapped[str | None]
    encrypted_token: Mapped[bytes | None]
    refusal_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[InsertTimestamp] = mapped_column(index=True)
