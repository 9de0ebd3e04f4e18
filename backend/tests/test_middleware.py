import asyncio

import pytest
from httpx import ASGITransport, AsyncClient

from tests.support.api import read_error
from tilia.main import create_api


@pytest.mark.parametrize("path", ["/health", "/account", "/unknown"])
async def test_response_forbids_caching(client, path):
    response = await client.get(path)

    assert response.headers["Cache-Control"] == "no-store"


async def test_oversized_json_is_refused(api):
    assert read_error(await api.log_in("A" * 100_000)) == (413, "request_too_large")


async def test_unbounded_chunked_body_is_refused(client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    response = await client.post("/login", content=generate_chunks())

    assert read_error(response) == (413, "request_too_large")


@pytest.mark.settings(transfer_idle_timeout_seconds=0.05)
@pytest.mark.parametrize(("method", "path"), [("POST", "/login"), ("PUT", "/sync/blob")])
async def test_stalled_body_times_out(policyholder, method, path):
    async def generate_chunks():
        yield b"{"
        await asyncio.Event().wait()

    response = await policyholder.client.request(
        method, path, content=generate_chunks(), headers={"If-None-Match": "*"}
    )

    assert read_error(response) == (408, "request_timeout")


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("https://app.test", True), ("https://other.test", False)]
)
async def test_cors_allows_only_configured_origins(app, origin, is_allowed):
    cors_app = create_api(cors_origins=["https://app.test"])
    cors_app.state = app.state
    client = AsyncClient(transport=ASGITransport(cors_app))

    response = await client.get("http://tilia.test/", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed
