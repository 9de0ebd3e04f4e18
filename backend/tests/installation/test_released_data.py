"""`release_1_0_0` holds the rows and files that version 1.0.0 wrote through its API."""

import json
import shutil
import sys
from base64 import b64encode
from hashlib import sha256
from pathlib import Path

import anyio
import asyncpg
import pytest

from tests.support.api import read_json
from tests.support.database import create_temporary_database, upgrade_database
from tests.support.documents import list_stored_files
from tests.support.environment import OTHER_ENCRYPTION_KEY, build_process_environment
from tests.support.mailbox import confirm_email
from tests.support.statements import post_statement
from tilia.installation.checks import InstallationError
from tilia.mailbox.delivery import deliver_emails

FIXTURE_DIRECTORY = Path(__file__).parent / "release_1_0_0"
EXPECTED = json.loads((FIXTURE_DIRECTORY / "expected.json").read_text())
ROWS = (FIXTURE_DIRECTORY / "rows.sql").read_text(encoding="utf-8")
ATTACHMENT_ID = "00000000-0000-4000-8000-000000000001"
RELEASE_KEY = b64encode(bytes(range(32))).decode()


@pytest.fixture(scope="module")
async def template_url():
    async with create_temporary_database() as url:
        await upgrade_database(url, "0007")
        connection = await asyncpg.connect(url)
        await connection.execute(ROWS)
        await connection.close()
        await upgrade_database(url, "head")
        yield url


@pytest.fixture
async def setting_values(setting_values, template_url, storage_directory):
    shutil.copytree(FIXTURE_DIRECTORY / "storage", storage_directory, dirs_exist_ok=True)
    async with create_temporary_database(template_url) as url:
        yield setting_values | {"database_url": url, "encryption_key": RELEASE_KEY}


async def run_reencrypt_command(setting_values):
    await anyio.run_process(
        [sys.executable, "-m", "tilia.reencrypt"],
        env=build_process_environment(setting_values),
        stderr=None,
    )


async def create_signed_in_client(api):
    return api.create_client(read_json(await api.log_in(EXPECTED["userId"]))["accessToken"])


async def read_all_data(api, smtp_server):
    """Use each encrypted column, each kind of file and each kind of digest."""
    client = await create_signed_in_client(api)
    submission_path = f"/submissions/{EXPECTED['submissionId']}"
    submission = read_json(await client.get(submission_path))
    page = await client.get(f"{submission_path}/files/0")
    duplicate = await client.post(
        "/submissions/duplicates", json={"sha256": EXPECTED["pageSha256"]}
    )
    statement = await client.get(f"/statements/{EXPECTED['statementId']}/file")
    visit = read_json(await client.get(f"/visits/{EXPECTED['visitId']}"))
    [prescription] = read_json(await client.get("/prescriptions"))["items"]
    [letter] = read_json(await api.backoffice.get("/backoffice/letters"))["items"]
    await deliver_emails(api.state.database, api.state.cipher, api.state.settings)
    [message] = smtp_server.pop_messages()
    await confirm_email(client, message)
    return {
        "note": submission["note"],
        "file_name": submission["files"][0]["name"],
        "page": sha256(page.content).hexdigest(),
        "is_duplicate": read_json(duplicate)["sentAt"] is not None,
        "statement": sha256(statement.content).hexdigest(),
        "visit": (visit["symptoms"], visit["summary"]),
        "medication": prescription["medication"],
        "blob": (await client.get("/sync/blob")).content,
        "attachment": (await client.get(f"/sync/attachments/{ATTACHMENT_ID}")).content,
        "activation_code": letter["activationCode"],
        "is_activated": (await api.activate_account(letter)).is_success,
        "email": read_json(await client.get("/mailbox"))["email"],
    }


EXPECTED_DATA = {
    "note": "Röntgen, linke Hand",
    "file_name": "Rechnung.jpg",
    "page": EXPECTED["pageSha256"],
    "is_duplicate": True,
    "statement": EXPECTED["statementSha256"],
    "visit": ("Sore throat", "Viral infection"),
    "medication": "Ibuprofen",
    "blob": b"sync blob",
    "attachment": b"sync attachment",
    "activation_code": EXPECTED["letter"]["activationCode"],
    "is_activated": True,
    "email": "new@example.org",
}


async def test_data_opens_without_manual_steps(run_worker, smtp_server):
    async with run_worker() as api:
        assert await read_all_data(api, smtp_server) == EXPECTED_DATA


async def test_released_submission_is_listed_as_a_change(run_worker):
    async with run_worker() as api:
        client = await create_signed_in_client(api)

        changes = read_json(await client.get("/submissions/changes"))

        assert [item["id"] for item in changes["items"]] == [EXPECTED["submissionId"]]


async def test_released_statement_can_be_replaced(run_worker):
    async with run_worker() as api:
        client = await create_signed_in_client(api)
        policy_number = read_json(await client.get("/account"))["policyNumber"]

        read_json(await post_statement(api, policy_number, replacesId=EXPECTED["statementId"]))

        assert read_json(await client.get(f"/statements/{EXPECTED['statementId']}"))["replaced"]


async def test_data_opens_under_the_new_key_alone_after_a_rotation(
    start_worker, run_worker, setting_values, smtp_server
):
    await start_worker()

    await run_reencrypt_command(
        setting_values
        | {"encryption_key": OTHER_ENCRYPTION_KEY, "encryption_fallback_key": RELEASE_KEY}
    )

    async with run_worker(encryption_key=OTHER_ENCRYPTION_KEY) as api:
        assert await read_all_data(api, smtp_server) == EXPECTED_DATA


@pytest.mark.parametrize("fallback_key", [None, RELEASE_KEY], ids=["alone", "with_fallback"])
async def test_first_start_refuses_another_key(start_worker, fallback_key):
    with pytest.raises(InstallationError, match="ENCRYPTION_KEY decrypts only 0"):
        await start_worker(
            encryption_key=OTHER_ENCRYPTION_KEY, encryption_fallback_key=fallback_key
        )


async def test_first_start_refuses_an_empty_mount_point(start_worker, tmp_path_factory):
    with pytest.raises(InstallationError, match="STORAGE_DIRECTORY"):
        await start_worker(storage_directory=tmp_path_factory.mktemp("mount"))


async def test_correct_key_starts_after_a_refused_first_start(
    start_worker, run_worker, smtp_server
):
    with pytest.raises(InstallationError):
        await start_worker(encryption_key=OTHER_ENCRYPTION_KEY)

    async with run_worker() as api:
        assert await read_all_data(api, smtp_server) == EXPECTED_DATA


async def test_first_start_tolerates_a_damaged_file(run_worker, storage_directory):
    list_stored_files(storage_directory)[0].write_bytes(b"damaged")

    async with run_worker() as api:
        assert (await api.log_in(EXPECTED["userId"])).is_success
