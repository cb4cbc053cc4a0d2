"""The process behind testServer.js: an isolated server, and a control port for the tests.

Its argument is a JSON object of environment overrides. It prints its URLs as one line of JSON.
"""

import json
import sys
import threading
from collections.abc import Callable, Iterator, Mapping
from contextlib import ExitStack, closing, contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import update

from keyday.clock import get_now
from keyday.models import Share
from keyday.resources import Resources
from keyday.services.recovery import recover_account
from keyday_dev import processes
from keyday_dev.accounts import generate_account
from keyday_dev.environment import LOOPBACK_ADDRESS, build_settings
from keyday_dev.isolation import create_isolated_environment
from keyday_dev.smtp_sink import Mail

Commands = Mapping[str, Callable[[dict[str, Any]], object]]


class ServerProcesses(ExitStack):
    """The API and the worker, which fault tests stop and start."""

    def __init__(self, environment: Mapping[str, str]) -> None:
        super().__init__()
        self._environment = environment
        self.running: dict[str, processes.Process] = {}

    def start_api(self) -> None:
        self.running["API"] = self.enter_context(processes.run_api(self._environment))

    def start_worker(self) -> None:
        self.running["worker"] = self.enter_context(processes.run_worker(self._environment))

    def kill_api(self) -> None:
        api = self.running.pop("API")
        api.kill()
        api.wait()

    def stop_worker(self) -> None:
        processes.stop_process(self.running.pop("worker"))


def expire_shares(resources: Resources, user_id: UUID) -> None:
    with resources.database.begin() as session:
        session.execute(update(Share).where(Share.owner_id == user_id).values(expires_at=get_now()))


def build_commands(resources: Resources, mails: list[Mail], server: ServerProcesses) -> Commands:
    return {
        "/create-account": lambda body: generate_account(resources, body["sessionCount"]),
        "/read-mails": lambda body: mails,
        "/change-epoch": lambda body: recover_account(resources, UUID(body["userId"])),
        "/expire-shares": lambda body: expire_shares(resources, UUID(body["userId"])),
        "/kill-api": lambda body: server.kill_api(),
        "/start-api": lambda body: server.start_api(),
        "/stop-worker": lambda body: server.stop_worker(),
    }


@contextmanager
def run_control_server(commands: Commands) -> Iterator[str]:
    class ControlHandler(BaseHTTPRequestHandler):
        def do_POST(self) -> None:
            body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
            result = to_json(commands[self.path](body))
            self.send_response_only(200)
            self.end_headers()
            self.wfile.write(result)

    with ThreadingHTTPServer((LOOPBACK_ADDRESS, 0), ControlHandler) as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        try:
            yield f"http://{LOOPBACK_ADDRESS}:{server.server_port}"
        finally:
            server.shutdown()


def run_isolated_server(overrides: Mapping[str, str]) -> None:
    mails: list[Mail] = []
    with (
        create_isolated_environment(mails.append, overrides) as environment,
        closing(Resources(build_settings(environment))) as resources,
        ServerProcesses(environment) as server,
        run_control_server(build_commands(resources, mails, server)) as control_url,
    ):
        server.start_worker()
        server.start_api()
        locations = {
            "baseUrl": f"http://{LOOPBACK_ADDRESS}:{environment['API_PORT']}",
            "controlUrl": control_url,
            "databaseUrl": environment["DATABASE_URL"],
            "mediaDirectory": environment["MEDIA_DIRECTORY"],
        }
        print(json.dumps(locations))
        processes.wait_for_shutdown(server.running)


if __name__ == "__main__":
    processes.exit_on_signals()
    run_isolated_server(json.loads(sys.argv[1]))
