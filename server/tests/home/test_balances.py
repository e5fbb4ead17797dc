from tests.factories.handovers import send_handover
from tests.factories.records import (
    build_farm_cycle,
    build_harvest_lot,
    build_seed_batch,
    create_draft,
    seal_record,
)
from tests.factories.responses import get_body, list_ids


def get_balances(account):
    return get_body(account.get("/balances"))


def test_hatchery_gets_the_remainder_of_each_open_batch(chain):
    create_draft(chain.hatchery, build_seed_batch())
    send_handover(chain.hatchery, chain.farm, chain.seed_batch, 250_000)

    batches = get_balances(chain.hatchery)["seedBatches"]

    assert [batch["availableQty"] for batch in batches] == [750_000]


def test_farm_gets_its_unstocked_seed(packed_chain):
    [balance] = get_balances(packed_chain.farm)["seedBalances"]

    assert (balance["hatcheryName"], balance["availableQty"]) == ("Trại giống Năm Căn", 40_000)


def test_fully_stocked_seed_is_left_out(chain):
    body = build_farm_cycle(chain.pond, chain.received_seed_batch, stockedQty=100_000)
    seal_record(chain.farm, body)

    assert get_balances(chain.farm)["seedBalances"] == []


def test_cycle_stays_available_after_its_harvests_have_left(packed_chain):
    [cycle] = get_balances(packed_chain.farm)["cycles"]

    assert (cycle["pondName"], cycle["status"]) == ("Vuông Đông", "handed_over")


def test_cycle_without_an_entry_for_a_year_is_listed_as_idle(packed_chain):
    [cycle] = get_balances(packed_chain.farm)["cycles"]

    assert cycle["isIdle"] is True


def test_held_lot_carries_its_balance_and_date_bounds(chain):
    lot = chain.delivered_lot

    assert get_balances(chain.plant)["lots"] == [
        {
            "id": lot["id"],
            "kind": "buyer_lot",
            "code": lot["code"],
            "status": "received",
            "species": "black_tiger",
            "availableKg": 500,
            "harvestedOn": "2025-12-05",
            "earliestDepartOn": "2025-12-05",
            "earliestPackOn": "2025-12-06",
            "facilityName": "Thu mua Cửa Lớn",
            "pondName": None,
            "isRecalled": False,
        }
    ]


def test_lots_of_one_day_are_in_numeric_order(chain):
    for _ in range(10):
        seal_record(chain.farm, build_harvest_lot(chain.cycle))

    lots = get_balances(chain.farm)["lots"]

    assert [int(lot["code"].split("-")[-1]) for lot in lots] == [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]


def test_lots_that_were_used_up_or_handed_on_are_left_out(packed_chain):
    assert get_balances(packed_chain.collector)["lots"] == []


def test_partners_are_distinct_receivers_latest_first(chain, accounts):
    other_farm = accounts.create_member("farm")
    for receiver in (chain.farm, other_farm, chain.farm):
        send_handover(chain.hatchery, receiver, chain.seed_batch, 1)

    partners = get_balances(chain.hatchery)["partners"]

    assert list_ids(partners) == [chain.farm.facility_id, other_farm.facility_id]


def test_suspended_receiver_is_not_a_partner(packed_chain, accounts):
    accounts.suspend_facility(packed_chain.collector)

    assert get_balances(packed_chain.farm)["partners"] == []
