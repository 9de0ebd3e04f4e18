from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tilia.accounts.models import AccountRow
from tilia.database import Base, InsertTimestamp


class DeviceSessionRow(Base):
    """One signed-in device. Revoking a session deletes its row."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(AccountRow.id), index=True)
    token_digest: Mapped[bytes] = mapped_column(unique=True)
    previous_token_digest: Mapped[bytes | None] = mapped_column(unique=True)
    created_at: Mapped[InsertTimestamp]
    expires_at: Mapped[datetime]
