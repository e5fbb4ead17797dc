"""Reads and appends the events that seal a record's values."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.sql import match_any
from goctom.ledger.amendments import get_amendable_event
from goctom.ledger.append import AppendedEvent, append_event
from goctom.ledger.verifier import IntactEvent
from goctom.models.ledger import EventAction, EventType, LedgerEvent, SubjectType
from goctom.models.record import Record

# The events that a correction, an arrival or a handover decision can amend.
_AMENDABLE_ACTIONS = (EventAction.COMMIT, EventAction.ARRIVE, EventAction.CORRECT, EventAction.SEND)
_SELECT_SEALS = (
    select(*LedgerEvent.__table__.c["subject_id", "hash", "created_at"])
    .where(match_any(LedgerEvent.subject_id), LedgerEvent.action.in_(_AMENDABLE_ACTIONS))
    .order_by(LedgerEvent.seq)
)


@dataclass(frozen=True)
class Seal:
    hash: str
    created_at: datetime


def get_subject_type(record: Record) -> SubjectType:
    return SubjectType(record.__tablename__)


def load_latest_seals(session: Session, subject_ids: Iterable[UUID]) -> dict[UUID, Seal]:
    """Return the latest event that sealed the values of each of `subject_ids`."""
    rows = session.connection().execute(_SELECT_SEALS, {"ids": subject_ids})
    return {row.subject_id: Seal(row.hash, row.created_at) for row in rows}


def get_latest_seal(session: Session, subject_id: UUID) -> IntactEvent:
    return get_amendable_event(session, subject_id, _AMENDABLE_ACTIONS)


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
