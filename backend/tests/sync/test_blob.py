import asyncio

import pytest

from tests.support.api import read_error
from tests.support.sync import create_blob, replace_blob
from tilia.files.inspection import MEBIBYTE


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_missing_blob_is_not_found(holder, method):
    assert (await holder.client.request(method, "/sync/blob")).status_code == 404


async def test_download_returns_the_latest_content_and_etag(holder, etag):
    new_etag = (await replace_blob(holder, etag, b"\x00\xff")).headers["ETag"]

    response = await holder.client.get("/sync/blob", headers={"If-None-Match": etag})

    assert (response.content, response.headers["ETag"]) == (b"\x00\xff", new_etag)


async def test_head_returns_the_etag(holder, etag):
    assert (await holder.client.head("/sync/blob")).headers["ETag"] == etag


@pytest.mark.parametrize("prefix", ["", "W/"])
async def test_unchanged_blob_is_not_sent_again(holder, etag, prefix):
    response = await holder.client.get("/sync/blob", headers={"If-None-Match": prefix + etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_upload_requires_a_precondition(holder):
    response = await holder.client.put("/sync/blob", content=b"ciphertext")

    assert read_error(response) == (428, "revision_required")


@pytest.mark.usefixtures("etag")
async def test_create_does_not_overwrite_a_blob(holder):
    assert read_error(await create_blob(holder)) == (412, "revision_conflict")


async def test_concurrent_replacements_succeed_once(holder, etag):
    responses = await asyncio.gather(*(replace_blob(holder, etag) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 412, 412]


async def test_replace_does_not_restore_a_deleted_blob(holder, etag):
    await holder.client.delete("/sync/blob")

    assert read_error(await replace_blob(holder, etag)) == (412, "revision_conflict")


async def test_etag_does_not_repeat_after_a_delete(holder, etag):
    await holder.client.delete("/sync/blob")

    assert (await create_blob(holder)).headers["ETag"] != etag


async def test_empty_body_does_not_replace_the_blob(holder, etag):
    assert read_error(await replace_blob(holder, etag, b"")) == (422, "validation_failed")


async def test_blob_of_16_mib_is_accepted(holder):
    assert (await create_blob(holder, bytes(16 * MEBIBYTE))).status_code == 204


async def test_larger_blob_is_refused(holder):
    response = await create_blob(holder, bytes(16 * MEBIBYTE + 1))

    assert read_error(response) == (413, "sync_blob_too_large")
