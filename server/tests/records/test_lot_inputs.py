from tests.factories.chain import Chain
from tests.factories.handovers import send_handover, transfer_record
from tests.factories.records import (
    build_buyer_lot,
    build_input,
    build_product_lot,
    build_seed_batch,
    create_draft,
    get_stock,
    post_action,
    put_draft,
    seal_record,
)
from tests.factories.responses import get_refusal


def test_merged_lot_derives_its_source_cycles(chain, accounts):
    other = Chain(accounts, collector=chain.collector)

    lot = seal_record(chain.collector, build_buyer_lot(chain.collected_lot, other.collected_lot))

    assert lot["sourceCycleIds"] == sorted([chain.cycle["id"], other.cycle["id"]])


def test_split_leaves_the_remainder_available(chain):
    inputs = [build_input(chain.collected_lot, 120.25)]

    seal_record(chain.collector, build_buyer_lot(inputs=inputs, weightKg=120))

    assert get_stock(chain.collector, chain.collected_lot) == ("received", 379.75)


def test_lot_with_nothing_left_is_processed(chain):
    seal_record(chain.collector, build_buyer_lot(chain.collected_lot))

    assert get_stock(chain.collector, chain.collected_lot) == ("processed", 0)


def test_input_cannot_exceed_the_received_weight(chain):
    transfer_record(chain.farm, chain.plant, chain.harvest_lot, receivedQty=490)
    inputs = [build_input(chain.harvest_lot, 490.001)]

    response = put_draft(chain.plant, build_product_lot(inputs=inputs))

    assert get_refusal(response) == (422, "exceeds_available", "inputs.0.weightKg")


def test_commit_names_the_overdrawn_input_by_its_index_in_the_draft(chain, accounts):
    lots = [chain.collected_lot, Chain(accounts, collector=chain.collector).collected_lot]
    lots.sort(key=lambda lot: lot["id"], reverse=True)
    draft = create_draft(chain.collector, build_buyer_lot(*lots))
    seal_record(chain.collector, build_buyer_lot(lots[1]))

    response = post_action(chain.collector, draft, "commit")

    assert get_refusal(response) == (422, "exceeds_available", "inputs.1.weightKg")


def test_weight_used_by_the_collector_is_not_deducted_again_at_the_plant(chain):
    lot = chain.collected_lot
    seal_record(chain.collector, build_buyer_lot(inputs=[build_input(lot, 200)], weightKg=200))

    transfer_record(chain.collector, chain.plant, lot, 300)

    assert get_stock(chain.plant, lot) == ("received", 300)


def test_buyer_lot_cannot_outweigh_its_inputs(chain):
    response = put_draft(chain.collector, build_buyer_lot(chain.collected_lot, weightKg=500.001))

    assert get_refusal(response) == (422, "exceeds_inputs", "weightKg")


def test_product_lot_cannot_outweigh_its_inputs(chain):
    response = put_draft(chain.plant, build_product_lot(chain.delivered_lot, netKg=500.001))

    assert get_refusal(response) == (422, "exceeds_inputs", "netKg")


def test_inputs_must_be_distinct(chain):
    response = put_draft(chain.collector, build_buyer_lot(chain.collected_lot, chain.collected_lot))

    assert get_refusal(response) == (422, "duplicate_source", "inputs")


def test_input_must_be_held_by_the_facility(chain):
    response = put_draft(chain.plant, build_product_lot(chain.collected_lot))

    assert get_refusal(response) == (422, "lot_not_held", "inputs")


def test_lot_in_an_open_handover_cannot_be_an_input(chain):
    send_handover(chain.collector, chain.plant, chain.collected_lot)

    response = put_draft(chain.collector, build_buyer_lot(chain.collected_lot))

    assert get_refusal(response) == (422, "lot_in_handover", "inputs")


def test_inputs_must_share_one_species(chain, accounts):
    batch = seal_record(chain.hatchery, build_seed_batch(species="whiteleg"))
    whiteleg = Chain(accounts, hatchery=chain.hatchery, seed_batch=batch, collector=chain.collector)
    body = build_buyer_lot(chain.collected_lot, whiteleg.collected_lot)

    assert get_refusal(put_draft(chain.collector, body)) == (422, "mixed_species", "inputs")
