"""Starts the API and the worker with their production commands, and stops them."""

import http.client
import os
import select
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, closing, contextmanager

from redis import Redis, RedisError

from keyday_dev.environment import LOOPBACK_ADDRESS, StartupError

Process = subprocess.Popen[bytes]

START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 10
POLL_INTERVAL_SECONDS = 0.1


def check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url, socket_connect_timeout=5, socket_timeout=5) as redis:
            redis.ping()
    except (RedisError, ValueError) as error:
        raise StartupError(f"Cannot use Redis at REDIS_URL: {error}") from error


@contextmanager
def run_api(environment: Mapping[str, str]) -> Iterator[Process]:
    """Yields once the API answers on API_HOST and API_PORT."""
    host, port = environment["API_HOST"], environment["API_PORT"]
    try:
        socket.create_server((host, int(port))).close()
    except (OSError, OverflowError, ValueError) as error:
        raise StartupError(f"Cannot listen on API_HOST={host} API_PORT={port}: {error}") from error
    arguments = ["uvicorn", "--factory", "keyday.app:create_app", "--host", host, "--port", port]
    arguments += ["--timeout-keep-alive=75", "--ws-max-size=4096", "--log-level=warning"]
    with _run_module(arguments, environment) as process:
        _wait_until_responding(process, LOOPBACK_ADDRESS if host == "0.0.0.0" else host, int(port))
        yield process


def run_worker(environment: Mapping[str, str]) -> AbstractContextManager[Process]:
    arguments = ["celery", "--app=keyday.tasks", "--quiet", "worker", "--beat", "--pool=solo"]
    # In a CI container the worker runs as root, and Celery would warn at every start.
    warning_filter = "ignore:You're running the worker with superuser privileges"
    return _run_module(arguments, {"PYTHONWARNINGS": warning_filter, **environment})


def stop_process(process: Process) -> None:
    process.terminate()
    try:
        process.wait(STOP_TIMEOUT_SECONDS)
    except subprocess.TimeoutExpired:
        process.kill()


def exit_on_signals() -> None:
    """Turns the first termination signal into `SystemExit`, so that context managers clean up."""
    signal_numbers = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)

    def handle_signal(*_: object) -> None:
        for signal_number in signal_numbers:
            signal.signal(signal_number, signal.SIG_IGN)
        sys.exit(0)

    for signal_number in signal_numbers:
        signal.signal(signal_number, handle_signal)


def wait_for_shutdown(processes: Mapping[str, Process]) -> None:
    """Returns when the Node.js parent closes standard input, which it does even when killed."""
    while True:
        readable, _, _ = select.select([sys.stdin], [], [], POLL_INTERVAL_SECONDS)
        if readable and not os.read(sys.stdin.fileno(), 1024):
            return
        for name, process in list(processes.items()):
            if process.poll() is not None:
                sys.exit(f"The {name} exited with code {process.returncode}")


@contextmanager
def _run_module(arguments: Sequence[str], environment: Mapping[str, str]) -> Iterator[Process]:
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(command, env=environment, stdin=subprocess.DEVNULL) as process:
        try:
            yield process
        finally:
            stop_process(process)


def _wait_until_responding(process: Process, host: str, port: int) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        try:
            with closing(http.client.HTTPConnection(host, port, timeout=30)) as connection:
                connection.request("GET", "/health")
                connection.getresponse().read()
            return
        except OSError:
            time.sleep(POLL_INTERVAL_SECONDS)
    raise StartupError(f"The API did not start on API_PORT={port}")
