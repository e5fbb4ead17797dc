"""An inspector's decisions and notes. The ledger is their only store."""

from uuid import UUID

from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.errors import FieldErrorCode, ForbiddenError, RuleError
from goctom.core.notifications import Topic, notify_facilities
from goctom.core.pagination import Page, PageRequest
from goctom.facilities.access import FacilityNotFoundError, get_facility, lock_approved_facility
from goctom.facilities.seals import append_facility_event
from goctom.inspections.errors import InspectionErrorCode
from goctom.inspections.facility_status import seal_approval, seal_suspension
from goctom.inspections.schemas import InspectionAction, InspectionReply, InspectionRequest
from goctom.ledger.append import AppendedEvent
from goctom.ledger.queries import fetch_intact_events
from goctom.models.facility import Facility, FacilityRole
from goctom.models.ledger import EventAction, EventType, SubjectType
from goctom.records.access import get_readable_record
from goctom.records.seals import append_record_event, get_subject_type
from goctom.records.storage.repository import RecordNotFoundError


def seal_inspection(
    session: Session, inspector: Member, request: InspectionRequest
) -> InspectionReply:
    lock_approved_facility(session, inspector.facility_id)
    if request.note is None and request.action != InspectionAction.APPROVE:
        raise RuleError(
            FieldErrorCode.REQUIRED, f"The action {request.action} requires a note", field="note"
        )
    if request.action == InspectionAction.NOTE:
        event = _seal_note(session, inspector, request)
    else:
        event = _seal_decision(session, inspector, request)
    return InspectionReply(
        **request.model_dump(),
        id=event.id,
        seq=event.seq,
        hash=event.hash,
        created_at=event.created_at,
    )


def list_inspections(
    session: Session, member: Member, subject_id: UUID, page: PageRequest
) -> Page[InspectionReply]:
    """List a subject's inspections, newest first. Businesses read only their own facility's."""
    if not member.is_inspector and member.facility_id != subject_id:
        raise FacilityNotFoundError(subject_id)
    events, next_cursor = fetch_intact_events(session, subject_id, InspectionAction, page)
    items = [
        InspectionReply.model_validate({**event.stored._asdict(), "note": event.data["note"]})
        for event in events
    ]
    return Page(items=items, next_cursor=next_cursor)


def lock_business(session: Session, facility_id: UUID) -> Facility:
    """Lock a facility that inspectors oversee."""
    # Checked before locking, since two agencies that locked each other would deadlock.
    if get_facility(session, facility_id).role == FacilityRole.AGENCY:
        raise ForbiddenError(
            InspectionErrorCode.OPERATOR_REQUIRED, "Only the operator decides on an agency"
        )
    return get_facility(session, facility_id, for_update=True)


def _seal_decision(
    session: Session, inspector: Member, request: InspectionRequest
) -> AppendedEvent:
    if request.subject_type != SubjectType.FACILITY:
        raise RuleError(
            FieldErrorCode.INVALID,
            f"The action {request.action} requires a facility, not {request.subject_type}",
            field="subjectType",
        )
    facility = lock_business(session, request.subject_id)
    if request.action == InspectionAction.APPROVE:
        return seal_approval(session, inspector, facility, request.note)
    return seal_suspension(session, inspector, facility, request.note)


def _seal_note(session: Session, inspector: Member, request: InspectionRequest) -> AppendedEvent:
    data = {"note": request.note}
    if request.subject_type == SubjectType.FACILITY:
        facility = lock_business(session, request.subject_id)
        notify_facilities(session, [facility.id], Topic.INSPECTIONS)
        return append_facility_event(session, inspector, facility, EventAction.NOTE, data)

    record = get_readable_record(session, inspector, request.subject_id)
    if get_subject_type(record) != request.subject_type:
        raise RecordNotFoundError(request.subject_id)
    notify_facilities(session, [record.facility_id], Topic.RECORDS)
    return append_record_event(
        session, inspector, record, EventAction.NOTE, data, event_type=EventType.INSPECTION
    )
