"""Create statements"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "statement_deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column(
            "delivery",
            sa.Enum("mailbox", "post", name="deliverychannel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["contract_id"], ["contracts.id"], name=op.f("fk_statement_deliveries_contract_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_statement_deliveries")),
    )
    op.create_table(
        "statements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("issued_at", sa.Date(), nullable=False),
        sa.Column(
            "posted_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("file_key", sa.Uuid(), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("invoiced_cents", sa.BigInteger(), nullable=True),
        sa.Column("reimbursed_cents", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_statements_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_statements")),
    )
    op.create_index(
        op.f("ix_statements_account_id_issued_at_posted_at_id"),
        "statements",
        ["account_id", "issued_at", "posted_at", "id"],
        unique=False,
    )
    op.create_table(
        "reimbursement_items",
        sa.Column("statement_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("submission_id", sa.Uuid(), nullable=True),
        sa.Column("invoiced_cents", sa.Integer(), nullable=False),
        sa.Column("reimbursed_cents", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["statement_id"], ["statements.id"], name=op.f("fk_reimbursement_items_statement_id")
        ),
        sa.ForeignKeyConstraint(
            ["submission_id"], ["submissions.id"], name=op.f("fk_reimbursement_items_submission_id")
        ),
        sa.PrimaryKeyConstraint("statement_id", "index", name=op.f("pk_reimbursement_items")),
    )
    op.create_index(
        op.f("ix_reimbursement_items_submission_id"),
        "reimbursement_items",
        ["submission_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("reimbursement_items")
    op.drop_table("statements")
    op.drop_table("statement_deliveries")
