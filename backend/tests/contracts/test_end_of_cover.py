import pytest

from tests.support.api import read_error, read_json

PAST_DATE = "2020-12-31"


@pytest.mark.parametrize(("day_offset", "expected_status"), [(1, 200), (0, 200), (-1, 403)])
async def test_registration_closes_after_the_last_day_in_berlin(
    api, connection, day_offset, expected_status
):
    query = "SELECT (now() AT TIME ZONE 'Europe/Berlin')::date + $1::integer"
    ends_on = await connection.fetchval(query, day_offset)
    contract = await api.save_contract(endsOn=ends_on.isoformat())

    assert (await api.register_account(contract)).status_code == expected_status


async def test_ended_contract_cannot_register(api):
    contract = await api.save_contract(endsOn=PAST_DATE)

    assert read_error(await api.register_account(contract)) == (403, "contract_ended")
    assert await api.list_letters(contract) == []


async def test_replacement_without_ends_on_keeps_the_end(api):
    await api.save_contract("KV-1", endsOn=PAST_DATE)

    contract = await api.save_contract("KV-1")

    assert contract["endsOn"] == PAST_DATE


async def test_null_ends_on_reopens_the_contract(api):
    await api.save_contract("KV-1", endsOn=PAST_DATE)

    contract = await api.save_contract("KV-1", endsOn=None)

    assert (await api.register_account(contract)).status_code == 200


async def test_account_reports_the_end(api, policyholder):
    await api.save_contract(policyholder.policy_number, endsOn=PAST_DATE)

    assert read_json(await policyholder.client.get("/account"))["endsOn"] == PAST_DATE


async def test_account_of_an_ended_contract_can_log_in(api, policyholder):
    await api.save_contract(policyholder.policy_number, endsOn=PAST_DATE)

    assert (await api.log_in(policyholder.user_id)).status_code == 200


async def test_account_of_an_ended_contract_can_be_recovered(api, policyholder):
    contract = await api.save_contract(policyholder.policy_number, endsOn=PAST_DATE)

    assert (await api.register_account(contract)).status_code == 200


async def test_ended_contract_is_not_eligible_for_visits(api, policyholder):
    await api.save_contract(policyholder.policy_number, endsOn=PAST_DATE)

    response = await policyholder.client.get("/visits/slots")

    assert read_error(response) == (403, "telemed_not_eligible")
