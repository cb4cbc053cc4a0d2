"""The pure merge of one record."""

import pytest
from hypothesis import given
from hypothesis import strategies as st

from keyday.record_types import RECORD_TYPES
from keyday.schemas.records import DefectRecord, Room
from keyday.services.merge import merge_record
from keyday_dev.builders import build_defect, build_edit, build_project, build_room

ROOM = Room(**build_room(build_project())).model_dump(mode="json")
DEFECT = DefectRecord(**build_defect(ROOM)).model_dump(mode="json")


def merge_edits(record_type, base, older, newer, is_newer_pushed, has_base=True):
    """Merges two devices' changes to `base`."""
    versions = [build_edit(base, 1, **older)["record"], build_edit(base, 2, **newer)["record"]]
    stored, pushed = versions if is_newer_pushed else reversed(versions)
    return merge_record(RECORD_TYPES[record_type], base if has_base else None, pushed, stored)


@pytest.fixture(params=[True, False], ids=["newer arrives last", "older arrives last"])
def is_newer_pushed(request):
    return request.param


@pytest.fixture
def merge_defect(is_newer_pushed):
    return lambda older, newer, base=DEFECT, **options: merge_edits(
        "defects", base, older, newer, is_newer_pushed, **options
    )


@pytest.fixture
def merge_room(is_newer_pushed):
    return lambda older, newer, **options: merge_edits(
        "rooms", ROOM, older, newer, is_newer_pushed, **options
    )


def test_changes_to_different_fields_are_both_kept(merge_defect):
    merged = merge_defect({"severity": "major"}, {"comment": "Left wall"}).fields

    assert (merged["severity"], merged["comment"]) == ("major", "Left wall")


def test_newer_change_to_the_same_field_wins(merge_defect):
    assert merge_defect({"text": "Older"}, {"text": "Newer"}).fields["text"] == "Newer"


def test_pin_is_merged_whole(merge_defect):
    base = DEFECT | {"pin": {"x": 0.5, "y": 0.5}}

    result = merge_defect({"pin": {"x": 0.1, "y": 0.5}}, {"pin": {"x": 0.5, "y": 0.9}}, base)

    assert result.fields["pin"] == {"x": 0.5, "y": 0.9}


@pytest.mark.parametrize(
    ("older", "newer", "expected_older_values"),
    [
        pytest.param({"text": "A"}, {"text": "B"}, {"text": "A"}, id="text"),
        pytest.param({"status": "fixed"}, {"status": "disputed"}, {"status": "fixed"}, id="choice"),
        pytest.param({"text": "A"}, {"severity": "major"}, {}, id="different fields"),
    ],
)
def test_defect_edited_on_both_sides_conflicts(merge_defect, older, newer, expected_older_values):
    assert merge_defect(older, newer).older_values == expected_older_values


@pytest.mark.parametrize(
    ("older", "newer"),
    [
        pytest.param({"text": "A"}, {}, id="one side"),
        pytest.param({"text": "A"}, {"text": "A"}, id="the same edit"),
        pytest.param({"text": "A"}, {"label": "D-1.1"}, id="edit and numbering"),
        pytest.param({"label": "D-1.2"}, {"label": "D-1.1"}, id="numbering"),
    ],
)
def test_uncontested_defect_has_no_conflict(merge_defect, older, newer):
    assert merge_defect(older, newer).older_values is None


def test_lost_typed_text_of_a_room_conflicts(merge_room):
    assert merge_room({"name": "Study"}, {"name": "Office"}).older_values == {"name": "Study"}


def test_lost_order_of_a_room_has_no_conflict(merge_room):
    assert merge_room({"order": 1}, {"order": 2}).older_values is None


def test_every_lost_text_is_appended_to_the_comment(merge_defect):
    older = {"text": "Crack", "comment": "Wide", "locationNote": "Corner"}
    newer = {"text": "Chip", "comment": "Deep", "locationNote": "Door"}

    assert merge_defect(older, newer).fields["comment"] == "Deep\nCrack\nWide\nCorner"


def test_lost_text_that_the_comment_already_has_is_not_repeated(merge_defect):
    result = merge_defect({"comment": "Wide"}, {"comment": "Deep\nWide"})

    assert result.fields["comment"] == "Deep\nWide"


@pytest.mark.parametrize(("length", "expected_suffix"), [(996, "\nCra"), (999, ""), (1000, "")])
def test_appended_text_is_truncated_and_the_winner_is_not(merge_defect, length, expected_suffix):
    comment = "\U0001f3e0" * length

    result = merge_defect({"text": "Crack"}, {"text": "Chip", "comment": comment})

    assert result.fields["comment"] == comment + expected_suffix


def test_conflict_keeps_in_full_what_the_comment_cannot(merge_defect):
    result = merge_defect({"comment": "a" * 1000}, {"comment": "b" * 1000})

    assert result.older_values == {"comment": "a" * 1000}


def test_without_a_base_every_difference_is_contested(merge_defect):
    result = merge_defect({"comment": "Wide"}, {"text": "Chip"}, has_base=False)

    assert result.older_values == {"comment": "Wide", "text": DEFECT["text"]}


def test_without_a_base_empty_older_values_have_no_conflict(merge_defect):
    result = merge_defect({}, {"comment": "Wide", "measuredValue": 3}, has_base=False)

    assert result.older_values is None


def test_lost_label_becomes_the_former_label(merge_defect):
    merged = merge_defect({"label": "D-1.3"}, {"label": "D-2.1"}).fields

    assert (merged["label"], merged["formerLabel"]) == ("D-2.1", "D-1.3")


def test_null_never_replaces_a_label(merge_defect):
    result = merge_defect({}, {"label": None}, DEFECT | {"label": "D-1.1"})

    assert result.fields["label"] == "D-1.1"


def test_null_never_replaces_a_room_number(merge_room):
    assert merge_room({"number": 4}, {"number": None}, has_base=False).fields["number"] == 4


def test_unseen_edit_wins_over_a_newer_delete(merge_defect):
    merged = merge_defect({"comment": "Wide"}, {"deleted": True}).fields

    assert (merged["deleted"], merged["comment"]) == (False, "Wide")


@pytest.mark.parametrize("changes", [{}, {"label": "D-1.1"}], ids=["no change", "numbering"])
def test_delete_wins_over_a_newer_version_without_edits(merge_defect, changes):
    assert merge_defect({"deleted": True}, changes).fields["deleted"]


def test_restore_wins_over_an_unchanged_tombstone(merge_defect):
    result = merge_defect({"deleted": False}, {}, DEFECT | {"deleted": True})

    assert not result.fields["deleted"]


def test_without_a_base_a_newer_delete_of_the_same_content_wins(merge_defect):
    assert merge_defect({}, {"deleted": True}, has_base=False).fields["deleted"]


TEXTS = st.text("ab\n ", min_size=1, max_size=4)
TYPED_CHANGES = {"text": TEXTS, "comment": TEXTS, "locationNote": TEXTS}
DEFECT_CHANGES = st.fixed_dictionaries(
    {},
    optional={
        **TYPED_CHANGES,
        "severity": st.sampled_from(["minor", "major", "critical"]),
        "label": st.sampled_from([None, "D-1.1", "D-1.2"]),
        "deleted": st.booleans(),
    },
)


@given(older=DEFECT_CHANGES, newer=DEFECT_CHANGES, has_base=st.booleans())
def test_result_does_not_depend_on_the_order_of_arrival(older, newer, has_base):
    first = merge_edits("defects", DEFECT, older, newer, True, has_base)
    second = merge_edits("defects", DEFECT, older, newer, False, has_base)

    assert first == second


@given(older=DEFECT_CHANGES, newer=DEFECT_CHANGES, has_base=st.booleans())
def test_typed_text_is_in_the_result_or_in_the_conflict(older, newer, has_base):
    result = merge_edits("defects", DEFECT, older, newer, True, has_base)

    older_values = result.older_values or {}
    lost_texts = [
        text
        for name, text in (*older.items(), *newer.items())
        if name in TYPED_CHANGES
        # A winning comment is followed by the appended texts.
        and not result.fields[name].startswith(text)
        and older_values.get(name) != text
    ]
    assert lost_texts == []
