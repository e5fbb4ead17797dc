from datetime import datetime

import pytest

from tests.factories import records
from tests.factories.reports import read_rows, read_workbook, request_export
from tests.factories.responses import get_body, get_refusal


def export_sheet(chain, **params):
    response = request_export(chain.plant, chain.released_product_lot, "xlsx", **params)
    return read_workbook(response).active


def find_row(chain, record_name):
    return next(row for row in read_rows(export_sheet(chain)) if row["Record"] == record_name)


def test_sheet_has_one_row_for_each_public_event(chain, client):
    path = f"/trace/{chain.released_product_lot['traceCode']}/events"
    expected = [(event["seq"], event["hash"]) for event in get_body(client.get(path))["items"]]

    rows = read_rows(export_sheet(chain))

    assert [(row["Event"], row["Hash"]) for row in rows] == expected


def test_filter_covers_every_row_and_column(chain):
    sheet = export_sheet(chain)

    assert sheet.auto_filter.ref == sheet.dimensions


def test_numbers_and_dates_keep_their_types(chain):
    row = find_row(chain, "Harvest")

    assert row["Weight (kg)"] == 500
    assert row["Harvest date"] == datetime.fromisoformat("2025-12-05")


def test_times_are_in_vietnam_time(chain):
    assert find_row(chain, "Trip")["Departure"] == datetime.fromisoformat("2025-12-06T06:00")


def test_product_row_names_its_inputs(chain):
    assert find_row(chain, "Product lot")["Made from"] == f"{chain.buyer_lot['code']} (500 kg)"


@pytest.mark.parametrize(
    "text", ["=SUM(1,2)", "{=A1}", "+84", "@A1", "https://example.com", "<r><t>x</t></r>"]
)
def test_user_text_stays_text(chain, text):
    get_body(records.post_correction(chain.plant, chain.product_lot, productType=text))

    [cell] = [cell for row in export_sheet(chain) for cell in row if cell.value == text]

    assert (cell.data_type, cell.hyperlink) == ("s", None)


def test_sheet_holds_no_private_value(chain):
    get_body(records.post_dispatch(chain.plant, chain.released_product_lot))
    private_values = ["69C-123.45", "Siêu thị Biển Xanh", chain.farm.user_id, chain.farm.email]

    content = str(list(export_sheet(chain).values))

    assert [value for value in private_values if value in content] == []


def test_sheet_is_available_in_vietnamese(chain):
    last_row = read_rows(export_sheet(chain, locale="vi"))[-1]

    assert (last_row["Ghi chép"], last_row["Thao tác"]) == ("Lô thành phẩm", "Phát hành")


def test_altered_record_reads_mismatch(chain, owner_connection):
    chain.create_up_to("released_product_lot")
    owner_connection.execute("UPDATE pond_log SET salinity_ppt = 5")

    rows = read_rows(export_sheet(chain))

    assert [row["Record"] for row in rows if row["Integrity"] == "Mismatch"] == ["Pond log"]


def test_deleted_event_gets_a_mismatch_row(chain, owner_connection):
    chain.create_up_to("released_product_lot")
    owner_connection.execute("DELETE FROM pond_log")
    [(seq,)] = owner_connection.execute(
        "DELETE FROM ledger_event WHERE subject_type = 'pond_log' RETURNING seq"
    )

    assert {"Event": seq, "Integrity": "Mismatch"} in read_rows(export_sheet(chain))


def test_inspector_exports_any_product(chain):
    assert request_export(chain.inspector, chain.product_lot, "xlsx").status_code == 200


def test_supplier_cannot_export_the_product(chain):
    assert request_export(chain.farm, chain.released_product_lot, "xlsx").status_code == 404


def test_only_a_product_lot_can_be_exported(chain):
    response = request_export(chain.farm, chain.harvest_lot, "xlsx")

    assert get_refusal(response) == (422, "action_not_available", None)
