"""Polls the partner for rows that can still change, each once per interval across workers."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Mapped, mapped_column

from tilia.database import Base, Database
from tilia.errors import ApiError
from tilia.pagination import UNREADABLE_ROW_ERRORS

logger = logging.getLogger(__name__)

MAX_CONCURRENT_POLL_COUNT = 8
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


async def poll_due_rows(
    database: Database,
    model: type[RowT],
    interval_seconds: float,
    poll_row: Callable[[RowT], Awaitable[None]],
) -> None:
    due_ids = select(model.id).where(model.next_poll_at <= func.now())
    delay = timedelta(seconds=interval_seconds * DUE_INTERVAL_FRACTION)
    async with database.open_session.begin() as session:
        result = await session.scalars(
            update(model)
            .where(model.id.in_(due_ids.with_for_update(skip_locked=True)))
            .values(next_poll_at=func.now() + delay)
            .returning(model)
        )
        claimed_rows = iter(result.all())

    async def attempt_poll(row: RowT) -> bool:
        try:
            await poll_row(row)
        except ApiError:
            # The client has logged the failure, and the next run retries the row.
            return False
        except UNREADABLE_ROW_ERRORS as error:
            logger.error("row_id=%s is unreadable and not polled: %s", row.id, error)
            return False
        return True

    async def poll_remaining_rows() -> None:
        for row in claimed_rows:
            has_failed = not await attempt_poll(row)
            if has_failed != (row.poll_failing_since is not None):
                async with database.open_session.begin() as session:
                    await session.execute(
                        update(model)
                        .where(model.id == row.id)
                        .values(poll_failing_since=func.now() if has_failed else None)
                    )

    await asyncio.gather(*(poll_remaining_rows() for _ in range(MAX_CONCURRENT_POLL_COUNT)))
