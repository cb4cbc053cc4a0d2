"""Applies a pushed batch to records that are already in memory."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from uuid import uuid4

from pydantic.alias_generators import to_camel

from keyday.errors import FieldError, ValidationFailedError
from keyday.record_types import RECORD_TYPES, Fields, RecordKey
from keyday.repositories.records import Deletion, StoredRecord
from keyday.schemas.records import SyncedRecord
from keyday.schemas.sync import Change, PushRequest
from keyday.services.merge import merge_record
from keyday.services.restoration import iterate_ancestors, restore_records

MAX_DELETIONS_PER_RECORD = 20

_get_wire_name = cache(to_camel)


@dataclass(slots=True)
class PushedChange:
    index: int
    record: StoredRecord
    base: Fields | None
    source: Change[SyncedRecord]

    @property
    def is_delete(self) -> bool:
        """False for a tombstone whose base was already one."""
        return not self.record.is_live and not (self.base and self.base["deleted"])


def list_changes(request: PushRequest) -> list[PushedChange]:
    """Returns the batch in its normalized wire form, parents first."""
    changes = []
    wire_batch = request.model_dump(mode="json")
    for record_type, entries in request.get_changes_by_type().items():
        for index, entry in enumerate(entries):
            versions = wire_batch[record_type][index]
            fields = versions["record"]
            record = StoredRecord(RecordKey(record_type, fields["id"]), fields)
            changes.append(PushedChange(index, record, versions["baseRecord"], entry))
    return changes


def apply_changes(
    changes: Sequence[PushedChange], records: dict[RecordKey, StoredRecord], batch_id: str, now: str
) -> list[StoredRecord]:
    """Merges `changes` into `records` and returns everything to save, new conflicts included."""
    accepted_changes = _select_applicable_changes(changes, records)
    older_values_by_key = {}
    for change in accepted_changes:
        key, device_timestamp = change.record.key, change.record.fields["updatedAt"]
        pushed = {**change.record.fields, "updatedAt": min(device_timestamp, now)}
        stored = records.get(key)
        if stored is None:
            # A record that arrives as a tombstone gets no `Deletion`, so it is never restored with
            # its defect: no device has kept its file.
            records[key] = StoredRecord(key, pushed)
            continue
        base, pushed = _fill_omitted_fields(change, pushed, stored.fields)
        result = merge_record(RECORD_TYPES[key.record_type], base, pushed, stored.fields)
        stored.fields = result.fields
        if change.is_delete and len(stored.deletions) < MAX_DELETIONS_PER_RECORD:
            stored.deletions.append(Deletion(device_timestamp, batch_id))
        if result.older_values is not None:
            older_values_by_key[key] = result.older_values

    pushed_keys = [change.record.key for change in accepted_changes]
    changed_keys = dict.fromkeys(restore_records(records, pushed_keys) + pushed_keys)
    conflicts = [
        _build_conflict(records, records[key], older_values, now)
        for key, older_values in older_values_by_key.items()
        if records[key].is_live
    ]
    return [records[key] for key in changed_keys] + conflicts


def _select_applicable_changes(
    changes: Sequence[PushedChange], records: dict[RecordKey, StoredRecord]
) -> list[PushedChange]:
    """Drops tombstones whose parent is unknown, and raises for every other broken reference."""
    accepted: dict[RecordKey, PushedChange] = {}
    errors = []
    for change in changes:
        key, parent_key = change.record.key, change.record.parent_key
        if key in accepted:
            errors.append(_build_error(change, "duplicate_id"))
        elif key in records and records[key].parent_key != parent_key:
            errors.append(_build_error(change, "parent_changed"))
        elif parent_key is None or parent_key in records or parent_key in accepted:
            accepted[key] = change
        elif change.record.is_live:
            errors.append(_build_error(change, "missing_parent"))
    if errors:
        raise ValidationFailedError(errors)
    return list(accepted.values())


def _build_error(change: PushedChange, reason: str) -> FieldError:
    record_type, record_id = change.record.key
    parent = RECORD_TYPES[record_type].parent
    field = parent.id_field if parent and reason != "duplicate_id" else "id"
    return FieldError(
        record_type=record_type, index=change.index, id=record_id, field=field, reason=reason
    )


def _fill_omitted_fields(
    change: PushedChange, pushed: Fields, stored: Fields
) -> tuple[Fields | None, Fields]:
    """Returns the base and pushed versions, with the fields that the client omitted unchanged.

    Schema defaults would otherwise let an older app erase the fields that it does not know.
    """
    base, model = change.base, change.source.record
    if len(model.model_fields_set) == len(pushed):
        return base, pushed
    omitted = pushed.keys() - {"deleted", *map(_get_wire_name, model.model_fields_set)}
    if base is None:
        return None, pushed | {name: stored[name] for name in omitted}
    if base["updatedAt"] == stored["updatedAt"]:
        # The base is the stored version, so these values are not edits that the client missed.
        base = base | {name: stored[name] for name in omitted}
    return base, pushed | {name: base[name] for name in omitted}


def _build_conflict(
    records: dict[RecordKey, StoredRecord], record: StoredRecord, older_values: Fields, now: str
) -> StoredRecord:
    root_key = [record, *iterate_ancestors(records, record)][-1].key
    conflict_id = str(uuid4())
    fields = {
        "id": conflict_id,
        "updatedAt": now,
        "deleted": False,
        "projectId": root_key.id if root_key.record_type == "projects" else None,
        "recordType": record.key.record_type,
        "recordId": record.key.id,
        "olderValues": older_values,
        "createdAt": now,
        "resolved": False,
    }
    return StoredRecord(RecordKey("conflicts", conflict_id), fields)
