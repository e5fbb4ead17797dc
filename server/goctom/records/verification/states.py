"""The columns that no event seals as data, and the values that a subject's history gives them."""

from goctom.models.facility import FacilityStatus
from goctom.models.ledger import EventAction, SubjectType
from goctom.models.record import RecordStatus
from goctom.records.status import (
    derive_cycle_status,
    derive_lot_status,
    derive_product_status,
    derive_seed_batch_status,
    derive_trip_status,
)
from goctom.records.verification.subject import Subject, Values


def derive_state(subject: Subject, row: Values) -> Values:
    """Return the expected author, status and holder of a subject that has intact events."""
    match subject.type:
        case SubjectType.HANDOVER:
            return {}
        case SubjectType.FACILITY:
            return {"status": _derive_facility_status(subject)}
    author_id = subject.events[0].stored.facility_id
    state = {"facilityId": author_id, "status": _derive_record_status(subject, row)}
    if subject.type == SubjectType.LOT:
        state["holderFacilityId"] = row["lastReceiverId"] or author_id
    return state


def _derive_facility_status(facility: Subject) -> FacilityStatus:
    decisions = facility.list_events(EventAction.APPROVE, EventAction.SUSPEND)
    if not decisions:
        return FacilityStatus.PENDING
    is_approved = decisions[-1].stored.action == EventAction.APPROVE
    return FacilityStatus.APPROVED if is_approved else FacilityStatus.SUSPENDED


def _derive_record_status(record: Subject, row: Values) -> RecordStatus:
    match record.type:
        case SubjectType.POND_LOG:
            return RecordStatus.SEALED
        case SubjectType.LOT:
            return derive_lot_status(row["hasOpenHandover"], row["isReceived"], row["remainingKg"])
        case SubjectType.FARM_CYCLE:
            return derive_cycle_status(row["hasLogs"], row["hasHarvests"], row["holdsHarvest"])
        case SubjectType.SEED_BATCH:
            is_closed = bool(record.list_events(EventAction.CLOSE))
            return derive_seed_batch_status(is_closed, row["unsentQty"])
        case SubjectType.TRIP:
            return derive_trip_status(row["arriveAt"] is not None)
    return derive_product_status(bool(record.list_events(EventAction.RELEASE)))
