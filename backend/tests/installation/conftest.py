from contextlib import asynccontextmanager

import pytest
from fastapi import FastAPI
from httpx import ASGITransport

from tests.support.api import Api
from tilia.error_handlers import register_error_handlers
from tilia.lifespan import manage_resources
from tilia.settings import Settings


@pytest.fixture
def run_worker(shared_app, setting_values):
    @asynccontextmanager
    async def run_worker(**overrides):
        """Yield the `Api` of a worker with its own state, so that several can run at once."""
        app = FastAPI()
        app.include_router(shared_app.router)
        register_error_handlers(app)
        app.state.settings = Settings(**setting_values | overrides)
        async with manage_resources(app):
            api = Api(ASGITransport(app), "http://tilia.test")
            api.state = app.state
            yield api

    return run_worker


@pytest.fixture
def start_worker(run_worker):
    async def start_worker(**overrides):
        """Start a worker and stop it again."""
        async with run_worker(**overrides):
            pass

    return start_worker
