from datetime import UTC, datetime


def get_now() -> datetime:
    return datetime.now(UTC)


def format_timestamp(moment: datetime) -> str:
    """Formats like JavaScript's `toISOString()`, so results sort chronologically as strings."""
    return moment.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
