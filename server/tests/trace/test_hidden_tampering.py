"""Tampering that a later honest event could otherwise hide."""

import pytest

from tests.factories import records
from tests.factories.handovers import post_acceptance, send_handover
from tests.factories.responses import get_body, get_refusal
from tests.factories.tampering import execute_unchecked
from tests.factories.traces import get_trace


def get_first_failure(client, product):
    failure = get_trace(client, product)["failures"][0]
    return failure["reason"], failure["kind"]


@pytest.mark.parametrize(
    ("statement", "expected_failure"),
    [
        ("DELETE FROM pond_log", ("record_missing", "pond_log")),
        ("DELETE FROM trip", ("record_missing", "trip")),
        ("DELETE FROM handover WHERE subject_type = 'seed'", ("record_missing", "handover")),
        ("UPDATE trip SET lot_id = gen_random_uuid()", ("record_altered", "trip")),
    ],
)
def test_row_removed_from_the_path_before_the_release(
    client, packed_chain, owner_connection, statement, expected_failure
):
    execute_unchecked(owner_connection, statement)

    assert get_first_failure(client, packed_chain.released_product_lot) == expected_failure


def test_deleted_row_of_a_trip_sealed_after_the_release(client, chain, product, owner_connection):
    trip = records.seal_record(chain.collector, records.build_trip(chain.buyer_lot, tempC=20))

    execute_unchecked(owner_connection, "DELETE FROM trip WHERE id = %s", trip["id"])

    assert get_first_failure(client, product) == ("record_missing", "trip")


def test_deleted_handover_row_is_a_mismatch_in_record_detail(chain, owner_connection):
    batch = chain.received_seed_batch

    execute_unchecked(owner_connection, "DELETE FROM handover")

    assert records.get_record(chain.hatchery, batch)["badge"] == "mismatch"


def test_facility_edit_does_not_seal_a_tampered_name(client, chain, product, owner_connection):
    execute_unchecked(owner_connection, "UPDATE facility SET name = 'Khác' WHERE role = 'farm'")
    body = {"district": "Năm Căn", "reason": "Sáp nhập huyện"}

    get_body(chain.farm.patch(f"/facilities/{chain.farm.facility_id}", json=body))

    assert get_first_failure(client, product) == ("record_altered", "facility")


def test_correction_does_not_copy_an_altered_event(chain, owner_connection):
    lot = chain.harvest_lot
    owner_connection.execute("UPDATE ledger_event SET payload = replace(payload, '500.0', '900.0')")

    response = records.post_correction(chain.farm, lot, sizeCount=30)

    assert get_refusal(response) == (409, "conflict", None)


def test_acceptance_does_not_copy_an_altered_event(chain, owner_connection):
    handover = send_handover(chain.farm, chain.plant, chain.harvest_lot)
    owner_connection.execute("UPDATE ledger_event SET payload = replace(payload, '500.0', '900.0')")

    assert get_refusal(post_acceptance(chain.plant, handover)) == (409, "conflict", None)
