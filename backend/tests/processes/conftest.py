"""These tests reach a real server process over TCP."""

import pytest

from tests.support.servers import wait_until


@pytest.fixture
async def server(start_server):
    return await start_server()


@pytest.fixture
def api(server):
    return server.api


@pytest.fixture
def flush_outbox(connection, smtp_server):
    async def flush_outbox():
        """Wait until the server's own job has emptied the outbox, and return the new messages."""
        await wait_until(lambda: connection.fetchval("SELECT count(*) = 0 FROM outbox_emails"))
        return smtp_server.pop_messages()

    return flush_outbox
