"""Access tokens (signed JWTs) and refresh tokens (opaque, stored as digests)."""

import hashlib
import hmac
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from tilia.errors import ErrorCode, UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Principal:
    account_id: UUID
    session_id: UUID


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    """Preparing the key takes as long as verifying a token with it."""
    return jwt.Key.load(secret.get_secret_value(), JWT_ALGORITHM)


def encode_access_token(principal: Principal, secret: SecretStr) -> str:
    claims = {
        "sub": str(principal.account_id),
        "sid": str(principal.session_id),
        "exp": datetime.now(UTC) + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(secret), JWT_ALGORITHM)


def decode_access_token(access_token: str, secret: SecretStr) -> Principal:
    try:
        claims = jwt.decode(access_token, load_signing_key(secret), algorithms=[JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(
            ErrorCode.INVALID_TOKEN, "The access token is missing, invalid or expired"
        ) from error
    return Principal(account_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))


def hash_refresh_token(refresh_token: str) -> bytes:
    return hashlib.sha256(refresh_token.encode()).digest()


def derive_next_refresh_token(refresh_token: str, secret: SecretStr) -> str:
    """The successor is deterministic, so a repeated or delayed refresh yields the same token."""
    message = b"refresh:" + hash_refresh_token(refresh_token)
    return hmac.digest(secret.get_secret_value().encode(), message, "sha256").hex()
