import logging


def strip_query_string(record: logging.LogRecord) -> bool:
    """Keep confirmation tokens, which arrive in a query string, out of the access log."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            value.partition("?")[0] if isinstance(value, str) else value for value in record.args
        )
    return True


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("uvicorn.access").addFilter(strip_query_string)
    # pypdf's messages quote the content of the document.
    logging.getLogger("pypdf").setLevel(logging.CRITICAL)
    # APScheduler warns when a job runs longer than its interval, which is normal under load.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
