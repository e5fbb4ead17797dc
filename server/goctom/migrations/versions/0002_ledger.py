"""Create the ledger table and its chain lock."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import TIMESTAMP

revision = "0002"
down_revision = "0001"

# Under READ COMMITTED each statement of a volatile function takes a new snapshot, so the head is
# read after the lock is granted, in the same round trip. The lock key is the table's OID.
CREATE_LOCK_FUNCTION = """
CREATE FUNCTION lock_ledger_head() RETURNS TABLE (seq bigint, hash text)
LANGUAGE plpgsql VOLATILE AS $$
BEGIN
    PERFORM pg_advisory_xact_lock('ledger_event'::regclass::bigint);
    RETURN QUERY SELECT event.seq, event.hash FROM ledger_event AS event
        ORDER BY event.seq DESC LIMIT 1;
END
$$
"""


def upgrade() -> None:
    op.create_table(
        "ledger_event",
        sa.Column("seq", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("id", sa.Uuid, nullable=False, unique=True),
        sa.Column("facility_id", sa.Uuid, nullable=False),
        sa.Column("actor_user_id", sa.Text, nullable=False),
        sa.Column("subject_type", sa.Text, nullable=False),
        sa.Column("subject_id", sa.Uuid, nullable=False),
        sa.Column("type", sa.Text, nullable=False),
        sa.Column("action", sa.Text, nullable=False),
        sa.Column("payload", sa.Text, nullable=False),
        sa.Column("payload_hash", sa.Text, nullable=False),
        sa.Column("prev_hash", sa.Text, nullable=False, unique=True),
        sa.Column("hash", sa.Text, nullable=False),
        sa.Column("signature", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP(timezone=True, precision=3), nullable=False),
        sa.Column("ref_event_id", sa.Uuid),
    )
    op.create_index("ix_ledger_event_subject_id_seq", "ledger_event", ["subject_id", "seq"])
    op.create_index("ix_ledger_event_facility_id_seq", "ledger_event", ["facility_id", "seq"])
    op.execute(CREATE_LOCK_FUNCTION)
