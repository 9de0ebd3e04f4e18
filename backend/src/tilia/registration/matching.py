"""Compares a typed surname and postcode with the contract's."""

import re
import unicodedata
from itertools import product

from tilia.normalization import normalize_identifier, normalize_input, normalize_spelling

# An abbreviation that is also a surname, such as Mag or Ing, is a title only with its period.
TITLE = (
    r"(?:dr|dres|prof|professor(?:in)?|doktor(?:in)?|pd|ddr|med|dent|habil|herrn?|frau|mrs?|ms)"
    r"[. ]|(?:dipl|ing|mag|univ|priv|doz|apl|vet|rer|nat|pol|soc|oec|phil|jur|iur|theol|techn"
    r"|mult|kfm|kffr|psych|päd|inf|h\. ?c)\.|dipl-|dr-(?=ing)"
)
LEADING_TITLES_PATTERN = re.compile(rf"^(?:(?:{TITLE})[ -]*)+(?=\w)")
TRAILING_DEGREES_PATTERN = re.compile(
    r"(?:[ ,]+(?:mba|ph\.? ?d|ll\.? ?[bm]|[bm]\.? ?sc|[bm]\. ?a|jr|jun\.|sen\.)\.?)+$"
)
PARTICLE = (
    r"(?:von|vom|van|zu|zum|zur|und|der|den|dem|de|del|della|di|da|das|dos|du|la|le|ten|ter|te"
    r"|am|an|auf|aus|im|in|op|al|el) |(?:al|el)-|[vd]\. ?|d['\u2019] ?"
)
# A rank is part of the prefix only before a particle, because Graf is also a surname.
RANK = r"(?:graf|gräfin|freiherr|freifrau|freiin|baron|baronin|edler|edle|ritter) "
PREFIX_PATTERN = re.compile(rf"(?:{RANK}(?={PARTICLE})|{PARTICLE})(?=\w)")
# `normalize_spelling` reduces each of these letters to one; passports and banks write two.
DIGRAPHS = {"ø": "oe", "å": "aa", "ő": "oe", "ű": "ue", "đ": "dj"}
COUNTRY_PREFIX_PATTERN = re.compile(r"^[A-Z]{1,3}(?=[0-9]{4})")


def is_same_postcode(first: str, second: str) -> bool:
    """Spacing is ignored, and one side may omit the country prefix: `A-6020` equals `6020`."""
    shorter, longer = sorted(map(normalize_identifier, (first, second)), key=len)
    return shorter in (longer, COUNTRY_PREFIX_PATTERN.sub("", longer))


def is_same_surname(first: str, second: str) -> bool:
    """Titles are ignored, and one side may omit leading particles.

    `von Berg` equals `Berg` but not `van Berg`.
    """
    first, second = fold_surname(first), fold_surname(second)
    if build_spellings(first) & build_spellings(second):
        return True
    first, second = remove_titles(first), remove_titles(second)
    return is_short_form(first, second) or is_short_form(second, first)


def fold_surname(text: str) -> str:
    """Return `text` composed, in lower case and with single spaces."""
    return " ".join(unicodedata.normalize("NFKC", normalize_input(text)).lower().split())


def remove_titles(surname: str) -> str:
    """Also restore the spoken order of `heide, dr. von der`."""
    name, _, prefix = TRAILING_DEGREES_PATTERN.sub("", surname).partition(",")
    return LEADING_TITLES_PATTERN.sub("", f"{prefix} {name}".strip())


def is_short_form(candidate: str, surname: str) -> bool:
    """Whether `candidate` is `surname` without zero or more of its leading particles."""
    spellings = build_spellings(candidate)
    while not spellings & build_spellings(surname):
        prefix = PREFIX_PATTERN.match(surname)
        if prefix is None:
            return False
        surname = surname[prefix.end() :]
    return True


def build_spellings(surname: str) -> set[str]:
    """Return the normalized spelling for each way to transliterate the letters in DIGRAPHS."""
    choices = [
        [(letter, letter), (letter, digraph)]
        for letter, digraph in DIGRAPHS.items()
        if letter in surname
    ]
    return {
        normalize_spelling(surname.translate(str.maketrans(dict(replacements))))
        for replacements in product(*choices)
    }
