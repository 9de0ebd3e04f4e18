"""Record since when the partner polls of a row have been failing"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

TABLE_NAMES = ["visits", "prescriptions"]


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        op.add_column(table_name, sa.Column("poll_failing_since", sa.DateTime(timezone=True)))


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.drop_column(table_name, "poll_failing_since")
