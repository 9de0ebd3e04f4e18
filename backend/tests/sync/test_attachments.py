import asyncio

import pytest

from tests.support.api import read_error, read_json
from tests.support.documents import list_stored_files
from tests.support.sync import create_blob, replace_blob, upload_attachment
from tilia.cleanup import delete_expired_data
from tilia.sync.quota import MEBIBYTE

pytestmark = pytest.mark.usefixtures("etag")


async def list_attachment_ids(policyholder):
    return read_json(await policyholder.client.get("/sync/attachments"))["ids"]


async def fill_quota(policyholder, connection, free_byte_count):
    await upload_attachment(policyholder, "large")
    byte_count = (2048 - 16) * MEBIBYTE - free_byte_count
    await connection.execute("UPDATE sync_attachments SET byte_count = $1", byte_count)


async def test_repeated_id_keeps_the_first_content(policyholder):
    await upload_attachment(policyholder, "a", b"first")

    assert (await upload_attachment(policyholder, "a", b"second")).status_code == 204
    assert (await policyholder.client.get("/sync/attachments/a")).content == b"first"


async def test_accounts_have_separate_id_spaces(policyholder, other_policyholder):
    await upload_attachment(policyholder, "a", b"own")
    await create_blob(other_policyholder)

    await upload_attachment(other_policyholder, "a", b"other")
    await other_policyholder.client.delete("/sync/attachments/a")

    assert (await policyholder.client.get("/sync/attachments/a")).content == b"own"


@pytest.fixture
async def conditional_headers(policyholder):
    return {"If-None-Match": (await policyholder.client.get("/sync/attachments")).headers["ETag"]}


async def test_unchanged_list_is_not_sent_again(policyholder, conditional_headers):
    response = await policyholder.client.get("/sync/attachments", headers=conditional_headers)

    assert response.status_code == 304


async def test_changed_list_is_sent_again(policyholder, conditional_headers):
    await upload_attachment(policyholder, "a")

    response = await policyholder.client.get("/sync/attachments", headers=conditional_headers)

    assert read_json(response) == {"ids": ["a"]}


async def test_delete_removes_one_attachment(policyholder):
    await upload_attachment(policyholder, "a")
    await upload_attachment(policyholder, "b")

    await policyholder.client.delete("/sync/attachments/a")

    assert await list_attachment_ids(policyholder) == ["b"]


async def test_deleting_the_blob_removes_the_attachments(policyholder):
    await upload_attachment(policyholder, "a")

    await policyholder.client.delete("/sync/blob")

    assert await list_attachment_ids(policyholder) == []


async def test_upload_requires_a_blob(other_policyholder):
    assert read_error(await upload_attachment(other_policyholder, "a")) == (404, "not_found")


async def test_oversized_attachment_is_refused(policyholder):
    response = await upload_attachment(policyholder, "a", bytes(21 * MEBIBYTE + 1))

    assert read_error(response) == (413, "sync_attachment_too_large")


async def test_full_account_refuses_an_attachment(policyholder, connection):
    await fill_quota(policyholder, connection, free_byte_count=0)

    assert read_error(await upload_attachment(policyholder, "a")) == (413, "sync_quota_exceeded")


async def test_full_account_accepts_a_larger_blob(policyholder, connection, etag):
    await fill_quota(policyholder, connection, free_byte_count=0)

    assert (await replace_blob(policyholder, etag, bytes(MEBIBYTE))).status_code == 204


async def test_concurrent_uploads_do_not_exceed_the_quota(policyholder, connection):
    await fill_quota(policyholder, connection, free_byte_count=1)

    responses = await asyncio.gather(*(upload_attachment(policyholder, name) for name in "abc"))

    assert sorted(response.status_code for response in responses) == [204, 413, 413]


@pytest.fixture
async def deleted_quota(policyholder, connection, etag):
    """The account has deleted files that fill all but 16 MiB of its quota."""
    await fill_quota(policyholder, connection, free_byte_count=0)
    await policyholder.client.delete("/sync/attachments/large")


@pytest.mark.usefixtures("deleted_quota")
async def test_deleted_files_count_while_they_are_on_disk(policyholder):
    response = await upload_attachment(policyholder, "a", bytes(17 * MEBIBYTE))

    assert read_error(response) == (429, "upload_limit_exceeded")
    assert response.headers["Retry-After"] == "900"


@pytest.mark.usefixtures("deleted_quota")
async def test_cleanup_frees_the_space_of_deleted_files(app, policyholder, connection):
    await connection.execute("UPDATE orphaned_files SET expires_at = now()")

    await delete_expired_data(app.state.database, app.state.storage)

    assert (await upload_attachment(policyholder, "a", bytes(17 * MEBIBYTE))).status_code == 204


async def test_running_upload_counts_against_the_disk_space(policyholder, connection):
    await fill_quota(policyholder, connection, free_byte_count=6 * MEBIBYTE)
    responses = []

    async def generate_chunks():
        yield b"x"
        responses.append(await upload_attachment(policyholder, "b", bytes(2 * MEBIBYTE)))

    await upload_attachment(policyholder, "a", generate_chunks())

    assert read_error(responses[0]) == (429, "upload_limit_exceeded")


async def test_refused_upload_leaves_no_file(policyholder, storage_directory):
    files = list_stored_files(storage_directory)

    async def generate_chunks():
        yield b"x"
        await policyholder.client.delete("/sync/blob")

    response = await upload_attachment(policyholder, "a", generate_chunks())

    assert read_error(response) == (404, "not_found")
    assert list_stored_files(storage_directory) == files


async def test_concurrently_repeated_id_leaves_one_file(policyholder, storage_directory):
    file_count = len(list_stored_files(storage_directory))

    async def generate_chunks():
        yield b"second"
        await upload_attachment(policyholder, "a", b"first")

    assert (await upload_attachment(policyholder, "a", generate_chunks())).status_code == 204
    assert len(list_stored_files(storage_directory)) == file_count + 1


async def upload_large_attachment(app, policyholder, connection):
    await upload_attachment(policyholder, "x-ray", bytes(3 * MEBIBYTE))
    key = await connection.fetchval("SELECT file_key FROM sync_attachments")
    return app.state.storage.get_path(key)


@pytest.mark.parametrize(
    "damage_file",
    [lambda path: path.write_bytes(path.read_bytes()[:-1]), lambda path: path.unlink()],
    ids=["truncated", "deleted"],
)
async def test_a_damaged_file_is_reported_before_its_first_byte(
    app, policyholder, connection, damage_file
):
    damage_file(await upload_large_attachment(app, policyholder, connection))

    response = await policyholder.client.get("/sync/attachments/x-ray")

    assert read_error(response) == (404, "not_found")


async def test_a_file_on_an_unmounted_volume_does_not_count_as_lost(app, policyholder, connection):
    (await upload_large_attachment(app, policyholder, connection)).unlink()
    app.state.storage.marker_path.rmdir()

    response = await policyholder.client.get("/sync/attachments/x-ray")

    assert response.status_code == 503
