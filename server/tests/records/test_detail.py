import pytest

from tests.factories.handovers import post_cancellation, send_handover, transfer_record
from tests.factories.records import build_seed_batch, create_draft, get_record, seal_record
from tests.factories.responses import get_body


def get_read_status(account, record):
    return account.get(f"/records/{record['id']}").status_code


@pytest.mark.parametrize(
    "source", ["seed_batch", "cycle", "pond_log", "harvest_lot", "buyer_lot", "trip"]
)
def test_receiver_reads_every_source_of_its_lot(packed_chain, source):
    assert get_record(packed_chain.plant, getattr(packed_chain, source))["badge"] == "verified"


@pytest.mark.parametrize("descendant", ["buyer_lot", "trip", "product_lot"])
def test_sender_cannot_read_what_was_made_from_its_lot(chain, descendant):
    assert get_read_status(chain.farm, getattr(chain, descendant)) == 404


def test_unrelated_facility_cannot_read_a_record(chain):
    assert get_read_status(chain.farm, chain.seed_batch) == 404


def test_receiver_reads_a_lot_before_deciding(chain):
    send_handover(chain.farm, chain.plant, chain.harvest_lot)

    assert get_read_status(chain.plant, chain.harvest_lot) == 200


def test_receiver_cannot_read_a_lot_after_the_handover_is_cancelled(chain):
    get_body(
        post_cancellation(chain.farm, send_handover(chain.farm, chain.plant, chain.harvest_lot))
    )

    assert get_read_status(chain.plant, chain.harvest_lot) == 404


def test_inspector_cannot_read_a_draft(chain):
    assert get_read_status(chain.inspector, create_draft(chain.hatchery, build_seed_batch())) == 404


def test_pending_agency_cannot_read_a_sealed_record(chain, accounts):
    assert get_read_status(accounts.create_member("agency", "pending"), chain.seed_batch) == 404


def test_farm_does_not_see_handovers_of_its_batch_to_other_farms(chain, accounts):
    transfer_record(chain.hatchery, accounts.create_member("farm"), chain.seed_batch, 7)

    batch = get_record(chain.farm, chain.received_seed_batch)

    assert [handover["sentQty"] for handover in batch["handovers"]] == [100_000]
    assert [event["action"] for event in batch["events"]] == ["commit", "send", "accept"]


def test_actor_name_is_shown_only_to_colleagues(chain, accounts):
    colleague = accounts.create_staff(chain.hatchery, display_name="Ca sáng")
    batch = seal_record(colleague, build_seed_batch())

    assert get_record(chain.hatchery, batch)["events"][0]["actorName"] == "Ca sáng"
    assert get_record(chain.inspector, batch)["events"][0]["actorName"] is None


def test_product_lists_its_inputs_with_their_codes(chain):
    [source] = get_record(chain.plant, chain.product_lot)["sources"]

    assert (source["code"], source["weightKg"]) == (chain.buyer_lot["code"], 500)


def test_product_has_the_address_for_its_qr_code(chain):
    product = get_record(chain.plant, chain.product_lot)

    assert product["traceUrl"] == f"https://goctom.example/t/{product['traceCode']}"


def test_draft_has_no_badge(chain):
    draft = create_draft(chain.hatchery, build_seed_batch())

    assert get_record(chain.hatchery, draft)["badge"] is None


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE lot SET weight_kg = 900",
        "UPDATE lot SET weight_kg = -1",
        "UPDATE lot SET weight_kg = 'NaN'",
        "UPDATE lot SET harvested_on = 'infinity'",
        "UPDATE lot SET species = 'crab'",
        "UPDATE lot SET status = 'draft'",
        "UPDATE lot SET source_cycle_ids = '{NULL}'",
        "UPDATE lot SET source_cycle_ids = ARRAY[[gen_random_uuid()]]",
        "UPDATE ledger_event SET payload = '[' WHERE subject_type = 'lot'",
        "UPDATE ledger_event SET created_at = 'infinity' WHERE subject_type = 'lot'",
        "DELETE FROM ledger_event WHERE subject_type = 'lot'",
        "DELETE FROM lot",
    ],
)
def test_tampered_record_shows_a_mismatch(chain, owner_connection, statement):
    lot, inspector = chain.harvest_lot, chain.inspector

    owner_connection.execute(statement)

    assert get_record(chain.farm, lot)["badge"] == "mismatch"
    assert get_record(inspector, lot)["badge"] == "mismatch"


@pytest.mark.parametrize(
    ("reader", "record", "expected_actions"),
    [
        ("hatchery", "seed_batch", "correct hand_over close trace_forward"),
        ("farm", "received_seed_batch", "stock trace_forward"),
        ("farm", "cycle", "correct add_pond_log add_harvest trace_forward"),
        ("farm", "harvest_lot", "correct hand_over trace_forward"),
        ("farm", "collected_lot", "correct trace_forward"),
        ("collector", "collected_lot", "hand_over add_trip merge trace_forward"),
        ("collector", "trip", "correct arrive"),
        ("plant", "delivered_lot", "process trace_forward"),
        ("plant", "product_lot", "correct release print_labels export recall"),
        ("plant", "released_product_lot", "correct print_labels dispatch export recall"),
        ("inspector", "harvest_lot", "trace_forward recall add_note"),
        ("inspector", "pond_log", "add_note"),
    ],
)
def test_actions_depend_on_the_reader_and_the_record(chain, reader, record, expected_actions):
    detail = get_record(getattr(chain, reader), getattr(chain, record))

    assert detail["actions"] == expected_actions.split()


def test_draft_of_a_pending_facility_offers_no_commit(accounts):
    hatchery = accounts.create_member("hatchery", "pending")
    draft = create_draft(hatchery, build_seed_batch())

    assert get_record(hatchery, draft)["actions"] == ["edit", "archive"]


def test_suspended_facility_is_offered_only_read_actions(chain, accounts):
    batch = chain.seed_batch
    accounts.suspend_facility(chain.hatchery)

    assert get_record(chain.hatchery, batch)["actions"] == ["trace_forward"]
