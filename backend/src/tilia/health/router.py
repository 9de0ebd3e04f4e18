from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tilia.database import DatabaseSession
from tilia.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    """Return 200 when the database responds, and 503 otherwise."""
    await session.execute(select(1))
    return Health(status="ok")
