import asyncio
from uuid import uuid4

import httpx
import pytest

from tests.support.api import read_ids
from tests.support.documents import JPEG, PDF, PNG, list_stored_files
from tests.support.servers import wait_until
from tests.support.submissions import create_submission, download_pages, upload_submission

PAGES = [JPEG, PDF, PNG]


async def test_retry_succeeds_after_a_crash_in_the_middle_of_the_body(server, policyholder):
    submission_id = str(uuid4())
    request = policyholder.client.build_request(
        "POST", "/submissions", data={"id": submission_id, "type": "invoice"}, files={"pages": JPEG}
    )

    async def generate_body():
        yield request.read()[:-100]
        # The response to a later request shows that the server has accepted this one.
        await policyholder.client.get("/account")
        await server.kill_process()
        yield request.read()[-100:]

    with pytest.raises(httpx.TransportError):
        await policyholder.client.post(
            "/submissions", content=generate_body(), headers=request.headers
        )
    await server.start_process()

    submission = await create_submission(policyholder, id=submission_id)

    assert read_ids(await policyholder.client.get("/submissions")) == [submission_id]
    assert await download_pages(policyholder, submission) == [JPEG]


async def test_crash_before_the_commit_leaves_only_the_files_of_the_retry(
    server, policyholder, connection, storage_directory
):
    submission_id = str(uuid4())
    async with connection.transaction():
        # The lock stops the upload between its file writes and its commit.
        await connection.execute("LOCK TABLE submission_files")
        upload = asyncio.create_task(upload_submission(policyholder, PAGES, id=submission_id))
        await wait_until(lambda: len(list_stored_files(storage_directory)) == len(PAGES))
        await server.kill_process()
    with pytest.raises(httpx.TransportError):
        await upload
    await server.start_process()

    submission = await create_submission(policyholder, PAGES, id=submission_id)
    await connection.execute("UPDATE orphaned_files SET expires_at = now()")
    await wait_until(lambda: connection.fetchval("SELECT count(*) = 0 FROM orphaned_files"))

    assert len(list_stored_files(storage_directory)) == len(PAGES)
    assert await download_pages(policyholder, submission) == PAGES
