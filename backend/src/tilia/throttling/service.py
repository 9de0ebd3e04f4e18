"""Fixed-window attempt limits. The counters are rows, so all workers share them."""

import math
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated, Literal

from fastapi import Depends, Request
from sqlalchemy import case, delete, func
from sqlalchemy.dialects.postgresql import insert

from tilia.database import AppDatabase, Database
from tilia.encryption import AppCipher, Cipher
from tilia.errors import TooManyAttemptsError
from tilia.settings import AppSettings, Settings
from tilia.throttling.models import ThrottleCounterRow

Action = Literal["register", "activate", "login", "change_password", "confirm_email"]

# An identifier's limit over all addresses, as a multiple of its limit at one address.
ALL_ADDRESSES_LIMIT_FACTOR = 10


def get_address_key(host: str) -> str:
    """Count an IPv6 client by its /64 network, within which it can pick any address."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


@dataclass(frozen=True)
class Throttle:
    """Commits in sessions of its own, so its caller must hold no database connection."""

    database: Database
    settings: Settings
    cipher: Cipher
    address_key: str

    async def record_attempt(self, action: Action, identifier: str) -> None:
        """Count an attempt, and raise at the first counter that exceeds its limit.

        The later counters then stay as they are, so a blocked address cannot use up the attempts
        that the identifier's owner has at another address.
        """
        limit = self.settings.throttle_identifier_limit
        # This action limits the e-mails of a signed-in account, which only its owner can use up.
        factor = 1 if action == "confirm_email" else ALL_ADDRESSES_LIMIT_FACTOR
        await self._increment_counter(
            f"{action}:address:{self.address_key}", self.settings.throttle_address_limit
        )
        await self._increment_counter(self._get_pair_key(action, identifier), limit)
        await self._increment_counter(get_identifier_key(action, identifier), limit * factor)

    async def reset_attempts(self, action: Action, identifier: str) -> None:
        """Clear the identifier's counters, except those of other addresses."""
        keys = [self._get_pair_key(action, identifier), get_identifier_key(action, identifier)]
        key_digests = [self.cipher.compute_digest(key) for key in keys]
        async with self.database.open_session.begin() as session:
            await session.execute(
                delete(ThrottleCounterRow).where(ThrottleCounterRow.key_digest.in_(key_digests))
            )

    def _get_pair_key(self, action: Action, identifier: str) -> str:
        return f"{action}:pair:{self.address_key}:{identifier}"

    async def _increment_counter(self, key: str, limit: int) -> None:
        counter = ThrottleCounterRow
        window_end = func.now() + timedelta(seconds=self.settings.throttle_window_seconds)
        is_expired = counter.expires_at <= func.now()
        statement = (
            insert(counter)
            .values(
                key_digest=self.cipher.compute_digest(key), attempt_count=1, expires_at=window_end
            )
            .on_conflict_do_update(
                index_elements=[counter.key_digest],
                set_={
                    "attempt_count": case((is_expired, 1), else_=counter.attempt_count + 1),
                    "expires_at": case((is_expired, window_end), else_=counter.expires_at),
                },
            )
            .returning(counter.attempt_count, counter.expires_at, func.now())
        )
        async with self.database.open_session.begin() as session:
            attempt_count, expires_at, now = (await session.execute(statement)).one()
        if attempt_count > limit:
            raise TooManyAttemptsError(math.ceil((expires_at - now).total_seconds()))


def get_identifier_key(action: Action, identifier: str) -> str:
    return f"{action}:identifier:{identifier}"


async def get_throttle(
    request: Request, database: AppDatabase, settings: AppSettings, cipher: AppCipher
) -> Throttle:
    host = request.client.host if request.client else ""
    return Throttle(database, settings, cipher, get_address_key(host))


RequestThrottle = Annotated[Throttle, Depends(get_throttle)]
