"""Let submissions and pending visit cancellations outlast their account"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def replace_owner_column(old_name: str, new_name: str, table_name: str, value_query: str) -> None:
    op.add_column("submissions", sa.Column(new_name, sa.Uuid()))
    submissions = sa.table("submissions", sa.column(new_name))
    op.execute(submissions.update().values({new_name: sa.text(f"({value_query})")}))
    op.alter_column("submissions", new_name, nullable=False)
    # This also drops the column's foreign key and both of its indexes.
    op.drop_column("submissions", old_name)
    op.create_foreign_key(None, "submissions", table_name, [new_name], ["id"])
    columns = [new_name, "created_at", "id"]
    op.create_index(None, "submissions", columns)
    op.create_index(
        "ix_submissions_needs_attention",
        "submissions",
        columns,
        postgresql_where=sa.text("needs_attention"),
    )


def upgrade() -> None:
    replace_owner_column(
        "account_id",
        "contract_id",
        "contracts",
        "SELECT contract_id FROM accounts WHERE accounts.id = submissions.account_id",
    )
    op.create_table(
        "visit_cancellations",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("partner_id", sa.Text(), nullable=False),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), index=True),
        sa.Column("poll_failing_since", sa.DateTime(timezone=True)),
    )
    op.create_table("deleted_accounts", sa.Column("id_digest", sa.LargeBinary(), primary_key=True))


def downgrade() -> None:
    """Fails, and changes nothing, while a submission's contract has no account."""
    op.drop_table("deleted_accounts")
    op.drop_table("visit_cancellations")
    replace_owner_column(
        "contract_id",
        "account_id",
        "accounts",
        "SELECT id FROM accounts WHERE accounts.contract_id = submissions.contract_id",
    )
