TARIFF = {
    "name": "Beihilfe Komfort 30",
    "coveragePercent": 30,
    "beihilfePercent": 70,
    "deductibleCents": 0,
    "premiumRefundCents": 0,
}


def build_co_insured_person(**overrides):
    return {
        "id": "P-03",
        "givenName": "Mila",
        "surname": "Größer",
        "birthDate": "2021-12-20",
        "relation": "child",
        "telemedEligible": True,
        "tariff": None,
        **overrides,
    }
