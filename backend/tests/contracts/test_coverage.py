import pytest

from tests.support.api import build_contract, read_error, read_json
from tests.support.contracts import TARIFF, build_co_insured_person
from tests.support.database import dump_database
from tests.support.events import record_event_types

CHILD = build_co_insured_person(tariff=TARIFF)
COVERAGE = {"tariff": TARIFF, "coInsuredPersons": [CHILD]}
NO_COVERAGE = {"tariff": None, "coInsuredPersons": []}


async def get_coverage(policyholder):
    account = read_json(await policyholder.client.get("/account"))
    return {name: account[name] for name in COVERAGE}


@pytest.fixture
async def family(api):
    return await api.create_policyholder(**COVERAGE)


async def test_contract_has_no_coverage_by_default(policyholder):
    assert await get_coverage(policyholder) == NO_COVERAGE


async def test_coverage_appears_in_the_account(family):
    assert await get_coverage(family) == COVERAGE


async def test_request_without_the_fields_keeps_them(api, family):
    contract = await api.save_contract(family.policy_number, city="Leipzig")

    assert contract.items() >= COVERAGE.items()


@pytest.mark.parametrize(
    ("name", "value"), [("tariff", None), ("coInsuredPersons", []), ("coInsuredPersons", None)]
)
async def test_empty_field_removes_only_its_own_value(api, family, name, value):
    await api.save_contract(family.policy_number, **{name: value})

    assert await get_coverage(family) == COVERAGE | {name: NO_COVERAGE[name]}


async def test_omitted_tariff_amounts_are_zero(api):
    tariff = {"name": "Komfort", "coveragePercent": 100}

    contract = await api.save_contract(tariff=tariff)

    zeros = {"beihilfePercent": 0, "deductibleCents": 0, "premiumRefundCents": 0}
    assert contract["tariff"] == tariff | zeros


async def test_kept_persons_lose_online_visits_with_the_full_contract(api, family):
    contract = await api.save_contract(family.policy_number, contractType="supplementary")

    assert contract["coInsuredPersons"] == [CHILD | {"telemedEligible": False}]


@pytest.mark.parametrize(
    "overrides",
    [
        {"tariff": TARIFF | {"coveragePercent": 31}},
        {"tariff": TARIFF | {"coveragePercent": 0.3}},
        {"tariff": TARIFF | {"deductibleCents": -1}},
        {"coInsuredPersons": [CHILD, CHILD]},
        {"coInsuredPersons": [CHILD | {"id": " "}]},
        {"coInsuredPersons": [CHILD | {"relation": "self"}]},
        {"coInsuredPersons": [CHILD | {"id": str(index)} for index in range(31)]},
        {"coInsuredPersons": [CHILD], "contractType": "supplementary"},
    ],
)
async def test_invalid_coverage_is_refused(backoffice, overrides):
    response = await backoffice.put("/backoffice/contracts/KV1", json=build_contract(**overrides))

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("text", [CHILD["givenName"], TARIFF["name"]])
async def test_coverage_is_encrypted_at_rest(connection, family, text):
    assert text.encode() not in await dump_database(connection)


async def test_unreadable_persons_do_not_fail_the_account(connection, family):
    await connection.execute("UPDATE contracts SET encrypted_co_insured_persons = 'damaged'")

    assert await get_coverage(family) == COVERAGE | {"coInsuredPersons": []}


async def test_saved_contract_publishes_an_event(api, connection, policyholder):
    async with record_event_types(connection) as event_types:
        await api.save_contract(policyholder.policy_number, **COVERAGE)

    assert event_types == ["contractUpdated"]
