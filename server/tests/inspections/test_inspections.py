import json
from uuid import uuid4

import pytest

from goctom.inspections.facility_status import approve_agency
from tests.factories import records
from tests.factories.inspections import post_decision, post_inspection
from tests.factories.responses import get_body, get_refusal, send_concurrently


@pytest.fixture
def inspector(chain):
    return chain.inspector


@pytest.fixture
def pending_farm(accounts):
    return accounts.create_member("farm", status="pending", name="Vuông tôm Tam Giang")


def get_facility(member):
    return get_body(member.get(f"/facilities/{member.facility_id}"))


def get_last_event(connection):
    statement = "SELECT actor_user_id, payload FROM ledger_event ORDER BY seq DESC LIMIT 1"
    actor_user_id, payload = connection.execute(statement).fetchone()
    return json.loads(payload) | {"actorUserId": actor_user_id}


def test_acceptance_3_approval_is_sealed_and_makes_the_facility_searchable(
    client, inspector, pending_farm, owner_connection
):
    inspection = get_body(post_decision(inspector, "approve", pending_farm))

    event = get_last_event(owner_connection)
    assert (event["id"], event["type"], event["action"]) == (
        inspection["id"],
        "inspection",
        "approve",
    )
    [facility] = get_body(client.get("/facilities"))["items"]
    assert (facility["name"], facility["status"]) == ("Vuông tôm Tam Giang", "approved")


def test_approval_seals_a_farms_rounded_pin_and_no_address(
    inspector, pending_farm, owner_connection
):
    get_body(post_decision(inspector, "approve", pending_farm))

    assert get_last_event(owner_connection)["data"] == {
        "code": pending_farm.facility_code,
        "name": "Vuông tôm Tam Giang",
        "role": "farm",
        "district": "Ngọc Hiển",
        "lat": "8.650000",
        "lng": "104.990000",
        "note": None,
    }


def test_concurrent_approvals_seal_once(inspector, pending_farm):
    responses = send_concurrently(*[lambda: post_decision(inspector, "approve", pending_farm)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_replayed_approval_returns_the_first_event(inspector, pending_farm):
    request = {
        "json": {
            "action": "approve",
            "subjectType": "facility",
            "subjectId": pending_farm.facility_id,
        },
        "headers": {"Idempotency-Key": "approval-1"},
    }
    first_reply = get_body(inspector.post("/inspections", **request))

    assert get_body(inspector.post("/inspections", **request)) == first_reply


def test_approval_notifies_the_facility(inspector, pending_farm, collect_notifications):
    payloads = collect_notifications(lambda: post_decision(inspector, "approve", pending_farm))

    assert f"facility:{pending_farm.facility_id}" in payloads


def test_suspension_tells_the_facility_its_reason(chain, inspector):
    get_body(post_decision(inspector, "suspend", chain.farm, note="Thiếu hồ sơ"))

    facility = get_facility(chain.farm)
    assert (facility["status"], facility["statusReason"]) == ("suspended", "Thiếu hồ sơ")


def test_approval_reinstates_a_suspended_facility(accounts, inspector):
    farm = accounts.create_member("farm", status="suspended")

    get_body(post_decision(inspector, "approve", farm))

    facility = get_facility(farm)
    assert (facility["status"], facility["statusReason"]) == ("approved", None)


def test_suspended_facility_cannot_be_suspended_again(accounts, inspector):
    farm = accounts.create_member("farm", status="suspended")

    response = post_decision(inspector, "suspend", farm, note="Thiếu hồ sơ")

    assert get_refusal(response) == (409, "already_suspended", None)


@pytest.mark.parametrize("action", ["suspend", "note"])
def test_blank_note_is_refused(chain, inspector, action):
    response = post_decision(inspector, action, chain.farm, note="  ")

    assert get_refusal(response) == (422, "required", "note")


@pytest.mark.parametrize(
    ("role", "status"), [("plant", "approved"), ("agency", "pending"), ("agency", "suspended")]
)
def test_only_an_approved_agency_inspects(accounts, pending_farm, role, status):
    response = post_decision(accounts.create_member(role, status), "approve", pending_farm)

    assert get_refusal(response) == (403, "inspector_required", None)


def test_inspector_cannot_approve_an_agency(accounts, inspector):
    response = post_decision(inspector, "approve", accounts.create_member("agency", "pending"))

    assert get_refusal(response) == (403, "operator_required", None)


def test_agency_approval_is_sealed_as_the_operator(accounts, session_factory, owner_connection):
    agency = accounts.create_member("agency", "pending")

    with session_factory.begin() as session:
        approve_agency(session, agency.facility_code.lower())

    event = get_last_event(owner_connection)
    assert (event["actorUserId"], event["subjectId"]) == ("operator", agency.facility_id)


def test_unknown_facility_is_not_found(inspector):
    response = post_inspection(inspector, "approve", "facility", str(uuid4()))

    assert get_refusal(response) == (404, "facility_not_found", None)


def test_record_cannot_be_approved(chain, inspector):
    response = post_inspection(inspector, "approve", "seed_batch", chain.seed_batch["id"])

    assert get_refusal(response) == (422, "invalid", "subjectType")


def test_note_joins_the_history_of_a_verified_lot(chain, inspector):
    get_body(post_inspection(inspector, "note", "lot", chain.harvest_lot["id"], note="Đã lấy mẫu"))

    lot = records.get_record(chain.farm, chain.harvest_lot)
    assert (lot["badge"], lot["events"][-1]["data"]) == ("verified", {"note": "Đã lấy mẫu"})


def test_note_on_a_draft_is_not_found(chain, inspector):
    draft = records.create_draft(chain.hatchery, records.build_seed_batch())

    response = post_inspection(inspector, "note", "seed_batch", draft["id"], note="Đã lấy mẫu")

    assert get_refusal(response) == (404, "record_not_found", None)


def test_note_with_the_wrong_subject_type_is_not_found(chain, inspector):
    response = post_inspection(inspector, "note", "lot", chain.seed_batch["id"], note="Đã lấy mẫu")

    assert get_refusal(response) == (404, "record_not_found", None)


def test_facility_reads_its_inspections_newest_first(accounts):
    farm = accounts.create_member("farm", status="suspended")

    items = get_body(farm.get("/inspections", params={"subjectId": farm.facility_id}))["items"]

    assert [(item["action"], item["note"]) for item in items] == [
        ("suspend", "Thiếu hồ sơ"),
        ("approve", None),
    ]


def test_facility_cannot_read_the_inspections_of_another(chain):
    response = chain.plant.get("/inspections", params={"subjectId": chain.farm.facility_id})

    assert response.status_code == 404
