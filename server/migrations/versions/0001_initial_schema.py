"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "fr", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_email_verified", sa.Boolean(), nullable=False),
        sa.Column("is_suspended", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_index(
        "ix_accounts_suspended",
        "accounts",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_suspended"),
    )
    op.create_table(
        "attempt_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_attempt_counters")),
    )
    op.create_index(
        op.f("ix_attempt_counters_expires_at"), "attempt_counters", ["expires_at"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_auth_sessions_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_account_id"), "auth_sessions", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_table(
        "files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum("image", "document", name="filepurpose", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("has_preview", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["accounts.id"], name=op.f("fk_files_uploader_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_files")),
    )
    op.create_index(
        op.f("ix_files_uploader_id_created_at"),
        "files",
        ["uploader_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "mailed_codes",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "email_verification",
                "password_reset",
                name="codepurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_mailed_codes_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "purpose", name=op.f("pk_mailed_codes")),
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_outbox_messages_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["accounts.id"],
            name=op.f("fk_outbox_messages_actor_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_account_id"), "outbox_messages", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_outbox_messages_actor_id"), "outbox_messages", ["actor_id"], unique=False
    )
    op.create_index(
        op.f("ix_outbox_messages_kind_next_attempt_at"),
        "outbox_messages",
        ["kind", "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("sort_name", sa.Text(), nullable=False),
        sa.Column("photo_file_id", sa.Uuid(), nullable=True),
        sa.Column("trades", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("region", sa.Text(), nullable=True),
        sa.Column("bio", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("demo_reel_url", sa.Text(), nullable=True),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["id"], ["accounts.id"], name=op.f("fk_users_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["photo_file_id"], ["files.id"], name=op.f("fk_users_photo_file_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(op.f("ix_users_created_at_id"), "users", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_users_photo_file_id"), "users", ["photo_file_id"], unique=False)
    op.create_index(
        op.f("ix_users_region_sort_name_id"), "users", ["region", "sort_name", "id"], unique=False
    )
    op.create_index(
        op.f("ix_users_search_vector"),
        "users",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(op.f("ix_users_sort_name_id"), "users", ["sort_name", "id"], unique=False)
    op.create_index(
        op.f("ix_users_trades"), "users", ["trades"], unique=False, postgresql_using="gin"
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followee_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("follower_id <> followee_id", name=op.f("ck_follows_distinct_users")),
        sa.ForeignKeyConstraint(
            ["followee_id"], ["users.id"], name=op.f("fk_follows_followee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["follower_id"], ["users.id"], name=op.f("fk_follows_follower_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("follower_id", "followee_id", name=op.f("pk_follows")),
    )
    op.create_index(
        op.f("ix_follows_followee_id_created_at_follower_id"),
        "follows",
        ["followee_id", "created_at", "follower_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_follows_follower_id_created_at_followee_id"),
        "follows",
        ["follower_id", "created_at", "followee_id"],
        unique=False,
    )
    op.create_table(
        "gallery_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["file_id"], ["files.id"], name=op.f("fk_gallery_photos_file_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_gallery_photos_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gallery_photos")),
    )
    op.create_index(op.f("ix_gallery_photos_file_id"), "gallery_photos", ["file_id"], unique=False)
    op.create_index(
        op.f("ix_gallery_photos_user_id_sort_index"),
        "gallery_photos",
        ["user_id", "sort_index"],
        unique=False,
    )
    op.create_table(
        "manual_projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column(
            "genre",
            sa.Enum(
                "fiction",
                "documentary",
                "advertising",
                "music_video",
                "short_film",
                "feature_film",
                "other",
                name="genre",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_manual_projects_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_manual_projects")),
    )
    op.create_index(
        op.f("ix_manual_projects_user_id"), "manual_projects", ["user_id"], unique=False
    )
    op.create_table(
        "match_prefs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("trades", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("regions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("genres", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_match_prefs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_match_prefs")),
    )
    op.create_index(
        op.f("ix_match_prefs_trades_regions"),
        "match_prefs",
        ["trades", "regions"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "notification_prefs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("disabled_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_mail_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_prefs_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_notification_prefs")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "match",
                "application",
                "invite",
                "document",
                "call",
                "shoot",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("target_path", sa.Text(), nullable=False),
        sa.Column("title", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_actor_id"),
        "notifications",
        ["actor_id"],
        unique=False,
        postgresql_where=sa.text("actor_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "shoots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "genre",
            sa.Enum(
                "fiction",
                "documentary",
                "advertising",
                "music_video",
                "short_film",
                "feature_film",
                "other",
                name="genre",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("cover_file_id", sa.Uuid(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("location_city", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "visibility",
            sa.Enum("public", "private", name="visibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "published",
                "wrapped",
                "archived",
                name="shootstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("safety_note", sa.Text(), nullable=True),
        sa.Column("nearest_hospital", sa.Text(), nullable=True),
        sa.Column(
            "is_wrapped_draft", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_shoots_date_order")),
        sa.ForeignKeyConstraint(
            ["cover_file_id"], ["files.id"], name=op.f("fk_shoots_cover_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_shoots_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shoots")),
    )
    op.create_index(op.f("ix_shoots_cover_file_id"), "shoots", ["cover_file_id"], unique=False)
    op.create_index(
        op.f("ix_shoots_end_date"),
        "shoots",
        ["end_date"],
        unique=False,
        postgresql_where=sa.text("status = 'published'"),
    )
    op.create_index(op.f("ix_shoots_owner_id"), "shoots", ["owner_id"], unique=False)
    op.create_table(
        "cv_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("shoot_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shoot_id"], ["shoots.id"], name=op.f("fk_cv_entries_shoot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_cv_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cv_entries")),
        sa.UniqueConstraint("user_id", "shoot_id", name=op.f("uq_cv_entries_user_id_shoot_id")),
    )
    op.create_index(op.f("ix_cv_entries_shoot_id"), "cv_entries", ["shoot_id"], unique=False)
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shoot_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "call_sheet",
                "schedule",
                "photo",
                "pdf",
                "other",
                name="documentcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("shoot_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "shoot_date IS NULL OR category = 'call_sheet'",
            name=op.f("ck_documents_dated_call_sheet"),
        ),
        sa.ForeignKeyConstraint(["file_id"], ["files.id"], name=op.f("fk_documents_file_id")),
        sa.ForeignKeyConstraint(
            ["shoot_id"], ["shoots.id"], name=op.f("fk_documents_shoot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["users.id"],
            name=op.f("fk_documents_uploader_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
        sa.UniqueConstraint("file_id", name=op.f("uq_documents_file_id")),
    )
    op.create_index(
        op.f("ix_documents_shoot_id_created_at_id"),
        "documents",
        ["shoot_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_shoot_id_shoot_date_created_at"),
        "documents",
        ["shoot_id", "shoot_date", "created_at"],
        unique=False,
        postgresql_where=sa.text("shoot_date IS NOT NULL"),
    )
    op.create_index(op.f("ix_documents_uploader_id"), "documents", ["uploader_id"], unique=False)
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shoot_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("invitee_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_invites_created_by"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["invitee_id"], ["users.id"], name=op.f("fk_invites_invitee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["shoot_id"], ["shoots.id"], name=op.f("fk_invites_shoot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("token", name=op.f("uq_invites_token")),
    )
    op.create_index(op.f("ix_invites_created_by"), "invites", ["created_by"], unique=False)
    op.create_index(op.f("ix_invites_invitee_id"), "invites", ["invitee_id"], unique=False)
    op.create_index(
        "uq_invites_active",
        "invites",
        ["shoot_id", "invitee_id"],
        unique=True,
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("NOT is_revoked"),
    )
    op.create_table(
        "match_alerts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("shoot_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shoot_id"], ["shoots.id"], name=op.f("fk_match_alerts_shoot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_match_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "shoot_id", name=op.f("pk_match_alerts")),
    )
    op.create_table(
        "member_removals",
        sa.Column("shoot_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["shoot_id"],
            ["shoots.id"],
            name=op.f("fk_member_removals_shoot_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_member_removals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("shoot_id", "user_id", name=op.f("pk_member_removals")),
    )
    op.create_index(
        op.f("ix_member_removals_user_id"), "member_removals", ["user_id"], unique=False
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shoot_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("is_editor", sa.Boolean(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["shoot_id"], ["shoots.id"], name=op.f("fk_memberships_shoot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("shoot_id", "user_id", name=op.f("uq_memberships_shoot_id_user_id")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "positions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shoot_id", sa.Uuid(), nullable=False),
        sa.Column("trade", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("job", "casting", name="positionkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("day_rate", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("available_from", sa.Date(), nullable=False),
        sa.Column("headcount", sa.Integer(), nullable=False),
        sa.Column("filled_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "filled", "closed", name="positionstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("listed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("day_rate >= 0", name=op.f("ck_positions_day_rate_range")),
        sa.CheckConstraint(
            "filled_count BETWEEN 0 AND headcount", name=op.f("ck_positions_filled_count_range")
        ),
        sa.ForeignKeyConstraint(
            ["shoot_id"], ["shoots.id"], name=op.f("fk_positions_shoot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_positions")),
    )
    op.create_index(op.f("ix_positions_shoot_id"), "positions", ["shoot_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_type",
            sa.Enum(
                "profile",
                "listing",
                "document",
                name="reporttargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("target_name", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("shoot_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "scam",
                "harassment",
                "inappropriate",
                "misleading",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_reports_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["shoot_id"], ["shoots.id"], name=op.f("fk_reports_shoot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "reporter_id",
            "target_type",
            "target_id",
            name=op.f("uq_reports_reporter_id_target_type_target_id"),
        ),
    )
    op.create_index(op.f("ix_reports_author_id"), "reports", ["author_id"], unique=False)
    op.create_index(op.f("ix_reports_created_at"), "reports", ["created_at"], unique=False)
    op.create_index(op.f("ix_reports_shoot_id"), "reports", ["shoot_id"], unique=False)
    op.create_table(
        "schedule_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shoot_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("call_time", sa.Time(), nullable=True),
        sa.Column("is_next_day", sa.Boolean(), nullable=False),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("is_call", sa.Boolean(), nullable=False),
        sa.Column("is_for_everyone", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "call_time IS NOT NULL OR NOT (is_call OR is_next_day)",
            name=op.f("ck_schedule_entries_call_time"),
        ),
        sa.ForeignKeyConstraint(
            ["shoot_id"],
            ["shoots.id"],
            name=op.f("fk_schedule_entries_shoot_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedule_entries")),
    )
    op.create_index(
        op.f("ix_schedule_entries_shoot_id_date"),
        "schedule_entries",
        ["shoot_id", "date"],
        unique=False,
    )
    op.create_table(
        "shoot_takedowns",
        sa.Column("shoot_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shoot_id"],
            ["shoots.id"],
            name=op.f("fk_shoot_takedowns_shoot_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("shoot_id", name=op.f("pk_shoot_takedowns")),
    )
    op.create_table(
        "applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position_id", sa.Uuid(), nullable=False),
        sa.Column("applicant_id", sa.Uuid(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("is_contact_shared", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "rejected",
                "withdrawn",
                name="applicationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["applicant_id"],
            ["users.id"],
            name=op.f("fk_applications_applicant_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["position_id"],
            ["positions.id"],
            name=op.f("fk_applications_position_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_applications")),
        sa.UniqueConstraint(
            "position_id", "applicant_id", name=op.f("uq_applications_position_id_applicant_id")
        ),
    )
    op.create_index(
        op.f("ix_applications_applicant_id_created_at_id"),
        "applications",
        ["applicant_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "call_records",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("sent_call_time", sa.Time(), nullable=True),
        sa.Column("sent_is_next_day", sa.Boolean(), nullable=True),
        sa.Column("sent_location", sa.Text(), nullable=True),
        sa.Column("replaced_call_time", sa.Time(), nullable=True),
        sa.Column("replaced_is_next_day", sa.Boolean(), nullable=True),
        sa.Column("replaced_location", sa.Text(), nullable=True),
        sa.Column("confirmed_call_time", sa.Time(), nullable=True),
        sa.Column("confirmed_is_next_day", sa.Boolean(), nullable=True),
        sa.Column("confirmed_location", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_call_records_membership_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("membership_id", "date", name=op.f("pk_call_records")),
        sa.UniqueConstraint("token", name=op.f("uq_call_records_token")),
    )
    op.create_table(
        "listings",
        sa.Column("position_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("trade", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("job", "casting", name="positionkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("day_rate", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("listed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("shoot_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("shoot_title", sa.Text(), nullable=False),
        sa.Column(
            "genre",
            sa.Enum(
                "fiction",
                "documentary",
                "advertising",
                "music_video",
                "short_film",
                "feature_film",
                "other",
                name="genre",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("cover_file_id", sa.Uuid(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("location_city", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("trade_sort_key_en", sa.Text(collation="C"), nullable=False),
        sa.Column("trade_sort_key_fr", sa.Text(collation="C"), nullable=False),
        sa.Column("city_sort_key", sa.Text(collation="C"), nullable=False),
        sa.Column("shoot_title_sort_key", sa.Text(collation="C"), nullable=False),
        sa.Column("rate_group", sa.Integer(), nullable=False),
        sa.Column("negated_day_rate", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("source_hash", sa.Text(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.ForeignKeyConstraint(
            ["position_id"],
            ["positions.id"],
            name=op.f("fk_listings_position_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("position_id", name=op.f("pk_listings")),
    )
    op.create_index(
        "ix_listings_city_sort_key",
        "listings",
        ["city_sort_key", "start_date", "position_id", "end_date", "kind"],
        unique=False,
    )
    op.create_index(
        op.f("ix_listings_genre_kind_start_date_end_date"),
        "listings",
        ["genre", "kind", "start_date", "end_date"],
        unique=False,
    )
    op.create_index(
        "ix_listings_listed_at",
        "listings",
        ["listed_at", "position_id", "start_date", "end_date", "kind"],
        unique=False,
    )
    op.create_index(
        "ix_listings_rate_group",
        "listings",
        ["rate_group", "negated_day_rate", "position_id", "start_date", "end_date", "kind"],
        unique=False,
    )
    op.create_index(
        op.f("ix_listings_region_genre_start_date_end_date_kind"),
        "listings",
        ["region", "genre", "start_date", "end_date", "kind"],
        unique=False,
    )
    op.create_index(
        op.f("ix_listings_search_vector"),
        "listings",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(op.f("ix_listings_shoot_id"), "listings", ["shoot_id"], unique=False)
    op.create_index(
        "ix_listings_shoot_title_sort_key",
        "listings",
        ["shoot_title_sort_key", "start_date", "position_id", "end_date", "kind"],
        unique=False,
    )
    op.create_index(
        "ix_listings_start_date",
        "listings",
        ["start_date", "position_id", "end_date", "kind"],
        unique=False,
    )
    op.create_index(
        op.f("ix_listings_trade_region_genre_start_date_end_date_kind"),
        "listings",
        ["trade", "region", "genre", "start_date", "end_date", "kind"],
        unique=False,
    )
    op.create_index(
        "ix_listings_trade_sort_key_en",
        "listings",
        ["trade_sort_key_en", "start_date", "position_id", "end_date", "kind"],
        unique=False,
    )
    op.create_index(
        "ix_listings_trade_sort_key_fr",
        "listings",
        ["trade_sort_key_fr", "start_date", "position_id", "end_date", "kind"],
        unique=False,
    )
    op.create_table(
        "schedule_entry_members",
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["entry_id"],
            ["schedule_entries.id"],
            name=op.f("fk_schedule_entry_members_entry_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_schedule_entry_members_membership_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "entry_id", "membership_id", name=op.f("pk_schedule_entry_members")
        ),
    )
    op.create_index(
        op.f("ix_schedule_entry_members_membership_id"),
        "schedule_entry_members",
        ["membership_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_schedule_entry_members_membership_id"), table_name="schedule_entry_members"
    )
    op.drop_table("schedule_entry_members")
    op.drop_index("ix_listings_trade_sort_key_fr", table_name="listings")
    op.drop_index("ix_listings_trade_sort_key_en", table_name="listings")
    op.drop_index(
        op.f("ix_listings_trade_region_genre_start_date_end_date_kind"), table_name="listings"
    )
    op.drop_index("ix_listings_start_date", table_name="listings")
    op.drop_index("ix_listings_shoot_title_sort_key", table_name="listings")
    op.drop_index(op.f("ix_listings_shoot_id"), table_name="listings")
    op.drop_index(op.f("ix_listings_search_vector"), table_name="listings", postgresql_using="gin")
    op.drop_index(op.f("ix_listings_region_genre_start_date_end_date_kind"), table_name="listings")
    op.drop_index("ix_listings_rate_group", table_name="listings")
    op.drop_index("ix_listings_listed_at", table_name="listings")
    op.drop_index(op.f("ix_listings_genre_kind_start_date_end_date"), table_name="listings")
    op.drop_index("ix_listings_city_sort_key", table_name="listings")
    op.drop_table("listings")
    op.drop_table("call_records")
    op.drop_index(op.f("ix_applications_applicant_id_created_at_id"), table_name="applications")
    op.drop_table("applications")
    op.drop_table("shoot_takedowns")
    op.drop_index(op.f("ix_schedule_entries_shoot_id_date"), table_name="schedule_entries")
    op.drop_table("schedule_entries")
    op.drop_index(op.f("ix_reports_shoot_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_created_at"), table_name="reports")
    op.drop_index(op.f("ix_reports_author_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_positions_shoot_id"), table_name="positions")
    op.drop_table("positions")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_member_removals_user_id"), table_name="member_removals")
    op.drop_table("member_removals")
    op.drop_table("match_alerts")
    op.drop_index(
        "uq_invites_active",
        table_name="invites",
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("NOT is_revoked"),
    )
    op.drop_index(op.f("ix_invites_invitee_id"), table_name="invites")
    op.drop_index(op.f("ix_invites_created_by"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_documents_uploader_id"), table_name="documents")
    op.drop_index(
        op.f("ix_documents_shoot_id_shoot_date_created_at"),
        table_name="documents",
        postgresql_where=sa.text("shoot_date IS NOT NULL"),
    )
    op.drop_index(op.f("ix_documents_shoot_id_created_at_id"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(op.f("ix_cv_entries_shoot_id"), table_name="cv_entries")
    op.drop_table("cv_entries")
    op.drop_index(op.f("ix_shoots_owner_id"), table_name="shoots")
    op.drop_index(
        op.f("ix_shoots_end_date"),
        table_name="shoots",
        postgresql_where=sa.text("status = 'published'"),
    )
    op.drop_index(op.f("ix_shoots_cover_file_id"), table_name="shoots")
    op.drop_table("shoots")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("NOT is_read"),
    )
    op.drop_index(
        op.f("ix_notifications_actor_id"),
        table_name="notifications",
        postgresql_where=sa.text("actor_id IS NOT NULL"),
    )
    op.drop_table("notifications")
    op.drop_table("notification_prefs")
    op.drop_index(
        op.f("ix_match_prefs_trades_regions"), table_name="match_prefs", postgresql_using="gin"
    )
    op.drop_table("match_prefs")
    op.drop_index(op.f("ix_manual_projects_user_id"), table_name="manual_projects")
    op.drop_table("manual_projects")
    op.drop_index(op.f("ix_gallery_photos_user_id_sort_index"), table_name="gallery_photos")
    op.drop_index(op.f("ix_gallery_photos_file_id"), table_name="gallery_photos")
    op.drop_table("gallery_photos")
    op.drop_index(op.f("ix_follows_follower_id_created_at_followee_id"), table_name="follows")
    op.drop_index(op.f("ix_follows_followee_id_created_at_follower_id"), table_name="follows")
    op.drop_table("follows")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_users_trades"), table_name="users", postgresql_using="gin")
    op.drop_index(op.f("ix_users_sort_name_id"), table_name="users")
    op.drop_index(op.f("ix_users_search_vector"), table_name="users", postgresql_using="gin")
    op.drop_index(op.f("ix_users_region_sort_name_id"), table_name="users")
    op.drop_index(op.f("ix_users_photo_file_id"), table_name="users")
    op.drop_index(op.f("ix_users_created_at_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_outbox_messages_kind_next_attempt_at"), table_name="outbox_messages")
    op.drop_index(op.f("ix_outbox_messages_actor_id"), table_name="outbox_messages")
    op.drop_index(op.f("ix_outbox_messages_account_id"), table_name="outbox_messages")
    op.drop_table("outbox_messages")
    op.drop_table("mailed_codes")
    op.drop_index(op.f("ix_files_uploader_id_created_at"), table_name="files")
    op.drop_table("files")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_account_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_attempt_counters_expires_at"), table_name="attempt_counters")
    op.drop_table("attempt_counters")
    op.drop_index(
        "ix_accounts_suspended", table_name="accounts", postgresql_where=sa.text("is_suspended")
    )
    op.drop_table("accounts")
