import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from keyday_dev.environment import SERVER_DIRECTORY, StartupError


def get_database_name(database_url: str) -> str:
    message = "DATABASE_URL must have the form postgresql://[user[:password]@][host[:port]]/name"
    try:
        url = make_url(database_url)
    except (ArgumentError, ValueError) as error:
        raise StartupError(message) from error
    if not url.database:
        raise StartupError(message)
    return url.database


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Creates the database if it is absent, and migrates it."""
    name = get_database_name(database_url)
    with _connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yields the URL of a new, migrated database on the same server as `database_url`."""
    name = f"{get_database_name(database_url)}_test_{secrets.token_hex(4)}"
    temporary_url = _replace_database_name(database_url, name)
    prepare_database(temporary_url)
    try:
        yield temporary_url
    finally:
        with _connect_to_maintenance_database(database_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def _connect_to_maintenance_database(database_url: str) -> Iterator[psycopg.Connection]:
    maintenance_url = _replace_database_name(database_url, "postgres")
    try:
        with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5) as connection:
            yield connection
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise StartupError(f"Cannot use PostgreSQL at DATABASE_URL: {reason}") from error
