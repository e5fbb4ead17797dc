"""One record with its verification, history and links."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.database import get_settings
from goctom.core.urls import build_trace_url
from goctom.facilities.access import get_facility
from goctom.facilities.schemas import FacilitySummary
from goctom.models.facility import Facility
from goctom.models.handover import Handover
from goctom.models.lot import Lot, LotInput
from goctom.models.product_lot import ProductLot
from goctom.models.recall import Recall, RecallScope
from goctom.models.record import Record
from goctom.records.access import get_readable_record
from goctom.records.seals import get_subject_type
from goctom.records.verification.service import verify_record
from goctom.records.views.actions import list_actions
from goctom.records.views.corrupt_records import CORRUPT_RECORD_ERRORS, find_corrupt_record_detail
from goctom.records.views.dispatch_replies import load_dispatch_replies
from goctom.records.views.handover_replies import load_handover_replies, match_readable_handovers
from goctom.records.views.history import list_record_events
from goctom.records.views.recall_replies import load_recall_replies
from goctom.records.views.rows import load_row_fields
from goctom.records.views.schemas import RecordDetail, RecordRow, RecordSource
from goctom.records.views.summary import SUMMARY


def get_record_detail(session: Session, member: Member, record_id: UUID) -> RecordDetail:
    try:
        return _load_detail(session, member, record_id)
    except CORRUPT_RECORD_ERRORS:
        detail = find_corrupt_record_detail(session, member, record_id)
        if detail is None:
            raise
        return detail


def _load_detail(session: Session, member: Member, record_id: UUID) -> RecordDetail:
    record = get_readable_record(session, member, record_id)
    [row_fields] = load_row_fields(session, member, [record])
    # Validated first, because the queries below bind these values.
    row = RecordRow(**row_fields)
    handovers = _list_handovers(session, member, record)
    events = list_record_events(
        session, member, [record.id, *(handover.id for handover in handovers)]
    )
    # A draft that has events was sealed and then tampered with.
    verification = None
    if record.is_sealed or events:
        verification = verify_record(session, get_subject_type(record), record.id)
    return RecordDetail(
        **row_fields,
        badge=verification.badge if verification else None,
        failures=verification.failures if verification else [],
        holder=_find_holder(session, record),
        trace_url=_find_trace_url(session, record),
        events=events,
        handovers=load_handover_replies(session, handovers),
        sources=_list_sources(session, record),
        dispatches=load_dispatch_replies(session, [record.id])[record.id],
        recalls=load_recall_replies(session, _list_active_recalls(session, record)),
        actions=list_actions(member, row),
    )


def _find_holder(session: Session, record: Record) -> FacilitySummary | None:
    if not isinstance(record, Lot):
        return None
    return FacilitySummary.model_validate(get_facility(session, record.holder_facility_id))


def _find_trace_url(session: Session, record: Record) -> str | None:
    if not isinstance(record, ProductLot) or not record.is_sealed:
        return None
    return build_trace_url(get_settings(session), record.trace_code)


def _list_handovers(session: Session, member: Member, record: Record) -> Sequence[Handover]:
    return session.scalars(
        select(Handover)
        .where(Handover.subject_id == record.id, match_readable_handovers(member))
        .order_by(Handover.sent_at.desc())
    ).all()


def _list_sources(session: Session, record: Record) -> list[RecordSource]:
    rows = session.execute(
        select(
            SUMMARY.c.id,
            SUMMARY.c.kind,
            SUMMARY.c.code,
            SUMMARY.c.pond_name,
            SUMMARY.c.record_date,
            Facility.name.label("facility_name"),
            LotInput.weight_kg,
        )
        .join_from(SUMMARY, Facility, Facility.id == SUMMARY.c.facility_id)
        .outerjoin(LotInput, and_(LotInput.record_id == record.id, LotInput.lot_id == SUMMARY.c.id))
        .where(SUMMARY.c.id.in_(record.source_ids))
        .order_by(SUMMARY.c.record_date, func.length(SUMMARY.c.code), SUMMARY.c.code)
    )
    return [RecordSource.model_validate(row) for row in rows]


def _list_active_recalls(session: Session, record: Record) -> Sequence[Recall]:
    return session.scalars(
        select(Recall)
        .join(RecallScope)
        .where(RecallScope.record_id == record.id, Recall.lifted_at.is_(None))
        .order_by(Recall.recalled_at.desc())
    ).all()
