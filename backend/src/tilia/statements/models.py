from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tilia.accounts.models import AccountRow
from tilia.contracts.models import ContractRow
from tilia.database import Base, InsertTimestamp


class DeliveryChannel(StrEnum):
    MAILBOX = auto()
    POST = auto()


class StatementDeliveryRow(Base):
    """The response to the back office, stored so that a repeated id returns the same one."""

    __tablename__ = "statement_deliveries"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    contract_id: Mapped[UUID] = mapped_column(ForeignKey(ContractRow.id), index=True)
    delivery: Mapped[DeliveryChannel]
    # Null if version 1.0.0 answered delivery=post.
    issued_at: Mapped[date | None]
    replaced_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("statement_deliveries.id"), unique=True
    )


class PostalItemRow(Base):
    """Says that a statement covers a submission, without its amounts.

    The statement had delivery=post, or was deleted with its account.
    """

    __tablename__ = "postal_items"

    statement_id: Mapped[UUID] = mapped_column(
        ForeignKey(StatementDeliveryRow.id), primary_key=True
    )
    submission_id: Mapped[UUID] = mapped_column(
        ForeignKey("submissions.id"), primary_key=True, index=True
    )


class StatementRow(Base):
    __tablename__ = "statements"
    __table_args__ = (Index(None, "account_id", "issued_at", "posted_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(AccountRow.id))
    title: Mapped[str]
    search_text: Mapped[str]
    issued_at: Mapped[date]
    posted_at: Mapped[InsertTimestamp]
    file_key: Mapped[UUID]
    read: Mapped[bool] = mapped_column(default=False)
    # These follow from the delivery and the items, and are stored so that lists need no join.
    replaced: Mapped[bool] = mapped_column(server_default=false())
    invoiced_cents: Mapped[int | None] = mapped_column(BigInteger)
    reimbursed_cents: Mapped[int | None] = mapped_column(BigInteger)

    items: Mapped[list["ReimbursementItemRow"]] = relationship(lazy="raise")


class ReimbursementItemRow(Base):
    __tablename__ = "reimbursement_items"

    statement_id: Mapped[UUID] = mapped_column(ForeignKey(StatementRow.id), primary_key=True)
    index: Mapped[int] = mapped_column(primary_key=True)
    submission_id: Mapped[UUID | None] = mapped_column(ForeignKey("submissions.id"), index=True)
    invoiced_cents: Mapped[int]
    reimbursed_cents: Mapped[int]
    encrypted_reason: Mapped[bytes | None]
