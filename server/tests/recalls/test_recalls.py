from uuid import uuid4

import pytest

from tests.factories.chain import Chain
from tests.factories.handovers import post_acceptance, post_handover, post_rejection, send_handover
from tests.factories.records import (
    build_buyer_lot,
    build_farm_cycle,
    build_harvest_lot,
    build_input,
    build_pond_log,
    get_record,
    list_event_actions,
    list_records,
    post_action,
    post_correction,
    post_dispatch,
    post_lift,
    post_recall,
    put_draft,
    seal_record,
)
from tests.factories.responses import get_body, get_refusal, list_ids


def recall_seed_batch(chain):
    return get_body(post_recall(chain.inspector, chain.seed_batch))


def list_recalls(account, **params):
    return get_body(account.get("/recalls", params=params))["items"]


def test_preview_counts_the_record_and_its_descendants(chain):
    get_body(post_dispatch(chain.plant, chain.released_product_lot, weightKg=100))

    preview = get_body(chain.inspector.get(f"/records/{chain.cycle['id']}/recall-preview"))

    assert preview == {
        "cycleCount": 1,
        "lotCount": 2,
        "productCount": 1,
        "releasedProductCount": 1,
        "facilityCount": 3,
        "stockKg": 300,
        "dispatchedKg": 100,
    }


def test_recall_reaches_the_descendants_and_nothing_else(packed_chain, accounts):
    unrelated_product = Chain(accounts, plant=packed_chain.plant).product_lot

    get_body(post_recall(packed_chain.inspector, packed_chain.harvest_lot))

    recalled_rows = [row for row in list_records(packed_chain.inspector) if row["isRecalled"]]
    assert [row["kind"] for row in recalled_rows] == ["product_lot", "buyer_lot", "harvest_lot"]
    assert unrelated_product["id"] not in list_ids(recalled_rows)


def test_trace_shows_the_recall_and_stays_verified(chain, client):
    trace_code = chain.released_product_lot["traceCode"]
    recall_seed_batch(chain)

    trace = get_body(client.get(f"/trace/{trace_code}"))

    assert (trace["recall"]["reason"], trace["badge"]) == ("Dư lượng kháng sinh", "verified")


def test_recalled_seed_cannot_be_handed_over(chain):
    recall_seed_batch(chain)

    response = post_handover(chain.hatchery, chain.farm, chain.seed_batch)

    assert get_refusal(response) == (422, "record_recalled", "subjectId")


def test_recalled_seed_cannot_be_stocked(chain):
    body = build_farm_cycle(chain.pond, chain.received_seed_batch)
    recall_seed_batch(chain)

    assert get_refusal(put_draft(chain.farm, body)) == (422, "record_recalled", "seedBatchId")


def test_stocking_of_recalled_seed_cannot_be_corrected_upward(chain):
    cycle = chain.cycle
    recall_seed_batch(chain)

    response = post_correction(chain.farm, cycle, stockedQty=60_001)

    assert get_refusal(response) == (422, "record_recalled", "stockedQty")


@pytest.mark.parametrize(("input_kg", "expected_status"), [(399, 200), (401, 422)])
def test_recalled_input_can_be_corrected_only_downward(chain, input_kg, expected_status):
    lot = chain.collected_lot
    part = seal_record(
        chain.collector, build_buyer_lot(inputs=[build_input(lot, 400)], weightKg=390)
    )
    recall_seed_batch(chain)

    response = post_correction(chain.collector, part, inputs=[build_input(lot, input_kg)])

    assert response.status_code == expected_status


def test_descendant_cycle_cannot_be_harvested(chain):
    body = build_harvest_lot(chain.cycle)
    recall_seed_batch(chain)

    assert get_refusal(put_draft(chain.farm, body)) == (422, "record_recalled", "sourceCycleIds")


def test_descendant_cycle_still_takes_pond_logs(chain):
    body = build_pond_log(chain.cycle)
    recall_seed_batch(chain)

    assert seal_record(chain.farm, body)["status"] == "sealed"


def test_descendant_lot_cannot_be_an_input(chain):
    body = build_buyer_lot(chain.collected_lot)
    recall_seed_batch(chain)

    assert get_refusal(put_draft(chain.collector, body)) == (422, "record_recalled", "inputs")


def test_descendant_lot_cannot_be_accepted(chain):
    handover = send_handover(chain.farm, chain.plant, chain.harvest_lot)
    recall_seed_batch(chain)

    assert get_refusal(post_acceptance(chain.plant, handover)) == (422, "record_recalled", None)


def test_descendant_lot_can_be_rejected(chain):
    handover = send_handover(chain.farm, chain.plant, chain.harvest_lot)
    recall_seed_batch(chain)

    assert get_body(post_rejection(chain.plant, handover))["status"] == "rejected"


def test_descendant_product_cannot_be_released(chain):
    product = chain.product_lot
    recall_seed_batch(chain)

    response = post_action(chain.plant, product, "release")

    assert get_refusal(response) == (422, "record_recalled", None)


def test_descendant_product_cannot_be_dispatched(chain):
    product = chain.released_product_lot
    recall_seed_batch(chain)

    assert get_refusal(post_dispatch(chain.plant, product)) == (422, "record_recalled", None)


@pytest.mark.parametrize(
    ("issuer", "expected_type"), [("plant", "seal"), ("inspector", "inspection")]
)
def test_recall_of_a_product_is_sealed(chain, issuer, expected_type):
    recall = get_body(post_recall(getattr(chain, issuer), chain.product_lot))

    event = get_record(chain.plant, chain.product_lot)["events"][-1]

    assert (event["type"], event["action"]) == (expected_type, "recall")
    assert event["data"] == {"recallId": recall["id"], "reason": "Dư lượng kháng sinh"}


@pytest.mark.parametrize(
    ("issuer", "record"), [("plant", "delivered_lot"), ("farm", "harvest_lot")]
)
def test_business_cannot_recall_a_lot(chain, issuer, record):
    response = post_recall(getattr(chain, issuer), getattr(chain, record))

    assert get_refusal(response) == (403, "forbidden", None)


def test_plant_cannot_recall_the_product_of_another_plant(chain, accounts):
    response = post_recall(accounts.create_member("plant"), chain.released_product_lot)

    assert get_refusal(response) == (404, "record_not_found", None)


def test_pond_log_cannot_be_recalled(chain):
    response = post_recall(chain.inspector, chain.pond_log)

    assert get_refusal(response) == (422, "action_not_available", "recordId")


def test_record_has_one_active_recall_at_most(chain):
    recall_seed_batch(chain)

    response = post_recall(chain.inspector, chain.seed_batch)

    assert get_refusal(response) == (409, "already_recalled", None)


def test_recall_repeated_with_the_same_id_returns_the_first(chain):
    recall = recall_seed_batch(chain)

    assert get_body(post_recall(chain.inspector, chain.seed_batch, id=recall["id"])) == recall


def test_holder_sees_the_recall_on_home(packed_chain):
    recall = recall_seed_batch(packed_chain)

    home = get_body(packed_chain.plant.get("/home"))

    assert (home["recalls"], home["counts"]["activeRecallCount"]) == ([recall], 1)


def test_receiver_of_an_open_handover_sees_the_recall(chain):
    send_handover(chain.farm, chain.plant, chain.harvest_lot)
    recall = recall_seed_batch(chain)

    assert list_recalls(chain.plant) == [recall]


def test_unaffected_facility_sees_no_recall(chain, accounts):
    other = Chain(accounts)
    send_handover(other.hatchery, other.farm, other.received_seed_batch, 1)
    recall_seed_batch(chain)

    assert list_recalls(other.farm) == []


def test_lifting_unblocks_the_descendants(packed_chain):
    get_body(post_lift(packed_chain.inspector, recall_seed_batch(packed_chain)))

    response = post_action(packed_chain.plant, packed_chain.product_lot, "release")

    assert get_body(response)["status"] == "released"


def test_lifting_one_recall_leaves_another_in_force(packed_chain):
    product_recall = get_body(post_recall(packed_chain.plant, packed_chain.product_lot))

    get_body(post_lift(packed_chain.inspector, recall_seed_batch(packed_chain)))

    assert get_record(packed_chain.plant, packed_chain.product_lot)["recalls"] == [product_recall]


def test_repeated_lift_is_sealed_once(chain):
    recall = recall_seed_batch(chain)

    get_body(post_lift(chain.inspector, recall))
    get_body(post_lift(chain.inspector, recall))

    assert list_event_actions(chain.inspector, chain.seed_batch) == [
        "commit",
        "recall",
        "lift_recall",
    ]


def test_list_filters_by_status(chain):
    lifted = get_body(post_lift(chain.inspector, recall_seed_batch(chain)))
    active = recall_seed_batch(chain)

    assert list_recalls(chain.inspector, status="lifted") == [lifted]
    assert list_recalls(chain.inspector, status="active") == [active]


def test_plant_cannot_lift_its_own_recall(chain):
    recall = get_body(post_recall(chain.plant, chain.product_lot))

    assert get_refusal(post_lift(chain.plant, recall)) == (403, "inspector_required", None)


def test_lifting_an_unknown_recall_is_not_found(chain):
    response = post_lift(chain.inspector, {"id": uuid4()})

    assert get_refusal(response) == (404, "recall_not_found", None)
