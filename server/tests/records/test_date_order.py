from datetime import datetime

import pytest

from tests.factories.handovers import transfer_record
from tests.factories.records import (
    build_farm_cycle,
    build_harvest_lot,
    build_pond_log,
    build_product_lot,
    build_seed_batch,
    build_trip,
    get_record,
    post_arrival,
    post_correction,
    put_draft,
    seal_record,
)
from tests.factories.responses import get_body, get_refusal


@pytest.fixture
def early_morning_clock(monkeypatch):
    """05:30 on 8 January in Vietnam, which is still 7 January in UTC."""
    instant = datetime.fromisoformat("2026-01-07T22:30:00Z")
    monkeypatch.setattr("goctom.core.calendar.get_current_time", lambda: instant)


@pytest.mark.usefixtures("early_morning_clock")
def test_dates_are_compared_as_calendar_dates_in_vietnam(chain):
    lot = seal_record(chain.farm, build_harvest_lot(chain.cycle, harvestedOn="2026-01-08"))
    transfer_record(chain.farm, chain.collector, lot)

    trip = seal_record(chain.collector, build_trip(lot, departAt="2026-01-07T23:00:00Z"))

    assert get_record(chain.collector, trip)["recordDate"] == "2026-01-08"


@pytest.mark.usefixtures("early_morning_clock")
def test_date_cannot_be_in_the_future(chain):
    response = put_draft(chain.hatchery, build_seed_batch(producedOn="2026-01-09"))

    assert get_refusal(response) == (422, "date_in_future", "producedOn")


def test_stocking_cannot_precede_production(chain):
    body = build_farm_cycle(chain.pond, chain.received_seed_batch, stockedOn="2025-08-01")

    response = put_draft(chain.farm, body)

    assert get_refusal(response) == (422, "date_too_early", "stockedOn")
    assert response.json()["params"] == {"earliest": "2025-08-02"}


def test_pond_log_cannot_precede_stocking(chain):
    response = put_draft(chain.farm, build_pond_log(chain.cycle, date="2025-08-09"))

    assert get_refusal(response) == (422, "date_too_early", "date")


def test_harvest_cannot_precede_its_latest_stocking(chain):
    body = build_farm_cycle(
        chain.pond, chain.received_seed_batch, stockedOn="2025-10-01", stockedQty=1
    )
    cycles = [chain.cycle, seal_record(chain.farm, body)]

    response = put_draft(chain.farm, build_harvest_lot(*cycles, harvestedOn="2025-09-30"))

    assert get_refusal(response) == (422, "date_too_early", "harvestedOn")


def test_departure_of_a_merged_lot_cannot_precede_a_harvest(chain):
    body = build_trip(chain.buyer_lot, departAt="2025-12-04T23:59:00+07:00")

    assert get_refusal(put_draft(chain.collector, body)) == (422, "date_too_early", "departAt")


def test_departure_of_a_merged_lot_cannot_precede_the_trip_of_an_input(chain):
    body = build_trip(chain.collected_lot, departAt="2025-12-07T06:00:00+07:00")
    seal_record(chain.collector, body)

    response = put_draft(chain.collector, build_trip(chain.buyer_lot))

    assert get_refusal(response) == (422, "date_too_early", "departAt")


def test_trips_of_one_lot_can_be_sealed_in_any_order(chain):
    lot = chain.collected_lot
    seal_record(chain.collector, build_trip(lot, departAt="2025-12-07T06:00:00+07:00"))

    trip = seal_record(chain.collector, build_trip(lot, departAt="2025-12-06T06:00:00+07:00"))

    assert trip["status"] == "sealed"


def test_arrival_cannot_precede_departure(chain):
    response = post_arrival(chain.collector, chain.trip, arriveAt="2025-12-06T05:59:00+07:00")

    assert get_refusal(response) == (422, "arrival_before_departure", "arriveAt")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("packedOn", "2025-12-05", "date_too_early"),
        ("processedOn", "2025-12-05", "date_too_early"),
        ("processedOn", "2025-12-09", "date_too_late"),
        ("expiresOn", "2025-12-08", "date_too_early"),
    ],
)
def test_product_dates_follow_arrival_in_order(chain, field, value, expected_code):
    body = build_product_lot(chain.delivered_lot, packedOn="2025-12-08") | {field: value}

    assert get_refusal(put_draft(chain.plant, body)) == (422, expected_code, field)


def test_packing_without_a_trip_cannot_precede_the_harvest(chain):
    transfer_record(chain.farm, chain.plant, chain.harvest_lot)

    response = put_draft(chain.plant, build_product_lot(chain.harvest_lot, packedOn="2025-12-04"))

    assert get_refusal(response) == (422, "date_too_early", "packedOn")


def test_arrival_sealed_last_cannot_follow_the_packing_date(chain):
    trip = chain.trip
    transfer_record(chain.collector, chain.plant, chain.buyer_lot)
    seal_record(chain.plant, build_product_lot(chain.buyer_lot, packedOn="2025-12-08"))

    response = post_arrival(chain.collector, trip, arriveAt="2025-12-09T00:00:00+07:00")

    assert get_refusal(response) == (422, "date_too_late", "arriveAt")


def test_trip_of_an_input_sealed_last_cannot_follow_the_packing_date(chain):
    transfer_record(chain.collector, chain.plant, chain.buyer_lot)
    seal_record(chain.plant, build_product_lot(chain.buyer_lot, packedOn="2025-12-08"))
    body = build_trip(chain.harvest_lot, departAt="2025-12-09T06:00:00+07:00")

    assert get_refusal(put_draft(chain.collector, body)) == (422, "date_too_late", "departAt")


def test_corrected_production_cannot_follow_a_stocking(chain):
    seal_record(
        chain.farm, build_farm_cycle(chain.pond, chain.received_seed_batch, stockedOn="2025-08-10")
    )

    response = post_correction(chain.hatchery, chain.seed_batch, producedOn="2025-08-11")

    assert get_refusal(response) == (422, "date_too_late", "producedOn")


def test_corrected_stocking_cannot_precede_production(chain):
    response = post_correction(chain.farm, chain.cycle, stockedOn="2025-08-01")

    assert get_refusal(response) == (422, "date_too_early", "stockedOn")


@pytest.mark.parametrize(
    ("build_body", "expected_latest"),
    [(build_pond_log, "2025-09-01"), (build_harvest_lot, "2025-12-05")],
)
def test_corrected_stocking_cannot_follow_a_log_or_harvest(chain, build_body, expected_latest):
    seal_record(chain.farm, build_body(chain.cycle))

    response = post_correction(chain.farm, chain.cycle, stockedOn="2025-12-06")

    assert response.json()["params"] == {"latest": expected_latest}


def test_corrected_harvest_cannot_follow_the_trip_of_a_merged_lot(chain):
    seal_record(chain.collector, build_trip(chain.buyer_lot, departAt="2025-12-06T06:00:00+07:00"))

    response = post_correction(chain.farm, chain.harvest_lot, harvestedOn="2025-12-07")

    assert get_refusal(response) == (422, "date_too_late", "harvestedOn")


def test_corrected_harvest_can_equal_the_departure_date(chain):
    seal_record(chain.collector, build_trip(chain.buyer_lot, departAt="2025-12-06T06:00:00+07:00"))

    lot = get_body(post_correction(chain.farm, chain.harvest_lot, harvestedOn="2025-12-06"))

    assert lot["harvestedOn"] == "2025-12-06"
