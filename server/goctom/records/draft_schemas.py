"""The fields that a client writes for each record kind."""

from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field

from goctom.core.fields import (
    CalendarDate,
    Count,
    DecimalRange,
    Name,
    OptionalNote,
    Percentage,
    Text,
    Timestamp,
    WeightKg,
    require_json_number,
)
from goctom.core.limits import MAX_PHOTOS_PER_RECORD
from goctom.core.schemas import RequestModel
from goctom.core.text import to_upper_case
from goctom.models.product_lot import ProductForm
from goctom.models.record import RecordKind, Species
from goctom.models.seed_batch import SeedTestResult

MAX_SOURCE_COUNT = 1000

BatchCode = Annotated[str, Text(min_length=1, max_length=40), AfterValidator(to_upper_case)]
VehiclePlate = Annotated[str, Text(min_length=1, max_length=20), AfterValidator(to_upper_case)]
SizeCount = Annotated[int, Field(ge=1, le=1000), BeforeValidator(require_json_number)]
Temperature = Annotated[Decimal, DecimalRange(-30, 40, places=1)]


class InputDraft(RequestModel):
    lot_id: UUID
    weight_kg: WeightKg


InputDrafts = Annotated[list[InputDraft], Field(min_length=1, max_length=MAX_SOURCE_COUNT)]


class Draft(RequestModel):
    kind: RecordKind
    photo_ids: Annotated[list[UUID], Field(max_length=MAX_PHOTOS_PER_RECORD)] | None = None


class SeedBatchDraft(Draft):
    kind: Literal[RecordKind.SEED_BATCH]
    batch_code: BatchCode
    broodstock_origin: Name
    species: Species = Species.BLACK_TIGER
    quantity: Count
    produced_on: CalendarDate
    test_result: SeedTestResult


class FarmCycleDraft(Draft):
    kind: Literal[RecordKind.FARM_CYCLE]
    pond_id: UUID
    seed_batch_id: UUID
    stocked_on: CalendarDate
    stocked_qty: Count


class PondLogDraft(Draft):
    kind: Literal[RecordKind.POND_LOG]
    cycle_id: UUID
    date: CalendarDate
    salinity_ppt: Annotated[Decimal, DecimalRange(0, 45, places=1)]
    water_level_cm: Annotated[Decimal, DecimalRange(0, 1000, places=1)]
    mortality_pct: Percentage
    note: OptionalNote = None


class HarvestLotDraft(Draft):
    kind: Literal[RecordKind.HARVEST_LOT]
    source_cycle_ids: Annotated[
        list[UUID], Field(min_length=1, max_length=MAX_SOURCE_COUNT), AfterValidator(sorted)
    ]
    harvested_on: CalendarDate
    weight_kg: WeightKg
    size_count: SizeCount | None = None


class BuyerLotDraft(Draft):
    kind: Literal[RecordKind.BUYER_LOT]
    inputs: InputDrafts
    weight_kg: WeightKg


class TripDraft(Draft):
    kind: Literal[RecordKind.TRIP]
    lot_id: UUID
    vehicle_plate: VehiclePlate
    depart_at: Timestamp
    arrive_at: Timestamp | None = None
    temp_c: Temperature | None = None


class ProductLotDraft(Draft):
    kind: Literal[RecordKind.PRODUCT_LOT]
    inputs: InputDrafts
    product_type: Name
    product_form: ProductForm = ProductForm.WHOLE
    net_kg: WeightKg
    processed_on: CalendarDate | None = None
    process_note: OptionalNote = None
    packed_on: CalendarDate
    expires_on: CalendarDate


AnyDraft = Annotated[
    SeedBatchDraft
    | FarmCycleDraft
    | PondLogDraft
    | HarvestLotDraft
    | BuyerLotDraft
    | TripDraft
    | ProductLotDraft,
    Field(discriminator="kind"),
]
