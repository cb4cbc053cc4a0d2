from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from keyday.errors import InvalidTokenError
from keyday.models import DeletionRequest, User

ACTIVE_USERS = select(User).where(User.active)
SELECT_USER = ACTIVE_USERS.where(User.id == bindparam("user_id"))
LOCK_USER = SELECT_USER.with_for_update(key_share=True)


def insert_user(session: Session, user: User) -> User:
    session.add(user)
    session.flush()
    return user


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(ACTIVE_USERS.where(User.email == email))


def get_user(session: Session, user_id: UUID) -> User:
    return _require_user(session.scalar(SELECT_USER, {"user_id": user_id}))


def lock_user(session: Session, user_id: UUID) -> User:
    """Serializes all writes to the account's records, files and shares until the commit."""
    return _require_user(session.scalar(LOCK_USER, {"user_id": user_id}))


def list_user_ids(session: Session) -> Sequence[UUID]:
    return session.scalars(select(User.id).where(User.active)).all()


def delete_user(session: Session, user_id: UUID) -> User:
    """Deletes the user and, by cascade, its sessions, shares and batch ids."""
    return session.scalars(delete(User).where(User.id == user_id).returning(User)).one()


def insert_deletion_request(session: Session, user_id: UUID, requested_at: datetime) -> None:
    session.add(DeletionRequest(user_id=user_id, requested_at=requested_at))


def lock_next_deletion_request(session: Session) -> DeletionRequest | None:
    return session.scalar(
        select(DeletionRequest)
        .where(DeletionRequest.completed_at.is_(None))
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def _require_user(user: User | None) -> User:
    # A deletion request can commit between a request's authentication and its transaction.
    if user is None:
        raise InvalidTokenError
    return user
