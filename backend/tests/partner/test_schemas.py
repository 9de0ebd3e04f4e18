import pytest

from tilia.partner.schemas import PharmacySearchRequest


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("\u200f٤٨٢٩٣ ", "48293"),
        ("D-01097 Dres\u00adden", "01097 Dresden"),
        ("Nord-24 Apotheke", "Nord-24 Apotheke"),
    ],
)
def test_pharmacy_query_is_normalized(typed, expected):
    assert PharmacySearchRequest(query=typed).query == expected
