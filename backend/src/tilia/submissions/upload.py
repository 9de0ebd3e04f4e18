"""Creates a submission: checks the files, stores them, then commits the rows."""

import asyncio
import hashlib
from datetime import UTC, datetime
from uuid import UUID

import anyio
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.encryption import Cipher
from tilia.errors import ConflictError, ContentTooLargeError, ErrorCode, InvalidInputError
from tilia.files.inspection import MAX_PDF_BYTE_COUNT, inspect_file
from tilia.files.service import reserve_file_keys, retain_files
from tilia.files.storage import FileStorage
from tilia.submissions.models import (
    REFERENCE_SEQUENCE,
    SubmissionFileRow,
    SubmissionRow,
    SubmissionStatus,
)
from tilia.submissions.schemas import MAX_PAGE_COUNT, MAX_SUBMISSION_BYTE_COUNT, SubmissionForm

# Bounds the number of files that a worker holds in memory, however many uploads are open.
FILE_PROCESSING_LIMITER = anyio.CapacityLimiter(4)


async def is_already_submitted(
    session: AsyncSession, account_id: UUID, submission_id: UUID
) -> bool:
    owner_id = await session.scalar(
        select(SubmissionRow.account_id).where(SubmissionRow.id == submission_id)
    )
    if owner_id not in {None, account_id}:
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={submission_id} is not available")
    return owner_id is not None


async def create_submission(
    session: AsyncSession,
    cipher: Cipher,
    storage: FileStorage,
    account_id: UUID,
    form: SubmissionForm,
) -> None:
    check_page_count(len(form.pages))
    check_byte_count(sum(page.size or 0 for page in form.pages))
    files: list[SubmissionFileRow] = []
    for index, file_key in enumerate(await reserve_file_keys(session, len(form.pages))):
        async with FILE_PROCESSING_LIMITER:
            files.append(await store_file(cipher, storage, form, index, file_key))
        check_page_count(sum(file.page_count for file in files))
    await commit_submission(session, cipher, account_id, form, files)


def check_page_count(page_count: int) -> None:
    if page_count > MAX_PAGE_COUNT:
        raise InvalidInputError(
            ErrorCode.TOO_MANY_PAGES, f"{page_count=} exceeds {MAX_PAGE_COUNT=}"
        )


def check_byte_count(byte_count: int) -> None:
    if byte_count > MAX_SUBMISSION_BYTE_COUNT:
        raise ContentTooLargeError(
            ErrorCode.SUBMISSION_TOO_LARGE, f"{byte_count=} exceeds {MAX_SUBMISSION_BYTE_COUNT=}"
        )


async def store_file(
    cipher: Cipher, storage: FileStorage, form: SubmissionForm, index: int, file_key: UUID
) -> SubmissionFileRow:
    # One byte beyond the largest limit suffices to refuse an oversized file.
    content = await form.pages[index].read(MAX_PDF_BYTE_COUNT + 1)
    try:
        properties = await asyncio.to_thread(inspect_file, content)
    except InvalidInputError as error:
        raise InvalidInputError(error.code, f"pages.{index}: {error.detail}") from error
    content_hash = await asyncio.to_thread(hashlib.sha256, content)
    await storage.write_file(file_key, content)
    return SubmissionFileRow(
        submission_id=form.id,
        index=index,
        file_key=file_key,
        encrypted_name=cipher.encrypt_optional_text(form.file_names[index], form.id),
        media_type=properties.media_type,
        page_count=properties.page_count,
        byte_count=len(content),
        content_digest=cipher.compute_digest(content_hash.hexdigest()),
    )


async def commit_submission(
    session: AsyncSession,
    cipher: Cipher,
    account_id: UUID,
    form: SubmissionForm,
    files: list[SubmissionFileRow],
) -> None:
    serial_number = await session.scalar(REFERENCE_SEQUENCE.next_value())
    inserted_id = await session.scalar(
        insert(SubmissionRow)
        .values(
            id=form.id,
            account_id=account_id,
            reference=f"S-{datetime.now(UTC):%y}-{serial_number:06}",
            type=form.type,
            foreign=form.foreign,
            encrypted_note=cipher.encrypt_optional_text(form.note, form.id),
            page_count=sum(file.page_count for file in files),
        )
        .on_conflict_do_nothing(index_elements=[SubmissionRow.id])
        .returning(SubmissionRow.id)
    )
    if inserted_id is None:
        # A concurrent request with the same id committed first; clean-up removes these files.
        return
    session.add_all(files)
    await retain_files(session, [file.file_key for file in files])
    if form.replaces_id:
        await session.execute(
            update(SubmissionRow)
            .filter_by(id=form.replaces_id, account_id=account_id, status=SubmissionStatus.REJECTED)
            .values(dismissed=True)
        )
    await session.commit()
