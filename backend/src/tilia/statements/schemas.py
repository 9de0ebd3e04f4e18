from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, Json, model_validator

from tilia.contracts.schemas import PolicyNumber
from tilia.files.forms import FormFile
from tilia.pagination import Page, PageRequest
from tilia.schemas import MAX_CENTS, CalendarDate, Cents, NormalizedText, Schema, limit_length
from tilia.statements.models import DeliveryChannel

MIN_ISSUE_YEAR = 1900
MAX_ISSUE_YEAR = 2199


def check_issue_year(issued_at: date) -> date:
    """asyncpg stores the placeholders 0001-01-01 and 9999-12-31 as infinity, which has no year."""
    if not MIN_ISSUE_YEAR <= issued_at.year <= MAX_ISSUE_YEAR:
        raise ValueError(f"must have a year from {MIN_ISSUE_YEAR} to {MAX_ISSUE_YEAR}")
    return issued_at


class ReimbursementItem(Schema):
    """With `invoicedCents: 0` and a `submissionId`, a further payment or a reclaim (negative)."""

    invoiced_cents: Cents
    reimbursed_cents: int = Field(ge=-MAX_CENTS, le=MAX_CENTS, strict=True)
    submission_id: UUID | None = None
    reason: Annotated[str, limit_length(500, min_length=0), NormalizedText] | None = None

    @model_validator(mode="after")
    def check_amounts(self) -> Self:
        is_adjustment = self.invoiced_cents == 0 and self.submission_id is not None
        if not is_adjustment and not 0 <= self.reimbursed_cents <= self.invoiced_cents:
            raise ValueError(
                "reimbursedCents must be from 0 to invoicedCents, "
                "unless the item has invoicedCents=0 and a submissionId"
            )
        return self


class StatementForm(Schema):
    id: UUID
    policy_number: PolicyNumber
    title: Annotated[str, limit_length(200), NormalizedText]
    issued_at: Annotated[CalendarDate, AfterValidator(check_issue_year)]
    file: FormFile
    reimbursement_items: Json[Annotated[list[ReimbursementItem], Field(max_length=500)]] | None = (
        None
    )
    replaces_id: UUID | None = Field(None, description="The earlier statement that this corrects.")

    @model_validator(mode="after")
    def check_replaces_id(self) -> Self:
        if self.replaces_id == self.id:
            raise ValueError("replacesId must differ from id")
        return self


class StatementDelivery(Schema):
    id: UUID
    delivery: DeliveryChannel


class StatementFilter(PageRequest):
    year: int | None = Field(None, ge=1, le=9999)


class StatementSearchRequest(StatementFilter):
    query: Annotated[str, limit_length(100, min_length=0)]


class Statement(Schema):
    id: UUID
    title: str
    issued_at: date
    posted_at: datetime
    read: bool
    replaced: bool
    invoiced_cents: int | None
    reimbursed_cents: int | None


class StatementItem(Schema):
    submission_id: UUID | None
    reference: str | None
    invoiced_cents: int
    reimbursed_cents: int
    reason: str | None


class StatementDetail(Statement):
    replaces_id: UUID | None = Field(description="Null unless that statement is in the mailbox.")
    replaced_by_id: UUID | None = Field(description="Null if the replacement went by post.")
    items: list[StatementItem]


class StatementListPage(Page[Statement]):
    pass


class StatementUpdate(Schema):
    read: bool


class YearTotals(Schema):
    year: int
    mailbox_count: int = 0
    postal_count: int = Field(0, description="Statements that went by post and add to no amount.")
    unread_count: int = 0
    invoiced_cents: int = 0
    reimbursed_cents: int = 0


class StatementAmounts(Schema):
    statement_id: UUID
    issued_at: date
    invoiced_cents: int
    reimbursed_cents: int


class UnlinkedItem(StatementAmounts):
    item_index: int = Field(description="The index in the statement's items.")


class StatementSummary(Schema):
    unread_count: int
    years: list[YearTotals] = Field(description="Every year with a statement, newest first.")
    unlinked_items: list[UnlinkedItem] = Field(
        description="The items without a submission, oldest first."
    )


class Payment(StatementAmounts):
    reason: str | None


class Reimbursement(Schema):
    """The sums of a submission's items, and the latest statement that has one of them."""

    invoiced_cents: int = Field(description="0 if the first statement is not in the mailbox.")
    reimbursed_cents: int
    statement_id: UUID
    posted_at: datetime
    items: list[Payment] = Field(description="Oldest first, without replaced statements.")
