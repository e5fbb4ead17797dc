"""Issues, lifts and lists recalls."""

from uuid import UUID

from sqlalchemy import insert, literal, select, union
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.calendar import get_current_time
from goctom.core.errors import (
    CommonErrorCode,
    ConflictError,
    ForbiddenError,
    NotFoundError,
    RuleError,
)
from goctom.core.notifications import Topic, notify_facilities
from goctom.core.pagination import Page, PageRequest, fetch_page
from goctom.facilities.access import lock_approved_facility
from goctom.facilities.agencies import SELECT_APPROVED_AGENCY_IDS
from goctom.ledger.queries import find_latest_event_id
from goctom.models.handover import Handover, HandoverStatus
from goctom.models.ledger import EventAction, EventType
from goctom.models.recall import Recall, RecallScope
from goctom.models.record import STOCK_KINDS, Record, RecordKind, RecordListing
from goctom.recalls.errors import RecallErrorCode
from goctom.recalls.schemas import RecallLiftRequest, RecallRequest
from goctom.records.access import get_readable_record, require_sealed
from goctom.records.errors import RecordErrorCode
from goctom.records.seals import append_record_event
from goctom.records.storage.client_ids import find_replayed_row
from goctom.records.storage.lineage import select_subtree_ids
from goctom.records.storage.recall_guard import lock_lineage
from goctom.records.storage.repository import get_record
from goctom.records.views.descendants import compute_subtree_totals
from goctom.records.views.recall_replies import (
    load_recall_replies,
    load_recall_reply,
    match_readable_recalls,
)
from goctom.records.views.schemas import DescendantTotals, RecallReply, RecallStatus


def preview_recall(session: Session, member: Member, record_id: UUID) -> DescendantTotals:
    record = _get_recallable_record(session, member, record_id)
    return compute_subtree_totals(session, member, record)


def recall_record(session: Session, member: Member, request: RecallRequest) -> RecallReply:
    """Block the record and everything made from it."""
    lock_approved_facility(session, member.facility_id)
    record = _get_recallable_record(session, member, request.record_id)
    lock_lineage(session)
    values = {**request.model_dump(), "facility_id": member.facility_id}
    if replayed := find_replayed_row(session, Recall, values):
        return load_recall_reply(session, replayed)
    _require_no_active_recall(session, record)

    recall = Recall(**values, recalled_at=get_current_time())
    session.add(recall)
    subtree = select_subtree_ids(record).subquery()
    scope_rows = select(subtree.c.id, literal(recall.id))
    session.execute(insert(RecallScope).from_select(["record_id", "recall_id"], scope_rows))
    reply = load_recall_reply(session, recall)
    _notify_affected_facilities(session, recall)
    append_record_event(
        session,
        member,
        record,
        EventAction.RECALL,
        {"recallId": recall.id, "reason": request.reason},
        event_type=EventType.INSPECTION if member.is_inspector else EventType.SEAL,
    )
    return reply


def lift_recall(
    session: Session, inspector: Member, recall_id: UUID, request: RecallLiftRequest
) -> RecallReply:
    """Lift the recall. One that is already lifted is returned as it is."""
    lock_approved_facility(session, inspector.facility_id)
    recall = session.get(Recall, recall_id, with_for_update=True)
    if recall is None:
        raise NotFoundError(RecallErrorCode.RECALL_NOT_FOUND, f"Recall {recall_id} not found")
    if recall.lifted_at is not None:
        return load_recall_reply(session, recall)

    recall.lifted_at = get_current_time()
    recall.lift_reason = request.reason
    reply = load_recall_reply(session, recall)
    _notify_affected_facilities(session, recall)
    append_record_event(
        session,
        inspector,
        get_record(session, recall.record_id),
        EventAction.LIFT_RECALL,
        {"recallId": recall.id, "reason": request.reason},
        event_type=EventType.INSPECTION,
        ref_event_id=find_latest_event_id(session, recall.record_id, [EventAction.RECALL]),
    )
    return reply


def list_recalls(
    session: Session, member: Member, status: RecallStatus | None, page: PageRequest
) -> Page[RecallReply]:
    statement = select(Recall).where(match_readable_recalls(member))
    if status is not None:
        is_active = Recall.lifted_at.is_(None)
        statement = statement.where(is_active if status is RecallStatus.ACTIVE else ~is_active)
    rows, next_cursor = fetch_page(
        session, statement, page, order_by=(Recall.recalled_at, Recall.id)
    )
    items = load_recall_replies(session, [recall for (recall,) in rows])
    return Page(items=items, next_cursor=next_cursor)


def _get_recallable_record(session: Session, member: Member, record_id: UUID) -> Record:
    record = get_readable_record(session, member, record_id)
    is_own_product = (
        record.kind is RecordKind.PRODUCT_LOT and record.facility_id == member.facility_id
    )
    if not member.is_inspector and not is_own_product:
        raise ForbiddenError(
            CommonErrorCode.FORBIDDEN,
            f"Only an inspector can recall a {record.kind}; a plant recalls its own product lots",
        )
    if record.kind not in STOCK_KINDS:
        raise RuleError(
            RecordErrorCode.ACTION_NOT_AVAILABLE,
            f"recordId is a {record.kind}, which cannot be recalled",
            field="recordId",
        )
    require_sealed(record)
    return record


def _require_no_active_recall(session: Session, record: Record) -> None:
    recall_id = session.scalar(
        select(Recall.id).where(Recall.record_id == record.id, Recall.lifted_at.is_(None))
    )
    if recall_id is not None:
        raise ConflictError(
            RecallErrorCode.ALREADY_RECALLED,
            f"Record {record.id} already has the active recall {recall_id}",
        )


def _notify_affected_facilities(session: Session, recall: Recall) -> None:
    record_ids = select(RecallScope.record_id).where(RecallScope.recall_id == recall.id)
    facility_ids = union(
        select(RecordListing.facility_id).where(RecordListing.record_id.in_(record_ids)),
        select(Handover.to_facility_id).where(
            Handover.subject_id.in_(record_ids), Handover.status == HandoverStatus.SENT
        ),
        SELECT_APPROVED_AGENCY_IDS,
    )
    notify_facilities(session, session.scalars(facility_ids), Topic.RECALLS)
