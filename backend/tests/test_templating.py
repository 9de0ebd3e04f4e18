from tilia.templating import TRANSLATIONS


def extract_keys(texts):
    return {key: isinstance(value, dict) and extract_keys(value) for key, value in texts.items()}


def test_german_and_english_have_the_same_keys():
    assert extract_keys(TRANSLATIONS["de"]) == extract_keys(TRANSLATIONS["en"])
