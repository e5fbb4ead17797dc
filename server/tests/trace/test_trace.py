from datetime import date

import pytest

from goctom.records.verification.loading import load_events_and_attachments
from tests.factories import records
from tests.factories.chain import Chain
from tests.factories.handovers import post_rejection, send_handover, transfer_record
from tests.factories.responses import get_body
from tests.factories.traces import (
    get_stage,
    get_trace,
    release_harvests,
    release_product,
    release_product_with_photo,
)


def list_site_names(trace):
    return [site["name"] for site in trace["sites"]]


def test_acceptance_8_full_chain_is_verified_with_all_stages_and_sites(client, product):
    trace = get_trace(client, product)

    assert (trace["badge"], trace["failingEventId"], trace["failures"]) == ("verified", None, [])
    assert [(stage["stage"], stage["facilityNames"]) for stage in trace["stages"]] == [
        ("hatchery", ["Trại giống Năm Căn"]),
        ("farm", ["Vuông tôm Viên An"]),
        ("transport", ["Thu mua Cửa Lớn"]),
        ("plant", ["Nhà máy Đất Mũi"]),
    ]
    assert [site["role"] for site in trace["sites"]] == ["hatchery", "farm", "transport", "plant"]


def test_each_stage_has_its_period(client, product):
    stages = get_trace(client, product)["stages"]

    assert [(stage["startedOn"], stage["endedOn"]) for stage in stages] == [
        ("2025-08-02", "2025-08-02"),
        ("2025-08-10", "2025-12-05"),
        ("2025-12-06", "2025-12-06"),
        ("2025-12-08", "2025-12-08"),
    ]


def test_event_count_is_the_sum_over_the_stages(client, product):
    trace = get_trace(client, product)

    assert [stage["eventCount"] for stage in trace["stages"]] == [3, 6, 6, 4]
    assert trace["eventCount"] == 19


def test_transport_stage_has_temperature_and_duration(client, product):
    stage = get_stage(get_trace(client, product), "transport")

    assert (stage["minTempC"], stage["maxTempC"], stage["tripMinutes"]) == (2, 2, 200)


def test_legs_connect_the_sites_in_chain_order(client, chain, product):
    legs = get_trace(client, product)["legs"]

    assert {(leg["fromSiteId"], leg["toSiteId"]) for leg in legs} == {
        (chain.hatchery.facility_id, chain.farm.facility_id),
        (chain.farm.facility_id, chain.collector.facility_id),
        (chain.collector.facility_id, chain.plant.facility_id),
    }


def test_share_url_is_the_public_page(client, product):
    share_url = get_trace(client, product)["shareUrl"]

    assert share_url == f"https://goctom.example/t/{product['traceCode']}"


def test_product_photo_is_public(client, chain):
    [photo] = get_trace(client, release_product_with_photo(chain))["product"]["photos"]

    assert client.get(photo["uri"]).headers["content-type"] == "image/jpeg"


def test_direct_delivery_reports_a_lot_without_a_trip(client, chain):
    stage = get_stage(get_trace(client, release_harvests(chain.plant, chain)), "transport")

    assert (stage["facilityCount"], stage["tripCount"], stage["lotsWithoutTripCount"]) == (0, 0, 1)


@pytest.mark.parametrize(("day", "is_expired"), [(8, False), (9, True)])
def test_product_expires_after_its_last_day(client, product, monkeypatch, day, is_expired):
    monkeypatch.setattr("goctom.trace.product.get_vietnam_today", lambda: date(2099, 12, day))

    trace = get_trace(client, product)

    assert (trace["product"]["isExpired"], trace["badge"]) == (is_expired, "verified")


def test_correction_after_release_is_shown_and_verified(client, chain, product):
    get_body(records.post_correction(chain.hatchery, chain.seed_batch, testResult="fail"))

    stage = get_stage(get_trace(client, product), "hatchery")

    assert (stage["testResult"], stage["correctionCount"], stage["badge"]) == (
        "fail",
        1,
        "verified",
    )


def test_correction_between_two_queries_of_a_trace_is_no_mismatch(
    client, chain, product, monkeypatch
):
    def correct_then_load(session, subjects):
        monkeypatch.undo()
        get_body(records.post_correction(chain.hatchery, chain.seed_batch, testResult="fail"))
        load_events_and_attachments(session, subjects)

    monkeypatch.setattr(
        "goctom.records.verification.path.load_events_and_attachments", correct_then_load
    )

    stage = get_stage(get_trace(client, product), "hatchery")
    assert (stage["badge"], stage["testResult"]) == ("verified", "pass")


def test_corrected_facility_profile_is_shown_and_verified(client, chain, product):
    changes = {"name": "Vuông tôm Ông Trang", "reason": "Đổi tên"}
    get_body(chain.farm.patch(f"/facilities/{chain.farm.facility_id}", json=changes))

    trace = get_trace(client, product)

    assert (trace["badge"], list_site_names(trace)[1]) == ("verified", "Vuông tôm Ông Trang")


def test_later_suspension_keeps_the_trace_verified(client, accounts, chain, product):
    accounts.suspend_facility(chain.farm)

    assert get_trace(client, product)["badge"] == "verified"


def test_closed_seed_batch_keeps_the_trace_verified(client, chain, product):
    get_body(records.post_action(chain.hatchery, chain.seed_batch, "close"))

    assert get_trace(client, product)["badge"] == "verified"


def test_farm_activity_after_release_is_not_on_the_path(client, chain, product):
    records.seal_record(chain.farm, records.build_pond_log(chain.cycle, date="2025-12-20"))
    records.create_draft(chain.farm, records.build_pond_log(chain.cycle))
    records.seal_record(chain.farm, records.build_harvest_lot(chain.cycle))
    transfer_record(chain.hatchery, chain.farm, chain.seed_batch, 900_000)

    trace = get_trace(client, product)

    assert (trace["badge"], trace["eventCount"]) == ("verified", 19)


def test_facility_that_rejected_a_lot_is_not_a_site(client, accounts, chain):
    other_plant = accounts.create_member("plant", name="Nhà máy Sông Đốc")
    get_body(post_rejection(other_plant, send_handover(chain.farm, other_plant, chain.harvest_lot)))

    trace = get_trace(client, chain.released_product_lot)

    assert trace["badge"] == "verified"
    assert "Nhà máy Sông Đốc" not in list_site_names(trace)


def test_plant_that_received_a_lots_remainder_is_not_a_site(client, accounts, chain):
    inputs = [records.build_input(chain.collected_lot, 450)]
    part = records.seal_record(
        chain.collector, records.build_buyer_lot(inputs=inputs, weightKg=450)
    )
    other_plant = accounts.create_member("plant", name="Nhà máy Sông Đốc")
    transfer_record(chain.collector, other_plant, chain.collected_lot, 50)
    transfer_record(chain.collector, chain.plant, part)

    trace = get_trace(client, release_product(chain.plant, part))

    assert trace["badge"] == "verified"
    assert "Nhà máy Sông Đốc" not in list_site_names(trace)


def test_recall_of_a_source_is_shown_without_changing_the_badge(client, chain, product):
    get_body(records.post_recall(chain.inspector, chain.seed_batch))

    trace = get_trace(client, product)

    assert trace["badge"] == "verified"
    assert (trace["recall"]["reason"], trace["recall"]["recalledBy"]) == (
        "Dư lượng kháng sinh",
        "agency",
    )


def test_lifted_recall_is_not_shown(client, chain, product):
    recall = get_body(records.post_recall(chain.plant, product))
    get_body(records.post_lift(chain.inspector, recall))

    trace = get_trace(client, product)

    assert (trace["recall"], trace["badge"]) == (None, "verified")


def test_query_count_does_not_depend_on_path_size(client, accounts, chain, product, count_queries):
    large_product = release_harvests(chain.plant, *(Chain(accounts) for _ in range(4)))

    assert count_queries(lambda: get_trace(client, product)) == 16
    assert count_queries(lambda: get_trace(client, large_product)) == 16
