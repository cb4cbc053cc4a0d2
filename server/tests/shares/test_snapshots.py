import re
from datetime import datetime, timedelta

import pytest

from keyday.record_types import FILE_TYPES
from keyday_dev.builders import (
    PDF_CONTENT,
    build_creation,
    build_deletion,
    build_edit,
    build_export,
    build_photo,
    build_project,
    get_timestamp,
)
from tests.support.device import get_error, get_file_path
from tests.support.inspection import FILE_CONTENTS, Inspection

SHARED_LISTS = [
    "rooms",
    "visits",
    "defects",
    "photos",
    "visitResults",
    "floorPlans",
    "meterReadings",
    "handoverItems",
    "documentExports",
]


def get_snapshot(client, share):
    return client.get(f"/shares/{share['id']}").raise_for_status().json()


def sync_export(device, project, minute, **fields):
    export = build_export(project, createdAt=get_timestamp(minute), **fields)
    device.push_batch(documentExports=[build_creation(export)])
    device.upload_file("documentExports", export, PDF_CONTENT)
    return export["id"]


def test_id_is_twelve_crockford_characters(share):
    assert re.fullmatch(r"[0-9A-HJKMNP-TV-Z]{12}", share["id"])


def test_url_is_built_on_the_public_base_url(environment, share):
    assert share["shareUrl"] == f"{environment['PUBLIC_BASE_URL']}/s/{share['id']}"


def test_share_lasts_24_hours(share):
    created_at, expires_at = (
        datetime.fromisoformat(share[key]) for key in ("createdAt", "expiresAt")
    )

    assert expires_at - created_at == timedelta(hours=24)


def test_snapshot_has_the_synced_records_and_nothing_else(client, phone, share):
    pulled = phone.pull_all()
    for record_type in FILE_TYPES:
        del pulled[record_type][0]["hasFile"]

    assert get_snapshot(client, share) == {
        "expiresAt": share["expiresAt"],
        "project": pulled["projects"][0],
        **{name: pulled[name] for name in SHARED_LISTS},
    }


@pytest.mark.parametrize("record_type", FILE_TYPES)
def test_recipient_downloads_files_without_a_token(client, inspection, share, record_type):
    file_path = get_file_path(record_type, inspection.records[record_type])

    assert client.get(f"/shares/{share['id']}{file_path}").content == FILE_CONTENTS[record_type]


def test_id_may_be_typed_in_lower_case_with_separators(client, share):
    typed_id = f"{share['id'][:4]}-{share['id'][4:8]} {share['id'][8:]}".lower()

    assert client.get(f"/shares/{typed_id}").status_code == 200


def test_snapshot_has_no_deleted_record(client, inspection, phone):
    phone.push_batch(**inspection.build_defect_deletion())

    snapshot = get_snapshot(client, phone.create_share(inspection.project))

    assert snapshot["defects"] + snapshot["photos"] + snapshot["visitResults"] == []


def test_snapshot_does_not_follow_later_edits(client, inspection, phone, share):
    before = get_snapshot(client, share)

    phone.push_batch(defects=[build_edit(inspection.defect, text="Edited later")])

    assert get_snapshot(client, share) == before


def test_photo_deleted_later_stays_in_the_live_share(client, inspection, phone, share):
    phone.push_batch(photos=[build_deletion(inspection.photo)])

    assert client.get(f"/shares/{share['id']}/photos/{inspection.photo['id']}").status_code == 200


def test_default_documents_are_all_parts_of_the_latest_of_each_type(inspection, phone):
    project = inspection.project
    certificate_id = sync_export(phone, project, 1, type="certificate")
    second_part_id = sync_export(phone, project, 2, partNumber=2, partCount=2)
    first_part_id = sync_export(phone, project, 2, partNumber=1, partCount=2)

    share = phone.create_share(project)

    assert share["documentExportIds"] == [certificate_id, first_part_id, second_part_id]


def test_sender_chooses_an_older_document(inspection, phone):
    sync_export(phone, inspection.project, 1)

    share = phone.create_share(inspection.project, documentExportIds=[inspection.export["id"]])

    assert share["documentExportIds"] == [inspection.export["id"]]


def test_document_of_another_project_cannot_be_chosen(inspection, phone):
    other_export_id = Inspection().sync(phone).export["id"]

    response = phone.send_share(inspection.project, documentExportIds=[other_export_id])

    assert get_error(response) == (404, "not_found")


def test_unsynced_project_cannot_be_shared(phone):
    assert get_error(phone.send_share(build_project())) == (404, "not_found")


def test_missing_file_blocks_the_share(inspection, phone):
    phone.push_batch(photos=[build_creation(build_photo(inspection.defect))])

    assert get_error(phone.send_share(inspection.project)) == (409, "files_missing")


def test_missing_file_of_an_excluded_document_does_not_block_the_share(inspection, phone):
    phone.push_batch(documentExports=[build_creation(build_export(inspection.project))])

    assert phone.send_share(inspection.project, documentExportIds=[]).status_code == 201


def test_second_device_lists_the_share(inspection, tablet, share):
    assert tablet.list_shares(inspection.project) == [share]


def test_list_says_that_the_project_has_changed(inspection, phone, share):
    phone.push_batch(defects=[build_edit(inspection.defect, severity="critical")])

    assert phone.list_shares(inspection.project)[0]["projectChanged"]


def test_list_has_the_time_of_the_first_opening(client, inspection, phone, share):
    get_snapshot(client, share)
    [opened_share] = phone.list_shares(inspection.project)

    get_snapshot(client, share)

    assert opened_share["openedAt"] >= share["createdAt"]
    assert phone.list_shares(inspection.project) == [opened_share]
