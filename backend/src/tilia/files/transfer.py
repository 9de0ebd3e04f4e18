"""Multipart uploads and file downloads.

An upload route takes the raw `Request`, because FastAPI reads a declared form before it runs
the dependency that authenticates the client.
"""

import mimetypes
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from typing import Any, TypeVar, get_origin
from uuid import UUID

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import StreamingResponse
from pydantic import ValidationError
from starlette.datastructures import FormData
from starlette.types import Receive, Scope, Send

from tilia.files.inspection import MediaType
from tilia.files.storage import FileStorage
from tilia.middleware import BodyLimit, set_body_limit
from tilia.schemas import Schema

FormT = TypeVar("FormT", bound=Schema)

MAX_PART_COUNT = 100
# The allowance for text fields, part headers and boundaries.
FORM_OVERHEAD_BYTE_COUNT = 128 * 1024
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}


@asynccontextmanager
async def read_form(request: Request, limit: BodyLimit) -> AsyncIterator[FormData]:
    set_body_limit(request, limit)
    async with request.form(
        max_files=MAX_PART_COUNT, max_fields=MAX_PART_COUNT, max_part_size=FORM_OVERHEAD_BYTE_COUNT
    ) as form_data:
        yield form_data


def validate_form(model: type[FormT], form_data: FormData) -> FormT:
    """Validate the fields. A field of type `list` collects all parts with its name."""
    values: dict[str, Any] = dict(form_data)
    for field in model.model_fields.values():
        if field.alias in values and get_origin(field.annotation) is list:
            values[field.alias] = form_data.getlist(field.alias)
    try:
        return model.model_validate(values)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


def describe_form(model: type[Schema]) -> dict[str, Any]:
    """Build the `openapi_extra` argument that documents a route's form."""
    schema = {"$ref": f"#/components/schemas/{model.__name__}"}
    content = {"multipart/form-data": {"schema": schema}}
    return {"requestBody": {"required": True, "content": content}}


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
