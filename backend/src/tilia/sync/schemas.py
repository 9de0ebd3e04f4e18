from typing import Annotated

from fastapi import Path

from tilia.schemas import Schema

AttachmentId = Annotated[str, Path(pattern="^[A-Za-z0-9_-]{1,80}$")]


class SyncAttachmentList(Schema):
    ids: list[str]
