"""Turns python-multipart's callbacks into a stream that a coroutine reads part by part."""

from collections import deque
from collections.abc import AsyncIterator
from dataclasses import dataclass

from fastapi import Request
from python_multipart import MultipartParser
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import parse_options_header

from tilia.errors import ErrorCode, InvalidInputError

MAX_PART_COUNT = 100


@dataclass(frozen=True)
class PartHeader:
    field_name: str
    # None for a text field.
    file_name: str | None


def build_body_error(detail: str) -> InvalidInputError:
    return InvalidInputError(ErrorCode.VALIDATION_FAILED, f"body: {detail}")


def decode_text(content: bytes) -> str:
    """Decode like Starlette's forms. Java's HTTP clients send text fields in ISO 8859-1."""
    try:
        return content.decode()
    except UnicodeDecodeError:
        return content.decode("latin-1")


class MultipartReader:
    """Holds at most one network chunk of the body."""

    def __init__(self, request: Request) -> None:
        self._body = request.stream()
        # Each part's header and chunks, in order. None marks the closing boundary.
        self._events = deque[PartHeader | bytes | None]()
        self._part_count = 0
        self._header_name = self._header_value = self._disposition = b""
        self._parser = self._create_parser(request.headers.get("Content-Type"))

    async def peek_part(self) -> PartHeader | None:
        """Return the header of the part that `read_part` reads next, or None after the last."""
        event = await self._peek_event()
        assert not isinstance(event, bytes), "read_part was not iterated to its end"
        return event

    async def read_part(self) -> AsyncIterator[bytes]:
        self._events.popleft()
        while isinstance(chunk := await self._peek_event(), bytes):
            self._events.popleft()
            yield chunk

    async def discard_body(self) -> None:
        async for _ in self._body:
            pass

    async def _peek_event(self) -> PartHeader | bytes | None:
        while not self._events:
            chunk = await anext(self._body, None)
            if chunk is None:
                raise build_body_error("The closing multipart boundary is missing")
            try:
                self._parser.write(chunk)
            except FormParserError as error:
                raise build_body_error("Invalid multipart data") from error
        return self._events[0]

    def _create_parser(self, content_type: str | None) -> MultipartParser:
        media_type, options = parse_options_header(content_type)
        if media_type.lower() != b"multipart/form-data" or b"boundary" not in options:
            raise build_body_error("Content-Type must be multipart/form-data with a boundary")
        try:
            return MultipartParser(
                options[b"boundary"],
                {
                    "on_header_field": self._append_header_name,
                    "on_header_value": self._append_header_value,
                    "on_header_end": self._end_header,
                    "on_headers_finished": self._queue_part_header,
                    "on_part_data": self._queue_chunk,
                    "on_end": lambda: self._events.append(None),
                },
            )
        except FormParserError as error:
            raise build_body_error("Invalid multipart boundary") from error

    def _append_header_name(self, data: bytes, start: int, end: int) -> None:
        self._header_name += data[start:end]

    def _append_header_value(self, data: bytes, start: int, end: int) -> None:
        self._header_value += data[start:end]

    def _end_header(self) -> None:
        if self._header_name.lower() == b"content-disposition":
            self._disposition = self._header_value
        self._header_name = self._header_value = b""

    def _queue_part_header(self) -> None:
        self._part_count += 1
        if self._part_count > MAX_PART_COUNT:
            raise build_body_error(f"The form exceeds {MAX_PART_COUNT=}")
        _, options = parse_options_header(self._disposition)
        self._disposition = b""
        if b"name" not in options:
            raise build_body_error("Each part needs a Content-Disposition header with a name")
        file_name = decode_text(options[b"filename"]) if b"filename" in options else None
        self._events.append(PartHeader(decode_text(options[b"name"]), file_name))

    def _queue_chunk(self, data: bytes, start: int, end: int) -> None:
        self._events.append(data[start:end])
