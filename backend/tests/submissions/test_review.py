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
async def submission(policyholder):
    return await create_submission(policyholder, [PDF], note="Paid in cash")


async def list_ids(backoffice, **filters):
    return read_ids(await backoffice.get("/backoffice/submissions", params=filters))


async def test_queue_lists_sent_submissions_oldest_first(api, other_policyholder, submission):
    newer = await create_submission(other_policyholder)
    await decide_submission(api, await create_submission(other_policyholder), RECEIVED_DECISION)

    assert await list_ids(api.backoffice, status="sent") == [submission["id"], newer["id"]]


async def test_list_filters_by_policy_number(
    backoffice, policyholder, other_policyholder, submission
):
    await create_submission(other_policyholder)

    assert await list_ids(backoffice, policyNumber=policyholder.policy_number) == [submission["id"]]


async def test_list_finds_a_reference_as_typed(backoffice, policyholder, submission):
    await create_submission(policyholder)
    reference = submission["reference"].lower().replace("-", " ")

    assert await list_ids(backoffice, reference=reference) == [submission["id"]]


async def test_detail_has_the_policy_number_and_note(backoffice, policyholder, submission):
    detail = read_json(await backoffice.get(f"/backoffice/submissions/{submission['id']}"))

    assert (detail["policyNumber"], detail["note"]) == (policyholder.policy_number, "Paid in cash")


async def test_download_returns_the_uploaded_bytes(backoffice, submission):
    response = await backoffice.get(f"/backoffice/submissions/{submission['id']}/files/0")

    assert response.content == PDF


@pytest.mark.parametrize("decision", [RECEIVED_DECISION, REJECTED_DECISION])
async def test_decision_appears_in_the_history(api, policyholder, submission, decision):
    await decide_submission(api, submission, decision)

    detail = await get_submission(policyholder, submission)
    assert detail.items() >= decision.items()
    assert [change["status"] for change in detail["history"]] == ["sent", decision["status"]]


async def test_rejection_requires_a_reason(api, submission):
    response = await decide_submission(api, submission, {"status": "rejected"})

    assert read_error(response) == (422, "validation_failed")


async def test_repeated_decision_changes_nothing(api, submission):
    first_result = read_json(await decide_submission(api, submission, RECEIVED_DECISION))

    assert read_json(await decide_submission(api, submission, RECEIVED_DECISION)) == first_result


async def test_decision_is_final(api, submission):
    await decide_submission(api, submission, RECEIVED_DECISION)

    response = await decide_submission(api, submission, REJECTED_DECISION)

    assert read_error(response) == (409, "invalid_status_transition")
