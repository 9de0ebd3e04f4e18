"""Store bookings, cancellations and redemptions before they are sent, and visits for children"""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.add_column("visit_consents", sa.Column("patient_id", sa.Text()))
    op.add_column("visits", sa.Column("patient_id", sa.Text()))
    op.add_column("visits", sa.Column("cancellation_reason", sa.String(32)))
    op.add_column(
        "visits",
        sa.Column("is_outcome_unread", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.alter_column("visits", "partner_id", nullable=True)

    op.alter_column("visit_cancellations", "partner_id", nullable=True)
    op.add_column(
        "visit_cancellations",
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
    # A consent without a visit may be a booking that only the partner has. Slots span seven days.
    op.execute(
        "INSERT INTO visit_cancellations (id, created_at, next_poll_at)"
        " SELECT visit_id, consented_at, now() FROM visit_consents"
        " WHERE consented_at > now() - interval '8 days'"
        " AND NOT EXISTS (SELECT FROM visits WHERE visits.id = visit_consents.visit_id)"
    )

    op.drop_column("prescriptions", "lease_expires_at")
    op.add_column("prescriptions", sa.Column("redemption_requested_at", sa.DateTime(timezone=True)))
    op.add_column("prescriptions", sa.Column("redemption_failure", sa.String(32)))
    # The poller can decrypt a row's attempts, and asks whether the partner accepted one.
    op.execute(
        "UPDATE prescriptions SET next_poll_at = now() WHERE redemption IN ('open', 'expired')"
    )


def downgrade() -> None:
    """Fails, and changes nothing, while a visit has no `partner_id`."""
    op.execute("UPDATE prescriptions SET next_poll_at = NULL WHERE partner_redemption_id IS NULL")
    op.drop_column("prescriptions", "redemption_failure")
    op.drop_column("prescriptions", "redemption_requested_at")
    op.add_column("prescriptions", sa.Column("lease_expires_at", sa.DateTime(timezone=True)))

    op.execute("DELETE FROM visit_cancellations WHERE partner_id IS NULL")
    op.drop_column("visit_cancellations", "created_at")
    op.alter_column("visit_cancellations", "partner_id", nullable=False)

    op.alter_column("visits", "partner_id", nullable=False)
    for column_name in ("is_outcome_unread", "cancellation_reason", "patient_id"):
        op.drop_column("visits", column_name)
    op.drop_column("visit_consents", "patient_id")
