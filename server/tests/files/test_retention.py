from datetime import timedelta

import pytest

from keyday.limits import DELETED_FILE_RETENTION
from keyday.services.cleanup import purge_expired_data
from keyday_dev.builders import build_creation, build_deletion, build_edit, build_photo
from tests.support.clock import advance_time
from tests.support.device import get_error
from tests.support.inspection import FILE_CONTENTS

PHOTO_CONTENT = FILE_CONTENTS["photos"]


def restore_defect(device, inspection):
    device.push_batch(defects=[build_edit(inspection.defect, comment="Unseen edit")])


def purge_after(resources, duration):
    advance_time(resources, duration)
    purge_expired_data(resources)


def test_deleted_file_is_unreachable_at_once(inspection, phone):
    phone.push_batch(photos=[build_deletion(inspection.photo)])

    assert get_error(phone.send_download("photos", inspection.photo)) == (404, "not_found")


@pytest.mark.parametrize(
    ("age", "is_kept"),
    [(DELETED_FILE_RETENTION - timedelta(minutes=1), True), (DELETED_FILE_RETENTION, False)],
)
def test_deleted_file_is_purged_after_its_retention(
    resources, inspection, phone, photo_path, age, is_kept
):
    phone.push_batch(**inspection.build_project_deletion())

    purge_after(resources, age)

    assert photo_path.exists() == is_kept


def test_restored_file_is_not_purged(resources, inspection, phone, tablet, photo_path):
    phone.push_batch(**inspection.build_defect_deletion())
    restore_defect(tablet, inspection)

    purge_after(resources, DELETED_FILE_RETENTION)

    assert photo_path.exists()


def test_photo_restored_after_the_purge_is_uploaded_again(resources, inspection, phone, tablet):
    phone.push_batch(**inspection.build_defect_deletion())
    purge_after(resources, DELETED_FILE_RETENTION)
    restore_defect(tablet, inspection)
    assert not tablet.pull_record(inspection.photo)["hasFile"]

    tablet.upload_file("photos", inspection.photo, PHOTO_CONTENT)

    assert phone.send_download("photos", inspection.photo).content == PHOTO_CONTENT


def test_file_uploaded_to_a_tombstone_is_restored_with_it(inspection, phone, tablet):
    photo = build_photo(inspection.defect)
    tablet.push_batch(photos=[build_creation(photo)])
    phone.push_batch(photos=[build_deletion(photo)])
    phone.push_batch(**inspection.build_defect_deletion())
    tablet.upload_file("photos", photo, PHOTO_CONTENT)

    restore_defect(tablet, inspection)

    assert phone.send_download("photos", photo).content == PHOTO_CONTENT


def test_failed_download_of_a_lost_file_tells_every_device(inspection, phone, tablet, photo_path):
    cursor = phone.pull_all()["cursor"]
    photo_path.unlink()

    assert get_error(tablet.send_download("photos", inspection.photo)) == (404, "file_missing")

    assert [photo["hasFile"] for photo in phone.pull_all(cursor)["photos"]] == [False]


def test_lost_file_is_uploaded_again(inspection, phone, photo_path):
    photo_path.unlink()

    phone.upload_file("photos", inspection.photo, PHOTO_CONTENT)

    assert photo_path.read_bytes() == PHOTO_CONTENT
