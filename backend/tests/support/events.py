import asyncio
import json
from contextlib import asynccontextmanager

import pytest
import websockets

from tests.support.api import REQUEST_TIMEOUT_SECONDS
from tilia.events.service import EVENT_CHANNEL


def connect_socket(base_url):
    return websockets.connect(f"{base_url.replace('http', 'ws', 1)}/events", proxy=None)


@asynccontextmanager
async def open_event_stream(base_url, policyholder):
    async with connect_socket(base_url) as socket:
        await socket.send(json.dumps({"accessToken": policyholder.access_token}))
        assert await receive_event(socket) == {"type": "ready"}
        yield socket


async def receive_event(socket):
    async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
        return json.loads(await socket.recv())


async def receive_close_code(socket):
    with pytest.raises(websockets.ConnectionClosed) as error:
        await receive_event(socket)
    return error.value.rcvd.code


@asynccontextmanager
async def record_event_types(connection):
    """Yield a list that holds the types of all events published inside the block."""
    event_types = []

    def record_notification(_connection, _process_id, _channel, payload):
        event_types.append(json.loads(payload)["event"]["type"])

    await connection.add_listener(EVENT_CHANNEL, record_notification)
    try:
        yield event_types
        # PostgreSQL delivers pending notifications before it completes a query.
        await connection.execute("SELECT 1")
    finally:
        await connection.remove_listener(EVENT_CHANNEL, record_notification)
