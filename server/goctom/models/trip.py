"""The carriage of one lot."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, text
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


class Trip(Record):
    __tablename__ = "trip"
    __table_args__ = (
        Index("ix_trip_transporter_facility_id_status", "transporter_facility_id", "status"),
        Index("ix_trip_date", text("(timezone('Asia/Ho_Chi_Minh', depart_at)::date)"), "id"),
    )
    __mapper_args__ = map_kind(RecordKind.TRIP)

    id: Mapped[UUID] = map_id_column()
    facility_id: Mapped[UUID] = map_author_column("transporter_facility_id")
    status: Mapped[RecordStatus] = map_status_column()
    lot_id: Mapped[UUID] = mapped_column(ForeignKey("lot.id"), index=True)
    vehicle_plate: Mapped[str]
    depart_at: Mapped[datetime]
    arrive_at: Mapped[datetime | None]
    temp_c: Mapped[Decimal | None] = mapped_column(Numeric(3, 1))

    @property
    def source_ids(self) -> list[UUID]:
        return [self.lot_id]
