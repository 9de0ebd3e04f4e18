"""The metrics that each worker counts. Workers share them through PROMETHEUS_MULTIPROC_DIR."""

import logging
import multiprocessing
import os

from prometheus_client import CollectorRegistry, Counter, Histogram, Metric
from prometheus_client.multiprocess import MultiProcessCollector

SHARED_DIRECTORY_VARIABLE = "PROMETHEUS_MULTIPROC_DIR"

worker_registry = CollectorRegistry()
REQUEST_DURATION = Histogram(
    "tilia_request_duration_seconds",
    "Time from a request's headers to the end of its response or WebSocket",
    ["method", "route", "status"],
    buckets=[0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 30, 120],
    registry=worker_registry,
)
LOG_RECORDS = Counter(
    "tilia_log_records", "Logged warnings and errors", ["logger", "level"], registry=worker_registry
)


class LogRecordCounter(logging.Handler):
    def emit(self, record: logging.LogRecord) -> None:
        LOG_RECORDS.labels(record.name, record.levelname.lower()).inc()


def is_shared_directory_missing() -> bool:
    """A worker of `uvicorn --workers` would report only its own share of the requests."""
    directory = os.environ.get(SHARED_DIRECTORY_VARIABLE)
    if directory is None:
        return multiprocessing.parent_process() is not None
    return not os.path.isdir(directory)


def collect_worker_metrics() -> list[Metric]:
    """Return the sum of all workers."""
    if SHARED_DIRECTORY_VARIABLE in os.environ:
        return list(MultiProcessCollector(None).collect())  # type: ignore[no-untyped-call]
    return list(worker_registry.collect())
