from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tilia.accounts.models import AccountRow
from tilia.database import Base, InsertTimestamp


class LetterRow(Base):
    """An account's latest letter.

    Dispatch clears `encrypted_code`. Activation clears `code_digest` as well.
    """

    __tablename__ = "letters"
    __table_args__ = (
        Index(None, "queued_at", "id", postgresql_where=text("encrypted_code IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(AccountRow.id), unique=True)
    code_digest: Mapped[bytes | None]
    encrypted_code: Mapped[bytes | None]
    queued_at: Mapped[InsertTimestamp]
    expires_at: Mapped[datetime]
