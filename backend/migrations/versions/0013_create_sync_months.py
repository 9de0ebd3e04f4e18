"""Create the monthly log partitions of a sync blob"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "sync_months",
        sa.Column(
            "account_id", sa.Uuid(), sa.ForeignKey("sync_blobs.account_id"), primary_key=True
        ),
        sa.Column("name", sa.Text(), primary_key=True),
        sa.Column("revision", sa.Text(), nullable=False),
        sa.Column("file_key", sa.Uuid(), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("sync_months")
