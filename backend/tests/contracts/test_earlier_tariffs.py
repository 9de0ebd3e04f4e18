from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from tests.support.api import build_contract, read_json
from tests.support.contracts import TARIFF, build_co_insured_person

FULL_TARIFF = TARIFF | {"coveragePercent": 100, "beihilfePercent": 0}
MISTYPED_TARIFF = FULL_TARIFF | {"coveragePercent": 10}
CHILD = build_co_insured_person(tariff=TARIFF)


async def list_earlier_tariffs(policyholder):
    return read_json(await policyholder.client.get("/account"))["earlierTariffs"]


@pytest.fixture
async def family(api):
    return await api.create_policyholder(tariff=TARIFF, coInsuredPersons=[CHILD])


@pytest.mark.parametrize(
    "change", [{"tariff": FULL_TARIFF}, {"coInsuredPersons": [CHILD | {"tariff": FULL_TARIFF}]}]
)
async def test_change_keeps_the_tariffs_until_today(api, family, change):
    await api.save_contract(family.policy_number, **change)

    assert await list_earlier_tariffs(family) == [
        {
            "tariff": TARIFF,
            "coInsuredPersons": [{"id": "P-03", "tariff": TARIFF}],
            "replacedOn": datetime.now(ZoneInfo("Europe/Berlin")).date().isoformat(),
        }
    ]


async def test_first_tariff_records_that_there_was_none(api, policyholder):
    await api.save_contract(policyholder.policy_number, tariff=TARIFF)

    assert [earlier["tariff"] for earlier in await list_earlier_tariffs(policyholder)] == [None]


async def test_change_before_the_registration_keeps_the_tariffs(api):
    number = (await api.save_contract(tariff=TARIFF))["policyNumber"]
    await api.save_contract(number, tariff=FULL_TARIFF)

    policyholder = await api.create_policyholder(policy_number=number)

    assert [earlier["tariff"] for earlier in await list_earlier_tariffs(policyholder)] == [TARIFF]


async def test_second_change_of_a_day_replaces_the_first(api, family):
    await api.save_contract(family.policy_number, tariff=MISTYPED_TARIFF)

    await api.save_contract(family.policy_number, tariff=FULL_TARIFF)

    assert [earlier["tariff"] for earlier in await list_earlier_tariffs(family)] == [TARIFF]


@pytest.mark.parametrize(
    ("tariff", "valid_from", "expected_history"),
    [
        (FULL_TARIFF, "2025-01-01", [(TARIFF, "2025-01-01")]),
        (FULL_TARIFF, "2024-07-01", [(TARIFF, "2024-07-01")]),
        (FULL_TARIFF, "2025-07-01", [(TARIFF, "2025-01-01"), (MISTYPED_TARIFF, "2025-07-01")]),
        (MISTYPED_TARIFF, "2024-07-01", [(TARIFF, "2024-07-01")]),
        (MISTYPED_TARIFF, "2025-01-01", [(TARIFF, "2025-01-01")]),
        (TARIFF, "2025-01-01", []),
    ],
)
async def test_valid_from_replaces_the_tariffs_since_that_day(
    api, family, tariff, valid_from, expected_history
):
    number = family.policy_number
    await api.save_contract(number, tariff=MISTYPED_TARIFF, tariffsValidFrom="2025-01-01")

    await api.save_contract(number, tariff=tariff, tariffsValidFrom=valid_from)

    history = await list_earlier_tariffs(family)
    assert [(earlier["tariff"], earlier["replacedOn"]) for earlier in history] == expected_history


async def test_valid_from_rejects_a_future_day(api, family):
    body = build_contract(tariff=FULL_TARIFF, tariffsValidFrom="2199-01-01")

    response = await api.backoffice.put(f"/backoffice/contracts/{family.policy_number}", json=body)

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


async def test_change_of_other_fields_keeps_nothing(api, family):
    await api.save_contract(family.policy_number, coInsuredPersons=[CHILD | {"surname": "Koch"}])

    assert await list_earlier_tariffs(family) == []
