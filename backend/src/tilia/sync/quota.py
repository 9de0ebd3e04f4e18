"""The limits on an account's sync data."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.database import acquire_advisory_lock
from tilia.errors import ContentTooLargeError, ErrorCode
from tilia.files.inspection import MEBIBYTE
from tilia.sync.models import SyncAttachmentRow, SyncBlobRow, SyncMonthRow, SyncOrphanedFileRow
from tilia.throttling.uploads import UploadLimit, UploadLimitExceededError

MAX_BLOB_BYTE_COUNT = 16 * MEBIBYTE
# The app's 20 MiB limit, with room for its encryption envelope.
MAX_ATTACHMENT_BYTE_COUNT = 21 * MEBIBYTE
MAX_ACCOUNT_BYTE_COUNT = 2048 * MEBIBYTE
# Only partitions may use the space beyond the quota, so that a full account still syncs them.
MAX_DISK_BYTE_COUNT = MAX_ACCOUNT_BYTE_COUNT + 512 * MEBIBYTE
MAX_MONTH_COUNT = 200 * 12
DAILY_UPLOAD_LIMIT = UploadLimit("sync", 8192 * MEBIBYTE)
DISK_RETRY_DELAY = timedelta(minutes=15)


async def lock_sync_data(session: AsyncSession, account_id: UUID) -> None:
    """Serialize the account's sync writes, including those before it has a blob."""
    await acquire_advisory_lock(session, f"sync:{account_id}")


async def sum_byte_counts(
    session: AsyncSession,
    account_id: UUID,
    model: type[SyncAttachmentRow | SyncBlobRow | SyncMonthRow | SyncOrphanedFileRow],
) -> int:
    query = select(func.sum(model.byte_count)).where(model.account_id == account_id)
    return int(await session.scalar(query) or 0)


async def check_quota(session: AsyncSession, account_id: UUID, added_byte_count: int) -> None:
    """The blob counts with its maximum size, so that a full account can still sync deletions."""
    byte_count = MAX_BLOB_BYTE_COUNT + added_byte_count
    for model in (SyncAttachmentRow, SyncMonthRow):
        byte_count += await sum_byte_counts(session, account_id, model)
    if byte_count > MAX_ACCOUNT_BYTE_COUNT:
        raise ContentTooLargeError(
            ErrorCode.SYNC_QUOTA_EXCEEDED, f"{byte_count=} exceeds {MAX_ACCOUNT_BYTE_COUNT=}"
        )


async def check_disk_usage(
    session: AsyncSession, account_id: UUID, added_byte_count: int, max_byte_count: int
) -> None:
    """Count running uploads and deleted files too. The refusal ends when clean-up removes them."""
    byte_count = added_byte_count
    for model in (SyncAttachmentRow, SyncBlobRow, SyncMonthRow, SyncOrphanedFileRow):
        byte_count += await sum_byte_counts(session, account_id, model)
    if byte_count > max_byte_count:
        raise UploadLimitExceededError(
            f"With recently deleted files, {byte_count=} exceeds {max_byte_count=}",
            DISK_RETRY_DELAY,
        )
