import json

import pytest

from keyday.limits import MAX_BATCH_RECORDS, MAX_JSON_BODY_BYTES
from keyday_dev.builders import (
    build_creation,
    build_defect,
    build_edit,
    build_project,
    build_record,
    build_room,
    get_timestamp,
)
from tests.support.device import get_error
from tests.support.inspection import Inspection

TEXT_LIMITS = {
    "projects": {
        "title": 80,
        "address": 200,
        "clientName": 120,
        "contractorName": 120,
        "contractNumber": 60,
        "representativeName": 120,
        "attendees": 500,
        "instruments": 1000,
        "untestedItems": 1000,
        "developerObjections": 2000,
        "rejectionReasons": 4000,
    },
    "rooms": {"name": 40, "zone": 40},
    "defects": {"text": 300, "comment": 1000, "locationNote": 200, "normRef": 200},
    "visitResults": {"note": 1000},
    "meterReadings": {"serialNumber": 40},
    "handoverItems": {"name": 80},
    "signatures": {"signerName": 120, "witnessName": 120},
    "documentExports": {"documentNumber": 40, "fileName": 200},
    "savedDefects": {"text": 300},
    "companyProfiles": {"name": 120, "contacts": 300, "qualification": 300},
}


def list_invalid_fields(device, record_type, **fields):
    """Pushes a new inspection whose record of `record_type` has `fields`."""
    records = Inspection().records
    records["conflicts"] = build_record(
        recordType="rooms",
        recordId=records["rooms"]["id"],
        createdAt=get_timestamp(0),
        olderValues={},
    )
    records[record_type] |= fields
    batch = {name: [build_creation(record)] for name, record in records.items()}
    # Python's encoder can write NaN and lone surrogates, which the HTTP client refuses to.
    response = device.send_raw_push(json.dumps({"batchId": records["projects"]["id"], **batch}))
    assert response.status_code in (200, 422)
    return [error["field"] for error in response.json().get("errors", [])]


def build_markup(shape_count=1, point_count=2, coordinate=0.5):
    shape = {"kind": "freehand", "color": "red", "points": [[coordinate, 0]] * point_count}
    return [shape] * shape_count


@pytest.mark.parametrize("record_type", TEXT_LIMITS)
def test_text_at_its_limit_in_code_points_is_accepted(phone, record_type):
    fields = {name: "\U0001f3e0" * limit for name, limit in TEXT_LIMITS[record_type].items()}

    assert list_invalid_fields(phone, record_type, **fields) == []


@pytest.mark.parametrize("record_type", TEXT_LIMITS)
def test_text_over_its_limit_is_refused(phone, record_type):
    fields = {name: "a" * (limit + 1) for name, limit in TEXT_LIMITS[record_type].items()}

    assert list_invalid_fields(phone, record_type, **fields) == list(fields)


@pytest.mark.parametrize(
    ("record_type", "field", "largest_valid", "smallest_invalid"),
    [
        ("projects", "areaM2", 100_000, 100_000.01),
        ("rooms", "order", 1_000_000, 1_000_001),
        ("rooms", "hiddenCategoryIds", ["walls"] * 20, ["walls"] * 21),
        ("defects", "measuredValue", 1e9, 1e9 + 1),
        ("photos", "width", 20_000, 20_001),
        ("photos", "markup", build_markup(shape_count=30), build_markup(shape_count=31)),
        ("photos", "markup", build_markup(point_count=300), build_markup(point_count=301)),
        ("photos", "markup", build_markup(coordinate=1), build_markup(coordinate=1.001)),
        ("signatures", "strokes", [[[0, 0]]] * 40, [[[0, 0]]] * 41),
        ("handoverItems", "quantity", 9999, 10_000),
        pytest.param(
            "companyProfiles",
            "logo",
            "/9j/".ljust(200_000, "A"),
            "/9j/".ljust(200_001, "A"),
            id="logo",
        ),
    ],
)
def test_value_is_limited(phone, record_type, field, largest_valid, smallest_invalid):
    assert list_invalid_fields(phone, record_type, **{field: largest_valid}) == []
    assert list_invalid_fields(phone, record_type, **{field: smallest_invalid}) == [field]


@pytest.mark.parametrize(
    ("record_type", "field", "value"),
    [
        ("projects", "title", ""),
        ("projects", "title", "NUL \0"),
        ("projects", "title", "lone surrogate \ud83d"),
        ("projects", "areaM2", "NaN"),
        ("projects", "areaM2", float("nan")),
        ("projects", "updatedAt", "2025-03-01T10:00:00"),
        ("projects", "updatedAt", "0001-01-01T00:00:00+14:00"),
        ("projects", "updatedAt", "9999-12-31T23:59:59-12:00"),
        ("projects", "updatedAt", "2025-02-30T10:00:00.000Z"),
        ("projects", "inspectionDate", "2025-02-30"),
        ("rooms", "order", 10**30),
        ("defects", "label", "D-1.1\n"),
        ("defects", "pin", {"x": "0.5", "y": 0}),
        ("photos", "markup", build_markup(coordinate='"/><b>')),
        ("companyProfiles", "logo", '/9j/"><b>'),
        ("conflicts", "olderValues", {"limitBasis": {"en": "NUL \0"}}),
        ("conflicts", "olderValues", {"text": "lone surrogate \ud83d"}),
        ("conflicts", "olderValues", {"\ud83d": "text"}),
        ("conflicts", "olderValues", {"measuredValue": float("inf")}),
        ("conflicts", "olderValues", {"text": "a" * 70_000}),
    ],
)
def test_malformed_value_is_refused(phone, record_type, field, value):
    assert set(list_invalid_fields(phone, record_type, **{field: value})) == {field}


def test_response_lists_each_invalid_record(phone):
    projects = [build_project(title=""), build_project(), build_project(status="lost")]

    response = phone.send_push(projects=[build_creation(project) for project in projects])

    assert [tuple(error.values()) for error in response.json()["errors"]] == [
        ("projects", 0, projects[0]["id"], "title", "string_too_short"),
        ("projects", 2, projects[2]["id"], "status", "literal_error"),
    ]


def test_invalid_base_is_named_as_such(phone):
    change = build_edit(build_project(title=""), title="Flat 12")

    [error] = phone.send_push(projects=[change]).json()["errors"]

    assert error["field"] == "baseRecord.title"


def test_invalid_input_is_not_echoed(phone):
    project = build_project(id="echo", status="echo", inspectionDate="echo")

    assert "echo" not in phone.send_push(projects=[build_creation(project)]).text


def test_live_record_needs_its_parent(phone):
    room = build_room(build_project())

    [error] = phone.send_push(rooms=[build_creation(room)]).json()["errors"]

    assert tuple(error.values()) == ("rooms", 0, room["id"], "projectId", "missing_parent")


def test_parent_must_be_of_the_right_type(inspection, phone):
    response = phone.send_push(defects=[build_creation(build_defect(inspection.project))])

    assert response.json()["errors"][0]["reason"] == "missing_parent"


def test_parent_cannot_change(inspection, phone):
    room = build_room(inspection.project)
    change = build_edit(inspection.defect, roomId=room["id"])

    response = phone.send_push(rooms=[build_creation(room)], defects=[change])

    assert response.json()["errors"][0]["reason"] == "parent_changed"


def test_id_cannot_repeat_in_a_list(phone):
    response = phone.send_push(projects=[build_creation(build_project())] * 2)

    assert response.json()["errors"][0]["reason"] == "duplicate_id"


def test_refused_batch_stores_nothing(phone):
    orphan = build_room(build_project())

    phone.send_push(projects=[build_creation(build_project())], rooms=[build_creation(orphan)])

    assert phone.pull_all()["projects"] == []


def test_batch_over_the_record_limit_is_refused(phone):
    project = build_project()
    rooms = [build_creation(build_room(project)) for _ in range(MAX_BATCH_RECORDS)]

    response = phone.send_push(projects=[build_creation(project)], rooms=rooms)

    assert get_error(response) == (413, "batch_too_large")


def test_body_at_the_size_limit_is_accepted(phone):
    assert phone.send_raw_push(b'{"batchId": "1"}'.ljust(MAX_JSON_BODY_BYTES)).status_code == 200


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_over_the_size_limit_is_refused(phone, is_chunked):
    body = b'{"batchId": "1"}'.ljust(MAX_JSON_BODY_BYTES + 1)

    response = phone.send_raw_push(iter([body]) if is_chunked else body)

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"\xff", b'{"rooms": [1, null]}', b"[" * 100_000, b"9" * 5000],
    ids=lambda body: repr(body[:20]),
)
def test_malformed_body_is_refused(phone, body):
    error = get_error(phone.send_raw_push(body))

    assert error in [(400, "bad_request"), (422, "validation_failed")]
