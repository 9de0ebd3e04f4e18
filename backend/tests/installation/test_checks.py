import asyncio
import shutil
from uuid import uuid4

import asyncpg
import pytest

from tests.support.api import read_error
from tests.support.database import (
    build_database_url,
    count_rows,
    create_temporary_database,
)
from tests.support.environment import OTHER_ENCRYPTION_KEY
from tests.support.submissions import create_submission, upload_submission
from tilia.installation.checks import InstallationError


async def test_start_refuses_another_key(start_worker):
    await start_worker()

    with pytest.raises(InstallationError, match="ENCRYPTION_KEY"):
        await start_worker(encryption_key=OTHER_ENCRYPTION_KEY)


async def test_refusal_is_logged_as_one_line(start_worker, caplog):
    await start_worker()

    with pytest.raises(InstallationError):
        await start_worker(encryption_key=OTHER_ENCRYPTION_KEY)

    [line] = caplog.text.splitlines()
    assert "set ENCRYPTION_KEY to" in line


async def test_refused_key_is_not_registered(start_worker, connection):
    await start_worker()

    with pytest.raises(InstallationError):
        await start_worker(encryption_key=OTHER_ENCRYPTION_KEY)

    assert await count_rows(connection, "encryption_keys") == 1


@pytest.mark.parametrize("name", [".", "missing"])
async def test_start_refuses_an_unmounted_volume(start_worker, tmp_path_factory, name):
    await start_worker()

    with pytest.raises(InstallationError, match="STORAGE_DIRECTORY"):
        await start_worker(storage_directory=tmp_path_factory.mktemp("mount") / name)


async def test_first_start_refuses_the_volume_of_another_installation(
    start_worker, storage_directory
):
    (storage_directory / f"installation-{uuid4()}").mkdir()

    with pytest.raises(InstallationError, match="STORAGE_DIRECTORY"):
        await start_worker()


async def test_first_start_creates_a_missing_directory(start_worker, tmp_path):
    await start_worker(storage_directory=tmp_path / "new" / "storage")

    assert (tmp_path / "new" / "storage").is_dir()


async def test_start_accepts_a_copy_of_its_files_without_the_marker(run_worker):
    async with run_worker() as api:
        await create_submission(await api.create_policyholder())
    api.state.storage.marker_path.rmdir()

    async with run_worker() as api:
        assert await api.state.storage.has_marker()


async def test_concurrent_first_starts_create_one_marker(start_worker, storage_directory):
    await asyncio.gather(*(start_worker() for _ in range(4)))

    assert len(list(storage_directory.iterdir())) == 1


async def test_start_refuses_a_database_without_migrations(start_worker):
    async with create_temporary_database() as url:
        with pytest.raises(InstallationError, match="alembic upgrade head"):
            await start_worker(database_url=url)


async def test_upload_fails_after_the_volume_is_unmounted(policyholder, storage_directory):
    shutil.rmtree(storage_directory)
    storage_directory.mkdir()

    assert read_error(await upload_submission(policyholder)) == (503, "service_unavailable")


@pytest.fixture
async def allow_connections(connection):
    database_name = await connection.fetchval("SELECT current_database()")
    server_connection = await asyncpg.connect(build_database_url("postgres"))

    async def allow_connections(is_allowed):
        await server_connection.execute(
            f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS {is_allowed}"
        )

    yield allow_connections
    await allow_connections(True)
    await server_connection.close()


async def test_worker_serves_once_an_unavailable_database_returns(run_worker, allow_connections):
    await allow_connections(False)
    async with run_worker() as api:
        assert (await api.log_in("K7MX4PRA")).status_code == 503

        await allow_connections(True)

        assert await create_submission(await api.create_policyholder())


async def test_worker_with_another_key_serves_nothing_once_the_database_returns(
    start_worker, run_worker, allow_connections
):
    await start_worker()
    await allow_connections(False)
    async with run_worker(encryption_key=OTHER_ENCRYPTION_KEY) as api:
        await allow_connections(True)

        response = await api.backoffice.get("/backoffice/letters")

    assert read_error(response) == (503, "service_unavailable")
