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
)


@pytest.fixture
async def rejected_submission(api, holder):
    submission = await create_submission(holder, [PDF])
    return read_json(await decide_submission(api, submission, REJECTED_DECISION))


async def update_submission(holder, submission, **changes):
    return read_json(await holder.client.patch(f"/submissions/{submission['id']}", json=changes))


async def find_duplicate(holder, content):
    body = {"sha256": hashlib.sha256(content).hexdigest()}
    return read_json(await holder.client.post("/submissions/duplicates", json=body))


async def test_list_shows_own_submissions_newest_first(holder, other_holder):
    older, newer = [await create_submission(holder) for _ in range(2)]
    await create_submission(other_holder)

    assert read_ids(await holder.client.get("/submissions")) == [newer["id"], older["id"]]


async def test_list_filters_by_status(holder, rejected_submission):
    await create_submission(holder)

    response = await holder.client.get("/submissions?status=rejected")

    assert read_ids(response) == [rejected_submission["id"]]


async def test_rejections_and_unposted_originals_need_attention(holder, rejected_submission):
    foreign_submission = await create_submission(holder, foreign=True)
    await create_submission(holder)

    response = await holder.client.get("/submissions?needsAttention=true")

    assert read_ids(response) == [foreign_submission["id"], rejected_submission["id"]]


async def test_received_foreign_invoice_still_needs_its_original(api, holder):
    submission = await create_submission(holder, foreign=True)

    await decide_submission(api, submission, RECEIVED_DECISION)

    assert (await get_submission(holder, submission))["needsAttention"] is True


async def test_posted_original_needs_no_attention(holder):
    submission = await create_submission(holder, foreign=True)

    updated = await update_submission(holder, submission, originalPosted=True)

    assert (updated["originalPosted"], updated["needsAttention"]) == (True, False)


async def test_dismissed_rejection_needs_no_attention(holder, rejected_submission):
    updated = await update_submission(holder, rejected_submission, dismissed=True)

    assert updated["needsAttention"] is False


async def test_early_dismissal_does_not_hide_a_rejection(api, holder):
    submission = await create_submission(holder)
    await update_submission(holder, submission, dismissed=True)

    await decide_submission(api, submission, REJECTED_DECISION)

    assert (await get_submission(holder, submission))["needsAttention"] is True


async def test_replaced_rejection_needs_no_attention(holder, rejected_submission):
    await create_submission(holder, replacesId=rejected_submission["id"])

    assert (await get_submission(holder, rejected_submission))["needsAttention"] is False


async def test_another_account_cannot_replace_a_rejection(
    holder, other_holder, rejected_submission
):
    await create_submission(other_holder, replacesId=rejected_submission["id"])

    assert (await get_submission(holder, rejected_submission))["needsAttention"] is True


async def test_file_index_past_the_end_is_not_found(holder):
    submission = await create_submission(holder)

    response = await holder.client.get(f"/submissions/{submission['id']}/files/1")

    assert read_error(response) == (404, "not_found")


async def test_duplicate_check_returns_the_latest_date(holder):
    await create_submission(holder, [PDF])
    latest = await create_submission(holder, [PDF])
    await create_submission(holder)

    assert await find_duplicate(holder, PDF) == {"sentAt": latest["sentAt"]}


@pytest.mark.usefixtures("rejected_submission")
async def test_duplicate_check_ignores_rejected_submissions(holder):
    assert await find_duplicate(holder, PDF) == {"sentAt": None}


async def test_duplicate_check_ignores_other_accounts(holder, other_holder):
    await create_submission(other_holder, [PDF])

    assert await find_duplicate(holder, PDF) == {"sentAt": None}
