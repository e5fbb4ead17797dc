"""Facilities, their members and their invites."""

from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, ForeignKey, Index, Numeric, case, cast, func
from sqlalchemy.orm import Mapped, mapped_column

from goctom.models.account import User
from goctom.models.base import Base, CreatedAt

# About 1 km. A farm is usually also a home.
FARM_PIN_PRECISION = Decimal("0.01")


class FacilityRole(StrEnum):
    HATCHERY = auto()
    FARM = auto()
    TRANSPORT = auto()
    PLANT = auto()
    AGENCY = auto()


class FacilityStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    SUSPENDED = auto()


def to_public_coordinate(role: str, value: Decimal | None) -> Decimal | None:
    """Round a farm's latitude or longitude exactly as PostgreSQL's round(value, 2) does."""
    if value is None or role != FacilityRole.FARM:
        return value
    # Adding zero turns -0.00 into 0.00.
    return value.quantize(FARM_PIN_PRECISION, ROUND_HALF_UP) + 0


class Facility(Base):
    """A business or an agency. An agency has no district, address or pin."""

    __tablename__ = "facility"
    __table_args__ = (
        Index(None, "status", "search_text", "id"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    role: Mapped[FacilityRole] = mapped_column(index=True)
    district: Mapped[str | None]
    address_text: Mapped[str | None]
    lat: Mapped[Decimal | None] = mapped_column(Numeric(9, 6))
    lng: Mapped[Decimal | None] = mapped_column(Numeric(9, 6))
    status: Mapped[FacilityStatus] = mapped_column(default=FacilityStatus.PENDING)
    status_reason: Mapped[str | None]
    owner_user_id: Mapped[str] = mapped_column(ForeignKey(User.id))
    created_at: Mapped[CreatedAt]
    # Set when the last member deletes their account. Traces still name the facility.
    closed_at: Mapped[datetime | None]
    # Folded with fold_text: the name, code and district together, and the district alone.
    search_text: Mapped[str]
    search_district: Mapped[str] = mapped_column(index=True)

    @property
    def public_lat(self) -> Decimal | None:
        return to_public_coordinate(self.role, self.lat)

    @property
    def public_lng(self) -> Decimal | None:
        return to_public_coordinate(self.role, self.lng)


def select_public_coordinate(column_name: str) -> ColumnElement[Decimal]:
    """Return `to_public_coordinate` of the column `lat` or `lng` as an SQL expression."""
    role, column = Facility.__table__.c["role", column_name]
    rounded = func.round(column, -FARM_PIN_PRECISION.adjusted())
    return cast(case((role == FacilityRole.FARM, rounded), else_=column), column.type)


class Membership(Base):
    """A user belongs to at most one facility."""

    __tablename__ = "membership"

    user_id: Mapped[str] = mapped_column(ForeignKey(User.id), primary_key=True)
    facility_id: Mapped[UUID] = mapped_column(ForeignKey(Facility.id), index=True)
    is_owner: Mapped[bool]
    joined_at: Mapped[CreatedAt]


class Invite(Base):
    __tablename__ = "invite"

    code: Mapped[str] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID] = mapped_column(ForeignKey(Facility.id), index=True)
    expires_at: Mapped[datetime]
    used_by: Mapped[str | None] = mapped_column(ForeignKey(User.id))
