import asyncio
import sys

import anyio
import pytest

from tests.support.api import read_error
from tests.support.documents import JPEG, PDF, build_array_bomb_pdf, pad_file
from tests.support.submissions import create_submission, upload_submission
from tilia.files import inspector
from tilia.files.inspection import MEBIBYTE


@pytest.fixture
def replace_parser(monkeypatch):
    def replace_parser(statement):
        """Run the real inspector process, with `statement` as the body of `inspect_file`."""
        script = f"""
import ctypes, os, signal, time
from tilia.files import inspector_process
def inspect_file(content):
    {statement}
inspector_process.inspect_file = inspect_file
inspector_process.MAX_CPU_SECONDS = 0.2
inspector_process.limit_resources()
inspector_process.serve_requests()
"""
        monkeypatch.setattr(inspector, "INSPECTOR_COMMAND", [sys.executable, "-c", script])

    return replace_parser


@pytest.fixture
def processes(monkeypatch):
    """A queue of the started processes."""
    queue = asyncio.Queue()
    open_process = anyio.open_process

    async def record_process(*arguments, **options):
        process = await open_process(*arguments, **options)
        queue.put_nowait(process)
        return process

    monkeypatch.setattr(anyio, "open_process", record_process)
    return queue


async def test_twenty_photos_share_one_process(policyholder, processes):
    await create_submission(policyholder, [JPEG] * 20)

    assert processes.qsize() == 1


@pytest.mark.parametrize(
    "statement",
    ["ctypes.string_at(0)", "while True: pass", "raise MemoryError"],
    ids=["crash", "CPU limit", "memory limit"],
)
@pytest.mark.parametrize(
    ("content", "expected_code"),
    [(PDF, "pdf_damaged"), (JPEG, "image_damaged")],
    ids=["PDF", "JPEG"],
)
async def test_file_that_ends_its_process_is_refused(
    policyholder, replace_parser, statement, content, expected_code
):
    replace_parser(statement)

    assert read_error(await upload_submission(policyholder, [content])) == (422, expected_code)


async def test_pdf_with_millions_of_arrays_is_refused_alone(policyholder, other_policyholder):
    bomb_response, response = await asyncio.gather(
        upload_submission(policyholder, [build_array_bomb_pdf(20_000_000)]),
        upload_submission(other_policyholder, [build_array_bomb_pdf(10)]),
    )

    assert read_error(bomb_response) == (422, "pdf_damaged")
    assert response.status_code == 201


async def test_process_killed_by_the_system_asks_for_a_retry(policyholder, replace_parser):
    replace_parser("os.kill(os.getpid(), signal.SIGKILL)")

    assert read_error(await upload_submission(policyholder)) == (503, "service_unavailable")


async def test_process_that_fails_to_start_asks_for_a_retry(policyholder, monkeypatch):
    monkeypatch.setattr(inspector, "INSPECTOR_COMMAND", [sys.executable, "-c", "exit(1)"])

    response = await upload_submission(policyholder, [pad_file(PDF, 5 * MEBIBYTE)])

    assert read_error(response) == (503, "service_unavailable")


async def test_process_without_cpu_time_asks_for_a_retry(policyholder, replace_parser, monkeypatch):
    replace_parser("time.sleep(3600)")
    monkeypatch.setattr(inspector, "TIMEOUT_SECONDS", 0.1)

    assert read_error(await upload_submission(policyholder)) == (503, "service_unavailable")


async def test_one_account_cannot_occupy_every_process(
    policyholder, other_policyholder, replace_parser, processes, monkeypatch
):
    regular_command = inspector.INSPECTOR_COMMAND
    replace_parser("time.sleep(3600)")
    uploads = asyncio.gather(*(upload_submission(policyholder) for _ in range(6)))
    blocked_processes = [await processes.get(), await processes.get()]
    monkeypatch.setattr(inspector, "INSPECTOR_COMMAND", regular_command)

    await create_submission(other_policyholder)

    assert processes.qsize() == 1
    for process in blocked_processes:
        process.kill()
    await uploads


@pytest.mark.parametrize(
    ("expression", "expected_value"),
    [
        ("'ENCRYPTION_KEY' in os.environ", "False"),
        ("inspector_process.resource.getrlimit(inspector_process.resource.RLIMIT_CORE)", "(0, 0)"),
    ],
    ids=["keys", "core dump"],
)
async def test_process_cannot_leak_secrets(
    policyholder, replace_parser, monkeypatch, expression, expected_value
):
    monkeypatch.setenv("ENCRYPTION_KEY", "secret")
    replace_parser(f"raise inspector_process.InvalidFileError('image_damaged', str({expression}))")

    response = await upload_submission(policyholder)

    assert response.json()["detail"] == f"pages.0: {expected_value}"
