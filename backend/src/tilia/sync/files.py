"""The stored files behind blobs and attachments.

An upload reserves its file in one transaction, writes it outside any, and references it in a
second one, which repeats the first one's checks.
"""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.errors import ErrorCode, InvalidInputError, ServiceUnavailableError
from tilia.files.models import OrphanedFileRow
from tilia.files.service import release_files
from tilia.files.storage import FileStorage
from tilia.sync.models import SyncOrphanedFileRow
from tilia.sync.quota import check_disk_usage


@dataclass(frozen=True)
class Upload:
    """An unread request body. Its size bounds differ if it has no Content-Length."""

    chunks: AsyncIterator[bytes]
    min_byte_count: int
    max_byte_count: int


async def release_sync_files(
    session: AsyncSession, account_id: UUID, byte_counts: Mapping[UUID, int]
) -> None:
    """Schedule the files for clean-up. They count against the account until then."""
    release_files(session, list(byte_counts))
    await session.flush()
    session.add_all(
        SyncOrphanedFileRow(file_key=file_key, account_id=account_id, byte_count=byte_count)
        for file_key, byte_count in byte_counts.items()
    )


async def reserve_file(
    session: AsyncSession, account_id: UUID, upload: Upload, max_disk_byte_count: int
) -> UUID:
    await check_disk_usage(session, account_id, upload.max_byte_count, max_disk_byte_count)
    file_key = uuid4()
    await release_sync_files(session, account_id, {file_key: upload.max_byte_count})
    return file_key


async def remove_reservation(session: AsyncSession, file_key: UUID) -> bool:
    """Return False if the file is already referenced, or is due for clean-up."""
    removed_key = await session.scalar(
        delete(OrphanedFileRow)
        .where(OrphanedFileRow.key == file_key, OrphanedFileRow.expires_at > func.now())
        .returning(OrphanedFileRow.key)
    )
    return removed_key is not None


async def retain_file(session: AsyncSession, file_key: UUID) -> None:
    if not await remove_reservation(session, file_key):
        raise ServiceUnavailableError(
            ErrorCode.SERVICE_UNAVAILABLE, "The upload outlasted the reservation of its file"
        )


@asynccontextmanager
async def write_reserved_file(
    session: AsyncSession, storage: FileStorage, file_key: UUID, upload: Upload
) -> AsyncIterator[int]:
    """Yield the written file's size. An error frees its space, unless the block retained it."""
    try:
        byte_count = 0
        async with storage.open_writer(file_key) as writer:
            async for chunk in upload.chunks:
                await writer.write(chunk)
                byte_count += len(chunk)
        if byte_count == 0:
            raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "body: must not be empty")
        yield byte_count
    except Exception:
        async with session.begin():
            if await remove_reservation(session, file_key):
                await storage.delete_file(file_key)
        raise
