from datetime import date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from fastapi import Path
from pydantic import BeforeValidator, Field, StringConstraints, model_validator

from tilia.accounts.schemas import NormalizedIdentifier
from tilia.contracts.schemas import PolicyNumber
from tilia.files.forms import FormFile
from tilia.files.inspection import MEBIBYTE, MediaType
from tilia.pagination import Page, PageRequest
from tilia.schemas import NormalizedText, Schema, limit_length
from tilia.statements.schemas import Reimbursement
from tilia.submissions.models import SubmissionStatus, SubmissionType

MAX_PAGE_COUNT = 20
MAX_SUBMISSION_BYTE_COUNT = 60 * MEBIBYTE


def normalize_line_breaks(value: object) -> object:
    """Multipart encoders turn LF into CRLF, which must not count against the length limit."""
    return value.replace("\r\n", "\n") if isinstance(value, str) else value


Note = Annotated[str, limit_length(500, min_length=0), BeforeValidator(normalize_line_breaks)]
FileName = Annotated[str, StringConstraints(max_length=255)]
FileIndex = Annotated[int, Path(ge=0)]


class SubmissionIdForm(Schema):
    id: UUID


class SubmissionForm(SubmissionIdForm):
    type: SubmissionType
    foreign: bool = False
    note: Note = ""
    # The upload enforces the maximum together with the pages inside PDFs, under one error code.
    pages: list[FormFile] = Field(min_length=1, json_schema_extra={"maxItems": MAX_PAGE_COUNT})
    file_names: list[FileName] = Field(
        [], description="Parallel to `pages`; replaces the parts' own names. Empty for no name."
    )
    replaces_id: UUID | None = Field(
        None, description="The rejected submission that this fixes. Any other id is ignored."
    )

    @model_validator(mode="after")
    def complete_file_names(self) -> Self:
        self.file_names = self.file_names or [page.name for page in self.pages]
        if len(self.file_names) != len(self.pages):
            raise ValueError("fileNames must have one entry for each entry of pages")
        return self


class SubmissionFilter(PageRequest):
    status: SubmissionStatus | None = None
    needs_attention: bool | None = None


class Submission(Schema):
    id: UUID
    reference: str
    type: SubmissionType
    foreign: bool
    page_count: int
    status: SubmissionStatus
    reject_reason: str | None
    created_at: datetime
    sent_at: datetime
    original_posted: bool
    needs_attention: bool
    replaces_id: UUID | None
    replaced_by_id: UUID | None


class SubmissionListPage(Page[Submission]):
    pass


class SubmissionFile(Schema):
    index: int
    name: str | None
    media_type: MediaType
    page_count: int
    byte_count: int


class StatusChange(Schema):
    status: SubmissionStatus
    occurred_at: datetime


class SubmissionDetail(Submission):
    note: str | None
    files: list[SubmissionFile]
    history: list[StatusChange]
    reimbursement: Reimbursement | None
    postal_statement_on: date | None = Field(
        description="The issue date of the latest statement for it that went by post."
    )


class SubmissionChangePage(Schema):
    items: list[SubmissionDetail]
    end_cursor: str | None = Field(description="The `cursor` that returns all later changes.")
    has_more: bool
    is_restart: bool = Field(
        description="A restored backup lacks the change at `cursor`, so this is the first page."
        " The client drops its earlier items."
    )


class SubmissionUpdate(Schema):
    original_posted: bool | None = None
    dismissed: bool | None = None


class DuplicateRequest(Schema):
    sha256: Annotated[str, StringConstraints(pattern="^[0-9a-fA-F]{64}$", to_lower=True)]


class Duplicate(Schema):
    sent_at: datetime | None


class BackofficeSubmissionFilter(PageRequest):
    status: SubmissionStatus | None = None
    policy_number: PolicyNumber | None = None
    reference: NormalizedIdentifier | None = None


class BackofficeSubmission(Submission):
    policy_number: str


class BackofficeSubmissionListPage(Page[BackofficeSubmission]):
    pass


class BackofficeSubmissionDetail(SubmissionDetail):
    policy_number: str


class SubmissionDecision(Schema):
    status: Literal[SubmissionStatus.RECEIVED, SubmissionStatus.REJECTED]
    reject_reason: Annotated[str, limit_length(500), NormalizedText] | None = None

    @model_validator(mode="after")
    def check_reject_reason(self) -> Self:
        if (self.status == SubmissionStatus.REJECTED) != (self.reject_reason is not None):
            raise ValueError("rejectReason is required for status=rejected and invalid otherwise")
        return self
