import asyncio
from uuid import uuid4

import pytest

from tests.support.api import read_error, read_ids
from tests.support.submissions import (
    REJECTED_DECISION,
    create_submission,
    decide_submission,
    get_submission,
    update_submission,
    upload_submission,
)


async def test_replacement_is_linked_both_ways(policyholder, rejected_submission):
    replacement = await create_submission(policyholder, replacesId=rejected_submission["id"])

    replaced = await get_submission(policyholder, rejected_submission)

    assert replacement["replacesId"] == replaced["id"]
    assert replaced["replacedById"] == replacement["id"]


async def test_replaced_rejection_never_needs_attention(policyholder, rejected_submission):
    await create_submission(policyholder, replacesId=rejected_submission["id"])

    replaced = await update_submission(policyholder, rejected_submission, dismissed=False)

    assert replaced["needsAttention"] is False


async def test_second_replacement_is_refused(policyholder, rejected_submission):
    replacement = await create_submission(policyholder, replacesId=rejected_submission["id"])

    response = await upload_submission(policyholder, replacesId=rejected_submission["id"])

    assert read_error(response) == (409, "already_replaced")
    assert read_ids(await policyholder.client.get("/submissions")) == [
        replacement["id"],
        rejected_submission["id"],
    ]


async def test_only_one_concurrent_replacement_is_accepted(policyholder, rejected_submission):
    responses = await asyncio.gather(
        *(upload_submission(policyholder, replacesId=rejected_submission["id"]) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_concurrent_repeats_of_a_replacement_succeed(policyholder, rejected_submission):
    fields = {"id": str(uuid4()), "replacesId": rejected_submission["id"]}

    responses = await asyncio.gather(*(upload_submission(policyholder, **fields) for _ in range(3)))

    assert [response.status_code for response in responses] == [201, 201, 201]


async def test_another_account_cannot_replace_a_rejection(
    policyholder, other_policyholder, rejected_submission
):
    submission = await create_submission(other_policyholder, replacesId=rejected_submission["id"])

    assert submission["replacesId"] is None
    assert (await get_submission(policyholder, rejected_submission))["needsAttention"] is True


async def test_submission_that_is_not_rejected_is_not_replaced(policyholder):
    first = await create_submission(policyholder)

    second = await create_submission(policyholder, replacesId=first["id"])

    assert second["replacesId"] is None


@pytest.mark.parametrize("is_posted", [True, False])
async def test_replacement_keeps_the_posted_mark(api, policyholder, is_posted):
    submission = await create_submission(policyholder, foreign=True)
    await update_submission(policyholder, submission, originalPosted=is_posted)
    await decide_submission(api, submission, REJECTED_DECISION)

    replacement = await create_submission(policyholder, foreign=True, replacesId=submission["id"])

    assert replacement["originalPosted"] is is_posted
    assert replacement["needsAttention"] is not is_posted
