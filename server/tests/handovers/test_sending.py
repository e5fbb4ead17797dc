import pytest

from tests.factories.handovers import post_handover, send_handover
from tests.factories.records import (
    build_seed_batch,
    create_draft,
    get_stock,
    list_event_actions,
    seal_record,
)
from tests.factories.responses import get_body, get_refusal


def test_open_seed_handover_reduces_the_available_quantity(chain):
    send_handover(chain.hatchery, chain.farm, chain.seed_batch, 100_000)

    assert get_stock(chain.hatchery, chain.seed_batch) == ("sealed", 900_000)


def test_batch_is_handed_over_when_nothing_is_left(chain):
    send_handover(chain.hatchery, chain.farm, chain.received_seed_batch, 900_000)

    assert get_stock(chain.hatchery, chain.seed_batch) == ("handed_over", 0)


@pytest.mark.parametrize(
    ("quantity", "expected_code"),
    [(900_001, "exceeds_available"), (12.5, "quantity_not_whole"), (0, "not_above_minimum")],
)
def test_seed_quantity_must_be_a_whole_number_within_the_remainder(chain, quantity, expected_code):
    response = post_handover(chain.hatchery, chain.farm, chain.received_seed_batch, quantity)

    assert get_refusal(response) == (422, expected_code, "sentQty")


def test_seed_that_failed_its_test_cannot_be_handed_over(chain):
    batch = seal_record(chain.hatchery, build_seed_batch(testResult="fail"))

    response = post_handover(chain.hatchery, chain.farm, batch)

    assert get_refusal(response) == (422, "seed_test_failed", "subjectId")


def test_seed_with_a_pending_test_can_be_handed_over(chain):
    batch = seal_record(chain.hatchery, build_seed_batch(testResult="pending"))

    assert send_handover(chain.hatchery, chain.farm, batch)["status"] == "sent"


def test_sent_lot_is_in_transit(chain):
    send_handover(chain.farm, chain.plant, chain.harvest_lot)

    assert get_stock(chain.farm, chain.harvest_lot) == ("in_transit", 0)


@pytest.mark.parametrize("weight_kg", [499.999, 500.001])
def test_lot_moves_whole(chain, weight_kg):
    response = post_handover(chain.farm, chain.plant, chain.harvest_lot, weight_kg)

    assert get_refusal(response) == (422, "lot_moves_whole", "sentQty")


def test_lot_cannot_be_in_two_open_handovers(chain):
    send_handover(chain.farm, chain.collector, chain.harvest_lot)

    response = post_handover(chain.farm, chain.plant, chain.harvest_lot)

    assert get_refusal(response) == (422, "lot_in_handover", "subjectId")


def test_lot_cannot_be_sent_by_an_earlier_holder(chain):
    response = post_handover(chain.farm, chain.plant, chain.collected_lot)

    assert get_refusal(response) == (422, "lot_not_held", "subjectId")


def test_draft_cannot_be_handed_over(chain):
    draft = create_draft(chain.hatchery, build_seed_batch())

    response = post_handover(chain.hatchery, chain.farm, draft)

    assert get_refusal(response) == (422, "record_not_sealed", None)


def test_batch_of_another_hatchery_cannot_be_handed_over(chain, accounts):
    response = post_handover(accounts.create_member("hatchery"), chain.farm, chain.seed_batch)

    assert get_refusal(response) == (404, "record_not_found", None)


def test_farm_cannot_pass_seed_on_as_a_lot(chain):
    response = post_handover(chain.farm, chain.plant, chain.received_seed_batch, subjectType="lot")

    assert get_refusal(response) == (422, "invalid", "subjectId")


def test_plant_cannot_hand_over(chain, accounts):
    response = post_handover(chain.plant, accounts.create_member("plant"), chain.delivered_lot)

    assert get_refusal(response) == (403, "wrong_role", None)


@pytest.mark.parametrize(
    ("sender", "subject", "receiver_role"),
    [
        ("hatchery", "seed_batch", "transport"),
        ("hatchery", "seed_batch", "plant"),
        ("farm", "harvest_lot", "farm"),
        ("farm", "harvest_lot", "agency"),
        ("collector", "collected_lot", "transport"),
        ("collector", "collected_lot", "farm"),
    ],
)
def test_receiver_must_have_a_next_role(chain, accounts, sender, subject, receiver_role):
    receiver = accounts.create_member(receiver_role)

    response = post_handover(getattr(chain, sender), receiver, getattr(chain, subject))

    assert get_refusal(response) == (422, "receiver_role_invalid", "toFacilityId")


@pytest.mark.parametrize("status", ["pending", "suspended"])
def test_receiver_must_be_approved(chain, accounts, status):
    receiver = accounts.create_member("farm", status)

    response = post_handover(chain.hatchery, receiver, chain.seed_batch)

    assert get_refusal(response) == (422, "receiver_not_approved", "toFacilityId")


def test_facility_without_members_cannot_receive(chain):
    chain.farm.delete("/me").raise_for_status()

    response = post_handover(chain.hatchery, chain.farm, chain.seed_batch)

    assert get_refusal(response) == (422, "receiver_not_approved", "toFacilityId")


def test_pending_facility_cannot_hand_over(chain, accounts):
    hatchery = accounts.create_member("hatchery", "pending")

    response = post_handover(hatchery, chain.farm, create_draft(hatchery, build_seed_batch()))

    assert get_refusal(response) == (422, "facility_not_approved", None)


def test_handover_repeated_with_the_same_id_adds_no_event(chain):
    handover = send_handover(chain.farm, chain.plant, chain.harvest_lot)

    response = post_handover(chain.farm, chain.plant, chain.harvest_lot, id=handover["id"])

    assert get_body(response) == handover
    assert list_event_actions(chain.farm, chain.harvest_lot) == ["commit", "send"]


def test_handover_id_cannot_be_reused_with_other_values(chain):
    handover = send_handover(chain.hatchery, chain.farm, chain.seed_batch, 1)

    response = post_handover(chain.hatchery, chain.farm, chain.seed_batch, 2, id=handover["id"])

    assert get_refusal(response) == (409, "conflict", "id")
