"""The application factory: `uvicorn tilia.main:create_app --factory`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import APIRoute
from sqlalchemy.ext.asyncio import async_sessionmaker

from tilia.database import create_database_engine
from tilia.errors import register_error_handlers
from tilia.health.router import router as health_router
from tilia.settings import Settings

ROUTERS: list[APIRouter] = [health_router]


def get_operation_id(route: APIRoute) -> str:
    return route.name


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    engine = create_database_engine(app.state.settings)
    app.state.session_factory = async_sessionmaker(engine, expire_on_commit=False)
    yield
    await engine.dispose()


def create_api() -> FastAPI:
    """Create the routes without settings, which suffices for the OpenAPI export."""
    app = FastAPI(
        title="Tilia API",
        version="1.0.0",
        lifespan=manage_resources,
        generate_unique_id_function=get_operation_id,
        openapi_url=None,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    app = create_api()
    app.state.settings = settings
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )
    return app
