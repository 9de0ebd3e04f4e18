"""The base class of request and response bodies, and the field types that features share."""

import re
import unicodedata
from collections.abc import Callable
from datetime import date
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from tilia.normalization import normalize_input, normalize_postcode

MAX_CENTS = 1_000_000_000


class Schema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        # Keeps personal data out of logged validation errors.
        hide_input_in_errors=True,
    )


def normalize_text(text: str) -> str:
    # PostgreSQL cannot store or compare a NUL character.
    if "\0" in text:
        raise ValueError("must not contain a NUL character")
    return unicodedata.normalize("NFC", text)


def check_date_format(value: object) -> object:
    """Pydantic alone also reads a number as a Unix timestamp."""
    if isinstance(value, date):
        return value
    if isinstance(value, str) and re.fullmatch(r"\d{4}-\d{2}-\d{2}", value):
        return value
    raise ValueError("must have the format YYYY-MM-DD")


def limit_length(max_length: int, min_length: int = 1) -> StringConstraints:
    """Limit the length that remains without surrounding whitespace."""
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


def apply_normalizer(normalize: Callable[[str], str]) -> BeforeValidator:
    """Run `normalize` before the field's constraints, which also reject any non-string value."""
    return BeforeValidator(lambda value: normalize(value) if isinstance(value, str) else value)


NormalizedText = AfterValidator(normalize_text)
ShortText = Annotated[str, limit_length(100), NormalizedText]
NormalizedInput = apply_normalizer(normalize_input)
Postcode = Annotated[
    str,
    StringConstraints(min_length=3, max_length=12, pattern=r"^[A-Z -]*[0-9][0-9A-Z -]*$"),
    apply_normalizer(normalize_postcode),
]
GermanPostcode = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{5}$"), apply_normalizer(normalize_postcode)
]
CalendarDate = Annotated[date, BeforeValidator(check_date_format), NormalizedInput]
Cents = Annotated[int, Field(ge=0, le=MAX_CENTS, strict=True)]
