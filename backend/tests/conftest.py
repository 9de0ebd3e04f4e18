"""Each run creates and migrates its own database on the PostgreSQL server at DATABASE_URL."""

import sys
from contextlib import AsyncExitStack
from datetime import timedelta

import asyncpg
import hypothesis
import pytest
from httpx import ASGITransport

from tests.support.api import Api, read_json
from tests.support.database import backdate_column, create_temporary_database, upgrade_database
from tests.support.environment import PARTNER_API_KEY, SECRET_SETTINGS
from tests.support.mailbox import EMAIL_ADDRESS, confirm_email, update_mailbox
from tests.support.partner import PartnerMock
from tests.support.process import run_server
from tests.support.servers import serve_in_thread
from tests.support.smtp import SmtpServer
from tests.support.submissions import create_submission
from tests.support.visits import COMPLETED_VISIT_FIELDS, request_visit, run_visit_poll
from tilia.database import Base
from tilia.lifespan import manage_resources
from tilia.mailbox.delivery import deliver_emails
from tilia.main import create_api
from tilia.settings import Settings

BASE_URL = "http://tilia.test"

hypothesis.settings.register_profile(
    "deterministic",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("deterministic")


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session", autouse=True)
def bytecode_cache(tmp_path_factory):
    """Under PYTHONDONTWRITEBYTECODE, each child process would compile every dependency again."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        if sys.dont_write_bytecode:
            monkeypatch.setenv("PYTHONDONTWRITEBYTECODE", "")
            monkeypatch.setenv("PYTHONPYCACHEPREFIX", str(tmp_path_factory.mktemp("bytecode")))
        yield


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        await upgrade_database(url, "head")
        yield url


@pytest.fixture(scope="session")
async def connection(database_url):
    """A direct connection, for inspecting and backdating rows."""
    connection = await asyncpg.connect(database_url)
    yield connection
    await connection.close()


@pytest.fixture
async def empty_database_url(database_url, connection):
    tables = reversed(Base.metadata.sorted_tables)
    await connection.execute(";".join(f"DELETE FROM {table.name}" for table in tables))
    return database_url


@pytest.fixture
def storage_directory(tmp_path):
    directory = tmp_path / "storage"
    directory.mkdir()
    return directory


@pytest.fixture
async def smtp_server():
    server = SmtpServer()
    async with server.serve_connections():
        yield server


@pytest.fixture(scope="session")
def partner_server():
    partner = PartnerMock()
    with serve_in_thread(partner.app) as partner.url:
        yield partner


@pytest.fixture
def partner(partner_server):
    yield partner_server
    partner_server.reset_state()


@pytest.fixture
def setting_values(request, empty_database_url, storage_directory, smtp_server, partner):
    marker = request.node.get_closest_marker("settings")
    return {
        **SECRET_SETTINGS,
        "database_url": empty_database_url,
        "storage_directory": storage_directory,
        "public_url": BASE_URL,
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_server.port,
        "smtp_security": "none",
        "mail_sender": "Tilia <service@example.com>",
        "partner_url": partner.url,
        "partner_api_key": PARTNER_API_KEY,
        "event_heartbeat_interval_seconds": 3600,
        "partner_timeout_seconds": 60,
        # Tests run the jobs themselves.
        "outbox_interval_seconds": 3600,
        "partner_poll_interval_seconds": 3600,
        "cleanup_interval_seconds": 3600,
        **(marker.kwargs if marker else {}),
    }


@pytest.fixture(scope="session")
def shared_app():
    """Building the routes is slow, so tests share them. Each test runs its own lifespan."""
    return create_api()


@pytest.fixture
async def app(shared_app, setting_values):
    shared_app.state.settings = Settings(**setting_values)
    async with manage_resources(shared_app):
        yield shared_app


@pytest.fixture
async def start_server(setting_values, tmp_path):
    """Start a real server process, whose background jobs run on their own."""
    async with AsyncExitStack() as stack:
        yield lambda: stack.enter_async_context(run_server(setting_values, tmp_path / "server.log"))


@pytest.fixture
def api(app):
    return Api(ASGITransport(app), BASE_URL)


@pytest.fixture
def client(api):
    return api.anonymous


@pytest.fixture
def backoffice(api):
    return api.backoffice


@pytest.fixture
async def policyholder(api):
    return await api.create_policyholder()


@pytest.fixture
async def other_policyholder(api):
    return await api.create_policyholder()


@pytest.fixture
def flush_outbox(app, smtp_server):
    async def flush_outbox():
        """Run the delivery job, and return the messages that arrived since the last call."""
        await deliver_emails(app.state.database, app.state.cipher, app.state.settings)
        return smtp_server.pop_messages()

    return flush_outbox


@pytest.fixture
async def mailbox_policyholder(policyholder, flush_outbox):
    """`policyholder`, with the mailbox on and EMAIL_ADDRESS confirmed."""
    await update_mailbox(policyholder, enabled=True, email=EMAIL_ADDRESS)
    [message] = await flush_outbox()
    await confirm_email(policyholder.client, message)
    return policyholder


@pytest.fixture
async def submission(policyholder):
    return await create_submission(policyholder)


@pytest.fixture
async def visit(policyholder):
    return read_json(await request_visit(policyholder))


@pytest.fixture
def update_partner_visit(app, partner, connection, visit):
    async def update_partner_visit(changes):
        """Change `visit` at the partner, and run the poll of the next interval."""
        partner.visits[visit["id"]].update(changes)
        await backdate_column(connection, "visits", "next_poll_at", timedelta(hours=1))
        await run_visit_poll(app)

    return update_partner_visit


@pytest.fixture
async def prescription(policyholder, update_partner_visit):
    await update_partner_visit(COMPLETED_VISIT_FIELDS)
    [prescription] = read_json(await policyholder.client.get("/prescriptions"))["items"]
    return prescription
