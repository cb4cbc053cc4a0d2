import pytest

from keyday_dev.builders import (
    build_creation,
    build_defect,
    build_deletion,
    build_edit,
    build_photo,
    build_project,
    build_room,
)
from tests.support.inspection import FILE_CONTENTS


@pytest.fixture(params=["delete arrives first", "edit arrives first"])
def push_concurrently(request, phone, tablet):
    """Pushes two batches that were made without knowledge of each other."""

    def push_batches(deletion, **edit):
        pushes = [(phone, deletion), (tablet, edit)]
        for device, batch in pushes if request.param == "delete arrives first" else pushes[::-1]:
            device.push_batch(**batch)

    return push_batches


def list_live_types(device, inspection):
    return [
        record_type
        for record_type in inspection.build_project_deletion()
        if not device.is_deleted(inspection.records[record_type])
    ]


def test_uncontested_delete_removes_the_whole_project(inspection, phone, tablet):
    phone.push_batch(**inspection.build_project_deletion())

    assert list_live_types(tablet, inspection) == []


def test_delete_split_over_batches_removes_the_whole_project(inspection, phone):
    for record_type, changes in reversed(inspection.build_project_deletion().items()):
        phone.push_batch(**{record_type: changes})

    assert list_live_types(phone, inspection) == []


def test_tombstone_keeps_its_fields(inspection, phone):
    defect = build_defect(inspection.room, label="D-1.2", deleted=True)

    phone.push_batch(defects=[build_creation(defect)])

    assert phone.pull_record(defect).items() >= defect.items()


def test_tombstones_under_an_unknown_parent_are_dropped(phone):
    room = build_room(build_project())

    phone.push_batch(rooms=[build_deletion(room)], defects=[build_deletion(build_defect(room))])

    pulled = phone.pull_all()
    assert pulled["rooms"] + pulled["defects"] == []


def test_delete_wins_over_an_edit_that_the_device_had_seen(inspection, phone, tablet):
    tablet.push_batch(defects=[build_edit(inspection.defect, comment="Wide")])
    deletion = build_deletion(phone.pull_record(inspection.defect), 2)

    phone.push_batch(**inspection.build_defect_deletion(2) | {"defects": [deletion]})

    assert tablet.is_deleted(inspection.defect)


def test_edited_defect_is_restored_with_its_photo_file(inspection, phone, push_concurrently):
    edit = build_edit(inspection.defect, minute=-600, comment="Wide")

    push_concurrently(inspection.build_defect_deletion(), defects=[edit])

    assert phone.send_download("photos", inspection.photo).content == FILE_CONTENTS["photos"]


UNSEEN_EDITS = {
    "comment": lambda inspection: {"defects": [build_edit(inspection.defect, comment="Wide")]},
    "new photo": lambda inspection: {"photos": [build_creation(build_photo(inspection.defect))]},
    "photo markup": lambda inspection: {
        "photos": [
            build_edit(
                inspection.photo,
                markup=[{"kind": "arrow", "color": "red", "points": [[0, 0], [1, 1]]}],
            )
        ]
    },
    "visit note": lambda inspection: {
        "visitResults": [build_edit(inspection.visit_result, note="Still wet")]
    },
}


@pytest.mark.parametrize("build_batch", UNSEEN_EDITS.values(), ids=UNSEEN_EDITS)
def test_unseen_edit_restores_only_the_defect_its_children_and_their_parents(
    inspection, phone, push_concurrently, build_batch
):
    push_concurrently(inspection.build_project_deletion(), **build_batch(inspection))

    expected = ["projects", "rooms", "visits", "defects", "photos", "visitResults"]
    assert list_live_types(phone, inspection) == expected


def test_new_defect_restores_its_room_and_project(inspection, phone, push_concurrently):
    creation = build_creation(build_defect(inspection.room))

    push_concurrently(inspection.build_project_deletion(), defects=[creation])

    assert list_live_types(phone, inspection) == ["projects", "rooms"]


def test_numbering_restores_nothing(inspection, phone, push_concurrently):
    push_concurrently(
        inspection.build_project_deletion(),
        rooms=[build_edit(inspection.room, 2, number=1)],
        defects=[build_edit(inspection.defect, 2, label="D-1.1")],
    )

    assert list_live_types(phone, inspection) == []


@pytest.mark.parametrize("edit_index", range(4))
def test_photo_is_restored_when_the_delete_is_split_over_batches(inspection, phone, edit_index):
    batches = [{name: changes} for name, changes in inspection.build_defect_deletion().items()]
    batches.insert(edit_index, UNSEEN_EDITS["comment"](inspection))

    for batch in batches:
        phone.push_batch(**batch)

    assert not phone.is_deleted(inspection.photo)


def test_photo_is_restored_from_a_split_delete_with_a_fast_clock(inspection, phone, tablet):
    minute_in_the_next_century = 60_000_000
    for name, changes in inspection.build_defect_deletion(minute_in_the_next_century).items():
        phone.push_batch(**{name: changes})

    tablet.push_batch(**UNSEEN_EDITS["comment"](inspection))

    assert not phone.is_deleted(inspection.photo)


def test_photo_is_restored_after_two_devices_deleted_the_defect(inspection, phone, tablet):
    phone.push_batch(photos=[build_deletion(inspection.photo, 1)])
    tablet.push_batch(**inspection.build_defect_deletion(2))
    phone.push_batch(defects=[build_deletion(inspection.defect, 1)])

    tablet.push_batch(**UNSEEN_EDITS["comment"](inspection))

    assert not phone.is_deleted(inspection.photo)


def test_photo_deleted_earlier_on_its_own_stays_deleted(inspection, phone, push_concurrently):
    phone.push_batch(photos=[build_deletion(inspection.photo, 1)])

    push_concurrently(
        inspection.build_defect_deletion(2) | {"photos": []}, **UNSEEN_EDITS["comment"](inspection)
    )

    assert phone.is_deleted(inspection.photo)


def test_photo_of_a_restored_defect_can_be_deleted(inspection, phone, push_concurrently):
    push_concurrently(inspection.build_defect_deletion(), **UNSEEN_EDITS["comment"](inspection))

    phone.push_batch(photos=[build_deletion(phone.pull_record(inspection.photo))])

    assert phone.is_deleted(inspection.photo)


def test_defect_edit_does_not_restore_a_photo_deleted_alone(inspection, phone, push_concurrently):
    deletion = {"photos": [build_deletion(inspection.photo)]}

    push_concurrently(deletion, **UNSEEN_EDITS["comment"](inspection))

    assert phone.is_deleted(inspection.photo)
