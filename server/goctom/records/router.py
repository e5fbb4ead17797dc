"""HTTP routes of records."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from goctom.auth.dependencies import CurrentMember, Idempotency
from goctom.core.dependencies import DatabaseSession, PageQuery
from goctom.core.fields import SearchText
from goctom.core.pagination import Page
from goctom.models.record import RecordKind, RecordStatus
from goctom.records.commands import amendments, dispatches, drafts, transitions
from goctom.records.draft_schemas import AnyDraft
from goctom.records.schemas import (
    ArrivalRequest,
    CommitRequest,
    CorrectionRequest,
    DispatchReply,
    DispatchRequest,
    RecordReply,
)
from goctom.records.views import descendants, detail, search
from goctom.records.views.schemas import DescendantPage, RecordDetail, RecordRow, RecordSort
from goctom.records.views.search import RecordFilter

# response_model_exclude_unset leaves the fields of the other kinds out of a record.
router = APIRouter(tags=["records"])


async def build_record_filter(
    status: Annotated[list[RecordStatus] | None, Query()] = None,
    kind: Annotated[list[RecordKind] | None, Query()] = None,
    q: SearchText = "",
    sort: RecordSort = RecordSort.NEWEST,
    cycle_id: Annotated[UUID | None, Query(alias="cycleId")] = None,
    lot_id: Annotated[UUID | None, Query(alias="lotId")] = None,
    facility_id: Annotated[UUID | None, Query(alias="facilityId")] = None,
) -> RecordFilter:
    return RecordFilter(status or (), kind or (), q, sort, cycle_id or lot_id, facility_id)


@router.get("/records", response_model_exclude_unset=True)
def list_records(
    session: DatabaseSession,
    member: CurrentMember,
    record_filter: Annotated[RecordFilter, Depends(build_record_filter)],
    page: PageQuery,
) -> Page[RecordRow]:
    """List the facility's own and received records; for an inspector, all sealed records."""
    return search.list_records(session, member, record_filter, page)


@router.get("/records/{record_id}", response_model_exclude_unset=True)
def get_record(record_id: UUID, session: DatabaseSession, member: CurrentMember) -> RecordDetail:
    return detail.get_record_detail(session, member, record_id)


@router.put("/records/{record_id}", response_model_exclude_unset=True)
def save_draft(
    record_id: UUID, draft: AnyDraft, session: DatabaseSession, member: CurrentMember
) -> RecordReply:
    """Create or replace a draft. Unchanged content succeeds even after the record is sealed."""
    return drafts.save_draft(session, member, record_id, draft)


@router.post("/records/{record_id}/archive", response_model_exclude_unset=True)
def archive_draft(record_id: UUID, session: DatabaseSession, member: CurrentMember) -> RecordReply:
    return drafts.archive_draft(session, member, record_id)


@router.post("/records/{record_id}/commit", response_model_exclude_unset=True)
def commit_record(
    record_id: UUID,
    session: DatabaseSession,
    member: CurrentMember,
    idempotency: Idempotency,
    body: CommitRequest | None = None,
) -> RecordReply:
    version = body.version if body else None
    return idempotency.run_once(
        RecordReply, lambda: drafts.commit_draft(session, member, record_id, version)
    )


@router.post("/records/{record_id}/corrections", response_model_exclude_unset=True)
def correct_record(
    record_id: UUID,
    body: CorrectionRequest,
    session: DatabaseSession,
    member: CurrentMember,
    idempotency: Idempotency,
) -> RecordReply:
    return idempotency.run_once(
        RecordReply, lambda: amendments.correct_record(session, member, record_id, body)
    )


@router.post("/records/{record_id}/arrive", response_model_exclude_unset=True)
def record_arrival(
    record_id: UUID,
    body: ArrivalRequest,
    session: DatabaseSession,
    member: CurrentMember,
    idempotency: Idempotency,
) -> RecordReply:
    return idempotency.run_once(
        RecordReply, lambda: amendments.record_arrival(session, member, record_id, body)
    )


@router.post("/records/{record_id}/close", response_model_exclude_unset=True)
def close_seed_batch(
    record_id: UUID, session: DatabaseSession, member: CurrentMember, idempotency: Idempotency
) -> RecordReply:
    return idempotency.run_once(
        RecordReply, lambda: transitions.close_seed_batch(session, member, record_id)
    )


@router.post("/records/{record_id}/release", response_model_exclude_unset=True)
def release_product_lot(
    record_id: UUID, session: DatabaseSession, member: CurrentMember, idempotency: Idempotency
) -> RecordReply:
    return idempotency.run_once(
        RecordReply, lambda: transitions.release_product_lot(session, member, record_id)
    )


@router.post("/records/{record_id}/dispatches")
def dispatch_product_lot(
    record_id: UUID,
    body: DispatchRequest,
    session: DatabaseSession,
    member: CurrentMember,
    idempotency: Idempotency,
) -> DispatchReply:
    return idempotency.run_once(
        DispatchReply, lambda: dispatches.dispatch_product_lot(session, member, record_id, body)
    )


@router.get("/records/{record_id}/descendants")
def list_descendants(
    record_id: UUID, session: DatabaseSession, member: CurrentMember, page: PageQuery
) -> DescendantPage:
    return descendants.list_descendants(session, member, record_id, page)
