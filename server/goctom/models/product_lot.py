"""Finished products and their dispatch to buyers."""

from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from goctom.models.base import Base
from goctom.models.lot import LotInput, map_inputs
from goctom.models.record import (
    KILOGRAMS,
    Record,
    RecordKind,
    RecordStatus,
    Species,
    map_author_column,
    map_id_column,
    map_kind,
    map_status_column,
)


class ProductForm(StrEnum):
    WHOLE = auto()
    HEADLESS = auto()
    PEELED = auto()


class ProductLot(Record):
    __tablename__ = "product_lot"
    __table_args__ = (
        Index("ix_product_lot_plant_status_packed_on", "plant_facility_id", "status", "packed_on"),
    )
    __mapper_args__ = map_kind(RecordKind.PRODUCT_LOT)

    id: Mapped[UUID] = map_id_column()
    facility_id: Mapped[UUID] = map_author_column("plant_facility_id")
    status: Mapped[RecordStatus] = map_status_column()
    trace_code: Mapped[str] = mapped_column(unique=True)
    species: Mapped[Species]
    product_type: Mapped[str]
    product_form: Mapped[ProductForm]
    net_kg: Mapped[Decimal] = mapped_column(KILOGRAMS)
    processed_on: Mapped[date | None]
    process_note: Mapped[str | None]
    packed_on: Mapped[date]
    expires_on: Mapped[date]

    inputs: Mapped[list[LotInput]] = map_inputs("ProductLot")

    @property
    def source_ids(self) -> list[UUID]:
        return [lot_input.lot_id for lot_input in self.inputs]


class Dispatch(Base):
    __tablename__ = "dispatch"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    product_lot_id: Mapped[UUID] = mapped_column(ForeignKey("product_lot.id"), index=True)
    buyer_name: Mapped[str]
    dispatched_on: Mapped[date]
    weight_kg: Mapped[Decimal] = mapped_column(KILOGRAMS)
    document_number: Mapped[str | None]
