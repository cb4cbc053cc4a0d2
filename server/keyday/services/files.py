import logging
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from sqlalchemy.orm import Session

from keyday.errors import ApiError, NotFoundError
from keyday.models import Record
from keyday.record_types import FILE_TYPES, RecordKey
from keyday.repositories import file_records, users
from keyday.resources import Resources
from keyday.services.file_content import get_content_size, sanitize_content
from keyday.services.sync import notify_other_devices
from keyday.services.tokens import Principal

logger = logging.getLogger(__name__)

FILE_MISSING_MESSAGE = "The server does not have the record's file"


@dataclass(frozen=True)
class Download:
    path: Path
    media_type: str
    file_name: str | None


def upload_file(
    resources: Resources, principal: Principal, key: RecordKey, content: BinaryIO
) -> None:
    """Stores the file once. A tombstone accepts it too, since the record may yet be restored."""
    owner_id = principal.user_id
    with resources.database.begin() as session:
        if _is_stored(resources, _get_file_record(session, owner_id, key)):
            return

    # Decoding is slow, so it runs without the account's lock and without a database connection.
    content = sanitize_content(FILE_TYPES[key.record_type], content)

    with resources.database.begin() as session:
        user = users.lock_user(session, owner_id)
        record = _get_file_record(session, owner_id, key)
        if _is_stored(resources, record):
            return
        file_records.set_file_size(user, record, get_content_size(content))
        quota_bytes = resources.settings.storage_quota_bytes
        if file_records.sum_file_sizes(session, owner_id) > quota_bytes:
            raise ApiError(
                "quota_exceeded", f"The account's files exceed STORAGE_QUOTA_BYTES={quota_bytes}"
            )
        resources.media.write_file(owner_id, key, content)
    notify_other_devices(resources, principal, user)


def get_owned_file(resources: Resources, owner_id: UUID, key: RecordKey) -> Download:
    with resources.database.begin() as session:
        record = _get_file_record(session, owner_id, key)
    if record.deleted_at is not None:
        raise NotFoundError("record")
    if record.file_size_bytes is None:
        raise ApiError("file_missing", FILE_MISSING_MESSAGE)
    return prepare_download(resources, owner_id, key)


def prepare_download(
    resources: Resources, owner_id: UUID, key: RecordKey, file_name: str | None = None
) -> Download:
    """The caller has checked access. A lost file gets `hasFile` false, so a phone resends it."""
    if resources.media.get_file_size(owner_id, key) is None:
        logger.error("The file of %s %s is missing from MEDIA_DIRECTORY", *key)
        with resources.database.begin() as session:
            user = users.lock_user(session, owner_id)
            record = _get_file_record(session, owner_id, key)
            # An upload may have replaced the file before the lock was granted.
            if record.file_size_bytes is not None and not _is_stored(resources, record):
                file_records.set_file_size(user, record, None)
        raise ApiError("file_missing", FILE_MISSING_MESSAGE)
    path = resources.media.get_path(owner_id, key)
    return Download(path, FILE_TYPES[key.record_type].media_type, file_name)


def _get_file_record(session: Session, owner_id: UUID, key: RecordKey) -> Record:
    record = file_records.find_file_record(session, owner_id, key)
    if record is None:
        raise NotFoundError("record")
    return record


def _is_stored(resources: Resources, record: Record) -> bool:
    return (
        record.file_size_bytes is not None
        and resources.media.get_file_size(record.owner_id, record.key) is not None
    )
