"""The limits of the HTTP contract. Field sizes are declared on the schemas."""

from dataclasses import dataclass
from datetime import timedelta

MEGABYTE = 1024 * 1024

MAX_JSON_BODY_BYTES = 4 * MEGABYTE
MAX_IMAGE_BYTES = 10 * MEGABYTE
MAX_IMAGE_PIXELS = 16_000_000
MAX_PDF_BYTES = 50 * MEGABYTE
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024

MAX_BATCH_RECORDS = 500
MAX_PAGE_RECORDS = 500
MAX_PAGE_BYTES = MEGABYTE
MAX_COMMENT_LENGTH = 1000

MAX_CODE_ATTEMPTS = 5
CODE_LIFETIME = timedelta(minutes=15)
SHARE_LIFETIME = timedelta(hours=24)
DELETED_FILE_RETENTION = timedelta(days=7)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


SIGN_IN_WINDOW = timedelta(minutes=15)
SIGN_IN_FAILURES_PER_CLIENT = RateLimit("sign_in_failures_per_client", 10, SIGN_IN_WINDOW)
SIGN_IN_FAILURES_PER_EMAIL = RateLimit("sign_in_failures_per_email", 100, SIGN_IN_WINDOW)
SIGN_IN_FAILURES_PER_ADDRESS = RateLimit("sign_in_failures_per_address", 100, SIGN_IN_WINDOW)
CODES_PER_EMAIL = RateLimit("codes_per_email", 5, timedelta(hours=1))
DAILY_CODES_PER_EMAIL = RateLimit("daily_codes_per_email", 10, timedelta(days=1))
CODES_PER_ADDRESS = RateLimit("codes_per_address", 100, timedelta(hours=1))
UNKNOWN_SHARES_PER_ADDRESS = RateLimit("unknown_shares_per_address", 30, timedelta(minutes=1))
