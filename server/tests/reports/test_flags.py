from datetime import timedelta
from decimal import Decimal

import pytest

from goctom.core.calendar import get_vietnam_today
from tests.factories import records
from tests.factories.handovers import transfer_record
from tests.factories.records import post_correction, seal_record
from tests.factories.reports import list_flags
from tests.factories.responses import get_body


def list_flag_values(chain, **params):
    flags = list_flags(chain.inspector, **params)
    return [(flag["kind"], flag["value"], flag["threshold"]) for flag in flags]


def seal_harvest(chain, weight_kg, days_ago=0, extra_cycles=()):
    """The chain's pond has 5 ha."""
    harvested_on = (get_vietnam_today() - timedelta(days=days_ago)).isoformat()
    body = records.build_harvest_lot(
        chain.cycle, *extra_cycles, weightKg=weight_kg, harvestedOn=harvested_on
    )
    return seal_record(chain.farm, body)


def seal_trip(chain, temp_c):
    return seal_record(chain.collector, records.build_trip(chain.buyer_lot, tempC=temp_c))


def test_ordinary_chain_has_no_flag(chain):
    chain.create_up_to("released_product_lot")

    assert list_flag_values(chain) == []


def test_harvests_above_500_kg_per_hectare_flag_the_pond(chain):
    seal_harvest(chain, 2000, days_ago=364)
    seal_harvest(chain, 600)

    assert list_flag_values(chain) == [("pond_yield", 520, 500)]


def test_pond_yield_at_the_threshold_is_not_flagged(chain):
    seal_harvest(chain, 2500)

    assert list_flag_values(chain) == []


def test_pond_yield_ignores_harvests_older_than_twelve_months(chain):
    seal_harvest(chain, 2000, days_ago=365)
    seal_harvest(chain, 600)

    assert list_flag_values(chain) == []


def test_pond_yield_counts_a_lot_of_two_cycles_once(chain):
    body = records.build_farm_cycle(chain.pond, chain.received_seed_batch, stockedQty=1000)
    seal_harvest(chain, 2000, extra_cycles=[seal_record(chain.farm, body)])

    assert list_flag_values(chain) == []


def test_enlarging_a_pond_after_stocking_keeps_its_flag(chain):
    seal_harvest(chain, 2600)
    get_body(records.put_pond(chain.farm, chain.pond["id"], areaM2=500_000))

    assert list_flag_values(chain) == [("pond_yield", 520, 500)]


@pytest.mark.parametrize(
    ("product_form", "net_kg", "expected"),
    [
        ("headless", 360, []),
        ("headless", 360.001, [("processing_yield", 72.1, 72)]),
        ("peeled", 310, []),
        ("peeled", 325, [("processing_yield", 65, 62)]),
        ("whole", 500, []),
    ],
)
def test_processing_yield_is_flagged_above_the_threshold_of_its_form(
    chain, product_form, net_kg, expected
):
    body = records.build_product_lot(chain.delivered_lot, productForm=product_form, netKg=net_kg)
    seal_record(chain.plant, body)

    assert list_flag_values(chain) == expected


@pytest.mark.parametrize(("temp_c", "expected"), [(4, []), (4.1, [("trip_temperature", 4.1, 4)])])
def test_trip_is_flagged_above_four_degrees(chain, temp_c, expected):
    seal_trip(chain, temp_c)

    assert list_flag_values(chain) == expected


def test_cold_arrival_keeps_the_flag_of_a_warm_departure(chain):
    get_body(records.post_arrival(chain.collector, seal_trip(chain, 9), tempC=2))

    assert list_flag_values(chain) == [("trip_temperature", 9, 4)]


def test_corrected_temperature_is_not_flagged(chain):
    trip = seal_trip(chain, 20)
    get_body(post_correction(chain.collector, trip, tempC=2))
    get_body(records.post_arrival(chain.collector, trip))

    assert list_flag_values(chain) == []


def test_temperature_corrected_after_an_arrival_without_a_reading_is_not_flagged(chain):
    trip = seal_trip(chain, 20)
    get_body(records.post_arrival(chain.collector, trip))
    get_body(post_correction(chain.collector, trip, tempC=2))

    assert list_flag_values(chain) == []


def test_draft_is_not_flagged(chain):
    records.create_draft(chain.collector, records.build_trip(chain.buyer_lot, tempC=20))

    assert list_flag_values(chain) == []


@pytest.mark.parametrize(("received_kg", "expected"), [(475, []), (450, [("shortfall", 10, 5)])])
def test_shortfall_is_flagged_above_five_percent(chain, received_kg, expected):
    transfer_record(
        chain.farm, chain.collector, chain.harvest_lot, receivedQty=received_kg, note="Ráo nước"
    )

    assert list_flag_values(chain) == expected


@pytest.mark.parametrize(
    ("results", "expected_count"),
    [
        (["fail", "pass"], 1),
        (["fail", "pending", "pass"], 1),
        (["pending", "pass"], 0),
        (["fail"], 0),
    ],
)
def test_batch_is_flagged_when_it_passes_after_failing(chain, results, expected_count):
    for result in results:
        get_body(post_correction(chain.hatchery, chain.seed_batch, testResult=result))

    assert list_flag_values(chain) == [("test_result_reversed", None, None)] * expected_count


def test_flag_names_its_record_and_facility(chain):
    trip = seal_trip(chain, 9)

    [flag] = list_flags(chain.inspector)

    assert flag["recordId"] == trip["id"]
    assert flag["label"] == chain.buyer_lot["code"]
    assert flag["flaggedOn"] == "2025-12-06"
    assert flag["facility"]["name"] == "Thu mua Cửa Lớn"


def test_threshold_is_a_setting(chain, settings, monkeypatch):
    seal_trip(chain, 3)
    monkeypatch.setattr(settings, "flag_trip_temp_c", Decimal("2.5"))

    assert list_flag_values(chain) == [("trip_temperature", 3, 2.5)]


def test_kind_filters_the_flags(chain):
    seal_trip(chain, 9)
    seal_harvest(chain, 2600)

    assert list_flag_values(chain, kind="trip_temperature") == [("trip_temperature", 9, 4)]


def test_facility_filters_the_flags(chain):
    seal_trip(chain, 9)

    assert list_flag_values(chain, facilityId=chain.farm.facility_id) == []


def test_next_page_continues_with_the_older_flag(chain):
    seal_trip(chain, 9)
    seal_harvest(chain, 2600)
    cursor = get_body(chain.inspector.get("/flags", params={"limit": 1}))["nextCursor"]

    assert list_flag_values(chain, cursor=cursor) == [("trip_temperature", 9, 4)]


def test_flagged_product_stays_verified(chain, client):
    seal_trip(chain, 9)

    trace = get_body(client.get(f"/trace/{chain.released_product_lot['traceCode']}"))

    assert trace["badge"] == "verified"
