import asyncio
import email
import email.policy
import ssl
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP, AuthResult


class SmtpServer:
    """A real SMTP receiver on the test's event loop."""

    def __init__(self):
        self.port = None
        self.messages = []
        self.is_available = True
        self.dropped_connection_count = 0
        self.refused_recipients = set()
        self.received_credentials = []
        self._tls_context = None

    @asynccontextmanager
    async def serve_connections(self):
        loop = asyncio.get_running_loop()
        server = await loop.create_server(self._create_protocol, "127.0.0.1", 0)
        self.port = server.sockets[0].getsockname()[1]
        yield
        server.close()

    def enable_starttls(self, certificate):
        self._tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        certificate.configure_cert(self._tls_context)

    def pop_messages(self):
        messages, self.messages = self.messages, []
        return messages

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  An aiosmtpd hook.
        if self.refused_recipients.intersection(envelope.rcpt_tos):
            return "550 Unknown recipient"
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"

    def _record_credentials(self, _server, _session, _envelope, _mechanism, credentials):
        self.received_credentials.append(
            (credentials.login.decode(), credentials.password.decode())
        )
        return AuthResult(success=True)

    def _create_protocol(self):
        if self.is_available:
            return SMTP(
                self,
                hostname="localhost",
                tls_context=self._tls_context,
                require_starttls=self._tls_context is not None,
                authenticator=self._record_credentials,
                # Offers AUTH in plaintext too, so that a test detects a client that accepts it.
                auth_require_tls=False,
            )
        self.dropped_connection_count += 1
        return DisconnectingProtocol()


class DisconnectingProtocol(asyncio.Protocol):
    def connection_made(self, transport):
        transport.abort()
