"""Encrypted files under STORAGE_DIRECTORY, addressed by random keys. Content never changes."""

import asyncio
import errno
import os
import re
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, BinaryIO
from uuid import UUID

import aiofiles.os
from fastapi import Depends, Request

from tilia.encryption import Cipher, DecryptionError
from tilia.file_encryption import CHUNK_BYTE_COUNT, FileEncryptor, decrypt_file

MARKER_PREFIX = "installation-"
PREFIX_PATTERN = re.compile("[0-9a-f]{2}")
KEY_PATTERN = re.compile("[0-9a-f]{32}")

# Runs in the thread that encrypts the chunk, so that hashing does not block the event loop.
ChunkObserver = Callable[[bytes], None]


def fsync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def create_subdirectory(path: Path) -> None:
    if not path.is_dir():
        path.mkdir(mode=0o700, exist_ok=True)
        fsync_path(path.parent)


async def iterate_in_thread(chunks: Iterator[bytes]) -> AsyncIterator[bytes]:
    while chunk := await asyncio.to_thread(next, chunks, b""):
        yield chunk


@dataclass(frozen=True)
class FileWriter:
    encryptor: FileEncryptor
    observe_chunk: ChunkObserver

    async def write(self, chunk: bytes) -> None:
        def write_chunk() -> None:
            self.observe_chunk(chunk)
            self.encryptor.write(chunk)

        await asyncio.to_thread(write_chunk)


@dataclass
class FileStorage:
    directory: Path
    cipher: Cipher
    # The start checks load this id from the database.
    installation_id: UUID | None = None

    @property
    def marker_path(self) -> Path:
        """A subdirectory that an unmounted or another installation's volume lacks."""
        return self.directory / f"{MARKER_PREFIX}{self.installation_id}"

    async def has_marker(self) -> bool:
        return await aiofiles.os.path.isdir(self.marker_path)

    async def create_marker(self) -> None:
        await aiofiles.os.makedirs(self.directory, exist_ok=True)
        await asyncio.to_thread(create_subdirectory, self.marker_path)

    async def is_unused(self) -> bool:
        """Return whether the directory has neither a marker nor a stored file."""

        def scan_directory() -> bool:
            return not self.directory.exists() or not (
                any(self.directory.glob(f"{MARKER_PREFIX}*")) or any(self.iterate_keys())
            )

        return await asyncio.to_thread(scan_directory)

    def check_marker(self) -> None:
        """Raise OSError unless this installation's volume is mounted and writable."""
        if not os.access(self.marker_path, os.W_OK):
            raise OSError(errno.EIO, "STORAGE_DIRECTORY lacks its marker or is read-only")

    async def check_health(self) -> None:
        await asyncio.to_thread(self.check_marker)

    @asynccontextmanager
    async def open_writer(
        self, key: UUID, observe_chunk: ChunkObserver = lambda _: None
    ) -> AsyncIterator[FileWriter]:
        """Create a file. It is on disk after a clean exit, and removed after an exception."""
        path = self.get_path(key)

        def create_file() -> BinaryIO:
            self.check_marker()
            create_subdirectory(path.parent)
            return path.open("xb")

        def persist_file(encryptor: FileEncryptor) -> None:
            encryptor.finalize()
            fsync_path(path.parent)
            self.check_marker()

        file = await asyncio.to_thread(create_file)
        try:
            with file:
                encryptor = await asyncio.to_thread(FileEncryptor, file, self.cipher, key)
                yield FileWriter(encryptor, observe_chunk)
                await asyncio.to_thread(persist_file, encryptor)
        except BaseException:
            # Not awaited, so that it also runs in a cancelled task.
            with suppress(OSError):
                path.unlink()
            raise

    @asynccontextmanager
    async def open_reader(
        self, key: UUID, chunk_byte_count: int = CHUNK_BYTE_COUNT
    ) -> AsyncIterator[AsyncIterator[bytes]]:
        """Yield the file's authenticated chunks.

        Entry raises FileNotFoundError for a missing file. Entry or iteration raises
        DecryptionError for a damaged one.
        """
        with await asyncio.to_thread(self.open_ciphertext, key) as file:
            chunks = await asyncio.to_thread(decrypt_file, file, self.cipher, key, chunk_byte_count)
            yield iterate_in_thread(chunks)

    async def is_file_intact(self, key: UUID) -> bool:
        """Authenticate the whole file. Raise OSError if the storage itself is unavailable."""

        def read_file() -> None:
            with self.open_ciphertext(key) as file:
                for _chunk in decrypt_file(file, self.cipher, key):
                    pass

        try:
            await asyncio.to_thread(read_file)
        except (DecryptionError, FileNotFoundError):
            await self.check_health()
            return False
        return True

    async def delete_file(self, key: UUID) -> None:
        # On an unmounted volume, every file would count as deleted.
        await self.check_health()
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self.get_path(key))

    async def has_file(self, key: UUID) -> bool:
        return await aiofiles.os.path.isfile(self.get_path(key))

    def iterate_keys(self) -> Iterator[UUID]:
        """Yield the key of every stored file. Unlike `glob`, `listdir` hides no I/O error."""
        for prefix in filter(PREFIX_PATTERN.fullmatch, sorted(os.listdir(self.directory))):
            yield from map(UUID, filter(KEY_PATTERN.fullmatch, os.listdir(self.directory / prefix)))

    def open_ciphertext(self, key: UUID) -> BinaryIO:
        return self.get_path(key).open("rb")

    def get_path(self, key: UUID) -> Path:
        return self.directory / key.hex[:2] / key.hex


async def get_storage(request: Request) -> FileStorage:
    storage: FileStorage = request.app.state.storage
    return storage


AppStorage = Annotated[FileStorage, Depends(get_storage)]
