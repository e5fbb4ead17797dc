import json
import re
import unicodedata

import pytest

from tests.factories.responses import get_refusal, send_concurrently
from tests.support.accounts import build_facility_body


def register_facility(user, role="farm", **fields):
    return user.post("/facilities", json=build_facility_body(role, **fields))


def update_facility(owner, **fields):
    return owner.patch(f"/facilities/{owner.facility_id}", json=fields)


def list_payloads(connection):
    rows = connection.execute("SELECT payload FROM ledger_event ORDER BY seq")
    return [json.loads(payload) for (payload,) in rows]


def test_new_facility_is_pending_and_owned_by_its_creator(accounts):
    user = accounts.create_user()

    facility = register_facility(user).json()

    account = user.get("/me").json()
    assert facility["status"] == "pending"
    assert account["facility"] == facility
    assert account["membership"]["isOwner"] is True


def test_agency_is_given_a_code(accounts):
    agency = register_facility(accounts.create_user(), "agency").json()

    assert re.fullmatch(r"[A-Z0-9]{10}", agency["code"])


def test_input_is_normalised(accounts):
    name = unicodedata.normalize("NFD", " Vuông Đất Mũi ")

    facility = register_facility(
        accounts.create_user(), name=name, code=" farm01 ", lat=8.123456789
    ).json()

    assert facility["name"] == "Vuông Đất Mũi"
    assert facility["code"] == "FARM01"
    assert facility["lat"] == 8.123457


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("role", "restaurant", "invalid"),
        ("name", "   ", "too_short"),
        ("name", "a" * 201, "too_long"),
        ("name", "a\x00", "invalid"),
        ("code", "ABC12", "too_short"),
        ("code", "VUÔNG1", "invalid"),
        ("lat", 90.1, "above_maximum"),
        ("lng", -181, "below_minimum"),
        ("status", "approved", "unknown_field"),
    ],
)
def test_invalid_field_is_named(accounts, field, value, expected_code):
    response = register_facility(accounts.create_user(), **{field: value})

    assert get_refusal(response) == (422, expected_code, field)


def test_registered_code_is_a_conflict(accounts):
    accounts.create_member(code="FARM01")

    response = register_facility(accounts.create_user(), code="farm01")

    assert get_refusal(response) == (409, "facility_code_taken", "code")


def test_concurrent_registrations_by_one_user_create_one_facility(accounts, owner_connection):
    user = accounts.create_user()

    responses = send_concurrently(*[lambda: register_facility(user)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert owner_connection.execute("SELECT 1 FROM facility").rowcount == 1


def test_pending_facility_is_edited_without_an_event(accounts, owner_connection):
    response = update_facility(accounts.create_member(status="pending"), name="Vuông Mới")

    assert response.json()["name"] == "Vuông Mới"
    assert list_payloads(owner_connection) == []


def test_edit_of_approved_profile_seals_a_correction(accounts, owner_connection):
    update_facility(accounts.create_member(), name="Vuông Mới", reason="Sai tên")

    approval, correction = list_payloads(owner_connection)
    assert (correction["action"], correction["refEventId"]) == ("correct", approval["id"])
    assert (correction["data"]["name"], correction["data"]["reason"]) == ("Vuông Mới", "Sai tên")


def test_edit_of_approved_profile_requires_a_reason(accounts):
    farm = accounts.create_member(name="Vuông Cũ")

    response = update_facility(farm, name="Vuông Mới")

    assert get_refusal(response) == (422, "required", "reason")
    assert farm.get("/me").json()["facility"]["name"] == "Vuông Cũ"


def test_edit_of_private_fields_seals_nothing(accounts, owner_connection):
    farm = accounts.create_member("farm", lat=8.651)

    response = update_facility(farm, addressText="Ấp Cồn Mũi", lat=8.652)

    assert response.json()["lat"] == 8.652
    assert [payload["action"] for payload in list_payloads(owner_connection)] == ["approve"]


def test_staff_cannot_edit_facility(accounts):
    staff = accounts.create_staff(accounts.create_member())

    assert get_refusal(update_facility(staff, name="Vuông Mới")) == (403, "owner_required", None)


def test_agency_cannot_be_given_a_pin(accounts):
    response = update_facility(accounts.create_inspector(), lat=9.18, reason="Thêm vị trí")

    assert get_refusal(response) == (422, "unknown_field", None)
