from uuid import UUID

from tilia.accounts.passwords import Password
from tilia.schemas import Schema


class DeletionRequest(Schema):
    password: Password


class DeletionStatusRequest(Schema):
    account_id: UUID


class DeletionStatus(Schema):
    is_deleted: bool
