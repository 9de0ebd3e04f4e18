from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tilia.database import Base


class ThrottleCounterRow(Base):
    __tablename__ = "throttle_counters"

    key_digest: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
