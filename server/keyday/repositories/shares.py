from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, insert, select, update
from sqlalchemy.orm import Session, undefer

from keyday.clock import get_now
from keyday.models import Share, ShareFile
from keyday.record_types import RecordKey


def build_live_condition() -> ColumnElement[bool]:
    return and_(~Share.revoked, Share.expires_at > get_now())


def insert_share(
    session: Session, share: Share, download_names: Mapping[RecordKey, str | None]
) -> None:
    """`download_names` has an entry for each file in the snapshot."""
    session.add(share)
    session.flush()
    file_rows = [
        {
            "share_id": share.id,
            "record_type": key.record_type,
            "record_id": key.id,
            "download_name": download_name,
        }
        for key, download_name in download_names.items()
    ]
    if file_rows:
        session.execute(insert(ShareFile).execution_options(render_nulls=True), file_rows)


def has_share(session: Session, share_id: str) -> bool:
    return session.get(Share, share_id) is not None


def find_live_share(session: Session, share_id: str) -> Share | None:
    return session.scalar(select(Share).where(Share.id == share_id, build_live_condition()))


def find_owned_share(session: Session, owner_id: UUID, share_id: str) -> Share | None:
    return session.scalar(select(Share).where(Share.owner_id == owner_id, Share.id == share_id))


def find_share_file(session: Session, share_id: str, key: RecordKey) -> ShareFile | None:
    return session.get(ShareFile, (share_id, key.record_type, key.id))


def list_live_shares(session: Session, owner_id: UUID, project_id: UUID) -> Sequence[Share]:
    return session.scalars(
        select(Share)
        .options(undefer(Share.snapshot))
        .where(Share.owner_id == owner_id, Share.project_id == project_id, build_live_condition())
        .order_by(Share.created_at.desc())
    ).all()


def mark_share_opened(session: Session, share_id: str, opened_at: datetime) -> bool:
    """Returns whether this is the first time that the share is opened."""
    updated_id = session.scalar(
        update(Share)
        .where(Share.id == share_id, Share.opened_at.is_(None))
        .values(opened_at=opened_at)
        .returning(Share.id)
    )
    return updated_id is not None


def revoke_project_shares(session: Session, owner_id: UUID, project_ids: Collection[UUID]) -> None:
    session.execute(
        update(Share)
        .where(Share.owner_id == owner_id, Share.project_id.in_(project_ids))
        .values(revoked=True)
    )


def revoke_all_shares(session: Session, owner_id: UUID) -> None:
    session.execute(update(Share).where(Share.owner_id == owner_id).values(revoked=True))
