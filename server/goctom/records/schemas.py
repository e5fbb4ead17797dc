"""Requests and replies of the operations on one record."""

import datetime
from typing import Annotated, Any
from uuid import UUID, uuid4

from pydantic import ConfigDict, Field

from goctom.core.fields import (
    CalendarDate,
    Count,
    DecimalNumber,
    Name,
    OptionalName,
    RequiredNote,
    Timestamp,
    WeightKg,
)
from goctom.core.schemas import ApiModel, RequestModel
from goctom.models.product_lot import ProductForm
from goctom.models.record import RecordKind, RecordStatus, Species
from goctom.models.seed_batch import SeedTestResult
from goctom.photos.schemas import PhotoReply
from goctom.records.draft_schemas import Temperature


class CommitRequest(RequestModel):
    version: Count | None = None


class ArrivalRequest(RequestModel):
    arrive_at: Timestamp
    temp_c: Temperature | None = None


class CorrectionRequest(RequestModel):
    reason: RequiredNote
    changes: Annotated[dict[Name, Any], Field(description="New values by draft field name")]


class DispatchRequest(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    buyer_name: Name
    dispatched_on: CalendarDate
    weight_kg: WeightKg
    document_number: OptionalName = None


class DispatchReply(ApiModel):
    id: UUID
    product_lot_id: UUID
    buyer_name: str
    dispatched_on: datetime.date
    weight_kg: DecimalNumber
    document_number: str | None


class InputReply(ApiModel):
    lot_id: UUID
    weight_kg: DecimalNumber


class RecordReply(ApiModel):
    """A record of any kind. The fields of the other kinds are absent.

    No field repeats its input limits, so that a tampered value is shown rather than refused.
    """

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    id: UUID
    kind: RecordKind
    status: RecordStatus
    version: int
    facility_id: UUID
    created_at: datetime.datetime
    photos: list[PhotoReply]
    hash: str | None
    sealed_at: datetime.datetime | None
    species: Species | None = None
    # seed_batch
    batch_code: str | None = None
    broodstock_origin: str | None = None
    quantity: int | None = None
    produced_on: datetime.date | None = None
    test_result: SeedTestResult | None = None
    # farm_cycle
    pond_id: UUID | None = None
    seed_batch_id: UUID | None = None
    stocked_on: datetime.date | None = None
    stocked_qty: int | None = None
    pond_name: str | None = None
    pond_area_m2: DecimalNumber | None = None
    mangrove_cover_pct: DecimalNumber | None = None
    # pond_log
    cycle_id: UUID | None = None
    date: datetime.date | None = None
    salinity_ppt: DecimalNumber | None = None
    water_level_cm: DecimalNumber | None = None
    mortality_pct: DecimalNumber | None = None
    note: str | None = None
    # harvest_lot and buyer_lot
    code: str | None = None
    holder_facility_id: UUID | None = None
    source_cycle_ids: list[UUID] | None = None
    harvested_on: datetime.date | None = None
    weight_kg: DecimalNumber | None = None
    size_count: int | None = None
    # buyer_lot and product_lot
    inputs: list[InputReply] | None = None
    source_lot_ids: list[UUID] | None = None
    # trip
    lot_id: UUID | None = None
    transporter_facility_id: UUID | None = None
    vehicle_plate: str | None = None
    depart_at: datetime.datetime | None = None
    arrive_at: datetime.datetime | None = None
    temp_c: DecimalNumber | None = None
    # product_lot
    trace_code: str | None = None
    plant_facility_id: UUID | None = None
    product_type: str | None = None
    product_form: ProductForm | None = None
    net_kg: DecimalNumber | None = None
    processed_on: datetime.date | None = None
    process_note: str | None = None
    packed_on: datetime.date | None = None
    expires_on: datetime.date | None = None
