"""Takes a statement from the back office and delivers it to the mailbox if that is on."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.accounts.models import AccountRow
from tilia.accounts.queries import HAS_APP_ACCESS
from tilia.contracts.service import load_contract, publish_contract_event
from tilia.emails.models import EmailKind
from tilia.encryption import Cipher
from tilia.errors import ConflictError, ErrorCode, InvalidInputError
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.files.inspection import MediaType
from tilia.files.inspector import inspect_files
from tilia.files.service import retain_files
from tilia.files.storage import FileStorage
from tilia.mailbox.models import MailboxRow
from tilia.mailbox.notices import queue_notice
from tilia.normalization import build_search_text
from tilia.statements.corrections import check_totals, replace_statement
from tilia.statements.models import (
    DeliveryChannel,
    PostalItemRow,
    ReimbursementItemRow,
    StatementDeliveryRow,
    StatementRow,
)
from tilia.statements.schemas import StatementDelivery, StatementForm
from tilia.submission_changes import SUBMISSIONS, lock_submissions, mark_submissions_changed

# For the limit on inspector processes, the back office is one client.
BACKOFFICE_CLIENT_ID = "backoffice"


async def post_statement(
    session: AsyncSession, cipher: Cipher, storage: FileStorage, form: StatementForm
) -> StatementDelivery:
    [properties] = await inspect_files(storage, BACKOFFICE_CLIENT_ID, [form.file])
    if properties.media_type != MediaType.PDF:
        raise InvalidInputError(ErrorCode.UNSUPPORTED_FILE_TYPE, "file must be a PDF")
    async with session.begin():
        return await deliver_statement(session, cipher, form)


async def deliver_statement(
    session: AsyncSession, cipher: Cipher, form: StatementForm
) -> StatementDelivery:
    contract = await load_contract(session, form.policy_number)
    linked_ids = {
        item.submission_id for item in form.reimbursement_items or [] if item.submission_id
    }
    await check_submission_ids(session, contract.id, linked_ids)
    account_id = await find_receiving_account(session, contract.id)
    await lock_submissions(session, contract.id)
    channel = DeliveryChannel.MAILBOX if account_id else DeliveryChannel.POST
    inserted_id = await session.scalar(
        insert(StatementDeliveryRow)
        .values(id=form.id, contract_id=contract.id, delivery=channel, issued_at=form.issued_at)
        .on_conflict_do_nothing()
        .returning(StatementDeliveryRow.id)
    )
    if inserted_id is None:
        return await get_first_delivery(session, contract.id, form.id)

    if account_id:
        await retain_files(session, [form.file.key])
        session.add(build_statement_row(cipher, form, account_id))
        await queue_notice(session, account_id, EmailKind.STATEMENT_NOTICE)
        await publish_event(session, account_id, EventType.STATEMENT_POSTED, form.id)
    else:
        session.add_all(PostalItemRow(statement_id=form.id, submission_id=id) for id in linked_ids)

    changed_ids = set(linked_ids)
    if form.replaces_id:
        changed_ids |= await replace_statement(session, contract.id, form.replaces_id, form.id)
    await check_totals(session, cipher, changed_ids)
    await mark_submissions_changed(session, contract.id, changed_ids)
    await publish_contract_event(session, contract.id, EventType.REIMBURSEMENTS_UPDATED)
    return StatementDelivery(id=form.id, delivery=channel)


async def check_submission_ids(
    session: AsyncSession, contract_id: UUID, linked_ids: set[UUID]
) -> None:
    known_ids = await session.scalars(
        select(SUBMISSIONS.c.id).where(
            SUBMISSIONS.c.id.in_(linked_ids), SUBMISSIONS.c.contract_id == contract_id
        )
    )
    if unknown_ids := linked_ids.difference(known_ids):
        raise InvalidInputError(
            ErrorCode.UNKNOWN_SUBMISSION,
            f"submissionId={min(unknown_ids)} is not a submission of policyNumber",
        )


async def find_receiving_account(session: AsyncSession, contract_id: UUID) -> UUID | None:
    """Find the account that can read its mailbox. The lock keeps the mailbox on until commit."""
    return await session.scalar(
        select(MailboxRow.account_id)
        .join(AccountRow)
        .join(AccountRow.contract)
        .where(AccountRow.contract_id == contract_id, MailboxRow.enabled, HAS_APP_ACCESS)
        .with_for_update(of=MailboxRow, read=True)
    )


async def get_first_delivery(
    session: AsyncSession, contract_id: UUID, statement_id: UUID
) -> StatementDelivery:
    delivery = await session.get_one(StatementDeliveryRow, statement_id)
    if delivery.contract_id != contract_id:
        raise ConflictError(
            ErrorCode.ID_CONFLICT, f"id={statement_id} belongs to another policyNumber"
        )
    return StatementDelivery.model_validate(delivery)


def build_statement_row(cipher: Cipher, form: StatementForm, account_id: UUID) -> StatementRow:
    items = form.reimbursement_items or []
    return StatementRow(
        id=form.id,
        account_id=account_id,
        title=form.title,
        search_text=build_search_text(form.title),
        issued_at=form.issued_at,
        file_key=form.file.key,
        invoiced_cents=sum(item.invoiced_cents for item in items) if items else None,
        reimbursed_cents=sum(item.reimbursed_cents for item in items) if items else None,
        items=[
            ReimbursementItemRow(
                index=index,
                encrypted_reason=cipher.encrypt_optional_text(item.reason, form.id),
                **item.model_dump(exclude={"reason"}),
            )
            for index, item in enumerate(items)
        ],
    )
