import pytest

from tests.support.api import read_error
from tests.support.database import build_database_url


async def test_health_returns_200_when_the_database_responds(client):
    response = await client.get("/health")

    assert response.status_code == 200


@pytest.mark.settings(database_url=build_database_url("tilia_test_missing"))
async def test_health_returns_503_when_the_database_is_unreachable(client):
    assert read_error(await client.get("/health")) == (503, "service_unavailable")


async def test_health_returns_503_when_the_storage_is_missing(client, storage_directory, tmp_path):
    storage_directory.rename(tmp_path / "unmounted")

    assert read_error(await client.get("/health")) == (503, "service_unavailable")
