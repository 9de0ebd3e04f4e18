"""Stores an account's end-to-end encrypted record. All content is opaque to the server."""

import secrets
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.errors import ContentTooLargeError, ErrorCode, NotFoundError, PreconditionFailedError
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.files.inspection import MEBIBYTE
from tilia.files.service import release_files, reserve_file_keys, retain_files
from tilia.files.storage import FileStorage
from tilia.sync.models import SyncAttachmentRow, SyncBlobRow

MAX_BLOB_BYTE_COUNT = 16 * MEBIBYTE
# The app's 20 MiB limit, with room for its encryption envelope.
MAX_ATTACHMENT_BYTE_COUNT = 21 * MEBIBYTE
MAX_ACCOUNT_BYTE_COUNT = 2048 * MEBIBYTE
MISSING_BLOB_DETAIL = "The account has no sync blob"


async def get_revision(session: AsyncSession, account_id: UUID) -> str:
    revision = await session.scalar(select(SyncBlobRow.revision).filter_by(account_id=account_id))
    if revision is None:
        raise NotFoundError(MISSING_BLOB_DETAIL)
    return revision


async def load_blob(session: AsyncSession, account_id: UUID) -> SyncBlobRow:
    blob = await session.get(SyncBlobRow, account_id)
    if blob is None:
        raise NotFoundError(MISSING_BLOB_DETAIL)
    return blob


def generate_revision(previous_revision: str = "0") -> str:
    """The random part keeps a revision from repeating after a delete or a database restore."""
    counter = int(previous_revision.partition("-")[0]) + 1
    return f"{counter}-{secrets.token_hex(8)}"


async def create_blob(session: AsyncSession, account_id: UUID, content: bytes) -> str:
    revision = await session.scalar(
        insert(SyncBlobRow)
        .values(account_id=account_id, revision=generate_revision(), content=content)
        .on_conflict_do_nothing()
        .returning(SyncBlobRow.revision)
    )
    if revision is None:
        raise PreconditionFailedError(ErrorCode.REVISION_CONFLICT, "A sync blob already exists")
    await commit_change(session, account_id)
    return revision


async def replace_blob(
    session: AsyncSession, account_id: UUID, content: bytes, expected_revision: str
) -> str:
    if await lock_blob(session, account_id) != expected_revision:
        raise PreconditionFailedError(
            ErrorCode.REVISION_CONFLICT, "If-Match is not the current revision"
        )
    revision = generate_revision(expected_revision)
    await session.execute(
        update(SyncBlobRow)
        .filter_by(account_id=account_id)
        .values(revision=revision, content=content)
    )
    await commit_change(session, account_id)
    return revision


async def delete_blob(session: AsyncSession, account_id: UUID) -> None:
    if await lock_blob(session, account_id):
        await release_attachments(session, SyncAttachmentRow.account_id == account_id)
        await session.execute(delete(SyncBlobRow).filter_by(account_id=account_id))
        await commit_change(session, account_id)


async def list_attachment_ids(session: AsyncSession, account_id: UUID) -> list[str]:
    query = select(SyncAttachmentRow.id).filter_by(account_id=account_id)
    return list(await session.scalars(query.order_by(SyncAttachmentRow.id)))


async def read_attachment(
    session: AsyncSession, storage: FileStorage, account_id: UUID, attachment_id: str
) -> bytes:
    attachment = await session.get(SyncAttachmentRow, (account_id, attachment_id))
    if attachment is None:
        raise NotFoundError(f"No attachment has id={attachment_id}")
    return await storage.read_file(attachment.file_key)


async def save_attachment(
    session: AsyncSession,
    storage: FileStorage,
    account_id: UUID,
    attachment_id: str,
    content: bytes,
) -> None:
    [file_key] = await reserve_file_keys(session, 1)
    if await lock_blob(session, account_id) is None:
        raise NotFoundError(MISSING_BLOB_DETAIL)
    if await session.get(SyncAttachmentRow, (account_id, attachment_id)):
        return
    await check_quota(session, account_id, len(content))
    await storage.write_file(file_key, content)
    await retain_files(session, [file_key])
    session.add(
        SyncAttachmentRow(
            account_id=account_id, id=attachment_id, file_key=file_key, byte_count=len(content)
        )
    )
    await commit_change(session, account_id)


async def delete_attachment(session: AsyncSession, account_id: UUID, attachment_id: str) -> None:
    await release_attachments(
        session, SyncAttachmentRow.account_id == account_id, SyncAttachmentRow.id == attachment_id
    )
    await session.commit()


async def check_quota(session: AsyncSession, account_id: UUID, added_byte_count: int) -> None:
    """The blob counts with its maximum size, so that a full account can still sync deletions."""
    stored_byte_count = await session.scalar(
        select(func.sum(SyncAttachmentRow.byte_count)).filter_by(account_id=account_id)
    )
    byte_count = MAX_BLOB_BYTE_COUNT + int(stored_byte_count or 0) + added_byte_count
    if byte_count > MAX_ACCOUNT_BYTE_COUNT:
        raise ContentTooLargeError(
            ErrorCode.SYNC_QUOTA_EXCEEDED, f"{byte_count=} exceeds {MAX_ACCOUNT_BYTE_COUNT=}"
        )


async def lock_blob(session: AsyncSession, account_id: UUID) -> str | None:
    """Serialize the account's sync writes, and return the current revision."""
    return await session.scalar(
        select(SyncBlobRow.revision).filter_by(account_id=account_id).with_for_update()
    )


async def release_attachments(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    file_keys = await session.scalars(
        delete(SyncAttachmentRow).where(*conditions).returning(SyncAttachmentRow.file_key)
    )
    release_files(session, file_keys.all())


async def commit_change(session: AsyncSession, account_id: UUID) -> None:
    await publish_event(session, account_id, EventType.SYNC_UPDATED, account_id)
    await session.commit()
