"""The transfer of seed or a lot from one facility to the next."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column

from goctom.models.base import Base


class HandoverSubjectType(StrEnum):
    SEED = auto()
    LOT = auto()


class HandoverStatus(StrEnum):
    SENT = auto()
    ACCEPTED = auto()
    REJECTED = auto()
    CANCELLED = auto()


# The statuses in which `sent_qty` is out of the sender's balance.
EFFECTIVE_STATUSES = (HandoverStatus.SENT, HandoverStatus.ACCEPTED)


class Handover(Base):
    __tablename__ = "handover"
    __table_args__ = (
        Index("ix_handover_subject_id_to_facility_id", "subject_id", "to_facility_id"),
        Index("ix_handover_incoming", "to_facility_id", "sent_at", "id"),
        Index("ix_handover_sent", "from_facility_id", "sent_at", "id"),
        Index("ix_handover_to_facility_id_status", "to_facility_id", "status"),
        Index("ix_handover_from_facility_id_decided_at", "from_facility_id", "decided_at"),
        Index(
            "ix_handover_shortfall_date",
            text("(timezone('Asia/Ho_Chi_Minh', decided_at)::date)"),
            "id",
            postgresql_where=text("received_qty < sent_qty"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    subject_type: Mapped[HandoverSubjectType]
    subject_id: Mapped[UUID] = mapped_column(ForeignKey("record.id"))
    from_facility_id: Mapped[UUID] = mapped_column(ForeignKey("facility.id"))
    to_facility_id: Mapped[UUID] = mapped_column(ForeignKey("facility.id"))
    # Post-larvae for seed, kilograms for a lot.
    sent_qty: Mapped[Decimal] = mapped_column(Numeric(13, 3))
    received_qty: Mapped[Decimal | None] = mapped_column(Numeric(13, 3))
    status: Mapped[HandoverStatus]
    reason: Mapped[str | None]
    note: Mapped[str | None]
    sent_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]
