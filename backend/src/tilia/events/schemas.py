from enum import StrEnum
from uuid import UUID

from pydantic import Field

from tilia.schemas import Schema


class EventType(StrEnum):
    STATEMENT_POSTED = "statementPosted"
    STATEMENT_READ = "statementRead"
    SUBMISSION_UPDATED = "submissionUpdated"
    SUBMISSION_SAVED = "submissionSaved"
    MAILBOX_UPDATED = "mailboxUpdated"
    CONTRACT_UPDATED = "contractUpdated"
    REIMBURSEMENTS_UPDATED = "reimbursementsUpdated"
    SYNC_UPDATED = "syncUpdated"
    VISIT_UPDATED = "visitUpdated"
    DOCTOR_READY = "doctorReady"
    VISIT_ENDED = "visitEnded"
    PRESCRIPTION_ISSUED = "prescriptionIssued"
    PRESCRIPTION_UPDATED = "prescriptionUpdated"
    REDEMPTION_ATTEMPTED = "redemptionAttempted"


class Event(Schema):
    """A message on the WebSocket `/events`, beside the id-less types `ready` and `heartbeat`."""

    type: EventType
    id: UUID = Field(description="The changed resource; the account if there is no single one.")


class SubscribeRequest(Schema):
    """The client's first message on the WebSocket `/events`."""

    access_token: str


class Notification(Schema):
    """The payload of a NOTIFY. Without an event, it signals revoked sessions."""

    account_id: UUID
    event: Event | None
