"""Requests that send and decide handovers."""

from tests.factories.responses import get_body


def post_handover(sender, receiver, record, quantity=None, **overrides):
    """Send `quantity` of a seed batch or lot; by default its sealed quantity."""
    is_seed = record["kind"] == "seed_batch"
    sealed_quantity = record.get("quantity" if is_seed else "weightKg")
    body = {
        "subjectType": "seed" if is_seed else "lot",
        "subjectId": record["id"],
        "toFacilityId": receiver.facility_id,
        "sentQty": sealed_quantity if quantity is None else quantity,
    }
    return sender.post("/handovers", json=body | overrides)


def post_acceptance(receiver, handover, **overrides):
    body = {"receivedQty": handover["sentQty"]} | overrides
    return receiver.post(f"/handovers/{handover['id']}/accept", json=body)


def post_rejection(receiver, handover, reason="Tôm bị ươn"):
    return receiver.post(f"/handovers/{handover['id']}/reject", json={"reason": reason})


def post_cancellation(sender, handover):
    return sender.post(f"/handovers/{handover['id']}/cancel")


def send_handover(sender, receiver, record, quantity=None):
    return get_body(post_handover(sender, receiver, record, quantity))


def transfer_record(sender, receiver, record, quantity=None, **acceptance):
    """Send and accept; return the accepted handover."""
    handover = send_handover(sender, receiver, record, quantity)
    return get_body(post_acceptance(receiver, handover, **acceptance))
