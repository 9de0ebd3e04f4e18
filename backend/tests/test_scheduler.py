import asyncio

from tilia.scheduler import JobScheduler


async def test_shutdown_waits_for_a_running_job():
    has_started, has_finished = asyncio.Event(), asyncio.Event()

    async def run_job():
        has_started.set()
        await asyncio.sleep(0.05)
        has_finished.set()

    scheduler = JobScheduler()
    scheduler.add_job(0.01, run_job)

    async with scheduler.run_in_background():
        await has_started.wait()

    assert has_finished.is_set()
