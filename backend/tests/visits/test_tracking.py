import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.api import read_ids, read_json
from tests.support.database import backdate_column, dump_database
from tests.support.events import record_event_types
from tests.support.partner import SLOT
from tests.support.servers import wait_until
from tests.support.visits import (
    COMPLETED_VISIT_FIELDS,
    IN_CALL_VISIT_FIELDS,
    PRESCRIPTION,
    cancel_visit,
    create_poller,
    get_visit,
    request_visit,
    run_visit_poll,
)
from tilia.visits.polling import create_visit_poller

VIDEO = {"title": "Exercise", "mediaType": "video/mp4", "url": "https://partner.example/1.mp4"}
REFERRAL_VISIT_FIELDS = {"status": "referredInPerson", "summary": "See a doctor on site"}
QUEUE_VISIT_FIELDS = {"queuePosition": 1, "estimatedWaitMinutes": 4}


@pytest.mark.parametrize(
    "partner_fields", [QUEUE_VISIT_FIELDS, IN_CALL_VISIT_FIELDS, REFERRAL_VISIT_FIELDS]
)
async def test_poll_copies_the_partner_state(
    policyholder, visit, update_partner_visit, partner_fields
):
    await update_partner_visit(partner_fields)

    assert partner_fields.items() <= (await get_visit(policyholder, visit)).items()


@pytest.mark.parametrize(
    ("partner_fields", "expected_types"),
    [
        ({}, []),
        (QUEUE_VISIT_FIELDS, ["visitUpdated"]),
        ({"status": "cancelled"}, ["visitUpdated"]),
        (IN_CALL_VISIT_FIELDS, ["doctorReady"]),
        (REFERRAL_VISIT_FIELDS, ["visitEnded"]),
        (COMPLETED_VISIT_FIELDS, ["visitEnded", "prescriptionIssued"]),
    ],
)
async def test_change_is_published_once(
    connection, update_partner_visit, partner_fields, expected_types
):
    async with record_event_types(connection) as event_types:
        await update_partner_visit(partner_fields)
        await update_partner_visit(partner_fields)

    assert event_types == expected_types


async def test_status_never_moves_backwards(policyholder, visit, update_partner_visit):
    await update_partner_visit(IN_CALL_VISIT_FIELDS)

    await update_partner_visit({"status": "waiting", "roomUrl": None})

    assert await get_visit(policyholder, visit) == visit | IN_CALL_VISIT_FIELDS


async def test_final_status_never_changes(policyholder, partner, visit, update_partner_visit):
    await update_partner_visit(COMPLETED_VISIT_FIELDS)
    partner.visits[visit["id"]]["status"] = "waiting"

    await cancel_visit(policyholder, visit)

    assert (await get_visit(policyholder, visit))["status"] == "completed"


async def test_room_url_must_be_http(policyholder, visit, update_partner_visit):
    await update_partner_visit(IN_CALL_VISIT_FIELDS | {"roomUrl": "javascript:alert(1)"})

    assert (await get_visit(policyholder, visit))["roomUrl"] is None


async def test_malformed_partner_visit_does_not_block_other_visits(
    policyholder, partner, visit, update_partner_visit
):
    other_visit = read_json(await request_visit(policyholder, mode="scheduled", slotAt=SLOT))
    partner.visits[other_visit["id"]]["status"] = "unknown"

    await update_partner_visit(COMPLETED_VISIT_FIELDS)

    assert read_ids(await policyholder.client.get("/visits?open=false")) == [visit["id"]]


@pytest.mark.usefixtures("visit")
async def test_concurrent_jobs_poll_a_visit_once(app, partner):
    partner.request_bodies.clear()

    await asyncio.gather(*(run_visit_poll(app) for _ in range(3)))

    assert len(partner.request_bodies) == 1


async def test_final_visit_is_not_polled(partner, update_partner_visit):
    await update_partner_visit(COMPLETED_VISIT_FIELDS)
    partner.request_bodies.clear()

    await update_partner_visit({})

    assert partner.request_bodies == []


@pytest.mark.settings(partner_slow_poll_interval_seconds=24 * 3600)
@pytest.mark.parametrize(
    ("time_to_slot", "expected_poll_count"), [(timedelta(days=3), 1), (timedelta(minutes=10), 2)]
)
async def test_distant_booking_is_polled_less_often(
    app, policyholder, partner, connection, time_to_slot, expected_poll_count
):
    visit = read_json(await request_visit(policyholder, mode="scheduled", slotAt=SLOT))
    partner.visits[visit["id"]]["slotAt"] = (datetime.now(UTC) + time_to_slot).isoformat()
    partner.request_bodies.clear()

    await run_visit_poll(app)
    await backdate_column(connection, "visits", "next_poll_at", timedelta(hours=1))
    await run_visit_poll(app)

    assert len(partner.request_bodies) == expected_poll_count


async def test_health_data_is_encrypted_at_rest(connection, update_partner_visit):
    await update_partner_visit(IN_CALL_VISIT_FIELDS | COMPLETED_VISIT_FIELDS)

    dump = await dump_database(connection)

    for plaintext in (b"Sore throat", b"Viral infection", b"Ibuprofen", b"General medicine"):
        assert plaintext not in dump


async def test_invalid_media_url_withholds_no_other_part(policyholder, visit, update_partner_visit):
    await update_partner_visit(COMPLETED_VISIT_FIELDS | {"media": [VIDEO | {"url": "?"}, VIDEO]})

    result = await get_visit(policyholder, visit)

    assert (result["media"], result["omittedParts"]) == ([VIDEO], ["media"])
    assert len(result["prescriptions"]) == 1


@pytest.mark.parametrize(
    ("partner_fields", "expected_parts"),
    [
        ({"prescriptions": [PRESCRIPTION | {"validUntil": "soon"}]}, ["prescription"]),
        ({"summary": {"text": "Rest"}}, ["summary"]),
        ({"media": None}, []),
        ({"doctor": "Dr. Demir", "endedAt": "later"}, []),
    ],
)
async def test_visit_with_an_invalid_part_ends_and_names_the_part(
    policyholder, visit, update_partner_visit, partner_fields, expected_parts
):
    await update_partner_visit(COMPLETED_VISIT_FIELDS | partner_fields)

    result = await get_visit(policyholder, visit)

    assert (result["status"], result["omittedParts"]) == ("completed", expected_parts)


@pytest.mark.parametrize("partner_fields", [{"status": "cancelled"}, REFERRAL_VISIT_FIELDS])
async def test_outcome_is_current_until_it_is_read(
    policyholder, visit, update_partner_visit, partner_fields
):
    await update_partner_visit(partner_fields)
    assert read_ids(await policyholder.client.get("/visits?current=true")) == [visit["id"]]

    await policyholder.client.post(f"/visits/{visit['id']}/read")

    assert read_ids(await policyholder.client.get("/visits?current=true")) == []


async def test_own_cancellation_needs_no_reading(policyholder, visit):
    await cancel_visit(policyholder, visit)

    assert read_ids(await policyholder.client.get("/visits?current=true")) == []


async def test_stalled_poll_is_not_repeated_by_the_next_run(app, visit, partner, connection):
    poller = create_poller(app, create_visit_poller)
    partner.request_bodies.clear()
    partner.is_stalled = True
    first_run = asyncio.create_task(poller.poll_due_rows())
    await wait_until(lambda: partner.request_bodies)
    await backdate_column(connection, "visits", "next_poll_at", timedelta(hours=1))

    await poller.poll_due_rows()

    partner.is_stalled = False
    await first_run
    assert len(partner.request_bodies) == 1


async def test_due_visits_are_polled_concurrently(app, policyholder, partner):
    partner.free_slots = [f"2099-01-13T07:{minute}:00Z" for minute in range(10, 30)]
    for slot in partner.free_slots:
        await request_visit(policyholder, mode="scheduled", slotAt=slot)
    partner.request_bodies.clear()
    partner.is_stalled = True

    run = asyncio.create_task(run_visit_poll(app))
    await wait_until(lambda: len(partner.request_bodies) == len(partner.free_slots))

    assert not run.done()
    partner.is_stalled = False
    await run
