"""Each kind of tampering gives Mismatch and names its evidence."""

import pytest

from tests.factories import records
from tests.factories.chain import Chain
from tests.factories.responses import get_body
from tests.factories.tampering import execute_unchecked, get_event, rehash_events
from tests.factories.traces import get_trace, release_product_with_photo

ALTER_SEALED_WEIGHT = (
    "UPDATE ledger_event SET payload = replace(payload, '500.000', '900.000') WHERE id = %s"
)
ALTER_STORED_WEIGHT = "UPDATE lot SET weight_kg = 900 WHERE id = %s"


@pytest.fixture
def run_sql(owner_connection):
    return lambda *arguments: execute_unchecked(owner_connection, *arguments)


@pytest.fixture
def harvest_event(owner_connection, chain, product):
    return get_event(owner_connection, chain.harvest_lot["id"])


def list_failures(client, product):
    trace = get_trace(client, product)
    assert trace["badge"] == "mismatch"
    return [(failure["reason"], failure["kind"]) for failure in trace["failures"]]


def test_acceptance_9_altered_weight_names_its_event(
    client, chain, product, run_sql, harvest_event
):
    run_sql(ALTER_STORED_WEIGHT, chain.harvest_lot["id"])

    trace = get_trace(client, product)

    assert (trace["badge"], trace["failingEventId"]) == ("mismatch", harvest_event["id"])
    assert trace["failures"] == [
        {
            "reason": "record_altered",
            "stage": "farm",
            "kind": "harvest_lot",
            "label": chain.harvest_lot["code"],
            "facilityId": chain.farm.facility_id,
            "facilityName": "Vuông tôm Viên An",
            "eventId": harvest_event["id"],
            "eventSeq": harvest_event["seq"],
            "differences": [{"field": "weightKg", "sealed": "500.000", "stored": "900.000"}],
        }
    ]


def test_only_the_altered_stage_is_a_mismatch(client, chain, product, run_sql):
    run_sql(ALTER_STORED_WEIGHT, chain.buyer_lot["id"])

    badges = [stage["badge"] for stage in get_trace(client, product)["stages"]]

    assert badges == ["verified", "verified", "mismatch", "verified"]


def test_restored_row_is_verified_on_the_next_request(client, product, run_sql):
    run_sql("UPDATE trip SET temp_c = 1")
    assert get_trace(client, product)["badge"] == "mismatch"

    run_sql("UPDATE trip SET temp_c = 2")

    assert get_trace(client, product)["badge"] == "verified"


def test_tampering_off_the_path_leaves_the_trace_verified(
    client, accounts, chain, product, run_sql
):
    other_chain = Chain(accounts, hatchery=chain.hatchery, seed_batch=chain.seed_batch)

    run_sql(ALTER_STORED_WEIGHT, other_chain.harvest_lot["id"])

    assert get_trace(client, product)["badge"] == "verified"


def test_payload_altered_together_with_its_row_is_an_altered_event(
    client, chain, product, run_sql, harvest_event
):
    run_sql(ALTER_STORED_WEIGHT, chain.harvest_lot["id"])
    run_sql(ALTER_SEALED_WEIGHT, harvest_event["id"])

    assert list_failures(client, product) == [("event_altered", "harvest_lot")]


def test_rehashed_suffix_fails_at_its_first_event(
    client, chain, product, run_sql, owner_connection, harvest_event
):
    run_sql(ALTER_STORED_WEIGHT, chain.harvest_lot["id"])
    run_sql(ALTER_SEALED_WEIGHT, harvest_event["id"])
    rehash_events(owner_connection, harvest_event["seq"])

    assert get_trace(client, product)["failingEventId"] == harvest_event["id"]


@pytest.mark.parametrize(
    "assignment",
    [
        "type = 'correction'",
        "action = 'note'",
        "subject_type = 'trip'",
        "subject_id = gen_random_uuid()",
        "facility_id = gen_random_uuid()",
        "ref_event_id = gen_random_uuid()",
        "actor_user_id = 'operator'",
        "created_at = created_at + interval '1 millisecond'",
        "seq = 1000",
    ],
)
def test_altered_event_column_names_that_event(client, product, run_sql, harvest_event, assignment):
    run_sql(f"UPDATE ledger_event SET {assignment} WHERE id = %s", harvest_event["id"])

    failure = get_trace(client, product)["failures"][0]

    assert (failure["reason"], failure["eventId"]) == ("event_altered", harvest_event["id"])


def test_row_reverted_after_a_correction_names_the_correction(
    client, chain, product, run_sql, owner_connection
):
    get_body(records.post_correction(chain.hatchery, chain.seed_batch, testResult="fail"))
    run_sql("UPDATE seed_batch SET test_result = 'pass'")

    correction = get_event(owner_connection, chain.seed_batch["id"], "correct")
    assert get_trace(client, product)["failingEventId"] == correction["id"]


def test_deleted_correction_is_noticed_by_the_next_one(client, chain, product, run_sql):
    get_body(records.post_correction(chain.hatchery, chain.seed_batch, testResult="fail"))
    get_body(records.post_correction(chain.hatchery, chain.seed_batch, testResult="pass"))

    run_sql("""DELETE FROM ledger_event WHERE strpos(payload, '"testResult":"fail"') > 0""")

    assert list_failures(client, product) == [("event_missing", "seed_batch")]


def test_swapped_source_lot_is_an_altered_record(client, accounts, chain, product, run_sql):
    other_lot = Chain(accounts).harvest_lot

    run_sql(
        "UPDATE lot_input SET lot_id = %s WHERE lot_id = %s",
        other_lot["id"],
        chain.harvest_lot["id"],
    )

    assert list_failures(client, product)[0] == ("record_altered", "buyer_lot")


@pytest.mark.parametrize(
    ("statement", "kind"),
    [
        ("UPDATE facility SET name = 'Vuông khác' WHERE role = 'farm'", "facility"),
        ("UPDATE facility SET lat = 9.5 WHERE role = 'farm'", "facility"),
        ("UPDATE farm_cycle SET mangrove_cover_pct = 90", "farm_cycle"),
        ("UPDATE handover SET received_qty = 99000 WHERE subject_type = 'seed'", "handover"),
        ("UPDATE product_lot SET expires_on = '2100-01-01'", "product_lot"),
        ("UPDATE product_lot SET trace_code = 'K7M2Q9XW4A'", "product_lot"),
    ],
)
def test_altered_row_is_an_altered_record(client, product, run_sql, statement, kind):
    run_sql(statement)

    assert list_failures(client, product) == [("record_altered", kind)]


@pytest.mark.parametrize(
    "statement", ["UPDATE photo SET sha256 = repeat('a', 64)", "DELETE FROM photo"]
)
def test_altered_photo_row_is_a_mismatch_and_not_shown(client, chain, run_sql, statement):
    product = release_product_with_photo(chain)

    run_sql(statement)

    trace = get_trace(client, product)
    assert (trace["badge"], trace["product"]["photos"]) == ("mismatch", [])


@pytest.mark.parametrize(
    ("statement", "kind"),
    [
        ("UPDATE facility SET status = 'suspended' WHERE role = 'farm'", "facility"),
        ("UPDATE seed_batch SET status = 'handed_over'", "seed_batch"),
        ("UPDATE farm_cycle SET status = 'growing'", "farm_cycle"),
        ("UPDATE pond_log SET status = 'draft'", "pond_log"),
        ("UPDATE lot SET status = 'received' WHERE harvested_on IS NULL", "buyer_lot"),
        (
            "UPDATE lot SET holder_facility_id = facility_id, status = 'sealed' "
            "WHERE harvested_on IS NULL",
            "buyer_lot",
        ),
        ("UPDATE trip SET status = 'sealed'", "trip"),
        ("UPDATE product_lot SET status = 'sealed'", "product_lot"),
    ],
)
def test_altered_status_or_holder_is_an_altered_state(client, product, run_sql, statement, kind):
    run_sql(statement)

    assert list_failures(client, product) == [("state_altered", kind)]


def test_forged_release_is_an_altered_state(client, chain, run_sql):
    run_sql("UPDATE product_lot SET status = 'released' WHERE id = %s", chain.product_lot["id"])

    assert list_failures(client, chain.product_lot) == [("state_altered", "product_lot")]


def test_draft_marked_as_sealed_is_an_unsealed_record(client, chain, product, run_sql):
    draft = records.create_draft(chain.farm, records.build_pond_log(chain.cycle))

    run_sql("UPDATE pond_log SET status = 'sealed' WHERE id = %s", draft["id"])

    assert list_failures(client, product) == [("record_unsealed", "pond_log")]


@pytest.mark.parametrize("table", ["seed_batch", "farm_cycle", "pond_log", "trip", "product_lot"])
def test_deleted_row_is_a_missing_record(client, product, run_sql, table):
    run_sql(f"DELETE FROM {table}")

    assert list_failures(client, product) == [("record_missing", table)]


def test_record_deleted_together_with_its_event_is_a_missing_event(
    client, chain, product, run_sql, owner_connection
):
    event = get_event(owner_connection, chain.pond_log["id"])
    run_sql("DELETE FROM pond_log")
    run_sql("DELETE FROM ledger_event WHERE id = %s", event["id"])

    [failure] = get_trace(client, product)["failures"]

    assert (failure["reason"], failure["eventSeq"]) == ("event_missing", event["seq"])


@pytest.mark.parametrize(
    ("statement", "reason"),
    [
        ("DELETE FROM recall", "record_missing"),
        ("UPDATE recall SET lifted_at = now()", "record_altered"),
        ("DELETE FROM ledger_event WHERE action = 'recall'", "event_missing"),
    ],
)
def test_suppressed_recall_is_a_mismatch(client, chain, product, run_sql, statement, reason):
    get_body(records.post_recall(chain.inspector, chain.seed_batch))

    run_sql(statement)

    assert list_failures(client, product) == [(reason, "seed_batch")]
