import asyncio
import json
from contextlib import AsyncExitStack

import pytest
import uvicorn

from tests.support.api import read_json
from tests.support.events import (
    connect_socket,
    open_event_stream,
    receive_close_code,
    receive_event,
)
from tests.support.mailbox import update_mailbox
from tests.support.servers import open_loopback_socket
from tests.support.statements import post_statement
from tests.support.submissions import RECEIVED_DECISION, create_submission, decide_submission
from tests.support.sync import create_blob, upload_month
from tilia.subscriptions.listener import (
    MAX_ACTIVE_SUBSCRIPTION_COUNT,
    MAX_PENDING_SUBSCRIPTION_COUNT,
)


@pytest.fixture
async def base_url(app):
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with open_loopback_socket() as (server_socket, url):
        task = asyncio.create_task(server.serve([server_socket]))
        yield url
        server.should_exit = True
        await task


@pytest.fixture
async def stream(base_url, mailbox_policyholder):
    async with open_event_stream(base_url, mailbox_policyholder) as stream:
        yield stream


async def test_posted_statement_publishes_an_event(api, policyholder, stream):
    statement = read_json(await post_statement(api, policyholder.policy_number))

    assert await receive_event(stream) == {"type": "statementPosted", "id": statement["id"]}


async def test_new_submission_publishes_an_event(policyholder, stream):
    submission = await create_submission(policyholder)

    assert await receive_event(stream) == {"type": "submissionSaved", "id": submission["id"]}


async def test_decided_submission_publishes_an_event(api, policyholder, stream):
    submission = await create_submission(policyholder)
    await receive_event(stream)

    await decide_submission(api, submission, RECEIVED_DECISION)

    assert await receive_event(stream) == {"type": "submissionUpdated", "id": submission["id"]}


async def test_uploaded_month_publishes_an_event(base_url, policyholder):
    etag = (await create_blob(policyholder)).headers["ETag"]
    async with open_event_stream(base_url, policyholder) as stream:
        await upload_month(policyholder, etag)

        assert (await receive_event(stream))["type"] == "syncUpdated"


async def test_event_of_another_account_is_not_delivered(policyholder, other_policyholder, stream):
    await update_mailbox(other_policyholder, enabled=True)
    await create_blob(policyholder)

    assert (await receive_event(stream))["type"] == "syncUpdated"


async def test_sign_out_closes_the_stream(policyholder, stream):
    await policyholder.client.delete("/session")

    assert await receive_close_code(stream) == 4401


async def test_lock_closes_the_stream(api, policyholder, stream):
    await api.set_account_status(policyholder.contract, "locked")

    assert await receive_close_code(stream) == 4401


async def test_sign_out_of_another_device_keeps_the_stream(api, policyholder, stream):
    other_device = await api.add_device(policyholder)
    await other_device.client.delete("/session")

    await create_blob(policyholder)

    assert (await receive_event(stream))["type"] == "syncUpdated"


async def test_revoked_session_cannot_subscribe(base_url, policyholder):
    await policyholder.client.delete("/session")

    async with connect_socket(base_url) as stream:
        await stream.send(json.dumps({"accessToken": policyholder.access_token}))

        assert await receive_close_code(stream) == 4401


@pytest.mark.parametrize("message", ['{"accessToken": "invalid"}', "{}", "{", b"\xff"])
async def test_invalid_first_message_closes_the_stream(base_url, message):
    async with connect_socket(base_url) as stream:
        await stream.send(message)

        assert await receive_close_code(stream) == 4401


@pytest.mark.settings(event_heartbeat_interval_seconds=0.01)
async def test_idle_stream_sends_heartbeats(stream):
    assert await receive_event(stream) == {"type": "heartbeat"}


@pytest.fixture
async def streams_at_limit(base_url, policyholder):
    async with AsyncExitStack() as stack:
        yield [
            await stack.enter_async_context(open_event_stream(base_url, policyholder))
            for _ in range(MAX_ACTIVE_SUBSCRIPTION_COUNT)
        ]


async def test_stream_beyond_the_limit_replaces_the_oldest(
    base_url, policyholder, streams_at_limit
):
    async with open_event_stream(base_url, policyholder):
        assert await receive_close_code(streams_at_limit[0]) == 4429


async def test_revoked_session_replaces_no_stream(api, base_url, policyholder, streams_at_limit):
    other_device = await api.add_device(policyholder)
    await other_device.client.delete("/session")
    async with connect_socket(base_url) as stream:
        await stream.send(json.dumps({"accessToken": other_device.access_token}))
        await receive_close_code(stream)

    await create_blob(policyholder)

    assert (await receive_event(streams_at_limit[0]))["type"] == "syncUpdated"


async def test_burst_of_attempts_is_refused_without_a_session_check(
    base_url, policyholder, connection
):
    async with AsyncExitStack() as stack, connection.transaction():
        await connection.execute("LOCK TABLE device_sessions")
        for _ in range(MAX_PENDING_SUBSCRIPTION_COUNT + 1):
            stream = await stack.enter_async_context(connect_socket(base_url))
            await stream.send(json.dumps({"accessToken": policyholder.access_token}))

        assert await receive_close_code(stream) == 4429


async def test_event_needs_no_session_check(api, policyholder, stream, connection):
    async with connection.transaction():
        await connection.execute("LOCK TABLE device_sessions")
        await post_statement(api, policyholder.policy_number)

        assert (await receive_event(stream))["type"] == "statementPosted"


async def test_access_that_ends_without_a_revocation_closes_the_stream(
    api, policyholder, stream, connection, monkeypatch
):
    monkeypatch.setattr("tilia.subscriptions.router.SESSION_CHECK_INTERVAL_SECONDS", 0)
    await connection.execute("UPDATE device_sessions SET expires_at = now()")

    await post_statement(api, policyholder.policy_number)

    assert await receive_close_code(stream) == 4401
