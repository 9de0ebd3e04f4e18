import pytest

from tests.support.api import read_json
from tests.support.contracts import TARIFF, build_co_insured_person
from tests.support.submissions import create_submission

FULL_TARIFF = TARIFF | {"coveragePercent": 100, "beihilfePercent": 0}
CHILD = build_co_insured_person(tariff=TARIFF)


async def list_earlier_tariffs(policyholder):
    return read_json(await policyholder.client.get("/account"))["earlierTariffs"]


@pytest.fixture
async def family(api):
    return await api.create_policyholder(tariff=TARIFF, coInsuredPersons=[CHILD])


@pytest.mark.parametrize(
    "change", [{"tariff": FULL_TARIFF}, {"coInsuredPersons": [CHILD | {"tariff": FULL_TARIFF}]}]
)
async def test_change_keeps_the_tariffs_of_a_submission(api, family, change):
    submission = await create_submission(family)

    await api.save_contract(family.policy_number, **change)

    [earlier] = await list_earlier_tariffs(family)
    assert earlier.pop("replacedAt") > submission["sentAt"]
    assert earlier == {"tariff": TARIFF, "coInsuredPersons": [{"id": "P-03", "tariff": TARIFF}]}


async def test_first_tariff_records_that_a_submission_had_none(api, policyholder):
    await create_submission(policyholder)

    await api.save_contract(policyholder.policy_number, tariff=TARIFF)

    assert [earlier["tariff"] for earlier in await list_earlier_tariffs(policyholder)] == [None]


async def test_tariff_without_a_submission_is_not_kept(api, family):
    await create_submission(family)
    await api.save_contract(family.policy_number, tariff=FULL_TARIFF)

    await api.save_contract(family.policy_number, tariff=None)

    assert [earlier["tariff"] for earlier in await list_earlier_tariffs(family)] == [TARIFF]


async def test_change_of_other_fields_keeps_nothing(api, family):
    await create_submission(family)

    await api.save_contract(family.policy_number, coInsuredPersons=[CHILD | {"surname": "Koch"}])

    assert await list_earlier_tariffs(family) == []
