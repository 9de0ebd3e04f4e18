"""The application factory: `uvicorn tilia.main:create_app --factory`."""

import gc
from collections.abc import Sequence

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import APIRoute

from tilia.accounts import router as accounts
from tilia.contracts import router as contracts
from tilia.error_handlers import register_error_handlers
from tilia.errors import describe_errors
from tilia.events import router as events
from tilia.health import router as health
from tilia.lifespan import manage_resources
from tilia.logs import configure_logging
from tilia.mailbox import router as mailbox
from tilia.middleware import BodyLimitMiddleware, SecurityHeadersMiddleware
from tilia.prescriptions import router as prescriptions
from tilia.registration import router as registration
from tilia.sessions import router as sessions
from tilia.settings import Settings
from tilia.statements import router as statements
from tilia.submissions import router as submissions
from tilia.sync import router as sync
from tilia.visits import router as visits

# With Python's default threshold, the collector keeps traversing the objects of open requests.
GC_ALLOCATION_THRESHOLD = 20_000
ROUTERS = [
    health.router,
    registration.router,
    sessions.router,
    accounts.router,
    submissions.router,
    statements.router,
    mailbox.router,
    mailbox.confirmation_router,
    events.router,
    sync.router,
    visits.router,
    prescriptions.router,
    contracts.backoffice_router,
    accounts.backoffice_router,
    registration.backoffice_router,
    submissions.backoffice_router,
    statements.backoffice_router,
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
        expose_headers=["ETag", "Retry-After"],
    )
    app.add_middleware(SecurityHeadersMiddleware)
    return app


def create_app() -> FastAPI:
    configure_logging()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    settings = Settings()
    app = create_api(settings.cors_origins)
    app.state.settings = settings
    return app
