"""Streams an account's events from Redis to one device."""

from collections.abc import Awaitable, Callable
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from redis.asyncio import Redis

from keyday.notifier import REDIS_TIMEOUT_SECONDS, get_event_channel
from keyday.repositories import users
from keyday.resources import Resources
from keyday.schemas.base import Schema
from keyday.schemas.events import (
    AuthenticateMessage,
    ChangesWaitingEvent,
    EventEnvelope,
    ReadyMessage,
    SessionEndedEvent,
)
from keyday.services.sync import build_changes_event
from keyday.services.tokens import authenticate_token

TOKEN_CHECK_INTERVAL_SECONDS = 60


async def stream_events(
    resources: Resources,
    request: AuthenticateMessage,
    send_message: Callable[[Schema], Awaitable[None]],
) -> None:
    """Runs until it is cancelled, the token becomes invalid, or Redis or PostgreSQL fails."""
    principal = await run_in_threadpool(authenticate_token, resources, request.token)
    redis = Redis.from_url(
        resources.settings.redis_url, socket_connect_timeout=REDIS_TIMEOUT_SECONDS
    )
    async with redis, redis.pubsub() as subscription:
        await subscription.subscribe(get_event_channel(resources.settings, principal.user_id))
        # The cursor is compared after Redis confirms the subscription, so no push falls between.
        await subscription.get_message(timeout=REDIS_TIMEOUT_SECONDS)
        missed_event = await run_in_threadpool(
            _find_missed_changes, resources, principal.user_id, request.cursor
        )
        await send_message(ReadyMessage())
        if missed_event:
            await send_message(missed_event)

        while True:
            message = await subscription.get_message(
                ignore_subscribe_messages=True, timeout=TOKEN_CHECK_INTERVAL_SECONDS
            )
            await run_in_threadpool(authenticate_token, resources, request.token)
            if message is None:
                continue
            envelope = EventEnvelope.model_validate_json(message["data"])
            is_own_event = envelope.origin_session_id == principal.session_id
            if not is_own_event and not isinstance(envelope.event, SessionEndedEvent):
                await send_message(envelope.event)


def _find_missed_changes(
    resources: Resources, user_id: UUID, device_cursor: str | None
) -> ChangesWaitingEvent | None:
    with resources.database.begin() as session:
        user = users.get_user(session, user_id)
    event = build_changes_event(user)
    is_behind = event.cursor != device_cursor if device_cursor else user.revision > 0
    return event if is_behind else None
