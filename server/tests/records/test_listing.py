import pytest

from tests.factories.handovers import transfer_record
from tests.factories.records import (
    build_harvest_lot,
    build_seed_batch,
    build_trip,
    create_draft,
    get_stock,
    list_records,
    post_correction,
    seal_record,
)
from tests.factories.responses import get_body, list_ids


def list_kinds(account, **params):
    return [row["kind"] for row in list_records(account, **params)]


def test_new_facility_has_an_empty_list(chain):
    assert get_body(chain.farm.get("/records")) == {"items": [], "nextCursor": None}


def test_list_holds_own_and_received_records_newest_first(packed_chain):
    assert list_kinds(packed_chain.farm) == ["harvest_lot", "pond_log", "farm_cycle", "seed_batch"]


def test_list_sorts_oldest_first_on_request(packed_chain):
    assert list_kinds(packed_chain.collector, sort="oldest") == ["harvest_lot", "buyer_lot", "trip"]


def test_corrected_date_moves_the_record_in_the_list(packed_chain):
    get_body(post_correction(packed_chain.farm, packed_chain.pond_log, date="2025-12-31"))

    assert list_kinds(packed_chain.farm)[0] == "pond_log"


def test_list_filters_by_several_statuses(packed_chain):
    kinds = list_kinds(packed_chain.farm, status=["handed_over", "processed"])

    assert kinds == ["harvest_lot", "farm_cycle"]


def test_list_filters_by_kind(packed_chain):
    assert list_kinds(packed_chain.farm, kind="pond_log") == ["pond_log"]


@pytest.mark.parametrize("sort", ["newest", "oldest"])
def test_pages_hold_each_record_of_one_date_once(chain, sort):
    drafts = [create_draft(chain.hatchery, build_seed_batch()) for _ in range(3)]

    first_page = get_body(chain.hatchery.get("/records", params={"sort": sort, "limit": 2}))
    remainder = list_records(chain.hatchery, sort=sort, cursor=first_page["nextCursor"])

    assert sorted(list_ids(first_page["items"] + remainder)) == sorted(list_ids(drafts))


def test_row_of_a_lot_handed_on_names_its_pond_and_receiver(packed_chain):
    [row] = list_records(packed_chain.farm, kind="harvest_lot")

    assert (row["pondName"], row["counterpart"]["name"]) == ("Vuông Đông", "Thu mua Cửa Lớn")


def test_row_of_a_received_lot_names_its_sender(packed_chain):
    [row] = list_records(packed_chain.collector, kind="harvest_lot")

    assert row["counterpart"]["name"] == "Vuông tôm Viên An"


def test_sender_has_nothing_available_of_an_accepted_lot(chain):
    assert get_stock(chain.farm, chain.collected_lot) == ("received", 0)


@pytest.mark.parametrize(
    ("text", "expected_kinds"),
    [
        ("THUC  AN", ["pond_log"]),
        ("251205", ["harvest_lot"]),
        ("vuong dong", ["harvest_lot", "pond_log", "farm_cycle"]),
        ("nam can", ["seed_batch"]),
        ("cua lon", ["harvest_lot"]),
        ("%", []),
    ],
)
def test_search_matches_text_code_pond_and_counterpart(packed_chain, text, expected_kinds):
    assert list_kinds(packed_chain.farm, q=text) == expected_kinds


@pytest.mark.parametrize("template", ["{0} {1}", "https://goctom.example/t/{0}{1}"])
def test_inspector_finds_a_product_by_its_typed_trace_code(chain, template):
    trace_code = chain.product_lot["traceCode"].lower()

    kinds = list_kinds(chain.inspector, q=template.format(trace_code[:5], trace_code[5:]))

    assert kinds == ["product_lot"]


def test_inspector_finds_records_by_facility_name(packed_chain):
    assert list_kinds(packed_chain.inspector, q="cửa lớn") == ["trip", "buyer_lot"]


def test_inspector_filters_by_author(packed_chain):
    kinds = list_kinds(packed_chain.inspector, facilityId=packed_chain.plant.facility_id)

    assert kinds == ["product_lot"]


def test_inspector_lists_no_drafts(chain):
    create_draft(chain.hatchery, build_seed_batch())

    assert list_records(chain.inspector, status="draft") == []


def test_pending_agency_lists_nothing(packed_chain, accounts):
    assert list_records(accounts.create_member("agency", "pending")) == []


def test_cycle_lists_its_logs_and_harvests(packed_chain):
    kinds = list_kinds(packed_chain.inspector, cycleId=packed_chain.cycle["id"])

    assert kinds == ["harvest_lot", "pond_log"]


def test_cycle_hides_from_a_collector_the_harvests_it_did_not_receive(packed_chain):
    seal_record(packed_chain.farm, build_harvest_lot(packed_chain.cycle))

    rows = list_records(packed_chain.collector, cycleId=packed_chain.cycle["id"])

    assert list_ids(rows) == [packed_chain.harvest_lot["id"], packed_chain.pond_log["id"]]


def test_receiver_lists_the_trips_of_its_lot(packed_chain):
    assert list_kinds(packed_chain.plant, lotId=packed_chain.buyer_lot["id"]) == ["trip"]


def test_sender_does_not_list_later_trips_of_its_lot(chain):
    seal_record(chain.collector, build_trip(chain.collected_lot))

    assert list_records(chain.farm, lotId=chain.harvest_lot["id"]) == []


def test_query_count_does_not_grow_with_the_rows(packed_chain, count_queries):
    farm = packed_chain.farm
    expected_count = count_queries(lambda: list_records(farm))
    for _ in range(3):
        lot = seal_record(farm, build_harvest_lot(packed_chain.cycle))
        transfer_record(farm, packed_chain.plant, lot)

    assert count_queries(lambda: list_records(farm)) == expected_count


@pytest.mark.parametrize(
    "statement",
    [
        "DELETE FROM pond_log",
        "UPDATE pond_log SET salinity_ppt = 'NaN'",
        "UPDATE pond_log SET status = 'unknown'",
        "UPDATE pond_log SET date = 'infinity'",
    ],
)
def test_unloadable_record_is_listed_without_its_values(chain, owner_connection, statement):
    log = chain.pond_log
    owner_connection.execute(statement)

    rows = list_records(chain.farm)

    assert [(row["id"], row["hash"]) for row in rows[:2]] == [
        (log["id"], None),
        (chain.cycle["id"], chain.cycle["hash"]),
    ]
