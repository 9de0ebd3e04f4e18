"""Add the last day of cover to contracts"""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.add_column("contracts", sa.Column("ends_on", sa.Date()))


def downgrade() -> None:
    op.drop_column("contracts", "ends_on")
