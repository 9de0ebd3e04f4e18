from datetime import timedelta

import pytest

from tests.support.database import backdate_column, count_rows
from tests.support.documents import JPEG, list_stored_files
from tests.support.statements import post_statement
from tests.support.submissions import create_submission
from tests.support.sync import create_blob, upload_attachment
from tilia.cleanup import delete_expired_data
from tilia.files.service import reserve_file_key


@pytest.fixture
def run_cleanup_after(app, connection):
    async def run_cleanup_after(elapsed_time):
        for table in ("orphaned_files", "device_sessions", "throttle_counters", "letters"):
            await backdate_column(connection, table, "expires_at", elapsed_time)
        await delete_expired_data(app.state.database, app.state.storage)

    return run_cleanup_after


@pytest.mark.parametrize(("hour_count", "expected_file_count"), [(23, 1), (25, 0)])
async def test_file_of_an_unfinished_upload_is_deleted_after_a_day(
    app, storage_directory, run_cleanup_after, hour_count, expected_file_count
):
    async with app.state.database.open_session.begin() as session:
        key = reserve_file_key(session)
    async with app.state.storage.open_writer(key) as writer:
        await writer.write(JPEG)

    await run_cleanup_after(timedelta(hours=hour_count))

    assert len(list_stored_files(storage_directory)) == expected_file_count


@pytest.mark.parametrize(
    ("path", "remaining_file_count"), [("/sync/attachments/a", 1), ("/sync/blob", 0)]
)
async def test_file_of_a_deleted_attachment_is_deleted(
    policyholder, storage_directory, run_cleanup_after, path, remaining_file_count
):
    await create_blob(policyholder)
    (await upload_attachment(policyholder, "a")).raise_for_status()
    await policyholder.client.delete(path)

    await run_cleanup_after(timedelta(days=1))

    assert len(list_stored_files(storage_directory)) == remaining_file_count


async def test_referenced_files_are_kept(
    api, mailbox_policyholder, storage_directory, run_cleanup_after
):
    await create_submission(mailbox_policyholder)
    await post_statement(api, mailbox_policyholder.policy_number)
    await create_blob(mailbox_policyholder)
    await upload_attachment(mailbox_policyholder, "a")

    await run_cleanup_after(timedelta(days=365))

    assert len(list_stored_files(storage_directory)) == 4


@pytest.mark.usefixtures("policyholder")
@pytest.mark.parametrize("table", ["device_sessions", "throttle_counters"])
@pytest.mark.parametrize(("day_count", "is_kept"), [(0, True), (365, False)])
async def test_rows_are_kept_until_they_expire(
    connection, run_cleanup_after, table, day_count, is_kept
):
    await run_cleanup_after(timedelta(days=day_count))

    assert (await count_rows(connection, table) > 0) == is_kept


async def test_code_of_an_expired_letter_is_erased(api, connection, run_cleanup_after):
    await api.request_letter(await api.save_contract())

    await run_cleanup_after(timedelta(days=30))

    assert await connection.fetchval("SELECT encrypted_code IS NULL FROM letters")
