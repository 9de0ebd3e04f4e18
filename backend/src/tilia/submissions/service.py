"""A policyholder's view of their submissions."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from tilia.accounts.models import AccountRow
from tilia.database import Reader
from tilia.encryption import Cipher
from tilia.errors import NotFoundError
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.pagination import Keyset, PageRequest, build_readable_items
from tilia.statements.reimbursements import load_postal_statement_dates, load_reimbursements
from tilia.submission_changes import lock_submissions, mark_submissions_changed
from tilia.submissions.models import SubmissionFileRow, SubmissionRow, SubmissionStatus
from tilia.submissions.schemas import (
    Duplicate,
    StatusChange,
    Submission,
    SubmissionChangePage,
    SubmissionDetail,
    SubmissionFile,
    SubmissionFilter,
    SubmissionListPage,
    SubmissionUpdate,
)

# A query without ORM attributes skips the ORM's compilation and row loading.
COLUMNS = SubmissionRow.__table__.columns
NEWEST_FIRST = Keyset(COLUMNS.created_at, COLUMNS.id, descending=True)
CHANGE_ORDER = Keyset(COLUMNS.changed_at, COLUMNS.id, descending=False)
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
    COLUMNS.replaces_id,
    COLUMNS.replaced_by_id,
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


async def is_change_stored(session: Reader, account_id: UUID, cursor: str) -> bool:
    """A restore loses the latest changes, so the one at `cursor` stands for all before it."""
    changed_at, submission_id = CHANGE_ORDER.decode_cursor(cursor)
    result = await session.execute(
        select(COLUMNS.changed_at, COLUMNS.earlier_change_times).where(
            match_account(account_id), COLUMNS.id == submission_id
        )
    )
    row = result.one_or_none()
    return row is not None and changed_at in [row.changed_at, *row.earlier_change_times]


async def list_changes(
    session: Reader, cipher: Cipher, account_id: UUID, request: PageRequest
) -> SubmissionChangePage:
    is_restart = False
    if request.cursor and not await is_change_stored(session, account_id, request.cursor):
        is_restart, request = True, request.model_copy(update={"cursor": None})
    query = select(COLUMNS.changed_at, COLUMNS.id).where(match_account(account_id))
    page = await CHANGE_ORDER.fetch_page(session, query, request, dict)
    ids = [row["id"] for row in page.items]
    submissions = await session.scalars(
        select(SubmissionRow)
        .where(SubmissionRow.id.in_(ids))
        .options(joinedload(SubmissionRow.files))
    )
    submissions_by_id = {submission.id: submission for submission in submissions.unique()}
    build_item = await prepare_details(session, cipher, ids)
    return SubmissionChangePage(
        items=build_readable_items(
            page.items, lambda row: build_item(submissions_by_id[row["id"]])
        ),
        end_cursor=page.end_cursor,
        has_more=page.has_more,
        is_restart=is_restart,
    )


async def load_submission(
    session: Reader, submission_id: UUID, *conditions: ColumnElement[bool]
) -> SubmissionRow:
    submissions = await session.scalars(
        select(SubmissionRow)
        .where(SubmissionRow.id == submission_id, *conditions)
        .options(joinedload(SubmissionRow.files))
        .execution_options(populate_existing=True)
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


def list_history(submission: SubmissionRow) -> list[StatusChange]:
    history = [StatusChange(status=SubmissionStatus.SENT, occurred_at=submission.sent_at)]
    if submission.decided_at:
        history.append(StatusChange(status=submission.status, occurred_at=submission.decided_at))
    return history


def list_files(cipher: Cipher, submission: SubmissionRow) -> list[SubmissionFile]:
    return [
        SubmissionFile(
            index=file.index,
            name=cipher.decrypt_optional_text(file.encrypted_name, submission.id),
            media_type=file.media_type,
            page_count=file.page_count,
            byte_count=file.byte_count,
        )
        for file in submission.files
    ]


async def prepare_details(
    session: Reader, cipher: Cipher, submission_ids: list[UUID]
) -> Callable[[SubmissionRow], SubmissionDetail]:
    """Load the statements' data for all `submission_ids`, and return the builder of a detail."""
    reimbursements = await load_reimbursements(session, cipher, submission_ids)
    postal_dates = await load_postal_statement_dates(session, submission_ids)
    return lambda submission: SubmissionDetail(
        **Submission.model_validate(submission).model_dump(),
        note=cipher.decrypt_optional_text(submission.encrypted_note, submission.id),
        files=list_files(cipher, submission),
        history=list_history(submission),
        reimbursement=reimbursements.get(submission.id),
        postal_statement_on=postal_dates.get(submission.id),
    )


async def build_detail(
    session: Reader, cipher: Cipher, submission: SubmissionRow
) -> SubmissionDetail:
    build_item = await prepare_details(session, cipher, [submission.id])
    return build_item(submission)


async def lock_own_submissions(session: AsyncSession, account_id: UUID) -> UUID:
    """Lock the submissions of the account's contract, and return the contract's id."""
    contract_id = await session.scalar(select(select_contract_id(account_id)))
    if contract_id is None:
        raise NotFoundError(f"No account has id={account_id}")
    await lock_submissions(session, contract_id)
    return contract_id


async def update_submission(
    session: AsyncSession, account_id: UUID, submission_id: UUID, changes: SubmissionUpdate
) -> SubmissionRow:
    async with session.begin():
        contract_id = await lock_own_submissions(session, account_id)
        submission = await load_own_submission(session, account_id, submission_id)
        if changes.original_posted is not None:
            submission.original_posted = changes.original_posted
        # Dismissing in advance would hide a later rejection, and a replaced one stays dismissed.
        is_rejected = submission.status == SubmissionStatus.REJECTED
        if changes.dismissed is not None and is_rejected and submission.replaced_by_id is None:
            submission.dismissed = changes.dismissed
        await session.flush()
        await session.refresh(submission, ["needs_attention"])
        await mark_submissions_changed(session, contract_id, [submission_id])
        await publish_event(session, account_id, EventType.SUBMISSION_SAVED, submission_id)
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
