import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text

from tests.support.api import read_error, read_ids, read_json
from tests.support.database import backdate_column, dump_database
from tests.support.partner import PHARMACY, build_refusal
from tests.support.visits import DELIVERY_REQUEST, PHARMACY_REQUEST, get_visit
from tilia.prescriptions.tracking import (
    expire_overdue_prescriptions,
    expire_prescriptions,
    poll_redemptions,
)

BERLIN_TODAY = "timezone('Europe/Berlin', now())::date"


@pytest.fixture
def redeem_prescription(policyholder, prescription):
    path = f"/prescriptions/{prescription['id']}/redeem"
    return lambda body: policyholder.client.post(path, json=body)


async def get_prescription(policyholder, prescription):
    return read_json(await policyholder.client.get(f"/prescriptions/{prescription['id']}"))


async def run_redemption_poll(app):
    await poll_redemptions(app.state.database, app.state.partner, app.state.settings)


async def end_validity_yesterday(connection):
    await connection.execute(f"UPDATE prescriptions SET valid_until = {BERLIN_TODAY} - 1")


async def test_completed_visit_has_an_open_prescription(policyholder, visit, prescription):
    assert (prescription["medication"], prescription["redemption"]) == ("Ibuprofen", "open")
    assert (await get_visit(policyholder, visit))["prescriptions"] == [prescription]


async def test_list_filters_by_redemption_status(policyholder, prescription):
    assert read_ids(await policyholder.client.get("/prescriptions?redemption=open")) == [
        prescription["id"]
    ]
    assert read_ids(await policyholder.client.get("/prescriptions?redemption=redeemed")) == []


@pytest.mark.usefixtures("prescription")
async def test_pharmacies_stay_searchable_after_eligibility_ends(api, policyholder):
    await api.save_contract(policyholder.policy_number, telemedEligible=False)

    response = await policyholder.client.post("/pharmacies/search", json={"query": "01097"})

    assert read_json(response) == {"items": [PHARMACY]}


async def test_pharmacy_redemption_stores_the_pharmacy(redeem_prescription):
    result = read_json(await redeem_prescription(PHARMACY_REQUEST))

    assert (result["redemption"], result["pharmacy"]) == ("pharmacy", PHARMACY)


async def test_delivery_stores_the_address(redeem_prescription):
    result = read_json(await redeem_prescription(DELIVERY_REQUEST))

    assert result["redemption"] == "delivery"
    assert result["deliveryAddress"] == DELIVERY_REQUEST["deliveryAddress"]


def build_delivery_request(**fields):
    return DELIVERY_REQUEST | {"deliveryAddress": DELIVERY_REQUEST["deliveryAddress"] | fields}


async def test_delivery_normalizes_the_typed_postcode(redeem_prescription):
    body = build_delivery_request(postcode="\u2068D-01097\u2069")

    result = read_json(await redeem_prescription(body))

    assert result["deliveryAddress"] == DELIVERY_REQUEST["deliveryAddress"]


async def test_stored_delivery_keeps_the_text_of_its_lines(redeem_prescription):
    body = build_delivery_request(name="\u200b")

    result = read_json(await redeem_prescription(body))

    assert result["deliveryAddress"] == body["deliveryAddress"]


@pytest.mark.parametrize("postcode", ["6020", "6291 AB", "F-75001"])
async def test_delivery_refuses_a_foreign_postcode(redeem_prescription, postcode):
    response = await redeem_prescription(build_delivery_request(postcode=postcode))

    assert read_error(response) == (422, "validation_failed")


async def test_delivery_address_is_encrypted(connection, redeem_prescription):
    read_json(await redeem_prescription(DELIVERY_REQUEST))

    assert b"Elbweg" not in await dump_database(connection)


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"method": "pharmacy"}, "validation_failed"),
        ({"method": "delivery"}, "validation_failed"),
        ({"method": "pharmacy", "pharmacyId": "unknown"}, "unknown_pharmacy"),
    ],
)
async def test_invalid_destination_is_refused(redeem_prescription, body, expected_code):
    assert read_error(await redeem_prescription(body)) == (422, expected_code)


@pytest.mark.parametrize("second_body", [PHARMACY_REQUEST, DELIVERY_REQUEST])
async def test_concurrent_redemptions_succeed_once(redeem_prescription, second_body):
    responses = await asyncio.gather(*map(redeem_prescription, [PHARMACY_REQUEST, second_body]))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_another_choice_succeeds_after_an_outage(partner, redeem_prescription):
    partner.fixed_response = build_refusal("unavailable", 503)
    await redeem_prescription(PHARMACY_REQUEST)
    partner.fixed_response = None

    assert read_json(await redeem_prescription(DELIVERY_REQUEST))["redemption"] == "delivery"


async def test_retry_succeeds_after_a_lost_partner_response(partner, redeem_prescription):
    partner.is_dropping_responses = True
    await redeem_prescription(DELIVERY_REQUEST)
    partner.is_dropping_responses = False

    assert read_json(await redeem_prescription(DELIVERY_REQUEST))["redemption"] == "delivery"


async def test_another_choice_after_a_lost_response_reveals_the_accepted_one(
    policyholder, partner, prescription, redeem_prescription
):
    partner.is_dropping_responses = True
    await redeem_prescription(DELIVERY_REQUEST)
    partner.is_dropping_responses = False

    response = await redeem_prescription(PHARMACY_REQUEST)

    assert read_error(response) == (409, "prescription_already_redeemed")
    assert (await get_prescription(policyholder, prescription))["redemption"] == "delivery"


async def test_lease_of_a_crashed_worker_expires(connection, redeem_prescription):
    await connection.execute("UPDATE prescriptions SET lease_expires_at = now() - interval '1s'")

    assert (await redeem_prescription(DELIVERY_REQUEST)).status_code == 200


async def test_expired_prescription_cannot_be_redeemed(connection, redeem_prescription):
    await end_validity_yesterday(connection)

    assert read_error(await redeem_prescription(DELIVERY_REQUEST)) == (409, "prescription_expired")


async def test_job_expires_a_prescription_after_its_last_day(
    app, policyholder, connection, prescription
):
    await end_validity_yesterday(connection)

    await expire_prescriptions(app.state.database)

    assert (await get_prescription(policyholder, prescription))["redemption"] == "expired"


async def test_prescription_stays_open_on_its_last_day(app, policyholder, prescription):
    # now() is constant within a transaction, so the date cannot change between the two statements.
    async with app.state.database.open_session() as session:
        await session.execute(text(f"UPDATE prescriptions SET valid_until = {BERLIN_TODAY}"))
        await expire_overdue_prescriptions(session)

    assert (await get_prescription(policyholder, prescription))["redemption"] == "open"


async def test_accepted_redemption_does_not_expire(
    app, policyholder, connection, prescription, redeem_prescription
):
    await redeem_prescription(DELIVERY_REQUEST)
    await end_validity_yesterday(connection)

    await expire_prescriptions(app.state.database)

    assert (await get_prescription(policyholder, prescription))["redemption"] == "delivery"


@pytest.mark.parametrize(
    ("partner_status", "expected_status"), [("accepted", "delivery"), ("redeemed", "redeemed")]
)
async def test_poll_follows_the_handover(
    app, policyholder, partner, prescription, redeem_prescription, partner_status, expected_status
):
    await redeem_prescription(DELIVERY_REQUEST)
    [redemption] = partner.redemptions.values()
    redemption["status"] = partner_status

    await run_redemption_poll(app)

    assert (await get_prescription(policyholder, prescription))["redemption"] == expected_status


@pytest.mark.settings(partner_slow_poll_interval_seconds=24 * 3600)
async def test_redemption_is_polled_at_the_slow_interval(
    app, partner, connection, redeem_prescription
):
    await redeem_prescription(DELIVERY_REQUEST)
    partner.request_bodies.clear()

    await run_redemption_poll(app)
    await backdate_column(connection, "prescriptions", "next_poll_at", timedelta(hours=1))
    await run_redemption_poll(app)

    assert len(partner.request_bodies) == 1
