"""Balances computed from event payloads, independently of the server's own queries."""

from collections import Counter
from decimal import Decimal


def replay_balances(payloads):
    """Compute each (facility id, record id) balance from the ledger alone."""
    balances = Counter()
    # A later event of a record or a handover supersedes the values of the earlier ones.
    latest = {}
    for payload in payloads:
        key, data = (payload["facilityId"], payload["subjectId"]), payload["data"]
        if payload["action"] == "close":
            balances[key] -= data["writtenOffQty"]
        elif payload["action"] == "dispatch":
            balances[key] -= Decimal(data["weightKg"])
        elif payload["action"] != "release":
            latest[payload["subjectId"]] = payload
    for payload in latest.values():
        for key, change in list_balance_changes(payload):
            balances[key] += change
    return balances


def list_balance_changes(payload):
    facility_id, subject_id, data = payload["facilityId"], payload["subjectId"], payload["data"]
    for field in data.keys() & {"quantity", "weightKg", "netKg"}:
        yield (facility_id, subject_id), Decimal(data[field])
    for lot_input in data.get("inputs", []):
        yield (facility_id, lot_input["lotId"]), -Decimal(lot_input["weightKg"])
    if "stockedQty" in data:
        yield (facility_id, data["seedBatchId"]), -data["stockedQty"]
    if data.get("status") in ("sent", "accepted"):
        yield (data["fromFacilityId"], data["subjectId"]), -Decimal(data["sentQty"])
    if data.get("status") == "accepted":
        yield (data["toFacilityId"], data["subjectId"]), Decimal(data["receivedQty"])
