import asyncio
import logging
from dataclasses import dataclass
from typing import Annotated

from fastapi import APIRouter, Depends, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from prometheus_client import CONTENT_TYPE_PLAIN_0_0_4, Metric, generate_latest

from tilia.api_keys import check_api_key
from tilia.database import ReadSession
from tilia.error_handlers import INFRASTRUCTURE_ERRORS
from tilia.errors import NotFoundError, describe_errors
from tilia.instruments import collect_worker_metrics
from tilia.metrics.backlog import collect_backlog_metrics
from tilia.settings import AppSettings

logger = logging.getLogger(__name__)

# Prometheus abandons a scrape after 10 seconds by default.
BACKLOG_TIMEOUT_SECONDS = 5

api_key_scheme = HTTPBearer(scheme_name="MetricsApiKey", auto_error=False)


async def require_api_key(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(api_key_scheme)],
    settings: AppSettings,
) -> None:
    if settings.metrics_api_key is None:
        raise NotFoundError("Not Found")
    check_api_key(credentials, "METRICS_API_KEY", settings.metrics_api_key)


router = APIRouter(tags=["metrics"], dependencies=[Depends(require_api_key)])


@dataclass
class SnapshotCollector:
    metrics: list[Metric]

    def collect(self) -> list[Metric]:
        return self.metrics


@router.get(
    "/metrics",
    response_class=Response,
    responses={200: {"content": {"text/plain": {}}}, **describe_errors(401, 404)},
)
async def get_metrics(session: ReadSession) -> Response:
    """Return Prometheus metrics; 404 unless METRICS_API_KEY is set."""
    metrics = await asyncio.to_thread(collect_worker_metrics)
    try:
        async with asyncio.timeout(BACKLOG_TIMEOUT_SECONDS):
            metrics += await collect_backlog_metrics(session)
    # The request metrics matter most during a database outage.
    except INFRASTRUCTURE_ERRORS:
        logger.exception("The outbox and partner metrics are unavailable")
    content = await asyncio.to_thread(generate_latest, SnapshotCollector(metrics))
    return Response(content, media_type=CONTENT_TYPE_PLAIN_0_0_4)
