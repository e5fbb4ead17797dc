"""A farm's ponds."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from goctom.models.base import Base
from goctom.models.facility import Facility


class Pond(Base):
    __tablename__ = "pond"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID] = mapped_column(ForeignKey(Facility.id), index=True)
    name: Mapped[str]
    area_m2: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    lat: Mapped[Decimal] = mapped_column(Numeric(9, 6))
    lng: Mapped[Decimal] = mapped_column(Numeric(9, 6))
    mangrove_cover_pct: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
