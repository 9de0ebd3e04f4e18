"""Renders all `logging` records as JSON lines, or as text if standard error is a terminal."""

import logging
import sys
import traceback

import asyncpg
import structlog
from structlog.typing import ExcInfo, Processor

from tilia.installation.checks import InstallationError

access_logger = logging.getLogger("tilia.access")

# These messages name code, files or hosts. Any other may quote data, as PostgreSQL's DETAIL does.
ERRORS_WITH_SAFE_MESSAGE = (AttributeError, ImportError, NameError, OSError, TypeError)
POSTGRES_ERROR_FIELDS = ("sqlstate", "table_name", "column_name", "constraint_name")


def describe_exception(error: BaseException) -> str:
    name = f"{type(error).__module__}.{type(error).__qualname__}".removeprefix("builtins.")
    if isinstance(error, asyncpg.PostgresError):
        fields = {field: getattr(error, field, None) for field in POSTGRES_ERROR_FIELDS}
        return f"{name}: " + " ".join(f"{key}={value}" for key, value in fields.items() if value)
    if isinstance(error, ERRORS_WITH_SAFE_MESSAGE):
        return f"{name}: {error}"
    return name


def list_exceptions(error: BaseException | None) -> list[BaseException]:
    """Return `error`, its chain of causes, and the members of each exception group in it."""
    errors: list[BaseException] = []
    while error is not None and error not in errors:
        errors.append(error)
        if isinstance(error, BaseExceptionGroup):
            errors += error.exceptions
        error = error.__cause__ or error.__context__
    return errors


def format_exception(exc_info: ExcInfo) -> str:
    return "Caused by ".join(
        f"{describe_exception(error)}\n{''.join(traceback.format_tb(error.__traceback__))}"
        for error in list_exceptions(exc_info[1])
    )


def create_formatter() -> logging.Formatter:
    """log-config.json also names this function, for Uvicorn's supervisor process."""
    renderer: Processor = (
        structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
        if sys.stderr.isatty()
        else structlog.processors.JSONRenderer()
    )
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.ExtraAdder(["client", "method", "route", "status", "duration_ms"]),
            structlog.processors.ExceptionRenderer(format_exception),
        ],
        processor=renderer,
    )


def omit_handshake_record(record: logging.LogRecord) -> bool:
    """Uvicorn logs a WebSocket handshake with its path and query string."""
    return '"WebSocket %s"' not in str(record.msg)


def replace_lifespan_traceback(record: logging.LogRecord) -> bool:
    """Starlette hands Uvicorn a lifespan's failure as text, while it handles the exception."""
    error = sys.exception()
    if error and "Traceback (most recent call last)" in str(record.msg):
        record.msg, record.exc_info = "The start or the shutdown failed", sys.exc_info()
        # A failed start check has logged its cause and remedy as one line.
        return not isinstance(error, InstallationError)
    return True


def truncate_to_first_line(record: logging.LogRecord) -> bool:
    """The further lines of an asyncio record quote the failed task's exception message."""
    record.msg, record.args = record.getMessage().partition("\n")[0], None
    return True


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(create_formatter())
    # Debug records quote WebSocket frames, which carry access tokens.
    handler.setLevel(logging.INFO)
    logging.basicConfig(handlers=[handler], force=True)
    logging.captureWarnings(True)

    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    logging.getLogger("uvicorn.error").addFilter(omit_handshake_record)
    logging.getLogger("uvicorn.error").addFilter(replace_lifespan_traceback)
    logging.getLogger("asyncio").addFilter(truncate_to_first_line)

    # Uvicorn's access log quotes paths. `access_logger` replaces it, and follows its options.
    uvicorn_access_logger = logging.getLogger("uvicorn.access")
    access_logger.setLevel(uvicorn_access_logger.getEffectiveLevel())
    access_logger.disabled = not uvicorn_access_logger.hasHandlers()
    uvicorn_access_logger.handlers.clear()
    uvicorn_access_logger.propagate = False

    # APScheduler warns when a job runs longer than its interval, which is normal under load.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
