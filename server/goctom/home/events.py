"""The latest events that concern one facility."""

from functools import cache
from uuid import UUID

from sqlalchemy import Executable, case, func, select, union
from sqlalchemy.orm import Session

from goctom.core.sql import FACILITY_ID_PARAMETER, AnySelect, fetch_dicts, match_any
from goctom.home.schemas import HomeEvent
from goctom.ledger.payload import parse_data
from goctom.models.facility import Facility
from goctom.models.handover import Handover
from goctom.models.ledger import LedgerEvent, SubjectType
from goctom.records.views.summary import SUMMARY

EVENT_COUNT = 10

# The `data` keys that hold an event's quantity, in order of precedence.
_AMOUNT_KEYS = (
    "receivedQty",
    "sentQty",
    "writtenOffQty",
    "quantity",
    "stockedQty",
    "weightKg",
    "netKg",
)


def list_recent_events(session: Session, facility_id: UUID) -> list[HomeEvent]:
    parameters = {"facility_id": facility_id}
    seqs = sorted(session.connection().scalars(_select_candidate_seqs(), parameters))
    events = []
    for row in fetch_dicts(session, _select_events(), {**parameters, "seqs": seqs[-EVENT_COUNT:]}):
        data = parse_data(row["payload"])
        amounts = (data[key] for key in _AMOUNT_KEYS if data.get(key) is not None)
        events.append(HomeEvent.model_validate({**row, "amount": next(amounts, row["amount"])}))
    return events


@cache
def _select_events() -> AnySelect:
    facility_id = FACILITY_ID_PARAMETER
    counterpart_id = case(
        (Handover.from_facility_id == facility_id, Handover.to_facility_id),
        (Handover.to_facility_id == facility_id, Handover.from_facility_id),
        (LedgerEvent.facility_id != facility_id, LedgerEvent.facility_id),
        (LedgerEvent.subject_type == SubjectType.FACILITY, LedgerEvent.subject_id),
        (SUMMARY.c.facility_id != facility_id, SUMMARY.c.facility_id),
    )
    return (
        select(
            LedgerEvent.__table__,
            SUMMARY.c.id.label("record_id"),
            *SUMMARY.c["kind", "code", "pond_name", "amount", "salinity_ppt"],
            Facility.name.label("counterpart_name"),
        )
        .outerjoin_from(LedgerEvent, Handover, Handover.id == LedgerEvent.subject_id)
        .outerjoin(
            SUMMARY, SUMMARY.c.id == func.coalesce(Handover.subject_id, LedgerEvent.subject_id)
        )
        .outerjoin(Facility, Facility.id == counterpart_id)
        .where(match_any(LedgerEvent.seq, "seqs"))
        .order_by(LedgerEvent.seq.desc())
    )


@cache
def _select_candidate_seqs() -> Executable:
    """Merge the facility's own events, decisions on what it sent, and inspections of it."""
    facility_id = FACILITY_ID_PARAMETER
    own_seqs = (
        select(LedgerEvent.seq)
        .where(LedgerEvent.facility_id == facility_id)
        .order_by(LedgerEvent.seq.desc())
        .limit(EVENT_COUNT)
    )
    decided_ids = (
        select(Handover.id)
        .where(Handover.from_facility_id == facility_id, Handover.decided_at.is_not(None))
        .order_by(Handover.decided_at.desc())
        .limit(EVENT_COUNT)
    )
    decision_seqs = select(LedgerEvent.seq).where(LedgerEvent.subject_id.in_(decided_ids))
    inspection_seqs = select(LedgerEvent.seq).where(LedgerEvent.subject_id == facility_id)
    return union(own_seqs, decision_seqs, inspection_seqs)
