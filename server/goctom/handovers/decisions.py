"""Accepts, rejects and cancels handovers. The first decision wins; repeating it adds no event."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.calendar import get_current_time
from goctom.core.errors import CommonErrorCode, ConflictError, ForbiddenError, RuleError
from goctom.facilities.access import lock_approved_facility
from goctom.handovers.errors import HandoverErrorCode
from goctom.handovers.queries import get_readable_handover
from goctom.handovers.rules import check_received_qty, lock_approved_party, require_transferable
from goctom.handovers.schemas import AcceptanceRequest, RejectionRequest
from goctom.handovers.sealing import seal_handover
from goctom.ledger.amendments import merge_changed_data
from goctom.models.handover import Handover, HandoverStatus
from goctom.models.lot import HarvestLot, Lot
from goctom.models.record import Record
from goctom.records.sealed_data import build_row_data
from goctom.records.seals import get_latest_seal
from goctom.records.storage.listings import add_listing
from goctom.records.storage.repository import get_record, lock_records
from goctom.records.storage.status_updates import update_cycle_statuses
from goctom.records.views.handover_replies import load_handover_reply
from goctom.records.views.schemas import HandoverReply


@dataclass(frozen=True)
class Decision:
    status: HandoverStatus
    received_qty: Decimal | None = None
    note: str | None = None
    reason: str | None = None


def accept_handover(
    session: Session, member: Member, handover_id: UUID, request: AcceptanceRequest
) -> HandoverReply:
    decision = Decision(HandoverStatus.ACCEPTED, request.received_qty, request.note)
    handover = _get_decidable_handover(session, member, handover_id, decision)
    sender = lock_approved_party(session, handover.from_facility_id)
    subject, cycles = _lock_subject(session, handover)
    if _is_repeated(handover, decision):
        return load_handover_reply(session, handover)

    if sender is None:
        raise RuleError(
            HandoverErrorCode.SENDER_NOT_APPROVED,
            f"The sending facility {handover.from_facility_id} is no longer approved",
        )
    require_transferable(session, subject)
    check_received_qty(handover, request)

    add_listing(session, subject, member.facility_id)
    if isinstance(subject, Lot):
        subject.holder_facility_id = member.facility_id
        update_cycle_statuses(session, cycles)
    return _seal_decision(session, member, handover, subject, decision)


def reject_handover(
    session: Session, member: Member, handover_id: UUID, request: RejectionRequest
) -> HandoverReply:
    decision = Decision(HandoverStatus.REJECTED, reason=request.reason)
    return _return_to_sender(session, member, handover_id, decision)


def cancel_handover(session: Session, member: Member, handover_id: UUID) -> HandoverReply:
    return _return_to_sender(session, member, handover_id, Decision(HandoverStatus.CANCELLED))


def _return_to_sender(
    session: Session, member: Member, handover_id: UUID, decision: Decision
) -> HandoverReply:
    handover = _get_decidable_handover(session, member, handover_id, decision)
    subject, _ = _lock_subject(session, handover)
    if _is_repeated(handover, decision):
        return load_handover_reply(session, handover)
    return _seal_decision(session, member, handover, subject, decision)


def _get_decidable_handover(
    session: Session, member: Member, handover_id: UUID, decision: Decision
) -> Handover:
    lock_approved_facility(session, member.facility_id)
    handover = get_readable_handover(session, member, handover_id)
    is_cancellation = decision.status is HandoverStatus.CANCELLED
    decider_id = handover.from_facility_id if is_cancellation else handover.to_facility_id
    if member.facility_id != decider_id:
        raise ForbiddenError(
            CommonErrorCode.FORBIDDEN,
            f"Handover {handover_id} can be {decision.status} only by facility {decider_id}",
        )
    return handover


def _lock_subject(session: Session, handover: Handover) -> tuple[Record, list[Record]]:
    """Lock the subject, which guards its handovers, and the cycles whose status it affects."""
    subject = get_record(session, handover.subject_id)
    cycle_ids = subject.source_ids if isinstance(subject, HarvestLot) else []
    locked = lock_records(session, [subject.id, *cycle_ids])
    session.refresh(handover)
    return locked.pop(subject.id), list(locked.values())


def _is_repeated(handover: Handover, decision: Decision) -> bool:
    """Return whether `decision` was already made. Raise ConflictError if another one was."""
    if handover.status is HandoverStatus.SENT:
        return False
    if decision != Decision(handover.status, handover.received_qty, handover.note, handover.reason):
        raise ConflictError(
            HandoverErrorCode.HANDOVER_DECIDED,
            f"Handover {handover.id} is already {handover.status}",
        )
    return True


def _seal_decision(
    session: Session, member: Member, handover: Handover, subject: Record, decision: Decision
) -> HandoverReply:
    send_seal = get_latest_seal(session, handover.id)
    previous_data = build_row_data(handover)
    handover.status = decision.status
    handover.received_qty = decision.received_qty
    handover.note = decision.note
    handover.reason = decision.reason
    handover.decided_at = get_current_time()
    data = merge_changed_data(send_seal, previous_data, build_row_data(handover))
    return seal_handover(session, member, handover, subject, data, UUID(send_seal.stored.id))
