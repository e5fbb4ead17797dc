"""Replies that show records with their facilities, handovers, events and descendants."""

import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from goctom.core.fields import DecimalNumber
from goctom.core.pagination import Page
from goctom.core.schemas import ApiModel
from goctom.facilities.schemas import FacilitySummary
from goctom.models.handover import HandoverStatus, HandoverSubjectType
from goctom.models.record import RecordKind, RecordStatus, Species
from goctom.models.seed_batch import SeedTestResult
from goctom.records.schemas import DispatchReply, RecordReply
from goctom.records.verification.schemas import Badge, VerificationFailure


class RecordSort(StrEnum):
    NEWEST = auto()
    OLDEST = auto()


class RecordAction(StrEnum):
    EDIT = auto()
    COMMIT = auto()
    ARCHIVE = auto()
    CORRECT = auto()
    HAND_OVER = auto()
    CLOSE = auto()
    STOCK = auto()
    ADD_POND_LOG = auto()
    ADD_HARVEST = auto()
    ADD_TRIP = auto()
    MERGE = auto()
    PROCESS = auto()
    ARRIVE = auto()
    RELEASE = auto()
    PRINT_LABELS = auto()
    DISPATCH = auto()
    EXPORT = auto()
    TRACE_FORWARD = auto()
    RECALL = auto()
    ADD_NOTE = auto()


class RecallStatus(StrEnum):
    ACTIVE = auto()
    LIFTED = auto()


class HandoverSubject(ApiModel):
    kind: RecordKind
    code: str | None
    species: Species | None
    record_date: datetime.date
    test_result: SeedTestResult | None
    farm_count: int | None
    temp_c: DecimalNumber | None
    is_recalled: bool


class HandoverReply(ApiModel):
    id: UUID
    subject_type: HandoverSubjectType
    subject_id: UUID
    from_facility_id: UUID
    to_facility_id: UUID
    sent_qty: DecimalNumber
    received_qty: DecimalNumber | None
    status: HandoverStatus
    reason: str | None
    note: str | None
    sent_at: datetime.datetime
    decided_at: datetime.datetime | None
    from_facility: FacilitySummary
    to_facility: FacilitySummary
    subject: HandoverSubject


class RecallReply(ApiModel):
    id: UUID
    record_id: UUID
    record_kind: RecordKind
    record_code: str | None
    reason: str
    status: RecallStatus
    recalled_at: datetime.datetime
    facility: FacilitySummary
    lifted_at: datetime.datetime | None
    lift_reason: str | None


class RecordRow(RecordReply):
    """A record as a list shows it to the caller."""

    record_date: datetime.date
    amount: DecimalNumber | None
    available_qty: DecimalNumber | None
    harvest_kg: DecimalNumber | None = None
    is_recalled: bool
    facility: FacilitySummary
    counterpart: FacilitySummary | None


class RecordEvent(ApiModel):
    id: UUID
    seq: int
    type: str
    action: str
    subject_type: str
    hash: str
    created_at: datetime.datetime
    ref_event_id: UUID | None
    facility_id: UUID
    facility_name: str | None
    actor_name: str | None
    data: dict[str, Any]


class RecordSource(ApiModel):
    id: UUID
    kind: RecordKind
    code: str | None
    pond_name: str | None
    record_date: datetime.date
    facility_name: str
    weight_kg: DecimalNumber | None


class RecordDetail(RecordRow):
    badge: Badge | None
    failures: list[VerificationFailure]
    holder: FacilitySummary | None
    trace_url: str | None
    events: list[RecordEvent]
    handovers: list[HandoverReply]
    sources: list[RecordSource]
    dispatches: list[DispatchReply]
    recalls: list[RecallReply]
    actions: list[RecordAction]


class Descendant(ApiModel):
    id: UUID
    kind: RecordKind
    status: RecordStatus
    code: str | None
    product_type: str | None
    pond_name: str | None
    record_date: datetime.date
    amount: DecimalNumber | None
    available_qty: DecimalNumber | None
    holder: FacilitySummary
    is_recalled: bool
    dispatches: list[DispatchReply]


class DescendantTotals(ApiModel):
    cycle_count: int
    lot_count: int
    product_count: int
    released_product_count: int
    facility_count: int
    stock_kg: DecimalNumber
    dispatched_kg: DecimalNumber


class DescendantPage(Page[Descendant]):
    totals: DescendantTotals
