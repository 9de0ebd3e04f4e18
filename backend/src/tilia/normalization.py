"""Canonical forms of the values that people type from a letter or a policy.

The app's domain/normalizeInput.js applies the same rules to digits, identifiers and postcodes.
"""

import re
import unicodedata

# The grapheme joiner and the variation selectors are invisible, but not in category Cf.
INVISIBLE_MARKS = {"\u034f", *map(chr, range(0xFE00, 0xFE10))}
DASH_PATTERN = re.compile(r"[\u2010-\u2015\u2212]")
GERMAN_POSTCODE_PATTERN = re.compile(r"(?:DE? ?-? ?)?([0-9]{2}) ?([0-9]{3})")
# Modifier letters (Lm) are absent because they include the typographic apostrophe U+02BC.
ALPHANUMERIC_CATEGORIES = {"Lu", "Ll", "Lo", "Nd"}
# An umlaut expands instead of losing its dots: Kühn and Kuhn are different surnames.
# The other letters have no Unicode decomposition.
TRANSLITERATIONS = str.maketrans(
    {
        "ä": "ae",
        "ö": "oe",
        "ü": "ue",
        "æ": "ae",
        "œ": "oe",
        "ø": "o",
        "ł": "l",
        "đ": "d",
        "ð": "d",
        "þ": "th",
        "\N{LATIN SMALL LETTER DOTLESS I}": "i",
    }
)


def normalize_digits(text: str) -> str:
    """Replace the decimal digits of every script with ASCII digits."""
    return re.sub(r"\d", lambda match: str(unicodedata.decimal(match[0])), text)


def remove_invisible_characters(text: str) -> str:
    """Remove zero-width characters, soft hyphens and bidirectional controls."""
    return "".join(
        character
        for character in text
        if unicodedata.category(character) != "Cf" and character not in INVISIBLE_MARKS
    )


def normalize_input(text: str) -> str:
    """Normalize a typed or pasted line, keeping its letters and punctuation."""
    return normalize_digits(remove_invisible_characters(text)).strip()


def normalize_postcode(text: str) -> str:
    """Return the form to print: `d-01097` becomes `01097`, and `6291  ab` becomes `6291 AB`."""
    words = unicodedata.normalize("NFKC", normalize_input(text)).upper().split()
    postcode = DASH_PATTERN.sub("-", " ".join(words))
    match = GERMAN_POSTCODE_PATTERN.fullmatch(postcode)
    return match[1] + match[2] if match else postcode


def normalize_pharmacy_query(text: str) -> str:
    """Also drop the country prefix of a German postcode: `D-01097 Dresden`."""
    return re.sub(r"(?i)\bDE?-(?=[0-9])", "", normalize_input(text))


def extract_alphanumerics(text: str) -> str:
    """Drop whitespace, punctuation, accents and invisible characters, and use ASCII digits."""
    return "".join(
        character
        for character in normalize_digits(unicodedata.normalize("NFKD", text))
        if unicodedata.category(character) in ALPHANUMERIC_CATEGORIES
    )


def normalize_identifier(text: str) -> str:
    """Normalize a policy number, user ID or activation code in any case and grouping."""
    return extract_alphanumerics(text).upper()


def normalize_spelling(text: str) -> str:
    """Map the usual spellings of a surname or title to one form: `Größer` equals `GROESSER`."""
    composed = unicodedata.normalize("NFKC", remove_invisible_characters(text)).casefold()
    return extract_alphanumerics(composed.translate(TRANSLITERATIONS))


def build_search_text(text: str) -> str:
    """Index both spellings of an umlaut, so that `ubersicht` and `uebersicht` find `Übersicht`."""
    return f"{normalize_spelling(text)} {extract_alphanumerics(text.casefold())}"
