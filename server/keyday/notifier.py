"""Best-effort messages through Redis. A request neither waits for one nor fails with it."""

import logging
from concurrent.futures import Future, ThreadPoolExecutor
from typing import Any, Literal
from uuid import UUID

from celery import Celery
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

from keyday.schemas.events import AccountEvent, EventEnvelope
from keyday.settings import Settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 2

JobName = Literal["send_pending_mail", "erase_accounts", "purge_expired_data"]


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("keyday", broker=settings.redis_url)
    celery_app.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_enable_remote_control=False,
    )
    return celery_app


def get_event_channel(settings: Settings, user_id: UUID) -> str:
    return f"{settings.redis_key_prefix}events:{user_id}"


class Notifier:
    def __init__(self, settings: Settings) -> None:
        self.redis = Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=1),
        )
        self._settings = settings
        self._celery_app = create_celery_app(settings)
        self._event_executor = ThreadPoolExecutor(1, "events")
        self._job_executor = ThreadPoolExecutor(1, "jobs")

    def publish_event(
        self, user_id: UUID, event: AccountEvent, origin_session_id: UUID | None = None
    ) -> None:
        """Sends `event` to the account's WebSockets, except those of `origin_session_id`."""
        channel = get_event_channel(self._settings, user_id)
        envelope = EventEnvelope(event=event, origin_session_id=origin_session_id)
        self._event_executor.submit(
            self.redis.publish, channel, envelope.model_dump_json()
        ).add_done_callback(_log_failure)

    def start_job(self, job_name: JobName) -> None:
        """Runs a job ahead of its schedule. Its work must already be committed to PostgreSQL."""
        self._job_executor.submit(self._celery_app.send_task, job_name).add_done_callback(
            _log_failure
        )

    def close(self) -> None:
        self._event_executor.shutdown(cancel_futures=True)
        self._job_executor.shutdown(cancel_futures=True)
        self._celery_app.close()
        self.redis.close()


def _log_failure(future: Future[Any]) -> None:
    if not future.cancelled() and (error := future.exception()):
        logger.warning("Redis did not accept a notification: %r", error)
