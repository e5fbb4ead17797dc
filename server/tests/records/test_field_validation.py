from uuid import uuid4

import pytest

from tests.factories.records import (
    build_buyer_lot,
    build_harvest_lot,
    build_input,
    build_pond_log,
    build_seed_batch,
    build_trip,
    create_draft,
    get_record,
    list_records,
    put_draft,
    seal_record,
)
from tests.factories.responses import get_refusal

SOURCE = {"id": str(uuid4()), "weightKg": 500}
VALID_BODIES = {
    "seed_batch": build_seed_batch(),
    "pond_log": build_pond_log(SOURCE),
    "harvest_lot": build_harvest_lot(SOURCE),
    "buyer_lot": build_buyer_lot(SOURCE),
    "trip": build_trip(SOURCE),
}


@pytest.mark.parametrize(
    ("kind", "field", "value", "expected_code"),
    [
        ("seed_batch", "kind", "fish", "invalid"),
        ("seed_batch", "batchCode", "   ", "too_short"),
        ("seed_batch", "broodstockOrigin", "a" * 201, "too_long"),
        ("seed_batch", "broodstockOrigin", "a\x00b", "invalid"),
        ("seed_batch", "quantity", 0, "not_above_minimum"),
        ("seed_batch", "quantity", 12.5, "invalid"),
        ("seed_batch", "quantity", 10**12, "above_maximum"),
        ("seed_batch", "producedOn", "2025-02-30", "invalid"),
        ("seed_batch", "testResult", "unknown", "invalid"),
        ("seed_batch", "status", "sealed", "unknown_field"),
        ("pond_log", "salinityPpt", -0.1, "below_minimum"),
        ("pond_log", "salinityPpt", 45.1, "above_maximum"),
        ("pond_log", "mortalityPct", -1, "below_minimum"),
        ("pond_log", "mortalityPct", 100.01, "above_maximum"),
        ("pond_log", "note", "a" * 2001, "too_long"),
        ("harvest_lot", "weightKg", 0, "not_above_minimum"),
        ("harvest_lot", "weightKg", 1.2345, "too_many_decimals"),
        ("harvest_lot", "weightKg", "NaN", "invalid"),
        ("harvest_lot", "sourceCycleIds", [], "too_short"),
        ("buyer_lot", "inputs", [build_input(SOURCE)] * 1001, "too_long"),
        ("trip", "tempC", -30.1, "below_minimum"),
        ("trip", "tempC", 40.1, "above_maximum"),
        ("trip", "departAt", "2025-12-06T06:00:00", "invalid"),
    ],
    ids=lambda parameter: parameter[:20] if isinstance(parameter, str) else None,
)
def test_invalid_value_names_its_field(chain, kind, field, value, expected_code):
    response = put_draft(chain.hatchery, VALID_BODIES[kind] | {field: value})

    assert get_refusal(response) == (422, expected_code, field)


def test_invalid_draft_is_not_stored(chain):
    put_draft(chain.hatchery, build_seed_batch(quantity=0))

    assert list_records(chain.hatchery) == []


def test_every_missing_field_is_named(chain):
    field_errors = put_draft(chain.farm, {"kind": "harvest_lot"}).json()["fieldErrors"]

    assert [error["field"] for error in field_errors] == [
        "sourceCycleIds",
        "harvestedOn",
        "weightKg",
    ]


@pytest.mark.parametrize(("salinity", "mortality"), [(0, 0), (45, 100)])
def test_pond_log_limits_are_inclusive(chain, salinity, mortality):
    body = build_pond_log(chain.cycle, salinityPpt=salinity, mortalityPct=mortality)

    log = seal_record(chain.farm, body)

    assert (log["salinityPpt"], log["mortalityPct"]) == (salinity, mortality)


@pytest.mark.parametrize("temperature", [-30, 40])
def test_temperature_limits_are_inclusive(chain, temperature):
    trip = seal_record(chain.collector, build_trip(chain.collected_lot, tempC=temperature))

    assert trip["tempC"] == temperature


def test_blank_note_is_stored_as_null(chain):
    assert create_draft(chain.farm, build_pond_log(chain.cycle, note="  "))["note"] is None


def test_batch_code_is_unique_in_a_facility_ignoring_case_and_padding(chain):
    create_draft(chain.hatchery, build_seed_batch(batchCode="NC-0412"))

    response = put_draft(chain.hatchery, build_seed_batch(batchCode=" nc-0412 "))

    assert get_refusal(response) == (422, "batch_code_taken", "batchCode")


def test_two_facilities_can_use_the_same_batch_code(chain, accounts):
    body = build_seed_batch(batchCode=chain.seed_batch["batchCode"])

    assert put_draft(accounts.create_member("hatchery"), body).status_code == 200


def test_batch_code_that_composes_in_upper_case_verifies(chain):
    batch = seal_record(chain.hatchery, build_seed_batch(batchCode="i\u0307-1"))

    detail = get_record(chain.hatchery, batch)

    assert (detail["batchCode"], detail["badge"]) == ("\u0130-1", "verified")
