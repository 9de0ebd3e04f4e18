"""The engine, the declarative base and the request-scoped sessions.

The function that owns a transaction opens it with `async with session.begin()`, and the functions
that it calls never commit. A function that only reads takes a `Reader`, and one that writes or
locks takes an `AsyncSession`.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from enum import StrEnum
from typing import Annotated, NoReturn, Protocol, TypeVar, TypeVarTuple
from urllib.parse import parse_qsl, urlencode

from fastapi import Depends, Request
from sqlalchemy import (
    Date,
    DateTime,
    Enum,
    MetaData,
    Result,
    ScalarResult,
    Select,
    Text,
    cast,
    event,
    func,
    select,
)
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, ORMExecuteState, Session, mapped_column, registry

from tilia.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 10
QUERY_TIMEOUT_SECONDS = 60
# A firewall may drop a connection after four idle minutes, without notifying either side.
MAX_CONNECTION_AGE_SECONDS = 180
NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}

ValueT = TypeVar("ValueT")
ColumnsT = TypeVarTuple("ColumnsT")

BERLIN_TODAY = cast(func.timezone("Europe/Berlin", func.now()), Date)

InsertTimestamp = Annotated[datetime, mapped_column(server_default=func.now())]


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text(),
            datetime: DateTime(timezone=True),
            StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
        },
    )


def build_connect_arguments(database_url: str) -> dict[str, object]:
    """Return the `dsn` and `timeout` arguments of `asyncpg.connect`.

    asyncpg parses libpq parameters such as `sslmode`, but would send `connect_timeout` as a
    server setting, which PostgreSQL refuses.
    """
    address, _, query = database_url.partition("?")
    parameters = dict(parse_qsl(query))
    timeout_seconds = int(parameters.pop("connect_timeout", CONNECT_TIMEOUT_SECONDS))
    return {
        "dsn": f"{address}?{urlencode(parameters)}",
        # As in libpq, zero or less disables the timeout.
        "timeout": timeout_seconds if timeout_seconds > 0 else None,
    }


def create_database_engine(
    settings: DatabaseSettings,
    query_timeout_seconds: float | None = None,
    isolation_level: str | None = None,
) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            **build_connect_arguments(settings.database_url),
            "command_timeout": query_timeout_seconds,
        },
        isolation_level=isolation_level,
        pool_size=settings.database_pool_size,
        # An overflow connection is closed after one use, which costs more than waiting.
        max_overflow=0,
        pool_recycle=MAX_CONNECTION_AGE_SECONDS,
        # Keeps personal data out of logged exceptions.
        hide_parameters=True,
    )


async def acquire_advisory_lock(session: AsyncSession, name: str) -> None:
    """Wait for the lock `name`, and hold it until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


class Reader(Protocol):
    """The part of `AsyncSession` that only reads."""

    async def execute(self, statement: Select[*ColumnsT], /) -> Result[*ColumnsT]: ...
    async def scalar(self, statement: Select[ValueT], /) -> ValueT | None: ...
    async def scalars(self, statement: Select[ValueT], /) -> ScalarResult[ValueT]: ...
    async def get(self, entity: type[ValueT], ident: object, /) -> ValueT | None: ...
    async def get_one(self, entity: type[ValueT], ident: object, /) -> ValueT: ...
    async def close(self) -> None: ...


class ReadOnlySession(Session):
    """Refuses writes, which autocommit would apply outside any transaction."""


@event.listens_for(ReadOnlySession, "do_orm_execute")
def reject_write_statement(state: ORMExecuteState) -> None:
    if state.is_insert or state.is_update or state.is_delete:
        raise RuntimeError("A read session cannot execute INSERT, UPDATE or DELETE")


@event.listens_for(ReadOnlySession, "before_flush")
def reject_flush(*_arguments: object) -> NoReturn:
    raise RuntimeError("A read session cannot flush changed rows")


class Database:
    """One connection pool with two kinds of session."""

    def __init__(self, settings: DatabaseSettings) -> None:
        # Autocommit saves a read its BEGIN and ROLLBACK round trips. As the pool's default, it
        # also needs no change of the isolation level on each checkout.
        self.read_engine = create_database_engine(settings, QUERY_TIMEOUT_SECONDS, "AUTOCOMMIT")
        self.open_read_session = async_sessionmaker(
            self.read_engine, sync_session_class=ReadOnlySession
        )
        write_engine = self.read_engine.execution_options(isolation_level="READ COMMITTED")
        self.open_session = async_sessionmaker(write_engine, expire_on_commit=False)


async def get_read_session(request: Request) -> AsyncIterator[Reader]:
    database: Database = request.app.state.database
    async with database.open_read_session() as session:
        yield session


async def get_write_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield a session that rolls back unless the owner of its transaction commits it."""
    database: Database = request.app.state.database
    async with database.open_session() as session:
        yield session


ReadSession = Annotated[Reader, Depends(get_read_session, scope="function")]
WriteSession = Annotated[AsyncSession, Depends(get_write_session, scope="function")]


async def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


AppDatabase = Annotated[Database, Depends(get_database)]
