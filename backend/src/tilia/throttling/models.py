from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tilia.database import Base


class ThrottleCounterRow(Base):
    __tablename__ = "throttle_counters"

    key_digest: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class UploadCounterRow(Base):
    __tablename__ = "upload_counters"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    limit_name: Mapped[str] = mapped_column(primary_key=True)
    byte_count: Mapped[int] = mapped_column(BigInteger)
    expires_at: Mapped[datetime]
