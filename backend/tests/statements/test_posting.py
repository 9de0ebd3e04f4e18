import asyncio
from uuid import uuid4

import pytest

from tests.support.api import read_error, read_ids, read_json
from tests.support.documents import JPEG, PDF, list_stored_files
from tests.support.mailbox import update_mailbox
from tests.support.statements import post_statement
from tests.support.submissions import create_submission


async def test_statement_arrives_unread_in_an_enabled_mailbox(policyholder, create_statement):
    result = await create_statement()

    [statement] = read_json(await policyholder.client.get("/statements"))["items"]
    assert result == {"id": statement["id"], "delivery": "mailbox"}
    assert statement["read"] is False


async def test_disabled_mailbox_keeps_only_earlier_statements(policyholder, create_statement):
    earlier = await create_statement()
    await update_mailbox(policyholder, enabled=False)

    result = await create_statement()

    assert result["delivery"] == "post"
    assert read_ids(await policyholder.client.get("/statements")) == [earlier["id"]]


async def test_statement_for_an_unregistered_contract_is_not_stored(api, storage_directory):
    contract = await api.save_contract()

    result = read_json(await post_statement(api, contract["policyNumber"]))

    assert result["delivery"] == "post"
    assert list_stored_files(storage_directory) == []


async def test_statement_for_a_locked_account_goes_by_post(api, policyholder, create_statement):
    await api.set_account_status(policyholder.contract, "locked")

    assert (await create_statement())["delivery"] == "post"


async def test_unknown_policy_number_is_not_found(api):
    assert read_error(await post_statement(api, "KV-0")) == (404, "not_found")


async def test_repeated_id_creates_one_statement_and_notice(
    policyholder, create_statement, flush_outbox
):
    statement_id = str(uuid4())

    await asyncio.gather(*(create_statement(id=statement_id) for _ in range(3)))

    assert read_ids(await policyholder.client.get("/statements")) == [statement_id]
    assert len(await flush_outbox()) == 1


@pytest.mark.parametrize("is_enabled", [True, False])
async def test_repeated_id_returns_the_first_response(policyholder, create_statement, is_enabled):
    await update_mailbox(policyholder, enabled=is_enabled)
    first_result = await create_statement()
    await update_mailbox(policyholder, enabled=not is_enabled)

    assert await create_statement(id=first_result["id"]) == first_result


async def test_id_cannot_be_reused_for_another_policy(api, other_policyholder, create_statement):
    statement = await create_statement()

    response = await post_statement(api, other_policyholder.policy_number, id=statement["id"])

    assert read_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("options", "expected_code"),
    [
        ({"content": JPEG}, "unsupported_file_type"),
        ({"content": PDF[:-30]}, "pdf_damaged"),
        ({"issuedAt": "0001-01-01"}, "validation_failed"),
        ({"issuedAt": "9999-12-31"}, "validation_failed"),
        ({"reimbursementItems": "["}, "validation_failed"),
        ({"items": [{"invoicedCents": 1, "reimbursedCents": 2}]}, "validation_failed"),
        ({"items": [{"invoicedCents": 0, "reimbursedCents": 2}]}, "validation_failed"),
        ({"items": [{"invoicedCents": 1, "reimbursedCents": -1}]}, "validation_failed"),
        ({"replacesId": "8c5d1f0a-3b72-4e69-9f14-a60e2d7b5c83"}, "unknown_statement"),
        ({"items": [{"invoicedCents": 18.5, "reimbursedCents": 0}]}, "validation_failed"),
    ],
)
async def test_invalid_statement_is_refused(api, policyholder, options, expected_code):
    response = await post_statement(api, policyholder.policy_number, **options)

    assert read_error(response) == (422, expected_code)


async def test_item_cannot_link_a_submission_of_another_account(
    api, policyholder, other_policyholder
):
    submission = await create_submission(other_policyholder)
    items = [{"invoicedCents": 100, "reimbursedCents": 80, "submissionId": submission["id"]}]

    response = await post_statement(api, policyholder.policy_number, items=items)

    assert read_error(response) == (422, "unknown_submission")
