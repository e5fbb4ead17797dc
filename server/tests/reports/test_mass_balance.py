from datetime import datetime

from goctom.core.calendar import get_vietnam_today
from tests.factories import records
from tests.factories.handovers import post_rejection, send_handover, transfer_record
from tests.factories.records import seal_record
from tests.factories.reports import (
    ALL_TIME,
    get_material_balances,
    read_rows,
    read_workbook,
    request_mass_balance,
)
from tests.factories.responses import get_body, get_refusal


def export_workbook(member, **params):
    path = f"/facilities/{member.facility_id}/mass-balance/export"
    return read_workbook(member.get(path, params=ALL_TIME | params))


def test_facility_without_records_has_zero_balances(chain):
    assert get_material_balances(chain.plant) == {"raw_shrimp": {}, "product": {}}


def test_closing_a_batch_loses_its_remainder(chain):
    get_body(records.post_action(chain.hatchery, chain.received_seed_batch, "close"))

    assert get_material_balances(chain.hatchery) == {
        "seed": {"produced": 1_000_000, "sent": 100_000, "lost": 900_000}
    }


def test_farm_balances_seed_and_shrimp_separately(chain):
    seal_record(chain.farm, records.build_harvest_lot(chain.cycle, weightKg=18.5))

    assert get_material_balances(chain.farm) == {
        "raw_shrimp": {"produced": 18.5, "closing": 18.5},
        "seed": {"received": 100_000, "used": 60_000, "closing": 40_000},
    }


def test_shortfall_is_the_loss_of_the_sender(chain):
    transfer_record(chain.farm, chain.collector, chain.harvest_lot, receivedQty=490)

    balance = get_material_balances(chain.farm)["raw_shrimp"]

    assert balance == {"produced": 500, "sent": 490, "lost": 10}


def test_open_handover_stays_in_the_stock_of_the_sender(chain):
    send_handover(chain.farm, chain.collector, chain.harvest_lot)

    assert get_material_balances(chain.farm)["raw_shrimp"] == {"produced": 500, "closing": 500}


def test_rejected_handover_is_not_received(chain):
    handover = send_handover(chain.farm, chain.collector, chain.harvest_lot)
    get_body(post_rejection(chain.collector, handover))

    assert get_material_balances(chain.collector) == {"raw_shrimp": {}}


def test_merge_loses_the_difference_to_its_inputs(chain):
    seal_record(chain.collector, records.build_buyer_lot(chain.collected_lot, weightKg=480))

    assert get_material_balances(chain.collector) == {
        "raw_shrimp": {"received": 500, "produced": 480, "used": 480, "lost": 20, "closing": 480}
    }


def test_plant_turns_raw_shrimp_into_dispatched_product(chain):
    get_body(records.post_dispatch(chain.plant, chain.released_product_lot))

    assert get_material_balances(chain.plant) == {
        "raw_shrimp": {"received": 500, "used": 400, "lost": 100},
        "product": {"produced": 400, "sent": 100, "closing": 300},
    }


def test_draft_moves_no_stock(chain):
    records.create_draft(chain.plant, records.build_product_lot(chain.delivered_lot))

    assert get_material_balances(chain.plant) == {
        "raw_shrimp": {"received": 500, "closing": 500},
        "product": {},
    }


def test_movements_before_the_period_make_the_opening(chain):
    get_body(records.post_dispatch(chain.plant, chain.released_product_lot))

    balances = get_material_balances(chain.plant, startDate="2025-12-10", endDate="2025-12-10")

    assert balances["product"] == {"opening": 400, "sent": 100, "closing": 300}


def test_handover_entered_late_counts_on_the_day_of_first_use(chain):
    day = chain.cycle["stockedOn"]

    balances = get_material_balances(chain.farm, startDate=day, endDate=day)

    assert balances["seed"] == {"received": 100_000, "used": 60_000, "closing": 40_000}


def test_merge_does_not_move_a_handover_to_the_harvest_date(chain):
    assert chain.buyer_lot["status"] == "sealed"

    balances = get_material_balances(chain.farm, endDate="2025-12-31")

    assert balances["raw_shrimp"] == {"produced": 500, "closing": 500}


def test_merge_entered_late_counts_on_the_packing_date(packed_chain):
    period = {"startDate": "2025-12-08", "endDate": "2025-12-08"}

    assert get_material_balances(packed_chain.collector, **period) == {
        "raw_shrimp": {"received": 500, "produced": 500, "used": 500, "sent": 500}
    }


def test_merged_harvest_corrected_to_a_later_date_leaves_no_negative_balance(packed_chain):
    farm = packed_chain.farm
    get_body(records.post_correction(farm, packed_chain.harvest_lot, harvestedOn="2025-12-06"))

    assert get_material_balances(farm, endDate="2025-12-05")["raw_shrimp"] == {}


def test_second_delivery_of_a_stocked_batch_counts_on_its_acceptance(chain):
    chain.create_up_to("cycle")
    transfer_record(chain.hatchery, chain.farm, chain.seed_batch, 5000)

    balances = get_material_balances(chain.farm, startDate=get_vietnam_today().isoformat())

    assert balances["seed"] == {"opening": 40_000, "received": 5000, "closing": 45_000}


def test_end_date_before_start_date_is_refused(chain):
    response = request_mass_balance(
        chain.farm, chain.farm.facility_id, startDate="2025-12-02", endDate="2025-12-01"
    )

    assert get_refusal(response) == (422, "date_too_early", "endDate")


def test_inspector_reads_the_balance_of_any_facility(chain):
    reply = get_body(request_mass_balance(chain.inspector, chain.farm.facility_id))

    assert reply["facility"]["name"] == "Vuông tôm Viên An"


def test_balance_of_another_facility_is_not_found(chain):
    assert request_mass_balance(chain.plant, chain.farm.facility_id).status_code == 404


def test_spreadsheet_holds_the_totals(chain):
    chain.create_up_to("received_seed_batch")

    [row] = read_rows(export_workbook(chain.hatchery)["Mass balance"])

    assert (row["Produced"], row["Sent"], row["Closing"]) == (1_000_000, 100_000, 900_000)


def test_spreadsheet_lists_each_movement(chain):
    product = chain.released_product_lot
    get_body(records.post_dispatch(chain.plant, product))

    workbook = export_workbook(chain.plant, startDate="2025-12-09", locale="vi")

    assert list(workbook["Nhập xuất"].values)[1:] == [
        (
            datetime.fromisoformat("2025-12-10"),
            "Thành phẩm (kg)",
            product["traceCode"],
            "Siêu thị Biển Xanh",
            *(0, 0, 0, 100, 0),
        )
    ]


def test_movements_of_one_day_are_in_numeric_order(chain):
    for _ in range(10):
        seal_record(chain.farm, records.build_harvest_lot(chain.cycle, harvestedOn="2025-12-05"))

    workbook = export_workbook(chain.farm, startDate="2025-12-05", locale="vi")

    codes = [row["Mã lô"] for row in read_rows(workbook["Nhập xuất"])]
    assert [int(code.split("-")[-1]) for code in codes] == [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]
