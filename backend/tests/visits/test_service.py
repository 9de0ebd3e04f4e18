import asyncio
import json
from uuid import uuid4

import pytest

from tests.support.api import read_error, read_ids, read_json
from tests.support.partner import SLOT
from tests.support.servers import wait_until
from tests.support.visits import IN_CALL_VISIT_FIELDS, cancel_visit, request_visit


async def test_slots_come_from_the_partner(policyholder):
    assert read_json(await policyholder.client.get("/visits/slots")) == {
        "items": [{"startsAt": SLOT}]
    }


async def test_ineligible_account_never_reaches_the_partner(api, partner):
    policyholder = await api.create_policyholder(contractType="supplementary")

    responses = [
        await policyholder.client.get("/visits/slots"),
        await request_visit(policyholder),
        await policyholder.client.post("/pharmacies/search", json={"query": ""}),
    ]

    assert {read_error(response) for response in responses} == {(403, "telemed_not_eligible")}
    assert partner.request_bodies == []


async def test_immediate_visit_is_waiting(visit):
    assert (visit["mode"], visit["status"], visit["symptoms"]) == ("now", "waiting", "Sore throat")


async def test_scheduled_visit_is_requested(policyholder):
    visit = read_json(await request_visit(policyholder, mode="scheduled", slotAt=SLOT))

    assert (visit["mode"], visit["status"], visit["slotAt"]) == ("scheduled", "requested", SLOT)


@pytest.mark.parametrize(
    "fields",
    [
        {"consentVersion": None},
        {"consentVersion": 3},
        {"consentVersion": 1, "patientId": "P-03"},
        {"mode": "scheduled", "slotAt": "9999-12-31T23:59:00-12:00"},
        {"symptoms": " "},
        {"mode": "scheduled"},
        {"slotAt": SLOT},
    ],
)
async def test_invalid_request_never_reaches_the_partner(policyholder, partner, fields):
    assert read_error(await request_visit(policyholder, **fields)) == (422, "validation_failed")
    assert partner.request_bodies == []


@pytest.mark.usefixtures("visit")
async def test_partner_receives_only_the_form_name_and_birth_date(partner):
    assert json.loads(partner.request_bodies[0]) == {
        "mode": "now",
        "slotAt": None,
        "symptoms": "Sore throat",
        "language": "en",
        "patient": {"givenName": "Hanna", "surname": "Größer", "birthDate": "1984-06-14"},
    }


@pytest.fixture
async def stalled_request(policyholder, partner):
    partner.is_stalled = True
    task = asyncio.create_task(request_visit(policyholder))
    await wait_until(lambda: partner.request_bodies)
    yield
    partner.is_stalled = False
    await task


@pytest.mark.usefixtures("stalled_request")
async def test_consent_is_stored_before_the_partner_responds(connection):
    query = "SELECT version FROM visit_consents WHERE consented_at <= now()"

    assert await connection.fetchval(query) == 2


@pytest.mark.settings(database_pool_size=1, partner_timeout_seconds=600)
@pytest.mark.usefixtures("stalled_request")
async def test_stalled_partner_call_holds_no_database_connection(policyholder):
    assert (await policyholder.client.get("/account")).status_code == 200


async def test_taken_slot_allows_another_choice_under_the_same_id(policyholder):
    fields = {"id": str(uuid4()), "mode": "scheduled"}

    response = await request_visit(policyholder, **fields, slotAt="2099-01-01T00:00:00Z")

    assert read_error(response) == (409, "slot_unavailable")
    assert read_json(await request_visit(policyholder, **fields, slotAt=SLOT))["slotAt"] == SLOT


async def test_retry_after_a_lost_partner_response_creates_one_visit(policyholder, partner):
    visit_id = str(uuid4())
    partner.is_dropping_responses = True
    await request_visit(policyholder, id=visit_id)
    partner.is_dropping_responses = False

    await request_visit(policyholder, id=visit_id)

    assert len(partner.visits) == 1
    assert read_ids(await policyholder.client.get("/visits")) == [visit_id]


async def test_edited_retry_shows_the_symptoms_that_the_partner_has(policyholder, partner):
    visit_id = str(uuid4())
    partner.is_dropping_responses = True
    await request_visit(policyholder, id=visit_id, symptoms="Cough")
    partner.is_dropping_responses = False

    visit = read_json(await request_visit(policyholder, id=visit_id, symptoms="Cough and fever"))

    assert visit["symptoms"] == "Cough"


async def test_concurrent_retries_return_the_same_visit(policyholder, partner):
    visit_id = str(uuid4())

    first, second = await asyncio.gather(
        *(request_visit(policyholder, id=visit_id) for _ in range(2))
    )

    assert read_json(first)["id"] == read_json(second)["id"]
    assert len(partner.request_bodies) == 1


async def test_id_of_another_account_reveals_no_visit(other_policyholder, visit):
    assert read_error(await request_visit(other_policyholder, id=visit["id"])) == (
        409,
        "id_conflict",
    )


async def test_waiting_visit_can_be_cancelled(policyholder, visit):
    response = await cancel_visit(policyholder, visit)

    assert read_json(response)["status"] == "cancelled"


async def test_started_call_cannot_be_cancelled(policyholder, visit, update_partner_visit):
    await update_partner_visit(IN_CALL_VISIT_FIELDS)

    response = await cancel_visit(policyholder, visit)

    assert read_error(response) == (409, "visit_not_cancellable")


async def test_list_separates_open_from_past_visits(policyholder, visit):
    await cancel_visit(policyholder, visit)
    open_visit = read_json(await request_visit(policyholder))

    assert read_ids(await policyholder.client.get("/visits?open=true")) == [open_visit["id"]]
    assert read_ids(await policyholder.client.get("/visits?open=false")) == [visit["id"]]
