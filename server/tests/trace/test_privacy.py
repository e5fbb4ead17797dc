import pytest

from tests.factories import records
from tests.factories.handovers import post_rejection, send_handover, transfer_record
from tests.factories.inspections import post_decision, post_inspection
from tests.factories.responses import get_body
from tests.factories.tampering import execute_unchecked
from tests.factories.traces import release_product

PRIVATE_TEXT = "PRIVATE-TEXT"


@pytest.fixture
def product(accounts, chain):
    """A released product with PRIVATE_TEXT in every private text field on its path."""
    chain.farm = accounts.create_member("farm", lat=8.623456, lng=104.923456)
    farm, collector, inspector = chain.farm, chain.collector, chain.inspector
    get_body(farm.patch("/me", json={"displayName": PRIVATE_TEXT}))
    chain.pond = records.create_pond(farm, name=PRIVATE_TEXT, lat=8.612345, lng=104.912345)
    chain.pond_log = records.seal_record(
        farm, records.build_pond_log(chain.cycle, note=PRIVATE_TEXT)
    )
    lot = chain.collected_lot = chain.harvest_lot
    get_body(post_rejection(collector, send_handover(farm, collector, lot), PRIVATE_TEXT))
    transfer_record(farm, collector, lot, note=PRIVATE_TEXT)
    product = release_product(chain.plant, chain.delivered_lot, processNote=PRIVATE_TEXT)
    correction = {"reason": PRIVATE_TEXT, "changes": {"salinityPpt": 23}}
    get_body(records.post_action(farm, chain.pond_log, "corrections", **correction))
    get_body(records.post_dispatch(chain.plant, product, buyerName=PRIVATE_TEXT, weightKg=123.456))
    get_body(post_inspection(inspector, "note", "lot", lot["id"], note=PRIVATE_TEXT))
    get_body(post_decision(inspector, "suspend", farm, note=PRIVATE_TEXT))
    return product


def list_leaked_values(client, chain, product):
    code, farm_id = product["traceCode"], chain.farm.facility_id
    paths = [f"/trace/{code}", f"/trace/{code}/events", f"/t/{code}"]
    responses = [client.get(path) for path in paths]
    assert [response.status_code for response in responses] == [200, 200, 200]
    assert farm_id in responses[0].text
    members = [chain.hatchery, chain.farm, chain.collector, chain.plant, chain.inspector]
    private_values = [
        *(PRIVATE_TEXT, "69C-123.45", "Ấp Ông Trang", "dispatch", "123.456"),
        *("8.623456", "104.923456", "8.612345", "104.912345"),
        *(member.user_id for member in members),
        *(member.email for member in members),
    ]
    public_text = "".join(response.text for response in responses)
    return [value for value in private_values if value in public_text]


def test_verified_trace_holds_nothing_private(client, chain, product):
    assert list_leaked_values(client, chain, product) == []


def test_failures_in_private_fields_reveal_no_value(client, chain, product, owner_connection):
    for statement in (
        "UPDATE trip SET vehicle_plate = vehicle_plate || '!'",
        "UPDATE farm_cycle SET pond_name = pond_name || '!'",
        "UPDATE pond_log SET note = note || '!'",
        "UPDATE handover SET note = note || '!', reason = reason || '!'",
        "UPDATE product_lot SET process_note = process_note || '!'",
        "UPDATE dispatch SET buyer_name = buyer_name || '!', weight_kg = 1",
    ):
        execute_unchecked(owner_connection, statement)

    assert list_leaked_values(client, chain, product) == []


def test_farm_stored_as_a_plant_keeps_its_position_private(
    client, chain, product, owner_connection
):
    execute_unchecked(owner_connection, "UPDATE facility SET role = 'plant' WHERE role = 'farm'")

    assert list_leaked_values(client, chain, product) == []


def test_altered_events_reveal_no_payload(client, chain, product, owner_connection):
    execute_unchecked(owner_connection, "UPDATE ledger_event SET action = 'recall'")

    assert list_leaked_values(client, chain, product) == []
