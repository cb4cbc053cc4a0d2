import io

import pytest
from PIL import ExifTags, Image

from keyday.limits import MAX_IMAGE_BYTES, MEGABYTE
from keyday.record_types import FILE_TYPES
from keyday_dev.builders import PDF_CONTENT, build_creation, build_jpeg, build_photo, build_record
from tests.support.device import Device, get_error, get_file_path
from tests.support.inspection import FILE_CONTENTS

for_each_file_type = pytest.mark.parametrize("record_type", FILE_TYPES)


@pytest.fixture
def push_file_record(inspection, phone):
    """Pushes a new record that has no file yet."""

    def push_record(record_type):
        record = inspection.records[record_type] | build_record()
        phone.push_batch(**{record_type: [build_creation(record)]})
        return record

    return push_record


@pytest.fixture
def photo(push_file_record):
    return push_file_record("photos")


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@for_each_file_type
def test_second_device_downloads_the_same_bytes(inspection, tablet, record_type):
    response = tablet.send_download(record_type, inspection.records[record_type])

    assert response.content == FILE_CONTENTS[record_type]
    assert response.headers["Content-Type"] == FILE_TYPES[record_type].media_type


def test_upload_gives_the_record_a_new_revision(phone, tablet, photo):
    cursor = tablet.pull_all()["cursor"]

    phone.upload_file("photos", photo, build_jpeg())

    assert [pulled["hasFile"] for pulled in tablet.pull_all(cursor)["photos"]] == [True]


def test_repeated_upload_changes_nothing(inspection, phone):
    before = phone.pull_all()

    phone.upload_file("photos", inspection.photo, build_jpeg(color="blue"))

    assert phone.pull_all() == before
    assert phone.send_download("photos", inspection.photo).content == FILE_CONTENTS["photos"]


def test_upload_needs_a_pushed_record(inspection, phone):
    response = phone.send_upload("photos", build_photo(inspection.defect), build_jpeg())

    assert get_error(response) == (404, "not_found")


def test_download_before_the_upload_reports_a_missing_file(phone, photo):
    assert get_error(phone.send_download("photos", photo)) == (404, "file_missing")


@pytest.mark.parametrize(
    "metadata",
    [
        {"exif": build_exif(ExifTags.Base.Artist, "private")},
        {"comment": "private"},
        {"xmp": b"private"},
    ],
    ids=["exif", "comment", "xmp"],
)
def test_photo_keeps_no_metadata(phone, photo, metadata):
    content = build_jpeg(**metadata)
    assert b"private" in content

    phone.upload_file("photos", photo, content)

    assert b"private" not in phone.send_download("photos", photo).content


def test_exif_orientation_is_applied_to_the_pixels(phone, photo):
    exif = build_exif(ExifTags.Base.Orientation, 6)

    phone.upload_file("photos", photo, build_jpeg((40, 30), exif=exif))

    assert Image.open(io.BytesIO(phone.send_download("photos", photo).content)).size == (30, 40)


def test_multi_picture_jpeg_is_stored_as_a_plain_one(phone, photo):
    frame, content = Image.new("RGB", (40, 30)), io.BytesIO()
    frame.save(content, "MPO", save_all=True, append_images=[frame.copy()])

    phone.upload_file("photos", photo, content.getvalue())

    assert Image.open(io.BytesIO(phone.send_download("photos", photo).content)).format == "JPEG"


@pytest.mark.parametrize(
    ("record_type", "content"),
    [
        pytest.param("photos", b"", id="empty photo"),
        pytest.param("photos", PDF_CONTENT, id="PDF as photo"),
        pytest.param("photos", build_jpeg((800, 600))[:-2000], id="truncated photo"),
        pytest.param("floorPlans", b"<svg/>", id="SVG as plan"),
        pytest.param("documentExports", b"<html>", id="HTML as document"),
    ],
)
def test_content_of_another_format_is_refused(phone, push_file_record, record_type, content):
    response = phone.send_upload(record_type, push_file_record(record_type), content)

    assert get_error(response) == (422, "invalid_file")


def test_upload_needs_the_file_field(phone, photo):
    response = phone.send_request("PUT", get_file_path("photos", photo), content=build_jpeg())

    assert response.json()["errors"][0]["field"] == "file"


def test_multipart_body_without_its_end_stores_nothing(phone, push_file_record):
    export = push_file_record("documentExports")
    body = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n' + PDF_CONTENT
    headers = {"Content-Type": "multipart/form-data; boundary=x"}

    phone.send_request(
        "PUT", get_file_path("documentExports", export), content=body, headers=headers
    )

    assert not phone.pull_record(export)["hasFile"]


@for_each_file_type
@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 204), (1, 413)])
def test_file_size_is_limited(phone, push_file_record, record_type, extra_bytes, expected_status):
    content = FILE_CONTENTS[record_type].ljust(FILE_TYPES[record_type].max_bytes + extra_bytes)

    response = phone.send_upload(record_type, push_file_record(record_type), content)

    assert response.status_code == expected_status


def test_oversized_upload_is_refused_by_its_declared_length(phone, photo):
    response = phone.send_request(
        "PUT",
        get_file_path("photos", photo),
        files={"file": ("upload", build_jpeg())},
        headers={"Content-Length": str(MAX_IMAGE_BYTES + MEGABYTE)},
    )

    assert get_error(response) == (413, "file_too_large")


@pytest.mark.parametrize(("height", "expected_status"), [(4000, 204), (4001, 413)])
def test_pixel_count_is_limited(phone, photo, height, expected_status):
    response = phone.send_upload("photos", photo, build_jpeg((4000, height)))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("missing_bytes", "expected_status"), [(0, 204), (1, 413)])
def test_account_storage_is_limited(start_api, phone, photo, missing_bytes, expected_status):
    content = build_jpeg()
    quota_bytes = sum(map(len, FILE_CONTENTS.values())) + len(content) - missing_bytes
    device = Device(start_api(STORAGE_QUOTA_BYTES=str(quota_bytes)), phone.token)

    assert device.send_upload("photos", photo, content).status_code == expected_status
