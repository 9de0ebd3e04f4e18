"""The pages behind the confirmation link."""

from http import HTTPStatus

from fastapi.responses import HTMLResponse

from tilia.accounts.models import AccountRow, Language
from tilia.database import Reader
from tilia.mailbox.models import MailboxRow
from tilia.templating import PAGE_HEADERS, TRANSLATIONS, render_template


async def render_mailbox_page(
    session: Reader, mailbox: MailboxRow, template_name: str, token: str = ""
) -> HTMLResponse:
    account = await session.get_one(AccountRow, mailbox.account_id)
    html = render_template(template_name, account.language, mailbox=mailbox, token=token)
    return HTMLResponse(html, headers=PAGE_HEADERS)


def render_invalid_link_page() -> HTMLResponse:
    """Without a valid token the account is unknown, so the page shows every language."""
    html = render_template("invalid_link.html", Language.EN, translations=TRANSLATIONS)
    return HTMLResponse(html, HTTPStatus.NOT_FOUND, PAGE_HEADERS)
