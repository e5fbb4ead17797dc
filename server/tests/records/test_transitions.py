import pytest

from tests.factories.handovers import (
    post_handover,
    send_handover,
    transfer_record,
)
from tests.factories.records import (
    build_product_lot,
    build_trip,
    create_draft,
    get_record,
    get_stock,
    list_event_actions,
    post_action,
    post_arrival,
    post_correction,
    put_draft,
    seal_record,
)
from tests.factories.responses import get_body, get_refusal


def test_trip_needs_a_lot_that_the_facility_has_held(chain):
    response = put_draft(chain.collector, build_trip(chain.harvest_lot))

    assert get_refusal(response) == (422, "source_not_found", "lotId")


def test_trip_can_be_sealed_after_the_delivery(chain):
    transfer_record(chain.collector, chain.plant, chain.collected_lot)

    assert seal_record(chain.collector, build_trip(chain.collected_lot))["status"] == "sealed"


def test_trip_committed_with_an_arrival_time_has_arrived(chain):
    body = build_trip(chain.collected_lot, arriveAt="2025-12-06T09:20:00+07:00")

    assert seal_record(chain.collector, body)["status"] == "arrived"


def test_arrival_is_a_second_event(chain):
    trip = get_body(post_arrival(chain.collector, chain.trip, tempC=3.5))

    assert (trip["status"], trip["tempC"]) == ("arrived", 3.5)
    assert list_event_actions(chain.collector, trip) == ["commit", "arrive"]


def test_arrival_without_a_temperature_keeps_the_one_at_departure(chain):
    assert get_body(post_arrival(chain.collector, chain.trip))["tempC"] == 2


def test_repeated_arrival_adds_no_event(chain):
    first_reply = get_body(post_arrival(chain.collector, chain.trip))

    assert get_body(post_arrival(chain.collector, chain.trip)) == first_reply
    assert list_event_actions(chain.collector, chain.trip) == ["commit", "arrive"]


def test_trip_cannot_arrive_again_at_another_time(chain):
    get_body(post_arrival(chain.collector, chain.trip))

    response = post_arrival(chain.collector, chain.trip, arriveAt="2025-12-06T11:00:00+07:00")

    assert get_refusal(response) == (409, "already_arrived", None)


def test_arrival_cannot_be_corrected_to_null(chain):
    get_body(post_arrival(chain.collector, chain.trip))

    response = post_correction(chain.collector, chain.trip, arriveAt=None)

    assert get_refusal(response) == (422, "arrival_required", "arriveAt")


def test_only_a_trip_can_arrive(chain):
    response = post_arrival(chain.hatchery, chain.seed_batch)

    assert get_refusal(response) == (422, "action_not_available", None)


@pytest.fixture
def closed_batch(chain):
    return get_body(post_action(chain.hatchery, chain.received_seed_batch, "close"))


def test_close_writes_off_the_remainder(chain, closed_batch):
    events = get_record(chain.hatchery, closed_batch)["events"]

    assert events[-1]["data"] == {"writtenOffQty": 900_000}
    assert get_stock(chain.hatchery, closed_batch) == ("closed", 0)


def test_close_leaves_the_balance_of_the_farm(chain, closed_batch):
    assert get_record(chain.farm, closed_batch)["availableQty"] == 100_000


def test_repeated_close_adds_no_event(chain, closed_batch):
    get_body(post_action(chain.hatchery, closed_batch, "close"))

    assert list_event_actions(chain.hatchery, closed_batch).count("close") == 1


def test_closed_batch_cannot_be_handed_over(chain, closed_batch):
    response = post_handover(chain.hatchery, chain.farm, closed_batch, 1)

    assert get_refusal(response) == (422, "batch_closed", "subjectId")


def test_quantity_of_a_closed_batch_cannot_be_corrected(chain, closed_batch):
    response = post_correction(chain.hatchery, closed_batch, quantity=2_000_000)

    assert get_refusal(response) == (422, "batch_closed", "quantity")


def test_batch_with_an_open_handover_cannot_be_closed(chain):
    send_handover(chain.hatchery, chain.farm, chain.seed_batch, 1)

    response = post_action(chain.hatchery, chain.seed_batch, "close")

    assert get_refusal(response) == (422, "batch_in_handover", None)


def test_released_product_lot_traces_as_verified(chain, client):
    product = get_body(post_action(chain.plant, chain.product_lot, "release"))

    assert product["status"] == "released"
    assert get_body(client.get(f"/trace/{product['traceCode']}"))["badge"] == "verified"


def test_repeated_release_adds_no_event(chain):
    get_body(post_action(chain.plant, chain.released_product_lot, "release"))

    assert list_event_actions(chain.plant, chain.product_lot) == ["commit", "release"]


def test_draft_cannot_be_released(chain):
    draft = create_draft(chain.plant, build_product_lot(chain.delivered_lot))

    response = post_action(chain.plant, draft, "release")

    assert get_refusal(response) == (422, "record_not_sealed", None)


@pytest.mark.parametrize("action", ["close", "release"])
def test_close_and_release_refuse_other_kinds(chain, action):
    response = post_action(chain.farm, chain.cycle, action)

    assert get_refusal(response) == (422, "action_not_available", None)
