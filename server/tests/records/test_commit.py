import json
import re
from uuid import uuid4

import pytest

from goctom.core.database import get_engine
from tests.factories.chain import Chain
from tests.factories.records import (
    build_farm_cycle,
    build_harvest_lot,
    build_pond_log,
    build_seed_batch,
    create_draft,
    get_record,
    list_event_actions,
    post_action,
    put_draft,
    seal_record,
)
from tests.factories.responses import get_body, get_refusal
from tests.support.photos import upload_photo


def test_acceptance_2_pending_facility_saves_a_draft_and_cannot_commit(accounts):
    hatchery = accounts.create_member("hatchery", "pending")
    draft = create_draft(hatchery, build_seed_batch())

    response = post_action(hatchery, draft, "commit")

    assert (response.status_code, response.json()["message"]) == (422, "Facility not yet approved")


def test_missing_approval_precedes_other_refusals(accounts):
    response = post_action(accounts.create_member("farm", "pending"), {"id": uuid4()}, "commit")

    assert get_refusal(response) == (422, "facility_not_approved", None)


def test_facility_suspended_after_saving_cannot_commit(chain, accounts):
    draft = create_draft(chain.hatchery, build_seed_batch())
    accounts.suspend_facility(chain.hatchery)

    response = post_action(chain.hatchery, draft, "commit")

    assert get_refusal(response) == (422, "facility_suspended", None)


def test_acceptance_4_commit_seals_the_draft_with_a_hash(chain):
    draft = create_draft(chain.hatchery, build_seed_batch())

    batch = get_body(chain.hatchery.post(f"/records/{draft['id']}/commit"))

    assert batch["status"] == "sealed"
    assert re.fullmatch("[0-9a-f]{64}", batch["hash"])


def test_acceptance_4_sealed_fields_are_read_only(chain):
    response = put_draft(chain.hatchery, build_seed_batch(quantity=5), chain.seed_batch["id"])

    assert get_refusal(response) == (409, "record_sealed", None)


def test_commit_seals_every_field_and_link(chain):
    [event] = get_record(chain.farm, chain.cycle)["events"]

    assert event["data"] == {
        "pondId": chain.pond["id"],
        "seedBatchId": chain.seed_batch["id"],
        "stockedOn": "2025-08-10",
        "stockedQty": 60_000,
        "pondName": "Vuông Đông",
        "pondAreaM2": "50000.00",
        "mangroveCoverPct": "55.00",
    }


def test_commit_seals_the_photo_hashes(chain, owner_connection):
    draft = create_draft(chain.hatchery, build_seed_batch())
    photo = get_body(upload_photo(chain.hatchery, draft["id"]))

    batch = get_body(post_action(chain.hatchery, draft, "commit"))

    query = "SELECT payload::json->'photos' FROM ledger_event WHERE hash = %s"
    assert owner_connection.execute(query, [batch["hash"]]).fetchone() == ([photo["sha256"]],)


def test_commit_refuses_a_draft_that_changed_since_the_given_version(chain):
    draft = create_draft(chain.hatchery, build_seed_batch())
    get_body(put_draft(chain.hatchery, build_seed_batch(quantity=5), draft["id"]))

    response = post_action(chain.hatchery, draft, "commit", version=1)

    assert get_refusal(response) == (409, "draft_changed", None)


@pytest.mark.parametrize("headers", [{}, {"Idempotency-Key": "commit-1"}])
def test_repeating_save_and_commit_returns_the_first_seal(chain, headers):
    record_id, body = uuid4(), build_pond_log(chain.cycle)

    def submit_pond_log():
        version = get_body(put_draft(chain.farm, body, record_id))["version"]
        path = f"/records/{record_id}/commit"
        return get_body(chain.farm.post(path, json={"version": version}, headers=headers))

    first_reply = submit_pond_log()

    assert submit_pond_log() == first_reply
    assert list_event_actions(chain.farm, first_reply) == ["commit"]


def test_stocking_refused_at_commit_stays_a_draft_and_consumes_no_seq(chain):
    body = build_farm_cycle(chain.pond, chain.received_seed_batch, stockedQty=100_000)
    draft = create_draft(chain.farm, body)
    [previous_event] = get_record(chain.farm, chain.cycle)["events"]

    response = post_action(chain.farm, draft, "commit")

    [next_event] = get_record(chain.farm, chain.pond_log)["events"]
    assert get_refusal(response) == (422, "exceeds_available", "stockedQty")
    assert get_record(chain.farm, draft)["status"] == "draft"
    assert next_event["seq"] == previous_event["seq"] + 1


@pytest.mark.parametrize("weight_literal", ["500", "500.0", "500.000", "5e2"])
def test_equal_weights_seal_the_same_text(chain, weight_literal):
    content = json.dumps(build_harvest_lot(chain.cycle, weightKg="WEIGHT"))
    response = chain.farm.put(
        f"/records/{uuid4()}",
        content=content.replace('"WEIGHT"', weight_literal),
        headers={"Content-Type": "application/json"},
    )

    lot = get_body(post_action(chain.farm, get_body(response), "commit"))

    detail = get_record(chain.farm, lot)
    assert (detail["events"][0]["data"]["weightKg"], detail["badge"]) == ("500.000", "verified")


@pytest.fixture
def vietnam_database_time_zone(database, session_factory):
    database.execute_as_admin("ALTER DATABASE {database} SET timezone = 'Asia/Ho_Chi_Minh'")
    get_engine(session_factory).dispose()
    yield
    database.execute_as_admin("ALTER DATABASE {database} RESET timezone")
    get_engine(session_factory).dispose()


@pytest.mark.usefixtures("vietnam_database_time_zone")
def test_whole_second_is_sealed_in_utc_whatever_the_database_time_zone(chain):
    detail = get_record(chain.collector, chain.trip)

    assert detail["events"][0]["data"]["departAt"] == "2025-12-05T23:00:00.000Z"
    assert detail["badge"] == "verified"


def test_lot_codes_count_up_within_a_prefix_and_date(accounts):
    chain = Chain(accounts, farm=accounts.create_member("farm", code="RG0001"))

    lots = [seal_record(chain.farm, build_harvest_lot(chain.cycle)) for _ in range(2)]

    assert [lot["code"] for lot in lots] == ["RG-251205-1", "RG-251205-2"]


def test_trace_code_has_ten_crockford_characters(chain):
    assert re.fullmatch("[0-9A-HJKMNP-TV-Z]{10}", chain.product_lot["traceCode"])
