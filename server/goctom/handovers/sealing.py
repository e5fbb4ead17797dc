"""The last steps of every change to a handover."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.notifications import Topic, notify_facilities
from goctom.ledger.append import append_event
from goctom.models.handover import Handover, HandoverStatus
from goctom.models.ledger import EventAction, EventType, SubjectType
from goctom.models.record import Record
from goctom.models.seed_batch import SeedBatch
from goctom.records.storage.status_updates import update_lot_statuses, update_seed_batch_status
from goctom.records.views.handover_replies import load_handover_reply
from goctom.records.views.schemas import HandoverReply

_EVENTS_BY_STATUS = {
    HandoverStatus.SENT: (EventType.HANDOVER, EventAction.SEND),
    HandoverStatus.ACCEPTED: (EventType.ACCEPT, EventAction.ACCEPT),
    HandoverStatus.REJECTED: (EventType.HANDOVER, EventAction.REJECT),
    HandoverStatus.CANCELLED: (EventType.HANDOVER, EventAction.CANCEL),
}


def seal_handover(
    session: Session,
    member: Member,
    handover: Handover,
    subject: Record,
    data: Mapping[str, object],
    ref_event_id: UUID | None = None,
) -> HandoverReply:
    """Update the status of the locked `subject`, notify both parties and append the event."""
    if isinstance(subject, SeedBatch):
        update_seed_batch_status(session, subject)
    else:
        update_lot_statuses(session, [subject])
    reply = load_handover_reply(session, handover)
    party_ids = [handover.from_facility_id, handover.to_facility_id]
    notify_facilities(session, party_ids, Topic.HANDOVERS)

    event_type, action = _EVENTS_BY_STATUS[handover.status]
    append_event(
        session,
        event_type=event_type,
        action=action,
        subject_type=SubjectType.HANDOVER,
        subject_id=handover.id,
        facility_id=member.facility_id,
        actor_user_id=member.user_id,
        data=data,
        ref_event_id=ref_event_id,
    )
    return reply
