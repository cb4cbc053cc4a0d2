"""Queries on the records that have a file."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select
from sqlalchemy.orm import Session

from keyday.models import Record, Share, ShareFile, User
from keyday.record_types import FILE_TYPES, RecordKey
from keyday.repositories.records import HAS_FILE, OWNER_INDEX_PREDICATE
from keyday.repositories.shares import build_live_condition


def find_file_record(session: Session, owner_id: UUID, key: RecordKey) -> Record | None:
    return session.get(Record, (key.id, owner_id, key.record_type))


def list_file_records(session: Session, owner_id: UUID) -> Sequence[Record]:
    return session.scalars(
        select(Record).where(
            Record.owner_id == owner_id,
            Record.record_type.in_(FILE_TYPES),
            OWNER_INDEX_PREDICATE,
        )
    ).all()


def set_file_size(locked_user: User, record: Record, file_size_bytes: int | None) -> None:
    """Gives the record a new revision, so that devices pull its new `hasFile`."""
    locked_user.revision += 1
    record.revision = locked_user.revision
    record.file_size_bytes = file_size_bytes


def sum_file_sizes(session: Session, owner_id: UUID) -> int:
    total_bytes = func.sum(Record.file_size_bytes)
    return session.scalar(select(total_bytes).where(Record.owner_id == owner_id, HAS_FILE)) or 0


def list_owners_with_purgeable_files(session: Session, deleted_before: datetime) -> Sequence[UUID]:
    return session.scalars(
        select(Record.owner_id)
        .join(User, User.id == Record.owner_id)
        .where(User.active, _build_purgeable_condition(deleted_before))
        .distinct()
    ).all()


def list_purgeable_records(
    session: Session, owner_id: UUID, deleted_before: datetime
) -> Sequence[Record]:
    return session.scalars(
        select(Record).where(
            Record.owner_id == owner_id, _build_purgeable_condition(deleted_before)
        )
    ).all()


def _build_purgeable_condition(deleted_before: datetime) -> ColumnElement[bool]:
    is_in_live_share = exists().where(
        Share.owner_id == Record.owner_id,
        build_live_condition(),
        ShareFile.share_id == Share.id,
        ShareFile.record_type == Record.record_type,
        ShareFile.record_id == Record.id,
    )
    return and_(HAS_FILE, Record.deleted_at <= deleted_before, ~is_in_live_share)
