"""The launcher behind `npm run dev:server`."""

import json
import os
import subprocess
import sys

import httpx2
import pytest

from keyday_dev.environment import DEV_DIRECTORY
from tests.support.auth import send_sign_in
from tests.support.proxy import run_proxy


def start_dev_server(environment):
    return subprocess.Popen(
        [sys.executable, "-u", "-m", "keyday_dev.dev_server"],
        cwd=DEV_DIRECTORY / "server",
        env=environment,
        stdin=subprocess.PIPE,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
        process_group=0,
    )


@pytest.fixture
def dev_server(environment):
    with start_dev_server(environment) as process:
        assert any(line.startswith("Keyday API:") for line in process.stdout)
        yield process
        process.stdin.close()
        process.stdout.read()


def test_every_dev_login_signs_in(environment, dev_server):
    logins = json.loads((DEV_DIRECTORY / "accounts.json").read_text())

    with httpx2.Client(base_url=environment["PUBLIC_BASE_URL"], trust_env=False, timeout=60) as api:
        responses = [send_sign_in(api, login["email"], login["password"]) for login in logins]

    assert {response.status_code for response in responses} == {200}


def test_no_child_outlives_the_launcher(dev_server):
    dev_server.stdin.close()
    dev_server.stdout.read()
    dev_server.wait()

    with pytest.raises(ProcessLookupError):
        os.killpg(dev_server.pid, 0)


@pytest.mark.parametrize(
    ("variable", "url"),
    [("DATABASE_URL", "postgresql://127.0.0.1:{}/keyday"), ("REDIS_URL", "redis://127.0.0.1:{}")],
)
def test_unreachable_service_stops_start_up_with_one_line(environment, variable, url):
    with run_proxy(upstream_address=None) as proxy:
        proxy.start_outage()
        with start_dev_server(environment | {variable: url.format(proxy.port)}) as process:
            [line] = process.stdout.readlines()

    assert variable in line
    assert process.returncode == 1
