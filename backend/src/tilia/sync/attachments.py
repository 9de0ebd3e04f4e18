"""The end-to-end encrypted files of an account's record. They exist only beside its blob."""

import logging
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.database import Reader
from tilia.errors import NotFoundError
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.files.models import OrphanedFileRow
from tilia.files.service import delete_matching_orphans, retain_files
from tilia.files.storage import FileStorage
from tilia.sync.files import Upload, release_sync_files, reserve_file, write_reserved_file
from tilia.sync.models import SyncAttachmentRow, SyncBlobRow
from tilia.sync.quota import MAX_ACCOUNT_BYTE_COUNT, check_quota, lock_sync_data

logger = logging.getLogger(__name__)


async def list_attachment_ids(session: Reader, account_id: UUID) -> list[str]:
    query = select(SyncAttachmentRow.id).filter_by(account_id=account_id)
    return list(await session.scalars(query.order_by(SyncAttachmentRow.id)))


async def load_intact_attachment(
    session: Reader, storage: FileStorage, account_id: UUID, attachment_id: str
) -> SyncAttachmentRow:
    """Damage found during the download would look like a broken connection to the phone."""
    attachment = await session.get(SyncAttachmentRow, (account_id, attachment_id))
    if attachment is None:
        raise NotFoundError(f"No attachment has id={attachment_id}")
    await session.close()
    if not await storage.is_file_intact(attachment.file_key):
        logger.error("file_key=%s is missing or damaged", attachment.file_key)
        raise NotFoundError(f"The file of the attachment id={attachment_id} is missing or damaged")
    return attachment


async def save_attachment(
    session: AsyncSession,
    storage: FileStorage,
    account_id: UUID,
    attachment_id: str,
    upload: Upload,
) -> None:
    async with session.begin():
        if not await admit_attachment(session, account_id, attachment_id, upload.min_byte_count):
            return
        file_key = await reserve_file(session, account_id, upload, MAX_ACCOUNT_BYTE_COUNT)

    async with (
        write_reserved_file(session, storage, file_key, upload) as byte_count,
        session.begin(),
    ):
        if not await admit_attachment(session, account_id, attachment_id, byte_count):
            await delete_matching_orphans(session, storage, OrphanedFileRow.key == file_key)
            return
        await retain_files(session, [file_key])
        session.add(
            SyncAttachmentRow(
                account_id=account_id, id=attachment_id, file_key=file_key, byte_count=byte_count
            )
        )
        await publish_event(session, account_id, EventType.SYNC_UPDATED, account_id)


async def admit_attachment(
    session: AsyncSession, account_id: UUID, attachment_id: str, byte_count: int
) -> bool:
    """Lock the account's sync data and check the quota. Return False for a repeated id."""
    await lock_sync_data(session, account_id)
    if not await session.scalar(select(SyncBlobRow.revision).filter_by(account_id=account_id)):
        raise NotFoundError("The account has no sync blob")
    if await session.get(SyncAttachmentRow, (account_id, attachment_id)):
        return False
    await check_quota(session, account_id, byte_count)
    return True


async def delete_attachment(session: AsyncSession, account_id: UUID, attachment_id: str) -> None:
    async with session.begin():
        await lock_sync_data(session, account_id)
        await release_attachments(session, account_id, SyncAttachmentRow.id == attachment_id)


async def release_attachments(
    session: AsyncSession, account_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    rows = await session.execute(
        delete(SyncAttachmentRow)
        .where(SyncAttachmentRow.account_id == account_id, *conditions)
        .returning(SyncAttachmentRow.file_key, SyncAttachmentRow.byte_count)
    )
    await release_sync_files(session, account_id, {row.file_key: row.byte_count for row in rows})
