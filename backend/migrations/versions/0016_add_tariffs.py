"""Add the tariff and the co-insured persons to contracts"""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column("contracts", sa.Column("encrypted_tariff", sa.LargeBinary()))
    op.add_column("contracts", sa.Column("encrypted_co_insured_persons", sa.LargeBinary()))


def downgrade() -> None:
    op.drop_column("contracts", "encrypted_co_insured_persons")
    op.drop_column("contracts", "encrypted_tariff")
