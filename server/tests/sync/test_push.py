from concurrent.futures import ThreadPoolExecutor

import pytest

from keyday.clock import format_timestamp, get_now
from keyday_dev.builders import (
    build_creation,
    build_defect,
    build_deletion,
    build_edit,
    build_photo,
    build_project,
)
from tests.support.inspection import Inspection
from tests.support.statements import record_statements

PIN = {"x": 0.25, "y": 0.75}


@pytest.mark.parametrize("record_type", Inspection().records)
def test_pushed_record_reaches_the_second_device(inspection, tablet, record_type):
    [pulled] = tablet.pull_all()[record_type]

    assert pulled.items() >= inspection.records[record_type].items()


def test_timestamp_is_pulled_in_utc_with_milliseconds(phone):
    project = build_project(updatedAt="2025-03-01T00:30:00.123456+12:00")

    phone.push_batch(projects=[build_creation(project)])

    assert phone.pull_record(project)["updatedAt"] == "2025-02-28T12:30:00.123Z"


def test_local_fields_are_not_stored(phone):
    project = build_project(ownerId="another account", readOnly=True, syncState="dirty")

    phone.push_batch(projects=[build_creation(project)])

    assert phone.pull_record(project).keys().isdisjoint({"ownerId", "readOnly", "syncState"})


def test_text_is_stored_exactly(phone):
    project = build_project(title=' \'); DROP TABLE records; -- \\u0000 %s :rows "ё" \U0001f3e0\n')

    phone.push_batch(projects=[build_creation(project)])

    assert phone.pull_record(project)["title"] == project["title"]


def test_future_timestamp_is_capped_at_server_time(phone):
    project = build_project(updatedAt="2999-01-01T00:00:00.000Z")

    phone.push_batch(projects=[build_creation(project)])

    assert phone.pull_record(project)["updatedAt"] <= format_timestamp(get_now())


def test_fast_clock_does_not_win_over_a_later_edit(inspection, phone, tablet):
    room = inspection.room
    phone.push_batch(rooms=[build_edit(room, name="Fast", updatedAt="2999-01-01T00:00:00.000Z")])

    tablet.push_batch(rooms=[build_edit(room, name="Later", updatedAt=format_timestamp(get_now()))])

    assert phone.pull_record(room)["name"] == "Later"


def test_uncontested_edit_from_a_slow_clock_is_kept(inspection, phone):
    phone.push_batch(rooms=[build_edit(inspection.room, minute=-600, name="Study")])

    assert phone.pull_record(inspection.room)["name"] == "Study"


def test_repeated_batch_changes_nothing(inspection, phone, tablet):
    batch = {"batchId": "lost response", "defects": [build_edit(inspection.defect, text="Crack")]}
    phone.push_batch(**batch)
    tablet.push_batch(defects=[build_edit(tablet.pull_record(inspection.defect), 2, text="Chip")])
    before = phone.pull_all()

    phone.push_batch(**batch)

    assert phone.pull_all() == before


def test_batch_sent_twice_at_once_is_applied_once(inspection, phone, tablet):
    tablet.push_batch(defects=[build_edit(inspection.defect, 2, text="Chip")])
    batch = {"batchId": "retried", "defects": [build_edit(inspection.defect, 1, text="Crack")]}

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: phone.push_batch(**batch), range(4)))

    assert len(phone.pull_all()["conflicts"]) == 1


def test_refused_batch_id_can_be_used_again(phone):
    project = build_project()
    phone.send_push(batchId="rebuilt", projects=[build_creation(project)] * 2)

    phone.push_batch(batchId="rebuilt", projects=[build_creation(project)])

    assert len(phone.pull_all()["projects"]) == 1


def test_unchanged_record_is_pulled_again(inspection, phone):
    cursor = phone.pull_all()["cursor"]

    phone.push_batch(rooms=[build_edit(inspection.room, minute=0)])

    assert len(phone.pull_all(cursor)["rooms"]) == 1


def test_client_that_omits_a_field_does_not_erase_it(inspection, phone, tablet):
    phone.push_batch(defects=[build_edit(inspection.defect, pin=PIN)])
    change = build_edit(inspection.defect, 2, comment="Wide")

    tablet.push_batch(defects=[change | {"baseRecord": tablet.pull_record(inspection.defect)}])

    assert phone.pull_record(inspection.defect)["pin"] == PIN


def test_client_that_does_not_know_a_field_can_delete_the_record(inspection, phone, tablet):
    defect = build_defect(inspection.room)
    phone.push_batch(defects=[build_creation(defect | {"pin": PIN})])

    tablet.push_batch(defects=[build_deletion(defect)])

    assert phone.is_deleted(defect)


def test_statement_count_does_not_grow_with_the_batch(resources, inspection, phone):
    def count_statements(defect_count):
        defects = [build_defect(inspection.room) for _ in range(defect_count)]
        photos = [build_photo(defect) for defect in defects]
        with record_statements(resources) as statements:
            for build_change in (build_creation, build_deletion):
                phone.push_batch(
                    defects=[build_change(defect) for defect in defects],
                    photos=[build_change(photo) for photo in photos],
                )
            for text in ("Restores the photo", "Conflicts"):
                phone.push_batch(defects=[build_edit(defect, text=text) for defect in defects])
            phone.pull_page()
        return len(statements)

    assert count_statements(250) == count_statements(1)
