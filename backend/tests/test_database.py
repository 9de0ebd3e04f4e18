import pytest
from sqlalchemy import delete, make_url, select, text

from tilia.contracts.models import ContractRow
from tilia.database import Database, build_connect_arguments, create_database_engine
from tilia.settings import DatabaseSettings


async def test_database_url_accepts_libpq_parameters(database_url):
    parameters = {"sslmode": "prefer", "application_name": "tilia-test"}
    url = make_url(database_url).update_query_dict(parameters).render_as_string(hide_password=False)
    engine = create_database_engine(DatabaseSettings(database_url=url))

    async with engine.connect() as connection:
        application_name = await connection.scalar(text("SHOW application_name"))
    await engine.dispose()

    assert application_name == "tilia-test"


async def test_database_url_accepts_connect_timeout(database_url):
    url = make_url(database_url).update_query_dict({"connect_timeout": "5"})
    settings = DatabaseSettings(database_url=url.render_as_string(hide_password=False))
    engine = create_database_engine(settings)

    async with engine.connect() as connection:
        database_name = await connection.scalar(text("SELECT current_database()"))
    await engine.dispose()

    assert database_name == url.database


@pytest.mark.parametrize(
    ("query", "expected_timeout"),
    [("", 10), ("?connect_timeout=5", 5), ("?connect_timeout=0", None)],
)
def test_connect_timeout_sets_the_timeout_argument(query, expected_timeout):
    assert build_connect_arguments(f"postgresql:///tilia{query}")["timeout"] == expected_timeout


async def test_write_session_discards_uncommitted_changes_on_a_connection_that_has_read(
    database_url,
):
    database = Database(DatabaseSettings(database_url=database_url, database_pool_size=1))
    async with database.open_read_session() as session:
        await session.execute(text("SELECT 1"))

    async with database.open_session() as session:
        await session.execute(text("CREATE TABLE uncommitted ()"))

    async with database.open_read_session() as session:
        table_name = await session.scalar(text("SELECT to_regclass('uncommitted')"))
    await database.read_engine.dispose()
    assert table_name is None


async def test_read_session_refuses_a_write_statement(app):
    async with app.state.database.open_read_session() as session:
        with pytest.raises(RuntimeError, match="A read session cannot execute"):
            await session.execute(delete(ContractRow))


async def test_read_session_refuses_to_flush_a_changed_row(app, policyholder):
    async with app.state.database.open_read_session() as session:
        contract = await session.scalar(select(ContractRow))
        contract.city = "Leipzig"

        with pytest.raises(RuntimeError, match="A read session cannot flush"):
            await session.commit()
