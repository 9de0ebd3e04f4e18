import hashlib
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tilia.database import Base


class DeletedAccountRow(Base):
    """Distinguishes a deleted account from one that a restored backup lacks."""

    __tablename__ = "deleted_accounts"

    id_digest: Mapped[bytes] = mapped_column(primary_key=True)


def hash_account_id(account_id: UUID) -> bytes:
    return hashlib.sha256(account_id.bytes).digest()
