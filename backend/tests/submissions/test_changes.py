import asyncio
from uuid import UUID

from tests.support.api import read_json
from tests.support.events import record_event_types
from tests.support.statements import post_statement
from tests.support.submissions import (
    RECEIVED_DECISION,
    create_submission,
    decide_submission,
    update_submission,
)


async def fetch_changes(policyholder, previous_page=None, **params):
    if previous_page:
        params["cursor"] = previous_page["endCursor"]
    return read_json(await policyholder.client.get("/submissions/changes", params=params))


def list_ids(page):
    return [item["id"] for item in page["items"]]


async def test_first_request_returns_own_details(policyholder, other_policyholder):
    submission = await create_submission(policyholder, note="Paid in cash")
    await create_submission(other_policyholder)

    assert (await fetch_changes(policyholder))["items"] == [submission]


async def test_pages_continue_each_other(policyholder):
    ids = [(await create_submission(policyholder))["id"] for _ in range(3)]

    first_page = await fetch_changes(policyholder, limit=2)
    second_page = await fetch_changes(policyholder, first_page, limit=2)

    assert (list_ids(first_page), first_page["hasMore"]) == (ids[:2], True)
    assert (list_ids(second_page), second_page["hasMore"]) == (ids[2:], False)


async def test_cursor_survives_later_changes_of_its_submission(api, policyholder):
    submission = await create_submission(policyholder, foreign=True)
    page = await fetch_changes(policyholder)

    await update_submission(policyholder, submission, originalPosted=True)
    await decide_submission(api, submission, RECEIVED_DECISION)

    assert not (await fetch_changes(policyholder, page))["isRestart"]


async def test_list_restarts_after_a_restore_that_lost_a_decision(api, policyholder, connection):
    submission = await create_submission(policyholder, foreign=True)
    backup = await connection.fetchrow(
        "SELECT changed_at, earlier_change_times, id FROM submissions WHERE id = $1",
        UUID(submission["id"]),
    )
    await decide_submission(api, submission, RECEIVED_DECISION)
    page = await fetch_changes(policyholder)
    await connection.execute(
        "UPDATE submissions SET status = 'sent', decided_at = NULL, changed_at = $1,"
        " earlier_change_times = $2 WHERE id = $3",
        *backup,
    )

    restarted_page = await fetch_changes(policyholder, page)

    assert (restarted_page["isRestart"], restarted_page["items"]) == (True, [submission])


async def test_list_restarts_at_an_unknown_submission(policyholder, other_policyholder):
    submission = await create_submission(policyholder)
    await create_submission(other_policyholder)

    page = await fetch_changes(policyholder, await fetch_changes(other_policyholder))

    assert (page["isRestart"], page["items"]) == (True, [submission])


async def test_cursor_stays_without_a_change(policyholder):
    await create_submission(policyholder)
    page = await fetch_changes(policyholder)

    assert await fetch_changes(policyholder, page) == page | {"items": []}


async def test_decision_is_the_only_change(api, policyholder):
    submission, _ = [await create_submission(policyholder) for _ in range(2)]
    page = await fetch_changes(policyholder)

    await decide_submission(api, submission, RECEIVED_DECISION)

    [item] = (await fetch_changes(policyholder, page))["items"]
    assert (item["id"], item["status"]) == (submission["id"], "received")


async def test_posted_mark_is_a_change(policyholder):
    submission = await create_submission(policyholder, foreign=True)
    page = await fetch_changes(policyholder)

    updated = await update_submission(policyholder, submission, originalPosted=True)

    assert (await fetch_changes(policyholder, page))["items"] == [updated]


async def test_replacement_changes_both_submissions(policyholder, rejected_submission):
    page = await fetch_changes(policyholder)

    replacement = await create_submission(policyholder, replacesId=rejected_submission["id"])

    changed_ids = list_ids(await fetch_changes(policyholder, page))
    assert set(changed_ids) == {rejected_submission["id"], replacement["id"]}


async def test_statement_is_a_change(api, mailbox_policyholder):
    submission = await create_submission(mailbox_policyholder)
    page = await fetch_changes(mailbox_policyholder)
    items = [{"submissionId": submission["id"], "invoicedCents": 2734, "reimbursedCents": 2187}]

    await post_statement(api, mailbox_policyholder.policy_number, items=items)

    [item] = (await fetch_changes(mailbox_policyholder, page))["items"]
    assert item["reimbursement"]["reimbursedCents"] == 2187


async def test_change_is_listed_after_the_clock_is_set_back(api, policyholder, connection):
    first, second = [await create_submission(policyholder) for _ in range(2)]
    await connection.execute(
        "UPDATE submissions SET changed_at = now() + interval '1 day' WHERE id = $1",
        UUID(second["id"]),
    )
    page = await fetch_changes(policyholder)

    await decide_submission(api, first, RECEIVED_DECISION)

    assert list_ids(await fetch_changes(policyholder, page)) == [first["id"]]


async def test_cursor_skips_no_concurrent_change(api, policyholder):
    submissions = [await create_submission(policyholder) for _ in range(8)]
    page = await fetch_changes(policyholder)
    changed_ids = []

    decisions = asyncio.gather(
        *(decide_submission(api, submission, RECEIVED_DECISION) for submission in submissions)
    )
    is_final_request = False
    while not is_final_request:
        is_final_request = decisions.done()
        page = await fetch_changes(policyholder, page)
        changed_ids += list_ids(page)

    assert set(changed_ids) == {submission["id"] for submission in submissions}


async def test_other_phones_are_told_of_a_new_or_marked_submission(policyholder, connection):
    async with record_event_types(connection) as event_types:
        submission = await create_submission(policyholder, foreign=True)
        await update_submission(policyholder, submission, originalPosted=True)

    assert event_types == ["submissionSaved", "submissionSaved"]
