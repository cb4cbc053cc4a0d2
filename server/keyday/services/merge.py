"""The three-way merge of one record: a pure function of the base, pushed and stored versions."""

from collections.abc import Iterable, Set
from dataclasses import dataclass
from typing import NamedTuple

from keyday.limits import MAX_COMMENT_LENGTH
from keyday.record_types import Fields, RecordType

METADATA_FIELDS = frozenset({"id", "updatedAt", "deleted"})


@dataclass(frozen=True, slots=True)
class MergeResult:
    fields: Fields
    # The content of a conflict record, or None if the merge needs no review. It is empty when a
    # defect was edited on both sides and both edits were kept.
    older_values: Fields | None


class Edits(NamedTuple):
    """The names of the fields that a user changed on each side."""

    pushed: Set[str]
    stored: Set[str]


def merge_record(
    record_type: RecordType, base: Fields | None, pushed: Fields, stored: Fields
) -> MergeResult:
    """Merges `pushed`, whose `updatedAt` is already capped at the server's time, into `stored`.

    Without a `base`, every field that differs counts as changed on both sides.
    """
    differing = _find_changed_fields(stored, pushed)
    pushed_changes = differing if base is None else _find_changed_fields(base, pushed)
    stored_changes = differing if base is None else _find_changed_fields(base, stored)
    newer, older = (
        (pushed, stored) if pushed["updatedAt"] >= stored["updatedAt"] else (stored, pushed)
    )

    merged = {**stored, "updatedAt": newer["updatedAt"]}
    lost_values: Fields = {}
    for name in sorted(differing):
        if name in record_type.numbering_fields and None in (pushed[name], stored[name]):
            merged[name] = pushed[name] or stored[name]
        elif name in pushed_changes and name in stored_changes:
            merged[name] = newer[name]
            lost_values[name] = older[name]
        elif name in pushed_changes:
            merged[name] = pushed[name]
    if "label" in lost_values:
        merged["formerLabel"] = lost_values["label"]

    edits = Edits(
        pushed_changes.difference(record_type.numbering_fields),
        stored_changes.difference(record_type.numbering_fields),
    )
    merged["deleted"] = _resolve_deleted(base, pushed, stored, newer, edits)

    older_values = _select_older_values(record_type, lost_values, has_base=base is not None)
    if record_type.name != "defects":
        return MergeResult(merged, older_values or None)

    lost_texts = (older_values[name] for name in record_type.typed_fields if name in older_values)
    merged["comment"] = _append_to_comment(merged["comment"], lost_texts)
    has_separate_edits = bool(edits.pushed - edits.stored and edits.stored - edits.pushed)
    return MergeResult(merged, older_values if older_values or has_separate_edits else None)


def _find_changed_fields(before: Fields, after: Fields) -> set[str]:
    return {name for name, value in after.items() if value != before[name]} - METADATA_FIELDS


def _resolve_deleted(
    base: Fields | None, pushed: Fields, stored: Fields, newer: Fields, edits: Edits
) -> bool:
    """An edit that the deleting device had not seen wins, whatever the clocks say."""
    if pushed["deleted"] == stored["deleted"]:
        return bool(stored["deleted"])
    live_side_edits = edits.stored if pushed["deleted"] else edits.pushed
    if live_side_edits:
        return False
    if base is None:
        return bool(newer["deleted"])
    # Exactly one side differs from the base, by a delete or by a restore, and that side wins.
    return not base["deleted"]


def _select_older_values(record_type: RecordType, lost_values: Fields, has_base: bool) -> Fields:
    """Selects the lost values to review: any field of a defect, and typed text elsewhere."""
    # Without a base, null means "never set" rather than "cleared".
    empty_values = ("",) if has_base else ("", None)
    return {
        name: value
        for name, value in lost_values.items()
        if (record_type.name == "defects" or name in record_type.typed_fields)
        and name not in record_type.numbering_fields
        and value not in empty_values
    }


def _append_to_comment(comment: str, lost_texts: Iterable[str]) -> str:
    """Appends each text on a new line, as far as it fits. `comment` is never truncated."""
    for lost_text in lost_texts:
        prefix = f"{comment}\n" if comment else ""
        is_present = f"\n{lost_text}\n" in f"\n{prefix}"
        if not is_present and len(prefix) < MAX_COMMENT_LENGTH:
            comment = (prefix + lost_text)[:MAX_COMMENT_LENGTH]
    return comment
