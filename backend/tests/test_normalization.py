import string
import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tilia.normalization import (
    normalize_digits,
    normalize_identifier,
    normalize_input,
    normalize_postcode,
    normalize_spelling,
)

SEPARATORS = " -./'\t\n\u00a0\u200b\u2011\u2013\u2019\u02bc\ufeff"
INVISIBLE_CHARACTERS = "\u00ad\u034f\u061c\u200b\u200e\u202a\u202c\u2060\u2068\u2069\ufe0f\ufeff"
# Arabic-Indic, Persian, Devanagari, Bengali, Thai, full-width and Adlam.
zero_code_points = st.sampled_from([0x660, 0x6F0, 0x966, 0x9E6, 0xE50, 0xFF10, 0x1E950])
surnames = st.text(string.ascii_letters + "äöüÄÖÜßéèçñłøşğ", min_size=1)
identifiers = st.text(string.ascii_uppercase + string.digits, min_size=1)


@pytest.mark.parametrize(
    ("stored", "typed"),
    [
        ("Größer", "GROESSER "),
        ("Größer", "GRÖẞER"),
        ("Müller-Lindt", "mueller lindt"),
        ("Müller-Lindt", "Müller \u2013 Lindt"),
        ("O'Brien", "O\u2019Brien"),
        ("O'Brien", "O\u00b4Brien"),
        ("Lefèvre", "Lefevre"),
        ("Wałęsa", "Walesa"),
        ("Y\u0131lmaz", "YILMAZ"),
        ("İnce", "Ince"),
        ("von der Heide", "Von  der Heide"),
    ],
)
def test_spellings_of_one_surname_are_equal(stored, typed):
    assert normalize_spelling(stored) == normalize_spelling(typed)


@pytest.mark.parametrize(
    ("stored", "typed"),
    [
        ("Meier", "Maier"),
        ("Bauer", "Baur"),
        ("Kühn", "Kuhn"),
        ("Müller-Lindt", "Müller"),
        ("Иванов", "Петров"),
        ("王", "李"),
    ],
)
def test_different_surnames_stay_different(stored, typed):
    assert normalize_spelling(stored) != normalize_spelling(typed)


@given(surnames)
def test_spelling_ignores_letter_case(surname):
    assert normalize_spelling(surname.upper()) == normalize_spelling(surname)


@given(surnames)
def test_spelling_ignores_unicode_composition(surname):
    assert normalize_spelling(unicodedata.normalize("NFD", surname)) == normalize_spelling(surname)


@given(surnames, st.text(SEPARATORS))
def test_spelling_ignores_separators(surname, separator):
    assert normalize_spelling(separator.join(surname)) == normalize_spelling(surname)


@given(st.text(string.ascii_lowercase))
def test_spelling_preserves_every_ascii_letter(surname):
    assert normalize_spelling(surname) == surname


@given(identifiers, st.text(SEPARATORS))
def test_identifier_ignores_case_and_grouping(identifier, separator):
    assert normalize_identifier(separator.join(identifier.lower())) == identifier


def convert_digits(text, zero_code_point):
    return text.translate({ord("0") + value: zero_code_point + value for value in range(10)})


@given(st.text(string.printable), zero_code_points)
def test_digits_of_any_script_become_ascii(text, zero_code_point):
    assert normalize_digits(convert_digits(text, zero_code_point)) == text


@given(identifiers, zero_code_points)
def test_identifier_ignores_the_script_of_digits(identifier, zero_code_point):
    assert normalize_identifier(convert_digits(identifier, zero_code_point)) == identifier


@given(st.text(string.printable + "äß"), st.text(INVISIBLE_CHARACTERS))
def test_input_ignores_invisible_characters(text, separator):
    assert normalize_input(separator + separator.join(text)) == text.strip()


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("D-01097", "01097"),
        ("de \u2013 01097", "01097"),
        ("D01097", "01097"),
        ("01 097", "01097"),
        ("\u200f\u0660\u0661\u0660\u0669\u0667 ", "01097"),
        ("6020", "6020"),
        ("6291\u00a0 ab", "6291 AB"),
        ("00\u2011950", "00-950"),
        ("D02 X285", "D02 X285"),
    ],
)
def test_postcode_gets_its_printed_form(typed, expected):
    assert normalize_postcode(typed) == expected


@given(st.text("DEde019٤ -\u2013\u200b"))
def test_postcode_normalization_is_idempotent(text):
    postcode = normalize_postcode(text)

    assert normalize_postcode(postcode) == postcode
