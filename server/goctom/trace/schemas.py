"""Public replies. A value is null when the event that sealed it fails verification."""

from datetime import date, datetime
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from goctom.core.fields import DecimalNumber
from goctom.core.schemas import ApiModel
from goctom.models.ledger import EventAction, EventType
from goctom.models.product_lot import ProductForm
from goctom.models.record import RecordKind, Species
from goctom.models.seed_batch import SeedTestResult
from goctom.records.verification.schemas import Badge, FailureReason, FieldDifference

SubjectKind = RecordKind | Literal["handover", "facility"]


class Stage(StrEnum):
    """The business roles, in chain order."""

    HATCHERY = auto()
    FARM = auto()
    TRANSPORT = auto()
    PLANT = auto()


class TracePhoto(ApiModel):
    id: UUID
    uri: str


class TraceProduct(ApiModel):
    trace_code: str
    product_type: str | None = None
    product_form: ProductForm | None = None
    species: Species | None = None
    net_kg: DecimalNumber | None = None
    processed_on: date | None = None
    packed_on: date | None = None
    expires_on: date | None = None
    is_expired: bool
    plant_id: UUID | None
    plant_name: str | None
    photos: list[TracePhoto]


class TraceRecall(ApiModel):
    reason: str
    recalled_at: datetime
    recalled_by: Literal["agency", "plant"]


class MangroveCover(ApiModel):
    """As declared by the farms at stocking. The average is weighted by pond area."""

    min_pct: DecimalNumber
    max_pct: DecimalNumber
    average_pct: DecimalNumber


class StageSummary(ApiModel):
    """Besides its dates, each stage sets only its own fields."""

    started_on: date | None = None
    ended_on: date | None = None
    test_result: SeedTestResult | None = None
    harvest_count: int = 0
    harvest_kg: DecimalNumber | None = None
    trip_count: int = 0
    trip_minutes: int | None = None
    min_temp_c: DecimalNumber | None = None
    max_temp_c: DecimalNumber | None = None
    lots_without_trip_count: int = 0


class TraceStage(StageSummary):
    stage: Stage
    badge: Badge
    event_count: int
    correction_count: int
    facility_count: int
    facility_names: list[str]
    districts: list[str]


class TraceSite(ApiModel):
    id: UUID
    code: str
    name: str
    role: Stage
    district: str
    lat: float
    lng: float
    badge: Badge


class TraceLeg(ApiModel):
    from_site_id: UUID
    to_site_id: UUID


class TraceFailure(ApiModel):
    """`differences` omits private fields. A deleted event has only `reason` and `eventSeq`."""

    reason: FailureReason
    stage: Stage | None = None
    kind: SubjectKind | None = None
    label: str | None = None
    facility_id: UUID | None = None
    facility_name: str | None = None
    event_id: UUID | None = None
    event_seq: int | None
    differences: list[FieldDifference]


class Trace(ApiModel):
    badge: Badge
    failing_event_id: UUID | None
    failure_count: int
    failures: list[TraceFailure]
    event_count: int
    share_url: str
    product: TraceProduct
    recall: TraceRecall | None
    certificate_schemes: list[str]
    mangrove_cover: MangroveCover | None
    stages: list[TraceStage]
    sites: list[TraceSite]
    legs: list[TraceLeg]


class TraceField(ApiModel):
    field: str
    value: str


class TraceEvent(ApiModel):
    """`type` and `action` are null, and `fields` is empty, when the event itself was altered."""

    seq: int
    id: UUID
    hash: str
    type: EventType | None
    action: EventAction | None
    kind: SubjectKind | None
    label: str | None
    stage: Stage | None
    facility_id: UUID | None
    facility_name: str | None
    created_at: datetime | None
    badge: Badge
    fields: list[TraceField]


class FacilityProduct(ApiModel):
    trace_code: str
    product_type: str
    product_form: ProductForm
    packed_on: date
    expires_on: date
    is_recalled: bool
