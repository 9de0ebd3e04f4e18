"""Creates a submission: stores the files, inspects them, then commits the rows."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.encryption import Cipher
from tilia.errors import ConflictError, ContentTooLargeError, ErrorCode, InvalidInputError
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.files.forms import FormReceiver, UploadedFile
from tilia.files.inspection import FileProperties
from tilia.files.inspector import inspect_files
from tilia.files.service import retain_files
from tilia.files.storage import FileStorage
from tilia.submission_changes import mark_submissions_changed
from tilia.submissions.models import (
    REFERENCE_SEQUENCE,
    SubmissionFileRow,
    SubmissionRow,
    SubmissionStatus,
)
from tilia.submissions.schemas import (
    MAX_PAGE_COUNT,
    MAX_SUBMISSION_BYTE_COUNT,
    SubmissionForm,
    SubmissionIdForm,
)
from tilia.submissions.service import lock_own_submissions, match_account


async def receive_submission(
    session: AsyncSession,
    cipher: Cipher,
    storage: FileStorage,
    account_id: UUID,
    receiver: FormReceiver,
) -> UUID:
    """Return the id of the new submission, or of the one that the request repeats."""
    await receiver.receive_leading_fields()
    if "id" in receiver.values and await is_repeated(session, account_id, receiver):
        await receiver.discard_remaining_parts()
    else:
        await receiver.receive_remaining_parts(check_totals)
        if not await is_repeated(session, account_id, receiver):
            form = receiver.validate_fields(SubmissionForm)
            await create_submission(session, cipher, storage, account_id, form)
    return receiver.validate_fields(SubmissionIdForm).id


async def is_repeated(session: AsyncSession, account_id: UUID, receiver: FormReceiver) -> bool:
    submission_id = receiver.validate_fields(SubmissionIdForm).id
    async with session.begin():
        is_own = await session.scalar(
            select(match_account(account_id)).where(SubmissionRow.id == submission_id)
        )
    if is_own is False:
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={submission_id} is not available")
    return is_own is not None


async def create_submission(
    session: AsyncSession,
    cipher: Cipher,
    storage: FileStorage,
    account_id: UUID,
    form: SubmissionForm,
) -> None:
    inspections = await inspect_files(storage, account_id, form.pages)
    check_page_count(sum(properties.page_count for properties in inspections))
    files = [
        build_file_row(cipher, form, index, properties)
        for index, properties in enumerate(inspections)
    ]
    async with session.begin():
        await insert_submission(session, cipher, account_id, form, files)


def check_page_count(page_count: int) -> None:
    if page_count > MAX_PAGE_COUNT:
        raise InvalidInputError(
            ErrorCode.TOO_MANY_PAGES, f"{page_count=} exceeds {MAX_PAGE_COUNT=}"
        )


def check_totals(files: list[UploadedFile]) -> None:
    check_page_count(len(files))
    byte_count = sum(file.byte_count for file in files)
    if byte_count > MAX_SUBMISSION_BYTE_COUNT:
        raise ContentTooLargeError(
            ErrorCode.SUBMISSION_TOO_LARGE, f"{byte_count=} exceeds {MAX_SUBMISSION_BYTE_COUNT=}"
        )


def build_file_row(
    cipher: Cipher, form: SubmissionForm, index: int, properties: FileProperties
) -> SubmissionFileRow:
    file = form.pages[index]
    return SubmissionFileRow(
        submission_id=form.id,
        index=index,
        file_key=file.key,
        encrypted_name=cipher.encrypt_optional_text(form.file_names[index], form.id),
        media_type=properties.media_type,
        page_count=properties.page_count,
        byte_count=file.byte_count,
        content_digest=cipher.compute_digest(file.content_hash.hexdigest()),
    )


async def find_replaced_submission(
    session: AsyncSession, contract_id: UUID, form: SubmissionForm
) -> SubmissionRow | None:
    replaced = await session.scalar(
        select(SubmissionRow).filter_by(
            id=form.replaces_id, contract_id=contract_id, status=SubmissionStatus.REJECTED
        )
    )
    if replaced and replaced.replaced_by_id not in {None, form.id}:
        raise ConflictError(
            ErrorCode.ALREADY_REPLACED,
            f"replacesId={replaced.id} has replacedById={replaced.replaced_by_id}",
        )
    return replaced


async def insert_submission(
    session: AsyncSession,
    cipher: Cipher,
    account_id: UUID,
    form: SubmissionForm,
    files: list[SubmissionFileRow],
) -> None:
    contract_id = await lock_own_submissions(session, account_id)
    replaced = await find_replaced_submission(session, contract_id, form)
    serial_number = await session.scalar(REFERENCE_SEQUENCE.next_value())
    inserted_id = await session.scalar(
        insert(SubmissionRow)
        .values(
            id=form.id,
            contract_id=contract_id,
            reference=f"S-{datetime.now(UTC):%y}-{serial_number:06}",
            type=form.type,
            foreign=form.foreign,
            encrypted_note=cipher.encrypt_optional_text(form.note, form.id),
            page_count=sum(file.page_count for file in files),
            replaces_id=replaced.id if replaced else None,
            original_posted=bool(replaced and replaced.original_posted and form.foreign),
        )
        .on_conflict_do_nothing(index_elements=[SubmissionRow.id])
        .returning(SubmissionRow.id)
    )
    if inserted_id is None:
        # A concurrent request with the same id committed first.
        return
    session.add_all(files)
    await retain_files(session, [file.file_key for file in files])
    changed_ids = [form.id]
    if replaced:
        replaced.replaced_by_id = form.id
        replaced.dismissed = True
        changed_ids.append(replaced.id)
    await mark_submissions_changed(session, contract_id, changed_ids)
    await publish_event(session, account_id, EventType.SUBMISSION_SAVED, form.id)
