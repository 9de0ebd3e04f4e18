"""Bookings and cancellations that the partner does not answer, and visits that it never ends."""

import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi import Response

from tests.support.api import read_error, read_ids, read_json
from tests.support.database import backdate_column, dump_database
from tests.support.partner import SLOT, build_refusal
from tests.support.servers import wait_until
from tests.support.visits import (
    COMPLETED_VISIT_FIELDS,
    IN_CALL_VISIT_FIELDS,
    cancel_visit,
    get_visit,
    request_visit,
    run_visit_poll,
)

OUTAGE = build_refusal("unavailable", 503)
SCHEDULED = {"mode": "scheduled", "slotAt": SLOT}


@pytest.fixture
def poll_after(app, connection):
    async def poll_after(**duration):
        """Run the poll as it would run `duration` later."""
        for column in ("created_at", "started_at", "ended_at", "poll_failing_since"):
            await backdate_column(connection, "visits", column, timedelta(**duration))
        await backdate_column(connection, "visits", "next_poll_at", timedelta(hours=1))
        await run_visit_poll(app)

    return poll_after


@pytest.fixture
def get_state(policyholder):
    async def get_state(visit):
        result = await get_visit(policyholder, visit)
        return result["status"], result["pendingRequest"], result["cancellationReason"]

    return get_state


@pytest.fixture
async def accepted_booking(policyholder, partner):
    """The partner has accepted a booking, and its response was lost."""
    partner.is_dropping_responses = True
    visit = read_json(await request_visit(policyholder))
    partner.is_dropping_responses = False
    return visit


@pytest.fixture
def book_during_outage(policyholder, partner):
    async def book_during_outage(**fields):
        partner.fixed_response = OUTAGE
        visit = read_json(await request_visit(policyholder, **fields))
        partner.fixed_response = None
        return visit

    return book_during_outage


async def test_unanswered_booking_is_listed_as_pending(policyholder, accepted_booking):
    [visit] = read_json(await policyholder.client.get("/visits?open=true"))["items"]

    assert (visit["id"], visit["pendingRequest"]) == (accepted_booking["id"], "booking")


@pytest.mark.usefixtures("accepted_booking")
async def test_pending_request_is_encrypted(connection):
    assert b"Sore throat" not in await dump_database(connection)


async def test_job_confirms_the_one_booking(partner, accepted_booking, poll_after, get_state):
    await poll_after()

    assert await get_state(accepted_booking) == ("waiting", None, None)
    assert len(partner.visits) == 1


async def test_job_sends_a_booking_that_never_arrived(book_during_outage, poll_after, get_state):
    visit = await book_during_outage(**SCHEDULED)

    await poll_after()

    assert await get_state(visit) == ("requested", None, None)


@pytest.mark.usefixtures("accepted_booking")
@pytest.mark.parametrize("fields", [{}, SCHEDULED])
async def test_pending_booking_blocks_another_one(policyholder, fields):
    assert read_error(await request_visit(policyholder, **fields)) == (409, "visit_already_open")


@pytest.mark.parametrize("fields", [{}, SCHEDULED])
async def test_two_phones_book_one_visit_for_the_same_time(policyholder, fields):
    responses = await asyncio.gather(*(request_visit(policyholder, **fields) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_booked_slot_leaves_room_for_a_visit_now(policyholder):
    await request_visit(policyholder, **SCHEDULED)

    assert (await request_visit(policyholder)).status_code == 201


async def test_booking_that_is_refused_at_once_leaves_no_visit(policyholder, partner):
    partner.fixed_response = build_refusal("invalid_request", 422)

    assert read_error(await request_visit(policyholder)) == (409, "partner_refused")
    assert read_ids(await policyholder.client.get("/visits")) == []


async def test_refusal_after_a_repeated_request_ends_the_booking(
    policyholder, partner, poll_after, get_state
):
    fields = {"id": str(uuid4()), **SCHEDULED}
    partner.free_slots, partner.is_stalled = [], True
    first_attempt = asyncio.create_task(request_visit(policyholder, **fields))
    await wait_until(lambda: partner.request_bodies)
    visit = read_json(await request_visit(policyholder, **fields))
    partner.is_stalled = False
    await first_attempt

    await poll_after()

    assert await get_state(visit) == ("cancelled", None, "slotUnavailable")


async def test_slot_that_was_taken_meanwhile_ends_the_booking(
    partner, book_during_outage, poll_after, get_state
):
    visit = await book_during_outage(**SCHEDULED)
    partner.free_slots = []

    await poll_after()

    assert await get_state(visit) == ("cancelled", None, "slotUnavailable")


async def test_overdue_booking_ends_without_being_sent(
    partner, book_during_outage, poll_after, get_state
):
    visit = await book_during_outage()

    await poll_after(minutes=15)
    await poll_after()

    assert await get_state(visit) == ("cancelled", None, "notConfirmed")
    assert partner.visits == {}


async def test_overdue_booking_is_cancelled_at_the_partner(partner, accepted_booking, poll_after):
    await poll_after(minutes=15)
    await poll_after()

    assert partner.visits[accepted_booking["id"]]["status"] == "cancelled"


async def test_unconfirmed_booking_is_cancelled_at_the_partner(
    policyholder, partner, accepted_booking
):
    await cancel_visit(policyholder, accepted_booking)

    assert partner.visits[accepted_booking["id"]]["status"] == "cancelled"


async def test_cancelled_booking_sends_no_more_personal_data(
    policyholder, partner, book_during_outage, poll_after, get_state
):
    visit = await book_during_outage()
    partner.request_bodies.clear()

    await cancel_visit(policyholder, visit)
    await poll_after()

    assert await get_state(visit) == ("cancelled", None, "patient")
    assert set(partner.request_bodies) == {b"{}"}


async def test_booking_that_arrives_after_its_cancellation_is_cancelled(
    policyholder, partner, accepted_booking, poll_after
):
    late_visit = partner.visits.pop(accepted_booking["id"])
    await cancel_visit(policyholder, accepted_booking)
    partner.visits[accepted_booking["id"]] = late_visit

    await poll_after(minutes=1)

    assert late_visit["status"] == "cancelled"


@pytest.fixture
async def pending_cancellation(policyholder, partner, visit):
    partner.fixed_response = OUTAGE
    result = read_json(await cancel_visit(policyholder, visit))
    partner.fixed_response = None
    return result


async def test_unanswered_cancellation_is_pending(pending_cancellation, get_state):
    assert await get_state(pending_cancellation) == ("waiting", "cancellation", None)


async def test_job_sends_a_pending_cancellation(pending_cancellation, poll_after, get_state):
    await poll_after()

    assert await get_state(pending_cancellation) == ("cancelled", None, "patient")


@pytest.mark.usefixtures("pending_cancellation")
async def test_pending_cancellation_blocks_no_booking(policyholder):
    assert (await request_visit(policyholder)).status_code == 201


async def test_started_call_overrules_a_pending_cancellation(
    pending_cancellation, update_partner_visit, get_state
):
    await update_partner_visit(IN_CALL_VISIT_FIELDS)

    assert await get_state(pending_cancellation) == ("inCall", None, None)


async def test_cancellation_learns_that_the_call_has_started(policyholder, partner, visit):
    partner.visits[visit["id"]].update(IN_CALL_VISIT_FIELDS)

    assert read_error(await cancel_visit(policyholder, visit)) == (409, "visit_not_cancellable")


async def test_visit_reports_a_lasting_outage(policyholder, partner, visit, poll_after):
    partner.fixed_response = OUTAGE
    await poll_after()

    await poll_after(seconds=5)

    assert (await get_visit(policyholder, visit))["isPartnerUnavailable"]


async def test_forgotten_visit_ends_as_lost(partner, visit, poll_after, get_state):
    partner.visits.clear()

    await poll_after()

    assert await get_state(visit) == ("cancelled", None, "lost")


async def test_404_from_a_proxy_ends_no_visit(partner, visit, poll_after, get_state):
    partner.fixed_response = Response("<html>", 404)

    await poll_after()

    assert await get_state(visit) == ("waiting", None, None)


@pytest.mark.parametrize("partner_response", [None, OUTAGE], ids=["available", "unavailable"])
async def test_wait_ends_after_four_hours(partner, visit, poll_after, get_state, partner_response):
    partner.fixed_response = partner_response

    await poll_after(hours=4)

    assert await get_state(visit) == ("cancelled", None, "notStarted")


@pytest.mark.parametrize("started_at", [None, "2001-01-01T00:00:00Z", "2099-01-01T00:00:00Z"])
async def test_endless_call_ends_whatever_its_start_time(
    visit, update_partner_visit, poll_after, get_state, started_at
):
    await update_partner_visit(IN_CALL_VISIT_FIELDS | {"startedAt": started_at})
    await poll_after(hours=1)
    assert await get_state(visit) == ("inCall", None, None)

    await poll_after(hours=5)

    assert await get_state(visit) == ("cancelled", None, "notEnded")


async def test_result_of_a_timed_out_call_still_arrives(
    policyholder, visit, update_partner_visit, poll_after, get_state
):
    await update_partner_visit(IN_CALL_VISIT_FIELDS)
    await poll_after(hours=6)

    await update_partner_visit(COMPLETED_VISIT_FIELDS)

    assert await get_state(visit) == ("completed", None, None)
    assert len(read_ids(await policyholder.client.get("/prescriptions"))) == 1


@pytest.mark.usefixtures("visit")
async def test_polling_stops_a_week_after_a_timeout(connection, partner, poll_after):
    partner.fixed_response = OUTAGE
    await poll_after(hours=4)

    await poll_after(days=7)

    assert await connection.fetchval("SELECT next_poll_at FROM visits") is None
