"""Create submissions"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("CREATE SEQUENCE submission_reference_numbers")
    op.create_table(
        "orphaned_files",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_orphaned_files")),
    )
    op.create_table(
        "submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "invoice",
                "prescription",
                "contractDoc",
                name="submissiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_foreign", sa.Boolean(), nullable=False),
        sa.Column("encrypted_note", sa.LargeBinary(), nullable=True),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "sent",
                "received",
                "rejected",
                name="submissionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("original_posted", sa.Boolean(), nullable=False),
        sa.Column("dismissed", sa.Boolean(), nullable=False),
        sa.Column(
            "needs_attention",
            sa.Boolean(),
            sa.Computed(
                "CASE WHEN status = 'rejected' THEN NOT dismissed"
                " ELSE is_foreign AND NOT original_posted END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_submissions_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submissions")),
        sa.UniqueConstraint("reference", name=op.f("uq_submissions_reference")),
    )
    op.create_index(
        op.f("ix_submissions_account_id_created_at_id"),
        "submissions",
        ["account_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_submissions_created_at_id"), "submissions", ["created_at", "id"], unique=False
    )
    op.create_index(
        "ix_submissions_needs_attention",
        "submissions",
        ["account_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("needs_attention"),
    )
    op.create_index(
        op.f("ix_submissions_status_created_at_id"),
        "submissions",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "submission_files",
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("file_key", sa.Uuid(), nullable=False),
        sa.Column("encrypted_name", sa.LargeBinary(), nullable=True),
        sa.Column(
            "media_type",
            sa.Enum(
                "application/pdf",
                "image/jpeg",
                "image/png",
                name="mediatype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("content_digest", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["submission_id"], ["submissions.id"], name=op.f("fk_submission_files_submission_id")
        ),
        sa.PrimaryKeyConstraint("submission_id", "index", name=op.f("pk_submission_files")),
    )
    op.create_index(
        op.f("ix_submission_files_content_digest"),
        "submission_files",
        ["content_digest"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("submission_files")
    op.drop_table("submissions")
    op.drop_table("orphaned_files")
    op.execute("DROP SEQUENCE submission_reference_numbers")
