import pytest
from sqlalchemy import func, select

from keyday.models import Base, DeletionRequest
from keyday.services.erasure import erase_accounts
from tests.support.auth import receive_code, send_registration, send_sign_in
from tests.support.device import Device
from tests.support.inspection import FILE_CONTENTS


@pytest.fixture(autouse=True)
def _request_deletion(phone, share):
    assert phone.send_request("POST", "/account/delete-request").status_code == 202


def test_request_is_recorded(resources, account):
    with resources.database.begin() as session:
        assert session.get_one(DeletionRequest, account.user.id).completed_at is None


def test_request_ends_every_session(phone, tablet):
    assert [device.send_pull().status_code for device in (phone, tablet)] == [401, 401]


def test_account_cannot_sign_in_after_the_request(client, account):
    assert send_sign_in(client, account.email, account.password).status_code == 401


def test_erasure_leaves_only_the_recorded_request(resources, deliver_mails):
    erase_accounts(resources)
    deliver_mails()

    with resources.database.begin() as session:
        populated_tables = [
            name
            for name, table in Base.metadata.tables.items()
            if session.scalar(select(func.count()).select_from(table))
        ]
    assert populated_tables == ["deletion_requests"]


def test_erasure_removes_the_files(resources, account):
    account_directory = resources.settings.media_directory / str(account.user.id)
    assert account_directory.exists()

    erase_accounts(resources)

    assert not account_directory.exists()


def test_erasure_mails_one_confirmation(resources, account, deliver_mails):
    erase_accounts(resources)
    erase_accounts(resources)

    [mail] = deliver_mails()

    assert (mail.to, mail.subject) == (account.email, "Your Keyday data has been deleted")


def test_erasure_keeps_the_same_records_in_a_new_account_with_the_same_email(
    client, resources, account, inspection, deliver_mails
):
    code = receive_code(client, deliver_mails, account.email)
    new_phone = Device(client, send_registration(client, code, email=account.email).json()["token"])
    inspection.sync(new_phone)

    erase_accounts(resources)

    assert new_phone.send_download("photos", inspection.photo).content == FILE_CONTENTS["photos"]
