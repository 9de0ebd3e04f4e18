import asyncio
from random import Random

import pytest

from tests.support.api import read_error
from tests.support.sync import create_blob, replace_blob
from tilia.sync.quota import MEBIBYTE


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_missing_blob_is_not_found(policyholder, method):
    assert (await policyholder.client.request(method, "/sync/blob")).status_code == 404


async def test_download_returns_the_latest_content_and_etag(policyholder, etag):
    new_etag = (await replace_blob(policyholder, etag, b"\x00\xff")).headers["ETag"]

    response = await policyholder.client.get("/sync/blob", headers={"If-None-Match": etag})

    assert (response.content, response.headers["ETag"]) == (b"\x00\xff", new_etag)


async def test_head_returns_the_etag(policyholder, etag):
    assert (await policyholder.client.head("/sync/blob")).headers["ETag"] == etag


@pytest.mark.parametrize("prefix", ["", "W/"])
async def test_unchanged_blob_is_not_sent_again(policyholder, etag, prefix):
    response = await policyholder.client.get("/sync/blob", headers={"If-None-Match": prefix + etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_upload_requires_a_precondition(policyholder):
    response = await policyholder.client.put("/sync/blob", content=b"ciphertext")

    assert read_error(response) == (428, "revision_required")


@pytest.mark.usefixtures("etag")
async def test_create_does_not_overwrite_a_blob(policyholder):
    assert read_error(await create_blob(policyholder)) == (412, "revision_conflict")


async def test_concurrent_replacements_succeed_once(policyholder, etag):
    responses = await asyncio.gather(*(replace_blob(policyholder, etag) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 412, 412]


async def test_replace_does_not_restore_a_deleted_blob(policyholder, etag):
    await policyholder.client.delete("/sync/blob")

    assert read_error(await replace_blob(policyholder, etag)) == (412, "revision_conflict")


async def test_etag_does_not_repeat_after_a_delete(policyholder, etag):
    await policyholder.client.delete("/sync/blob")

    assert (await create_blob(policyholder)).headers["ETag"] != etag


async def test_empty_body_does_not_replace_the_blob(policyholder, etag):
    assert read_error(await replace_blob(policyholder, etag, b"")) == (422, "validation_failed")


async def test_blob_of_16_mib_is_accepted(policyholder):
    assert (await create_blob(policyholder, bytes(16 * MEBIBYTE))).status_code == 204


async def test_larger_blob_is_refused(policyholder):
    response = await create_blob(policyholder, bytes(16 * MEBIBYTE + 1))

    assert read_error(response) == (413, "sync_blob_too_large")


async def test_replaced_blobs_count_while_they_are_on_disk(policyholder, etag, connection):
    await connection.execute("UPDATE sync_blobs SET file_byte_count = $1", 2560 * MEBIBYTE - 1)
    new_etag = (await replace_blob(policyholder, etag, b"x")).headers["ETag"]

    assert read_error(await replace_blob(policyholder, new_etag)) == (429, "upload_limit_exceeded")


@pytest.mark.settings(database_pool_size=1)
async def test_upload_holds_no_connection(policyholder, etag):
    async def generate_chunks():
        yield b"x"
        assert (await policyholder.client.head("/sync/blob")).headers["ETag"] == etag

    assert (await replace_blob(policyholder, etag, generate_chunks())).status_code == 204


async def test_upload_that_outlasts_its_reservation_keeps_the_old_blob(
    policyholder, etag, connection
):
    async def generate_chunks():
        yield b"x"
        await connection.execute("DELETE FROM orphaned_files")

    assert (await replace_blob(policyholder, etag, generate_chunks())).status_code == 503
    assert (await policyholder.client.head("/sync/blob")).headers["ETag"] == etag


COLUMN_CONTENT = Random(0).randbytes(MEBIBYTE + 1)


@pytest.fixture
async def column_etag(policyholder, connection):
    """The ETag of a blob in the form that version 1.0.0 stored."""
    await connection.execute(
        "INSERT INTO sync_blobs (account_id, revision, content)"
        " SELECT id, '7-ab', $1 FROM accounts",
        COLUMN_CONTENT,
    )
    return '"7-ab"'


async def test_blob_in_the_column_downloads_whole(policyholder, column_etag):
    response = await policyholder.client.get("/sync/blob")

    assert (response.content, response.headers["ETag"]) == (COLUMN_CONTENT, column_etag)


async def test_blob_in_the_column_can_be_replaced(policyholder, column_etag):
    await replace_blob(policyholder, column_etag, b"new")

    assert (await policyholder.client.get("/sync/blob")).content == b"new"


@pytest.mark.usefixtures("column_etag")
async def test_blob_in_the_column_can_be_deleted(policyholder):
    await policyholder.client.delete("/sync/blob")

    assert (await policyholder.client.get("/sync/blob")).status_code == 404
