"""Creates a worker's long-lived resources, and runs its background jobs."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import FastAPI

from tilia.cleanup import delete_expired_data
from tilia.database import Database
from tilia.emails.delivery import deliver_emails
from tilia.encryption import Cipher
from tilia.events.listener import EventListener
from tilia.files.storage import FileStorage
from tilia.partner.client import PartnerClient
from tilia.prescriptions.tracking import expire_prescriptions, poll_redemptions
from tilia.settings import Settings
from tilia.visits.tracking import poll_visits


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    app.state.database = database = Database(settings)
    app.state.cipher = cipher = Cipher(settings.encryption_key)
    app.state.storage = storage = FileStorage(settings.storage_directory, cipher)
    app.state.partner = partner = PartnerClient(settings)
    app.state.event_listener = listener = EventListener(settings.database_url)

    # Without a grace time, a run that a busy event loop delays is late rather than skipped.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    poll_interval_seconds = settings.partner_poll_interval_seconds
    for job, arguments, interval_seconds in [
        (deliver_emails, [database, cipher, settings], settings.outbox_interval_seconds),
        (delete_expired_data, [database, storage], settings.cleanup_interval_seconds),
        (expire_prescriptions, [database], poll_interval_seconds),
        (poll_visits, [database, cipher, partner, settings], poll_interval_seconds),
        (poll_redemptions, [database, partner, settings], poll_interval_seconds),
    ]:
        scheduler.add_job(job, "interval", arguments, seconds=interval_seconds)

    async with aclosing(partner), listener.run_in_background():
        scheduler.start()
        yield
        scheduler.shutdown()
    await database.engine.dispose()
