import pytest

from tests.support.api import read_error

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_route_has_an_error_code(client):
    assert read_error(await client.get("/unknown")) == (404, "not_found")


async def test_unsupported_method_has_an_error_code(client):
    assert read_error(await client.delete("/login")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 50_000, b'{"userId":"\\ud800","password":"x"}'],
    ids=["empty", "truncated", "array", "binary", "deeply nested", "lone surrogate"],
)
async def test_malformed_body_is_a_validation_error(client, content):
    response = await client.post("/login", content=content, headers=JSON_HEADERS)

    assert read_error(response) == (422, "validation_failed")


async def test_validation_error_names_the_field_without_its_value(api):
    response = await api.activate_account({"userId": "A", "activationCode": "A"}, password="s3cret")

    assert "body.password" in response.json()["detail"]
    assert "s3cret" not in response.text


async def test_json_syntax_error_names_its_offset(client):
    response = await client.post("/login", content='{"userId" 1}', headers=JSON_HEADERS)

    assert response.json()["detail"] == "body: Invalid JSON at offset=10: Expecting ':' delimiter"
