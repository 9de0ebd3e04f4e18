import asyncio

from alembic import context
from sqlalchemy import Connection

import tilia.main  # noqa: F401  Imports every model, which fills Base.metadata.
from tilia.database import Base, create_database_engine
from tilia.settings import DatabaseSettings


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    engine = create_database_engine(DatabaseSettings())
    async with engine.connect() as connection:
        await connection.run_sync(apply_migrations)
    await engine.dispose()


asyncio.run(migrate_database())
