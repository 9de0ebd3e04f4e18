"""Encryption at rest and keyed digests, both derived from ENCRYPTION_KEY."""

import hmac
import os
from contextlib import suppress
from typing import Annotated, TypeVar
from uuid import UUID

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from fastapi import Depends, Request
from pydantic import BaseModel

ModelT = TypeVar("ModelT", bound=BaseModel)

FORMAT_VERSION = b"\x01"
KEY_ID_BYTE_COUNT = 8
NONCE_BYTE_COUNT = 12
HEADER_BYTE_COUNT = len(FORMAT_VERSION) + NONCE_BYTE_COUNT


class DecryptionError(Exception):
    """A ciphertext is damaged, belongs to another owner, or needs a key that is not configured."""


def derive_key(master_key: bytes, purpose: bytes, byte_count: int = 32) -> bytes:
    return HKDF(SHA256(), length=byte_count, salt=None, info=purpose).derive(master_key)


class KeySet:
    """The keys that derive from one master key, and an `id` that reveals none of them."""

    def __init__(self, master_key: bytes) -> None:
        self.id = derive_key(master_key, b"key id", KEY_ID_BYTE_COUNT)
        self.value_key = derive_key(master_key, b"encryption")
        self.file_key = derive_key(master_key, b"file encryption")
        self.digest_key = derive_key(master_key, b"digest")


class Cipher:
    """AES-256-GCM in the format `version | nonce | ciphertext | tag`.

    `owner_id` is authenticated, so a ciphertext copied to another row or file fails to decrypt.
    `master_key` encrypts and decrypts; `fallback_key` only decrypts.
    """

    def __init__(self, master_key: bytes, fallback_key: bytes | None = None) -> None:
        self.primary_key_set = KeySet(master_key)
        self.key_sets = [self.primary_key_set, *([KeySet(fallback_key)] if fallback_key else [])]
        self._aes_gcms = [AESGCM(key_set.value_key) for key_set in self.key_sets]
        self._master_key = master_key
        # The start checks load this key from the database.
        self.digest_key: bytes | None = None

    def without_fallback(self) -> "Cipher":
        return Cipher(self._master_key)

    def encrypt_bytes(self, plaintext: bytes, owner_id: UUID) -> bytes:
        nonce = os.urandom(NONCE_BYTE_COUNT)
        return FORMAT_VERSION + nonce + self._aes_gcms[0].encrypt(nonce, plaintext, owner_id.bytes)

    def decrypt_bytes(self, encrypted: bytes, owner_id: UUID) -> bytes:
        if not encrypted.startswith(FORMAT_VERSION) or len(encrypted) < HEADER_BYTE_COUNT:
            raise DecryptionError(f"owner_id={owner_id} has no header of format version 1")
        nonce = encrypted[len(FORMAT_VERSION) : HEADER_BYTE_COUNT]
        for aes_gcm in self._aes_gcms:
            with suppress(InvalidTag):
                return aes_gcm.decrypt(nonce, encrypted[HEADER_BYTE_COUNT:], owner_id.bytes)
        raise DecryptionError(f"The ciphertext of owner_id={owner_id} fails authentication")

    def can_decrypt(self, encrypted: bytes, owner_id: UUID) -> bool:
        try:
            self.decrypt_bytes(encrypted, owner_id)
        except DecryptionError:
            return False
        return True

    def encrypt_text(self, text: str, owner_id: UUID) -> bytes:
        return self.encrypt_bytes(text.encode(), owner_id)

    def decrypt_text(self, encrypted: bytes, owner_id: UUID) -> str:
        return self.decrypt_bytes(encrypted, owner_id).decode()

    def encrypt_optional_text(self, text: str | None, owner_id: UUID) -> bytes | None:
        return self.encrypt_text(text, owner_id) if text else None

    def decrypt_optional_text(self, encrypted: bytes | None, owner_id: UUID) -> str | None:
        return self.decrypt_text(encrypted, owner_id) if encrypted else None

    def encrypt_model(self, model: BaseModel, owner_id: UUID) -> bytes:
        return self.encrypt_text(model.model_dump_json(), owner_id)

    def decrypt_model(self, model_class: type[ModelT], encrypted: bytes, owner_id: UUID) -> ModelT:
        return model_class.model_validate_json(self.decrypt_bytes(encrypted, owner_id))

    def compute_digest(self, text: str) -> bytes:
        """Return an HMAC, so that a database dump alone allows no offline guessing."""
        if self.digest_key is None:
            raise ConnectionError("digest_key is not loaded until the start checks have passed")
        return hmac.digest(self.digest_key, text.encode(), "sha256")


async def get_cipher(request: Request) -> Cipher:
    cipher: Cipher = request.app.state.cipher
    return cipher


AppCipher = Annotated[Cipher, Depends(get_cipher)]
