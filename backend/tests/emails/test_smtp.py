import pytest
import trustme

from tests.support.mailbox import EMAIL_ADDRESS, update_mailbox

USERNAME = "tilia"
PASSWORD = "smtp-password"

pytestmark = pytest.mark.settings(
    smtp_security="starttls", smtp_username=USERNAME, smtp_password=PASSWORD
)


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


@pytest.fixture(autouse=True)
async def queued_email(policyholder):
    await update_mailbox(policyholder, email=EMAIL_ADDRESS)


async def test_email_is_sent_over_starttls_with_a_login(
    smtp_server, trusted_authority, flush_outbox
):
    smtp_server.enable_starttls(trusted_authority.issue_cert("127.0.0.1"))

    [message] = await flush_outbox()

    assert message["To"] == EMAIL_ADDRESS
    assert smtp_server.received_credentials == [(USERNAME, PASSWORD)]


async def test_server_with_an_untrusted_certificate_gets_no_credentials(smtp_server, flush_outbox):
    smtp_server.enable_starttls(trustme.CA().issue_cert("127.0.0.1"))

    assert await flush_outbox() == []
    assert smtp_server.received_credentials == []


async def test_server_with_a_certificate_for_another_host_gets_no_credentials(
    smtp_server, trusted_authority, flush_outbox
):
    smtp_server.enable_starttls(trusted_authority.issue_cert("other.example.org"))

    assert await flush_outbox() == []
    assert smtp_server.received_credentials == []


async def test_server_without_starttls_gets_no_credentials(smtp_server, flush_outbox):
    assert await flush_outbox() == []
    assert smtp_server.received_credentials == []


async def test_email_stays_queued_after_a_failed_handshake(smtp_server, flush_outbox, connection):
    smtp_server.enable_starttls(trustme.CA().issue_cert("127.0.0.1"))

    await flush_outbox()

    assert await connection.fetchval("SELECT refusal_count FROM outbox_emails") == 0
