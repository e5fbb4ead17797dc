"""Builds the payload and the `ledger_event` row of a new event, without any I/O."""

from collections.abc import Iterable, Mapping
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from goctom.ledger.canonical import encode_canonical_json, format_timestamp
from goctom.ledger.hashing import (
    GENESIS_HASH,
    compute_event_hash,
    compute_payload_hash,
    compute_signature,
)
from goctom.models.ledger import EventAction, EventType, SubjectType

FORMAT_VERSION = 1

# The `seq` and `hash` that the first event follows.
EMPTY_HEAD = (0, GENESIS_HASH)


class EventHeader(NamedTuple):
    """The columns that the payload repeats."""

    id: UUID
    type: EventType
    action: EventAction
    subject_type: SubjectType
    subject_id: UUID
    facility_id: UUID
    ref_event_id: UUID | None


def encode_payload(header: EventHeader, data: Mapping[str, object], photos: Iterable[str]) -> str:
    return encode_canonical_json(
        {
            "version": FORMAT_VERSION,
            "id": header.id,
            "type": header.type,
            "action": header.action,
            "subjectType": header.subject_type,
            "subjectId": header.subject_id,
            "facilityId": header.facility_id,
            "refEventId": header.ref_event_id,
            "data": data,
            "photos": sorted(photos),
        }
    )


def build_event_row(
    header: EventHeader,
    payload: str,
    actor_user_id: str,
    created_at: datetime,
    head: tuple[int, str],
    ledger_key: str,
) -> dict[str, Any]:
    """Return the columns of the event after `head`. `created_at` must be whole milliseconds."""
    head_seq, prev_hash = head
    seq = head_seq + 1
    payload_hash = compute_payload_hash(payload)
    timestamp = format_timestamp(created_at)
    event_hash = compute_event_hash(prev_hash, payload_hash, timestamp, actor_user_id)
    return {
        **header._asdict(),
        "seq": seq,
        "actor_user_id": actor_user_id,
        "payload": payload,
        "payload_hash": payload_hash,
        "prev_hash": prev_hash,
        "hash": event_hash,
        "signature": compute_signature(ledger_key, seq, event_hash),
        "created_at": created_at,
    }
