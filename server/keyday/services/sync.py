from collections.abc import Iterable, Sequence
from uuid import UUID

import orjson
from sqlalchemy.orm import Session

from keyday.clock import format_timestamp, get_now
from keyday.errors import ApiError
from keyday.limits import MAX_PAGE_BYTES, MAX_PAGE_RECORDS
from keyday.models import User
from keyday.record_types import RECORD_TYPES, RecordKey
from keyday.repositories import applied_batches, records, shares, users
from keyday.repositories.records import StoredRecord
from keyday.resources import Resources
from keyday.schemas.cursor import Cursor
from keyday.schemas.events import ChangesWaitingEvent
from keyday.schemas.sync import PushRequest
from keyday.services.batch import PushedChange, apply_changes, list_changes
from keyday.services.restoration import get_visit_key
from keyday.services.tokens import Principal


def push_batch(resources: Resources, principal: Principal, request: PushRequest) -> None:
    changes = list_changes(request)
    with resources.database.begin() as session:
        user = users.lock_user(session, principal.user_id)
        _decode_revision(user, request.cursor)
        if not changes or not applied_batches.insert_batch(session, user.id, request.batch_id):
            return
        related_records = _load_related_records(session, user.id, changes)
        now = format_timestamp(get_now())
        records.save_records(
            session, user, apply_changes(changes, related_records, request.batch_id, now)
        )
        # The delete revokes a project's shares even if an unseen edit keeps the project.
        deleted_project_ids = [
            UUID(change.record.key.id)
            for change in changes
            if change.record.key.record_type == "projects" and change.is_delete
        ]
        if deleted_project_ids:
            shares.revoke_project_shares(session, user.id, deleted_project_ids)
    notify_other_devices(resources, principal, user)


def pull_page(resources: Resources, user_id: UUID, since: str | None) -> bytes:
    """Returns a `PullResponse` as JSON. The records were validated when they were pushed."""
    with resources.database.begin() as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        user = users.get_user(session, user_id)
        page = records.load_page(
            session, user_id, _decode_revision(user, since), MAX_PAGE_RECORDS, MAX_PAGE_BYTES
        )
    last_revision = max((entry.last_revision for entry in page), default=user.revision)
    return orjson.dumps(
        {
            "cursor": Cursor(user.epoch, last_revision).encode(),
            "hasMore": last_revision < user.revision,
            **{record_type: [] for record_type in RECORD_TYPES},
            **{entry.record_type: orjson.Fragment(entry.records_json) for entry in page},
        }
    )


def build_changes_event(user: User) -> ChangesWaitingEvent:
    return ChangesWaitingEvent(cursor=Cursor(user.epoch, user.revision).encode())


def notify_other_devices(resources: Resources, principal: Principal, user: User) -> None:
    resources.notifier.publish_event(user.id, build_changes_event(user), principal.session_id)


def _decode_revision(user: User, encoded_cursor: str | None) -> int:
    """Raises `epoch_changed` unless the cursor belongs to the account's current history."""
    if not encoded_cursor:
        return 0
    cursor = Cursor.decode(encoded_cursor)
    # A revision from the future reveals a backup that was restored without a change of epoch.
    if cursor.epoch != user.epoch or cursor.revision > user.revision:
        raise ApiError(
            "epoch_changed",
            "The cursor is from another epoch: push every record with baseRecord null, "
            "then pull without since",
        )
    return cursor.revision


def _load_related_records(
    session: Session, owner_id: UUID, changes: Sequence[PushedChange]
) -> dict[RecordKey, StoredRecord]:
    """Loads what `apply_changes` can read or restore, with one statement per level of the tree."""
    pushed_records = [change.record for change in changes]
    requested_keys = {record.key for record in pushed_records} | _get_references(pushed_records)
    loaded = records.load_records(session, owner_id, requested_keys)

    tombstone_keys = {
        record.key for record in (*pushed_records, *loaded.values()) if not record.is_live
    }
    loaded |= records.load_children(session, owner_id, tombstone_keys)

    while missing_keys := _get_references(loaded.values()) - requested_keys:
        requested_keys |= missing_keys
        loaded |= records.load_records(session, owner_id, missing_keys)
    return loaded


def _get_references(referring_records: Iterable[StoredRecord]) -> set[RecordKey]:
    return {
        key
        for record in referring_records
        for key in (record.parent_key, get_visit_key(record))
        if key
    }
