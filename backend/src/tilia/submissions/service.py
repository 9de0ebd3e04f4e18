"""A policyholder's view of their submissions."""

from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from tilia.accounts.models import AccountRow
from tilia.database import Reader
from tilia.encryption import Cipher
from tilia.errors import NotFoundError
from tilia.pagination import Keyset
from tilia.statements.service import find_reimbursement
from tilia.submissions.models import SubmissionFileRow, SubmissionRow, SubmissionStatus
from tilia.submissions.schemas import (
    Duplicate,
    StatusChange,
    Submission,
    SubmissionDetail,
    SubmissionFile,
    SubmissionFilter,
    SubmissionListPage,
    SubmissionUpdate,
)

# A query without ORM attributes skips the ORM's compilation and row loading.
COLUMNS = SubmissionRow.__table__.columns
NEWEST_FIRST = Keyset(COLUMNS.created_at, COLUMNS.id, descending=True)
LIST_QUERY = select(
    COLUMNS.id,
    COLUMNS.reference,
    COLUMNS.type,
    COLUMNS.is_foreign.label("foreign"),
    COLUMNS.page_count,
    COLUMNS.status,
    COLUMNS.reject_reason,
    COLUMNS.created_at,
    COLUMNS.created_at.label("sent_at"),
    COLUMNS.original_posted,
    COLUMNS.needs_attention,
)


def select_contract_id(account_id: UUID) -> ScalarSelect[UUID]:
    accounts = AccountRow.__table__.columns
    return select(accounts.contract_id).where(accounts.id == account_id).scalar_subquery()


def match_account(account_id: UUID) -> ColumnElement[bool]:
    return COLUMNS.contract_id == select_contract_id(account_id)


async def list_submissions(
    session: Reader, account_id: UUID, filters: SubmissionFilter
) -> SubmissionListPage:
    query = LIST_QUERY.where(match_account(account_id))
    if filters.status:
        query = query.where(COLUMNS.status == filters.status)
    if filters.needs_attention is not None:
        query = query.where(COLUMNS.needs_attention == filters.needs_attention)
    page = await NEWEST_FIRST.fetch_page(session, query, filters, Submission.model_validate)
    return SubmissionListPage.model_validate(page)


async def load_submission(
    session: Reader, submission_id: UUID, *conditions: ColumnElement[bool]
) -> SubmissionRow:
    submissions = await session.scalars(
        select(SubmissionRow)
        .where(SubmissionRow.id == submission_id, *conditions)
        .options(joinedload(SubmissionRow.files))
    )
    submission = submissions.unique().one_or_none()
    if submission is None:
        raise NotFoundError(f"No submission has id={submission_id}")
    return submission


async def load_own_submission(
    session: Reader, account_id: UUID, submission_id: UUID
) -> SubmissionRow:
    return await load_submission(session, submission_id, match_account(account_id))


def get_file(submission: SubmissionRow, index: int) -> SubmissionFileRow:
    if index >= len(submission.files):
        raise NotFoundError(f"index must be less than file_count={len(submission.files)}")
    return submission.files[index]


async def build_detail(
    session: Reader, cipher: Cipher, submission: SubmissionRow
) -> SubmissionDetail:
    history = [StatusChange(status=SubmissionStatus.SENT, occurred_at=submission.sent_at)]
    if submission.decided_at:
        history.append(StatusChange(status=submission.status, occurred_at=submission.decided_at))
    return SubmissionDetail(
        **Submission.model_validate(submission).model_dump(),
        note=cipher.decrypt_optional_text(submission.encrypted_note, submission.id),
        files=[
            SubmissionFile(
                index=file.index,
                name=cipher.decrypt_optional_text(file.encrypted_name, submission.id),
                media_type=file.media_type,
                page_count=file.page_count,
                byte_count=file.byte_count,
            )
            for file in submission.files
        ],
        history=history,
        reimbursement=await find_reimbursement(session, submission.id),
    )


async def update_submission(
    session: AsyncSession, account_id: UUID, submission_id: UUID, changes: SubmissionUpdate
) -> SubmissionRow:
    async with session.begin():
        submission = await load_own_submission(session, account_id, submission_id)
        if changes.original_posted is not None:
            submission.original_posted = changes.original_posted
        # Dismissing in advance would hide a later rejection.
        if changes.dismissed is not None and submission.status == SubmissionStatus.REJECTED:
            submission.dismissed = changes.dismissed
        await session.flush()
        await session.refresh(submission, ["needs_attention"])
    return submission


async def find_duplicate(
    session: Reader, cipher: Cipher, account_id: UUID, sha256: str
) -> Duplicate:
    sent_at = await session.scalar(
        select(func.max(SubmissionRow.created_at))
        .join(SubmissionRow.files)
        .where(
            match_account(account_id),
            SubmissionRow.status != SubmissionStatus.REJECTED,
            SubmissionFileRow.content_digest == cipher.compute_digest(sha256),
        )
    )
    return Duplicate(sent_at=sent_at)
