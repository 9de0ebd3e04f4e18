"""Bearer tokens that are settings of the server."""

import hmac

from fastapi.security import HTTPAuthorizationCredentials
from pydantic import SecretStr

from tilia.errors import ErrorCode, UnauthorizedError


def check_api_key(
    credentials: HTTPAuthorizationCredentials | None,
    setting_name: str,
    *expected_keys: SecretStr | None,
) -> None:
    api_key = credentials.credentials if credentials else ""
    if not any(
        hmac.compare_digest(api_key.encode(), expected_key.get_secret_value().encode())
        for expected_key in expected_keys
        if expected_key is not None
    ):
        raise UnauthorizedError(
            ErrorCode.INVALID_TOKEN, f"The bearer token does not match {setting_name}"
        )
