from typing import Annotated

from fastapi import Path, Query
from pydantic import Field

from tilia.schemas import Schema

AttachmentId = Annotated[str, Path(pattern="^[A-Za-z0-9_-]{1,80}$")]
MonthName = Annotated[str, Path(pattern="^log-[0-9]{4}-(0[1-9]|1[0-2])$")]
EntriesRevision = Annotated[
    str, Query(alias="entriesRevision", description="The current revision of `entries`.")
]


class SyncPartition(Schema):
    name: str = Field(description="`entries` or `log-YYYY-MM`.")
    revision: str = Field(description="The partition's ETag without its quotes.")


class SyncPartitionList(Schema):
    items: list[SyncPartition]


class SyncAttachmentList(Schema):
    ids: list[str]
