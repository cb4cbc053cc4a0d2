import orjson
from sqlalchemy import Engine, create_engine, make_url

POOL_SIZE = 10
TIMEOUT_SECONDS = 10


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=TIMEOUT_SECONDS,
        # Replaces connections that a PostgreSQL restart has closed.
        pool_pre_ping=True,
        # Keeps share ids and users' text out of logged exceptions.
        hide_parameters=True,
        json_serializer=orjson.dumps,
        json_deserializer=orjson.loads,
        connect_args={"connect_timeout": TIMEOUT_SECONDS, "client_encoding": "utf8"},
    )
