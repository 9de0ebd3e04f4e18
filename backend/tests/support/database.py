import os
import sys
from contextlib import asynccontextmanager
from uuid import uuid4

import anyio
import asyncpg
from sqlalchemy import make_url

from tilia.database import Base

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432/postgres")


def build_database_url(database_name):
    return make_url(SERVER_URL).set(database=database_name).render_as_string(hide_password=False)


@asynccontextmanager
async def create_temporary_database(template_url=None):
    """Yield the URL of a new database, empty or copied from `template_url`, then drop it."""
    database_name = f"tilia_test_{uuid4().hex}"
    connection = await asyncpg.connect(build_database_url("postgres"))
    template_name = make_url(template_url).database if template_url else "DEFAULT"
    await connection.execute(f"CREATE DATABASE {database_name} TEMPLATE {template_name}")
    # In a zone with daylight saving time, interval '1 day' can last 23 or 25 hours.
    await connection.execute(f"ALTER DATABASE {database_name} SET timezone = 'UTC'")
    try:
        yield build_database_url(database_name)
    finally:
        # WITH (FORCE) fails for a role without superuser rights while autovacuum runs.
        await terminate_connections(connection, database_name)
        await connection.execute(f"DROP DATABASE {database_name}")
        await connection.close()


async def upgrade_database(url, revision):
    await anyio.run_process(
        [sys.executable, "-m", "alembic", "upgrade", revision],
        env={**os.environ, "DATABASE_URL": url},
        stderr=None,
    )


async def dump_database(connection):
    """Return every stored value as bytes, to search for plaintext."""
    values = [
        value if isinstance(value, bytes) else str(value).encode()
        for table in Base.metadata.sorted_tables
        for row in await connection.fetch(f"SELECT * FROM {table.name}")
        for value in row
    ]
    return b"\n".join(values)


async def backdate_column(connection, table, column, interval):
    await connection.execute(f"UPDATE {table} SET {column} = {column} - $1::interval", interval)


async def count_rows(connection, table):
    return await connection.fetchval(f"SELECT count(*) FROM {table}")


@asynccontextmanager
async def reject_contract_writes(connection):
    """Make every write to `contracts` violate the constraint `ck_test`."""
    await connection.execute("ALTER TABLE contracts ADD CONSTRAINT ck_test CHECK (false)")
    try:
        yield
    finally:
        await connection.execute("ALTER TABLE contracts DROP CONSTRAINT ck_test")


async def terminate_connections(connection, database_name=None):
    """Terminate this role's other connections to `database_name`, by default the current one."""
    await connection.execute(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = coalesce($1, current_database())"
        " AND usename = current_user AND pid <> pg_backend_pid()",
        database_name,
    )
