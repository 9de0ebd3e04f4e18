"""Builds an e-mail as text and HTML, and hands it to the SMTP server."""

from email.message import EmailMessage
from email.utils import formataddr, formatdate

import aiosmtplib
from email_validator import validate_email

from tilia.accounts.models import Language
from tilia.emails.models import OutboxEmailRow
from tilia.settings import Settings
from tilia.templating import TRANSLATIONS, render_template

SMTP_TIMEOUT_SECONDS = 30


def build_message(
    settings: Settings, email: OutboxEmailRow, recipient: str, language: Language, token: str | None
) -> EmailMessage:
    email_texts = TRANSLATIONS[language]["emails"][email.kind]
    base_url = str(settings.public_url).rstrip("/")
    context = {
        "email": email_texts,
        "confirmation_url": token and f"{base_url}/mailbox/confirm?token={token}",
    }
    sender = settings.mail_sender
    message = EmailMessage()
    message["From"] = formataddr((sender.name, sender.email))
    # In its ASCII form, a domain with an umlaut needs no SMTPUTF8 support.
    message["To"] = validate_email(recipient, check_deliverability=False).ascii_email or recipient
    message["Subject"] = email_texts["subject"]
    message["Date"] = formatdate()
    # The id is stable, so receivers can drop the copy that follows a crash before the commit.
    message["Message-ID"] = f"<{email.id}@{sender.email.rpartition('@')[2]}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(render_template("email.txt", language, **context))
    message.add_alternative(render_template("email.html", language, **context), subtype="html")
    return message


async def send_message(settings: Settings, message: EmailMessage) -> None:
    await aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )
