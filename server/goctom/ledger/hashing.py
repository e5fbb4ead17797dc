"""The hash and signature formulas of ledger format version 1."""

import hashlib
import hmac
from functools import cache

GENESIS_HASH = "0" * 64


def compute_payload_hash(payload: str) -> str:
    return hashlib.sha256(payload.encode()).hexdigest()


def compute_event_hash(
    prev_hash: str, payload_hash: str, created_at: str, actor_user_id: str
) -> str:
    message = f"{prev_hash}{payload_hash}{created_at}{actor_user_id}"
    return hashlib.sha256(message.encode()).hexdigest()


def compute_signature(ledger_key: str, seq: int, event_hash: str) -> str:
    signer = _create_keyed_hmac(ledger_key).copy()
    signer.update(f"{seq}:{event_hash}".encode())
    return signer.hexdigest()


@cache
def _create_keyed_hmac(ledger_key: str) -> hmac.HMAC:
    """Copying a keyed HMAC is faster than keying a new one for each event."""
    return hmac.new(ledger_key.encode(), digestmod="sha256")
