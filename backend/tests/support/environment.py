"""Secrets that exist only for the duration of a test run."""

import secrets
from base64 import b64encode

BACKOFFICE_API_KEY = secrets.token_hex(16)
PARTNER_API_KEY = secrets.token_hex(16)
JWT_SECRET = secrets.token_hex(32)
SECRET_SETTINGS = {
    "backoffice_api_key": BACKOFFICE_API_KEY,
    "encryption_key": b64encode(secrets.token_bytes(32)).decode(),
    "jwt_secret": JWT_SECRET,
}
OTHER_ENCRYPTION_KEY = b64encode(secrets.token_bytes(32)).decode()
