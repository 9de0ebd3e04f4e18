"""The formats of stored files. Every function blocks, and holds one chunk in memory at a time.

Version 2 is `version | key id | Cobblestone-256 stream`. Version 1, which is only read, is one
AES-256-GCM message in the format of `Cipher`. Both authenticate the file's storage key.
"""

import os
from collections.abc import Iterator
from contextlib import suppress
from hashlib import sha256
from typing import BinaryIO
from uuid import UUID

from cryptography.cobblestone import Cobblestone256Decryptor, Cobblestone256Encryptor
from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives import ciphers

from tilia.encryption import (
    FORMAT_VERSION,
    HEADER_BYTE_COUNT,
    NONCE_BYTE_COUNT,
    Cipher,
    DecryptionError,
    KeySet,
)

STREAM_FORMAT_VERSION = b"\x02"
CHUNK_BYTE_COUNT = 64 * 1024
TAG_BYTE_COUNT = 16


def build_header(key_set: KeySet) -> bytes:
    return STREAM_FORMAT_VERSION + key_set.id


def has_header(file: BinaryIO, header: bytes) -> bool:
    """Return whether `file` starts with `header`, and leave its position after those bytes."""
    file.seek(0)
    return file.read(len(header)) == header


class FileEncryptor:
    def __init__(self, file: BinaryIO, cipher: Cipher, key: UUID) -> None:
        self._file = file
        self._encryptor = Cobblestone256Encryptor(cipher.primary_key_set.file_key, key.bytes)
        file.write(build_header(cipher.primary_key_set))
        file.flush()

    def write(self, chunk: bytes) -> None:
        self._file.write(self._encryptor.update(chunk))

    def finalize(self) -> None:
        """Return once the complete ciphertext is on disk."""
        self._file.write(self._encryptor.finalize())
        self._file.flush()
        os.fsync(self._file.fileno())


def decrypt_file(
    file: BinaryIO, cipher: Cipher, key: UUID, chunk_byte_count: int = CHUNK_BYTE_COUNT
) -> Iterator[bytes]:
    """Return authenticated, non-empty chunks. This call or the iterator raises DecryptionError."""
    for key_set in cipher.key_sets:
        if has_header(file, build_header(key_set)):
            return filter(None, decrypt_stream(file, key_set, key, chunk_byte_count))
    if has_header(file, FORMAT_VERSION):
        for key_set in cipher.key_sets:
            with suppress(InvalidTag):
                return decrypt_message(file, key_set, key)
    raise DecryptionError(f"No configured key decrypts the file with key={key}")


def decrypt_stream(
    file: BinaryIO, key_set: KeySet, key: UUID, chunk_byte_count: int
) -> Iterator[bytes]:
    decryptor = Cobblestone256Decryptor(key_set.file_key, key.bytes)
    try:
        while chunk := file.read(chunk_byte_count):
            yield decryptor.update(chunk)
        yield decryptor.finalize()
    except InvalidTag as error:
        raise DecryptionError(f"The file with key={key} fails authentication") from error


def decrypt_message(file: BinaryIO, key_set: KeySet, key: UUID) -> Iterator[bytes]:
    """Read a version 1 file twice, because its only tag follows the last chunk.

    The first pass checks the tag. The second releases a chunk only if the first saw the same one.
    """
    expected_hashes = [sha256(chunk).digest() for chunk in read_unverified(file, key_set, key)]

    def release_chunks() -> Iterator[bytes]:
        chunks = read_unverified(file, key_set, key)
        for expected_hash in expected_hashes:
            chunk = b""
            with suppress(InvalidTag):
                chunk = next(chunks, b"")
            if sha256(chunk).digest() != expected_hash:
                raise DecryptionError(f"The file with key={key} changed while it was read")
            yield chunk

    return release_chunks()


def read_unverified(file: BinaryIO, key_set: KeySet, key: UUID) -> Iterator[bytes]:
    """Yield the plaintext of a version 1 file, and raise InvalidTag only after its last chunk."""
    tag_offset = file.seek(0, os.SEEK_END) - TAG_BYTE_COUNT
    if tag_offset < HEADER_BYTE_COUNT:
        raise InvalidTag
    file.seek(len(FORMAT_VERSION))
    mode = ciphers.modes.GCM(file.read(NONCE_BYTE_COUNT))
    decryptor = ciphers.Cipher(ciphers.algorithms.AES(key_set.value_key), mode).decryptor()
    decryptor.authenticate_additional_data(key.bytes)
    for offset in range(HEADER_BYTE_COUNT, tag_offset, CHUNK_BYTE_COUNT):
        yield decryptor.update(file.read(min(CHUNK_BYTE_COUNT, tag_offset - offset)))
    decryptor.finalize_with_tag(file.read(TAG_BYTE_COUNT))
