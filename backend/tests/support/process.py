import asyncio
import os
import sys
from contextlib import asynccontextmanager
from pathlib import Path

from httpx import AsyncHTTPTransport, Limits

from tests.support.api import Api
from tests.support.environment import build_process_environment
from tests.support.servers import open_loopback_socket

JOB_INTERVALS = {
    "outbox_interval_seconds": 0.1,
    "cleanup_interval_seconds": 0.2,
    "partner_poll_interval_seconds": 0.2,
}


class ServerProcess:
    """Uvicorn in a child process. The test owns the socket, so a restart keeps the port."""

    def __init__(self, setting_values, server_socket, url, log_path):
        self.url = url
        self.log_path = log_path
        self.api = Api(AsyncHTTPTransport(limits=Limits(max_keepalive_connections=0)), url)
        self._descriptor = server_socket.fileno()
        self._environment = build_process_environment(setting_values | JOB_INTERVALS)
        self._process = None

    async def start_process(self):
        with self.log_path.open("a") as log_file:
            self._process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "uvicorn", "tilia.main:create_app", "--factory"),
                f"--fd={self._descriptor}",
                pass_fds=[self._descriptor],
                env=self._environment,
                stdout=log_file,
                stderr=log_file,
            )
        assert await self.is_healthy()

    async def is_healthy(self):
        return (await self.api.anonymous.get("/health")).is_success

    async def terminate_process(self):
        self._process.terminate()
        await self._process.wait()

    def count_open_files(self, directory):
        """Count the process's descriptors for files under `directory`. Requires Linux."""
        links = Path(f"/proc/{self._process.pid}/fd").iterdir()
        return sum(Path(os.path.realpath(link)).is_relative_to(directory) for link in links)

    async def kill_process(self):
        if self._process.returncode is None:
            self._process.kill()
        await self._process.wait()


@asynccontextmanager
async def run_server(setting_values, log_path):
    with open_loopback_socket() as (server_socket, url):
        server = ServerProcess(setting_values, server_socket, url, log_path)
        try:
            await server.start_process()
            yield server
        finally:
            await server.kill_process()
            # pytest shows this output when the test fails.
            print(log_path.read_text())
