from functools import partial

import pytest

from tests.factories.responses import get_refusal, send_concurrently

HEADERS = {"Idempotency-Key": "operation-1"}


@pytest.fixture
def farm(accounts):
    return accounts.create_member("farm")


def rename_facility(owner, name, reason="Đổi tên", headers=HEADERS):
    body = {"name": name, "reason": reason}
    return owner.patch(f"/facilities/{owner.facility_id}", json=body, headers=headers)


def count_corrections(connection):
    return connection.execute("SELECT 1 FROM ledger_event WHERE type = 'correction'").rowcount


def test_replay_returns_first_reply_after_later_changes(farm):
    first_reply = rename_facility(farm, "Vuông A").json()
    rename_facility(farm, "Vuông B", headers={})

    assert rename_facility(farm, "Vuông A").json() == first_reply
    assert farm.get("/me").json()["facility"]["name"] == "Vuông B"


def test_replay_ignores_json_key_order(farm):
    rename_facility(farm, "Vuông A")

    body = {"reason": "Đổi tên", "name": "Vuông A"}
    response = farm.patch(f"/facilities/{farm.facility_id}", json=body, headers=HEADERS)

    assert response.status_code == 200


def test_key_reused_with_another_body_is_a_conflict(farm):
    rename_facility(farm, "Vuông A")

    assert get_refusal(rename_facility(farm, "Vuông B")) == (409, "idempotency_key_reused", None)


def test_keys_are_scoped_to_the_user(farm, accounts):
    rename_facility(farm, "Vuông A")

    assert rename_facility(accounts.create_member("farm"), "Vuông B").json()["name"] == "Vuông B"


def test_key_of_refused_request_can_be_reused(farm):
    rename_facility(farm, "Vuông A", reason="")

    assert rename_facility(farm, "Vuông A").status_code == 200


def test_concurrent_requests_with_one_key_seal_one_event(farm, owner_connection):
    responses = send_concurrently(*(partial(rename_facility, farm, name) for name in "ABCD"))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert count_corrections(owner_connection) == 1


@pytest.mark.parametrize("path", ["/home", "/balances"])
def test_snapshot_lists_only_the_callers_applied_keys(farm, accounts, path):
    rename_facility(farm, "Vuông A")
    rename_facility(farm, "Vuông B", reason="", headers={"Idempotency-Key": "refused"})

    assert farm.get(path).json()["idempotencyKeys"] == ["operation-1"]
    assert accounts.create_staff(farm).get(path).json()["idempotencyKeys"] == []


def test_snapshot_lists_the_latest_20_keys(farm):
    for number in range(1, 22):
        rename_facility(farm, f"Vuông {number}", headers={"Idempotency-Key": f"key-{number}"})

    keys = farm.get("/balances").json()["idempotencyKeys"]

    assert (len(keys), keys[0], keys[-1]) == (20, "key-21", "key-2")
