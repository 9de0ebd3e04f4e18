from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tilia.accounts.models import AccountRow
from tilia.database import Base


class MailboxRow(Base):
    """An account's mailbox settings. `email` only ever holds a confirmed address."""

    __tablename__ = "mailboxes"

    account_id: Mapped[UUID] = mapped_column(ForeignKey(AccountRow.id), primary_key=True)
    enabled: Mapped[bool] = mapped_column(default=False)
    email: Mapped[str | None]
    notify_on_statement: Mapped[bool] = mapped_column(default=True)
    notify_on_rejection: Mapped[bool] = mapped_column(default=True)
    pending_email: Mapped[str | None]
    token_digest: Mapped[bytes | None] = mapped_column(unique=True)
    token_expires_at: Mapped[datetime | None]

    @property
    def email_verified(self) -> bool:
        return self.email is not None

    @property
    def link_expires_at(self) -> datetime | None:
        return self.token_expires_at
