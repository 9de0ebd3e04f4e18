import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.api import read_ids, read_json
from tests.support.database import backdate_column, dump_database
from tests.support.events import record_event_types
from tests.support.partner import SLOT
from tests.support.visits import (
    COMPLETED_REPORT,
    IN_CALL_REPORT,
    get_visit,
    request_visit,
    run_visit_poll,
)

REFERRAL_REPORT = {"status": "referredInPerson", "summary": "See a doctor on site"}
QUEUE_REPORT = {"queuePosition": 1, "estimatedWaitMinutes": 4}


@pytest.mark.parametrize("partner_fields", [QUEUE_REPORT, IN_CALL_REPORT, REFERRAL_REPORT])
async def test_poll_copies_the_partner_state(holder, visit, report_visit, partner_fields):
    await report_visit(partner_fields)

    assert await get_visit(holder, visit) == visit | partner_fields


@pytest.mark.parametrize(
    ("partner_fields", "expected_types"),
    [
        ({}, []),
        (QUEUE_REPORT, ["visitUpdated"]),
        ({"status": "cancelled"}, ["visitUpdated"]),
        (IN_CALL_REPORT, ["doctorReady"]),
        (REFERRAL_REPORT, ["visitEnded"]),
        (COMPLETED_REPORT, ["visitEnded", "prescriptionIssued"]),
    ],
)
async def test_change_is_published_once(connection, report_visit, partner_fields, expected_types):
    async with record_event_types(connection) as event_types:
        await report_visit(partner_fields)
        await report_visit(partner_fields)

    assert event_types == expected_types


async def test_status_never_moves_backwards(holder, visit, report_visit):
    await report_visit(IN_CALL_REPORT)

    await report_visit({"status": "waiting", "roomUrl": None})

    assert await get_visit(holder, visit) == visit | IN_CALL_REPORT


async def test_final_status_never_changes(holder, partner, visit, report_visit):
    await report_visit(COMPLETED_REPORT)
    partner.visits[visit["id"]]["status"] = "waiting"

    response = await holder.client.post(f"/visits/{visit['id']}/cancel")

    assert read_json(response)["status"] == "completed"


async def test_room_url_must_be_http(holder, visit, report_visit):
    await report_visit(IN_CALL_REPORT | {"roomUrl": "javascript:alert(1)"})

    assert (await get_visit(holder, visit))["roomUrl"] is None


async def test_malformed_report_does_not_block_other_visits(holder, partner, visit, report_visit):
    other_visit = read_json(await request_visit(holder))
    partner.visits[other_visit["id"]]["status"] = "unknown"

    await report_visit(COMPLETED_REPORT)

    assert read_ids(await holder.client.get("/visits?open=false")) == [visit["id"]]


@pytest.mark.usefixtures("visit")
async def test_concurrent_jobs_poll_a_visit_once(app, partner):
    partner.request_bodies.clear()

    await asyncio.gather(*(run_visit_poll(app) for _ in range(3)))

    assert len(partner.request_bodies) == 1


async def test_final_visit_is_not_polled(partner, report_visit):
    await report_visit(COMPLETED_REPORT)
    partner.request_bodies.clear()

    await report_visit({})

    assert partner.request_bodies == []


@pytest.mark.settings(partner_slow_poll_interval_seconds=24 * 3600)
@pytest.mark.parametrize(
    ("time_to_slot", "expected_poll_count"), [(timedelta(days=3), 1), (timedelta(minutes=10), 2)]
)
async def test_distant_booking_is_polled_less_often(
    app, holder, partner, connection, time_to_slot, expected_poll_count
):
    visit = read_json(await request_visit(holder, mode="scheduled", slotAt=SLOT))
    partner.visits[visit["id"]]["slotAt"] = (datetime.now(UTC) + time_to_slot).isoformat()
    partner.request_bodies.clear()

    await run_visit_poll(app)
    await backdate_column(connection, "visits", "next_poll_at", timedelta(hours=1))
    await run_visit_poll(app)

    assert len(partner.request_bodies) == expected_poll_count


async def test_health_data_is_encrypted_at_rest(connection, report_visit):
    await report_visit(IN_CALL_REPORT | COMPLETED_REPORT)

    dump = await dump_database(connection)

    for plaintext in (b"Sore throat", b"Viral infection", b"Ibuprofen", b"General medicine"):
        assert plaintext not in dump
