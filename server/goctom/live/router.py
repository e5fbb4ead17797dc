"""The WebSocket that tells a facility's members which of their data is stale.

Messages name topics and carry no data; the app fetches that over HTTP.
"""

import asyncio
from contextlib import suppress
from enum import IntEnum

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from goctom.auth.caller import Member
from goctom.auth.tokens import authenticate_token
from goctom.core.database import run_in_transaction
from goctom.core.errors import UnauthorizedError
from goctom.core.notifications import Topic
from goctom.core.schemas import ApiModel
from goctom.live.listener import RESYNC_TOPIC
from goctom.live.subscriptions import Subscription, SubscriptionRegistry

HANDSHAKE_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25

router = APIRouter()


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401
    MEMBERSHIP_REQUIRED = 4403


class TokenMessage(ApiModel):
    """The client's first message. A token in the URL would be written to proxy logs."""

    token: str


@router.websocket("/live")
async def stream_changes(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        await websocket.close(await _serve_client(websocket))


async def _serve_client(websocket: WebSocket) -> CloseCode:
    """Stream changes for as long as the client may have them, and return the reason for closing."""
    registry: SubscriptionRegistry = websocket.app.state.subscriptions
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            token = TokenMessage.model_validate_json(await _receive_text(websocket)).token
            await registry.is_listening.wait()
        if member := await _find_member(websocket, token):
            with registry.subscribe_member(member) as subscription:
                await websocket.send_json({"type": "ready"})
                await _send_changes(websocket, token, member, subscription)
    except (UnauthorizedError, ValidationError):
        return CloseCode.UNAUTHORIZED
    except (TimeoutError, SQLAlchemyError):
        return CloseCode.TRY_AGAIN_LATER
    return CloseCode.MEMBERSHIP_REQUIRED


async def _send_changes(
    websocket: WebSocket, token: str, member: Member, subscription: Subscription
) -> None:
    """Return when the membership ends. It is read again before each batch of changes."""
    while True:
        topics = await _wait_for_topics(websocket, subscription)
        if not topics:
            await websocket.send_json({"type": "heartbeat"})
            continue
        current_member = await _find_member(websocket, token)
        if current_member is None or current_member.facility_id != member.facility_id:
            return
        if RESYNC_TOPIC in topics:
            await websocket.send_json({"type": "resync"})
        for topic in sorted(topics.intersection(Topic)):
            await websocket.send_json({"type": "change", "topic": topic})


async def _wait_for_topics(websocket: WebSocket, subscription: Subscription) -> set[str]:
    """Return the next topics, or none after the heartbeat interval or a client message."""
    topics_task = asyncio.create_task(subscription.wait_for_topics())
    receive_task = asyncio.create_task(_receive_text(websocket))
    try:
        finished_tasks, _ = await asyncio.wait(
            (topics_task, receive_task),
            timeout=HEARTBEAT_INTERVAL_SECONDS,
            return_when=asyncio.FIRST_COMPLETED,
        )
    finally:
        topics_task.cancel()
        receive_task.cancel()
    if receive_task in finished_tasks:
        receive_task.result()  # Raises WebSocketDisconnect if the client has closed.
    return topics_task.result() if topics_task in finished_tasks else set()


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next text frame, or "" for a binary one."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _find_member(websocket: WebSocket, token: str) -> Member | None:
    session_factory = websocket.app.state.session_factory
    return (await run_in_transaction(session_factory, authenticate_token, token)).member
