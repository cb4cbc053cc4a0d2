from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON, BigInteger, CheckConstraint, ForeignKeyConstraint, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from keyday.models.base import Base, UserId
from keyday.record_types import Fields, RecordKey


class Record(Base):
    """A synced record of any type.

    The server merges records but never queries their content, so the content is one JSON value.
    With one table a push is a single upsert, and a pull is a single scan in revision order.
    """

    __tablename__ = "records"
    __table_args__ = (
        ForeignKeyConstraint(
            ["parent_id", "owner_id", "parent_type"],
            ["records.id", "records.owner_id", "records.record_type"],
        ),
        CheckConstraint("(parent_id IS NULL) = (parent_type IS NULL)", name="parent"),
        CheckConstraint("file_size_bytes > 0", name="file_size_bytes"),
        # The predicate is always true. It hides the index from look-ups by id, for which the
        # planner would otherwise scan a whole account that its statistics do not cover yet.
        Index(None, "owner_id", "revision", unique=True, postgresql_where=text("revision > 0")),
        Index(None, "parent_id"),
        Index(
            "ix_records_stored_files",
            "owner_id",
            "deleted_at",
            postgresql_include=["file_size_bytes"],
            postgresql_where=text("file_size_bytes IS NOT NULL"),
        ),
    )

    # Devices choose ids, and the same ids can sync to a second account.
    id: Mapped[str] = mapped_column(Uuid(as_uuid=False), primary_key=True)
    # Not a foreign key: every writer holds the user's row lock, so a check per row adds only cost.
    owner_id: Mapped[UUID] = mapped_column(primary_key=True)
    record_type: Mapped[str] = mapped_column(primary_key=True)
    parent_id: Mapped[str | None] = mapped_column(Uuid(as_uuid=False))
    parent_type: Mapped[str | None]
    revision: Mapped[int] = mapped_column(BigInteger)
    fields: Mapped[Fields] = mapped_column(JSON)
    fields_size_bytes: Mapped[int]
    # The server's time of the delete, from which the file's retention counts. Null while live.
    deleted_at: Mapped[datetime | None]
    # The `Deletion` pairs of a tombstone, in order of arrival.
    deletions: Mapped[list[list[str]]] = mapped_column(JSON)
    # Null while the server has no file for the record.
    file_size_bytes: Mapped[int | None]

    @property
    def key(self) -> RecordKey:
        return RecordKey(self.record_type, self.id)


class AppliedBatch(Base):
    """Kept for the life of the account, because a phone can resend a batch at any later time."""

    __tablename__ = "applied_batches"

    owner_id: Mapped[UserId] = mapped_column(primary_key=True)
    batch_id: Mapped[str] = mapped_column(primary_key=True)
