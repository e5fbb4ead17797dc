"""A request that needs a row which tampering made unreadable gets 409, never 500."""

import pytest

from tests.factories import records
from tests.factories.handovers import post_acceptance, send_handover
from tests.factories.responses import get_body, get_refusal
from tests.factories.tampering import execute_unchecked
from tests.faults.access_table import PERIOD

STORED_DATA_INVALID = (409, "stored_data_invalid", None)
SET_NAN_WEIGHT = "UPDATE lot SET weight_kg = 'NaN'"


@pytest.mark.parametrize(
    ("statement", "path"),
    [
        (SET_NAN_WEIGHT, "/home"),
        (SET_NAN_WEIGHT, "/balances"),
        (SET_NAN_WEIGHT, "/records/{cycle_id}/descendants"),
        ("UPDATE lot SET harvested_on = 'infinity'", "/balances"),
        ("UPDATE lot SET species = 'crab'", "/balances"),
        ("UPDATE lot SET code = NULL", "/balances"),
        ("UPDATE handover SET received_qty = 100000.5", "/home"),
        ("UPDATE handover SET sent_qty = 'NaN'", "/handovers?direction=incoming"),
        ("UPDATE handover SET subject_id = gen_random_uuid()", "/handovers?direction=incoming"),
        ("UPDATE ledger_event SET payload = replace(payload, '500.000', 'NaN')", "/home"),
    ],
)
def test_read_of_an_unreadable_row_is_refused(chain, owner_connection, statement, path):
    chain.create_up_to("harvest_lot")
    execute_unchecked(owner_connection, statement)

    response = chain.farm.get(path.format(cycle_id=chain.cycle["id"]))

    assert get_refusal(response) == STORED_DATA_INVALID


def test_mass_balance_over_a_nan_weight_is_refused(chain, owner_connection):
    chain.create_up_to("harvest_lot")
    execute_unchecked(owner_connection, SET_NAN_WEIGHT)

    response = chain.farm.get(f"/facilities/{chain.farm.facility_id}/mass-balance", params=PERIOD)

    assert get_refusal(response) == STORED_DATA_INVALID


def test_flags_over_a_zero_input_weight_are_refused(packed_chain, owner_connection):
    execute_unchecked(owner_connection, "UPDATE lot_input SET weight_kg = 0")

    assert get_refusal(packed_chain.inspector.get("/flags")) == STORED_DATA_INVALID


def test_acceptance_of_a_nan_quantity_is_refused(chain, owner_connection):
    handover = send_handover(chain.hatchery, chain.farm, chain.seed_batch, 1000)
    execute_unchecked(owner_connection, "UPDATE handover SET sent_qty = 'NaN'")

    assert get_refusal(post_acceptance(chain.farm, handover)) == STORED_DATA_INVALID


def test_recall_that_reaches_a_dangling_reference_is_refused(packed_chain, owner_connection):
    execute_unchecked(owner_connection, "UPDATE lot_input SET record_id = gen_random_uuid()")

    response = records.post_recall(packed_chain.inspector, packed_chain.seed_batch)

    assert get_refusal(response) == STORED_DATA_INVALID


def test_unreadable_row_does_not_affect_another_facility(chain, owner_connection):
    chain.create_up_to("harvest_lot")
    execute_unchecked(owner_connection, SET_NAN_WEIGHT)

    assert get_body(chain.hatchery.get("/home"))["counts"]["seedAvailableQty"] == 900_000
