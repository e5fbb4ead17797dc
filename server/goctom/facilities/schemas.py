from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field

from goctom.core.fields import (
    DecimalNumber,
    DecimalRange,
    Latitude,
    Longitude,
    Name,
    Note,
    Percentage,
    Text,
)
from goctom.core.schemas import ApiModel, RequestModel
from goctom.models.account import Locale
from goctom.models.facility import FacilityRole, FacilityStatus

MAX_POND_AREA_M2 = 100_000_000

FacilityCode = Annotated[
    str,
    Field(min_length=6, max_length=12, pattern=r"^[A-Z0-9]+$"),
    BeforeValidator(lambda code: code.strip().upper() if isinstance(code, str) else code),
]
Address = Annotated[str, Text(min_length=1, max_length=500)]
PondArea = Annotated[Decimal, DecimalRange(0, MAX_POND_AREA_M2, places=2, exclusive_minimum=True)]


class BusinessRegistration(RequestModel):
    role: Literal[
        FacilityRole.HATCHERY, FacilityRole.FARM, FacilityRole.TRANSPORT, FacilityRole.PLANT
    ]
    name: Name
    code: FacilityCode
    district: Name
    address_text: Address
    lat: Latitude
    lng: Longitude


class AgencyRegistration(RequestModel):
    role: Literal[FacilityRole.AGENCY]
    name: Name


FacilityRegistration = Annotated[
    BusinessRegistration | AgencyRegistration, Field(discriminator="role")
]


class FacilityUpdate(RequestModel):
    """Omitted fields keep their values. `reason` is required to change a sealed profile."""

    name: Name | None = None
    district: Name | None = None
    address_text: Address | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    reason: Note | None = None


class FacilitySummary(ApiModel):
    id: UUID
    code: str
    name: str
    role: FacilityRole
    district: str | None
    status: FacilityStatus


class FacilityReply(FacilitySummary):
    """Only members and inspectors get `statusReason`, and a farm's address and exact pin."""

    address_text: str | None
    lat: DecimalNumber | None
    lng: DecimalNumber | None
    status_reason: str | None
    created_at: datetime


class FacilityPin(ApiModel):
    id: UUID
    name: str
    role: FacilityRole
    district: str | None
    status: FacilityStatus
    lat: float
    lng: float


class FacilityPins(ApiModel):
    items: list[FacilityPin]


class MembershipReply(ApiModel):
    user_id: str
    facility_id: UUID
    is_owner: bool
    joined_at: datetime


class MemberReply(ApiModel):
    user_id: str
    display_name: str
    email: str
    is_owner: bool
    joined_at: datetime


class InviteReply(ApiModel):
    code: str
    expires_at: datetime


class AccountUpdate(RequestModel):
    display_name: Name | None = None
    locale: Locale | None = None


class AccountReply(ApiModel):
    id: str
    email: str | None
    display_name: str
    locale: Locale
    created_at: datetime
    membership: MembershipReply | None
    facility: FacilityReply | None


class PondRequest(RequestModel):
    name: Name
    area_m2: PondArea
    lat: Latitude
    lng: Longitude
    mangrove_cover_pct: Percentage | None = None


class PondReply(ApiModel):
    id: UUID
    facility_id: UUID
    name: str
    area_m2: DecimalNumber
    lat: DecimalNumber
    lng: DecimalNumber
    mangrove_cover_pct: DecimalNumber | None
