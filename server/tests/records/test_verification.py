"""Record detail uses the same verifier as the trace."""

from tests.factories.records import get_record
from tests.factories.tampering import execute_unchecked


def test_author_sees_the_difference_in_a_private_field(chain, owner_connection):
    trip = chain.trip

    execute_unchecked(owner_connection, "UPDATE trip SET vehicle_plate = '69C-999.99'")

    [failure] = get_record(chain.collector, trip)["failures"]
    assert failure["differences"] == [
        {"field": "vehiclePlate", "sealed": "69C-123.45", "stored": "69C-999.99"}
    ]


def test_altered_handover_is_a_mismatch_of_its_record_without_values(chain, owner_connection):
    batch = chain.received_seed_batch

    execute_unchecked(owner_connection, "UPDATE handover SET received_qty = 1")

    [failure] = get_record(chain.farm, batch)["failures"]
    assert (failure["subjectType"], failure["differences"]) == ("handover", [])
