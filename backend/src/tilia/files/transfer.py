"""File downloads."""

import mimetypes
from collections.abc import AsyncIterator, Mapping
from typing import Any
from uuid import UUID

from fastapi import Response
from fastapi.responses import StreamingResponse
from starlette.types import Receive, Scope, Send

from tilia.files.inspection import MediaType
from tilia.files.storage import FileStorage

BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}


def describe_download(*media_types: str) -> dict[int | str, dict[str, Any]]:
    return {200: {"content": dict.fromkeys(media_types, BINARY_CONTENT)}}


class StoredFileResponse(StreamingResponse):
    """Streams a file out of the storage. A file that cannot be opened gets an error status."""

    def __init__(
        self,
        storage: FileStorage,
        key: UUID,
        media_type: str,
        byte_count: int | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__((), media_type=media_type, headers=headers)
        if byte_count is not None:
            self.headers["Content-Length"] = str(byte_count)
        self._storage = storage
        self._key = key

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async with self._storage.open_reader(self._key) as chunks:
            # The first chunk is authenticated before the status is sent.
            self.body_iterator = prepend_chunk(await anext(chunks, b""), chunks)
            await super().__call__(scope, receive, send)


async def prepend_chunk(first_chunk: bytes, chunks: AsyncIterator[bytes]) -> AsyncIterator[bytes]:
    yield first_chunk
    # A stalled download would keep it in memory.
    del first_chunk
    async for chunk in chunks:
        yield chunk


def build_download(
    storage: FileStorage, key: UUID, media_type: MediaType, byte_count: int | None = None
) -> Response:
    """The file name is fixed, so that no user text reaches a header."""
    disposition = f'attachment; filename="document{mimetypes.guess_extension(media_type)}"'
    return StoredFileResponse(
        storage, key, media_type, byte_count, {"Content-Disposition": disposition}
    )
