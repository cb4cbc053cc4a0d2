from uuid import uuid4

import pytest

from keyday.app import create_unconfigured_app
from keyday.record_types import FILE_TYPES
from keyday.services.erasure import erase_accounts
from keyday_dev.builders import build_creation, build_jpeg, build_project, build_room
from tests.support.device import get_error
from tests.support.inspection import FILE_CONTENTS

PUBLIC_OPERATIONS = {
    ("POST", "/auth/verification-codes"),
    ("POST", "/auth/registration"),
    ("POST", "/auth/password-reset"),
    ("POST", "/auth/session"),
    ("GET", "/health"),
    ("GET", "/s/{shareId}"),
    ("GET", "/shares/{shareId}"),
    ("GET", "/shares/{shareId}/photos/{id}"),
    ("GET", "/shares/{shareId}/floor-plans/{id}"),
    ("GET", "/shares/{shareId}/document-exports/{id}"),
}
# A new route is tested as protected until it is listed above.
PROTECTED_OPERATIONS = [
    (method.upper(), path)
    for path, operations in create_unconfigured_app().openapi()["paths"].items()
    for method in operations
    if (method.upper(), path) not in PUBLIC_OPERATIONS
]
RESOURCE_OPERATIONS = [
    (method, path) for method, path in PROTECTED_OPERATIONS if "{" in path or path == "/shares"
]


@pytest.fixture
def send_as_other_account(other_account_phone, inspection, share):
    """Sends a valid request that names the first account's records."""

    def send_request(method, path):
        record_id = inspection.project["id"]
        bodies = {
            "/account": {"displayName": "Another name"},
            "/sync/push": {"batchId": "1", **inspection.build_project_deletion()},
            "/shares": {"projectId": record_id},
        }
        options = {"json": bodies.get(path)}
        for name, file_type in FILE_TYPES.items():
            if file_type.path_segment in path:
                record_id = inspection.records[name]["id"]
                options = {"files": {"file": ("upload", FILE_CONTENTS[name])}}
        url = path.format(id=record_id, shareId=share["id"])
        return other_account_phone.send_request(method, url, **options)

    return send_request


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer x"}], ids=["none", "invalid"])
def test_protected_route_needs_a_valid_token(client, method, path, headers):
    response = client.request(method, path.format(id=uuid4(), shareId="0" * 12), headers=headers)

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(("method", "path"), RESOURCE_OPERATIONS)
def test_resource_of_another_account_is_not_found(send_as_other_account, method, path):
    assert get_error(send_as_other_account(method, path)) == (404, "not_found")


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_another_account_changes_nothing(
    resources, inspection, phone, send_as_other_account, method, path
):
    def read_account_state():
        return (
            phone.send_request("GET", "/account").json(),
            phone.pull_all(),
            phone.list_shares(inspection.project),
            [phone.send_download(name, inspection.records[name]).content for name in FILE_TYPES],
        )

    before = read_account_state()

    assert send_as_other_account(method, path).status_code in (200, 202, 204, 404)
    erase_accounts(resources)

    assert read_account_state() == before


def test_another_account_pulls_nothing(inspection, other_account_phone):
    page = other_account_phone.pull_page()

    assert [name for name, value in page.items() if value] == ["cursor"]


def test_record_of_another_account_is_not_a_parent(inspection, other_account_phone):
    response = other_account_phone.send_push(rooms=[build_creation(build_room(inspection.project))])

    assert response.json()["errors"][0]["reason"] == "missing_parent"


def test_same_ids_in_two_accounts_have_separate_files(inspection, phone, other_account_phone):
    batch = {name: [build_creation(record)] for name, record in inspection.records.items()}
    other_account_phone.push_batch(**batch)

    other_account_phone.upload_file("photos", inspection.photo, build_jpeg(color="blue"))

    assert phone.send_download("photos", inspection.photo).content == FILE_CONTENTS["photos"]


def test_batch_ids_are_per_account(phone, other_account_phone):
    for device in (phone, other_account_phone):
        device.push_batch(batchId="1", projects=[build_creation(build_project())])

    assert len(other_account_phone.pull_all()["projects"]) == 1
