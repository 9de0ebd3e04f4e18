"""Rewrites every ciphertext under ENCRYPTION_KEY while the workers keep running.

Each value and each file changes atomically, and one that already has the key is skipped, so a
run needs no saved position.
"""

import asyncio
import shutil
from collections import Counter
from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession
from tqdm import tqdm

from tilia.database import Database
from tilia.encryption import Cipher, DecryptionError
from tilia.file_encryption import FileEncryptor, build_header, decrypt_file, has_header
from tilia.files.storage import FileStorage, fsync_path
from tilia.installation.checks import InstallationError, lock_installation
from tilia.installation.columns import EncryptedColumn, list_encrypted_columns
from tilia.installation.models import EncryptionKeyRow
from tilia.installation.workers import list_key_ids, list_worker_key_ids

BATCH_SIZE = 500
REPLACEMENT_SUFFIX = ".reencrypting"


class Outcome(StrEnum):
    REWRITTEN = auto()
    SKIPPED = auto()
    UNREADABLE = auto()


async def reencrypt_installation(database: Database, storage: FileStorage) -> Counter[Outcome]:
    """Re-encrypt all data, then let the server start without the other key."""
    cipher = storage.cipher
    key_id = list_key_ids(cipher)[0]
    async with database.open_session.begin() as session:
        await check_workers(session, key_id)
        other_starts = await load_other_starts(session, key_id)

    outcomes: Counter[Outcome] = Counter()
    for column in list_encrypted_columns():
        outcomes += await reencrypt_column(database, cipher, column)
    outcomes += await reencrypt_files(storage)
    await storage.check_health()

    async with database.open_session.begin() as session:
        await lock_installation(session)
        await check_workers(session, key_id)
        if await load_other_starts(session, key_id) != other_starts:
            raise InstallationError(
                "A worker started with another ENCRYPTION_KEY during this run: run it again"
            )
        await session.execute(delete(EncryptionKeyRow).where(EncryptionKeyRow.id != key_id))
    return outcomes


async def check_workers(session: AsyncSession, key_id: str) -> None:
    if any(worker_ids[0] != key_id for worker_ids in await list_worker_key_ids(session)):
        raise InstallationError(
            f"A running worker's ENCRYPTION_KEY is not the one with id={key_id}:"
            " restart every worker with the settings of this command, and run it again"
        )


async def load_other_starts(session: AsyncSession, key_id: str) -> dict[str, datetime]:
    """Return, by key id, when a worker last started with a key other than `key_id`."""
    keys = await session.scalars(select(EncryptionKeyRow).where(EncryptionKeyRow.id != key_id))
    return {key.id: key.last_started_at for key in keys}


async def reencrypt_column(
    database: Database, cipher: Cipher, column: EncryptedColumn
) -> Counter[Outcome]:
    table = column.value.table
    primary_key = tuple_(*table.primary_key)
    primary_cipher = cipher.without_fallback()
    first_batch = (
        select(column.value, column.owner_id.label("owner_id"), *table.primary_key)
        .where(column.value.is_not(None))
        .order_by(*table.primary_key)
        .limit(BATCH_SIZE)
    )
    outcomes: Counter[Outcome] = Counter()
    # The connection autocommits, so it never holds one row's lock while it waits for another's.
    async with database.read_engine.connect() as connection:

        async def reencrypt_value(value: bytes, owner_id: UUID, *row_id: object) -> Outcome:
            if primary_cipher.can_decrypt(value, owner_id):
                return Outcome.SKIPPED
            try:
                plaintext = cipher.decrypt_bytes(value, owner_id)
            except DecryptionError as error:
                tqdm.write(f"{column.value} is left as it is: {error}")
                return Outcome.UNREADABLE
            # A value that has changed meanwhile was written by a worker, under the same key.
            result = await connection.execute(
                update(table)
                .where(primary_key == row_id, column.value == value)
                .values({column.value: cipher.encrypt_bytes(plaintext, owner_id)})
            )
            return Outcome.REWRITTEN if result.rowcount else Outcome.SKIPPED

        row_count = await connection.scalar(select(func.count(column.value)))
        with tqdm(desc=str(column.value), total=row_count, unit="row") as progress:
            batch = first_batch
            while rows := (await connection.execute(batch)).all():
                outcomes.update([await reencrypt_value(*row) for row in rows])
                progress.update(len(rows))
                batch = first_batch.where(primary_key > tuple(rows[-1][2:]))
    return outcomes


async def reencrypt_files(storage: FileStorage) -> Counter[Outcome]:
    """Scan the directory rather than the tables: a backup may still refer to an orphaned file."""
    # These remain from a killed run. A concurrent run that loses one fails, and damages nothing.
    for path in storage.marker_path.glob(f"*{REPLACEMENT_SUFFIX}"):
        path.unlink(missing_ok=True)
    file_count = await asyncio.to_thread(sum, (1 for _ in storage.iterate_keys()))
    outcomes: Counter[Outcome] = Counter()
    for key in tqdm(storage.iterate_keys(), desc="files", total=file_count, unit="file"):
        outcomes[await asyncio.to_thread(reencrypt_file, storage, key)] += 1
    return outcomes


def reencrypt_file(storage: FileStorage, key: UUID) -> Outcome:
    """Replace the file by a rename, so that a download or a backup reads one whole version."""
    path = storage.get_path(key)
    replacement_path = storage.marker_path / f"{uuid4().hex}{REPLACEMENT_SUFFIX}"
    try:
        with storage.open_ciphertext(key) as file:
            if has_header(file, build_header(storage.cipher.primary_key_set)):
                return Outcome.SKIPPED
            with replacement_path.open("wb") as replacement:
                encryptor = FileEncryptor(replacement, storage.cipher, key)
                for chunk in decrypt_file(file, storage.cipher, key):
                    encryptor.write(chunk)
                encryptor.finalize()
        shutil.copymode(path, replacement_path)
        replacement_path.replace(path)
        fsync_path(path.parent)
    except FileNotFoundError:
        if path.exists():
            raise
        # Clean-up has deleted the file, which must not return.
        return Outcome.SKIPPED
    except DecryptionError as error:
        tqdm.write(f"{path} is left as it is: {error}")
        return Outcome.UNREADABLE
    finally:
        replacement_path.unlink(missing_ok=True)
    return Outcome.REWRITTEN
