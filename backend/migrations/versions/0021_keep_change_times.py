"""Keep the earlier change times of a submission, which tell whether a cursor predates a restore"""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.add_column(
        "submissions",
        sa.Column(
            "earlier_change_times",
            sa.ARRAY(sa.DateTime(timezone=True)),
            server_default="{}",
            nullable=False,
        ),
    )


def downgrade() -> None:
    op.drop_column("submissions", "earlier_change_times")
