from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from keyday.clock import get_now
from keyday.models.base import Base


class PendingMail(Base):
    """The outbox. A row is deleted when the SMTP server accepts the mail or when it expires."""

    __tablename__ = "pending_mails"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    recipient: Mapped[str]
    # A key of the "mail" object in the locale files.
    message_key: Mapped[str]
    language: Mapped[str]
    code: Mapped[str | None]
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    """A fixed-window counter. It is in PostgreSQL so that limits hold while Redis is down."""

    __tablename__ = "rate_limit_counters"

    key_digest: Mapped[str] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime]
