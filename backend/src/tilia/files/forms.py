"""Upload forms, whose files stream into the encrypted storage as they arrive.

An upload route takes the raw `Request`: FastAPI reads a declared form before it authenticates
the client, and spools its files to disk as plaintext.
"""

import hashlib
from collections import defaultdict
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Annotated, Any, TypeVar, get_origin
from uuid import UUID

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import InstanceOf, ValidationError, WithJsonSchema
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.errors import ErrorCode, InvalidInputError
from tilia.files.inspection import (
    MAX_IMAGE_BYTE_COUNT,
    SIGNATURE_BYTE_COUNT,
    FileErrorCode,
    InvalidFileError,
    MediaType,
    check_file_size,
    detect_media_type,
)
from tilia.files.multipart import MultipartReader, PartHeader, build_body_error, decode_text
from tilia.files.service import discard_files, reserve_file_key
from tilia.files.storage import FileStorage
from tilia.middleware import BodyLimit, set_body_limit
from tilia.schemas import Schema

FormT = TypeVar("FormT", bound=Schema)

# The allowance for text fields, part headers and boundaries.
FORM_OVERHEAD_BYTE_COUNT = 128 * 1024


class UploadedFile:
    """A file in the storage, and what is known about it without parsing it."""

    def __init__(self, key: UUID, name: str, location: str) -> None:
        self.key = key
        self.name = name
        # Identifies the file in an error's detail, for example `pages.1`.
        self.location = location
        self.byte_count = 0
        self.content_hash = hashlib.sha256()
        self._signature = b""

    @property
    def media_type(self) -> MediaType:
        return detect_media_type(self._signature)

    def record_chunk(self, chunk: bytes) -> None:
        self.byte_count += len(chunk)
        self._signature += chunk[: SIGNATURE_BYTE_COUNT - len(self._signature)]
        # The type matters only beyond the smallest limit.
        if self.byte_count > MAX_IMAGE_BYTE_COUNT:
            try:
                check_file_size(self.media_type, self.byte_count)
            except InvalidFileError as error:
                raise self.build_error(error.code, error.detail) from error

    def build_error(self, code: FileErrorCode, detail: str) -> InvalidInputError:
        return InvalidInputError(ErrorCode(code), f"{self.location}: {detail}")


FormFile = Annotated[
    InstanceOf[UploadedFile],
    WithJsonSchema(
        {"type": "string", "format": "binary", "contentMediaType": "application/octet-stream"}
    ),
]
# Gets the files so far, before each file and each chunk is stored. It raises to refuse them.
FileCheck = Callable[[list[UploadedFile]], None]


class FormReceiver:
    """`session` must have no open transaction while the form is being received."""

    def __init__(self, request: Request, session: AsyncSession, storage: FileStorage) -> None:
        self._reader = MultipartReader(request)
        self.files: list[UploadedFile] = []
        self.values = defaultdict[str, list[str | UploadedFile]](list)
        self._session = session
        self._storage = storage
        self._text_byte_count = 0

    async def receive_leading_fields(self) -> None:
        """Receive the text fields before the first file."""
        while (part := await self._reader.peek_part()) and part.file_name is None:
            await self._receive_text(part)

    async def receive_remaining_parts(self, check_files: FileCheck = lambda _: None) -> None:
        while part := await self._reader.peek_part():
            if part.file_name is None:
                await self._receive_text(part)
            else:
                await self._receive_file(part.field_name, part.file_name, check_files)
        await self.discard_remaining_parts()

    async def discard_remaining_parts(self) -> None:
        """Some clients and proxies lose a response that arrives before they have sent the body."""
        await self._reader.discard_body()

    def validate_fields(self, model: type[FormT]) -> FormT:
        """A field of type `list` collects all parts with its name. Any other takes the last."""
        list_names = {
            field.alias
            for field in model.model_fields.values()
            if get_origin(field.annotation) is list
        }
        try:
            return model.model_validate(
                {
                    name: values if name in list_names else values[-1]
                    for name, values in self.values.items()
                }
            )
        except ValidationError as error:
            raise RequestValidationError(error.errors()) from error

    async def _receive_text(self, part: PartHeader) -> None:
        content = b""
        async for chunk in self._reader.read_part():
            self._text_byte_count += len(chunk)
            if self._text_byte_count > FORM_OVERHEAD_BYTE_COUNT:
                raise build_body_error(f"The text fields exceed {FORM_OVERHEAD_BYTE_COUNT=}")
            content += chunk
        self.values[part.field_name].append(decode_text(content))

    async def _receive_file(self, field_name: str, name: str, check_files: FileCheck) -> None:
        async with self._session.begin():
            key = reserve_file_key(self._session)
        file = UploadedFile(key, name, f"{field_name}.{len(self.values[field_name])}")
        self.files.append(file)
        self.values[field_name].append(file)
        check_files(self.files)
        async with self._storage.open_writer(key, file.content_hash.update) as writer:
            async for chunk in self._reader.read_part():
                file.record_chunk(chunk)
                check_files(self.files)
                await writer.write(chunk)


@asynccontextmanager
async def open_form(
    request: Request, session: AsyncSession, storage: FileStorage, limit: BodyLimit
) -> AsyncIterator[FormReceiver]:
    """On exit, delete every file for which the block has not committed `retain_files`."""
    set_body_limit(request, limit)
    receiver = FormReceiver(request, session, storage)
    try:
        yield receiver
    finally:
        await discard_files(session, storage, [file.key for file in receiver.files])


def describe_form(model: type[Schema]) -> dict[str, Any]:
    """Build the `openapi_extra` argument that documents a route's form."""
    schema = {"$ref": f"#/components/schemas/{model.__name__}"}
    content = {"multipart/form-data": {"schema": schema}}
    return {"requestBody": {"required": True, "content": content}}
