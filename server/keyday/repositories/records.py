from collections.abc import Collection
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

import orjson
from sqlalchemy import ARRAY, Executable, Uuid, any_, bindparam, cast, delete, func, select, text
from sqlalchemy.orm import Session

from keyday.models import Record, User
from keyday.record_types import FILE_TYPES, RECORD_TYPES, Fields, RecordKey


class Deletion(NamedTuple):
    """Identifies the delete that a tombstone belongs to."""

    device_timestamp: str
    batch_id: str


@dataclass(slots=True)
class StoredRecord:
    key: RecordKey
    fields: Fields
    deletions: list[Deletion] = field(default_factory=list)
    has_file: bool = False
    parent_key: RecordKey | None = field(init=False, default=None)

    def __post_init__(self) -> None:
        if parent := RECORD_TYPES[self.key.record_type].parent:
            self.parent_key = RecordKey(parent.record_type, self.fields[parent.id_field])

    @property
    def is_live(self) -> bool:
        return not self.fields["deleted"]


class EncodedList(NamedTuple):
    record_type: str
    records_json: str
    last_revision: int


HAS_FILE = Record.file_size_bytes.is_not(None)
# A query for all records of an owner must repeat this to use ix_records_owner_id_revision.
OWNER_INDEX_PREDICATE = text("revision > 0")

ID_ARRAY = cast(func.string_to_array(bindparam("ids"), ","), ARRAY(Uuid))
SELECT_OWNED = select(Record.record_type, Record.fields, Record.deletions, HAS_FILE).where(
    Record.owner_id == bindparam("owner_id")
)
SELECT_BY_ID = SELECT_OWNED.where(Record.id == any_(ID_ARRAY))
SELECT_BY_PARENT_ID = SELECT_OWNED.where(Record.parent_id == any_(ID_ARRAY))

# One statement and one plan for a batch of any size. The fields travel apart from the other
# columns, as JSON Lines in the same order, so that PostgreSQL parses them once and not three times.
UPSERT_RECORDS = text("""
    INSERT INTO records (id, owner_id, record_type, parent_id, parent_type, revision,
                         fields, fields_size_bytes, deleted_at, deletions)
    SELECT id, :owner_id, record_type, parent_id, parent_type, revision,
           fields::json, octet_length(fields), CASE WHEN deleted THEN now() END, deletions
    FROM ROWS FROM (
        json_to_recordset(CAST(:rows AS json)) AS (
            id uuid, record_type text, parent_id uuid, parent_type text, revision bigint,
            deleted boolean, deletions json
        ),
        string_to_table(:field_lines, chr(10))
    ) AS pushed (id, record_type, parent_id, parent_type, revision, deleted, deletions, fields)
    ON CONFLICT (id, owner_id, record_type) DO UPDATE SET
        revision = excluded.revision,
        fields = excluded.fields,
        fields_size_bytes = excluded.fields_size_bytes,
        deletions = excluded.deletions,
        deleted_at = CASE WHEN excluded.deleted_at IS NOT NULL
                          THEN coalesce(records.deleted_at, excluded.deleted_at) END
""")

# PostgreSQL builds each list's JSON, so that a pull neither parses nor encodes a record.
SELECT_PAGE = text(f"""
    WITH page AS (
        SELECT revision, record_type,
               CASE WHEN record_type = ANY(:file_types)
                    THEN (fields::jsonb
                          || jsonb_build_object('hasFile', file_size_bytes IS NOT NULL))::json
                    ELSE fields END AS record,
               sum(fields_size_bytes) OVER (ORDER BY revision) - fields_size_bytes AS offset_bytes
        FROM records
        WHERE owner_id = :owner_id AND revision > :after_revision
          AND {OWNER_INDEX_PREDICATE}
        ORDER BY revision
        LIMIT :max_count
    )
    SELECT record_type, json_agg(record ORDER BY revision)::text, max(revision)
    FROM page
    WHERE offset_bytes < :max_bytes
    GROUP BY record_type
""")


def save_records(session: Session, locked_user: User, records: Collection[StoredRecord]) -> None:
    """Inserts or updates `records`, giving each its own new revision."""
    rows = []
    for revision, record in enumerate(records, start=locked_user.revision + 1):
        parent_type, parent_id = record.parent_key or (None, None)
        rows.append(
            {
                "id": record.key.id,
                "record_type": record.key.record_type,
                "parent_id": parent_id,
                "parent_type": parent_type,
                "revision": revision,
                "deleted": not record.is_live,
                "deletions": [] if record.is_live else list(map(list, record.deletions)),
            }
        )
    parameters = {
        "owner_id": locked_user.id,
        "rows": orjson.dumps(rows).decode(),
        "field_lines": b"\n".join(orjson.dumps(record.fields) for record in records).decode(),
    }
    session.execute(UPSERT_RECORDS, parameters)
    locked_user.revision += len(rows)


def load_records(
    session: Session, owner_id: UUID, keys: Collection[RecordKey]
) -> dict[RecordKey, StoredRecord]:
    records = _select_by_ids(session, owner_id, SELECT_BY_ID, keys)
    return {record.key: record for record in records if record.key in keys}


def load_children(
    session: Session, owner_id: UUID, parent_keys: Collection[RecordKey]
) -> dict[RecordKey, StoredRecord]:
    """Returns both live and deleted children."""
    records = _select_by_ids(session, owner_id, SELECT_BY_PARENT_ID, parent_keys)
    return {record.key: record for record in records if record.parent_key in parent_keys}


def load_page(
    session: Session, owner_id: UUID, after_revision: int, max_count: int, max_bytes: int
) -> list[EncodedList]:
    """Returns the oldest changes, up to and including the one that crosses `max_bytes`."""
    parameters = {
        "owner_id": owner_id,
        "after_revision": after_revision,
        "max_count": max_count,
        "max_bytes": max_bytes,
        "file_types": list(FILE_TYPES),
    }
    return [EncodedList(*row) for row in session.execute(SELECT_PAGE, parameters)]


def delete_all_records(session: Session, owner_id: UUID) -> None:
    session.execute(delete(Record).where(Record.owner_id == owner_id, OWNER_INDEX_PREDICATE))


def _select_by_ids(
    session: Session, owner_id: UUID, statement: Executable, keys: Collection[RecordKey]
) -> list[StoredRecord]:
    if not keys:
        return []
    parameters = {"owner_id": owner_id, "ids": ",".join(key.id for key in keys)}
    rows = session.connection().execute(statement, parameters).all()
    return [
        StoredRecord(
            RecordKey(record_type, fields["id"]),
            fields,
            [Deletion(*deletion) for deletion in deletions],
            has_file,
        )
        for record_type, fields, deletions, has_file in rows
    ]
