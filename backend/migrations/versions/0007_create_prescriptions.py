"""Create prescriptions"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "prescriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Text(), nullable=False),
        sa.Column("encrypted_content", sa.LargeBinary(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("valid_until", sa.Date(), nullable=False),
        sa.Column(
            "redemption",
            sa.Enum(
                "open",
                "pharmacy",
                "delivery",
                "redeemed",
                "expired",
                name="redemptionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("partner_redemption_id", sa.Text(), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_prescriptions_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_prescriptions_visit_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_prescriptions")),
    )
    op.create_index(
        op.f("ix_prescriptions_account_id_issued_at_id"),
        "prescriptions",
        ["account_id", "issued_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_prescriptions_next_poll_at"), "prescriptions", ["next_poll_at"], unique=False
    )
    op.create_index(
        op.f("ix_prescriptions_redemption_valid_until"),
        "prescriptions",
        ["redemption", "valid_until"],
        unique=False,
    )
    op.create_index(op.f("ix_prescriptions_visit_id"), "prescriptions", ["visit_id"], unique=False)


def downgrade() -> None:
    op.drop_table("prescriptions")
