"""Checks that sending and accepting share, and the rules on quantities."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.core.errors import RuleError
from goctom.core.limits import SHORTFALL_NOTE_PERCENT
from goctom.handovers.errors import HandoverErrorCode
from goctom.handovers.schemas import AcceptanceRequest
from goctom.models.facility import Facility, FacilityStatus
from goctom.models.handover import Handover, HandoverSubjectType
from goctom.models.record import Record
from goctom.models.seed_batch import SeedBatch, SeedTestResult
from goctom.records.errors import RecordErrorCode
from goctom.records.storage.recall_guard import require_not_recalled


def lock_approved_party(session: Session, facility_id: UUID) -> Facility | None:
    """Return the other party if it is approved, and block its suspension."""
    return session.scalar(
        select(Facility)
        .where(Facility.id == facility_id, Facility.status == FacilityStatus.APPROVED)
        .with_for_update(read=True)
    )


def require_transferable(session: Session, subject: Record, field: str | None = None) -> None:
    if isinstance(subject, SeedBatch) and subject.test_result is SeedTestResult.FAIL:
        raise RuleError(
            RecordErrorCode.SEED_TEST_FAILED,
            f"Seed batch {subject.batch_code} has testResult fail and cannot be handed over",
            field=field,
        )
    require_not_recalled(session, [subject.id], field)


def require_whole_number(field: str, quantity: Decimal) -> None:
    if quantity % 1:
        raise RuleError(
            HandoverErrorCode.QUANTITY_NOT_WHOLE,
            f"{field} {quantity} must be a whole number of post-larvae",
            field=field,
        )


def check_received_qty(handover: Handover, request: AcceptanceRequest) -> None:
    if handover.subject_type is HandoverSubjectType.SEED:
        require_whole_number("receivedQty", request.received_qty)
    shortfall = handover.sent_qty - request.received_qty
    if shortfall < 0:
        raise RuleError(
            HandoverErrorCode.EXCEEDS_SENT,
            f"receivedQty {request.received_qty} exceeds sentQty {handover.sent_qty}",
            field="receivedQty",
            params={"available": handover.sent_qty},
        )
    if shortfall * 100 > handover.sent_qty * SHORTFALL_NOTE_PERCENT and not request.note:
        raise RuleError(
            HandoverErrorCode.SHORTFALL_NOTE_REQUIRED,
            f"A note is required for a shortfall above {SHORTFALL_NOTE_PERCENT}%",
            field="note",
            params={"limit": SHORTFALL_NOTE_PERCENT},
        )
