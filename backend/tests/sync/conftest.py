import pytest

from tests.support.sync import create_blob


@pytest.fixture
async def etag(holder):
    """The ETag of a blob that `holder` has created."""
    return (await create_blob(holder)).headers["ETag"]
