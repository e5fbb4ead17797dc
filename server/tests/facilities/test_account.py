from decimal import Decimal

from tests.factories.records import create_pond
from tests.factories.responses import get_item_values, get_refusal
from tests.support.accounts import build_facility_body


def test_update_keeps_omitted_fields(accounts):
    user = accounts.create_user()

    user.patch("/me", json={"displayName": " Chủ vuông "})
    account = user.patch("/me", json={"locale": "en"}).json()

    assert (account["displayName"], account["locale"]) == ("Chủ vuông", "en")


def test_deletion_erases_email_and_name(accounts, owner_connection):
    user = accounts.create_user(display_name="Chủ vuông")

    user.delete("/me")

    rows = owner_connection.execute("SELECT id, email, display_name FROM user_account").fetchall()
    assert rows == [(user.user_id, None, "")]


def test_deletion_revokes_the_token(accounts):
    user = accounts.create_user()

    user.delete("/me")

    assert user.get("/me").status_code == 401


def test_deleted_owner_is_succeeded_by_earliest_colleague(accounts):
    owner = accounts.create_member()
    first_colleague, _ = accounts.create_staff(owner), accounts.create_staff(owner)

    owner.delete("/me")

    assert get_item_values(first_colleague.get("/members"), "isOwner") == [True, False]


def test_facility_without_members_leaves_search_but_keeps_its_detail(client, accounts):
    owner = accounts.create_member()

    owner.delete("/me")

    assert client.get("/facilities").json()["items"] == []
    assert client.get(f"/facilities/{owner.facility_id}").status_code == 200


def test_deleting_last_member_erases_exact_farm_location(accounts, owner_connection):
    owner = accounts.create_member("farm", lat=8.654321)
    create_pond(owner, lat=8.6512)

    owner.delete("/me")

    rows = owner_connection.execute("SELECT address_text, f.lat, p.lat FROM facility f, pond p")
    assert rows.fetchall() == [(None, Decimal("8.65"), Decimal("8.65"))]


def test_deleted_owners_invites_are_revoked(accounts):
    owner = accounts.create_member()
    code = owner.post("/invites").json()["code"]

    owner.delete("/me")

    response = accounts.create_user().post(f"/invites/{code}/use")
    assert get_refusal(response) == (404, "invite_not_found", "code")


def test_code_of_closed_pending_facility_can_be_registered_again(accounts):
    accounts.create_member(status="pending", code="FARM01").delete("/me")

    response = accounts.create_user().post("/facilities", json=build_facility_body(code="FARM01"))

    assert response.status_code == 200
