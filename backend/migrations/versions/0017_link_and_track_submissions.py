"""Link a rejected submission with its replacement, and track when a submission changes"""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"

LINK_COLUMN_NAMES = ("replaces_id", "replaced_by_id")


def upgrade() -> None:
    for name in LINK_COLUMN_NAMES:
        op.add_column("submissions", sa.Column(name, sa.Uuid()))
        op.create_foreign_key(None, "submissions", "submissions", [name], ["id"])
    op.add_column(
        "submissions",
        sa.Column(
            "changed_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
    op.create_index(None, "submissions", ["contract_id", "changed_at", "id"])


def downgrade() -> None:
    for name in (*LINK_COLUMN_NAMES, "changed_at"):
        op.drop_column("submissions", name)
