from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from tilia.normalization import remove_invisible_characters
from tilia.schemas import Schema, apply_normalizer


def reject_encoded_word(address: str) -> str:
    """A header parser decodes `=?...?=` (RFC 2047), which would change the recipient."""
    if "=?" in address:
        raise ValueError("must not contain '=?'")
    return address


EmailAddress = Annotated[
    EmailStr,
    Field(max_length=254),
    AfterValidator(reject_encoded_word),
    apply_normalizer(remove_invisible_characters),
]


class Mailbox(Schema):
    enabled: bool
    email: str | None
    email_verified: bool
    pending_email: str | None
    link_expires_at: datetime | None = Field(description="Of the link sent to `pendingEmail`.")
    notify_on_statement: bool
    notify_on_rejection: bool


class MailboxUpdate(Schema):
    enabled: bool | None = None
    email: EmailAddress | None = None
    notify_on_statement: bool | None = None
    notify_on_rejection: bool | None = None
