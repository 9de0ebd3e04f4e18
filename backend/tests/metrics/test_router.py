from datetime import timedelta

import pytest

from tests.support.api import read_error
from tests.support.database import backdate_column, terminate_connections
from tests.support.mailbox import EMAIL_ADDRESS, update_mailbox
from tests.support.metrics import METRICS_API_KEY, read_sample
from tests.support.partner import build_refusal
from tests.support.visits import run_visit_poll

REQUEST_COUNT = "tilia_request_duration_seconds_count"

pytestmark = pytest.mark.settings(metrics_api_key=METRICS_API_KEY)


@pytest.mark.settings(metrics_api_key=None)
async def test_route_does_not_exist_without_the_setting(api):
    response = await api.create_client(METRICS_API_KEY).get("/metrics")

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("method", "path", "labels"),
    [
        ("GET", "/visits/1", {"method": "GET", "route": "/visits/{id}", "status": "401"}),
        ("PURGE", "/KV-1", {"method": "OTHER", "route": "unmatched", "status": "404"}),
    ],
)
async def test_request_is_counted_by_route_template(api, method, path, labels):
    previous_count = await read_sample(api, REQUEST_COUNT, **labels) or 0

    await api.anonymous.request(method, path)

    assert await read_sample(api, REQUEST_COUNT, **labels) == previous_count + 1


async def test_request_count_is_the_sum_of_all_workers(start_server, tmp_path, monkeypatch):
    monkeypatch.setenv("PROMETHEUS_MULTIPROC_DIR", str(tmp_path))
    servers = [await start_server(), await start_server()]
    labels = {"method": "GET", "route": "/account", "status": "401"}

    for server in servers:
        await server.api.anonymous.get("/account")

    assert [await read_sample(server.api, REQUEST_COUNT, **labels) for server in servers] == [2, 2]


async def test_outbox_age_is_zero_without_emails(api):
    assert await read_sample(api, "tilia_outbox_age_seconds") == 0


async def test_outbox_age_is_that_of_the_oldest_due_email(api, policyholder, connection):
    await update_mailbox(policyholder, enabled=True, email=EMAIL_ADDRESS)
    await backdate_column(connection, "outbox_emails", "due_at", timedelta(hours=1))

    assert await read_sample(api, "tilia_outbox_age_seconds") == pytest.approx(3600, abs=60)


async def test_partner_lag_is_that_of_the_oldest_due_poll(api, visit, connection):
    await connection.execute("UPDATE visits SET next_poll_at = now() - interval '1 hour'")

    lag_seconds = await read_sample(api, "tilia_partner_lag_seconds", resource="visits")

    assert lag_seconds == pytest.approx(3600, abs=60)


async def test_partner_lag_grows_while_polls_fail(api, app, visit, partner, connection):
    partner.fixed_response = build_refusal("unavailable", 503)
    await run_visit_poll(app)
    await connection.execute(
        "UPDATE visits SET poll_failing_since = poll_failing_since - interval '1 hour',"
        " next_poll_at = now()"
    )

    await run_visit_poll(app)

    lag_seconds = await read_sample(api, "tilia_partner_lag_seconds", resource="visits")
    assert lag_seconds == pytest.approx(3600, abs=60)


async def test_partner_lag_ends_with_a_successful_poll(api, app, visit, connection):
    await connection.execute("UPDATE visits SET poll_failing_since = now() - interval '1 hour'")

    await run_visit_poll(app)

    assert await read_sample(api, "tilia_partner_lag_seconds", resource="visits") < 60


async def test_failed_partner_call_is_counted(start_server, partner):
    api = (await start_server()).api
    policyholder = await api.create_policyholder()
    partner.fixed_response = build_refusal("unavailable", 503)

    await policyholder.client.get("/visits/slots")

    labels = {"logger": "tilia.partner.client", "level": "warning"}
    assert await read_sample(api, "tilia_log_records_total", **labels) == 1


async def test_request_metrics_remain_during_a_database_outage(api, connection):
    await api.anonymous.get("/health")
    await terminate_connections(connection)

    labels = {"method": "GET", "route": "/health", "status": "200"}
    assert await read_sample(api, REQUEST_COUNT, **labels) >= 1
