"""Fixed-window attempt limits. The counters are rows, so all workers share them."""

import math
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated, Literal

from fastapi import Depends, Request
from sqlalchemy import case, delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.database import DatabaseSession
from tilia.encryption import AppCipher, Cipher
from tilia.errors import TooManyAttemptsError
from tilia.settings import AppSettings, Settings
from tilia.throttling.models import ThrottleCounterRow

Action = Literal["register", "activate", "login", "change_password", "confirm_email"]


def get_address_key(host: str) -> str:
    """Count an IPv6 client by its /64 network, within which it can pick any address."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


@dataclass(frozen=True)
class Throttle:
    session: AsyncSession
    settings: Settings
    cipher: Cipher
    address_key: str

    async def record_attempt(self, action: Action, identifier: str) -> None:
        """Count an attempt and commit, so that it counts even if the request then fails.

        The address is counted first: a blocked client uses up no identifier's attempts.
        """
        await self._increment_counter(
            f"{action}:address:{self.address_key}", self.settings.throttle_address_limit
        )
        await self._increment_counter(
            get_identifier_key(action, identifier), self.settings.throttle_identifier_limit
        )

    async def reset_attempts(self, action: Action, identifier: str) -> None:
        """Clear the identifier's counter as part of the caller's transaction."""
        key_digest = self.cipher.compute_digest(get_identifier_key(action, identifier))
        await self.session.execute(
            delete(ThrottleCounterRow).where(ThrottleCounterRow.key_digest == key_digest)
        )

    async def _increment_counter(self, key: str, limit: int) -> None:
        counter = ThrottleCounterRow
        window_end = func.now() + timedelta(seconds=self.settings.throttle_window_seconds)
        is_expired = counter.expires_at <= func.now()
        result = await self.session.execute(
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
        attempt_count, expires_at, now = result.one()
        await self.session.commit()
        if attempt_count > limit:
            raise TooManyAttemptsError(math.ceil((expires_at - now).total_seconds()))


def get_identifier_key(action: Action, identifier: str) -> str:
    return f"{action}:identifier:{identifier}"


async def get_throttle(
    request: Request, session: DatabaseSession, settings: AppSettings, cipher: AppCipher
) -> Throttle:
    host = request.client.host if request.client else ""
    return Throttle(session, settings, cipher, get_address_key(host))


RequestThrottle = Annotated[Throttle, Depends(get_throttle)]
