import pytest
from hypothesis import given
from hypothesis import strategies as st

from tilia.registration.matching import is_same_postcode, is_same_surname

names = st.text("bkrstaeiouäöüßøåł", min_size=5, max_size=12).map(str.capitalize)
titles = st.sampled_from(["", "Dr. ", "Dr.", "Prof. Dr. med. ", "Dipl.-Ing. ", "Frau Dr "])
particles = st.sampled_from(["", "von ", "van der ", "de la ", "Freiherr von und zu ", "Al-"])


@pytest.mark.parametrize(
    ("stored", "typed"),
    [
        ("Köhler", "Dr. Köhler"),
        ("Dr. Köhler", "Köhler"),
        ("Prof. Dr. Köhler", "dr koehler"),
        ("Dr.-Ing. Köhler", "Köhler, M.Sc."),
        ("Dr. rer. nat. Dr. h. c. Köhler", "Köhler, Dr."),
        ("Köhler", "\u2068Dr.\u00a0Ko\u200b\u0308hler\u2069"),
        ("Sørensen", "SOERENSEN"),
        ("Sørensen", "Sorensen"),
        ("Sørensen", "Sörensen"),
        ("SOERENSEN", "Sørensen"),
        ("Bjørn-Åberg", "Bjoern Aberg"),
        ("Håkansson", "Haakansson"),
        ("Đoković", "Djokovic"),
        ("von der Heide", "Heide"),
        ("Heide", "Dr. von der Heide"),
        ("von der Heide", "Heide, von der"),
        ("von der Heide", "Vonderheide"),
        ("v. d. Heide", "Heide"),
        ("Graf von Stein", "von Stein"),
        ("Herr", "Dr. Herr"),
        ("Le", "Frau Le"),
        ("Herr-Lindt", "Herr Lindt"),
    ],
)
def test_forms_of_one_surname_match(stored, typed):
    assert is_same_surname(stored, typed)


@pytest.mark.parametrize(
    ("stored", "typed"),
    [
        ("Dr. Köhler", "Dr. Kohler"),
        ("Dr. Köhler", "Dr."),
        ("Sorensen", "Soerensen"),
        ("von der Heide", "von der"),
        ("von Berg", "van Berg"),
        ("Vonberg", "Berg"),
        ("Drews", "Ews"),
        ("Müller-Lindt", "Müller"),
        ("Müller-Lindt", "Lindt"),
        ("García López", "López"),
        ("Meyer zu Bentrup", "Bentrup"),
        ("Herr-Lindt", "Lindt"),
        ("Le-Lindt", "Lindt"),
        ("Graf Lindt", "Lindt"),
    ],
)
def test_a_different_or_partial_surname_does_not_match(stored, typed):
    assert not is_same_surname(stored, typed)


@given(names, titles, titles, particles)
def test_titles_and_omitted_particles_are_ignored(name, stored_title, typed_title, particle):
    assert is_same_surname(stored_title + particle + name, typed_title + name.upper())


@given(names, names, titles)
def test_half_of_a_double_name_never_matches(first, second, title):
    assert not any(is_same_surname(f"{first}-{second}", title + half) for half in (first, second))


@pytest.mark.parametrize(
    ("stored", "typed"),
    [("6020", "A-6020"), ("CH-8001", "8001"), ("6291 AB", "NL-6291AB"), ("00-950", "00950")],
)
def test_forms_of_one_postcode_match(stored, typed):
    assert is_same_postcode(stored, typed)


@pytest.mark.parametrize(
    ("stored", "typed"),
    [("01097", "1097"), ("6291 AB", "6291"), ("A-6020", "CH-6020"), ("W1 1AA", "1 1AA")],
)
def test_a_different_or_partial_postcode_does_not_match(stored, typed):
    assert not is_same_postcode(stored, typed)
