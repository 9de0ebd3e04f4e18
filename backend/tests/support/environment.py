"""The secrets of one test run, and the environment of its child processes."""

import os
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


def build_process_environment(setting_values):
    return os.environ | {name.upper(): str(value) for name, value in setting_values.items()}
