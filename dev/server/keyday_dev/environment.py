"""Development defaults for the server's settings."""

import json
import os
import socket
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from pydantic import ValidationError

from keyday.settings import Settings

DEV_DIRECTORY = Path(__file__).resolve().parents[2]
SERVER_DIRECTORY = DEV_DIRECTORY.parent / "server"
LOOPBACK_ADDRESS = "127.0.0.1"

DEFAULTS = {
    # Without a host, libpq uses the local socket and the operating system's user name.
    "DATABASE_URL": "postgresql:///keyday_dev",
    "REDIS_URL": f"redis://{LOOPBACK_ADDRESS}:6379/0",
    "API_HOST": LOOPBACK_ADDRESS,
    "API_PORT": "8000",
    "SIGNING_SECRET": "keyday-development-only-signing-key",
    "CORS_ORIGINS": '["*"]',
    "MAIL_FROM": "keyday@example.com",
}


class StartupError(SystemExit):
    """Ends the process without a traceback, with one line that names the variable to correct."""


def read_environment() -> dict[str, str]:
    return DEFAULTS | dict(os.environ)


def build_settings(environment: Mapping[str, str]) -> Settings:
    values: dict[str, Any] = {
        name: environment[name.upper()]
        for name in Settings.model_fields
        if name.upper() in environment
    }
    try:
        return Settings(**values | {"cors_origins": json.loads(values["cors_origins"])})
    except ValidationError as error:
        detail = error.errors()[0]
        raise StartupError(f"{str(detail['loc'][0]).upper()}: {detail['msg']}") from error


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        return int(listener.getsockname()[1])
