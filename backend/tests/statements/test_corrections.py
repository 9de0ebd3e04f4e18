import asyncio
import random
from uuid import uuid4

import pytest

from tests.support.api import read_error, read_json
from tests.support.database import dump_database
from tests.support.documents import PDF
from tests.support.events import record_event_types
from tests.support.mailbox import update_mailbox
from tests.support.statements import post_statement
from tests.support.submissions import get_submission

REASON = "Tooth whitening is not part of your tariff."


@pytest.fixture
def send_item(api, mailbox_policyholder, submission):
    async def send_item(invoiced_cents, reimbursed_cents, reason=None, **fields):
        """Post a statement with one item for `submission`, and return the response."""
        item = {
            "submissionId": submission["id"],
            "invoicedCents": invoiced_cents,
            "reimbursedCents": reimbursed_cents,
            "reason": reason,
        }
        return await post_statement(api, mailbox_policyholder.policy_number, items=[item], **fields)

    return send_item


@pytest.fixture
def post_item(send_item):
    async def post_item(*arguments, **fields):
        return read_json(await send_item(*arguments, **fields))["id"]

    return post_item


async def get_totals(policyholder, submission):
    reimbursement = (await get_submission(policyholder, submission))["reimbursement"]
    return reimbursement and (reimbursement["invoicedCents"], reimbursement["reimbursedCents"])


async def get_statement(policyholder, statement_id):
    return read_json(await policyholder.client.get(f"/statements/{statement_id}"))


async def get_summary(policyholder):
    return read_json(await policyholder.client.get("/statements/summary"))


@pytest.mark.parametrize(("adjustment_cents", "expected_cents"), [(547, 2734), (-187, 2000)])
async def test_adjustment_changes_only_the_reimbursed_amount(
    policyholder, submission, post_item, adjustment_cents, expected_cents
):
    await post_item(2734, 2187)

    await post_item(0, adjustment_cents)

    [year] = (await get_summary(policyholder))["years"]
    assert await get_totals(policyholder, submission) == (2734, expected_cents)
    assert (year["invoicedCents"], year["reimbursedCents"]) == (2734, expected_cents)


@pytest.mark.parametrize("adjustment_cents", [548, -2188])
async def test_adjustment_cannot_leave_the_invoiced_range(
    policyholder, submission, post_item, send_item, adjustment_cents
):
    await post_item(2734, 2187)

    response = await send_item(0, adjustment_cents)

    assert read_error(response) == (422, "reimbursement_out_of_range")
    assert await get_totals(policyholder, submission) == (2734, 2187)


async def test_reclaim_can_follow_a_statement_that_went_by_post(
    policyholder, submission, post_item
):
    await update_mailbox(policyholder, enabled=False)
    await post_item(2734, 2187)
    await update_mailbox(policyholder, enabled=True)

    await post_item(0, -187)

    assert await get_totals(policyholder, submission) == (0, -187)


async def test_submission_lists_its_payments_by_issue_date(policyholder, submission, post_item):
    later_id = await post_item(0, 547, issuedAt="2027-01-11")
    earlier_id = await post_item(2734, 2187, REASON, issuedAt="2027-01-04")

    items = (await get_submission(policyholder, submission))["reimbursement"]["items"]

    assert [(item["statementId"], item["issuedAt"], item["reason"]) for item in items] == [
        (earlier_id, "2027-01-04", REASON),
        (later_id, "2027-01-11", None),
    ]


async def test_statement_lists_its_items(policyholder, submission, post_item):
    statement = await get_statement(policyholder, await post_item(62000, 15000, REASON))

    assert statement["items"] == [
        {
            "submissionId": submission["id"],
            "reference": submission["reference"],
            "invoicedCents": 62000,
            "reimbursedCents": 15000,
            "reason": REASON,
        }
    ]


async def test_reason_is_encrypted_at_rest(connection, post_item):
    await post_item(62000, 15000, REASON)

    assert REASON.encode() not in await dump_database(connection)


async def test_unreadable_reason_keeps_the_amounts(connection, policyholder, submission, post_item):
    await post_item(62000, 15000, REASON)

    await connection.execute("UPDATE reimbursement_items SET encrypted_reason = 'damaged'")

    assert await get_totals(policyholder, submission) == (62000, 15000)


async def test_replaced_statement_counts_nowhere(policyholder, submission, post_item):
    await post_item(10000, 8000, replacesId=await post_item(10000, 9000))

    summary = await get_summary(policyholder)
    [year] = summary["years"]
    assert await get_totals(policyholder, submission) == (10000, 8000)
    assert (year["invoicedCents"], year["reimbursedCents"]) == (10000, 8000)
    assert summary["unreadCount"] == 1


async def test_replaced_statement_is_marked_in_the_list(policyholder, post_item):
    await post_item(10000, 8000, replacesId=await post_item(10000, 9000))

    statements = read_json(await policyholder.client.get("/statements"))["items"]
    assert [statement["replaced"] for statement in statements] == [False, True]


async def test_replaced_statement_keeps_its_file(policyholder, post_item):
    original_id = await post_item(10000, 9000)

    await post_item(10000, 8000, replacesId=original_id)

    assert (await policyholder.client.get(f"/statements/{original_id}/file")).content == PDF


async def test_replacement_is_linked_both_ways(policyholder, post_item):
    original_id = await post_item(10000, 9000)

    replacement_id = await post_item(10000, 8000, replacesId=original_id)

    assert (await get_statement(policyholder, original_id))["replacedById"] == replacement_id
    assert (await get_statement(policyholder, replacement_id))["replacesId"] == original_id


async def test_replacement_without_the_item_is_a_change_of_its_submission(
    policyholder, post_item, create_statement
):
    original_id = await post_item(10000, 9000)
    cursor = read_json(await policyholder.client.get("/submissions/changes"))["endCursor"]

    await create_statement(replacesId=original_id)

    response = await policyholder.client.get("/submissions/changes", params={"cursor": cursor})
    assert [item["reimbursement"] for item in read_json(response)["items"]] == [None]


async def test_repeated_replacement_returns_the_first_response(post_item):
    fields = {"id": str(uuid4()), "replacesId": await post_item(10000, 9000)}
    await post_item(10000, 8000, **fields)

    assert await post_item(10000, 8000, **fields) == fields["id"]


async def test_only_one_of_concurrent_replacements_is_accepted(post_item, send_item):
    original_id = await post_item(10000, 9000)

    responses = await asyncio.gather(
        *(send_item(10000, 8000, replacesId=original_id) for _ in range(2))
    )

    [refusal] = [response for response in responses if response.is_error]
    assert read_error(refusal) == (409, "already_replaced")


async def test_statement_of_another_contract_cannot_be_replaced(api, other_policyholder, send_item):
    other = read_json(await post_statement(api, other_policyholder.policy_number))

    assert read_error(await send_item(1, 1, replacesId=other["id"])) == (422, "unknown_statement")


async def test_statement_cannot_replace_itself(send_item):
    statement_id = str(uuid4())

    response = await send_item(1, 1, id=statement_id, replacesId=statement_id)

    assert read_error(response) == (422, "validation_failed")


async def test_replacement_by_post_marks_the_original(policyholder, submission, post_item):
    original_id = await post_item(10000, 9000)
    await update_mailbox(policyholder, enabled=False)

    await post_item(10000, 8000, replacesId=original_id)

    original = await get_statement(policyholder, original_id)
    assert (original["replaced"], original["replacedById"]) == (True, None)
    assert await get_totals(policyholder, submission) is None


async def test_statement_by_post_is_counted_without_amounts(policyholder, submission, post_item):
    await update_mailbox(policyholder, enabled=False)

    await post_item(10000, 9000, issuedAt="2026-12-30")

    [year] = (await get_summary(policyholder))["years"]
    assert year.items() >= {"year": 2026, "postalCount": 1, "reimbursedCents": 0}.items()
    assert (await get_submission(policyholder, submission))["postalStatementOn"] == "2026-12-30"


async def test_replaced_statement_by_post_is_not_counted(policyholder, submission, post_item):
    await update_mailbox(policyholder, enabled=False)
    original_id = await post_item(10000, 9000)
    await update_mailbox(policyholder, enabled=True)

    await post_item(10000, 8000, replacesId=original_id)

    assert [year["postalCount"] for year in (await get_summary(policyholder))["years"]] == [0]
    assert (await get_submission(policyholder, submission))["postalStatementOn"] is None


async def test_statement_by_post_publishes_an_event(policyholder, connection, post_item):
    await update_mailbox(policyholder, enabled=False)

    async with record_event_types(connection) as event_types:
        await post_item(10000, 9000)

    assert event_types == ["reimbursementsUpdated"]


async def test_summary_lists_the_current_items_without_a_submission(
    policyholder, submission, create_statement
):
    item = {"invoicedCents": 1000, "reimbursedCents": 300}
    original = await create_statement(items=[item])
    items = [item, item | {"submissionId": submission["id"]}, item]

    replacement = await create_statement(items=items, replacesId=original["id"])

    assert (await get_summary(policyholder))["unlinkedItems"] == [
        {
            "statementId": replacement["id"],
            "issuedAt": "2027-01-11",
            "itemIndex": index,
            **item,
        }
        for index in (0, 2)
    ]


@pytest.mark.parametrize("seed", range(3))
async def test_yearly_totals_equal_the_submission_after_any_corrections(
    policyholder, submission, post_item, send_item, seed
):
    generator = random.Random(seed)
    statement_ids = [await post_item(10_000, 5_000)]

    # The refused ones among these must leave no trace either.
    for _ in range(8):
        amounts = generator.choice([(10_000, 5_000), (0, 3_000), (0, -3_000)])
        fields = generator.choice([{}, {"replacesId": generator.choice(statement_ids)}])
        response = await send_item(*amounts, **fields)
        if response.is_success:
            statement_ids.append(response.json()["id"])

    [year] = (await get_summary(policyholder))["years"]
    totals = (year["invoicedCents"], year["reimbursedCents"])
    assert totals == await get_totals(policyholder, submission)
