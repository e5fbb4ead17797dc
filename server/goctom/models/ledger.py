"""The append-only event table and its vocabulary."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index, Text, text
from sqlalchemy.dialects.postgresql import TIMESTAMP
from sqlalchemy.orm import Mapped, mapped_column

from goctom.models.base import Base

# A query must repeat these verbatim to use the indexes on `payload`. A regular expression,
# unlike a cast to json, also accepts a payload that was tampered with.
SEALED_TRACE_CODE_SQL = """"substring"(payload, '"traceCode":"([0-9A-Z]{10})"')"""
IS_PRODUCT_EVENT_SQL = "subject_type = 'product_lot'"
# The first key that matches is a pond log's cycleId, a trip's lotId or a handover's subjectId.
SEALED_PARENT_ID_SQL = """"substring"(payload, '"[a-z]+Id":"([^"]+)"')"""
IS_CHILD_EVENT_SQL = (
    "subject_type IN ('pond_log', 'trip', 'handover') AND action IN ('commit', 'send')"
)


class EventType(StrEnum):
    SEAL = "seal"
    CORRECTION = "correction"
    HANDOVER = "handover"
    ACCEPT = "accept"
    INSPECTION = "inspection"


class EventAction(StrEnum):
    COMMIT = "commit"
    ARRIVE = "arrive"
    CLOSE = "close"
    RELEASE = "release"
    DISPATCH = "dispatch"
    RECALL = "recall"
    CORRECT = "correct"
    SEND = "send"
    REJECT = "reject"
    CANCEL = "cancel"
    ACCEPT = "accept"
    APPROVE = "approve"
    SUSPEND = "suspend"
    NOTE = "note"
    CERTIFY = "certify"
    LIFT_RECALL = "lift_recall"


class SubjectType(StrEnum):
    """The table that holds an event's subject."""

    FACILITY = "facility"
    SEED_BATCH = "seed_batch"
    FARM_CYCLE = "farm_cycle"
    POND_LOG = "pond_log"
    LOT = "lot"
    TRIP = "trip"
    PRODUCT_LOT = "product_lot"
    HANDOVER = "handover"


class LedgerEvent(Base):
    """One sealed event. It has no foreign keys, so that it outlives any row that it describes."""

    __tablename__ = "ledger_event"
    __table_args__ = (
        Index("ix_ledger_event_subject_id_seq", "subject_id", "seq"),
        Index("ix_ledger_event_facility_id_seq", "facility_id", "seq"),
        Index(
            "ix_ledger_event_trace_code",
            text(SEALED_TRACE_CODE_SQL),
            postgresql_where=text(IS_PRODUCT_EVENT_SQL),
        ),
        Index(
            "ix_ledger_event_parent_id",
            text(SEALED_PARENT_ID_SQL),
            postgresql_where=text(IS_CHILD_EVENT_SQL),
        ),
    )

    seq: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    id: Mapped[UUID] = mapped_column(unique=True)
    facility_id: Mapped[UUID]
    actor_user_id: Mapped[str] = mapped_column(Text)
    subject_type: Mapped[str] = mapped_column(Text)
    subject_id: Mapped[UUID]
    type: Mapped[str] = mapped_column(Text)
    action: Mapped[str] = mapped_column(Text)
    # Text, because jsonb does not preserve the hashed bytes.
    payload: Mapped[str] = mapped_column(Text)
    payload_hash: Mapped[str] = mapped_column(Text)
    prev_hash: Mapped[str] = mapped_column(Text, unique=True)
    hash: Mapped[str] = mapped_column(Text)
    signature: Mapped[str] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(TIMESTAMP(timezone=True, precision=3))
    ref_event_id: Mapped[UUID | None]
