"""Runs periodic jobs on the event loop of each worker."""

import asyncio
from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager
from datetime import UTC
from typing import Any, TypeVarTuple

from apscheduler.schedulers.asyncio import AsyncIOScheduler

SHUTDOWN_TIMEOUT_SECONDS = 10

ArgumentsT = TypeVarTuple("ArgumentsT")


class JobScheduler:
    def __init__(self) -> None:
        # With no grace time limit, a run that a busy event loop delays is late, not skipped.
        self._scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
        self._running_tasks: set[asyncio.Task[None]] = set()

    def add_job(
        self,
        interval_seconds: float,
        job: Callable[[*ArgumentsT], Coroutine[Any, Any, None]],
        *arguments: *ArgumentsT,
        max_run_count: int = 1,
    ) -> None:
        """A run is skipped while `max_run_count` earlier runs are still in progress."""

        async def run_job() -> None:
            task = asyncio.create_task(job(*arguments))
            self._running_tasks.add(task)
            task.add_done_callback(self._running_tasks.discard)
            await task

        self._scheduler.add_job(
            run_job,
            "interval",
            seconds=interval_seconds,
            name=job.__name__,
            max_instances=max_run_count,
        )

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        self._scheduler.start()
        try:
            yield
        finally:
            # APScheduler's shutdown cancels jobs, which would repeat an e-mail that was just sent.
            self._scheduler.pause()
            if self._running_tasks:
                await asyncio.wait(self._running_tasks, timeout=SHUTDOWN_TIMEOUT_SECONDS)
            self._scheduler.shutdown()
