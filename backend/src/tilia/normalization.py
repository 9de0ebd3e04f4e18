"""Canonical forms of the values that people type from a letter or a policy."""

import unicodedata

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


def extract_alphanumerics(text: str) -> str:
    """Drop whitespace, punctuation, accents and invisible characters."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKD", text)
        if unicodedata.category(character) in ALPHANUMERIC_CATEGORIES
    )


def normalize_identifier(text: str) -> str:
    """Normalize a policy number, user ID or activation code in any case and grouping."""
    return extract_alphanumerics(text).upper()


def normalize_spelling(text: str) -> str:
    """Map the usual spellings of a surname or title to one form: `Größer` equals `GROESSER`."""
    composed = unicodedata.normalize("NFKC", text).casefold()
    return extract_alphanumerics(composed.translate(TRANSLITERATIONS))


def build_search_text(text: str) -> str:
    """Index both spellings of an umlaut, so that `ubersicht` and `uebersicht` find `Übersicht`."""
    return f"{normalize_spelling(text)} {extract_alphanumerics(text.casefold())}"
