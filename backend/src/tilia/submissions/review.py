"""The back office's view of all submissions, and its decision on each."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.accounts.models import AccountRow
from tilia.contracts.models import ContractRow
from tilia.contracts.service import match_policy_number
from tilia.database import Reader
from tilia.emails.models import EmailKind
from tilia.encryption import Cipher
from tilia.errors import ConflictError, ErrorCode
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.mailbox.notices import queue_notice
from tilia.pagination import Keyset
from tilia.submission_changes import lock_submissions, mark_submissions_changed
from tilia.submissions.models import SubmissionRow, SubmissionStatus
from tilia.submissions.schemas import (
    BackofficeSubmission,
    BackofficeSubmissionDetail,
    BackofficeSubmissionFilter,
    BackofficeSubmissionListPage,
    SubmissionDecision,
)
from tilia.submissions.service import LIST_QUERY, build_detail, load_submission

OLDEST_FIRST = Keyset(SubmissionRow.created_at, SubmissionRow.id, descending=False)


async def list_submissions(
    session: Reader, filters: BackofficeSubmissionFilter
) -> BackofficeSubmissionListPage:
    query = LIST_QUERY.add_columns(ContractRow.policy_number).join_from(SubmissionRow, ContractRow)
    if filters.status:
        query = query.where(SubmissionRow.status == filters.status)
    if filters.policy_number:
        query = query.where(match_policy_number(filters.policy_number))
    if filters.reference is not None:
        query = query.where(SubmissionRow.reference == hyphenate_reference(filters.reference))
    page = await OLDEST_FIRST.fetch_page(
        session, query, filters, BackofficeSubmission.model_validate
    )
    return BackofficeSubmissionListPage.model_validate(page)


def hyphenate_reference(identifier: str) -> str:
    """Turn `S27004183` into `S-27-004183`."""
    return f"{identifier[:1]}-{identifier[1:3]}-{identifier[3:]}"


async def get_submission(
    session: Reader, cipher: Cipher, submission_id: UUID
) -> BackofficeSubmissionDetail:
    submission = await load_submission(session, submission_id)
    contract = await session.get_one(ContractRow, submission.contract_id)
    detail = await build_detail(session, cipher, submission)
    return BackofficeSubmissionDetail(**detail.model_dump(), policy_number=contract.policy_number)


async def decide_submission(
    session: AsyncSession, submission_id: UUID, decision: SubmissionDecision
) -> None:
    """A decision is final. Repeating it changes nothing and notifies no one."""
    async with session.begin():
        submission = await load_submission(session, submission_id)
        # FOR KEY SHARE keeps the account, if there is one, until its notice is queued.
        account_id = await session.scalar(
            select(AccountRow.id)
            .filter_by(contract_id=submission.contract_id)
            .with_for_update(read=True, key_share=True)
        )
        await lock_submissions(session, submission.contract_id)
        await session.refresh(submission, ["status"])
        if submission.status == decision.status:
            return
        if submission.status != SubmissionStatus.SENT:
            raise ConflictError(
                ErrorCode.INVALID_STATUS_TRANSITION,
                f"status={submission.status} cannot change to status={decision.status}",
            )
        await session.execute(
            update(SubmissionRow)
            .filter_by(id=submission_id)
            .values(
                status=decision.status, reject_reason=decision.reject_reason, decided_at=func.now()
            )
        )
        await mark_submissions_changed(session, submission.contract_id, [submission_id])
        if account_id is None:
            return
        if decision.status == SubmissionStatus.REJECTED:
            await queue_notice(session, account_id, EmailKind.REJECTION_NOTICE)
        await publish_event(session, account_id, EventType.SUBMISSION_UPDATED, submission_id)
