import pytest

from tilia.accounts.passwords import CRYPT_CONTEXT, hash_password, verify_password

HIDDEN_INPUT = 'it\'s "linden"--27'
REVEALED_INPUT = "it\u2019s \u201elinden\u201c\u201427"


@pytest.mark.parametrize(
    ("chosen", "typed"), [(HIDDEN_INPUT, REVEALED_INPUT), (REVEALED_INPUT, HIDDEN_INPUT)]
)
async def test_smart_punctuation_equals_ascii_punctuation(chosen, typed):
    assert await verify_password(typed, await hash_password(chosen))


async def test_stored_hash_of_smart_punctuation_still_verifies():
    assert await verify_password(REVEALED_INPUT, CRYPT_CONTEXT.hash(REVEALED_INPUT))


async def test_password_without_its_punctuation_is_refused():
    assert not await verify_password("its linden27", await hash_password(REVEALED_INPUT))
