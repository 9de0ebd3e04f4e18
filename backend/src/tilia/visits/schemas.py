from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, model_validator

from tilia.pagination import Page, PageRequest
from tilia.partner.schemas import VisitContent, VisitMode
from tilia.prescriptions.schemas import Prescription
from tilia.schemas import NormalizedText, Schema, limit_length
from tilia.visits.models import VisitStatus


class VisitRequest(Schema):
    id: UUID
    mode: VisitMode
    slot_at: AwareDatetime | None = None
    symptoms: Annotated[str, limit_length(1000), NormalizedText]
    consent_version: Literal[1]

    @model_validator(mode="after")
    def check_slot(self) -> Self:
        if (self.mode == VisitMode.SCHEDULED) != (self.slot_at is not None):
            raise ValueError("slotAt is required for mode=scheduled and invalid for mode=now")
        return self


class VisitFilter(PageRequest):
    open: bool | None = None


class Visit(VisitContent):
    id: UUID
    mode: VisitMode
    status: VisitStatus
    symptoms: str
    created_at: datetime
    slot_at: datetime | None
    started_at: datetime | None
    ended_at: datetime | None


class VisitListPage(Page[Visit]):
    pass


class VisitDetail(Visit):
    consented_at: datetime
    prescriptions: list[Prescription]
