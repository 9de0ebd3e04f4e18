"""Creates a worker's long-lived resources, and runs its background jobs."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import FastAPI

from tilia.cleanup import delete_expired_data
from tilia.database import Database
from tilia.encryption import Cipher
from tilia.files.storage import FileStorage
from tilia.installation.guard import connect_at_start, guard_connections
from tilia.mailbox.delivery import deliver_emails
from tilia.partner.client import PartnerClient
from tilia.prescriptions.tracking import create_redemption_poller, expire_prescriptions
from tilia.scheduler import JobScheduler
from tilia.settings import Settings
from tilia.subscriptions.listener import EventListener
from tilia.visits.cancellations import create_cancellation_poller
from tilia.visits.polling import create_visit_poller

MAX_POLL_RUN_COUNT = 100


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    app.state.database = database = Database(settings)
    app.state.cipher = cipher = Cipher(settings.encryption_key, settings.encryption_fallback_key)
    app.state.storage = storage = FileStorage(settings.storage_directory, cipher)
    guard_connections(database, settings, storage)
    await connect_at_start(database)
    app.state.partner = partner = PartnerClient(settings)
    app.state.event_listener = listener = EventListener(settings.database_url)

    scheduler = JobScheduler()
    scheduler.add_job(settings.outbox_interval_seconds, deliver_emails, database, cipher, settings)
    scheduler.add_job(settings.cleanup_interval_seconds, delete_expired_data, database, storage)
    poll_interval_seconds = settings.partner_poll_interval_seconds
    for poll_due_rows in (
        create_visit_poller(database, cipher, partner, settings).poll_due_rows,
        create_cancellation_poller(database, partner, settings).poll_due_rows,
        create_redemption_poller(database, cipher, partner, settings).poll_due_rows,
    ):
        scheduler.add_job(poll_interval_seconds, poll_due_rows, max_run_count=MAX_POLL_RUN_COUNT)
    scheduler.add_job(poll_interval_seconds, expire_prescriptions, database)

    async with aclosing(partner), listener.run_in_background(), scheduler.run_in_background():
        yield
    await database.read_engine.dispose()
