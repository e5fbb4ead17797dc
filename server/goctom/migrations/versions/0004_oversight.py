"""Store audit results, and index sealed trace codes and parent ids."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "audit_run",
        sa.Column("id", sa.Integer, sa.Identity(), primary_key=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("report", JSONB, nullable=False),
    )
    op.create_index(
        "ix_ledger_event_trace_code",
        "ledger_event",
        [sa.text("""substring(payload, '"traceCode":"([0-9A-Z]{10})"')""")],
        postgresql_where=sa.text("subject_type = 'product_lot'"),
    )
    op.create_index(
        "ix_ledger_event_parent_id",
        "ledger_event",
        [sa.text("""substring(payload, '"[a-z]+Id":"([^"]+)"')""")],
        postgresql_where=sa.text(
            "subject_type IN ('pond_log', 'trip', 'handover') AND action IN ('commit', 'send')"
        ),
    )
