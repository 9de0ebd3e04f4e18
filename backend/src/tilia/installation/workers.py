"""Each process announces its key ids as the `application_name` of its database connections."""

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.encryption import Cipher

APPLICATION_NAME_PREFIX = "tilia keys="


def list_key_ids(cipher: Cipher) -> list[str]:
    """Return the id of the key that encrypts, followed by that of the fallback key."""
    return [key_set.id.hex() for key_set in cipher.key_sets]


def build_application_name(cipher: Cipher) -> str:
    return APPLICATION_NAME_PREFIX + ",".join(list_key_ids(cipher))


async def list_worker_key_ids(session: AsyncSession) -> list[list[str]]:
    """Return `list_key_ids` for each configuration that is connected to the database."""
    names = await session.scalars(
        text(
            "SELECT DISTINCT application_name FROM pg_stat_activity"
            " WHERE datname = current_database() AND starts_with(application_name, :prefix)"
        ),
        {"prefix": APPLICATION_NAME_PREFIX},
    )
    return [name.removeprefix(APPLICATION_NAME_PREFIX).split(",") for name in names]
