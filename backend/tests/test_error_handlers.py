import pytest
from sqlalchemy import text

from tests.support.api import build_contract, read_error
from tests.support.database import reject_contract_writes
from tilia.error_handlers import INFRASTRUCTURE_ERRORS, is_outage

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


async def test_integrity_error_is_an_internal_error(backoffice, connection):
    async with reject_contract_writes(connection):
        response = await backoffice.put("/backoffice/contracts/KV-1", json=build_contract())

    assert read_error(response) == (500, "internal_error")


@pytest.mark.parametrize(
    ("statement", "expected"),
    [
        ("SELECT 1 / 0", False),
        ("SELECT * FROM missing_table", False),
        ("SELECT CAST(:value AS integer)", False),
        ("SELECT pg_terminate_backend(pg_backend_pid())", True),
        ("SELECT pg_cancel_backend(pg_backend_pid()), pg_sleep(10)", True),
    ],
)
async def test_only_unavailability_is_an_outage(app, statement, expected):
    async with app.state.database.open_read_session() as session:
        with pytest.raises(INFRASTRUCTURE_ERRORS) as error:
            await session.execute(text(statement), {"value": "text"})

    assert is_outage(error.value) is expected
