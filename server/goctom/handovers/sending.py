"""Opens a handover."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.calendar import get_current_time
from goctom.core.errors import FieldErrorCode, RuleError
from goctom.facilities.access import lock_approved_facility, require_role
from goctom.handovers.errors import HandoverErrorCode
from goctom.handovers.rules import lock_approved_party, require_transferable, require_whole_number
from goctom.handovers.schemas import HandoverRequest
from goctom.handovers.sealing import seal_handover
from goctom.models.facility import FacilityRole
from goctom.models.handover import Handover, HandoverStatus, HandoverSubjectType
from goctom.models.lot import Lot
from goctom.models.record import Record
from goctom.models.seed_batch import SeedBatch
from goctom.records.access import get_readable_record, require_sealed
from goctom.records.checks import require_available
from goctom.records.kinds.lot import require_lot_in_stock
from goctom.records.kinds.seed_batch import require_open_batch
from goctom.records.sealed_data import build_row_data
from goctom.records.storage.balances import LOT_REMAINING_KG, SEED_BATCH_UNSENT_QTY, get_balance
from goctom.records.storage.client_ids import (
    find_replayed_row,
    lock_client_id,
    require_unused_subject_id,
)
from goctom.records.storage.repository import lock_records
from goctom.records.views.handover_replies import load_handover_reply
from goctom.records.views.schemas import HandoverReply

_SENDER_ROLES = {
    HandoverSubjectType.SEED: (FacilityRole.HATCHERY,),
    HandoverSubjectType.LOT: (FacilityRole.FARM, FacilityRole.TRANSPORT),
}
_RECEIVER_ROLES = {
    FacilityRole.HATCHERY: (FacilityRole.FARM,),
    FacilityRole.FARM: (FacilityRole.TRANSPORT, FacilityRole.PLANT),
    FacilityRole.TRANSPORT: (FacilityRole.PLANT,),
}


def send_handover(session: Session, member: Member, request: HandoverRequest) -> HandoverReply:
    lock_client_id(session, request.id)
    lock_approved_facility(session, member.facility_id)
    require_role(member, *_SENDER_ROLES[request.subject_type])
    values = {**request.model_dump(), "from_facility_id": member.facility_id}
    if replayed := find_replayed_row(session, Handover, values):
        return load_handover_reply(session, replayed)
    require_unused_subject_id(session, request.id)

    subject = get_readable_record(session, member, request.subject_id)
    _lock_receiver(session, member, request.to_facility_id)
    lock_records(session, [subject.id])
    _check_subject(session, member, subject, request)

    handover = Handover(**values, status=HandoverStatus.SENT, sent_at=get_current_time())
    session.add(handover)
    return seal_handover(session, member, handover, subject, build_row_data(handover))


def _lock_receiver(session: Session, member: Member, receiver_id: UUID) -> None:
    receiver = lock_approved_party(session, receiver_id)
    if receiver is None or receiver.closed_at is not None:
        raise RuleError(
            HandoverErrorCode.RECEIVER_NOT_APPROVED,
            f"toFacilityId {receiver_id} is not an approved facility",
            field="toFacilityId",
        )
    next_roles = _RECEIVER_ROLES[member.role]
    if receiver.role not in next_roles:
        raise RuleError(
            HandoverErrorCode.RECEIVER_ROLE_INVALID,
            f"toFacilityId must have the role {' or '.join(next_roles)}, not {receiver.role}",
            field="toFacilityId",
        )


def _check_subject(
    session: Session, member: Member, subject: Record, request: HandoverRequest
) -> None:
    require_sealed(subject)
    require_transferable(session, subject, "subjectId")
    if request.subject_type is HandoverSubjectType.SEED and isinstance(subject, SeedBatch):
        _check_seed(session, subject, request.sent_qty)
    elif request.subject_type is HandoverSubjectType.LOT and isinstance(subject, Lot):
        _check_lot(session, member, subject, request.sent_qty)
    else:
        raise RuleError(
            FieldErrorCode.INVALID,
            f"subjectId is a {subject.kind}, which does not match subjectType"
            f" {request.subject_type}",
            field="subjectId",
        )


def _check_seed(session: Session, batch: SeedBatch, sent_qty: Decimal) -> None:
    require_open_batch(batch, "subjectId")
    require_whole_number("sentQty", sent_qty)
    require_available("sentQty", sent_qty, get_balance(session, batch, SEED_BATCH_UNSENT_QTY))


def _check_lot(session: Session, member: Member, lot: Lot, sent_qty: Decimal) -> None:
    require_lot_in_stock(lot, member.facility_id, "subjectId")
    remaining_kg = get_balance(session, lot, LOT_REMAINING_KG)
    if sent_qty != remaining_kg:
        raise RuleError(
            HandoverErrorCode.LOT_MOVES_WHOLE,
            f"sentQty {sent_qty} must equal the available weight of the lot, {remaining_kg}",
            field="sentQty",
            params={"available": remaining_kg},
        )
