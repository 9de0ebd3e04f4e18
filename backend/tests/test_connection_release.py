"""No connection or transaction is held during a hash, a partner call or a file transfer."""

import httpx
import pytest

from tests.support.api import NEW_PASSWORD, PASSWORD
from tests.support.submissions import create_submission, download_pages
from tests.support.sync import create_blob
from tests.support.visits import (
    PHARMACY_REQUEST,
    cancel_visit,
    request_visit,
    run_redemption_poll,
    run_visit_poll,
)
from tilia.accounts.passwords import HASHING_EXECUTOR
from tilia.files.storage import FileStorage, FileWriter


@pytest.fixture
def record_connection_counts(app, monkeypatch):
    def record_connection_counts(target, method_name):
        """Return a set that receives the checked-out connection count at each call."""
        connection_counts = set()
        method = getattr(target, method_name)

        def call_method(*arguments, **keyword_arguments):
            connection_counts.add(app.state.database.read_engine.pool.checkedout())
            return method(*arguments, **keyword_arguments)

        monkeypatch.setattr(target, method_name, call_method)
        return connection_counts

    return record_connection_counts


@pytest.fixture
def watch_hashing(record_connection_counts):
    return lambda: record_connection_counts(HASHING_EXECUTOR, "submit")


@pytest.fixture
def watch_partner_calls(record_connection_counts):
    return lambda: record_connection_counts(httpx.AsyncHTTPTransport, "handle_async_request")


async def test_login_hashes_without_a_connection(api, policyholder, watch_hashing):
    connection_counts = watch_hashing()

    await api.log_in(policyholder.user_id)

    assert connection_counts == {0}


async def test_activation_hashes_without_a_connection(api, watch_hashing):
    letter = await api.request_letter(await api.save_contract())
    connection_counts = watch_hashing()

    await api.activate_account(letter)

    assert connection_counts == {0}


async def test_password_change_hashes_without_a_connection(policyholder, watch_hashing):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    connection_counts = watch_hashing()

    await policyholder.client.post("/account/password", json=body)

    assert connection_counts == {0}


async def test_visit_request_calls_the_partner_without_a_connection(
    policyholder, watch_partner_calls
):
    connection_counts = watch_partner_calls()

    await request_visit(policyholder)

    assert connection_counts == {0}


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/visits/slots", None),
        ("POST", "/pharmacies/search", {"query": "Linden"}),
        ("POST", "/prescriptions/{id}/redeem", PHARMACY_REQUEST),
    ],
)
async def test_route_calls_the_partner_without_a_connection(
    policyholder, prescription, watch_partner_calls, method, path, body
):
    connection_counts = watch_partner_calls()

    await policyholder.client.request(method, path.format(**prescription), json=body)

    assert connection_counts == {0}


async def test_cancellation_calls_the_partner_without_a_connection(
    policyholder, visit, watch_partner_calls
):
    connection_counts = watch_partner_calls()

    await cancel_visit(policyholder, visit)

    assert connection_counts == {0}


@pytest.mark.usefixtures("visit")
async def test_visit_poll_calls_the_partner_without_a_connection(app, watch_partner_calls):
    connection_counts = watch_partner_calls()

    await run_visit_poll(app)

    assert connection_counts == {0}


async def test_redemption_poll_calls_the_partner_without_a_connection(
    app, policyholder, prescription, watch_partner_calls
):
    await policyholder.client.post(
        f"/prescriptions/{prescription['id']}/redeem", json=PHARMACY_REQUEST
    )
    connection_counts = watch_partner_calls()

    await run_redemption_poll(app)

    assert connection_counts == {0}


@pytest.mark.parametrize("upload", [create_submission, create_blob])
async def test_upload_is_written_without_a_connection(
    policyholder, record_connection_counts, upload
):
    connection_counts = record_connection_counts(FileWriter, "write")

    await upload(policyholder)

    assert connection_counts == {0}


async def test_download_is_read_without_a_connection(policyholder, record_connection_counts):
    submission = await create_submission(policyholder)
    connection_counts = record_connection_counts(FileStorage, "open_reader")

    await download_pages(policyholder, submission)

    assert connection_counts == {0}
