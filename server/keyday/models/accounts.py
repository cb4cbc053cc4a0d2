from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from keyday.clock import get_now
from keyday.models.base import Base, UserId


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        # The email of an account that awaits erasure is free for a new account.
        Index(None, "email", unique=True, postgresql_where=text("active")),
        CheckConstraint("language IN ('en', 'ru')", name="language"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str]
    password_hash: Mapped[str]
    display_name: Mapped[str]
    signer_name: Mapped[str] = mapped_column(default="")
    language: Mapped[str] = mapped_column(default="en")
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # False from the deletion request until the erasure.
    active: Mapped[bool] = mapped_column(default=True)
    # The last revision given to a record. Writers lock this row, so revisions commit in order.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    epoch: Mapped[UUID] = mapped_column(default=uuid4)


class UserSession(Base):
    """A token is valid only while its row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class VerificationCode(Base):
    __tablename__ = "verification_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[str] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class DeletionRequest(Base):
    """Outlives the account as proof of its erasure, so `user_id` is no foreign key."""

    __tablename__ = "deletion_requests"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    requested_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
