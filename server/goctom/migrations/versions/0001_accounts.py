"""Accounts, facilities, ponds and photos."""

from datetime import datetime

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    _create_account_tables()
    _create_facility_tables()
    _create_pond_table()
    _create_photo_table()


def _build_creation_time_column(name: str = "created_at") -> sa.Column[datetime]:
    return sa.Column(name, sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now())


def _create_account_tables() -> None:
    op.create_table(
        "user_account",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("email", sa.Text, unique=True),
        sa.Column("display_name", sa.Text, nullable=False),
        sa.Column("locale", sa.String(32), nullable=False),
        _build_creation_time_column(),
    )
    op.create_table(
        "user_session",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Text, sa.ForeignKey("user_account.id"), nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "sign_in_code",
        sa.Column("email", sa.Text, primary_key=True),
        sa.Column("code_hash", sa.Text, nullable=False),
        sa.Column("locale", sa.String(32), nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "idempotency_key",
        sa.Column("user_id", sa.Text, primary_key=True),
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("request_hash", sa.Text, nullable=False),
        sa.Column("reply_json", sa.Text, nullable=False),
        _build_creation_time_column(),
    )
    op.create_index(None, "idempotency_key", ["created_at"])
    op.create_index(None, "idempotency_key", ["user_id", "created_at"])


def _create_facility_tables() -> None:
    op.create_table(
        "facility",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("code", sa.Text, nullable=False, unique=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("role", sa.String(32), nullable=False, index=True),
        sa.Column("district", sa.Text),
        sa.Column("address_text", sa.Text),
        sa.Column("lat", sa.Numeric(9, 6)),
        sa.Column("lng", sa.Numeric(9, 6)),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("status_reason", sa.Text),
        sa.Column("owner_user_id", sa.Text, sa.ForeignKey("user_account.id"), nullable=False),
        _build_creation_time_column(),
        sa.Column("closed_at", sa.DateTime(timezone=True)),
        sa.Column("search_text", sa.Text, nullable=False),
        sa.Column("search_district", sa.Text, nullable=False, index=True),
    )
    op.create_index(None, "facility", ["status", "search_text", "id"])
    op.create_index(
        None,
        "facility",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "membership",
        sa.Column("user_id", sa.Text, sa.ForeignKey("user_account.id"), primary_key=True),
        sa.Column("facility_id", sa.Uuid, sa.ForeignKey("facility.id"), nullable=False, index=True),
        sa.Column("is_owner", sa.Boolean, nullable=False),
        _build_creation_time_column("joined_at"),
    )
    op.create_table(
        "invite",
        sa.Column("code", sa.Text, primary_key=True),
        sa.Column("facility_id", sa.Uuid, sa.ForeignKey("facility.id"), nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_by", sa.Text, sa.ForeignKey("user_account.id")),
    )


def _create_pond_table() -> None:
    op.create_table(
        "pond",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("facility_id", sa.Uuid, sa.ForeignKey("facility.id"), nullable=False, index=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("area_m2", sa.Numeric(12, 2), nullable=False),
        sa.Column("lat", sa.Numeric(9, 6), nullable=False),
        sa.Column("lng", sa.Numeric(9, 6), nullable=False),
        sa.Column("mangrove_cover_pct", sa.Numeric(5, 2)),
    )


def _create_photo_table() -> None:
    op.create_table(
        "photo",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("facility_id", sa.Uuid, sa.ForeignKey("facility.id"), nullable=False),
        sa.Column("subject_id", sa.Uuid, nullable=False),
        sa.Column("sha256", sa.Text, nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        _build_creation_time_column(),
        sa.UniqueConstraint("subject_id", "facility_id", "sha256"),
    )
    op.create_table(
        "removed_photo",
        sa.Column("sha256", sa.Text, primary_key=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=False),
    )
