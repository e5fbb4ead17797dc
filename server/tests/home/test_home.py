from datetime import timedelta

import pytest

from goctom.core.calendar import get_vietnam_today
from tests.factories.handovers import send_handover, transfer_record
from tests.factories.records import (
    build_harvest_lot,
    build_pond_log,
    build_seed_batch,
    build_trip,
    create_draft,
    post_correction,
    seal_record,
)
from tests.factories.responses import get_body, list_ids


def get_home(account):
    return get_body(account.get("/home"))


def get_nonzero_counts(account):
    return {name: count for name, count in get_home(account)["counts"].items() if count}


def test_pending_facility_has_an_empty_home(accounts):
    home = get_home(accounts.create_member("farm", "pending"))

    assert (set(home["counts"].values()), home["inbox"], home["events"]) == ({0}, [], [])


def test_hatchery_counts_drafts_open_batches_and_unsent_seed(chain):
    create_draft(chain.hatchery, build_seed_batch())
    send_handover(chain.hatchery, chain.farm, chain.received_seed_batch, 50_000)

    assert get_nonzero_counts(chain.hatchery) == {
        "draftCount": 1,
        "sentHandoverCount": 1,
        "openBatchCount": 1,
        "seedAvailableQty": 850_000,
    }


def test_farm_counts_cycles_lots_and_unstocked_seed(chain):
    today = get_vietnam_today().isoformat()
    seal_record(chain.farm, build_harvest_lot(chain.cycle, weightKg=18.5, harvestedOn=today))

    assert get_nonzero_counts(chain.farm) == {
        "growingCycleCount": 1,
        "openLotCount": 1,
        "stockKg": 18.5,
        "seedAvailableQty": 40_000,
    }


@pytest.mark.parametrize(("days_ago", "expected_count"), [(364, 1), (365, 0)])
def test_cycle_counts_as_growing_for_a_year_after_its_last_entry(chain, days_ago, expected_count):
    log_date = get_vietnam_today() - timedelta(days=days_ago)
    seal_record(chain.farm, build_pond_log(chain.cycle, date=log_date.isoformat()))

    assert get_home(chain.farm)["counts"]["growingCycleCount"] == expected_count


def test_collector_counts_lots_and_open_trips(chain):
    seal_record(chain.collector, build_trip(chain.buyer_lot))

    assert get_nonzero_counts(chain.collector) == {
        "openLotCount": 1,
        "stockKg": 500,
        "openTripCount": 1,
    }


def test_plant_counts_unreleased_products(packed_chain):
    assert get_nonzero_counts(packed_chain.plant) == {"unreleasedProductCount": 1}


def test_inbox_holds_the_latest_five_of_all_counted_open_handovers(chain):
    for quantity in range(1, 7):
        send_handover(chain.hatchery, chain.farm, chain.received_seed_batch, quantity)

    home = get_home(chain.farm)

    assert [handover["sentQty"] for handover in home["inbox"]] == [6, 5, 4, 3, 2]
    assert home["counts"]["incomingHandoverCount"] == 6


def test_inspector_sees_pending_businesses_but_no_pending_agency(chain, accounts):
    farm = accounts.create_member("farm", "pending")
    accounts.create_member("agency", "pending")

    assert list_ids(get_home(chain.inspector)["pendingFacilities"]) == [farm.facility_id]


def test_pending_agency_sees_no_pending_facility(accounts):
    accounts.create_member("farm", "pending")

    assert get_home(accounts.create_member("agency", "pending"))["pendingFacilities"] == []


def test_events_are_the_latest_ten(chain):
    for salinity in range(1, 12):
        seal_record(chain.farm, build_pond_log(chain.cycle, salinityPpt=salinity))

    events = get_home(chain.farm)["events"]

    assert [event["salinityPpt"] for event in events] == [11, 10, 9, 8, 7, 6, 5, 4, 3, 2]


def test_events_include_the_decision_of_the_receiver(chain):
    transfer_record(chain.farm, chain.collector, chain.harvest_lot, receivedQty=490)

    event = get_home(chain.farm)["events"][0]

    assert (event["action"], event["recordId"]) == ("accept", chain.harvest_lot["id"])
    assert (event["counterpartName"], event["amount"]) == ("Thu mua Cửa Lớn", 490)


def test_events_include_the_approval_of_the_facility(chain):
    assert [event["action"] for event in get_home(chain.farm)["events"]] == ["approve"]


def test_each_event_shows_the_amount_that_it_sealed(chain):
    get_body(post_correction(chain.farm, chain.harvest_lot, weightKg=480))

    correction, commit, *_ = get_home(chain.farm)["events"]

    assert (correction["amount"], commit["amount"]) == (480, 500)
