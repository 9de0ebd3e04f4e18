from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tilia.database import Base, InsertTimestamp


class InstallationRow(Base):
    """The only row of its table. Its `id` names the marker in STORAGE_DIRECTORY."""

    __tablename__ = "installation"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    is_singleton: Mapped[bool] = mapped_column(unique=True, default=True)
    # Null until the first start passes its checks. A digest cannot be recomputed without its
    # input, so this key stays the same when ENCRYPTION_KEY changes.
    encrypted_digest_key: Mapped[bytes | None]


class EncryptionKeyRow(Base):
    """A key that stored data may need. Only a complete re-encryption deletes the row."""

    __tablename__ = "encryption_keys"

    id: Mapped[str] = mapped_column(primary_key=True)
    last_started_at: Mapped[InsertTimestamp]
