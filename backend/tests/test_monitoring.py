import pytest
from httpx import ASGITransport, AsyncClient


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/health"), ("GET", "/account"), ("GET", "/unknown"), ("DELETE", "/login")],
)
async def test_response_has_one_request_id(client, method, path):
    response = await client.request(method, path)

    assert len(response.headers.get_list("X-Request-ID")) == 1


async def test_request_id_from_the_client_is_ignored(client):
    response = await client.get("/health", headers={"X-Request-ID": "KV-4821-7777"})

    assert response.headers["X-Request-ID"] != "KV-4821-7777"


async def test_unexpected_error_names_its_request_id(app, monkeypatch):
    monkeypatch.setattr(app.state, "database", None)
    client = AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False))

    response = await client.get("http://tilia.test/health")

    assert response.status_code == 500
    assert response.headers["X-Request-ID"] in response.json()["detail"]
