"""Pure verification of one stored event. It reads no storage and knows no record kinds."""

from dataclasses import dataclass
from typing import Any, NamedTuple

from goctom.ledger.hashing import compute_event_hash, compute_payload_hash, compute_signature
from goctom.ledger.payload import parse_payload


class StoredEvent(NamedTuple):
    """A `ledger_event` row, with each column in the text form that is hashed."""

    seq: int
    id: str
    facility_id: str
    actor_user_id: str
    subject_type: str
    subject_id: str
    type: str
    action: str
    payload: str
    payload_hash: str
    prev_hash: str
    hash: str
    signature: str
    created_at: str
    ref_event_id: str | None


@dataclass(slots=True)
class IntactEvent:
    """An event that passed verification, so `data` is exactly what the server sealed."""

    stored: StoredEvent
    data: dict[str, Any]
    photos: list[str]


def verify_event(event: StoredEvent, ledger_key: str) -> IntactEvent | None:
    """Return `event` with its parsed content, or None if any of its columns was altered."""
    if not (has_valid_hashes(event) and has_valid_signature(event, ledger_key)):
        return None
    payload = parse_payload(event.payload)
    if not _has_matching_columns(event, payload):
        return None
    return IntactEvent(event, payload["data"], payload["photos"])


def has_valid_hashes(event: StoredEvent) -> bool:
    payload_hash = compute_payload_hash(event.payload)
    return event.payload_hash == payload_hash and event.hash == compute_event_hash(
        event.prev_hash, payload_hash, event.created_at, event.actor_user_id
    )


def has_valid_signature(event: StoredEvent, ledger_key: str) -> bool:
    return event.signature == compute_signature(ledger_key, event.seq, event.hash)


def _has_matching_columns(event: StoredEvent, payload: dict[str, Any]) -> bool:
    """Compare the columns that the hash formula leaves out with their copies in `payload`."""
    return (
        event.id == payload.get("id")
        and event.type == payload.get("type")
        and event.action == payload.get("action")
        and event.subject_type == payload.get("subjectType")
        and event.subject_id == payload.get("subjectId")
        and event.facility_id == payload.get("facilityId")
        and event.ref_event_id == payload.get("refEventId")
    )
