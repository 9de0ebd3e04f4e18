"""Keyset pagination: every page costs one index range scan, however deep it is."""

import logging
from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from types import GenericAlias
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter, ValidationError
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.sql.elements import KeyedColumnElement

from tilia.database import Reader
from tilia.encryption import DecryptionError
from tilia.errors import ErrorCode, InvalidInputError
from tilia.schemas import Schema

logger = logging.getLogger(__name__)

UNREADABLE_ROW_ERRORS = (DecryptionError, ValidationError)

ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])


class PageRequest(Schema):
    cursor: str | None = Field(None, max_length=200)
    limit: int = Field(50, ge=1, le=100)


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class RowPage(Generic[ItemT]):
    items: Sequence[ItemT]
    # Continues after the last row, also when no further row exists yet.
    end_cursor: str | None
    has_more: bool

    @property
    def next_cursor(self) -> str | None:
        return self.end_cursor if self.has_more else None


def build_readable_items(
    rows: Iterable[dict[str, Any]], build_item: Callable[[dict[str, Any]], ItemT]
) -> list[ItemT]:
    """Log and omit each row that fails decryption or validation. Rows need an `id` column."""
    items = []
    for row in rows:
        try:
            items.append(build_item(row))
        except UNREADABLE_ROW_ERRORS as error:
            logger.error("row_id=%s is unreadable and omitted from its list: %s", row["id"], error)
    return items


class Keyset:
    """A unique sort order. A paginated query must select all of its columns, and `id`."""

    def __init__(
        self, *columns: InstrumentedAttribute[Any] | KeyedColumnElement[Any], descending: bool
    ) -> None:
        self._columns = columns
        self._descending = descending
        self._order = [column.desc() if descending else column.asc() for column in columns]
        value_types = tuple(column.type.python_type for column in columns)
        cursor_type: Any = GenericAlias(tuple, value_types)
        self._cursor_adapter = TypeAdapter[tuple[Any, ...]](cursor_type)

    async def fetch_page(
        self,
        session: Reader,
        query: Select[*tuple[Any, ...]],
        request: PageRequest,
        build_item: Callable[[dict[str, Any]], ItemT],
    ) -> RowPage[ItemT]:
        """Pass each row to `build_item` as a dictionary, which Pydantic validates fastest."""
        result = await session.execute(self._restrict_query(query, request))
        names, rows = tuple(result.keys()), result.all()
        page_rows = [dict(zip(names, row, strict=True)) for row in rows[: request.limit]]
        return RowPage(
            items=build_readable_items(page_rows, build_item),
            end_cursor=self._encode_cursor(page_rows[-1]) if page_rows else request.cursor,
            has_more=len(rows) > request.limit,
        )

    def _restrict_query(self, query: SelectT, request: PageRequest) -> SelectT:
        if request.cursor:
            key, last_key = tuple_(*self._columns), self.decode_cursor(request.cursor)
            query = query.where(key < last_key if self._descending else key > last_key)
        # The extra row indicates whether another page follows.
        return query.order_by(*self._order).limit(request.limit + 1)

    def _encode_cursor(self, row: dict[str, Any]) -> str:
        values = [row[column.key] for column in self._columns]
        return urlsafe_b64encode(to_json(values)).decode()

    def decode_cursor(self, cursor: str) -> tuple[Any, ...]:
        try:
            values = self._cursor_adapter.validate_json(urlsafe_b64decode(cursor))
            return tuple(
                value.astimezone(UTC) if isinstance(value, datetime) else value for value in values
            )
        except (ValueError, OverflowError) as error:
            raise InvalidInputError(
                ErrorCode.VALIDATION_FAILED, "cursor: must be a nextCursor value of this list"
            ) from error
