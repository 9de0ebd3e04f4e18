import random
from uuid import UUID

import pytest

from tilia.encryption import Cipher, DecryptionError
from tilia.file_encryption import CHUNK_BYTE_COUNT
from tilia.files.storage import FileStorage

MASTER_KEY = bytes(range(32))
KEY = UUID(int=1)
CONTENT = random.Random(0).randbytes(3 * CHUNK_BYTE_COUNT + 5)


@pytest.fixture
async def storage(storage_directory):
    storage = FileStorage(storage_directory, Cipher(MASTER_KEY), installation_id=UUID(int=7))
    await storage.create_marker()
    return storage


async def write_version_1(storage, content):
    storage.get_path(KEY).parent.mkdir()
    storage.get_path(KEY).write_bytes(storage.cipher.encrypt_bytes(content, KEY))


async def write_version_2(storage, content):
    async with storage.open_writer(KEY) as writer:
        await writer.write(content[:7])
        await writer.write(content[7:])


@pytest.fixture(params=[write_version_1, write_version_2])
def write_file(request):
    return request.param


async def read_chunks(storage, key=KEY):
    async with storage.open_reader(key) as chunks:
        return [chunk async for chunk in chunks]


@pytest.mark.parametrize("byte_count", [0, 1, 16 * 1024, CHUNK_BYTE_COUNT, len(CONTENT)])
async def test_reader_returns_the_content(storage, write_file, byte_count):
    await write_file(storage, CONTENT[:byte_count])

    assert b"".join(await read_chunks(storage)) == CONTENT[:byte_count]


async def test_reader_returns_bounded_chunks(storage, write_file):
    await write_file(storage, CONTENT)

    assert max(map(len, await read_chunks(storage))) <= CHUNK_BYTE_COUNT


async def test_reader_uses_the_fallback_key(storage, write_file):
    await write_file(storage, CONTENT)
    storage.cipher = Cipher(bytes(32), fallback_key=MASTER_KEY)

    assert b"".join(await read_chunks(storage)) == CONTENT


async def test_reader_rejects_another_master_key(storage, write_file):
    await write_file(storage, CONTENT)
    storage.cipher = Cipher(bytes(32))

    with pytest.raises(DecryptionError):
        await read_chunks(storage)


@pytest.mark.parametrize("byte_count", [0, 1, 9, 20, 65, 65 + 16400, -1])
async def test_reader_rejects_a_truncated_file(storage, write_file, byte_count):
    await write_file(storage, CONTENT)
    path = storage.get_path(KEY)
    path.write_bytes(path.read_bytes()[:byte_count])

    with pytest.raises(DecryptionError):
        await read_chunks(storage)


async def test_reader_rejects_a_file_of_another_storage_key(storage, write_file):
    await write_file(storage, CONTENT)
    storage.get_path(KEY).rename(storage.get_path(UUID(int=2)))

    with pytest.raises(DecryptionError):
        await read_chunks(storage, UUID(int=2))


async def test_reader_releases_no_chunk_that_changed_after_entry(storage, write_file):
    await write_file(storage, CONTENT)

    async with storage.open_reader(KEY) as chunks:
        with storage.get_path(KEY).open("r+b") as file:
            file.seek(CHUNK_BYTE_COUNT // 2)
            file.write(bytes(8))
        with pytest.raises(DecryptionError):
            await anext(chunks)


async def test_reader_raises_on_entry_for_a_missing_file(storage):
    with pytest.raises(FileNotFoundError):
        await storage.open_reader(KEY).__aenter__()


async def test_writer_removes_the_file_after_an_exception(storage):
    with pytest.raises(TimeoutError):
        async with storage.open_writer(KEY):
            raise TimeoutError

    assert not storage.get_path(KEY).exists()


async def test_writer_keeps_an_existing_file(storage):
    await write_version_2(storage, CONTENT)

    with pytest.raises(FileExistsError):
        await write_version_2(storage, b"other")

    assert b"".join(await read_chunks(storage)) == CONTENT
