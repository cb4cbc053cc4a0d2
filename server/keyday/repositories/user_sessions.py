from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Connection, bindparam, delete, select
from sqlalchemy.orm import Session

from keyday.models import UserSession

SELECT_USER_ID = select(UserSession.user_id).where(UserSession.id == bindparam("session_id"))


def insert_user_session(session: Session, user_id: UUID, expires_at: datetime) -> UUID:
    session_id = uuid4()
    session.add(UserSession(id=session_id, user_id=user_id, expires_at=expires_at))
    return session_id


def find_session_user_id(connection: Connection, session_id: UUID) -> UUID | None:
    return connection.scalar(SELECT_USER_ID, {"session_id": session_id})


def delete_user_session(session: Session, session_id: UUID) -> None:
    session.execute(delete(UserSession).where(UserSession.id == session_id))


def delete_all_user_sessions(session: Session, user_id: UUID) -> None:
    session.execute(delete(UserSession).where(UserSession.user_id == user_id))
