"""The rules that undo deletes across records. They change `StoredRecord`s in memory only."""

from collections.abc import Collection, Iterator, Mapping

from keyday.record_types import RecordKey
from keyday.repositories.records import StoredRecord

Records = Mapping[RecordKey, StoredRecord]


def restore_records(records: Records, pushed_keys: Collection[RecordKey]) -> list[RecordKey]:
    """Restores what the live records depend on, and returns the keys of the restored records.

    `records` holds the merged batch, its ancestors and visits, and the children of its tombstones.
    """
    restored_keys = _restore_ancestors(records)
    restored_keys += _restore_children_of_defects(records)
    restored_keys += _restore_visits(records, [*pushed_keys, *restored_keys])
    return restored_keys


def iterate_ancestors(records: Records, record: StoredRecord) -> Iterator[StoredRecord]:
    while parent_key := record.parent_key:
        record = records[parent_key]
        yield record


def get_visit_key(record: StoredRecord) -> RecordKey | None:
    """A visit result is shown only under its visit, so the visit acts as a second parent."""
    if record.key.record_type == "visitResults":
        return RecordKey("visits", record.fields["visitId"])
    return None


def _restore_ancestors(records: Records) -> list[RecordKey]:
    parent_keys = dict.fromkeys(record.parent_key for record in records.values() if record.is_live)
    return [
        restored_key
        for parent_key in parent_keys
        if parent_key
        for restored_key in _restore_with_ancestors(records, records[parent_key])
    ]


def _restore_children_of_defects(records: Records) -> list[RecordKey]:
    restored_keys = []
    for record in records.values():
        if record.is_live or not record.parent_key or record.parent_key.record_type != "defects":
            continue
        defect = records[record.parent_key]
        if defect.is_live and _was_deleted_with(record, defect):
            restored_keys += _restore_with_ancestors(records, record)
    return restored_keys


def _restore_visits(records: Records, changed_keys: Collection[RecordKey]) -> list[RecordKey]:
    restored_keys = []
    for key in changed_keys:
        visit_key = get_visit_key(records[key])
        if visit_key and visit_key in records and records[key].is_live:
            restored_keys += _restore_with_ancestors(records, records[visit_key])
    return restored_keys


def _restore_with_ancestors(records: Records, record: StoredRecord) -> list[RecordKey]:
    lineage = [record, *iterate_ancestors(records, record)]
    tombstones = [member for member in lineage if not member.is_live]
    for tombstone in tombstones:
        tombstone.fields["deleted"] = False
    return [tombstone.key for tombstone in tombstones]


def _was_deleted_with(child: StoredRecord, parent: StoredRecord) -> bool:
    """A device gives all tombstones of one delete the same timestamp, even across batches.

    A shared batch also counts: restoring one photo too many is better than losing one.
    """
    if not child.deletions:
        return False
    first_deletion = child.deletions[0]
    return any(
        deletion.device_timestamp == first_deletion.device_timestamp
        or deletion.batch_id == first_deletion.batch_id
        for deletion in parent.deletions
    )
