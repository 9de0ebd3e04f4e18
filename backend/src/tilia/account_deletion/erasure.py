"""Deletes an account's rows. The contract and its submissions do not refer to the account."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.account_deletion.models import DeletedAccountRow, hash_account_id
from tilia.accounts.models import AccountRow
from tilia.authentication.service import revoke_sessions
from tilia.emails.models import OutboxEmailRow
from tilia.files.service import release_files
from tilia.mailbox.models import MailboxRow
from tilia.prescriptions.models import PrescriptionRow
from tilia.registration.models import LetterRow
from tilia.statements.models import PostalItemRow, ReimbursementItemRow, StatementRow
from tilia.submission_changes import lock_submissions, mark_submissions_changed
from tilia.sync.models import SyncAttachmentRow, SyncBlobRow, SyncMonthRow
from tilia.sync.quota import lock_sync_data
from tilia.visits.cancellations import queue_cancellations
from tilia.visits.models import VisitConsentRow, VisitRow

# Both list a table before those that it refers to.
MODELS_WITH_FILES = (StatementRow, SyncAttachmentRow, SyncMonthRow, SyncBlobRow)
MODELS_WITHOUT_FILES = (
    PrescriptionRow,
    VisitRow,
    VisitConsentRow,
    OutboxEmailRow,
    MailboxRow,
    LetterRow,
)


async def lock_account_data(session: AsyncSession, account_id: UUID) -> AccountRow | None:
    """Block every insert that refers to the account, and return it unless it is deleted.

    Every other writer takes these locks in the same order, which avoids a deadlock.
    """
    await lock_sync_data(session, account_id)
    for model in (MailboxRow, VisitRow):
        await session.execute(
            select(model.account_id).filter_by(account_id=account_id).with_for_update()
        )
    account = await session.get(
        AccountRow, account_id, with_for_update=True, populate_existing=True
    )
    if account:
        await lock_submissions(session, account.contract_id)
    return account


async def erase_reimbursements(session: AsyncSession, account_id: UUID) -> None:
    """Keep only which submissions had a statement, so that a new account awaits no payment."""
    statement_ids = select(StatementRow.id).filter_by(account_id=account_id)
    result = await session.execute(
        delete(ReimbursementItemRow)
        .where(ReimbursementItemRow.statement_id.in_(statement_ids))
        .returning(ReimbursementItemRow.statement_id, ReimbursementItemRow.submission_id)
    )
    links = {link for link in result if link.submission_id}
    session.add_all(PostalItemRow(**link._asdict()) for link in links)
    account = await session.get_one(AccountRow, account_id)
    submission_ids = {link.submission_id for link in links}
    await mark_submissions_changed(session, account.contract_id, submission_ids)


async def erase_account(session: AsyncSession, account_id: UUID) -> None:
    """Run in the caller's transaction, after `lock_account_data`. Jobs finish the rest."""
    await queue_cancellations(session, account_id)
    await erase_reimbursements(session, account_id)
    for file_model in MODELS_WITH_FILES:
        file_keys = await session.scalars(
            delete(file_model).filter_by(account_id=account_id).returning(file_model.file_key)
        )
        release_files(session, [file_key for file_key in file_keys if file_key])
    for model in MODELS_WITHOUT_FILES:
        await session.execute(delete(model).filter_by(account_id=account_id))
    await revoke_sessions(session, account_id)
    await session.execute(delete(AccountRow).filter_by(id=account_id))
    session.add(DeletedAccountRow(id_digest=hash_account_id(account_id)))
