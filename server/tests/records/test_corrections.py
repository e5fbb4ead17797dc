from uuid import uuid4

import pytest

from tests.factories.handovers import send_handover, transfer_record
from tests.factories.records import (
    build_buyer_lot,
    build_harvest_lot,
    build_input,
    build_seed_batch,
    create_draft,
    get_record,
    get_stock,
    post_action,
    post_correction,
    seal_record,
)
from tests.factories.responses import get_body, get_refusal
from tests.support.photos import upload_photo


def test_corrected_record_takes_the_new_value_and_verifies(chain):
    get_body(post_correction(chain.farm, chain.harvest_lot, weightKg=480.5))

    lot = get_record(chain.farm, chain.harvest_lot)

    assert (lot["weightKg"], lot["badge"]) == (480.5, "verified")


def test_history_keeps_every_version_with_its_reason(chain):
    get_body(post_correction(chain.farm, chain.harvest_lot, weightKg=480))

    events = get_record(chain.farm, chain.harvest_lot)["events"]

    assert [
        (event["type"], event["data"]["weightKg"], event["data"].get("reason")) for event in events
    ] == [("seal", "500.000", None), ("correction", "480.000", "Nhập nhầm")]


def test_correction_refers_to_the_latest_seal(chain):
    get_body(post_correction(chain.farm, chain.pond_log, salinityPpt=20))
    get_body(post_correction(chain.farm, chain.pond_log, salinityPpt=21))

    commit, first, second = get_record(chain.farm, chain.pond_log)["events"]

    assert (first["refEventId"], second["refEventId"]) == (commit["id"], first["id"])


def test_corrected_record_with_a_photo_verifies(chain):
    draft = create_draft(chain.hatchery, build_seed_batch())
    get_body(upload_photo(chain.hatchery, draft["id"]))
    get_body(post_action(chain.hatchery, draft, "commit"))

    get_body(post_correction(chain.hatchery, draft, quantity=5))

    assert get_record(chain.hatchery, draft)["badge"] == "verified"


def test_correction_does_not_seal_a_tampered_value_of_another_field(chain, owner_connection):
    lot = chain.harvest_lot
    owner_connection.execute("UPDATE lot SET weight_kg = 900")

    get_body(post_correction(chain.farm, lot, sizeCount=20))

    assert get_record(chain.farm, lot)["badge"] == "mismatch"


def test_correction_requires_a_reason(chain):
    response = post_action(
        chain.farm, chain.pond_log, "corrections", reason=" ", changes={"salinityPpt": 20}
    )

    assert get_refusal(response) == (422, "too_short", "reason")


@pytest.mark.parametrize("changes", [{}, {"salinityPpt": 22}])
def test_correction_must_change_a_value(chain, changes):
    response = post_correction(chain.farm, chain.pond_log, **changes)

    assert get_refusal(response) == (422, "no_changes", "changes")


@pytest.mark.parametrize("field", ["cycleId", "status", "kind", "photoIds", "weightKg"])
def test_links_and_fields_outside_the_draft_cannot_be_corrected(chain, field):
    response = post_correction(chain.farm, chain.pond_log, **{field: str(uuid4())})

    assert get_refusal(response) == (422, "field_not_correctable", field)


@pytest.mark.parametrize(("value", "expected_code"), [(46, "above_maximum"), (None, "required")])
def test_corrected_value_must_be_valid(chain, value, expected_code):
    response = post_correction(chain.farm, chain.pond_log, salinityPpt=value)

    assert get_refusal(response) == (422, expected_code, "salinityPpt")


def test_draft_cannot_be_corrected(chain):
    draft = create_draft(chain.hatchery, build_seed_batch())

    response = post_correction(chain.hatchery, draft, quantity=5)

    assert get_refusal(response) == (422, "record_not_sealed", None)


def test_holder_cannot_correct_a_lot_of_another_author(chain):
    response = post_correction(chain.collector, chain.collected_lot, sizeCount=20)

    assert get_refusal(response) == (403, "forbidden", None)


def test_seed_quantity_cannot_fall_below_what_was_sent(chain):
    response = post_correction(chain.hatchery, chain.received_seed_batch, quantity=99_999)

    assert get_refusal(response) == (422, "below_used", "quantity")


def test_batch_corrected_to_the_sent_quantity_is_handed_over(chain):
    batch = get_body(post_correction(chain.hatchery, chain.received_seed_batch, quantity=100_000))

    assert batch["status"] == "handed_over"


def test_seed_test_can_be_corrected_to_fail_after_release_and_close(chain):
    get_body(post_action(chain.plant, chain.product_lot, "release"))
    get_body(post_action(chain.hatchery, chain.seed_batch, "close"))

    batch = get_body(post_correction(chain.hatchery, chain.seed_batch, testResult="fail"))

    assert (batch["testResult"], batch["status"]) == ("fail", "closed")


def test_species_can_be_corrected_before_the_first_harvest(chain):
    draft = create_draft(chain.farm, build_harvest_lot(chain.cycle))

    get_body(post_correction(chain.hatchery, chain.seed_batch, species="whiteleg"))

    assert get_body(post_action(chain.farm, draft, "commit"))["species"] == "whiteleg"


def test_species_cannot_be_corrected_after_a_harvest(chain):
    seal_record(chain.farm, build_harvest_lot(chain.cycle))

    response = post_correction(chain.hatchery, chain.seed_batch, species="whiteleg")

    assert get_refusal(response) == (422, "species_in_use", "species")


def test_stocked_quantity_can_rise_to_the_received_quantity(chain):
    get_body(post_correction(chain.farm, chain.cycle, stockedQty=100_000))

    assert get_record(chain.farm, chain.seed_batch)["availableQty"] == 0


def test_stocked_quantity_cannot_rise_above_the_received_quantity(chain):
    response = post_correction(chain.farm, chain.cycle, stockedQty=100_001)

    assert get_refusal(response) == (422, "exceeds_available", "stockedQty")


def test_lot_weight_cannot_be_corrected_in_an_open_handover(chain):
    send_handover(chain.farm, chain.collector, chain.harvest_lot)

    response = post_correction(chain.farm, chain.harvest_lot, weightKg=600)

    assert get_refusal(response) == (422, "weight_locked", "weightKg")


def test_lot_weight_cannot_be_corrected_after_acceptance(chain):
    response = post_correction(chain.farm, chain.collected_lot, weightKg=600)

    assert get_refusal(response) == (422, "weight_locked", "weightKg")


def test_lot_weight_cannot_fall_below_what_was_used(chain):
    inputs = [build_input(chain.buyer_lot, 300)]
    seal_record(chain.collector, build_buyer_lot(inputs=inputs, weightKg=300))

    response = post_correction(chain.collector, chain.buyer_lot, weightKg=299)

    assert get_refusal(response) == (422, "below_used", "weightKg")


def test_net_weight_cannot_rise_above_the_inputs(chain):
    response = post_correction(chain.plant, chain.product_lot, netKg=501)

    assert get_refusal(response) == (422, "exceeds_inputs", "netKg")


def test_lowering_an_input_returns_the_weight_to_its_lot(chain):
    inputs = [build_input(chain.delivered_lot, 450)]

    get_body(post_correction(chain.plant, chain.product_lot, inputs=inputs))

    assert get_stock(chain.plant, chain.delivered_lot) == ("received", 50)


def test_input_cannot_rise_above_the_weight_of_its_lot(chain):
    inputs = [build_input(chain.delivered_lot, 501)]

    response = post_correction(chain.plant, chain.product_lot, inputs=inputs)

    assert get_refusal(response) == (422, "exceeds_available", "inputs.0.weightKg")


def test_input_cannot_change_after_the_rest_of_its_lot_was_handed_on(chain):
    source = chain.collected_lot
    body = build_buyer_lot(inputs=[build_input(source, 200)], weightKg=100)
    lot = seal_record(chain.collector, body)
    transfer_record(chain.collector, chain.plant, source, 300)

    response = post_correction(chain.collector, lot, inputs=[build_input(source, 150)])

    assert get_refusal(response) == (422, "lot_not_held", "inputs")


def test_input_cannot_be_corrected_to_another_lot(chain):
    inputs = [build_input(chain.harvest_lot)]

    response = post_correction(chain.plant, chain.product_lot, inputs=inputs)

    assert get_refusal(response) == (422, "field_not_correctable", "inputs")
