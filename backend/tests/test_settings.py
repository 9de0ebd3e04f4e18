import pytest
from pydantic import ValidationError

from tests.support.environment import SECRET_SETTINGS
from tilia.settings import Settings


@pytest.mark.parametrize("name", SECRET_SETTINGS)
async def test_settings_require_the_secret(setting_values, monkeypatch, name):
    monkeypatch.delenv(name.upper(), raising=False)
    del setting_values[name]

    with pytest.raises(ValidationError, match=name):
        Settings(**setting_values)


@pytest.mark.parametrize("name", SECRET_SETTINGS)
async def test_settings_reject_a_short_secret_without_printing_it(setting_values, name):
    with pytest.raises(ValidationError, match=name) as error:
        Settings(**setting_values | {name: "c2hvcnQ="})

    assert "c2hvcnQ" not in str(error.value)
