"""The latest events that concern one facility."""

from uuid import UUID

from sqlalchemy import case, func, select, union
from sqlalchemy.orm import Session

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
    counterpart_id = case(
        (Handover.from_facility_id == facility_id, Handover.to_facility_id),
        (Handover.to_facility_id == facility_id, Handover.from_facility_id),
        (LedgerEvent.facility_id != facility_id, LedgerEvent.facility_id),
        (LedgerEvent.subject_type == SubjectType.FACILITY, LedgerEvent.subject_id),
        (SUMMARY.c.facility_id != facility_id, SUMMARY.c.facility_id),
    )
    rows = session.execute(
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
        .where(LedgerEvent.seq.in_(_list_recent_seqs(session, facility_id)))
        .order_by(LedgerEvent.seq.desc())
    )
    events = []
    for row in rows:
        data = parse_data(row.payload)
        amount = next((data[key] for key in _AMOUNT_KEYS if data.get(key) is not None), row.amount)
        events.append(HomeEvent.model_validate({**row._asdict(), "amount": amount}))
    return events


def _list_recent_seqs(session: Session, facility_id: UUID) -> list[int]:
    """Merge the facility's own events, decisions on what it sent, and inspections of it."""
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
    seqs = session.scalars(union(own_seqs, decision_seqs, inspection_seqs))
    return sorted(seqs, reverse=True)[:EVENT_COUNT]
