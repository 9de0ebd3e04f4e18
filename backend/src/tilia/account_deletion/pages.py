"""The public page that deletes an account without the app."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Header
from fastapi.responses import HTMLResponse, Response
from pydantic import ValidationError

from tilia.account_deletion.service import delete_with_credentials
from tilia.accounts.models import Language
from tilia.authentication.schemas import LoginRequest
from tilia.database import WriteSession
from tilia.errors import ForbiddenError, TooManyAttemptsError
from tilia.templating import HTML_RESPONSE, render_page
from tilia.throttling.service import RequestThrottle

router = APIRouter(tags=["account"], responses={200: HTML_RESPONSE})


async def select_language(
    language: Language | None = None, accept_language: Annotated[str, Header()] = ""
) -> Language:
    prefers_german = accept_language.lower().startswith(Language.DE)
    return language or (Language.DE if prefers_german else Language.EN)


PageLanguage = Annotated[Language, Depends(select_language)]


def render_form(
    language: Language, status: HTTPStatus, user_id: str = "", error_name: str | None = None
) -> HTMLResponse:
    return render_page(
        "delete_account.html", language, status, user_id=user_id, error_name=error_name
    )


@router.get("/delete-account", response_class=Response)
async def show_deletion_page(language: PageLanguage) -> HTMLResponse:
    return render_form(language, HTTPStatus.OK)


@router.post(
    "/delete-account", response_class=Response, responses={403: HTML_RESPONSE, 429: HTML_RESPONSE}
)
async def submit_deletion_page(
    language: PageLanguage,
    session: WriteSession,
    throttle: RequestThrottle,
    user_id: Annotated[str, Form(alias="userId")] = "",
    password: Annotated[str, Form()] = "",
) -> HTMLResponse:
    try:
        credentials = LoginRequest.model_validate({"userId": user_id, "password": password})
        await delete_with_credentials(session, throttle, credentials)
    except (ValidationError, ForbiddenError):
        return render_form(language, HTTPStatus.FORBIDDEN, user_id, "mismatch")
    except TooManyAttemptsError as error:
        response = render_form(language, error.status, user_id, "throttled")
        response.headers.update(error.headers or {})
        return response
    return render_page("account_deleted.html", language)
