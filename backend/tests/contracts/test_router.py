import pytest

from tests.support.api import build_contract, read_error, read_json


async def test_updated_contract_appears_in_the_account(api, policyholder):
    await api.save_contract(policyholder.policy_number, city="Leipzig")

    assert read_json(await policyholder.client.get("/account"))["city"] == "Leipzig"


async def test_policy_number_identifies_the_contract_in_any_grouping(api, policyholder):
    await api.save_contract(policyholder.policy_number.replace("-", " ").lower(), city="Leipzig")

    assert read_json(await policyholder.client.get("/account"))["city"] == "Leipzig"


@pytest.mark.parametrize(
    "overrides",
    [
        {"contractType": "supplementary", "telemedEligible": True},
        {"contractType": "abroadOnly", "telemedEligible": True},
        {"surname": " "},
        {"city": "Dres\0den"},
        {"birthDate": 0},
    ],
)
async def test_invalid_contract_is_refused(backoffice, overrides):
    response = await backoffice.put("/backoffice/contracts/KV1", json=build_contract(**overrides))

    assert read_error(response) == (422, "validation_failed")


async def test_saved_contract_can_be_read(api):
    contract = await api.save_contract("KV-1")

    assert read_json(await api.backoffice.get("/backoffice/contracts/kv1")) == contract


@pytest.mark.parametrize("path_segment", ["KV%2F4821", "KV/4821"])
async def test_policy_number_keeps_its_slash(api, path_segment):
    assert (await api.save_contract(path_segment))["policyNumber"] == "KV/4821"
