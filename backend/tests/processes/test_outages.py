import asyncio
from uuid import uuid4

from tests.support.api import read_error, read_ids, read_json
from tests.support.database import count_rows, terminate_connections
from tests.support.documents import JPEG
from tests.support.events import open_event_stream, receive_close_code, receive_event
from tests.support.mailbox import update_mailbox
from tests.support.partner import build_refusal
from tests.support.servers import wait_until
from tests.support.statements import post_statement
from tests.support.submissions import create_submission, download_pages, upload_submission
from tests.support.visits import COMPLETED_VISIT_FIELDS, request_visit


async def test_uploads_survive_terminated_database_connections(server, policyholder, connection):
    submissions, failures = [], []

    async def upload_with_retries():
        submission_id = str(uuid4())
        while (
            response := await upload_submission(policyholder, id=submission_id)
        ).status_code == 503:
            failures.append(response)
        submissions.append(read_json(response))

    while len(failures) < 10:
        uploads = [asyncio.create_task(upload_with_retries()) for _ in range(15)]
        await asyncio.wait(uploads, return_when=asyncio.FIRST_COMPLETED)
        await terminate_connections(connection)
        await asyncio.gather(*uploads)
    # A new process has no terminated connection in its pool, and reads only committed data.
    await server.kill_process()
    await server.start_process()

    assert await count_rows(connection, "submissions") == len(submissions)
    for submission in submissions:
        assert await download_pages(policyholder, submission) == [JPEG]


async def test_event_listener_recovers_from_a_terminated_connection(
    server, policyholder, connection
):
    async with open_event_stream(server.url, policyholder) as stream:
        await terminate_connections(connection)
        assert await receive_close_code(stream) == 1013
    await wait_until(server.is_healthy)

    async with open_event_stream(server.url, policyholder) as stream:
        await update_mailbox(policyholder, enabled=True)

        assert (await receive_event(stream))["type"] == "mailboxUpdated"


async def test_retry_succeeds_after_a_failed_storage_write(policyholder, storage_directory):
    submission_id = str(uuid4())
    unmounted_directory = storage_directory.rename(storage_directory.with_name("unmounted"))
    response = await upload_submission(policyholder, id=submission_id)
    assert read_error(response) == (503, "service_unavailable")

    unmounted_directory.rename(storage_directory)

    submission = await create_submission(policyholder, id=submission_id)
    assert await download_pages(policyholder, submission) == [JPEG]


async def test_two_workers_send_each_notice_once_after_an_smtp_outage(
    api, mailbox_policyholder, start_server, smtp_server, flush_outbox
):
    await start_server()
    smtp_server.is_available = False
    for _ in range(10):
        await post_statement(api, mailbox_policyholder.policy_number)
    await wait_until(lambda: smtp_server.dropped_connection_count >= 2)

    smtp_server.is_available = True

    message_ids = [message["Message-ID"] for message in await flush_outbox()]
    assert len(message_ids) == len(set(message_ids)) == 10


async def test_visit_that_ends_during_a_partner_outage_is_reported_afterwards(
    server, policyholder, partner
):
    visit = read_json(await request_visit(policyholder))
    partner.fixed_response = build_refusal("unavailable", 503)
    partner.request_bodies.clear()
    await wait_until(lambda: len(partner.request_bodies) >= 2)
    partner.visits[visit["id"]].update(COMPLETED_VISIT_FIELDS)

    async with open_event_stream(server.url, policyholder) as stream:
        partner.fixed_response = None

        assert await receive_event(stream) == {"type": "visitEnded", "id": visit["id"]}
    assert len(read_ids(await policyholder.client.get("/prescriptions"))) == 1
