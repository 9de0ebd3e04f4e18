"""Optimistic concurrency control for an account's partitions."""

import secrets

from tilia.errors import ErrorCode, PreconditionFailedError
from tilia.sync.models import SyncBlobRow, SyncMonthRow


def generate_revision(previous_revision: str | None) -> str:
    """The random part keeps a revision from repeating after a delete or a database restore."""
    counter = int((previous_revision or "0").partition("-")[0]) + 1
    return f"{counter}-{secrets.token_hex(8)}"


def check_revision(
    partition: SyncBlobRow | SyncMonthRow | None, expected_revision: str | None
) -> None:
    revision = partition.revision if partition else None
    if revision != expected_revision:
        raise PreconditionFailedError(
            ErrorCode.REVISION_CONFLICT, f"The precondition does not hold for {revision=}"
        )
