"""Daily limits on the bytes that an account uploads. All workers share the counters."""

import math
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from fastapi import Request
from sqlalchemy import case, func
from sqlalchemy.dialects.postgresql import insert
from starlette.types import Message

from tilia.database import Database
from tilia.errors import ApiError, ErrorCode
from tilia.files.inspection import MEBIBYTE
from tilia.throttling.models import UploadCounterRow

UPLOAD_WINDOW = timedelta(days=1)
MIN_STEP_BYTE_COUNT = MEBIBYTE
MAX_STEP_BYTE_COUNT = 8 * MEBIBYTE
# Bounds the number of uploads, each of which costs a file and a row.
MIN_CHARGE_BYTE_COUNT = 64 * 1024


@dataclass(frozen=True)
class UploadLimit:
    """Limits with different names have separate counters."""

    name: str
    max_daily_byte_count: int


class UploadLimitExceededError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, detail: str, retry_delay: timedelta) -> None:
        headers = {"Retry-After": str(math.ceil(retry_delay.total_seconds()))}
        super().__init__(ErrorCode.UPLOAD_LIMIT_EXCEEDED, detail, headers)


def get_step_byte_count(charged_byte_count: int, remaining_byte_count: int) -> int:
    """Each step costs a transaction, so the steps double, up to the body's declared end."""
    byte_count = min(max(charged_byte_count, MIN_STEP_BYTE_COUNT), MAX_STEP_BYTE_COUNT)
    if 0 < remaining_byte_count < byte_count:
        return max(remaining_byte_count, MIN_CHARGE_BYTE_COUNT)
    return byte_count


def meter_upload(request: Request, account_id: UUID, limit: UploadLimit) -> Request:
    """Return a copy of `request` that charges its body to `limit` while it is read.

    Each step is committed before its bytes reach the reader, so refused, interrupted and
    concurrent uploads all count. The reader must hold no database connection.
    """
    database: Database = request.app.state.database
    declared_byte_count = int(request.headers.get("Content-Length", 0))
    received_byte_count = 0
    charged_byte_count = 0

    async def receive_and_charge() -> Message:
        nonlocal received_byte_count, charged_byte_count
        message = await request.receive()
        received_byte_count += len(message.get("body", b""))
        while charged_byte_count < received_byte_count:
            remaining_byte_count = declared_byte_count - charged_byte_count
            step_byte_count = get_step_byte_count(charged_byte_count, remaining_byte_count)
            await charge_upload(database, account_id, limit, step_byte_count, remaining_byte_count)
            charged_byte_count += step_byte_count
        return message

    return Request(request.scope, receive_and_charge)


async def charge_upload(
    database: Database,
    account_id: UUID,
    limit: UploadLimit,
    byte_count: int,
    remaining_byte_count: int = 0,
) -> None:
    """Commit `byte_count`, or raise if it or the body's `remaining_byte_count` does not fit."""
    counter = UploadCounterRow
    window_end = func.now() + UPLOAD_WINDOW
    is_expired = counter.expires_at <= func.now()
    async with database.open_session.begin() as session:
        result = await session.execute(
            insert(counter)
            .values(
                account_id=account_id,
                limit_name=limit.name,
                byte_count=byte_count,
                expires_at=window_end,
            )
            .on_conflict_do_update(
                index_elements=[counter.account_id, counter.limit_name],
                set_={
                    "byte_count": case((is_expired, 0), else_=counter.byte_count) + byte_count,
                    "expires_at": case((is_expired, window_end), else_=counter.expires_at),
                },
            )
            .returning(counter.byte_count, counter.expires_at, func.now())
        )
        daily_byte_count, expires_at, now = result.one()
        uncharged_byte_count = max(remaining_byte_count - byte_count, 0)
        if daily_byte_count + uncharged_byte_count > limit.max_daily_byte_count:
            raise UploadLimitExceededError(
                f"The {limit.name} uploads exceed {limit.max_daily_byte_count=}", expires_at - now
            )
