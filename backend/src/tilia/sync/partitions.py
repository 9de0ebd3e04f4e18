"""The partitions of an account's record: `entries`, which is its blob, and one per log month.

The blob holds the keys of the months, so a month exists only beside a blob and is written only
against the blob's current revision.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.database import Reader
from tilia.errors import ContentTooLargeError, ErrorCode, NotFoundError
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.files.service import retain_files
from tilia.files.storage import FileStorage
from tilia.sync.files import Upload, release_sync_files, reserve_file, write_reserved_file
from tilia.sync.models import SyncBlobRow, SyncMonthRow
from tilia.sync.quota import MAX_DISK_BYTE_COUNT, MAX_MONTH_COUNT, lock_sync_data
from tilia.sync.revisions import check_revision, generate_revision
from tilia.sync.schemas import SyncPartition

ENTRIES_PARTITION_NAME = "entries"


@dataclass(frozen=True)
class MonthPrecondition:
    """The revisions that a write expects. `month_revision` is None for a new month."""

    entries_revision: str
    month_revision: str | None


async def list_partitions(session: Reader, account_id: UUID) -> list[SyncPartition]:
    """One statement reads both tables, so that all revisions come from one snapshot."""
    partitions = union_all(
        select(literal(ENTRIES_PARTITION_NAME).label("name"), SyncBlobRow.revision).where(
            SyncBlobRow.account_id == account_id
        ),
        select(SyncMonthRow.name, SyncMonthRow.revision).filter_by(account_id=account_id),
    ).subquery()
    query = select(partitions.c.name, partitions.c.revision).order_by(partitions.c.name)
    rows = await session.execute(query)
    return [SyncPartition(name=row.name, revision=row.revision) for row in rows]


async def load_month(session: Reader, account_id: UUID, name: str) -> SyncMonthRow:
    month = await session.get(SyncMonthRow, (account_id, name))
    if month is None:
        raise NotFoundError(f"No partition has {name=}")
    return month


async def save_month(
    session: AsyncSession,
    storage: FileStorage,
    account_id: UUID,
    name: str,
    upload: Upload,
    precondition: MonthPrecondition,
) -> str:
    """Create or replace the month, and return its new revision."""
    async with session.begin():
        await admit_month(session, account_id, name, precondition)
        file_key = await reserve_file(session, account_id, upload, MAX_DISK_BYTE_COUNT)

    async with (
        write_reserved_file(session, storage, file_key, upload) as byte_count,
        session.begin(),
    ):
        month = await admit_month(session, account_id, name, precondition)
        await retain_files(session, [file_key])
        if month:
            await release_sync_files(session, account_id, {month.file_key: month.byte_count})
        else:
            month = SyncMonthRow(account_id=account_id, name=name)
        month.revision = generate_revision(precondition.month_revision)
        month.file_key = file_key
        month.byte_count = byte_count
        session.add(month)
        await publish_event(session, account_id, EventType.SYNC_UPDATED, account_id)
    return month.revision


async def admit_month(
    session: AsyncSession, account_id: UUID, name: str, precondition: MonthPrecondition
) -> SyncMonthRow | None:
    """Lock the account's sync data and check the write. Return the row that it replaces."""
    await lock_sync_data(session, account_id)
    blob = await session.get(SyncBlobRow, account_id, populate_existing=True)
    check_revision(blob, precondition.entries_revision)
    month = await session.get(SyncMonthRow, (account_id, name), populate_existing=True)
    check_revision(month, precondition.month_revision)
    if month is None:
        await check_month_count(session, account_id)
    return month


async def check_month_count(session: AsyncSession, account_id: UUID) -> None:
    query = select(func.count()).where(SyncMonthRow.account_id == account_id)
    month_count = (await session.scalar(query) or 0) + 1
    if month_count > MAX_MONTH_COUNT:
        raise ContentTooLargeError(
            ErrorCode.SYNC_QUOTA_EXCEEDED, f"{month_count=} exceeds {MAX_MONTH_COUNT=}"
        )


async def release_months(session: AsyncSession, account_id: UUID) -> None:
    rows = await session.execute(
        delete(SyncMonthRow)
        .filter_by(account_id=account_id)
        .returning(SyncMonthRow.file_key, SyncMonthRow.byte_count)
    )
    await release_sync_files(session, account_id, {row.file_key: row.byte_count for row in rows})
