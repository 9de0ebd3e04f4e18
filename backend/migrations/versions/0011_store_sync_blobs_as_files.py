"""Store sync blobs as files. An existing blob stays in its column until it is replaced."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column("sync_blobs", sa.Column("file_key", sa.Uuid()))
    op.add_column("sync_blobs", sa.Column("file_byte_count", sa.BigInteger()))
    op.alter_column("sync_blobs", "content", nullable=True)
    op.create_check_constraint(
        "one_location", "sync_blobs", "(file_key IS NULL) <> (content IS NULL)"
    )
    op.create_table(
        "sync_orphaned_files",
        sa.Column(
            "file_key",
            sa.Uuid(),
            sa.ForeignKey("orphaned_files.key", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "account_id",
            sa.Uuid(),
            sa.ForeignKey("accounts.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("byte_count", sa.BigInteger(), nullable=False),
    )


def downgrade() -> None:
    """Fails, and changes nothing, once a blob is stored as a file."""
    op.alter_column("sync_blobs", "content", nullable=False)
    op.drop_table("sync_orphaned_files")
    op.drop_constraint("one_location", "sync_blobs")
    op.drop_column("sync_blobs", "file_byte_count")
    op.drop_column("sync_blobs", "file_key")
