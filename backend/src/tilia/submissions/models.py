from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, Computed, DateTime, ForeignKey, Index, Sequence, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tilia.contracts.models import ContractRow
from tilia.database import Base, InsertTimestamp
from tilia.files.inspection import MediaType

REFERENCE_SEQUENCE = Sequence("submission_reference_numbers", metadata=Base.metadata)


class SubmissionType(StrEnum):
    INVOICE = "invoice"
    PRESCRIPTION = "prescription"
    CONTRACT_DOC = "contractDoc"


class SubmissionStatus(StrEnum):
    """The earlier states `draft`, `queued` and `uploading` exist only on the phone."""

    SENT = auto()
    RECEIVED = auto()
    REJECTED = auto()


class SubmissionRow(Base):
    """Belongs to the contract, because the insurer keeps it when the account is deleted."""

    __tablename__ = "submissions"
    __table_args__ = (
        Index(None, "contract_id", "created_at", "id"),
        Index(None, "contract_id", "changed_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "created_at", "id"),
        Index(
            "ix_submissions_needs_attention",
            "contract_id",
            "created_at",
            "id",
            postgresql_where=text("needs_attention"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    contract_id: Mapped[UUID] = mapped_column(ForeignKey(ContractRow.id))
    reference: Mapped[str] = mapped_column(unique=True)
    type: Mapped[SubmissionType]
    foreign: Mapped[bool] = mapped_column("is_foreign")
    encrypted_note: Mapped[bytes | None]
    page_count: Mapped[int]
    status: Mapped[SubmissionStatus] = mapped_column(default=SubmissionStatus.SENT)
    reject_reason: Mapped[str | None]
    original_posted: Mapped[bool] = mapped_column(default=False)
    dismissed: Mapped[bool] = mapped_column(default=False)
    needs_attention: Mapped[bool] = mapped_column(
        Computed(
            "CASE WHEN status = 'rejected' THEN NOT dismissed"
            " ELSE is_foreign AND NOT original_posted END",
            persisted=True,
        )
    )
    replaces_id: Mapped[UUID | None] = mapped_column(ForeignKey("submissions.id"))
    replaced_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("submissions.id"))
    created_at: Mapped[InsertTimestamp]
    changed_at: Mapped[InsertTimestamp]
    earlier_change_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), server_default="{}"
    )
    decided_at: Mapped[datetime | None]

    files: Mapped[list["SubmissionFileRow"]] = relationship(
        lazy="raise", order_by="SubmissionFileRow.index"
    )

    @property
    def sent_at(self) -> datetime:
        return self.created_at


class SubmissionFileRow(Base):
    __tablename__ = "submission_files"

    submission_id: Mapped[UUID] = mapped_column(ForeignKey(SubmissionRow.id), primary_key=True)
    index: Mapped[int] = mapped_column(primary_key=True)
    file_key: Mapped[UUID]
    encrypted_name: Mapped[bytes | None]
    media_type: Mapped[MediaType]
    page_count: Mapped[int]
    byte_count: Mapped[int]
    content_digest: Mapped[bytes] = mapped_column(index=True)
