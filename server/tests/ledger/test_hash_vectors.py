import json
from pathlib import Path

import pytest

from goctom.ledger.canonical import encode_canonical_json
from goctom.ledger.hashing import compute_event_hash, compute_payload_hash, compute_signature
from goctom.ledger.verifier import StoredEvent, verify_event

VECTORS = json.loads((Path(__file__).parents[1] / "data" / "hash-vectors.json").read_bytes())
LEDGER_KEY = VECTORS["ledgerKey"]
OTHER_ID = "00000000-0000-4000-8000-000000000099"


@pytest.fixture(params=VECTORS["events"], ids=lambda vector: f"seq{vector['seq']}")
def vector(request):
    return request.param


def build_stored_event(vector):
    payload = vector["payload"]
    return StoredEvent(
        seq=vector["seq"],
        id=payload["id"],
        facility_id=payload["facilityId"],
        actor_user_id=vector["actorUserId"],
        subject_type=payload["subjectType"],
        subject_id=payload["subjectId"],
        type=payload["type"],
        action=payload["action"],
        payload=vector["canonicalJson"],
        payload_hash=vector["payloadHash"],
        prev_hash=vector["prevHash"],
        hash=vector["hash"],
        signature=vector["signature"],
        created_at=vector["createdAt"],
        ref_event_id=payload["refEventId"],
    )


def test_canonical_json_matches_vector(vector):
    assert encode_canonical_json(vector["payload"]) == vector["canonicalJson"]


def test_payload_hash_matches_vector(vector):
    assert compute_payload_hash(vector["canonicalJson"]) == vector["payloadHash"]


def test_event_hash_matches_vector(vector):
    event_hash = compute_event_hash(
        vector["prevHash"], vector["payloadHash"], vector["createdAt"], vector["actorUserId"]
    )

    assert event_hash == vector["hash"]


def test_signature_matches_vector(vector):
    assert compute_signature(LEDGER_KEY, vector["seq"], vector["hash"]) == vector["signature"]


def test_verifier_returns_data_of_unaltered_event(vector):
    assert verify_event(build_stored_event(vector), LEDGER_KEY).data == vector["payload"]["data"]


@pytest.mark.parametrize("column", StoredEvent._fields)
def test_verifier_rejects_change_to_any_column(column):
    event = build_stored_event(VECTORS["events"][1])

    altered = event._replace(**{column: 7 if column == "seq" else OTHER_ID})

    assert verify_event(altered, LEDGER_KEY) is None


def test_verifier_rejects_event_rehashed_without_the_key():
    event = build_stored_event(VECTORS["events"][1])
    payload = event.payload.replace("500.000", "900.000")
    payload_hash = compute_payload_hash(payload)
    event_hash = compute_event_hash(
        event.prev_hash, payload_hash, event.created_at, event.actor_user_id
    )

    rehashed = event._replace(payload=payload, payload_hash=payload_hash, hash=event_hash)

    assert verify_event(rehashed, LEDGER_KEY) is None
