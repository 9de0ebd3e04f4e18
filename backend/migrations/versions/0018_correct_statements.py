"""Add replacements, reasons and the submissions of statements that went by post"""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.add_column("reimbursement_items", sa.Column("encrypted_reason", sa.LargeBinary()))
    op.add_column(
        "statements", sa.Column("replaced", sa.Boolean(), server_default=sa.false(), nullable=False)
    )

    deliveries = "statement_deliveries"
    op.add_column(deliveries, sa.Column("issued_at", sa.Date()))
    op.add_column(deliveries, sa.Column("replaced_by_id", sa.Uuid()))
    op.execute(
        "UPDATE statement_deliveries SET issued_at = statements.issued_at"
        " FROM statements WHERE statements.id = statement_deliveries.id"
    )
    op.create_index(op.f("ix_statement_deliveries_contract_id"), deliveries, ["contract_id"])
    op.create_unique_constraint(
        op.f("uq_statement_deliveries_replaced_by_id"), deliveries, ["replaced_by_id"]
    )
    op.create_foreign_key(
        op.f("fk_statement_deliveries_replaced_by_id"),
        deliveries,
        deliveries,
        ["replaced_by_id"],
        ["id"],
    )

    op.create_table(
        "postal_items",
        sa.Column("statement_id", sa.Uuid(), nullable=False),
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["statement_id"], ["statement_deliveries.id"], name=op.f("fk_postal_items_statement_id")
        ),
        sa.ForeignKeyConstraint(
            ["submission_id"], ["submissions.id"], name=op.f("fk_postal_items_submission_id")
        ),
        sa.PrimaryKeyConstraint("statement_id", "submission_id", name=op.f("pk_postal_items")),
    )
    op.create_index(op.f("ix_postal_items_submission_id"), "postal_items", ["submission_id"])


def downgrade() -> None:
    op.drop_table("postal_items")
    op.drop_index(op.f("ix_statement_deliveries_contract_id"), "statement_deliveries")
    op.drop_column("statement_deliveries", "replaced_by_id")
    op.drop_column("statement_deliveries", "issued_at")
    op.drop_column("statements", "replaced")
    op.drop_column("reimbursement_items", "encrypted_reason")
