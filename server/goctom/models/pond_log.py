"""A dated observation of a stocked pond."""

import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric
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


class PondLog(Record):
    __tablename__ = "pond_log"
    __mapper_args__ = map_kind(RecordKind.POND_LOG)

    id: Mapped[UUID] = map_id_column()
    facility_id: Mapped[UUID] = map_author_column()
    status: Mapped[RecordStatus] = map_status_column()
    cycle_id: Mapped[UUID] = mapped_column(ForeignKey("farm_cycle.id"), index=True)
    date: Mapped[datetime.date]
    salinity_ppt: Mapped[Decimal] = mapped_column(Numeric(3, 1))
    water_level_cm: Mapped[Decimal] = mapped_column(Numeric(5, 1))
    mortality_pct: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    note: Mapped[str | None]

    @property
    def source_ids(self) -> list[UUID]:
        return [self.cycle_id]
