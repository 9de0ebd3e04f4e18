"""Renders e-mails and web pages from `templates/` with the texts in `locales/`."""

import tomllib
from http import HTTPStatus
from importlib.resources import files
from typing import Any

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from tilia.accounts.models import Language

TRANSLATIONS = {
    language: tomllib.loads((files("tilia") / "locales" / f"{language}.toml").read_text("utf-8"))
    for language in Language
}
ENVIRONMENT = Environment(
    loader=PackageLoader("tilia"),
    autoescape=select_autoescape(["html.jinja"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
HTML_RESPONSE: dict[str, Any] = {"content": {"text/html": {"schema": {"type": "string"}}}}
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}


def render_template(name: str, language: Language, **context: object) -> str:
    template = ENVIRONMENT.get_template(f"{name}.jinja")
    return template.render(language=language, texts=TRANSLATIONS[language], **context)


def render_page(
    name: str, language: Language, status: HTTPStatus = HTTPStatus.OK, **context: object
) -> HTMLResponse:
    return HTMLResponse(render_template(name, language, **context), status, PAGE_HEADERS)
