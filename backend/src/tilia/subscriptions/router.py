import asyncio
import time
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from tilia.database import Database
from tilia.error_handlers import INFRASTRUCTURE_ERRORS, is_outage
from tilia.errors import UnauthorizedError
from tilia.events.schemas import SubscribeRequest
from tilia.sessions.service import check_session
from tilia.sessions.tokens import Principal, decode_access_token
from tilia.settings import AppSettings, Settings
from tilia.subscriptions.listener import EventListener, Subscription, SubscriptionLimitError

AUTHENTICATION_TIMEOUT_SECONDS = 10
# A revocation is checked at once. This covers access that ends without one.
SESSION_CHECK_INTERVAL_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401
TOO_MANY_CONNECTIONS_CLOSE_CODE = 4429

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, settings: AppSettings) -> None:
    """Any close code other than 4401 tells the client to reconnect and refetch."""
    await websocket.accept()
    close_code = status.WS_1013_TRY_AGAIN_LATER
    with suppress(WebSocketDisconnect):
        try:
            principal = await receive_principal(websocket, settings)
            await forward_events(websocket, settings, principal)
        except (UnauthorizedError, ValidationError):
            close_code = UNAUTHORIZED_CLOSE_CODE
        except SubscriptionLimitError:
            close_code = TOO_MANY_CONNECTIONS_CLOSE_CODE
        except INFRASTRUCTURE_ERRORS as error:
            if not is_outage(error):
                raise
    if is_connected(websocket):
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)


def is_connected(websocket: WebSocket) -> bool:
    return websocket.client_state == websocket.application_state == WebSocketState.CONNECTED


async def receive_principal(websocket: WebSocket, settings: Settings) -> Principal:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    request = SubscribeRequest.model_validate_json(message.get("text") or "")
    return decode_access_token(request.access_token, settings.jwt_secret)


async def forward_events(websocket: WebSocket, settings: Settings, principal: Principal) -> None:
    database: Database = websocket.app.state.database
    listener: EventListener = websocket.app.state.event_listener
    async with listener.open_subscription(principal.account_id) as subscription:
        await check_session(database, principal)
        checked_at = time.monotonic()
        listener.activate_subscription(subscription)
        await websocket.send_json({"type": "ready"})
        monitor_task = asyncio.create_task(monitor_connection(websocket, settings, subscription))
        try:
            while notification := await subscription.receive_notification():
                is_revocation = notification.event is None
                if is_revocation or time.monotonic() - checked_at > SESSION_CHECK_INTERVAL_SECONDS:
                    await check_session(database, principal)
                    checked_at = time.monotonic()
                if notification.event and is_connected(websocket):
                    await websocket.send_text(notification.event.model_dump_json())
        finally:
            monitor_task.cancel()


async def monitor_connection(
    websocket: WebSocket, settings: Settings, subscription: Subscription
) -> None:
    """Send heartbeats until the client disconnects, then end the subscription.

    JavaScript clients cannot observe ping frames, so they need a message to detect a timeout.
    """
    with suppress(WebSocketDisconnect):
        while is_connected(websocket):
            try:
                async with asyncio.timeout(settings.event_heartbeat_interval_seconds):
                    await websocket.receive()
            except TimeoutError:
                await websocket.send_json({"type": "heartbeat"})
    subscription.close()
