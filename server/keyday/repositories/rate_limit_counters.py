from datetime import timedelta

from sqlalchemy import case, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from keyday.clock import get_now
from keyday.models import RateLimitCounter


def find_counter(session: Session, key_digest: str) -> RateLimitCounter | None:
    return session.scalar(
        select(RateLimitCounter).where(
            RateLimitCounter.key_digest == key_digest, RateLimitCounter.expires_at > get_now()
        )
    )


def increment_counter(session: Session, key_digest: str, window: timedelta) -> RateLimitCounter:
    """Counts a hit, in a new window if the last one has ended."""
    now = get_now()
    has_expired = RateLimitCounter.expires_at <= now
    return session.scalars(
        insert(RateLimitCounter)
        .values(key_digest=key_digest, hit_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=["key_digest"],
            set_={
                "hit_count": case((has_expired, 1), else_=RateLimitCounter.hit_count + 1),
                "expires_at": case((has_expired, now + window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter)
        .execution_options(populate_existing=True)
    ).one()
