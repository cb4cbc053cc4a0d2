import pytest
from sqlalchemy import update

from keyday import change_epoch
from keyday.models import User
from keyday_dev.builders import build_creation, build_project
from tests.support.device import get_error


@pytest.fixture
def run_change_epoch(monkeypatch, exported_environment):
    def run_command(*arguments):
        monkeypatch.setattr("sys.argv", ["keyday-change-epoch", *arguments])
        change_epoch.main()

    return run_command


@pytest.fixture
def cursor(inspection, phone):
    return phone.pull_all()["cursor"]


def test_pull_with_an_older_epoch_is_refused(phone, cursor, run_change_epoch):
    run_change_epoch()

    assert get_error(phone.send_pull(cursor)) == (409, "epoch_changed")


def test_push_with_an_older_epoch_is_refused(phone, cursor, run_change_epoch):
    run_change_epoch()

    response = phone.send_push(cursor=cursor, projects=[build_creation(build_project())])

    assert get_error(response) == (409, "epoch_changed")


def test_cursor_ahead_of_the_account_is_refused(resources, phone, cursor):
    with resources.database.begin() as session:
        session.execute(update(User).values(revision=User.revision - 1))

    assert get_error(phone.send_pull(cursor)) == (409, "epoch_changed")


def test_resending_everything_doubles_nothing(inspection, phone, run_change_epoch):
    before = phone.pull_all()
    run_change_epoch()

    inspection.sync(phone)

    assert phone.pull_all() | {"cursor": None} == before | {"cursor": None}


def test_file_that_the_backup_lacks_is_requested_again(
    inspection, phone, photo_path, run_change_epoch
):
    photo_path.unlink()

    run_change_epoch()

    assert not phone.pull_record(inspection.photo)["hasFile"]


def test_shares_are_revoked(client, share, run_change_epoch):
    run_change_epoch()

    assert client.get(f"/shares/{share['id']}").status_code == 410


def test_sessions_end_on_request(phone, run_change_epoch):
    run_change_epoch("--end-sessions")

    assert phone.send_pull().status_code == 401
