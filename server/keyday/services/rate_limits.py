from collections.abc import Mapping
from math import ceil

from sqlalchemy.orm import Session

from keyday.clock import get_now
from keyday.errors import ApiError
from keyday.limits import RateLimit
from keyday.models import RateLimitCounter
from keyday.repositories import rate_limit_counters
from keyday.services.hashing import compute_digest
from keyday.settings import Settings

# Maps each limit to what it counts by: an email, an IP address, or both.
Subjects = Mapping[RateLimit, str]


def check_limits(session: Session, settings: Settings, subjects: Subjects) -> None:
    """Raises `rate_limited` if any limit is exhausted, without counting a hit."""
    for limit, subject in subjects.items():
        key_digest = compute_digest(settings, limit.name, subject)
        counter = rate_limit_counters.find_counter(session, key_digest)
        if counter and counter.hit_count >= limit.max_count:
            raise _build_error(limit, counter)


def count_hit(session: Session, settings: Settings, subjects: Subjects) -> None:
    """Counts a hit atomically, and raises `rate_limited` if it exceeds any limit."""
    for limit, subject in subjects.items():
        key_digest = compute_digest(settings, limit.name, subject)
        counter = rate_limit_counters.increment_counter(session, key_digest, limit.window)
        if counter.hit_count > limit.max_count:
            raise _build_error(limit, counter)


def _build_error(limit: RateLimit, counter: RateLimitCounter) -> ApiError:
    retry_seconds = max(1, ceil((counter.expires_at - get_now()).total_seconds()))
    return ApiError(
        "rate_limited",
        f"{limit.name} is limited to {limit.max_count} in {limit.window.total_seconds():.0f} s",
        {"Retry-After": str(retry_seconds)},
    )
