import secrets
import tempfile
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager

from redis import Redis

from keyday_dev.databases import create_temporary_database, get_database_name
from keyday_dev.environment import LOOPBACK_ADDRESS, find_free_port, read_environment
from keyday_dev.processes import check_redis
from keyday_dev.smtp_sink import Mail, run_smtp_sink


@contextmanager
def create_isolated_environment(
    on_mail: Callable[[Mail], None], overrides: Mapping[str, str]
) -> Iterator[dict[str, str]]:
    """Yields variables for a server with its own database, media, Redis keys, port and mail."""
    environment = read_environment() | dict(overrides)
    check_redis(environment["REDIS_URL"])
    with (
        create_temporary_database(environment["DATABASE_URL"]) as database_url,
        tempfile.TemporaryDirectory(prefix="keyday-media-") as media_directory,
        run_smtp_sink(on_mail) as smtp_variables,
        Redis.from_url(environment["REDIS_URL"]) as redis,
    ):
        port = overrides.get("API_PORT") or str(find_free_port())
        redis_key_prefix = f"{get_database_name(database_url)}:"
        try:
            yield {
                **environment,
                **smtp_variables,
                "API_HOST": LOOPBACK_ADDRESS,
                "API_PORT": port,
                "PUBLIC_BASE_URL": f"http://{LOOPBACK_ADDRESS}:{port}",
                "MEDIA_DIRECTORY": media_directory,
                "SIGNING_SECRET": secrets.token_hex(32),
                "LOG_LEVEL": "WARNING",
                **overrides,
                "DATABASE_URL": database_url,
                "REDIS_KEY_PREFIX": redis_key_prefix,
            }
        finally:
            for key in redis.scan_iter(f"{redis_key_prefix}*"):
                redis.delete(key)
