from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tilia.database import ReadSession
from tilia.files.storage import AppStorage
from tilia.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: ReadSession, storage: AppStorage) -> Health:
    """Return 200 when the database and the file storage respond, and 503 otherwise."""
    await storage.check_health()
    await session.execute(select(1))
    return Health(status="ok")
