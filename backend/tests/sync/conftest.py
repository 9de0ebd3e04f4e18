import pytest

from tests.support.sync import create_blob


@pytest.fixture
async def etag(policyholder):
    """The ETag of a blob that `policyholder` has created."""
    return (await create_blob(policyholder)).headers["ETag"]
