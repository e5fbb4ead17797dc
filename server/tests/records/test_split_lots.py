"""A collector splits a buyer lot off a harvest, and carries the remainder later."""

from tests.factories.handovers import transfer_record
from tests.factories.records import (
    build_buyer_lot,
    build_input,
    build_product_lot,
    build_trip,
    put_draft,
    seal_record,
)
from tests.factories.responses import get_refusal
from tests.factories.traces import get_stage, get_trace, release_product

AFTER_PACKING = "2025-12-10T06:00:00+07:00"


def deliver_part(chain):
    """Split 450 of the 500 kg off, and hand them to the plant."""
    body = build_buyer_lot(inputs=[build_input(chain.collected_lot, 450)], weightKg=450)
    part = seal_record(chain.collector, body)
    transfer_record(chain.collector, chain.plant, part)
    return part


def seal_harvest_trip(chain, **overrides):
    return seal_record(chain.collector, build_trip(chain.collected_lot, **overrides))


def test_remainder_can_depart_after_the_part_was_packed(chain):
    release_product(chain.plant, deliver_part(chain))

    assert seal_harvest_trip(chain, departAt=AFTER_PACKING)["status"] == "sealed"


def test_trip_of_the_remainder_is_not_on_the_trace_of_the_part(client, chain):
    part = deliver_part(chain)
    seal_harvest_trip(chain, departAt=AFTER_PACKING)

    trace = get_trace(client, release_product(chain.plant, part))

    assert (trace["badge"], get_stage(trace, "transport")["tripCount"]) == ("verified", 0)


def test_earlier_trip_entered_after_the_split_is_on_the_trace_of_the_part(client, chain):
    product = release_product(chain.plant, deliver_part(chain))
    seal_harvest_trip(chain)

    assert get_stage(get_trace(client, product), "transport")["tripCount"] == 1


def test_trip_sealed_before_the_split_precedes_the_packing_of_the_part(chain):
    seal_harvest_trip(chain, departAt=AFTER_PACKING)

    response = put_draft(chain.plant, build_product_lot(deliver_part(chain)))

    assert get_refusal(response) == (422, "date_too_early", "packedOn")


def test_remainder_cannot_depart_after_it_was_packed(chain):
    deliver_part(chain)
    lot = chain.collected_lot
    transfer_record(chain.collector, chain.plant, lot, 50)
    seal_record(chain.plant, build_product_lot(inputs=[build_input(lot, 40)], netKg=40))

    response = put_draft(chain.collector, build_trip(lot, departAt=AFTER_PACKING))

    assert get_refusal(response) == (422, "date_too_late", "departAt")
