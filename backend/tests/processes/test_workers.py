import pytest

from tests.support.events import open_event_stream, receive_event
from tests.support.mailbox import update_mailbox
from tests.support.servers import wait_until


async def test_event_reaches_a_stream_on_another_worker(policyholder, start_server):
    other_server = await start_server()

    async with open_event_stream(other_server.url, policyholder) as stream:
        await update_mailbox(policyholder, enabled=True)

        assert (await receive_event(stream))["type"] == "mailboxUpdated"


@pytest.mark.settings(throttle_identifier_limit=1)
async def test_workers_share_the_attempt_limit(api, start_server):
    other_server = await start_server()

    await api.log_in("UNKNOWN")

    assert (await other_server.api.log_in("UNKNOWN")).status_code == 429


async def test_access_log_omits_the_confirmation_token(server, client):
    await client.get("/mailbox/confirm?token=secret-token")

    await wait_until(lambda: "/mailbox/confirm" in server.log_path.read_text())
    assert "secret-token" not in server.log_path.read_text()
