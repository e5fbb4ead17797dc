"""The base table of all record kinds, and the vocabulary that they share."""

from datetime import date
from enum import StrEnum, auto
from typing import Any, ClassVar, TypeVar
from uuid import UUID

from sqlalchemy import Column, ForeignKey, Index, Numeric, Table
from sqlalchemy.orm import Mapped, column_property, mapped_column

from goctom.models.base import Base, CreatedAt

KILOGRAMS = Numeric(13, 3)


class RecordKind(StrEnum):
    SEED_BATCH = auto()
    FARM_CYCLE = auto()
    POND_LOG = auto()
    HARVEST_LOT = auto()
    BUYER_LOT = auto()
    TRIP = auto()
    PRODUCT_LOT = auto()


class RecordStatus(StrEnum):
    DRAFT = auto()
    ARCHIVED = auto()
    SEALED = auto()
    HANDED_OVER = auto()
    CLOSED = auto()
    GROWING = auto()
    HARVESTED = auto()
    IN_TRANSIT = auto()
    RECEIVED = auto()
    PROCESSED = auto()
    ARRIVED = auto()
    RELEASED = auto()


class Species(StrEnum):
    BLACK_TIGER = auto()
    WHITELEG = auto()


UNSEALED_STATUSES = (RecordStatus.DRAFT, RecordStatus.ARCHIVED)
LOT_KINDS = (RecordKind.HARVEST_LOT, RecordKind.BUYER_LOT)
# The kinds that stand for shrimp, as opposed to observations of it.
STOCK_KINDS = (RecordKind.SEED_BATCH, RecordKind.FARM_CYCLE, *LOT_KINDS, RecordKind.PRODUCT_LOT)


class Record(Base):
    """Maps an id to its kind, and is the row that writers lock and that lists sort and filter.

    Sealed values live in the table of each kind, which is all that traces and balances read.
    """

    __tablename__ = "record"
    __table__: ClassVar[Table]
    __table_args__: Any = (
        Index("ix_record_date_order", "record_date", "created_at", "id"),
        Index("ix_record_kind_date_order", "kind", "record_date", "created_at", "id"),
        Index("ix_record_facility_id_status", "facility_id", "status"),
        Index("ix_record_status", "status"),
        Index(
            "ix_record_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )
    __mapper_args__: Any = {"polymorphic_on": "kind", "polymorphic_abstract": True}  # noqa: RUF012

    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[RecordKind]
    facility_id: Mapped[UUID] = mapped_column(ForeignKey("facility.id"))
    status: Mapped[RecordStatus]
    # The number of times that the draft was saved with new content.
    version: Mapped[int]
    record_date: Mapped[date]
    search_text: Mapped[str]
    created_at: Mapped[CreatedAt]

    @property
    def is_sealed(self) -> bool:
        return self.status not in UNSEALED_STATUSES

    @property
    def source_ids(self) -> list[UUID]:
        """The ids of the records that this one links to directly."""
        return []


RecordT = TypeVar("RecordT", bound=Record)


class RecordListing(Base):
    """A record in the list of a facility that authored or received it."""

    __tablename__ = "record_listing"
    __table_args__ = (
        Index(
            "ix_record_listing_date_order", "facility_id", "record_date", "created_at", "record_id"
        ),
    )

    record_id: Mapped[UUID] = mapped_column(ForeignKey("record.id"), primary_key=True)
    facility_id: Mapped[UUID] = mapped_column(ForeignKey("facility.id"), primary_key=True)
    record_date: Mapped[date]
    created_at: Mapped[CreatedAt]


def map_kind(kind: RecordKind) -> dict[str, Any]:
    """Return the mapper arguments of the subclass for `kind`."""
    return {"polymorphic_identity": kind}


def map_id_column() -> Mapped[UUID]:
    """Map the primary key of a kind's table."""
    return mapped_column(ForeignKey("record.id"), primary_key=True)


def map_status_column() -> Mapped[RecordStatus]:
    """Map the status column of a kind's table. The attribute also writes `record.status`."""
    column = Column("status", Record.__table__.c.status.type, nullable=False)
    return column_property(column, Record.status)


def map_author_column(name: str = "facility_id") -> Mapped[UUID]:
    """Map the author column of a kind's table. The attribute also writes `record.facility_id`."""
    column = Column[UUID](name, ForeignKey("facility.id"), nullable=False)
    return column_property(column, Record.facility_id)
