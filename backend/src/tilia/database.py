"""The engine, the declarative base and the request-scoped session."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import DateTime, MetaData, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

from tilia.settings import DatabaseSettings

NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={datetime: DateTime(timezone=True)},
    )


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    url = make_url(str(settings.database_url)).set(drivername="postgresql+asyncpg")
    # hide_parameters keeps personal data out of logged exceptions.
    return create_async_engine(url, hide_parameters=True)


async def get_database_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield a session that rolls back unless a service commits it."""
    async with connection.app.state.session_factory() as session:
        yield session


DatabaseSession = Annotated[AsyncSession, Depends(get_database_session, scope="function")]
