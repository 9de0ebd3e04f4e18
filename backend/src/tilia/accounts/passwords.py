"""The password rule, and Argon2id hashing off the event loop."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated

from passlib.context import CryptContext
from pydantic import StringConstraints

MAX_PASSWORD_LENGTH = 128
# Explicit ranges instead of \p{L}: the app compiles the pattern without the `u` flag.
LETTER_PATTERN = r"[A-Za-z\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u1FFF\u3041-\uD7A3]"

Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str,
    StringConstraints(
        min_length=10,
        max_length=MAX_PASSWORD_LENGTH,
        pattern=rf"{LETTER_PATTERN}[\s\S]*[0-9]|[0-9][\s\S]*{LETTER_PATTERN}",
    ),
]

CRYPT_CONTEXT = CryptContext(
    schemes=["argon2"],
    argon2__type="ID",
    argon2__memory_cost=19 * 1024,
    argon2__time_cost=2,
    argon2__parallelism=1,
)
# One thread bounds the CPU time and memory that a burst of logins takes from other requests.
HASHING_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password-hashing")
# iOS types these in a revealed password field, in place of the ASCII that a hidden one gets.
SMART_PUNCTUATION = str.maketrans(
    dict.fromkeys("\u2018\u2019\u201a\u2039\u203a", "'")
    | dict.fromkeys("\u201c\u201d\u201e\u00ab\u00bb", '"')
    | dict.fromkeys("\u2013\u2014", "--")
)


def compose_password(password: str) -> str:
    """Keyboards differ in whether they send an umlaut as one code point or two."""
    return unicodedata.normalize("NFKC", password)


def normalize_password(password: str) -> str:
    return compose_password(password).translate(SMART_PUNCTUATION)


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        HASHING_EXECUTOR, CRYPT_CONTEXT.hash, normalize_password(password)
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Without a hash, passlib verifies a dummy, so the timing reveals no unknown user ID."""
    # A hash stored by version 1.0.0 may cover smart punctuation, and cannot be migrated.
    candidates = {normalize_password(password), compose_password(password)}
    return await asyncio.get_running_loop().run_in_executor(
        HASHING_EXECUTOR,
        lambda: any(CRYPT_CONTEXT.verify(candidate, password_hash) for candidate in candidates),
    )
