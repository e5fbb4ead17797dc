from tests.factories.chain import Chain
from tests.factories.handovers import send_handover
from tests.factories.records import build_buyer_lot, build_trip, seal_record
from tests.factories.responses import get_body, get_refusal


def list_quantities(account, **params):
    return [item["sentQty"] for item in get_body(account.get("/handovers", params=params))["items"]]


def test_inbox_lists_incoming_handovers_newest_first(chain):
    send_handover(chain.farm, chain.plant, chain.harvest_lot)
    send_handover(chain.hatchery, chain.farm, chain.seed_batch, 7)

    assert list_quantities(chain.farm, direction="incoming") == [7, 100_000]


def test_sent_list_holds_outgoing_handovers(chain):
    send_handover(chain.farm, chain.plant, chain.harvest_lot)

    assert list_quantities(chain.farm, direction="sent") == [500]


def test_inbox_filters_by_status(chain):
    send_handover(chain.hatchery, chain.farm, chain.received_seed_batch, 7)

    assert list_quantities(chain.farm, status="sent") == [7]


def test_lot_handover_shows_its_code_farm_count_and_trip_temperature(chain, accounts):
    other_lot = Chain(accounts, collector=chain.collector).collected_lot
    lot = seal_record(chain.collector, build_buyer_lot(chain.collected_lot, other_lot))
    seal_record(chain.collector, build_trip(lot, tempC=2.5))
    handover = send_handover(chain.collector, chain.plant, lot)

    subject = get_body(chain.plant.get(f"/handovers/{handover['id']}"))["subject"]

    assert (subject["code"], subject["farmCount"], subject["tempC"]) == (lot["code"], 2, 2.5)


def test_seed_handover_shows_the_sender_and_the_test_result(chain):
    handover_id = send_handover(chain.hatchery, chain.farm, chain.seed_batch)["id"]

    handover = get_body(chain.farm.get(f"/handovers/{handover_id}"))

    assert handover["fromFacility"]["name"] == "Trại giống Năm Căn"
    assert handover["subject"]["testResult"] == "pass"


def test_handover_is_not_found_for_an_unrelated_facility(chain):
    handover = send_handover(chain.hatchery, chain.farm, chain.seed_batch)

    response = chain.plant.get(f"/handovers/{handover['id']}")

    assert get_refusal(response) == (404, "handover_not_found", None)
