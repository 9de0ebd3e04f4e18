"""Use ASCII digits in normalized policy numbers and in the search text of statements"""

import re
import unicodedata

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def normalize_column(table_name: str, column_name: str) -> None:
    column = sa.column(column_name, sa.Text())
    table = sa.table(table_name, sa.column("id", sa.Uuid()), column)
    connection = op.get_bind()
    non_ascii_rows = connection.execute(sa.select(table).where(column.regexp_match("[^ -~]")))
    for row_id, text in non_ascii_rows.all():
        normalized = re.sub(r"\d", lambda match: str(unicodedata.decimal(match[0])), text)
        if normalized != text:
            connection.execute(
                table.update().where(table.c.id == row_id).values({column: normalized})
            )


def upgrade() -> None:
    normalize_column("contracts", "normalized_policy_number")
    normalize_column("statements", "search_text")


def downgrade() -> None:
    """The schema is unchanged, and ASCII digits are valid in revision 0007."""
