"""Each run creates and migrates its own database on the PostgreSQL server at DATABASE_URL."""

import os
import sys
from uuid import uuid4

import anyio
import asyncpg
import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import make_url

from tilia.main import create_app
from tilia.settings import Settings

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432/postgres")


def build_database_url(database_name):
    return make_url(SERVER_URL).set(database=database_name).render_as_string(hide_password=False)


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
async def database_url():
    database_name = f"tilia_test_{uuid4().hex}"
    url = build_database_url(database_name)
    connection = await asyncpg.connect(build_database_url("postgres"))
    await connection.execute(f"CREATE DATABASE {database_name}")
    try:
        await anyio.run_process(
            [sys.executable, "-m", "alembic", "upgrade", "head"],
            env={**os.environ, "DATABASE_URL": url},
            stderr=None,
        )
        yield url
    finally:
        await connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")
        await connection.close()


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url)


@pytest.fixture
async def client(settings):
    app = create_app(settings)
    async with (
        app.router.lifespan_context(app),
        AsyncClient(transport=ASGITransport(app), base_url="http://tilia.test") as client,
    ):
        yield client
