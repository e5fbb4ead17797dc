from functools import partial

import pytest

from tests.factories.responses import get_item_values, get_refusal, send_concurrently


@pytest.fixture
def owner(accounts):
    return accounts.create_member()


@pytest.fixture
def code(owner):
    return owner.post("/invites").json()["code"]


def use_invite(user, code):
    return user.post(f"/invites/{code}/use")


def test_invite_adds_staff_after_the_owner(accounts, owner, code):
    user = accounts.create_user()

    use_invite(user, code)

    members = user.get("/members")
    assert get_item_values(members, "email") == [owner.email, user.email]
    assert get_item_values(members, "isOwner") == [True, False]


def test_invite_code_is_accepted_as_typed(accounts, code, owner_connection):
    owner_connection.execute("UPDATE invite SET code = 'AB01CD1E'")

    assert use_invite(accounts.create_user(), "aboi-cd le").status_code == 200


def test_used_invite_is_refused(accounts, code):
    use_invite(accounts.create_user(), code)

    assert get_refusal(use_invite(accounts.create_user(), code)) == (422, "invite_used", "code")


def test_invite_admits_one_of_several_concurrent_users(accounts, code):
    users = [accounts.create_user() for _ in range(4)]

    responses = send_concurrently(*(partial(use_invite, user, code) for user in users))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


@pytest.mark.parametrize(
    ("age", "expected"), [("167 hours", None), ("168 hours", "invite_expired")]
)
def test_invite_expires_after_seven_days(accounts, code, owner_connection, age, expected):
    owner_connection.execute("UPDATE invite SET expires_at = expires_at - %s::interval", [age])

    assert use_invite(accounts.create_user(), code).json().get("code") == expected


def test_revoked_invite_is_not_found(accounts, owner, code):
    owner.delete(f"/invites/{code}")

    assert get_refusal(use_invite(accounts.create_user(), code)) == (
        404,
        "invite_not_found",
        "code",
    )


def test_invite_of_suspended_facility_is_refused(accounts, owner, code):
    accounts.suspend_facility(owner)

    assert get_refusal(use_invite(accounts.create_user(), code)) == (
        422,
        "facility_suspended",
        None,
    )


def test_member_of_another_facility_leaves_invite_unused(accounts, owner, code):
    response = use_invite(accounts.create_member(), code)

    assert get_refusal(response) == (409, "already_member", None)
    assert get_item_values(owner.get("/invites"), "code") == [code]


def test_eleventh_invite_attempt_is_rate_limited(accounts, code):
    user = accounts.create_user()
    statuses = [use_invite(user, "00000000").status_code for _ in range(10)]

    assert statuses == [404] * 10
    assert get_refusal(use_invite(user, code)) == (429, "rate_limited", None)


def test_staff_cannot_invite(accounts, owner):
    assert get_refusal(accounts.create_staff(owner).post("/invites")) == (
        403,
        "owner_required",
        None,
    )


def test_removed_staff_lose_access_with_the_same_token(accounts, owner):
    staff = accounts.create_staff(owner)

    owner.delete(f"/members/{staff.user_id}")

    assert get_refusal(staff.get("/members")) == (403, "membership_required", None)


def test_staff_can_leave(accounts, owner):
    staff = accounts.create_staff(owner)

    staff.delete(f"/members/{staff.user_id}")

    assert staff.get("/me").json()["membership"] is None


def test_staff_cannot_remove_a_colleague(accounts, owner):
    staff, colleague = accounts.create_staff(owner), accounts.create_staff(owner)

    assert get_refusal(staff.delete(f"/members/{colleague.user_id}")) == (
        403,
        "owner_required",
        None,
    )


def test_owner_cannot_leave(owner):
    assert get_refusal(owner.delete(f"/members/{owner.user_id}")) == (
        422,
        "owner_cannot_leave",
        None,
    )
