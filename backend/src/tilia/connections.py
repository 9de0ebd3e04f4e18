"""Ends stalled connections, for which ASGI has no message.

Uvicorn's own close waits until its write buffer is empty, so a client that stops reading would
keep its connection, and the worker that serves it, alive for ever.
"""

import asyncio
import signal
import socket
import sys
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from types import FrameType

from starlette.types import Receive

# Below the 10 seconds after which Docker kills a container.
SHUTDOWN_GRACE_PERIOD_SECONDS = 8
SHUTDOWN_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def get_transport(receive: Receive) -> asyncio.Transport | None:
    """Return the transport behind Uvicorn's own `receive`, and None for any other callable."""
    request_cycle = getattr(receive, "__self__", None)
    return getattr(request_cycle, "transport", None)


def set_send_timeout(transport: asyncio.Transport, timeout_seconds: float) -> None:
    """Make the kernel reset the connection once the client accepts no data for `timeout_seconds`.

    A timeout around `send` would also end a slow download, because `send` blocks until a large
    part of the kernel's buffer is free.
    """
    if sys.platform == "linux" and not transport.is_closing():
        # A Unix socket has no such option; its proxy times out the client.
        with suppress(OSError):
            transport.get_extra_info("socket").setsockopt(
                socket.IPPROTO_TCP, socket.TCP_USER_TIMEOUT, round(timeout_seconds * 1000)
            )


@contextmanager
def abort_on_shutdown(transports: Iterable[asyncio.Transport]) -> Iterator[None]:
    """Abort the `transports` that outlast the grace period after a shutdown signal.

    Their requests see a disconnect and clean up as usual. ASGI announces a shutdown only after
    the last connection has closed, so this extends Uvicorn's signal handlers.
    """
    loop = asyncio.get_running_loop()
    server_handlers = {number: signal.getsignal(number) for number in SHUTDOWN_SIGNALS}

    def abort_transports() -> None:
        for transport in list(transports):
            transport.abort()

    def handle_signal(number: int, frame: FrameType | None) -> None:
        loop.call_soon_threadsafe(loop.call_later, SHUTDOWN_GRACE_PERIOD_SECONDS, abort_transports)
        if callable(server_handler := server_handlers[signal.Signals(number)]):
            server_handler(number, frame)

    for number in SHUTDOWN_SIGNALS:
        signal.signal(number, handle_signal)
    try:
        yield
    finally:
        for number, server_handler in server_handlers.items():
            signal.signal(number, server_handler)
