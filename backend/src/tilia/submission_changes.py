"""Orders the changes to a contract's submissions, for `GET /submissions/changes`.

A cursor skips no change only if `changed_at` rises in commit order. The changes of one contract
therefore hold a lock until they commit. `submissions` and `statements` both import this module.
"""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import DateTime, Text, Uuid, column, func, select, table, update
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.database import acquire_advisory_lock

# The columns that the packages which `submissions` imports need.
SUBMISSIONS = table(
    "submissions",
    column("id", Uuid),
    column("contract_id", Uuid),
    column("reference", Text),
    column("created_at", DateTime(timezone=True)),
    column("changed_at", DateTime(timezone=True)),
    column("earlier_change_times"),
)


async def lock_submissions(session: AsyncSession, contract_id: UUID) -> None:
    """Serialize changes to the contract's submissions. Call it before updating any of them."""
    await acquire_advisory_lock(session, f"submissions:{contract_id}")


async def mark_submissions_changed(
    session: AsyncSession, contract_id: UUID, submission_ids: Collection[UUID]
) -> None:
    await lock_submissions(session, contract_id)
    # The latest value keeps the order if the clock is set back.
    changed_at = await session.scalar(
        select(
            func.greatest(
                func.clock_timestamp(),
                func.max(SUBMISSIONS.c.changed_at) + timedelta(microseconds=1),
            )
        ).where(SUBMISSIONS.c.contract_id == contract_id)
    )
    await session.execute(
        update(SUBMISSIONS)
        .where(SUBMISSIONS.c.id.in_(submission_ids))
        .values(
            changed_at=changed_at,
            earlier_change_times=func.array_append(
                SUBMISSIONS.c.earlier_change_times, SUBMISSIONS.c.changed_at
            ),
        )
    )
