"""No worker runs in these tests: access ends without any job."""

from datetime import timedelta

import pytest

from keyday.limits import SHARE_LIFETIME
from keyday.record_types import FILE_TYPES
from keyday_dev.builders import build_creation, build_edit, build_jpeg, build_photo
from tests.support.clock import advance_time
from tests.support.device import get_error, get_file_path
from tests.support.inspection import Inspection


@pytest.fixture
def share_paths(inspection, share):
    """The snapshot, the page and each file."""
    snapshot_path = f"/shares/{share['id']}"
    file_paths = [get_file_path(name, inspection.records[name]) for name in FILE_TYPES]
    return [snapshot_path, f"/s/{share['id']}", *(snapshot_path + path for path in file_paths)]


def get_statuses(client, paths):
    return {client.get(path).status_code for path in paths}


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(SHARE_LIFETIME - timedelta(minutes=1), 200), (SHARE_LIFETIME, 410)],
)
def test_expiry_ends_access(client, resources, share_paths, age, expected_status):
    advance_time(resources, age)

    assert get_statuses(client, share_paths) == {expected_status}


def test_revocation_from_a_second_device_ends_access(client, tablet, share, share_paths):
    tablet.send_request("DELETE", f"/shares/{share['id']}")

    assert get_statuses(client, share_paths) == {410}


def test_project_deletion_ends_access(client, inspection, phone, share_paths):
    phone.push_batch(**inspection.build_project_deletion())

    assert get_statuses(client, share_paths) == {410}


def test_account_deletion_request_ends_access(client, phone, share_paths):
    phone.send_request("POST", "/account/delete-request")

    assert get_statuses(client, share_paths) == {410}


@pytest.mark.parametrize("edit_index", [0, 1])
def test_share_stays_revoked_when_an_edit_keeps_the_project(
    client, inspection, phone, share_paths, edit_index
):
    batches = [inspection.build_project_deletion()]
    batches.insert(edit_index, {"defects": [build_edit(inspection.defect, comment="Unseen")]})

    for batch in batches:
        phone.push_batch(**batch)

    assert get_statuses(client, share_paths) == {410}


def test_deleting_another_project_keeps_access(client, phone, share_paths):
    phone.push_batch(**Inspection().sync(phone).build_project_deletion())

    assert get_statuses(client, share_paths) == {200}


def test_revoked_share_is_not_listed(inspection, phone, share):
    phone.send_request("DELETE", f"/shares/{share['id']}")

    assert phone.list_shares(inspection.project) == []


def test_revocation_can_be_repeated(phone, share):
    responses = [phone.send_request("DELETE", f"/shares/{share['id']}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]


@pytest.mark.parametrize("share_id", ["000000000000", "short", "%00", "%ED%A0%BD"])
def test_unknown_id_is_gone(client, share_id):
    assert get_error(client.get(f"/shares/{share_id}")) == (410, "share_gone")


@pytest.mark.parametrize("record_type", FILE_TYPES)
def test_code_does_not_open_a_file_of_another_project(client, phone, share, record_type):
    file_path = get_file_path(record_type, Inspection().sync(phone).records[record_type])

    assert get_error(client.get(f"/shares/{share['id']}{file_path}")) == (404, "not_found")


def test_code_does_not_open_an_excluded_document(client, inspection, phone):
    share = phone.create_share(inspection.project, documentExportIds=[])

    response = client.get(f"/shares/{share['id']}/document-exports/{inspection.export['id']}")

    assert response.status_code == 404


def test_code_does_not_open_a_photo_added_later(client, inspection, phone, share):
    photo = build_photo(inspection.defect)
    phone.push_batch(photos=[build_creation(photo)])
    phone.upload_file("photos", photo, build_jpeg())

    assert client.get(f"/shares/{share['id']}/photos/{photo['id']}").status_code == 404


def test_nothing_of_a_share_is_cached(client, share_paths):
    assert {client.get(path).headers["Cache-Control"] for path in share_paths} == {"no-store"}
