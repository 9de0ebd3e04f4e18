"""These tests read the output of a real server process."""

import json
import logging

import pytest
import websockets

from tests.support.api import build_contract
from tests.support.database import reject_contract_writes
from tests.support.environment import BACKOFFICE_API_KEY
from tests.support.events import open_event_stream
from tests.support.mailbox import EMAIL_ADDRESS, update_mailbox
from tests.support.servers import wait_until
from tilia.logs import create_formatter, truncate_to_first_line

POLICY_NUMBER = "KV-4821-7777"


@pytest.fixture
async def server(start_server):
    return await start_server()


@pytest.fixture
def api(server):
    return server.api


@pytest.fixture
async def failed_response(api, connection):
    """The response to a request that violates a constraint, whose DETAIL quotes the row."""
    async with reject_contract_writes(connection):
        path = f"/backoffice/contracts/{POLICY_NUMBER}"
        return await api.backoffice.put(path, json=build_contract())


async def read_log(server):
    """Return the log once it holds every earlier request."""
    request_id = (await server.api.anonymous.get("/health")).headers["X-Request-ID"]
    await wait_until(lambda: request_id in server.log_path.read_text())
    return server.log_path.read_text()


async def read_records(server, response):
    records = map(json.loads, (await read_log(server)).splitlines())
    request_id = response.headers["X-Request-ID"]
    return [record for record in records if record.get("request_id") == request_id]


async def test_access_record_names_the_route_template(server, backoffice):
    response = await backoffice.get(f"/backoffice/contracts/{POLICY_NUMBER}")

    [record] = await read_records(server, response)

    assert (record["method"], record["route"], record["status"]) == (
        "GET",
        "/backoffice/contracts/{policyNumber}",
        404,
    )


async def test_log_has_no_identifiers_or_credentials(server, client, failed_response, policyholder):
    await update_mailbox(policyholder, enabled=True, email=EMAIL_ADDRESS)
    await client.get("/mailbox/confirm?token=query-secret")
    await client.get(f"/unknown/{POLICY_NUMBER}?token=query-secret")
    async with open_event_stream(server.url, policyholder):
        pass
    socket_url = server.url.replace("http", "ws", 1)
    async with websockets.connect(f"{socket_url}/events?token=query-secret", proxy=None):
        pass
    with pytest.raises(websockets.InvalidStatus):
        await websockets.connect(f"{socket_url}/{POLICY_NUMBER}", proxy=None)

    log = await read_log(server)

    private_values = [
        POLICY_NUMBER,
        policyholder.policy_number,
        policyholder.user_id,
        EMAIL_ADDRESS,
        "Hanna",
    ]
    credentials = ["query-secret", policyholder.access_token, BACKOFFICE_API_KEY]
    assert [value for value in private_values + credentials if value in log] == []


async def test_integrity_error_is_logged_with_the_request_id(server, failed_response):
    error_record, access_record = await read_records(server, failed_response)

    assert "constraint_name=ck_test" in error_record["exception"]
    assert access_record["status"] == 500


def test_traceback_omits_exception_messages():
    error = ValueError(POLICY_NUMBER)
    error.__cause__ = KeyError(POLICY_NUMBER)
    record = logging.makeLogRecord({"levelname": "ERROR", "exc_info": (ValueError, error, None)})

    line = create_formatter().format(record)

    assert json.loads(line)["exception"] == "ValueError\nCaused by KeyError\n"


def test_asyncio_record_omits_the_task():
    record = logging.makeLogRecord({"msg": f"Task failed\nfuture: ValueError({POLICY_NUMBER})"})

    truncate_to_first_line(record)

    assert record.getMessage() == "Task failed"
