"""The gauges of the background jobs. Each scrape queries them, so all workers agree."""

from datetime import datetime

from prometheus_client.core import GaugeMetricFamily
from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from tilia.database import Reader
from tilia.emails.models import OutboxEmailRow
from tilia.prescriptions.models import PrescriptionRow
from tilia.visits.models import VisitCancellationRow, VisitRow


async def measure_overdue_seconds(
    session: Reader, due_at: SQLColumnExpression[datetime | None], *conditions: ColumnElement[bool]
) -> float:
    overdue = await session.scalar(
        select(func.extract("epoch", func.now() - func.min(due_at))).where(*conditions)
    )
    return max(float(overdue or 0), 0)


async def collect_backlog_metrics(session: Reader) -> list[GaugeMetricFamily]:
    email_count = GaugeMetricFamily(
        "tilia_outbox_emails",
        "E-mails that await delivery, including those that await a retry",
        await session.scalar(select(func.count(OutboxEmailRow.id))),
    )
    outbox_age = GaugeMetricFamily(
        "tilia_outbox_age_seconds",
        "Time since the oldest unsent e-mail became due",
        await measure_overdue_seconds(session, OutboxEmailRow.due_at),
    )
    partner_lag = GaugeMetricFamily(
        "tilia_partner_lag_seconds",
        "Time since the oldest outstanding or failing partner poll became due",
        labels=["resource"],
    )
    for model in (VisitRow, VisitCancellationRow, PrescriptionRow):
        due_at = func.coalesce(model.poll_failing_since, model.next_poll_at)
        lag_seconds = await measure_overdue_seconds(
            session, due_at, model.next_poll_at.is_not(None)
        )
        partner_lag.add_metric([model.__tablename__], lag_seconds)
    return [email_count, outbox_age, partner_lag]
