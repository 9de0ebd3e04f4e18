"""Slow and stalled transfers. Their pauses are real, because the kernel measures them."""

import asyncio
from contextlib import ExitStack, closing
from urllib.parse import urlsplit

import pytest

from tests.support.servers import wait_until
from tests.support.sync import create_blob
from tilia.connections import SHUTDOWN_GRACE_PERIOD_SECONDS

# Larger than the socket buffers of both ends.
BLOB = bytes(16 * 1024 * 1024)


@pytest.fixture
async def send_request(server, policyholder):
    """Send the start of a raw request, and return the reader of its response."""
    address = urlsplit(server.url)

    async def send_request(request_line, headers="", body=""):
        reader, writer = await asyncio.open_connection(address.hostname, address.port)
        stack.enter_context(closing(writer))
        writer.write(
            f"{request_line} HTTP/1.1\r\nHost: {address.netloc}\r\n{headers}"
            f"Authorization: Bearer {policyholder.access_token}\r\n\r\n{body}".encode()
        )
        return reader

    with ExitStack() as stack:
        yield send_request


@pytest.fixture
async def download(policyholder, send_request):
    """The reader of a download of BLOB, of which only the headers are read."""
    await create_blob(policyholder, BLOB)
    reader = await send_request("GET /sync/blob")
    await reader.readuntil(b"\r\n\r\n")
    return reader


@pytest.mark.settings(transfer_idle_timeout_seconds=1)
async def test_stalled_body_closes_the_connection(send_request):
    reader = await send_request("POST /login", "Content-Length: 2\r\n", "{")

    assert (await reader.read()).startswith(b"HTTP/1.1 408")


@pytest.mark.settings(transfer_idle_timeout_seconds=1)
async def test_slow_upload_outlasts_the_timeout(policyholder):
    async def generate_chunks():
        for _ in range(15):
            yield b"x"
            await asyncio.sleep(0.1)

    assert (await create_blob(policyholder, generate_chunks())).status_code == 204


@pytest.mark.settings(transfer_idle_timeout_seconds=2)
async def test_slow_download_outlasts_the_timeout(download):
    content = b""
    for _ in range(40):
        content += await download.readexactly(64 * 1024)
        await asyncio.sleep(0.1)

    assert content + await download.readexactly(len(BLOB) - len(content)) == BLOB


@pytest.mark.settings(transfer_idle_timeout_seconds=1)
async def test_stalled_download_releases_its_file_and_connection(
    server, download, storage_directory
):
    await wait_until(lambda: server.count_open_files(storage_directory) == 0)

    with pytest.raises(ConnectionResetError):
        await download.read()


@pytest.mark.settings(transfer_idle_timeout_seconds=3600)
@pytest.mark.usefixtures("download")
async def test_stalled_transfers_do_not_prevent_a_shutdown(server, send_request):
    upload = await send_request("POST /login", "Content-Length: 2\r\nExpect: 100-continue\r\n", "{")
    await upload.readuntil(b"100 Continue")

    async with asyncio.timeout(3 * SHUTDOWN_GRACE_PERIOD_SECONDS):
        await server.terminate_process()

    assert "Application shutdown complete" in server.log_path.read_text()
