import asyncio
import logging

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy.exc import SQLAlchemyError

from keyday.errors import InvalidTokenError
from keyday.routes.dependencies import AppResources
from keyday.schemas.base import Schema
from keyday.schemas.events import AuthenticateMessage
from keyday.services import events

logger = logging.getLogger(__name__)
router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_INVALID_TOKEN = 4401


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: AppResources) -> None:
    """The token arrives in the first message, because proxies log URLs."""

    async def send_message(message: Schema) -> None:
        await websocket.send_text(message.model_dump_json())

    await websocket.accept()
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            request = AuthenticateMessage.model_validate_json(await _receive_text(websocket))
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(events.stream_events(resources, request, send_message))
            # Later messages are ignored. Reading them detects the disconnect that ends the group.
            while True:
                await _receive_text(websocket)
    except* WebSocketDisconnect:
        logger.debug("The client closed the event socket")
    except* InvalidTokenError:
        await websocket.close(CLOSE_INVALID_TOKEN)
    except* (TimeoutError, ValidationError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* (RedisError, SQLAlchemyError) as errors:
        logger.warning("The event stream failed: %r", errors.exceptions[0])
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _receive_text(websocket: WebSocket) -> str:
    """Returns "" for a binary frame, on which `WebSocket.receive_text` raises `KeyError`."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
