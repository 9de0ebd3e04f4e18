"""The pages behind the confirmation link."""

from http import HTTPStatus

from fastapi.responses import HTMLResponse

from tilia.accounts.models import AccountRow, Language
from tilia.database import Reader
from tilia.mailbox.models import MailboxRow
from tilia.templating import TRANSLATIONS, render_page


async def render_mailbox_page(
    session: Reader, mailbox: MailboxRow, template_name: str, token: str = ""
) -> HTMLResponse:
    account = await session.get(AccountRow, mailbox.account_id)
    if account is None:
        return render_invalid_link_page()
    return render_page(template_name, account.language, mailbox=mailbox, token=token)


def render_invalid_link_page() -> HTMLResponse:
    """Without a valid token the account is unknown, so the page shows every language."""
    return render_page(
        "invalid_link.html", Language.EN, HTTPStatus.NOT_FOUND, translations=TRANSLATIONS
    )
