import pytest

from keyday_dev.builders import build_creation, build_edit, get_timestamp


@pytest.fixture
def conflict(inspection, phone, tablet):
    phone.push_batch(defects=[build_edit(inspection.defect, 2, text="Newer")])
    tablet.push_batch(defects=[build_edit(inspection.defect, 1, text="Older")])
    [pulled_conflict] = phone.pull_all()["conflicts"]
    return pulled_conflict


def test_conflict_names_the_record_and_its_older_values(inspection, conflict):
    expected = {
        "projectId": inspection.project["id"],
        "recordType": "defects",
        "recordId": inspection.defect["id"],
        "olderValues": {"text": "Older"},
        "resolved": False,
    }
    assert conflict.items() >= expected.items()


def test_older_text_is_pulled_in_the_comment(inspection, phone, conflict):
    defect = phone.pull_record(inspection.defect)

    assert (defect["text"], defect["comment"]) == ("Newer", "Older")


def test_resolution_reaches_the_second_device(phone, tablet, conflict):
    phone.push_batch(conflicts=[build_edit(conflict, resolved=True)])

    assert tablet.pull_record(conflict)["resolved"]


def test_conflict_that_the_server_lacks_is_stored(other_account_phone, conflict):
    other_account_phone.push_batch(conflicts=[build_creation(conflict)])

    assert other_account_phone.pull_record(conflict) == conflict


def test_conflict_of_an_account_level_record_has_no_project(inspection, phone, tablet):
    profile = inspection.records["companyProfiles"]
    phone.push_batch(companyProfiles=[build_edit(profile, 1, name="Older")])
    tablet.push_batch(companyProfiles=[build_edit(profile, 2, name="Newer")])

    [conflict] = phone.pull_all()["conflicts"]

    assert conflict["projectId"] is None


def test_visit_result_created_on_two_devices_keeps_both_notes(inspection, phone, tablet):
    for device, minute, note in [(phone, 1, "Older"), (tablet, 2, "Newer")]:
        result = inspection.visit_result | {"note": note, "updatedAt": get_timestamp(minute)}
        device.push_batch(visitResults=[build_creation(result)])

    pulled = phone.pull_all()

    assert pulled["visitResults"][0]["note"] == "Newer"
    assert [conflict["olderValues"] for conflict in pulled["conflicts"]] == [{"note": "Older"}]


def test_record_deleted_on_both_sides_has_no_conflict(inspection, phone, tablet):
    item = inspection.records["handoverItems"]
    phone.push_batch(handoverItems=[build_edit(item, name="Fobs", deleted=True)])
    tablet.push_batch(handoverItems=[build_edit(item, name="Cards", deleted=True)])

    assert phone.pull_all()["conflicts"] == []
