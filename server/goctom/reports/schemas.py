from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from goctom.core.fields import DecimalNumber
from goctom.core.schemas import ApiModel
from goctom.facilities.schemas import FacilitySummary


class FlagKind(StrEnum):
    POND_YIELD = auto()
    PROCESSING_YIELD = auto()
    TRIP_TEMPERATURE = auto()
    SHORTFALL = auto()
    TEST_RESULT_REVERSED = auto()


class Flag(ApiModel):
    """`value` and `threshold` are in kg/ha, % or °C by `kind`, and null for a test result."""

    kind: FlagKind
    # The pond, product lot, trip, handover or seed batch. It has at most one flag.
    subject_id: UUID
    record_id: UUID
    label: str
    flagged_on: date
    value: DecimalNumber | None
    threshold: DecimalNumber | None
    facility: FacilitySummary


class Material(StrEnum):
    SEED = auto()
    RAW_SHRIMP = auto()
    PRODUCT = auto()


class MaterialBalance(ApiModel):
    """opening + received + produced - used - sent - lost = closing, in post-larvae or kg."""

    material: Material
    opening: DecimalNumber
    received: DecimalNumber
    produced: DecimalNumber
    used: DecimalNumber
    sent: DecimalNumber
    lost: DecimalNumber
    closing: DecimalNumber


class MassBalance(ApiModel):
    facility: FacilitySummary
    start_date: date
    end_date: date
    materials: list[MaterialBalance]


class ExportFormat(StrEnum):
    EPCIS = auto()
    XLSX = auto()
