import pytest

from tests.factories.handovers import (
    post_acceptance,
    post_cancellation,
    post_rejection,
    send_handover,
    transfer_record,
)
from tests.factories.records import get_record, get_stock, list_event_actions, post_correction
from tests.factories.responses import get_body, get_refusal


@pytest.fixture
def handover(chain):
    """500 kg on its way from the farm to the plant."""
    return send_handover(chain.farm, chain.plant, chain.harvest_lot)


@pytest.fixture
def seed_handover(chain):
    return send_handover(chain.hatchery, chain.farm, chain.seed_batch, 1_000_000)


def test_acceptance_6_rejected_lot_returns_to_the_farm_as_sealed(chain, handover):
    rejected = get_body(post_rejection(chain.plant, handover, "Tôm bị ươn"))

    lot = get_record(chain.farm, chain.harvest_lot)
    assert (rejected["status"], rejected["reason"]) == ("rejected", "Tôm bị ươn")
    assert (lot["status"], lot["holderFacilityId"]) == ("sealed", chain.farm.facility_id)


def test_rejection_requires_a_reason(chain, handover):
    assert get_refusal(post_rejection(chain.plant, handover, " ")) == (422, "too_short", "reason")


def test_rejection_restores_the_status_and_balance_of_a_collector(chain):
    transfer_record(chain.farm, chain.collector, chain.harvest_lot, receivedQty=490)
    handover = send_handover(chain.collector, chain.plant, chain.harvest_lot, 490)

    get_body(post_rejection(chain.plant, handover))

    assert get_stock(chain.collector, chain.harvest_lot) == ("received", 490)


def test_rejected_lot_can_be_sent_to_the_same_receiver_again(chain, handover):
    get_body(post_rejection(chain.plant, handover))

    transfer_record(chain.farm, chain.plant, chain.harvest_lot, receivedQty=495)

    assert get_stock(chain.plant, chain.harvest_lot) == ("received", 495)


def test_cancellation_restores_the_seed_batch(chain, seed_handover):
    get_body(post_cancellation(chain.hatchery, seed_handover))

    assert get_stock(chain.hatchery, chain.seed_batch) == ("sealed", 1_000_000)


@pytest.mark.parametrize("note", [None, "  "])
def test_acceptance_7_shortfall_above_five_percent_requires_a_note(chain, handover, note):
    response = post_acceptance(chain.plant, handover, receivedQty=450, note=note)

    assert get_refusal(response) == (422, "shortfall_note_required", "note")


def test_acceptance_7_shortfall_with_a_note_is_accepted(chain, handover):
    accepted = get_body(post_acceptance(chain.plant, handover, receivedQty=450, note="Rỉ nước"))

    assert (accepted["status"], accepted["note"]) == ("accepted", "Rỉ nước")


@pytest.mark.parametrize(("received_kg", "expected_status"), [(475, 200), (474.999, 422)])
def test_shortfall_of_exactly_five_percent_needs_no_note(
    chain, handover, received_kg, expected_status
):
    response = post_acceptance(chain.plant, handover, receivedQty=received_kg)

    assert response.status_code == expected_status


def test_acceptance_gives_the_receiver_the_received_weight(chain, handover):
    get_body(post_acceptance(chain.plant, handover, receivedQty=490))

    lot = get_record(chain.plant, chain.harvest_lot)

    assert lot["holderFacilityId"] == chain.plant.facility_id
    assert (lot["weightKg"], lot["availableQty"]) == (500, 490)


def test_received_quantity_cannot_exceed_the_sent_quantity(chain, handover):
    response = post_acceptance(chain.plant, handover, receivedQty=500.001)

    assert get_refusal(response) == (422, "exceeds_sent", "receivedQty")


def test_received_seed_must_be_a_whole_number(chain, seed_handover):
    response = post_acceptance(chain.farm, seed_handover, receivedQty=999_999.5)

    assert get_refusal(response) == (422, "quantity_not_whole", "receivedQty")


def test_seed_that_failed_its_test_after_sending_cannot_be_accepted(chain, seed_handover):
    get_body(post_correction(chain.hatchery, chain.seed_batch, testResult="fail"))

    response = post_acceptance(chain.farm, seed_handover)

    assert get_refusal(response) == (422, "seed_test_failed", None)


def test_handover_from_a_suspended_sender_cannot_be_accepted(chain, accounts, handover):
    accounts.suspend_facility(chain.farm)

    assert get_refusal(post_acceptance(chain.plant, handover)) == (422, "sender_not_approved", None)


def test_handover_from_a_suspended_sender_can_be_rejected(chain, accounts, handover):
    accounts.suspend_facility(chain.farm)

    assert get_body(post_rejection(chain.plant, handover))["status"] == "rejected"


def test_suspended_receiver_cannot_accept(chain, accounts, handover):
    accounts.suspend_facility(chain.plant)

    assert get_refusal(post_acceptance(chain.plant, handover)) == (422, "facility_suspended", None)


@pytest.mark.parametrize(
    ("post_decision", "party"),
    [
        (post_acceptance, "farm"),
        (post_acceptance, "inspector"),
        (post_rejection, "farm"),
        (post_cancellation, "plant"),
    ],
)
def test_decision_by_the_wrong_party_is_forbidden(chain, handover, post_decision, party):
    assert get_refusal(post_decision(getattr(chain, party), handover)) == (403, "forbidden", None)


def test_decision_by_an_unrelated_facility_is_not_found(chain, handover):
    response = post_acceptance(chain.collector, handover)

    assert get_refusal(response) == (404, "handover_not_found", None)


def test_accepted_handover_cannot_be_cancelled(chain, handover):
    get_body(post_acceptance(chain.plant, handover))

    assert get_refusal(post_cancellation(chain.farm, handover)) == (409, "handover_decided", None)


def test_accepted_quantity_cannot_be_changed(chain, handover):
    get_body(post_acceptance(chain.plant, handover))

    response = post_acceptance(chain.plant, handover, receivedQty=499)

    assert get_refusal(response) == (409, "handover_decided", None)


def test_repeated_acceptance_adds_no_event(chain, handover):
    first_reply = get_body(post_acceptance(chain.plant, handover))

    assert get_body(post_acceptance(chain.plant, handover)) == first_reply
    assert list_event_actions(chain.plant, chain.harvest_lot) == ["commit", "send", "accept"]


def test_acceptance_does_not_seal_a_tampered_sent_quantity(chain, handover, owner_connection):
    owner_connection.execute("UPDATE handover SET sent_qty = 900 WHERE id = %s", [handover["id"]])

    get_body(post_acceptance(chain.plant, handover, receivedQty=900))

    assert get_record(chain.plant, chain.harvest_lot)["badge"] == "mismatch"
