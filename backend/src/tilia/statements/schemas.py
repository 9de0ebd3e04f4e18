from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, Json, model_validator

from tilia.contracts.schemas import PolicyNumber
from tilia.files.forms import FormFile
from tilia.pagination import Page, PageRequest
from tilia.schemas import CalendarDate, Cents, NormalizedText, Schema, limit_length
from tilia.statements.models import DeliveryChannel

MIN_ISSUE_YEAR = 1900
MAX_ISSUE_YEAR = 2199


def check_issue_year(issued_at: date) -> date:
    """asyncpg stores the placeholders 0001-01-01 and 9999-12-31 as infinity, which has no year."""
    if not MIN_ISSUE_YEAR <= issued_at.year <= MAX_ISSUE_YEAR:
        raise ValueError(f"must have a year from {MIN_ISSUE_YEAR} to {MAX_ISSUE_YEAR}")
    return issued_at


class ReimbursementItem(Schema):
    invoiced_cents: Cents
    reimbursed_cents: Cents
    submission_id: UUID | None = None

    @model_validator(mode="after")
    def check_amounts(self) -> Self:
        if self.reimbursed_cents > self.invoiced_cents:
            raise ValueError("reimbursedCents must not exceed invoicedCents")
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
    invoiced_cents: int | None
    reimbursed_cents: int | None


class StatementListPage(Page[Statement]):
    pass


class StatementUpdate(Schema):
    read: bool


class YearTotals(Schema):
    year: int
    unread_count: int
    invoiced_cents: int
    reimbursed_cents: int


class StatementSummary(Schema):
    unread_count: int
    years: list[YearTotals] = Field(description="Every year with a statement, newest first.")


class Reimbursement(Schema):
    """The sums of a submission's items, and the latest statement that has one of them."""

    invoiced_cents: int
    reimbursed_cents: int
    statement_id: UUID
    posted_at: datetime
