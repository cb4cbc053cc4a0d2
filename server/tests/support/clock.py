"""Simulates the passage of time by moving stored timestamps into the past."""

import time

from sqlalchemy import update

from keyday.models import PendingMail, RateLimitCounter, Record, Share, VerificationCode

WAIT_TIMEOUT_SECONDS = 90

TIMESTAMP_COLUMNS = (
    PendingMail.next_attempt_at,
    PendingMail.expires_at,
    RateLimitCounter.expires_at,
    Record.deleted_at,
    Share.expires_at,
    VerificationCode.expires_at,
)


def advance_time(resources, duration):
    with resources.database.begin() as session:
        for column in TIMESTAMP_COLUMNS:
            session.execute(update(column.class_).values({column: column - duration}))


def wait_until(condition):
    """Returns whether `condition` became true before the timeout."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            return False
        time.sleep(0.05)
    return True
