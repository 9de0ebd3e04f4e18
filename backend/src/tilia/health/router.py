from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError

from tilia.database import DatabaseSession
from tilia.errors import ErrorCode, ErrorResponse, ServiceUnavailableError
from tilia.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health", responses={503: {"model": ErrorResponse}})
async def get_health(session: DatabaseSession) -> Health:
    try:
        await session.execute(select(1))
    except (DBAPIError, OSError) as error:
        raise ServiceUnavailableError(
            ErrorCode.SERVICE_UNAVAILABLE, "The database at DATABASE_URL is unreachable"
        ) from error
    return Health(status="ok")
