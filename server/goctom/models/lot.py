"""Lots of raw shrimp, and the weights that other records take from them."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from goctom.models.base import Base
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


class LotInput(Base):
    """The weight that a buyer lot or product lot, `record_id`, takes from the lot `lot_id`."""

    __tablename__ = "lot_input"

    record_id: Mapped[UUID] = mapped_column(ForeignKey("record.id"), primary_key=True)
    lot_id: Mapped[UUID] = mapped_column(ForeignKey("lot.id"), primary_key=True, index=True)
    # The position in the draft's `inputs`, by which field errors address this row.
    input_index: Mapped[int] = mapped_column(server_default="0")
    weight_kg: Mapped[Decimal] = mapped_column(KILOGRAMS)
    # The facility whose balance the weight came from. NULL in a draft, which uses nothing.
    used_by_facility_id: Mapped[UUID | None] = mapped_column(ForeignKey("facility.id"))


def map_inputs(class_name: str) -> Mapped[list[LotInput]]:
    """Map the `lot_input` rows of the record class `class_name`."""
    return relationship(
        primaryjoin=f"{class_name}.id == foreign(LotInput.record_id)",
        order_by=LotInput.input_index,
        cascade="all, delete-orphan",
        overlaps="inputs",
        lazy="raise",
    )


class Lot(Record):
    __tablename__ = "lot"
    __table_args__ = (
        Index("ix_lot_holder_facility_id_status", "holder_facility_id", "status"),
        Index("ix_lot_facility_id", "facility_id"),
        Index(
            "ix_lot_source_cycle_ids",
            "source_cycle_ids",
            postgresql_using="gin",
            # Every lookup would otherwise scan the index's pending list.
            postgresql_with={"fastupdate": "off"},
        ),
    )
    __mapper_args__ = {"polymorphic_abstract": True}  # noqa: RUF012

    id: Mapped[UUID] = map_id_column()
    facility_id: Mapped[UUID] = map_author_column()
    status: Mapped[RecordStatus] = map_status_column()
    holder_facility_id: Mapped[UUID] = mapped_column(ForeignKey("facility.id"))
    # NULL in a draft.
    code: Mapped[str | None] = mapped_column(unique=True)
    species: Mapped[Species]
    source_cycle_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    weight_kg: Mapped[Decimal] = mapped_column(KILOGRAMS)
    size_count: Mapped[int | None]
    # NULL in a buyer lot.
    harvested_on: Mapped[date | None]


class HarvestLot(Lot):
    __mapper_args__ = map_kind(RecordKind.HARVEST_LOT)

    @property
    def source_ids(self) -> list[UUID]:
        return self.source_cycle_ids


class BuyerLot(Lot):
    __mapper_args__ = map_kind(RecordKind.BUYER_LOT)

    inputs: Mapped[list[LotInput]] = map_inputs("BuyerLot")

    @property
    def source_ids(self) -> list[UUID]:
        return [lot_input.lot_id for lot_input in self.inputs]


class LotCodeCounter(Base):
    """The last number issued for each lot code prefix."""

    __tablename__ = "lot_code_counter"

    prefix: Mapped[str] = mapped_column(primary_key=True)
    last_number: Mapped[int]
