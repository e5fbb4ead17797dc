"""Index pond logs, trips and handovers by the record that their first event links them to."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_index(
        "ix_ledger_event_parent_id",
        "ledger_event",
        [sa.text("""substring(payload, '"[a-z]+Id":"([^"]+)"')""")],
        postgresql_where=sa.text(
            "subject_type IN ('pond_log', 'trip', 'handover') AND action IN ('commit', 'send')"
        ),
    )
