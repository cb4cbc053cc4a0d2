from concurrent.futures import ThreadPoolExecutor
from urllib.parse import quote

import pytest

from keyday.limits import MAX_PAGE_BYTES, MAX_PAGE_RECORDS
from keyday_dev.builders import build_creation, build_edit, build_project, build_record
from tests.support.device import get_error


def push_projects(device, count):
    device.push_batch(projects=[build_creation(build_project()) for _ in range(count)])


def test_pull_since_a_cursor_returns_only_later_changes(inspection, phone, tablet):
    cursor = tablet.pull_all()["cursor"]
    phone.push_batch(rooms=[build_edit(inspection.room, done=True)])

    page = tablet.pull_page(cursor)

    assert [name for name, value in page.items() if isinstance(value, list) and value] == ["rooms"]


def test_pull_without_changes_keeps_the_cursor(inspection, phone):
    cursor = phone.pull_all()["cursor"]

    assert phone.pull_page(cursor)["cursor"] == cursor


def test_empty_since_means_everything(inspection, phone):
    assert phone.send_request("POST", "/sync/pull?since=").json() == phone.pull_page()


def test_cursor_is_url_safe(phone):
    cursor = phone.pull_page()["cursor"]

    assert quote(cursor, safe="") == cursor


def test_malformed_cursor_is_refused(phone):
    assert get_error(phone.send_pull("2025-03-01T00:00:00Z")) == (422, "validation_failed")


@pytest.mark.parametrize(("extra_count", "expected_has_more"), [(0, False), (1, True)])
def test_page_is_limited_in_records(phone, extra_count, expected_has_more):
    push_projects(phone, MAX_PAGE_RECORDS)
    push_projects(phone, extra_count)

    page = phone.pull_page()

    assert (len(page["projects"]), page["hasMore"]) == (MAX_PAGE_RECORDS, expected_has_more)


def test_page_is_limited_in_bytes(phone):
    profiles = [build_record(logo="/9j/".ljust(200_000, "A")) for _ in range(15)]
    phone.push_batch(companyProfiles=[build_creation(profile) for profile in profiles])

    assert len(phone.send_pull().content) < MAX_PAGE_BYTES + 210_000
    assert len(phone.pull_all()["companyProfiles"]) == 15


def test_page_is_compressed(inspection, phone):
    assert phone.send_pull().headers["Content-Encoding"] == "gzip"


def test_pulls_during_concurrent_pushes_return_each_record_once(phone, tablet):
    pulled_ids, cursor, is_last_pull = [], None, False
    with ThreadPoolExecutor(6) as executor:
        pushes = [executor.submit(push_projects, phone, 5) for _ in range(30)]
        while not is_last_pull:
            is_last_pull = all(push.done() for push in pushes)
            pulled = tablet.pull_all(cursor)
            cursor = pulled["cursor"]
            pulled_ids += [project["id"] for project in pulled["projects"]]

    assert len(pulled_ids) == len(set(pulled_ids)) == 150
