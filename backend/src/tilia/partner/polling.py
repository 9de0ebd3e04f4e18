"""Polls the partner for rows that can still change, each once per interval across workers."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Sequence
from datetime import datetime, timedelta
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from tilia.database import Base, Database
from tilia.pagination import UNREADABLE_ROW_ERRORS
from tilia.partner.client import MAX_CONCURRENT_POLL_COUNT, PartnerUnavailableError

logger = logging.getLogger(__name__)

# Rows beyond this stay due, for another worker or a later run.
MAX_CLAIMED_ROW_COUNT = 5000
# A request that timed out may still take effect at the partner for this long.
LATE_REQUEST_PERIOD = timedelta(minutes=10)
# A row becomes due slightly early, so that timer jitter cannot make it miss the next run.
DUE_INTERVAL_FRACTION = 0.8


class PolledRow(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    # NULL while no change is expected from the partner.
    next_poll_at: Mapped[datetime | None] = mapped_column(index=True)
    # The first of the consecutive polls that failed. NULL after a successful one.
    poll_failing_since: Mapped[datetime | None]


RowT = TypeVar("RowT", bound=PolledRow)


class Poller(Generic[RowT]):
    """Runs of `poll_due_rows` may overlap, so that a stalled call delays no other row.

    `poll_row` gets a session without a transaction, and the row as it was when it became due.
    """

    def __init__(
        self,
        database: Database,
        model: type[RowT],
        interval_seconds: float,
        poll_row: Callable[[AsyncSession, RowT], Awaitable[None]],
    ) -> None:
        self._database = database
        self._model = model
        self._delay = timedelta(seconds=interval_seconds * DUE_INTERVAL_FRACTION)
        self._poll_row = poll_row
        self._claimed_ids: set[UUID] = set()
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_POLL_COUNT)

    async def poll_due_rows(self) -> None:
        rows = await self._claim_due_rows()
        self._claimed_ids.update(row.id for row in rows)
        await asyncio.gather(*map(self._process_row, rows))

    async def _claim_due_rows(self) -> Sequence[RowT]:
        model = self._model
        due_ids = (
            select(model.id)
            .where(model.next_poll_at <= func.now(), model.id.not_in(self._claimed_ids.copy()))
            .order_by(model.next_poll_at)
            .limit(max(MAX_CLAIMED_ROW_COUNT - len(self._claimed_ids), 0))
            .with_for_update(skip_locked=True)
        )
        async with self._database.open_session.begin() as session:
            result = await session.scalars(
                update(model)
                .where(model.id.in_(due_ids))
                .values(next_poll_at=func.now() + self._delay)
                .returning(model)
            )
            # A constant order keeps the time between two polls of a row constant.
            return sorted(result, key=lambda row: row.id)

    async def _process_row(self, row: RowT) -> None:
        try:
            async with self._semaphore, self._database.open_session() as session:
                has_failed = not await self._attempt_poll(session, row)
                if has_failed != (row.poll_failing_since is not None):
                    async with session.begin():
                        await session.execute(
                            update(self._model)
                            .filter_by(id=row.id)
                            .values(poll_failing_since=func.now() if has_failed else None)
                        )
        finally:
            self._claimed_ids.discard(row.id)

    async def _attempt_poll(self, session: AsyncSession, row: RowT) -> bool:
        try:
            await self._poll_row(session, row)
        except PartnerUnavailableError:
            # The client has logged the failure, and the next run retries the row.
            return False
        except UNREADABLE_ROW_ERRORS as error:
            logger.error("row_id=%s is unreadable and not polled: %s", row.id, error)
            return False
        return True


async def lock_row(session: AsyncSession, model: type[RowT], row_id: UUID) -> RowT | None:
    """Reload a row after a partner call, during which its account may have been deleted."""
    return await session.get(model, row_id, with_for_update=True, populate_existing=True)


async def resume_polling(session: AsyncSession, model: type[RowT], row_id: UUID) -> None:
    """Make a row due after a request has made its first attempt, unless the row is final."""
    await session.execute(
        update(model)
        .where(model.id == row_id, model.next_poll_at.is_not(None))
        .values(next_poll_at=func.now())
    )
