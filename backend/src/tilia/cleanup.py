"""The job that removes expired rows and orphaned files. Workers may run it concurrently."""

from sqlalchemy import delete, func, update

from tilia.database import Database
from tilia.files.service import delete_orphaned_files
from tilia.files.storage import FileStorage
from tilia.registration.models import LetterRow
from tilia.sessions.models import DeviceSessionRow
from tilia.throttling.models import ThrottleCounterRow


async def delete_expired_data(database: Database, storage: FileStorage) -> None:
    statements = [
        delete(DeviceSessionRow).where(DeviceSessionRow.expires_at <= func.now()),
        delete(ThrottleCounterRow).where(ThrottleCounterRow.expires_at <= func.now()),
        # The digest stays, so that activation still reports `activation_code_expired`.
        update(LetterRow)
        .where(LetterRow.expires_at <= func.now(), LetterRow.encrypted_code.is_not(None))
        .values(encrypted_code=None),
    ]
    async with database.open_session() as session:
        for statement in statements:
            async with session.begin():
                await session.execute(statement)
        await delete_orphaned_files(session, storage)
