"""Encrypted, immutable files under STORAGE_DIRECTORY, addressed by random keys."""

import asyncio
import os
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated
from uuid import UUID

import aiofiles
import aiofiles.os
from fastapi import Depends, Request

from tilia.encryption import Cipher


def fsync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def create_subdirectory(path: Path) -> None:
    if not path.is_dir():
        path.mkdir(mode=0o700, parents=True, exist_ok=True)
        fsync_path(path.parent)


@dataclass(frozen=True)
class FileStorage:
    directory: Path
    cipher: Cipher

    async def write_file(self, key: UUID, content: bytes) -> None:
        """Return once the content and its directory entry are on disk."""
        path = self._get_path(key)
        encrypted = await asyncio.to_thread(self.cipher.encrypt_bytes, content, key)
        await asyncio.to_thread(create_subdirectory, path.parent)
        async with aiofiles.open(path, "xb") as file:
            await file.write(encrypted)
            await file.flush()
            await asyncio.to_thread(os.fsync, file.fileno())
        await asyncio.to_thread(fsync_path, path.parent)

    async def read_file(self, key: UUID) -> bytes:
        async with aiofiles.open(self._get_path(key), "rb") as file:
            encrypted = await file.read()
        return await asyncio.to_thread(self.cipher.decrypt_bytes, encrypted, key)

    async def delete_file(self, key: UUID) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self._get_path(key))

    def _get_path(self, key: UUID) -> Path:
        return self.directory / key.hex[:2] / key.hex


async def get_storage(request: Request) -> FileStorage:
    storage: FileStorage = request.app.state.storage
    return storage


AppStorage = Annotated[FileStorage, Depends(get_storage)]
