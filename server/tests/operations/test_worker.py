"""A real Celery worker process on real Redis."""

import pytest

from keyday.limits import DELETED_FILE_RETENTION, SHARE_LIFETIME
from keyday.repositories.shares import has_share
from keyday_dev.processes import run_worker
from tests.support.auth import send_code_request
from tests.support.clock import advance_time, wait_until


@pytest.fixture(scope="module", autouse=True)
def _run_worker(environment):
    with run_worker(environment):
        yield


def test_worker_mails_a_requested_code(client, received_mails):
    send_code_request(client)

    assert wait_until(lambda: received_mails)


def test_worker_removes_the_files_of_a_deleted_project(resources, account, inspection, phone):
    account_directory = resources.settings.media_directory / str(account.user.id)
    assert len(list(account_directory.rglob("*.*"))) == 3
    phone.push_batch(**inspection.build_project_deletion())
    advance_time(resources, DELETED_FILE_RETENTION)

    resources.notifier.start_job("purge_expired_data")

    assert wait_until(lambda: not phone.pull_record(inspection.photo)["hasFile"])
    assert list(account_directory.rglob("*.*")) == []


def test_worker_removes_an_expired_share(resources, share):
    def is_removed():
        with resources.database.begin() as session:
            return not has_share(session, share["id"])

    advance_time(resources, SHARE_LIFETIME)

    resources.notifier.start_job("purge_expired_data")

    assert wait_until(is_removed)


def test_worker_erases_an_account_before_it_confirms(phone, photo_path, received_mails):
    phone.send_request("POST", "/account/delete-request")

    assert wait_until(lambda: received_mails)
    assert not photo_path.exists()
