from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, func
from sqlalchemy.orm import Mapped, column_property, mapped_column

from tilia.accounts.models import AccountRow
from tilia.database import Base
from tilia.files.models import OrphanedFileRow


class SyncBlobRow(Base):
    """The phone's ciphertext. Each revision is a file of its own."""

    __tablename__ = "sync_blobs"
    __table_args__ = (CheckConstraint("(file_key IS NULL) <> (content IS NULL)", "one_location"),)

    account_id: Mapped[UUID] = mapped_column(ForeignKey(AccountRow.id), primary_key=True)
    revision: Mapped[str]
    file_key: Mapped[UUID | None]
    file_byte_count: Mapped[int | None] = mapped_column(BigInteger)
    # Version 1.0.0 stored the blob here, where it stays until its next revision.
    content: Mapped[bytes | None] = mapped_column(deferred=True, deferred_raiseload=True)
    byte_count: Mapped[int] = column_property(
        func.coalesce(file_byte_count, func.octet_length(content))
    )


class SyncMonthRow(Base):
    """The ciphertext of one `log-YYYY-MM` partition."""

    __tablename__ = "sync_months"

    account_id: Mapped[UUID] = mapped_column(ForeignKey(SyncBlobRow.account_id), primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[str]
    file_key: Mapped[UUID]
    byte_count: Mapped[int] = mapped_column(BigInteger)


class SyncAttachmentRow(Base):
    __tablename__ = "sync_attachments"

    account_id: Mapped[UUID] = mapped_column(ForeignKey(SyncBlobRow.account_id), primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    file_key: Mapped[UUID]
    byte_count: Mapped[int] = mapped_column(BigInteger)


class SyncOrphanedFileRow(Base):
    """Attributes a file that is being written, or awaits clean-up, to its account's disk usage."""

    __tablename__ = "sync_orphaned_files"

    file_key: Mapped[UUID] = mapped_column(
        ForeignKey(OrphanedFileRow.key, ondelete="CASCADE"), primary_key=True
    )
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(AccountRow.id, ondelete="CASCADE"), index=True
    )
    byte_count: Mapped[int] = mapped_column(BigInteger)
