"""The stored files behind partitions and attachments.

An upload reserves its file in one transaction, writes it outside any, and references it in a
second one, which repeats the first one's checks.
"""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.errors import ErrorCode, InvalidInputError
from tilia.files.service import discard_files, release_files, reserve_file_key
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
    """Return a new key, which counts against the account with the upload's maximum size."""
    byte_count = upload.max_byte_count
    await check_disk_usage(session, account_id, byte_count, max_disk_byte_count)
    file_key = reserve_file_key(session)
    await session.flush()
    session.add(
        SyncOrphanedFileRow(file_key=file_key, account_id=account_id, byte_count=byte_count)
    )
    return file_key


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
        await discard_files(session, storage, [file_key])
        raise
