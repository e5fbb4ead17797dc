"""The only writer of ledger events."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import insert, text
from sqlalchemy.orm import Session

from goctom.core.calendar import get_current_time
from goctom.ledger.canonical import encode_canonical_json, format_timestamp
from goctom.ledger.hashing import (
    GENESIS_HASH,
    compute_event_hash,
    compute_payload_hash,
    compute_signature,
)
from goctom.ledger.key import get_ledger_key
from goctom.models.ledger import EventAction, EventType, LedgerEvent, SubjectType

FORMAT_VERSION = 1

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
    event_id = uuid4()
    payload = encode_canonical_json(
        {
            "version": FORMAT_VERSION,
            "id": event_id,
            "type": event_type,
            "action": action,
            "subjectType": subject_type,
            "subjectId": subject_id,
            "facilityId": facility_id,
            "refEventId": ref_event_id,
            "data": data,
            "photos": sorted(photos),
        }
    )
    payload_hash = compute_payload_hash(payload)
    session.flush()
    connection = session.connection()

    head_seq, prev_hash = connection.execute(_LOCK_HEAD).first() or (0, GENESIS_HASH)
    seq = head_seq + 1
    timestamp = format_timestamp(get_current_time())
    event_hash = compute_event_hash(prev_hash, payload_hash, timestamp, actor_user_id)
    event = AppendedEvent(seq, event_id, event_hash, datetime.fromisoformat(timestamp))
    connection.execute(
        _INSERT_EVENT,
        {
            "seq": seq,
            "id": event_id,
            "facility_id": facility_id,
            "actor_user_id": actor_user_id,
            "subject_type": subject_type,
            "subject_id": subject_id,
            "type": event_type,
            "action": action,
            "payload": payload,
            "payload_hash": payload_hash,
            "prev_hash": prev_hash,
            "hash": event_hash,
            "signature": compute_signature(get_ledger_key(session), seq, event_hash),
            "created_at": event.created_at,
            "ref_event_id": ref_event_id,
        },
    )
    return event
