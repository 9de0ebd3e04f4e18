"""Inspects an upload's files in a child process of its own, which gets them through a pipe."""

import asyncio
import json
import logging
import os
import sys
from collections.abc import AsyncIterator, Hashable, Sequence
from contextlib import asynccontextmanager, suppress
from signal import Signals
from weakref import WeakValueDictionary

import anyio
from anyio.abc import Process
from anyio.streams.buffered import BufferedByteReceiveStream

from tilia.errors import ApiError, ErrorCode, ServiceUnavailableError
from tilia.files.forms import UploadedFile
from tilia.files.inspection import MEBIBYTE, FileProperties, MediaType
from tilia.files.storage import FileStorage

logger = logging.getLogger(__name__)

INSPECTOR_COMMAND = [sys.executable, "-P", "-m", "tilia.files.inspector_process"]
MAX_PROCESS_COUNT = 4
MAX_PROCESS_COUNT_PER_CLIENT = 2
# Wall-clock time. A file that is too complex exceeds the process's CPU limit long before.
TIMEOUT_SECONDS = 60
MAX_RESPONSE_BYTE_COUNT = 4096
# Each chunk costs a thread switch. Unlike downloads, few of these run at once.
PIPE_CHUNK_BYTE_COUNT = MEBIBYTE
# The CPU limit, and the crashes that a file or the memory limit causes. Any other exit, such as
# SIGKILL from the kernel's out-of-memory killer, says nothing about the file.
FILE_FAILURE_SIGNALS = {
    Signals.SIGPROF,
    Signals.SIGABRT,
    Signals.SIGBUS,
    Signals.SIGFPE,
    Signals.SIGILL,
    Signals.SIGSEGV,
    Signals.SIGTRAP,
}

process_limiter = anyio.CapacityLimiter(MAX_PROCESS_COUNT)
client_semaphores = WeakValueDictionary[Hashable, asyncio.Semaphore]()


async def inspect_files(
    storage: FileStorage, client_id: Hashable, files: Sequence[UploadedFile]
) -> list[FileProperties]:
    """Raise a 422 error for the first invalid file, and a 503 error if the machine is at fault."""
    semaphore = client_semaphores.setdefault(
        client_id, asyncio.Semaphore(MAX_PROCESS_COUNT_PER_CLIENT)
    )
    async with semaphore, process_limiter:
        with anyio.move_on_after(TIMEOUT_SECONDS):
            async with start_inspector() as process:
                return [await request_inspection(process, storage, file) for file in files]
    raise report_unavailability(f"The file inspection exceeded {TIMEOUT_SECONDS=}")


@asynccontextmanager
async def start_inspector() -> AsyncIterator[Process]:
    # Only the interpreter's variables are passed on, because the others hold the server's keys.
    environment = {
        name: value for name, value in os.environ.items() if name.startswith(("PYTHON", "LD_"))
    }
    async with await anyio.open_process(INSPECTOR_COMMAND, env=environment, stderr=None) as process:
        try:
            yield process
        finally:
            with suppress(ProcessLookupError):
                process.kill()


async def request_inspection(
    process: Process, storage: FileStorage, file: UploadedFile
) -> FileProperties:
    assert process.stdin is not None
    assert process.stdout is not None
    try:
        await process.stdin.send(b"%d\n" % file.byte_count)
        async with storage.open_reader(file.key, PIPE_CHUNK_BYTE_COUNT) as chunks:
            async for chunk in chunks:
                await process.stdin.send(chunk)
        output = BufferedByteReceiveStream(process.stdout)
        response = json.loads(await output.receive_until(b"\n", MAX_RESPONSE_BYTE_COUNT))
    except (anyio.BrokenResourceError, anyio.ClosedResourceError, anyio.IncompleteRead) as error:
        raise build_exit_error(file, await process.wait()) from error
    if "code" in response:
        raise file.build_error(response["code"], response["detail"])
    return FileProperties(MediaType(response["media_type"]), response["page_count"])


def build_exit_error(file: UploadedFile, return_code: int) -> ApiError:
    if -return_code not in FILE_FAILURE_SIGNALS:
        return report_unavailability(f"The file inspection ended with {return_code=}")
    signal_name = Signals(-return_code).name
    logger.warning("A file ended its inspection with signal=%s", signal_name)
    return file.build_error(
        "pdf_damaged" if file.media_type == MediaType.PDF else "image_damaged",
        f"The file cannot be parsed within the time and memory limits: signal={signal_name}",
    )


def report_unavailability(detail: str) -> ServiceUnavailableError:
    logger.error(detail)
    return ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, detail)
