"""Create the initial tables"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "deletion_requests",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_deletion_requests")),
    )
    op.create_table(
        "pending_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("message_key", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_mails")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_digest", sa.Text(), nullable=False),
        sa.Column("hit_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_digest", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("signer_name", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.CheckConstraint("language IN ('en', 'ru')", name=op.f("ck_users_language")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        op.f("ix_users_email"), "users", ["email"], unique=True, postgresql_where=sa.text("active")
    )
    op.create_table(
        "verification_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", "purpose", name=op.f("pk_verification_codes")),
    )
    op.create_table(
        "applied_batches",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("batch_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_applied_batches_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "batch_id", name=op.f("pk_applied_batches")),
    )
    op.create_table(
        "records",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("record_type", sa.Text(), nullable=False),
        sa.Column("parent_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("parent_type", sa.Text(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("fields", sa.JSON(), nullable=False),
        sa.Column("fields_size_bytes", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletions", sa.JSON(), nullable=False),
        sa.Column("file_size_bytes", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "(parent_id IS NULL) = (parent_type IS NULL)", name=op.f("ck_records_parent")
        ),
        sa.CheckConstraint("file_size_bytes > 0", name=op.f("ck_records_file_size_bytes")),
        sa.ForeignKeyConstraint(
            ["parent_id", "owner_id", "parent_type"],
            ["records.id", "records.owner_id", "records.record_type"],
            name=op.f("fk_records_records"),
        ),
        sa.PrimaryKeyConstraint("id", "owner_id", "record_type", name=op.f("pk_records")),
    )
    op.create_index(
        op.f("ix_records_owner_id_revision"),
        "records",
        ["owner_id", "revision"],
        unique=True,
        postgresql_where=sa.text("revision > 0"),
    )
    op.create_index(op.f("ix_records_parent_id"), "records", ["parent_id"], unique=False)
    op.create_index(
        "ix_records_stored_files",
        "records",
        ["owner_id", "deleted_at"],
        unique=False,
        postgresql_include=["file_size_bytes"],
        postgresql_where=sa.text("file_size_bytes IS NOT NULL"),
    )
    op.create_table(
        "shares",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("snapshot", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked", sa.Boolean(), nullable=False),
        sa.CheckConstraint("char_length(id) = 12", name=op.f("ck_shares_id")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_shares_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shares")),
    )
    op.create_index(
        op.f("ix_shares_owner_id_project_id"), "shares", ["owner_id", "project_id"], unique=False
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "share_files",
        sa.Column("share_id", sa.Text(), nullable=False),
        sa.Column("record_type", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("download_name", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["share_id"], ["shares.id"], name=op.f("fk_share_files_shares"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "share_id", "record_type", "record_id", name=op.f("pk_share_files")
        ),
    )


def downgrade() -> None:
    op.drop_table("share_files")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_shares_owner_id_project_id"), table_name="shares")
    op.drop_table("shares")
    op.drop_index(
        "ix_records_stored_files",
        table_name="records",
        postgresql_include=["file_size_bytes"],
        postgresql_where=sa.text("file_size_bytes IS NOT NULL"),
    )
    op.drop_index(op.f("ix_records_parent_id"), table_name="records")
    op.drop_index(op.f("ix_records_owner_id_revision"), table_name="records")
    op.drop_table("records")
    op.drop_table("applied_batches")
    op.drop_table("verification_codes")
    op.drop_index(op.f("ix_users_email"), table_name="users", postgresql_where=sa.text("active"))
    op.drop_table("users")
    op.drop_table("rate_limit_counters")
    op.drop_table("pending_mails")
    op.drop_table("deletion_requests")
