"""Reads and appends the events that seal a record's values."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.errors import ConflictError
from goctom.core.sql import match_any
from goctom.ledger.append import AppendedEvent, append_event
from goctom.ledger.payload import parse_data
from goctom.models.ledger import EventAction, EventType, LedgerEvent, SubjectType
from goctom.models.record import Record
from goctom.records.errors import RecordErrorCode

# The events whose `data` holds every value of their subject.
_VALUE_ACTIONS = (EventAction.COMMIT, EventAction.ARRIVE, EventAction.CORRECT, EventAction.SEND)
_SELECT_SEALS = (
    select(*LedgerEvent.__table__.c["subject_id", "id", "hash", "created_at", "payload"])
    .where(match_any(LedgerEvent.subject_id), LedgerEvent.action.in_(_VALUE_ACTIONS))
    .order_by(LedgerEvent.seq)
)


@dataclass(frozen=True)
class Seal:
    id: UUID
    hash: str
    created_at: datetime
    payload: str


def get_subject_type(record: Record) -> SubjectType:
    return SubjectType(record.__tablename__)


def load_latest_seals(session: Session, subject_ids: Iterable[UUID]) -> dict[UUID, Seal]:
    """Return the latest event that sealed the values of each of `subject_ids`."""
    rows = session.connection().execute(_SELECT_SEALS, {"ids": subject_ids})
    return {row.subject_id: Seal(row.id, row.hash, row.created_at, row.payload) for row in rows}


def get_latest_seal(session: Session, subject_id: UUID) -> Seal:
    seal = load_latest_seals(session, [subject_id]).get(subject_id)
    if seal is None:
        raise ConflictError(
            RecordErrorCode.RECORD_NOT_SEALED,
            f"The ledger has no event for subject {subject_id}",
        )
    return seal


def merge_changed_data(
    seal: Seal, previous_data: Mapping[str, object], current_data: Mapping[str, object]
) -> dict[str, object]:
    """Return the data of `seal`, updated with what differs from `previous_data` to `current_data`.

    Unchanged values come from the ledger, not the row, so a tampered column is never sealed anew.
    """
    changes = {key: value for key, value in current_data.items() if value != previous_data[key]}
    return {**parse_data(seal.payload), **changes}


def append_record_event(
    session: Session,
    member: Member,
    record: Record,
    action: EventAction,
    data: Mapping[str, object],
    *,
    event_type: EventType = EventType.SEAL,
    photos: Iterable[str] = (),
    ref_event_id: UUID | None = None,
) -> AppendedEvent:
    return append_event(
        session,
        event_type=event_type,
        action=action,
        subject_type=get_subject_type(record),
        subject_id=record.id,
        facility_id=member.facility_id,
        actor_user_id=member.user_id,
        data=data,
        photos=photos,
        ref_event_id=ref_event_id,
    )
