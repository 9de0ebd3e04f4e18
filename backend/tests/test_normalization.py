import string
import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tilia.normalization import normalize_identifier, normalize_spelling

SEPARATORS = " -./'\t\n\u00a0\u200b\u2011\u2013\u2019\u02bc\ufeff"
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
