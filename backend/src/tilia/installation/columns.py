"""The columns that hold a ciphertext or refer to a stored file."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Column

from tilia.database import Base

# Maps each encrypted column to the column of its row that holds the `owner_id`.
OWNER_COLUMN_NAMES = {
    "contracts.encrypted_co_insured_persons": "id",
    "contracts.encrypted_earlier_tariffs": "id",
    "contracts.encrypted_tariff": "id",
    "installation.encrypted_digest_key": "id",
    "letters.encrypted_code": "id",
    "outbox_emails.encrypted_token": "account_id",
    "prescriptions.encrypted_content": "id",
    "reimbursement_items.encrypted_reason": "statement_id",
    "submission_files.encrypted_name": "submission_id",
    "submissions.encrypted_note": "id",
    "visits.encrypted_content": "id",
    "visits.encrypted_symptoms": "id",
}


@dataclass(frozen=True)
class EncryptedColumn:
    value: Column[bytes]
    owner_id: Column[UUID]


def list_columns() -> list[Column[Any]]:
    return [column for table in Base.metadata.sorted_tables for column in table.columns]


def list_encrypted_columns() -> list[EncryptedColumn]:
    """Raise KeyError for an `encrypted_*` column that OWNER_COLUMN_NAMES lacks."""
    return [
        EncryptedColumn(column, column.table.columns[OWNER_COLUMN_NAMES[str(column)]])
        for column in list_columns()
        if column.name.startswith("encrypted_")
    ]


def list_file_key_columns() -> list[Column[UUID]]:
    """Leave out foreign keys: they refer to `orphaned_files`, whose files need not exist."""
    return [
        column
        for column in list_columns()
        if column.name.endswith("file_key") and not column.foreign_keys
    ]
