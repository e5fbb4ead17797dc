"""The only writer of ledger events."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import insert, text
from sqlalchemy.orm import Session

from goctom.core.calendar import get_current_time
from goctom.ledger.event_rows import EMPTY_HEAD, EventHeader, build_event_row, encode_payload
from goctom.ledger.key import get_ledger_key
from goctom.models.ledger import EventAction, EventType, LedgerEvent, SubjectType

_LOCK_HEAD = text("SELECT seq, hash FROM lock_ledger_head()")
_INSERT_EVENT = insert(LedgerEvent)


@dataclass(frozen=True)
class AppendedEvent:
    seq: int
    id: UUID
    hash: str
    created_at: datetime


def append_event(
    session: Session,
    *,
    event_type: EventType,
    action: EventAction,
    subject_type: SubjectType,
    subject_id: UUID,
    facility_id: UUID,
    actor_user_id: str,
    data: Mapping[str, object],
    photos: Iterable[str] = (),
    ref_event_id: UUID | None = None,
) -> AppendedEvent:
    """Seal `data` and the SHA-256 values in `photos` as the next event of the chain.

    The chain lock serializes all writers and is held until the transaction ends, so call this
    after every other statement. `facility_id` is the facility that acts.
    """
    header = EventHeader(
        uuid4(), event_type, action, subject_type, subject_id, facility_id, ref_event_id
    )
    payload = encode_payload(header, data, photos)
    ledger_key = get_ledger_key(session)
    session.flush()
    connection = session.connection()

    head = connection.execute(_LOCK_HEAD).first() or EMPTY_HEAD
    created_at = get_current_time()
    row = build_event_row(header, payload, actor_user_id, created_at, head, ledger_key)
    connection.execute(_INSERT_EVENT, row)
    return AppendedEvent(row["seq"], header.id, row["hash"], created_at)
