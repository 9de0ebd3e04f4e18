from uuid import UUID, uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tilia.encryption import Cipher, DecryptionError

CIPHER = Cipher(bytes(range(32)))
OWNER_ID = UUID(int=1)


@given(st.binary())
def test_decryption_restores_the_plaintext(plaintext):
    assert CIPHER.decrypt_bytes(CIPHER.encrypt_bytes(plaintext, OWNER_ID), OWNER_ID) == plaintext


def test_equal_plaintexts_have_different_ciphertexts():
    assert CIPHER.encrypt_text("note", OWNER_ID) != CIPHER.encrypt_text("note", OWNER_ID)


def test_decryption_fails_with_another_key():
    with pytest.raises(DecryptionError):
        Cipher(bytes(32)).decrypt_text(CIPHER.encrypt_text("note", OWNER_ID), OWNER_ID)


def test_decryption_fails_for_another_owner():
    with pytest.raises(DecryptionError):
        CIPHER.decrypt_text(CIPHER.encrypt_text("note", OWNER_ID), uuid4())


def test_decryption_rejects_an_unknown_format_version():
    encrypted = b"\x02" + CIPHER.encrypt_text("note", OWNER_ID)[1:]

    with pytest.raises(DecryptionError, match="format version"):
        CIPHER.decrypt_text(encrypted, OWNER_ID)
