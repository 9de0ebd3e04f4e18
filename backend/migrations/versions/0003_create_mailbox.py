"""Create mailbox"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "mailboxes",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("notify_on_statement", sa.Boolean(), nullable=False),
        sa.Column("notify_on_rejection", sa.Boolean(), nullable=False),
        sa.Column("pending_email", sa.Text(), nullable=True),
        sa.Column("token_digest", sa.LargeBinary(), nullable=True),
        sa.Column("token_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_mailboxes_account_id")
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_mailboxes")),
        sa.UniqueConstraint("token_digest", name=op.f("uq_mailboxes_token_digest")),
    )
    op.create_table(
        "outbox_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "statement_notice",
                "rejection_notice",
                "confirmation",
                "change_notice",
                name="emailkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("previous_address", sa.Text(), nullable=True),
        sa.Column("encrypted_token", sa.LargeBinary(), nullable=True),
        sa.Column("refusal_count", sa.Integer(), nullable=False),
        sa.Column(
            "due_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_outbox_emails_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_emails")),
    )
    op.create_index(op.f("ix_outbox_emails_due_at"), "outbox_emails", ["due_at"], unique=False)


def downgrade() -> None:
    op.drop_table("outbox_emails")
    op.drop_table("mailboxes")
