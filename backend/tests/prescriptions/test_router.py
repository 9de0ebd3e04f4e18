import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text

from tests.support.api import read_error, read_ids, read_json
from tests.support.database import backdate_column, dump_database
from tests.support.partner import PHARMACY, build_refusal
from tests.support.visits import DELIVERY_REQUEST, PHARMACY_REQUEST, get_visit, run_redemption_poll
from tilia.prescriptions.tracking import (
    expire_overdue_prescriptions,
    expire_prescriptions,
)

BERLIN_TODAY = "timezone('Europe/Berlin', now())::date"


@pytest.fixture
def redeem_prescription(policyholder, prescription):
    path = f"/prescriptions/{prescription['id']}/redeem"
    return lambda body: policyholder.client.post(path, json=body)


async def get_prescription(policyholder, prescription):
    return read_json(await policyholder.client.get(f"/prescriptions/{prescription['id']}"))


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


async def test_concurrent_choices_succeed_once(redeem_prescription):
    responses = await asyncio.gather(
        *map(redeem_prescription, [PHARMACY_REQUEST, DELIVERY_REQUEST])
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_repeated_request_returns_the_redemption(partner, redeem_prescription):
    result = read_json(await redeem_prescription(DELIVERY_REQUEST))

    assert read_json(await redeem_prescription(DELIVERY_REQUEST)) == result
    assert len(partner.redemptions) == 1


async def test_another_choice_after_a_redemption_is_refused(redeem_prescription):
    await redeem_prescription(DELIVERY_REQUEST)

    response = await redeem_prescription(PHARMACY_REQUEST)

    assert read_error(response) == (409, "prescription_already_redeemed")


async def test_another_choice_succeeds_after_a_refusal(redeem_prescription):
    await redeem_prescription({"method": "pharmacy", "pharmacyId": "unknown"})

    result = read_json(await redeem_prescription(DELIVERY_REQUEST))

    assert (result["redemption"], result["redemptionFailure"]) == ("delivery", None)


@pytest.fixture
async def pending_delivery(partner, redeem_prescription):
    """The partner has accepted a delivery, and its response was lost."""
    partner.is_dropping_responses = True
    result = read_json(await redeem_prescription(DELIVERY_REQUEST))
    partner.is_dropping_responses = False
    return result


async def test_unanswered_redemption_is_pending(pending_delivery):
    assert (pending_delivery["redemption"], pending_delivery["pendingMethod"]) == (
        "open",
        "delivery",
    )


async def test_job_completes_a_redemption_whose_response_was_lost(
    app, policyholder, partner, pending_delivery
):
    await run_redemption_poll(app)

    result = await get_prescription(policyholder, pending_delivery)
    assert (result["redemption"], result["pendingMethod"]) == ("delivery", None)
    assert len(partner.redemptions) == 1


@pytest.mark.usefixtures("pending_delivery")
async def test_another_choice_waits_for_the_pending_one(redeem_prescription):
    response = await redeem_prescription(PHARMACY_REQUEST)

    assert read_error(response) == (409, "redemption_in_progress")


async def test_pending_redemption_does_not_expire(app, policyholder, connection, pending_delivery):
    await end_validity_yesterday(connection)

    await expire_prescriptions(app.state.database)

    assert (await get_prescription(policyholder, pending_delivery))["pendingMethod"] == "delivery"


@pytest.mark.parametrize(
    ("refusal", "expected_state"),
    [
        (build_refusal("pharmacy_not_found", 422), ("open", "unknownPharmacy")),
        (build_refusal("not_found", 404), ("open", "refused")),
        (build_refusal("prescription_expired"), ("expired", None)),
    ],
    ids=["pharmacy_not_found", "not_found", "prescription_expired"],
)
async def test_job_stores_a_refusal(
    app, policyholder, partner, pending_delivery, refusal, expected_state
):
    partner.fixed_response = refusal

    await run_redemption_poll(app)

    result = await get_prescription(policyholder, pending_delivery)
    assert (result["redemption"], result["redemptionFailure"]) == expected_state


async def test_prescription_that_was_redeemed_elsewhere_is_final(
    policyholder, partner, prescription, redeem_prescription
):
    partner.redemptions["other"] = {"prescriptionId": "prescription-1"}

    response = await redeem_prescription(DELIVERY_REQUEST)

    assert read_error(response) == (409, "prescription_already_redeemed")
    assert (await get_prescription(policyholder, prescription))["redemption"] == "redeemed"


async def test_redemption_that_the_partner_forgot_reopens_the_prescription(
    app, policyholder, partner, prescription, redeem_prescription
):
    await redeem_prescription(DELIVERY_REQUEST)
    partner.redemptions.clear()

    await run_redemption_poll(app)

    assert await get_prescription(policyholder, prescription) == prescription | {
        "redemptionFailure": "lost"
    }


async def test_redemption_without_a_handover_ends_30_days_after_the_validity(
    app, policyholder, connection, prescription, redeem_prescription
):
    await redeem_prescription(DELIVERY_REQUEST)
    await connection.execute(f"UPDATE prescriptions SET valid_until = {BERLIN_TODAY} - 31")

    await expire_prescriptions(app.state.database)

    result = await get_prescription(policyholder, prescription)
    assert (result["redemption"], result["redemptionFailure"]) == ("expired", "notConfirmed")


@pytest.mark.parametrize("stored_status", ["open", "expired"])
async def test_job_finds_an_accepted_attempt_of_release_1_0_0(
    app, policyholder, connection, pending_delivery, stored_status
):
    await connection.execute(
        "UPDATE prescriptions SET redemption_requested_at = NULL, redemption = $1", stored_status
    )

    await run_redemption_poll(app)

    assert (await get_prescription(policyholder, pending_delivery))["redemption"] == "delivery"


async def test_job_orders_nothing_for_a_failed_attempt_of_release_1_0_0(
    app, partner, connection, pending_delivery
):
    await connection.execute("UPDATE prescriptions SET redemption_requested_at = NULL")
    partner.redemptions.clear()

    await run_redemption_poll(app)

    assert partner.redemptions == {}
    assert await connection.fetchval("SELECT next_poll_at FROM prescriptions") is None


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
