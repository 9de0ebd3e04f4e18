from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tilia.accounts.models import AccountRow
from tilia.database import Base


class SyncBlobRow(Base):
    """The phone's ciphertext. It is a column, so content and revision change atomically."""

    __tablename__ = "sync_blobs"

    account_id: Mapped[UUID] = mapped_column(ForeignKey(AccountRow.id), primary_key=True)
    revision: Mapped[str]
    content: Mapped[bytes]


class SyncAttachmentRow(Base):
    __tablename__ = "sync_attachments"

    account_id: Mapped[UUID] = mapped_column(ForeignKey(SyncBlobRow.account_id), primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    file_key: Mapped[UUID]
    byte_count: Mapped[int] = mapped_column(BigInteger)
