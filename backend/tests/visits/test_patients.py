import json
from datetime import date, datetime

import pytest

from tests.support.api import read_error, read_json
from tests.support.contracts import build_co_insured_person
from tests.support.database import dump_database
from tests.support.partner import SLOT
from tests.support.visits import COMPLETED_VISIT_FIELDS, get_visit, request_visit, run_visit_poll
from tilia.visits.patients import is_minor

BIRTH_DATE = f"{datetime.now().astimezone().year - 5}-12-20"
CHILD = {"givenName": "Mila", "surname": "Größer", "birthDate": BIRTH_DATE}
PERSONS = [
    build_co_insured_person(id="child", **CHILD),
    build_co_insured_person(id="ineligible", birthDate=BIRTH_DATE, telemedEligible=False),
    build_co_insured_person(id="adult-child", birthDate="2000-01-01"),
    build_co_insured_person(id="partner", birthDate="1984-01-01", relation="partner"),
]


@pytest.fixture
async def policyholder(api):
    return await api.create_policyholder(coInsuredPersons=PERSONS)


@pytest.fixture
async def visit(policyholder):
    return read_json(await request_visit(policyholder, patientId="child"))


@pytest.mark.parametrize(
    ("birth_date", "instant", "expected"),
    [
        ("2009-01-13", "2027-01-12T22:59:59Z", True),
        ("2009-01-13", "2027-01-12T23:00:00Z", False),
        ("2009-07-13", "2027-07-12T22:00:00Z", False),
        ("2008-02-29", "2026-02-28T22:59:59Z", True),
        ("2008-02-29", "2026-02-28T23:00:00Z", False),
    ],
)
def test_minority_ends_at_midnight_in_berlin(birth_date, instant, expected):
    assert is_minor(date.fromisoformat(birth_date), datetime.fromisoformat(instant)) is expected


@pytest.mark.usefixtures("visit")
async def test_partner_receives_the_child_without_its_id(partner):
    assert json.loads(partner.request_bodies[0])["patient"] == CHILD


@pytest.mark.usefixtures("visit")
async def test_consent_names_the_child(connection):
    assert await connection.fetchval("SELECT patient_id FROM visit_consents") == "child"


async def test_visit_and_prescription_name_the_child(policyholder, visit, prescription):
    patient = (await get_visit(policyholder, visit))["patient"]

    assert patient == prescription["patient"] == CHILD | {"id": "child"}


@pytest.mark.usefixtures("prescription")
async def test_name_of_the_child_is_encrypted(connection):
    assert b"Mila" not in await dump_database(connection)


@pytest.mark.parametrize("patient_id", ["ineligible", "adult-child", "partner", "unknown"])
async def test_anyone_but_an_eligible_minor_is_refused(policyholder, partner, patient_id):
    response = await request_visit(policyholder, patientId=patient_id)

    assert read_error(response) == (403, "telemed_not_eligible")
    assert partner.request_bodies == []


@pytest.mark.usefixtures("policyholder")
async def test_child_of_another_contract_is_refused(other_policyholder):
    response = await request_visit(other_policyholder, patientId="child")

    assert read_error(response) == (403, "telemed_not_eligible")


async def test_slot_after_the_18th_birthday_is_refused(policyholder):
    response = await request_visit(policyholder, patientId="child", mode="scheduled", slotAt=SLOT)

    assert read_error(response) == (403, "telemed_not_eligible")


async def test_visit_that_the_partner_moves_past_the_18th_birthday_is_cancelled(
    policyholder, visit, update_partner_visit
):
    await update_partner_visit({"slotAt": SLOT})
    await update_partner_visit({})

    assert (await get_visit(policyholder, visit))["cancellationReason"] == "patientOfAge"


@pytest.mark.usefixtures("visit")
@pytest.mark.parametrize(("patient_id", "expected_status"), [("child", 409), (None, 201)])
async def test_each_patient_has_one_visit_now(policyholder, patient_id, expected_status):
    assert (await request_visit(policyholder, patientId=patient_id)).status_code == expected_status


async def test_visit_continues_after_the_child_leaves_the_contract(
    app, api, policyholder, partner, visit
):
    await api.save_contract(policyholder.policy_number, coInsuredPersons=[])
    partner.visits[visit["id"]].update(COMPLETED_VISIT_FIELDS)

    await run_visit_poll(app)

    [prescription] = (await get_visit(policyholder, visit))["prescriptions"]
    assert prescription["patient"]["givenName"] == "Mila"
