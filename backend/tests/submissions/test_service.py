import hashlib

import pytest

from tests.support.api import read_error, read_ids, read_json
from tests.support.documents import PDF
from tests.support.submissions import (
    RECEIVED_DECISION,
    REJECTED_DECISION,
    create_submission,
    decide_submission,
    get_submission,
    update_submission,
)


async def find_duplicate(policyholder, content):
    body = {"sha256": hashlib.sha256(content).hexdigest()}
    return read_json(await policyholder.client.post("/submissions/duplicates", json=body))


async def test_list_shows_own_submissions_newest_first(policyholder, other_policyholder):
    older, newer = [await create_submission(policyholder) for _ in range(2)]
    await create_submission(other_policyholder)

    assert read_ids(await policyholder.client.get("/submissions")) == [newer["id"], older["id"]]


async def test_list_filters_by_status(policyholder, rejected_submission):
    await create_submission(policyholder)

    response = await policyholder.client.get("/submissions?status=rejected")

    assert read_ids(response) == [rejected_submission["id"]]


async def test_rejections_and_unposted_originals_need_attention(policyholder, rejected_submission):
    foreign_submission = await create_submission(policyholder, foreign=True)
    await create_submission(policyholder)

    response = await policyholder.client.get("/submissions?needsAttention=true")

    assert read_ids(response) == [foreign_submission["id"], rejected_submission["id"]]


async def test_received_foreign_invoice_still_needs_its_original(api, policyholder):
    submission = await create_submission(policyholder, foreign=True)

    await decide_submission(api, submission, RECEIVED_DECISION)

    assert (await get_submission(policyholder, submission))["needsAttention"] is True


async def test_posted_original_needs_no_attention(policyholder):
    submission = await create_submission(policyholder, foreign=True)

    updated = await update_submission(policyholder, submission, originalPosted=True)

    assert (updated["originalPosted"], updated["needsAttention"]) == (True, False)


async def test_dismissed_rejection_needs_no_attention(policyholder, rejected_submission):
    updated = await update_submission(policyholder, rejected_submission, dismissed=True)

    assert updated["needsAttention"] is False


async def test_early_dismissal_does_not_hide_a_rejection(api, policyholder):
    submission = await create_submission(policyholder)
    await update_submission(policyholder, submission, dismissed=True)

    await decide_submission(api, submission, REJECTED_DECISION)

    assert (await get_submission(policyholder, submission))["needsAttention"] is True


async def test_file_index_past_the_end_is_not_found(policyholder):
    submission = await create_submission(policyholder)

    response = await policyholder.client.get(f"/submissions/{submission['id']}/files/1")

    assert read_error(response) == (404, "not_found")


async def test_duplicate_check_returns_the_latest_date(policyholder):
    await create_submission(policyholder, [PDF])
    latest = await create_submission(policyholder, [PDF])
    await create_submission(policyholder)

    assert await find_duplicate(policyholder, PDF) == {"sentAt": latest["sentAt"]}


@pytest.mark.usefixtures("rejected_submission")
async def test_duplicate_check_ignores_rejected_submissions(policyholder):
    assert await find_duplicate(policyholder, PDF) == {"sentAt": None}


async def test_duplicate_check_ignores_other_accounts(policyholder, other_policyholder):
    await create_submission(other_policyholder, [PDF])

    assert await find_duplicate(policyholder, PDF) == {"sentAt": None}
