"""Requests without an access token that overlap an account's deletion."""

import asyncio

import pytest

from tests.support.api import read_error, read_json
from tests.support.mailbox import update_mailbox
from tests.support.servers import wait_until
from tests.support.statements import post_statement
from tests.support.submissions import create_submission
from tilia.account_deletion import service
from tilia.statements import posting

WAITING_QUERY = """SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'"""


@pytest.fixture
def start_blocked_request(connection):
    async def start_blocked_request(request):
        """Return the task of `request` once it waits for a database lock."""
        task = asyncio.create_task(request)
        await wait_until(lambda: connection.fetchval(WAITING_QUERY))
        return task

    return start_blocked_request


@pytest.fixture
def send_during_deletion(monkeypatch, delete_account, start_blocked_request):
    async def send_during_deletion(request):
        """Return the response to `request`, which finds the account but then loses the lock."""
        erase_account, tasks = service.erase_account, []

        async def start_request_and_erase_account(*arguments):
            tasks.append(await start_blocked_request(request))
            await erase_account(*arguments)

        monkeypatch.setattr(service, "erase_account", start_request_and_erase_account)
        assert (await delete_account()).status_code == 204
        return await tasks[0]

    return send_during_deletion


async def test_login_is_refused(api, policyholder, send_during_deletion):
    response = await send_during_deletion(api.log_in(policyholder.user_id))

    assert read_error(response) == (401, "invalid_credentials")


async def test_activation_is_refused(api, policyholder, send_during_deletion):
    letter = {"userId": policyholder.user_id, "activationCode": "ACDE-FHJK-MNPR"}

    response = await send_during_deletion(api.activate_account(letter))

    assert read_error(response) == (401, "invalid_activation_code")


async def test_registration_creates_a_new_account(api, policyholder, send_during_deletion):
    read_json(await send_during_deletion(api.register_account(policyholder.contract)))

    assert await api.get_account_status(policyholder.contract) == "lettered"


async def test_lock_finds_no_account(backoffice, policyholder, send_during_deletion):
    path = f"/backoffice/accounts/{policyholder.policy_number}"

    response = await send_during_deletion(backoffice.patch(path, json={"status": "locked"}))

    assert read_error(response) == (404, "not_found")


async def test_statement_goes_by_post(api, mailbox_policyholder, send_during_deletion):
    response = await send_during_deletion(post_statement(api, mailbox_policyholder.policy_number))

    assert read_json(response)["delivery"] == "post"


async def test_deletion_waits_for_a_postal_replacement(
    api, mailbox_policyholder, monkeypatch, delete_account, start_blocked_request
):
    policy_number = mailbox_policyholder.policy_number
    submission = await create_submission(mailbox_policyholder)
    items = [{"submissionId": submission["id"], "invoicedCents": 900, "reimbursedCents": 700}]
    statement = read_json(await post_statement(api, policy_number, items=items))
    await update_mailbox(mailbox_policyholder, enabled=False)
    replace_statement, deletions = posting.replace_statement, []

    async def start_deletion_and_replace_statement(*arguments):
        deletions.append(await start_blocked_request(delete_account()))
        return await replace_statement(*arguments)

    monkeypatch.setattr(posting, "replace_statement", start_deletion_and_replace_statement)

    response = await post_statement(api, policy_number, items=items, replacesId=statement["id"])

    assert (response.status_code, (await deletions[0]).status_code) == (201, 204)
