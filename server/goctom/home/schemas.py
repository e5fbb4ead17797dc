"""Replies that summarise one facility."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from goctom.core.fields import DecimalNumber
from goctom.core.schemas import ApiModel
from goctom.facilities.schemas import FacilitySummary
from goctom.models.record import RecordKind, RecordStatus, Species
from goctom.models.seed_batch import SeedTestResult
from goctom.records.views.schemas import HandoverReply, RecallReply


class SnapshotReply(ApiModel):
    """`idempotency_keys` identifies the caller's latest operations that the reply includes."""

    idempotency_keys: list[str]


class HomeCounts(ApiModel):
    """A count that does not apply to the facility's role is zero."""

    draft_count: int = 0
    incoming_handover_count: int = 0
    sent_handover_count: int = 0
    active_recall_count: int = 0
    open_batch_count: int = 0
    seed_available_qty: int = 0
    growing_cycle_count: int = 0
    open_lot_count: int = 0
    stock_kg: DecimalNumber = Decimal(0)
    open_trip_count: int = 0
    unreleased_product_count: int = 0
    released_product_count: int = 0
    pending_facility_count: int = 0
    approved_facility_count: int = 0


class HomeEvent(ApiModel):
    id: UUID
    seq: int
    type: str
    action: str
    subject_type: str
    subject_id: UUID
    created_at: datetime
    record_id: UUID | None
    kind: RecordKind | None
    code: str | None
    pond_name: str | None
    counterpart_name: str | None
    amount: DecimalNumber | None
    salinity_ppt: DecimalNumber | None


class HomeReply(SnapshotReply):
    counts: HomeCounts
    inbox: list[HandoverReply]
    recalls: list[RecallReply]
    pending_facilities: list[FacilitySummary]
    events: list[HomeEvent]


class SeedStock(ApiModel):
    batch_code: str
    species: Species
    test_result: SeedTestResult
    produced_on: date
    available_qty: int
    is_recalled: bool


class OpenSeedBatch(SeedStock):
    id: UUID


class SeedBalance(SeedStock):
    seed_batch_id: UUID
    hatchery_name: str


class StockedCycle(ApiModel):
    id: UUID
    pond_id: UUID
    pond_name: str
    seed_batch_id: UUID
    batch_code: str
    species: Species
    stocked_on: date
    stocked_qty: int
    status: RecordStatus
    is_recalled: bool
    is_idle: bool


class HeldLot(ApiModel):
    id: UUID
    kind: RecordKind
    code: str
    status: RecordStatus
    species: Species
    available_kg: DecimalNumber
    harvested_on: date
    earliest_depart_on: date
    earliest_pack_on: date
    facility_name: str
    pond_name: str | None
    is_recalled: bool


class BalancesReply(SnapshotReply):
    seed_batches: list[OpenSeedBatch]
    seed_balances: list[SeedBalance]
    cycles: list[StockedCycle]
    lots: list[HeldLot]
    partners: list[FacilitySummary]
