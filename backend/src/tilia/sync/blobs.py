"""The `entries` partition of an account's record. Its content is opaque to the server."""

from collections.abc import AsyncIterator
from uuid import UUID

from sqlalchemy import LargeBinary, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.database import Database, Reader
from tilia.errors import NotFoundError
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.files.service import retain_files
from tilia.files.storage import FileStorage
from tilia.sync.attachments import release_attachments
from tilia.sync.files import Upload, release_sync_files, reserve_file, write_reserved_file
from tilia.sync.models import SyncBlobRow
from tilia.sync.partitions import release_months
from tilia.sync.quota import MAX_DISK_BYTE_COUNT, lock_sync_data
from tilia.sync.revisions import check_revision, generate_revision

CONTENT_CHUNK_BYTE_COUNT = 256 * 1024


async def load_blob(session: Reader, account_id: UUID) -> SyncBlobRow:
    blob = await session.get(SyncBlobRow, account_id)
    if blob is None:
        raise NotFoundError("The account has no sync blob")
    return blob


async def read_content_column(database: Database, blob: SyncBlobRow) -> AsyncIterator[bytes]:
    """Yield a blob that has no file, without holding a connection between its chunks."""
    for offset in range(0, blob.byte_count, CONTENT_CHUNK_BYTE_COUNT):
        query = select(
            func.substr(
                SyncBlobRow.content, offset + 1, CONTENT_CHUNK_BYTE_COUNT, type_=LargeBinary
            )
        ).where(SyncBlobRow.account_id == blob.account_id, SyncBlobRow.revision == blob.revision)
        async with database.open_read_session() as session:
            chunk = await session.scalar(query)
        if chunk is None:
            raise RuntimeError(f"revision={blob.revision} was replaced during its download")
        yield chunk


async def save_blob(
    session: AsyncSession,
    storage: FileStorage,
    account_id: UUID,
    upload: Upload,
    expected_revision: str | None,
) -> str:
    """Replace `expected_revision`, or create the blob if it is None. Return the new revision."""
    async with session.begin():
        check_revision(await lock_blob(session, account_id), expected_revision)
        file_key = await reserve_file(session, account_id, upload, MAX_DISK_BYTE_COUNT)

    async with (
        write_reserved_file(session, storage, file_key, upload) as byte_count,
        session.begin(),
    ):
        blob = await lock_blob(session, account_id)
        check_revision(blob, expected_revision)
        await retain_files(session, [file_key])
        if blob:
            await release_blob_file(session, blob)
        else:
            blob = SyncBlobRow(account_id=account_id)
        blob.revision = generate_revision(expected_revision)
        blob.file_key = file_key
        blob.file_byte_count = byte_count
        blob.content = None
        session.add(blob)
        await publish_event(session, account_id, EventType.SYNC_UPDATED, account_id)
    return blob.revision


async def delete_blob(session: AsyncSession, account_id: UUID) -> None:
    async with session.begin():
        if blob := await lock_blob(session, account_id):
            await release_attachments(session, account_id)
            await release_months(session, account_id)
            await release_blob_file(session, blob)
            await session.delete(blob)
            await publish_event(session, account_id, EventType.SYNC_UPDATED, account_id)


async def lock_blob(session: AsyncSession, account_id: UUID) -> SyncBlobRow | None:
    await lock_sync_data(session, account_id)
    return await session.get(SyncBlobRow, account_id, populate_existing=True)


async def release_blob_file(session: AsyncSession, blob: SyncBlobRow) -> None:
    if blob.file_key:
        await release_sync_files(session, blob.account_id, {blob.file_key: blob.byte_count})
