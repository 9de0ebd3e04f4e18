"""Re-encrypts all data under ENCRYPTION_KEY: `python -m tilia.reencrypt`."""

import asyncio
import sys

import tilia.main  # noqa: F401  Imports every model, which fills Base.metadata.
from tilia.database import Database
from tilia.encryption import Cipher
from tilia.files.storage import FileStorage
from tilia.installation.guard import guard_connections
from tilia.installation.reencryption import Outcome, reencrypt_installation
from tilia.settings import Settings


async def run_reencryption(settings: Settings) -> None:
    database = Database(settings)
    cipher = Cipher(settings.encryption_key, settings.encryption_fallback_key)
    storage = FileStorage(settings.storage_directory, cipher)
    guard_connections(database, settings, storage)
    try:
        outcomes = await reencrypt_installation(database, storage)
    finally:
        await database.read_engine.dispose()
    print(", ".join(f"{outcomes[outcome]} {outcome}" for outcome in Outcome))
    print("The data no longer needs ENCRYPTION_FALLBACK_KEY. Earlier backups still do.")


if __name__ == "__main__":
    try:
        asyncio.run(run_reencryption(Settings()))
    except OSError as error:
        sys.exit(f"Re-encryption is incomplete. {error}")
