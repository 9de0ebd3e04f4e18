"""Checks that the keys and STORAGE_DIRECTORY belong to the database."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.encryption import Cipher, DecryptionError
from tilia.files.models import OrphanedFileRow
from tilia.files.storage import FileStorage
from tilia.installation.columns import list_encrypted_columns, list_file_key_columns
from tilia.installation.models import EncryptionKeyRow, InstallationRow
from tilia.installation.workers import list_key_ids, list_worker_key_ids

SAMPLE_SIZE = 10


class InstallationError(OSError):
    """The configuration would damage data. The message names the variable and the remedy."""


async def check_installation(session: AsyncSession, storage: FileStorage) -> None:
    """Register the key, and give `storage` its marker and its cipher the digest key."""
    cipher = storage.cipher
    # The id is committed before a marker carries it, so that a first start can be killed anywhere.
    async with session.begin():
        if await session.scalar(select(func.to_regclass(InstallationRow.__tablename__))) is None:
            raise InstallationError("DATABASE_URL is not migrated: run `alembic upgrade head`")
        await session.execute(insert(InstallationRow).values(id=uuid4()).on_conflict_do_nothing())

    async with session.begin():
        installation = await lock_installation(session)
        storage.installation_id = installation.id
        has_marker = await storage.has_marker()
        if not has_marker:
            await check_unmarked_storage(session, storage, installation)
        if installation.encrypted_digest_key is None:
            await check_first_key(session, storage)
            installation.encrypted_digest_key = cipher.encrypt_bytes(
                cipher.primary_key_set.digest_key, installation.id
            )
        await register_key(session, cipher)
        try:
            digest_key = cipher.decrypt_bytes(installation.encrypted_digest_key, installation.id)
        except DecryptionError:
            raise InstallationError(
                "ENCRYPTION_KEY does not decrypt the table `installation`: restore it from a backup"
            ) from None
        if not has_marker:
            await create_marker(storage)
    cipher.digest_key = digest_key


async def lock_installation(session: AsyncSession) -> InstallationRow:
    """Serialize the transaction with every other start, and with the retirement of a key."""
    return (await session.scalars(select(InstallationRow).with_for_update())).one()


async def register_key(session: AsyncSession, cipher: Cipher) -> None:
    key_ids = list_key_ids(cipher)
    required_ids = set(await session.scalars(select(EncryptionKeyRow.id)))
    if missing_ids := required_ids.difference(key_ids):
        raise InstallationError(
            f"ENCRYPTION_KEY (id={key_ids[0]}) does not suffice for this database, whose data needs"
            f" the key with id={min(missing_ids)}: set ENCRYPTION_KEY to that key, or during a"
            " rotation keep it in ENCRYPTION_FALLBACK_KEY until `python -m tilia.reencrypt` ends"
        )
    if any(key_ids[0] not in worker_ids for worker_ids in await list_worker_key_ids(session)):
        raise InstallationError(
            f"ENCRYPTION_KEY (id={key_ids[0]}) is unknown to a running worker:"
            " first restart every worker with this key in ENCRYPTION_FALLBACK_KEY"
        )
    await session.execute(
        insert(EncryptionKeyRow)
        .values(id=key_ids[0])
        .on_conflict_do_update(index_elements=["id"], set_={"last_started_at": func.now()})
    )


async def check_unmarked_storage(
    session: AsyncSession, storage: FileStorage, installation: InstallationRow
) -> None:
    """Accept a directory that holds the database's files, or an unused one at the first start."""
    if referenced_keys := await sample_file_keys(session):
        is_accepted = is_majority([await storage.has_file(key) for key in referenced_keys])
    else:
        orphaned_keys = await session.scalars(select(OrphanedFileRow.key).limit(SAMPLE_SIZE))
        is_accepted = any([await storage.has_file(key) for key in orphaned_keys]) or (
            installation.encrypted_digest_key is None and await storage.is_unused()
        )
    if not is_accepted:
        raise InstallationError(
            f"STORAGE_DIRECTORY={storage.directory} does not belong to this database: mount its"
            " volume or correct the path, or if its files are lost for good, run"
            f" `mkdir {storage.marker_path}`"
        )


async def create_marker(storage: FileStorage) -> None:
    try:
        await storage.create_marker()
    except OSError as error:
        raise InstallationError(
            f"STORAGE_DIRECTORY is not writable ({error}): give the server's user write access"
        ) from None


async def check_first_key(session: AsyncSession, storage: FileStorage) -> None:
    """Try ENCRYPTION_KEY on a sample of the data that was written before any key was registered."""
    storage = FileStorage(storage.directory, storage.cipher.without_fallback())
    results = []
    for column in list_encrypted_columns():
        rows = await session.execute(
            select(column.value, column.owner_id)
            .where(column.value.is_not(None))
            .order_by(column.owner_id)
            .limit(SAMPLE_SIZE)
        )
        results += [storage.cipher.can_decrypt(value, owner_id) for value, owner_id in rows]
    for key in await sample_file_keys(session):
        if await storage.has_file(key):
            results.append(await can_decrypt_file(storage, key))
    if results and not is_majority(results):
        raise InstallationError(
            f"ENCRYPTION_KEY decrypts only {sum(results)} of {len(results)} sampled values and"
            " files: set it to the key that this installation has used so far"
        )


async def sample_file_keys(session: AsyncSession) -> list[UUID]:
    """Return the smallest keys of each column, which are a random sample, as keys are random."""
    keys: list[UUID] = []
    for column in list_file_key_columns():
        keys += await session.scalars(
            select(column).where(column.is_not(None)).order_by(column).limit(SAMPLE_SIZE)
        )
    return keys


async def can_decrypt_file(storage: FileStorage, key: UUID) -> bool:
    try:
        async with storage.open_reader(key) as chunks:
            await anext(chunks, None)
    except DecryptionError:
        return False
    return True


def is_majority(results: Sequence[bool]) -> bool:
    """Require half of `results`, so that a damaged or misplaced minority decides nothing."""
    return 2 * sum(results) >= len(results)
