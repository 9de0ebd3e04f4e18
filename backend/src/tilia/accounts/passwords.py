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


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send an umlaut as one code point or two."""
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        HASHING_EXECUTOR, CRYPT_CONTEXT.hash, normalize_password(password)
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Without a hash, passlib verifies a dummy, so the timing reveals no unknown user ID."""
    return await asyncio.get_running_loop().run_in_executor(
        HASHING_EXECUTOR, CRYPT_CONTEXT.verify, normalize_password(password), password_hash
    )
