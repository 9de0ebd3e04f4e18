"""Keeps a process away from the database until `check_installation` has passed."""

import logging
from typing import Any

import asyncpg
from sqlalchemy import event
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.util import await_only

from tilia.database import QUERY_TIMEOUT_SECONDS, Database, create_database_engine
from tilia.files.storage import FileStorage
from tilia.installation.checks import InstallationError, check_installation
from tilia.installation.workers import build_application_name
from tilia.settings import DatabaseSettings

logger = logging.getLogger(__name__)


def guard_connections(database: Database, settings: DatabaseSettings, storage: FileStorage) -> None:
    """Run the checks before the pool's first connection, which fails with their error."""

    async def run_checks() -> None:
        engine = create_database_engine(settings, QUERY_TIMEOUT_SECONDS)
        try:
            async with AsyncSession(engine) as session:
                await check_installation(session, storage)
        except InstallationError as error:
            logger.critical("%s", error)
            raise
        finally:
            await engine.dispose()

    @event.listens_for(database.read_engine.sync_engine, "do_connect", named=True)
    def prepare_connection(cparams: dict[str, Any], **_arguments: object) -> None:
        if storage.cipher.digest_key is None:
            await_only(run_checks())
        cparams["server_settings"] = {"application_name": build_application_name(storage.cipher)}


async def connect_at_start(database: Database) -> None:
    """Raise InstallationError now, unless an unavailable database postpones the checks."""
    try:
        async with database.read_engine.connect():
            pass
    except InstallationError as error:
        # The traceback through the pool tells an operator nothing.
        raise error.with_traceback(None) from None
    except (OSError, asyncpg.PostgresError, DBAPIError) as error:
        logger.warning("The start checks are postponed, and requests get 503: %r", error)
