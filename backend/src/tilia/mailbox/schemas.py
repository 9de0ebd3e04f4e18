from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from tilia.schemas import Schema


def reject_encoded_word(address: str) -> str:
    """A header parser decodes `=?...?=` (RFC 2047), which would change the recipient."""
    if "=?" in address:
        raise ValueError("must not contain '=?'")
    return address


EmailAddress = Annotated[EmailStr, Field(max_length=254), AfterValidator(reject_encoded_word)]


class Mailbox(Schema):
    enabled: bool
    email: str | None
    email_verified: bool
    pending_email: str | None
    notify_on_statement: bool
    notify_on_rejection: bool


class MailboxUpdate(Schema):
    enabled: bool | None = None
    email: EmailAddress | None = None
    notify_on_statement: bool | None = None
    notify_on_rejection: bool | None = None
