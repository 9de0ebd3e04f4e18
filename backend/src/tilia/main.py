"""The application factory: `uvicorn tilia.main:create_app --factory`."""

import logging
import sys
from collections.abc import Sequence
from typing import NoReturn

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import APIRoute
from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from tilia.account_deletion import pages as deletion_pages
from tilia.account_deletion import router as account_deletion
from tilia.account_management import router as account_management
from tilia.authentication import router as authentication
from tilia.contracts import router as contracts
from tilia.error_handlers import register_error_handlers
from tilia.errors import describe_errors
from tilia.health import router as health
from tilia.instruments import LogRecordCounter, is_shared_directory_missing
from tilia.lifespan import manage_resources
from tilia.logs import configure_logging
from tilia.mailbox import router as mailbox
from tilia.metrics import router as metrics
from tilia.middleware import BodyLimitMiddleware, SecurityHeadersMiddleware
from tilia.monitoring import REQUEST_ID_HEADER, MonitoringMiddleware
from tilia.prescriptions import router as prescriptions
from tilia.registration import router as registration
from tilia.settings import Settings
from tilia.statements import router as statements
from tilia.submissions import router as submissions
from tilia.subscriptions import router as subscriptions
from tilia.sync import router as sync
from tilia.visits import router as visits

logger = logging.getLogger(__name__)

ROUTERS = [
    health.router,
    registration.router,
    authentication.router,
    account_management.router,
    account_deletion.router,
    deletion_pages.router,
    submissions.router,
    statements.router,
    mailbox.router,
    mailbox.confirmation_router,
    subscriptions.router,
    sync.router,
    visits.router,
    prescriptions.router,
    contracts.backoffice_router,
    account_management.backoffice_router,
    registration.backoffice_router,
    submissions.backoffice_router,
    statements.backoffice_router,
    metrics.router,
]


def get_operation_id(route: APIRoute) -> str:
    return route.name


def create_api(cors_origins: Sequence[str] = ()) -> FastAPI:
    """Create the application without settings, which suffices for the OpenAPI export."""
    app = FastAPI(
        title="Tilia API",
        version="1.0.0",
        lifespan=manage_resources,
        generate_unique_id_function=get_operation_id,
        openapi_url=None,
        redirect_slashes=False,
        responses=describe_errors(413, 422, 503),
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After", REQUEST_ID_HEADER],
    )
    app.add_middleware(SecurityHeadersMiddleware)
    app.add_middleware(MonitoringMiddleware)
    return app


def abort_startup(reason: str) -> NoReturn:
    logger.critical("The server cannot start: %s", reason)
    sys.exit(STARTUP_FAILURE)


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        abort_startup(
            "; ".join(
                f"{'.'.join(map(str, violation['loc'])).upper()}: {violation['msg']}"
                for violation in error.errors()
            )
        )


def create_app() -> FastAPI:
    configure_logging()
    settings = load_settings()
    if settings.metrics_api_key and is_shared_directory_missing():
        abort_startup("METRICS_API_KEY needs PROMETHEUS_MULTIPROC_DIR to name a directory")
    logging.getLogger().addHandler(LogRecordCounter(logging.WARNING))
    app = create_api(settings.cors_origins)
    app.state.settings = settings
    return app
