"""Checks that a device session is still valid."""

from sqlalchemy import and_, bindparam, func, select

from tilia.accounts.models import AccountRow
from tilia.accounts.queries import HAS_APP_ACCESS
from tilia.contracts.models import ContractRow
from tilia.database import Database
from tilia.errors import ErrorCode, UnauthorizedError
from tilia.sessions.models import DeviceSessionRow
from tilia.sessions.tokens import Principal

IS_SESSION_VALID = and_(
    DeviceSessionRow.expires_at > func.now(),
    DeviceSessionRow.account_id == AccountRow.id,
    AccountRow.contract_id == ContractRow.id,
    HAS_APP_ACCESS,
)
# Built once, because it runs on every authenticated request.
VALID_SESSION_QUERY = select(DeviceSessionRow.id).where(
    DeviceSessionRow.id == bindparam("session_id"), IS_SESSION_VALID
)


async def check_session(database: Database, principal: Principal) -> None:
    """Use a connection of its own, so that none is held during an upload or a partner call."""
    async with database.read_engine.connect() as connection:
        is_valid = await connection.scalar(
            VALID_SESSION_QUERY, {"session_id": principal.session_id}
        )
    if not is_valid:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "The session is revoked or expired")
