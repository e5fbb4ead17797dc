"""One stocking of a pond."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from goctom.models.record import (
    Record,
    RecordKind,
    RecordStatus,
    map_author_column,
    map_id_column,
    map_kind,
    map_status_column,
)


class FarmCycle(Record):
    __tablename__ = "farm_cycle"
    __table_args__ = (
        Index("ix_farm_cycle_seed_batch_id_facility_id", "seed_batch_id", "facility_id"),
        Index("ix_farm_cycle_facility_id", "facility_id"),
    )
    __mapper_args__ = map_kind(RecordKind.FARM_CYCLE)

    id: Mapped[UUID] = map_id_column()
    facility_id: Mapped[UUID] = map_author_column()
    status: Mapped[RecordStatus] = map_status_column()
    pond_id: Mapped[UUID] = mapped_column(ForeignKey("pond.id"), index=True)
    seed_batch_id: Mapped[UUID] = mapped_column(ForeignKey("seed_batch.id"))
    stocked_on: Mapped[date]
    stocked_qty: Mapped[int]
    # The pond as it was when the stocking was sealed. The pond itself stays editable.
    pond_name: Mapped[str]
    pond_area_m2: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    mangrove_cover_pct: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))

    @property
    def source_ids(self) -> list[UUID]:
        return [self.seed_batch_id]
