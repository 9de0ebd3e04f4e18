"""Keep the tariffs under which a contract's submissions were sent"""

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.add_column("contracts", sa.Column("encrypted_earlier_tariffs", sa.LargeBinary()))


def downgrade() -> None:
    op.drop_column("contracts", "encrypted_earlier_tariffs")
