import asyncio
import email
import email.policy
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP


class SmtpServer:
    """A real SMTP receiver on the test's event loop."""

    def __init__(self):
        self.port = None
        self.messages = []
        self.is_available = True
        self.dropped_connection_count = 0
        self.refused_recipients = set()

    @asynccontextmanager
    async def serve_connections(self):
        loop = asyncio.get_running_loop()
        server = await loop.create_server(self._create_protocol, "127.0.0.1", 0)
        self.port = server.sockets[0].getsockname()[1]
        yield
        server.close()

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

    def _create_protocol(self):
        if self.is_available:
            return SMTP(self, hostname="localhost")
        self.dropped_connection_count += 1
        return DisconnectingProtocol()


class DisconnectingProtocol(asyncio.Protocol):
    def connection_made(self, transport):
        transport.abort()
