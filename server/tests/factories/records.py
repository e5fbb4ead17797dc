"""Valid draft bodies, and the requests that save and seal them. Records are reply JSON."""

import secrets
from uuid import uuid4

from tests.factories.responses import get_body


def build_seed_batch(**overrides):
    return {
        "kind": "seed_batch",
        "batchCode": f"PL15-{secrets.token_hex(4).upper()}",
        "broodstockOrigin": "Rạch Gốc, Cà Mau",
        "quantity": 1_000_000,
        "producedOn": "2025-08-02",
        "testResult": "pass",
    } | overrides


def build_farm_cycle(pond, seed_batch, **overrides):
    return {
        "kind": "farm_cycle",
        "pondId": pond["id"],
        "seedBatchId": seed_batch["id"],
        "stockedOn": "2025-08-10",
        "stockedQty": 60_000,
    } | overrides


def build_pond_log(cycle, **overrides):
    return {
        "kind": "pond_log",
        "cycleId": cycle["id"],
        "date": "2025-09-01",
        "salinityPpt": 22,
        "waterLevelCm": 80,
        "mortalityPct": 1.5,
        "note": "Thức ăn tự nhiên",
    } | overrides


def build_harvest_lot(*cycles, **overrides):
    return {
        "kind": "harvest_lot",
        "sourceCycleIds": [cycle["id"] for cycle in cycles],
        "harvestedOn": "2025-12-05",
        "weightKg": 500,
    } | overrides


def build_input(lot, weight_kg=None):
    return {"lotId": lot["id"], "weightKg": lot["weightKg"] if weight_kg is None else weight_kg}


def build_buyer_lot(*lots, **overrides):
    """Merge the whole of each of `lots`."""
    return {
        "kind": "buyer_lot",
        "inputs": [build_input(lot) for lot in lots],
        "weightKg": round(sum(lot["weightKg"] for lot in lots), 3),
    } | overrides


def build_trip(lot, **overrides):
    return {
        "kind": "trip",
        "lotId": lot["id"],
        "vehiclePlate": "69C-123.45",
        "departAt": "2025-12-06T06:00:00+07:00",
        "tempC": 2,
    } | overrides


def build_product_lot(*lots, **overrides):
    """Pack 400 kg from the whole of each of `lots`."""
    return {
        "kind": "product_lot",
        "inputs": [build_input(lot) for lot in lots],
        "productType": "Tôm sú nguyên con đông lạnh",
        "netKg": 400,
        "packedOn": "2025-12-08",
        "expiresOn": "2099-12-08",
    } | overrides


def build_pond(**overrides):
    return {
        "name": "Vuông Đông",
        "areaM2": 50_000,
        "lat": 8.65,
        "lng": 104.98,
        "mangroveCoverPct": 55,
    } | overrides


def put_pond(farm, pond_id, **overrides):
    return farm.put(f"/ponds/{pond_id}", json=build_pond(**overrides))


def create_pond(farm, **overrides):
    return get_body(put_pond(farm, uuid4(), **overrides))


def put_draft(account, body, record_id=None):
    return account.put(f"/records/{record_id or uuid4()}", json=body)


def post_action(account, record, action, **body):
    return account.post(f"/records/{record['id']}/{action}", json=body)


def post_correction(account, record, **changes):
    return post_action(account, record, "corrections", reason="Nhập nhầm", changes=changes)


def post_arrival(account, trip, **overrides):
    body = {"arriveAt": "2025-12-06T09:20:00+07:00"} | overrides
    return post_action(account, trip, "arrive", **body)


def post_dispatch(plant, product_lot, **overrides):
    body = {"buyerName": "Siêu thị Biển Xanh", "dispatchedOn": "2025-12-10", "weightKg": 100}
    return post_action(plant, product_lot, "dispatches", **body | overrides)


def post_recall(account, record, **overrides):
    body = {"recordId": record["id"], "reason": "Dư lượng kháng sinh"}
    return account.post("/recalls", json=body | overrides)


def post_lift(account, recall):
    return account.post(f"/recalls/{recall['id']}/lift", json={"reason": "Kiểm nghiệm lại đạt"})


def create_draft(account, body):
    return get_body(put_draft(account, body))


def seal_record(account, body):
    return get_body(post_action(account, create_draft(account, body), "commit"))


def get_record(account, record):
    return get_body(account.get(f"/records/{record['id']}"))


def get_stock(account, record):
    """Return the status of `record` and the quantity of it that `account` can use."""
    detail = get_record(account, record)
    return detail["status"], detail["availableQty"]


def list_event_actions(account, record):
    return [event["action"] for event in get_record(account, record)["events"]]


def list_records(account, **params):
    return get_body(account.get("/records", params=params))["items"]
