import json
import sys

import anyio
import pytest

from tests.support.environment import build_process_environment
from tests.support.metrics import METRICS_API_KEY


async def read_startup_error(setting_values, *options):
    """Start a server that must fail, and return the events of its error records."""
    with anyio.fail_after(60):
        result = await anyio.run_process(
            [
                *(sys.executable, "-m", "uvicorn", "tilia.main:create_app", "--factory"),
                *("--port=0", "--log-config=log-config.json", *options),
            ],
            env=build_process_environment(setting_values),
            check=False,
        )
    records = map(json.loads, result.stderr.splitlines())
    return {record["event"] for record in records if record["level"] != "info"}


@pytest.mark.settings(jwt_secret="")
async def test_startup_names_a_missing_setting(setting_values):
    events = await read_startup_error(setting_values)

    assert events == {"The server cannot start: JWT_SECRET: Field required"}


@pytest.mark.settings(metrics_api_key=METRICS_API_KEY)
async def test_several_workers_refuse_metrics_without_a_shared_directory(setting_values):
    events = await read_startup_error(setting_values, "--workers=2")

    assert any("PROMETHEUS_MULTIPROC_DIR" in event for event in events)


async def test_failed_start_check_is_one_line(setting_values, storage_directory):
    # This file shows that another installation uses storage_directory.
    (storage_directory / "ab").mkdir()
    (storage_directory / "ab" / ("ab" * 16)).touch()

    events = await read_startup_error(setting_values)

    [event] = events - {"Application startup failed. Exiting."}
    assert "STORAGE_DIRECTORY" in event
    assert "\n" not in event
