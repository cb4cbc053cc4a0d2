from redis import RedisError
from sqlalchemy import select

from keyday.resources import Resources
from keyday.schemas.health import HealthResponse


def check_health(resources: Resources) -> HealthResponse:
    """Raises if PostgreSQL is unreachable, since no route works without it."""
    with resources.database.begin() as session:
        session.execute(select(1))
    try:
        redis_reachable = bool(resources.notifier.redis.ping())
    except RedisError:
        redis_reachable = False
    media_writable = resources.media.is_writable()
    return HealthResponse(
        status="ok" if redis_reachable and media_writable else "degraded",
        redis_reachable=redis_reachable,
        media_writable=media_writable,
    )
