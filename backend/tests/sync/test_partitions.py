import asyncio

import pytest

from tests.support.api import read_error, read_json
from tests.support.documents import list_stored_files
from tests.support.sync import (
    MONTH_NAME,
    create_blob,
    replace_blob,
    upload_attachment,
    upload_month,
)
from tilia.cleanup import delete_expired_data
from tilia.sync.quota import MEBIBYTE

MONTH_URL = f"/sync/partitions/{MONTH_NAME}"
CONFLICT = (412, "revision_conflict")


@pytest.fixture
async def month_etag(policyholder, etag):
    return (await upload_month(policyholder, etag)).headers["ETag"]


async def list_partitions(policyholder):
    return read_json(await policyholder.client.get("/sync/partitions"))["items"]


async def test_list_is_empty_without_a_blob(policyholder):
    assert await list_partitions(policyholder) == []


async def test_list_has_the_revision_of_every_partition(policyholder, etag, month_etag):
    assert await list_partitions(policyholder) == [
        {"name": "entries", "revision": etag.strip('"')},
        {"name": MONTH_NAME, "revision": month_etag.strip('"')},
    ]


@pytest.mark.usefixtures("month_etag")
@pytest.mark.parametrize("url", ["/sync/partitions", MONTH_URL])
async def test_unchanged_resource_is_not_sent_again(policyholder, url):
    headers = {"If-None-Match": (await policyholder.client.get(url)).headers["ETag"]}

    assert (await policyholder.client.get(url, headers=headers)).status_code == 304


async def test_list_etag_changes_with_a_month(policyholder, etag, month_etag):
    list_etag = (await policyholder.client.get("/sync/partitions")).headers["ETag"]

    await upload_month(policyholder, etag, etag=month_etag)

    assert (await policyholder.client.get("/sync/partitions")).headers["ETag"] != list_etag


@pytest.mark.usefixtures("etag")
async def test_missing_month_is_not_found(policyholder):
    assert (await policyholder.client.get(MONTH_URL)).status_code == 404


async def test_download_returns_the_latest_content_and_etag(policyholder, etag, month_etag):
    upload = await upload_month(policyholder, etag, b"\x00\xff", etag=month_etag)

    response = await policyholder.client.get(MONTH_URL, headers={"If-None-Match": month_etag})

    assert (response.content, response.headers["ETag"]) == (b"\x00\xff", upload.headers["ETag"])


@pytest.mark.usefixtures("month_etag")
async def test_upload_keeps_the_blob_revision(policyholder, etag):
    assert (await policyholder.client.head("/sync/blob")).headers["ETag"] == etag


@pytest.mark.parametrize("name", ["entries", "log-2027-13", "log-2027-1", "log-2027-01%0A"])
async def test_upload_refuses_a_name_that_is_no_month(policyholder, etag, name):
    response = await upload_month(policyholder, etag, name=name)

    assert read_error(response) == (422, "validation_failed")


async def test_upload_requires_a_precondition(policyholder, etag):
    params = {"entriesRevision": etag.strip('"')}

    response = await policyholder.client.put(MONTH_URL, params=params, content=b"x")

    assert read_error(response) == (428, "revision_required")


@pytest.mark.usefixtures("etag")
async def test_upload_requires_the_entries_revision(policyholder):
    headers = {"If-None-Match": "*"}

    response = await policyholder.client.put(MONTH_URL, headers=headers, content=b"x")

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.usefixtures("month_etag")
async def test_create_does_not_overwrite_a_month(policyholder, etag):
    assert read_error(await upload_month(policyholder, etag)) == CONFLICT


async def test_concurrent_replacements_succeed_once(policyholder, etag, month_etag):
    responses = await asyncio.gather(
        *(upload_month(policyholder, etag, etag=month_etag) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [204, 412, 412]


async def test_upload_is_refused_without_a_blob(policyholder):
    assert read_error(await upload_month(policyholder, "1-ab")) == CONFLICT


async def test_upload_is_refused_for_a_replaced_blob(policyholder, etag):
    await replace_blob(policyholder, etag)

    assert read_error(await upload_month(policyholder, etag)) == CONFLICT


@pytest.mark.settings(database_pool_size=1)
async def test_blob_replaced_during_the_upload_keeps_the_old_month(policyholder, etag, month_etag):
    async def generate_chunks():
        yield b"x"
        await replace_blob(policyholder, etag)

    response = await upload_month(policyholder, etag, generate_chunks(), etag=month_etag)

    assert read_error(response) == CONFLICT
    assert (await policyholder.client.get(MONTH_URL)).headers["ETag"] == month_etag


async def test_blob_recreated_during_the_upload_gets_no_month(policyholder, etag):
    async def generate_chunks():
        yield b"x"
        await policyholder.client.delete("/sync/blob")
        await create_blob(policyholder)

    assert read_error(await upload_month(policyholder, etag, generate_chunks())) == CONFLICT


async def test_month_above_16_mib_is_refused(policyholder, etag):
    response = await upload_month(policyholder, etag, bytes(16 * MEBIBYTE + 1))

    assert read_error(response) == (413, "sync_blob_too_large")


@pytest.fixture
async def max_month_count(connection, month_etag):
    await connection.execute(
        "INSERT INTO sync_months (account_id, name, revision, file_key, byte_count)"
        " SELECT account_id, 'log-' || year || '-02', '1-ab', gen_random_uuid(), 1"
        " FROM sync_blobs, generate_series(1001, 3399) AS year"
    )


@pytest.mark.usefixtures("max_month_count")
async def test_month_2401_is_refused(policyholder, etag):
    response = await upload_month(policyholder, etag, name="log-2027-03")

    assert read_error(response) == (413, "sync_quota_exceeded")


@pytest.mark.usefixtures("max_month_count")
async def test_month_can_be_replaced_at_the_count_limit(policyholder, etag, month_etag):
    assert (await upload_month(policyholder, etag, etag=month_etag)).status_code == 204


@pytest.mark.usefixtures("month_etag")
async def test_months_count_against_the_quota(policyholder, connection):
    await connection.execute("UPDATE sync_months SET byte_count = $1", (2048 - 16) * MEBIBYTE)

    assert read_error(await upload_attachment(policyholder, "a")) == (413, "sync_quota_exceeded")


async def test_full_account_accepts_a_month(policyholder, etag, connection):
    await upload_attachment(policyholder, "large")
    await connection.execute("UPDATE sync_attachments SET byte_count = $1", 2048 * MEBIBYTE)

    assert (await upload_month(policyholder, etag)).status_code == 204


async def test_replaced_months_count_while_they_are_on_disk(
    policyholder, etag, month_etag, connection
):
    await connection.execute("UPDATE sync_months SET byte_count = $1", 2559 * MEBIBYTE)
    new_etag = (await upload_month(policyholder, etag, etag=month_etag)).headers["ETag"]

    response = await upload_month(policyholder, etag, bytes(MEBIBYTE), etag=new_etag)

    assert read_error(response) == (429, "upload_limit_exceeded")


@pytest.mark.usefixtures("month_etag")
async def test_month_is_found_only_by_its_account(other_policyholder):
    assert (await other_policyholder.client.get(MONTH_URL)).status_code == 404


@pytest.mark.usefixtures("month_etag")
async def test_deleting_the_blob_deletes_the_months(policyholder):
    await policyholder.client.delete("/sync/blob")

    assert await list_partitions(policyholder) == []


async def test_cleanup_removes_the_files_of_replaced_and_deleted_months(
    app, policyholder, etag, month_etag, connection, storage_directory
):
    await upload_month(policyholder, etag, etag=month_etag)
    await policyholder.client.delete("/sync/blob")
    await connection.execute("UPDATE orphaned_files SET expires_at = now()")

    await delete_expired_data(app.state.database, app.state.storage)

    assert not list_stored_files(storage_directory)
