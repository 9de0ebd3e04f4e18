from sqlalchemy import make_url, text

from tilia.database import create_database_engine
from tilia.settings import DatabaseSettings


async def test_database_url_accepts_libpq_parameters(database_url):
    parameters = {"sslmode": "prefer", "application_name": "tilia-test"}
    url = make_url(database_url).update_query_dict(parameters).render_as_string(hide_password=False)
    engine = create_database_engine(DatabaseSettings(database_url=url))

    async with engine.connect() as connection:
        application_name = await connection.scalar(text("SHOW application_name"))
    await engine.dispose()

    assert application_name == "tilia-test"
