from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, CheckConstraint, ForeignKey, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from keyday.models.base import Base, UserId

# `ShareSnapshot` in its wire form, without `expiresAt`.
Snapshot = dict[str, Any]


class Share(Base):
    __tablename__ = "shares"
    __table_args__ = (
        CheckConstraint("char_length(id) = 12", name="id"),
        Index(None, "owner_id", "project_id"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UserId]
    project_id: Mapped[UUID]
    snapshot: Mapped[Snapshot] = mapped_column(JSON, deferred=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    opened_at: Mapped[datetime | None]
    revoked: Mapped[bool] = mapped_column(default=False)


class ShareFile(Base):
    """A file in a snapshot. It is not purged while the share is live."""

    __tablename__ = "share_files"

    share_id: Mapped[str] = mapped_column(
        ForeignKey("shares.id", ondelete="CASCADE"), primary_key=True
    )
    record_type: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[str] = mapped_column(Uuid(as_uuid=False), primary_key=True)
    download_name: Mapped[str | None]
