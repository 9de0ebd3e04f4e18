import asyncio
from collections import Counter
from uuid import UUID, uuid4

import pytest
from sqlalchemy import LargeBinary

from tests.support.api import read_json
from tests.support.contracts import TARIFF, build_co_insured_person
from tests.support.documents import JPEG, list_stored_files
from tests.support.environment import BACKOFFICE_API_KEY, SECRET_SETTINGS
from tests.support.environment import OTHER_ENCRYPTION_KEY as NEW_KEY
from tests.support.mailbox import update_mailbox
from tests.support.servers import wait_until
from tests.support.statements import post_statement
from tests.support.submissions import create_submission, download_pages, get_submission
from tilia.installation import reencryption
from tilia.installation.checks import InstallationError
from tilia.installation.columns import OWNER_COLUMN_NAMES, list_columns
from tilia.installation.reencryption import Outcome, reencrypt_installation

OLD_KEY = SECRET_SETTINGS["encryption_key"]
NEW_KEY_ADDED = {"encryption_key": OLD_KEY, "encryption_fallback_key": NEW_KEY}
NEW_KEY_ACTIVE = {"encryption_key": NEW_KEY, "encryption_fallback_key": OLD_KEY}
OLD_KEY_REMOVED = {"encryption_key": NEW_KEY}
NOTE = "Physiotherapy"
# The phone encrypts these, with keys that the server does not have.
PHONE_CIPHERTEXT_COLUMNS = {"sync_blobs.content"}


async def run_reencryption(api):
    return await reencrypt_installation(api.state.database, api.state.storage)


async def read_submission(api, policyholder, submission):
    policyholder = await api.add_device(policyholder)
    note = (await get_submission(policyholder, submission))["note"]
    return note, await download_pages(policyholder, submission)


@pytest.fixture
async def old_submission(run_worker):
    """A policyholder and a submission under OLD_KEY, with no worker running."""
    async with run_worker() as api:
        policyholder = await api.create_policyholder()
        return policyholder, await create_submission(policyholder, [JPEG, JPEG], note=NOTE)


def test_every_binary_column_is_reencrypted_or_a_digest():
    names = {str(column) for column in list_columns() if isinstance(column.type, LargeBinary)}

    ciphertext_names = {name for name in names if not name.endswith("_digest")}

    assert ciphertext_names - PHONE_CIPHERTEXT_COLUMNS == set(OWNER_COLUMN_NAMES)


async def test_worker_reads_the_data_of_a_worker_at_the_next_rotation_step(run_worker):
    async with (
        run_worker(**NEW_KEY_ADDED) as old_key_api,
        run_worker(**NEW_KEY_ACTIVE) as new_key_api,
    ):
        policyholder = await new_key_api.create_policyholder()
        submission = await create_submission(policyholder, note=NOTE)

        assert await read_submission(old_key_api, policyholder, submission) == (NOTE, [JPEG])


async def test_start_refuses_a_key_that_a_running_worker_lacks(run_worker, start_worker):
    async with run_worker():
        with pytest.raises(InstallationError, match="unknown to a running worker"):
            await start_worker(**NEW_KEY_ACTIVE)


@pytest.mark.parametrize("key", [OLD_KEY, NEW_KEY], ids=["old", "new"])
async def test_start_refuses_one_key_while_data_needs_both(start_worker, key):
    await start_worker()
    await start_worker(**NEW_KEY_ACTIVE)

    with pytest.raises(InstallationError, match="ENCRYPTION_FALLBACK_KEY"):
        await start_worker(encryption_key=key)


async def test_digests_stay_the_same_through_a_rotation(run_worker):
    async with run_worker() as api:
        expected_digest = api.state.cipher.compute_digest("code")
    async with run_worker(**NEW_KEY_ACTIVE) as api:
        await run_reencryption(api)

    async with run_worker(**OLD_KEY_REMOVED) as api:
        assert api.state.cipher.compute_digest("code") == expected_digest


async def test_reencryption_refuses_while_a_worker_encrypts_with_the_old_key(run_worker):
    async with run_worker(**NEW_KEY_ADDED), run_worker(**NEW_KEY_ACTIVE) as api:
        with pytest.raises(InstallationError, match="restart every worker"):
            await run_reencryption(api)


async def test_reencryption_keeps_the_old_key_if_a_worker_used_it_meanwhile(
    run_worker, start_worker, monkeypatch
):
    async def start_old_worker(_storage):
        await start_worker(**NEW_KEY_ADDED)
        return Counter()

    await start_worker()
    monkeypatch.setattr(reencryption, "reencrypt_files", start_old_worker)

    async with run_worker(**NEW_KEY_ACTIVE) as api:
        with pytest.raises(InstallationError, match="run it again"):
            await run_reencryption(api)


async def test_reencryption_covers_more_rows_than_one_batch(run_worker, monkeypatch):
    monkeypatch.setattr(reencryption, "BATCH_SIZE", 2)
    names = [f"{index}.jpg" for index in range(5)]
    async with run_worker() as api:
        policyholder = await api.create_policyholder()
        submission = await create_submission(policyholder, [JPEG] * 5, fileNames=names)

    async with run_worker(**NEW_KEY_ACTIVE) as api:
        await run_reencryption(api)

    async with run_worker(**OLD_KEY_REMOVED) as api:
        submission = await get_submission(await api.add_device(policyholder), submission)
    assert [file["name"] for file in submission["files"]] == names


async def test_reencryption_covers_the_coverage_and_the_reasons(run_worker):
    coverage = {"tariff": TARIFF, "coInsuredPersons": [build_co_insured_person()]}
    items = [{"invoicedCents": 900, "reimbursedCents": 0, "reason": NOTE}]
    async with run_worker() as api:
        policyholder = await api.create_policyholder(**coverage)
        await update_mailbox(policyholder, enabled=True)
        delivery = read_json(await post_statement(api, policyholder.policy_number, items=items))

    async with run_worker(**NEW_KEY_ACTIVE) as api:
        await run_reencryption(api)

    async with run_worker(**OLD_KEY_REMOVED) as api:
        client = (await api.add_device(policyholder)).client
        account = read_json(await client.get("/account"))
        statement = read_json(await client.get(f"/statements/{delivery['id']}"))
    assert account.items() >= coverage.items()
    assert statement["items"][0]["reason"] == NOTE


async def test_second_reencryption_rewrites_nothing(run_worker, old_submission):
    async with run_worker(**NEW_KEY_ACTIVE) as api:
        await run_reencryption(api)

        assert set(await run_reencryption(api)) == {Outcome.SKIPPED}


@pytest.fixture
async def interrupted_reencryption(run_worker, old_submission):
    """A run that failed while it wrote its first file."""

    def fail_write(_encryptor):
        raise OSError("No space left on device")

    async with run_worker(**NEW_KEY_ACTIVE) as api:
        with pytest.MonkeyPatch.context() as monkeypatch:
            monkeypatch.setattr(reencryption.FileEncryptor, "finalize", fail_write)
            with pytest.raises(OSError, match="No space"):
                await run_reencryption(api)


async def test_interrupted_reencryption_keeps_the_old_key(start_worker, interrupted_reencryption):
    with pytest.raises(InstallationError, match="ENCRYPTION_FALLBACK_KEY"):
        await start_worker(**OLD_KEY_REMOVED)


async def test_interrupted_reencryption_resumes(
    run_worker, old_submission, interrupted_reencryption
):
    async with run_worker(**NEW_KEY_ACTIVE) as api:
        await run_reencryption(api)

    async with run_worker(**OLD_KEY_REMOVED) as api:
        assert await read_submission(api, *old_submission) == (NOTE, [JPEG, JPEG])


async def test_reencryption_keeps_a_concurrent_write(run_worker, old_submission, connection):
    policyholder, submission = old_submission
    blocking_query = (
        "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
    )
    async with run_worker(**NEW_KEY_ACTIVE) as api:
        new_note = api.state.cipher.encrypt_text("Changed", UUID(submission["id"]))
        async with connection.transaction():
            await connection.execute("UPDATE submissions SET encrypted_note = $1", new_note)
            task = asyncio.create_task(run_reencryption(api))
            await wait_until(lambda: connection.fetchval(blocking_query))
        await task

        assert await read_submission(api, policyholder, submission) == ("Changed", [JPEG, JPEG])


async def test_reencryption_reports_damaged_data_and_continues(
    run_worker, old_submission, connection, storage_directory
):
    await connection.execute("UPDATE submissions SET encrypted_note = 'damaged'")
    damaged_path = list_stored_files(storage_directory)[0]
    damaged_path.write_bytes(damaged_path.read_bytes()[:-1])

    async with run_worker(**NEW_KEY_ACTIVE) as api:
        outcomes = await run_reencryption(api)

    # The digest key, both file names and the intact file are rewritten.
    assert outcomes == {Outcome.UNREADABLE: 2, Outcome.REWRITTEN: 4}


async def test_reencryption_covers_a_file_that_no_row_references(run_worker):
    key = uuid4()
    async with run_worker() as api, api.state.storage.open_writer(key) as writer:
        await writer.write(b"orphan")

    async with run_worker(**NEW_KEY_ACTIVE) as api:
        await run_reencryption(api)

    async with run_worker(**OLD_KEY_REMOVED) as api, api.state.storage.open_reader(key) as chunks:
        assert await anext(chunks) == b"orphan"


@pytest.mark.settings(backoffice_fallback_api_key="the-fallback-api-key")
@pytest.mark.parametrize(
    ("api_key", "expected_status"),
    [(BACKOFFICE_API_KEY, 200), ("the-fallback-api-key", 200), ("another-api-key", 401), ("", 401)],
    ids=["primary", "fallback", "other", "none"],
)
async def test_back_office_accepts_both_configured_keys(api, api_key, expected_status):
    response = await api.create_client(api_key).get("/backoffice/letters")

    assert response.status_code == expected_status
