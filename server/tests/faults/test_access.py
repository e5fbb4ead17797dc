import pytest

from tests.faults.access_table import ACCESS_TABLE
from tests.faults.route_calls import OK, ROUTES, Statuses, send_request


def create_sender(kind, caller, accounts):
    match kind:
        case "anonymous":
            return accounts.client
        case "other_facility":
            role = caller.get("/me").json()["facility"]["role"]
            return accounts.create_member("plant" if role == "agency" else role)
        case "suspended":
            accounts.suspend_facility(caller)
        case "removed_staff":
            staff = accounts.create_staff(caller)
            caller.delete(f"/members/{staff.user_id}")
            return staff
        case "pending_agency":
            return accounts.create_member("agency", "pending")
    return caller


def set_facility_status(connection, member, status):
    connection.execute(
        "UPDATE facility SET status = %s WHERE id = %s", [status, member.facility_id]
    )


def test_access_table_lists_every_route():
    assert sorted(ACCESS_TABLE) == sorted(ROUTES)


@pytest.mark.parametrize("operation_id", ACCESS_TABLE)
def test_route_gives_each_caller_the_listed_status(operation_id, chain, owner_connection):
    expected, prepare_call = ACCESS_TABLE[operation_id]
    statuses = {}

    for kind in Statuses._fields:
        call = prepare_call(chain)
        sender = create_sender(kind, call.caller, chain.accounts)
        if kind == "pending":
            set_facility_status(owner_connection, call.caller, "pending")
        response = send_request(sender, operation_id, call.path_value, call.options)
        if kind in ("pending", "suspended"):
            chain.accounts.approve_facility(call.caller)
        statuses[kind] = OK if response.is_success else response.status_code

    assert statuses == expected._asdict()
