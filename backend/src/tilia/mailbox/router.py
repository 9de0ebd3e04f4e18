from typing import Annotated

from fastapi import APIRouter, Form, Response
from fastapi.responses import HTMLResponse

from tilia.database import ReadSession, WriteSession
from tilia.encryption import AppCipher
from tilia.errors import describe_errors
from tilia.mailbox import service
from tilia.mailbox.pages import render_invalid_link_page, render_mailbox_page
from tilia.mailbox.schemas import Mailbox, MailboxUpdate
from tilia.sessions.dependencies import CurrentPrincipal
from tilia.templating import HTML_RESPONSE
from tilia.throttling.service import RequestThrottle

router = APIRouter(tags=["mailbox"], responses=describe_errors(401))
confirmation_router = APIRouter(
    tags=["mailbox"], responses={200: HTML_RESPONSE, 404: HTML_RESPONSE}
)


@router.get("/mailbox")
async def get_mailbox(principal: CurrentPrincipal, session: ReadSession) -> Mailbox:
    return await service.get_mailbox(session, principal.account_id)


@router.patch("/mailbox", responses=describe_errors(429))
async def update_mailbox(
    body: MailboxUpdate,
    principal: CurrentPrincipal,
    session: WriteSession,
    cipher: AppCipher,
    throttle: RequestThrottle,
) -> Mailbox:
    """Change the given settings. A new `email` is pending until its link is confirmed."""
    return await service.update_mailbox(session, cipher, throttle, principal.account_id, body)


@router.post("/mailbox/pending-email/resend", responses=describe_errors(409, 429))
async def resend_confirmation(
    principal: CurrentPrincipal,
    session: WriteSession,
    cipher: AppCipher,
    throttle: RequestThrottle,
) -> Mailbox:
    """Send a new link, which invalidates the previous one."""
    return await service.resend_confirmation(session, cipher, throttle, principal.account_id)


@router.delete("/mailbox/pending-email")
async def cancel_email_change(principal: CurrentPrincipal, session: WriteSession) -> Mailbox:
    return await service.cancel_email_change(session, principal.account_id)


@confirmation_router.get("/mailbox/confirm", response_class=Response)
async def show_confirmation_page(
    session: ReadSession, cipher: AppCipher, token: str = ""
) -> HTMLResponse:
    """Show the page with the button. It changes nothing, since mail scanners follow links."""
    if mailbox := await service.find_mailbox_by_token(session, cipher, token):
        return await render_mailbox_page(session, mailbox, "confirm_email.html", token)
    return render_invalid_link_page()


@confirmation_router.post("/mailbox/confirm", response_class=Response)
async def confirm_email(
    session: WriteSession, cipher: AppCipher, token: Annotated[str, Form()] = ""
) -> HTMLResponse:
    if mailbox := await service.confirm_email(session, cipher, token):
        return await render_mailbox_page(session, mailbox, "email_confirmed.html")
    return render_invalid_link_page()
