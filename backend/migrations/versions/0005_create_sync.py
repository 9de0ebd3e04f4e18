"""Create sync"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "sync_blobs",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_sync_blobs_account_id")
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_sync_blobs")),
    )
    op.create_table(
        "sync_attachments",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("file_key", sa.Uuid(), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["sync_blobs.account_id"], name=op.f("fk_sync_attachments_account_id")
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("pk_sync_attachments")),
    )


def downgrade() -> None:
    op.drop_table("sync_attachments")
    op.drop_table("sync_blobs")
