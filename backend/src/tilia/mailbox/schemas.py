from typing import Annotated

from pydantic import EmailStr, Field

from tilia.schemas import Schema


class Mailbox(Schema):
    enabled: bool
    email: str | None
    email_verified: bool
    pending_email: str | None
    notify_on_statement: bool
    notify_on_rejection: bool


class MailboxUpdate(Schema):
    enabled: bool | None = None
    email: Annotated[EmailStr, Field(max_length=254)] | None = None
    notify_on_statement: bool | None = None
    notify_on_rejection: bool | None = None
