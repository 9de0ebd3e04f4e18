"""Keeps the storage and the database consistent across crashes.

A key is recorded as orphaned before its file is written, and the transaction that references
the file removes that record. Clean-up deletes recorded keys only and never scans the storage,
so a server that is pointed at an empty database destroys no file.
"""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.errors import ErrorCode, ServiceUnavailableError
from tilia.files.models import OrphanedFileRow
from tilia.files.storage import FileStorage

ORPHAN_GRACE_PERIOD = timedelta(hours=1)
# Outlasts an upload on the slowest connection.
RESERVATION_PERIOD = timedelta(days=1)


def reserve_file_key(session: AsyncSession) -> UUID:
    """Record a new key as orphaned. Commit it, write its file, then pass it to `retain_files`."""
    key = uuid4()
    session.add(OrphanedFileRow(key=key, expires_at=datetime.now(UTC) + RESERVATION_PERIOD))
    return key


async def retain_files(session: AsyncSession, keys: Sequence[UUID]) -> None:
    """Exempt the files from clean-up, as part of the caller's transaction."""
    retained_keys = await session.scalars(
        delete(OrphanedFileRow).where(OrphanedFileRow.key.in_(keys)).returning(OrphanedFileRow.key)
    )
    if set(retained_keys) != set(keys):
        raise ServiceUnavailableError(
            ErrorCode.SERVICE_UNAVAILABLE, "Clean-up deleted a file before its upload was complete"
        )


def release_files(session: AsyncSession, keys: Sequence[UUID]) -> None:
    """Schedule the files for clean-up, as part of the caller's transaction."""
    expires_at = datetime.now(UTC) + ORPHAN_GRACE_PERIOD
    session.add_all(OrphanedFileRow(key=key, expires_at=expires_at) for key in keys)


async def discard_files(session: AsyncSession, storage: FileStorage, keys: Sequence[UUID]) -> None:
    """Delete those of the reserved files that no transaction has retained."""
    async with session.begin():
        await delete_matching_orphans(session, storage, OrphanedFileRow.key.in_(keys))


async def delete_orphaned_files(session: AsyncSession, storage: FileStorage) -> None:
    async with session.begin():
        await delete_matching_orphans(session, storage, OrphanedFileRow.expires_at <= func.now())


async def delete_matching_orphans(
    session: AsyncSession, storage: FileStorage, condition: ColumnElement[bool]
) -> None:
    # A locked row belongs to a transaction that is retaining or deleting its file.
    orphans = await session.scalars(
        select(OrphanedFileRow).where(condition).with_for_update(skip_locked=True)
    )
    for orphan in orphans:
        await storage.delete_file(orphan.key)
        await session.delete(orphan)
