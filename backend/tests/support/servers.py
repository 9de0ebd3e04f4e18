import asyncio
import inspect
import socket
from contextlib import contextmanager
from threading import Thread

import uvicorn

from tests.support.api import REQUEST_TIMEOUT_SECONDS


@contextmanager
def open_loopback_socket():
    """Yield a listening socket and its URL. Clients queue on it until a server accepts them."""
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        server_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        yield server_socket, f"http://127.0.0.1:{server_socket.getsockname()[1]}"


@contextmanager
def serve_in_thread(app):
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_keep_alive=600))
    with open_loopback_socket() as (server_socket, url):
        thread = Thread(target=server.run, args=([server_socket],), daemon=True)
        thread.start()
        try:
            yield url
        finally:
            server.should_exit = True
            thread.join()


async def wait_until(predicate):
    """Poll a synchronous or asynchronous predicate until it returns a true value."""
    async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
        while True:
            result = predicate()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(0.02)
