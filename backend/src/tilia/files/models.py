from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tilia.database import Base


class OrphanedFileRow(Base):
    """A storage key that no other row references, either not yet or no longer."""

    __tablename__ = "orphaned_files"

    key: Mapped[UUID] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
