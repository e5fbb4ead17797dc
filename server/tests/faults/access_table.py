"""One valid request for every HTTP route, with the status that each kind of caller gets.

The access, invalid input and Schemathesis tests all run over this table.
"""

from uuid import uuid4

from tests.factories import records
from tests.factories.handovers import send_handover
from tests.factories.inspections import build_certificate
from tests.faults.route_calls import OK, Call, Statuses
from tests.support.accounts import build_facility_body
from tests.support.photos import build_upload_options, upload_photo

# Columns: anonymous, another facility, pending, suspended, removed staff, pending agency.
PUBLIC = Statuses(OK, OK, OK, OK, OK, OK)
SIGNED_IN = Statuses(401, OK, OK, OK, OK, OK)
NON_MEMBER = Statuses(401, 409, 409, 409, OK, 409, intended=409)
MEMBER = Statuses(401, OK, OK, OK, 403, OK)
READ_OWN = Statuses(401, 404, OK, OK, 403, 404)
WRITE_OWN = Statuses(401, 404, OK, 422, 403, 404)
SEAL_OWN = Statuses(401, 404, 422, 422, 403, 422)
INSPECTOR = Statuses(401, 403, 403, 403, 403, 403)
UNCONFIGURED = Statuses(404, 404, 404, 404, 404, 404, intended=404)

REASON = {"reason": "Nhập nhầm"}
PERIOD = {"startDate": "2025-01-01", "endDate": "2025-12-31"}
ARRIVAL = {"arriveAt": "2025-12-06T09:20:00+07:00", "tempC": 2}
DISPATCH = {"buyerName": "Siêu thị", "dispatchedOn": "2025-12-10", "weightKg": 1}


def create_draft(chain):
    return records.create_draft(chain.hatchery, records.build_seed_batch())["id"]


def create_photo(chain):
    return upload_photo(chain.hatchery, create_draft(chain)).json()["id"]


def create_invite(chain):
    return chain.farm.post("/invites").json()["code"]


def create_handover(chain):
    return send_handover(chain.hatchery, chain.farm, chain.seed_batch, 1000)["id"]


def create_recall(chain):
    seed_batch = records.seal_record(chain.hatchery, records.build_seed_batch())
    return records.post_recall(chain.inspector, seed_batch).json()["id"]


def request_sign_in_code(chain):
    body = {"email": f"{uuid4()}@example.com"}
    chain.farm.post("/auth/request", json=body)
    return body | {"code": chain.accounts.client.app.state.mailer.codes[body["email"]]}


def build_handover_body(chain):
    subject = {"subjectType": "seed", "subjectId": chain.seed_batch["id"]}
    return subject | {"toFacilityId": chain.farm.facility_id, "sentQty": 1000}


def build_note_body(chain):
    subject = {"subjectType": "seed_batch", "subjectId": chain.seed_batch["id"]}
    return subject | {"action": "note", "note": "Đã lấy mẫu"}


def build_trace_call(chain):
    return Call(chain.plant, chain.released_product_lot["traceCode"])


# Operation id -> (expected statuses, a function of a Chain `c` that prepares one request).
ACCESS_TABLE = {
    "check_health": (PUBLIC, lambda c: Call(c.farm)),
    "openapi": (PUBLIC, lambda c: Call(c.farm)),
    # Accounts
    "request_code": (PUBLIC, lambda c: Call(c.farm, json={"email": f"{uuid4()}@example.com"})),
    "verify_code": (PUBLIC, lambda c: Call(c.farm, json=request_sign_in_code(c))),
    "sign_out": (SIGNED_IN, lambda c: Call(c.accounts.create_member())),
    "get_account": (SIGNED_IN, lambda c: Call(c.farm)),
    "update_account": (SIGNED_IN, lambda c: Call(c.farm, json={"displayName": "Chủ vuông"})),
    "delete_account": (SIGNED_IN, lambda c: Call(c.accounts.create_member())),
    # Staff
    "list_members": (MEMBER, lambda c: Call(c.farm)),
    "remove_member": (READ_OWN, lambda c: Call(c.farm, c.accounts.create_staff(c.farm).user_id)),
    "create_invite": (MEMBER._replace(suspended=422), lambda c: Call(c.farm)),
    "list_invites": (MEMBER, lambda c: Call(c.farm)),
    "revoke_invite": (READ_OWN, lambda c: Call(c.farm, create_invite(c))),
    "use_invite": (NON_MEMBER, lambda c: Call(c.plant, create_invite(c))),
    # Facilities
    "register_facility": (NON_MEMBER, lambda c: Call(c.farm, json=build_facility_body())),
    "search_facilities": (PUBLIC, lambda c: Call(c.farm)),
    "list_facility_pins": (PUBLIC, lambda c: Call(c.farm)),
    "get_facility": (PUBLIC, lambda c: Call(c.farm, c.farm.facility_id)),
    "update_facility": (
        WRITE_OWN,
        lambda c: Call(c.farm, c.farm.facility_id, json={"name": "Vuông Mới", **REASON}),
    ),
    "list_ponds": (MEMBER, lambda c: Call(c.farm)),
    "save_pond": (
        WRITE_OWN._replace(pending_agency=403),
        lambda c: Call(c.farm, c.pond["id"], json=records.build_pond()),
    ),
    # Photos
    "upload_photo": (
        WRITE_OWN,
        lambda c: Call(c.hatchery, **build_upload_options(create_draft(c))),
    ),
    "get_photo": (
        Statuses(404, 404, OK, OK, 404, 404),
        lambda c: Call(c.hatchery, create_photo(c)),
    ),
    "delete_photo": (WRITE_OWN, lambda c: Call(c.hatchery, create_photo(c))),
    # Records
    "get_home": (MEMBER, lambda c: Call(c.farm)),
    "get_balances": (MEMBER, lambda c: Call(c.farm)),
    "list_records": (MEMBER, lambda c: Call(c.farm)),
    "get_record": (READ_OWN, lambda c: Call(c.hatchery, c.seed_batch["id"])),
    "list_descendants": (READ_OWN, lambda c: Call(c.hatchery, c.seed_batch["id"])),
    "save_draft": (
        WRITE_OWN._replace(pending_agency=403),
        lambda c: Call(c.hatchery, create_draft(c), json=records.build_seed_batch()),
    ),
    "archive_draft": (WRITE_OWN, lambda c: Call(c.hatchery, create_draft(c))),
    "commit_record": (SEAL_OWN, lambda c: Call(c.hatchery, create_draft(c), json={"version": 1})),
    "correct_record": (
        SEAL_OWN,
        lambda c: Call(c.hatchery, c.seed_batch["id"], json={"changes": {"quantity": 9}, **REASON}),
    ),
    "record_arrival": (SEAL_OWN, lambda c: Call(c.collector, c.trip["id"], json=ARRIVAL)),
    "close_seed_batch": (SEAL_OWN, lambda c: Call(c.hatchery, c.seed_batch["id"])),
    "release_product_lot": (SEAL_OWN, lambda c: Call(c.plant, c.product_lot["id"])),
    "dispatch_product_lot": (
        SEAL_OWN,
        lambda c: Call(c.plant, c.released_product_lot["id"], json=DISPATCH),
    ),
    # Handovers
    "list_handovers": (MEMBER, lambda c: Call(c.farm)),
    "get_handover": (READ_OWN, lambda c: Call(c.farm, create_handover(c))),
    "send_handover": (SEAL_OWN, lambda c: Call(c.hatchery, json=build_handover_body(c))),
    "accept_handover": (
        SEAL_OWN,
        lambda c: Call(c.farm, create_handover(c), json={"receivedQty": 1000, "note": "Đủ"}),
    ),
    "reject_handover": (SEAL_OWN, lambda c: Call(c.farm, create_handover(c), json=REASON)),
    "cancel_handover": (SEAL_OWN, lambda c: Call(c.hatchery, create_handover(c))),
    # Recalls
    "list_recalls": (MEMBER, lambda c: Call(c.farm)),
    "preview_recall": (READ_OWN, lambda c: Call(c.plant, c.product_lot["id"])),
    "recall_record": (
        SEAL_OWN,
        lambda c: Call(c.plant, json={"recordId": c.product_lot["id"], **REASON}),
    ),
    "lift_recall": (INSPECTOR, lambda c: Call(c.inspector, create_recall(c), json=REASON)),
    # Inspections and the audit
    "create_inspection": (INSPECTOR, lambda c: Call(c.inspector, json=build_note_body(c))),
    "list_inspections": (
        READ_OWN,
        lambda c: Call(c.farm, params={"subjectId": c.farm.facility_id}),
    ),
    "create_certificate": (
        INSPECTOR,
        lambda c: Call(c.inspector, c.farm.facility_id, json=build_certificate()),
    ),
    "list_certificates": (PUBLIC, lambda c: Call(c.plant, c.farm.facility_id)),
    "get_latest_audit": (INSPECTOR, lambda c: Call(c.inspector)),
    "get_ledger_head": (INSPECTOR, lambda c: Call(c.inspector)),
    "check_checkpoint": (
        INSPECTOR,
        lambda c: Call(c.inspector, params={"seq": 1, "hash": "0" * 64}),
    ),
    "export_ledger": (INSPECTOR, lambda c: Call(c.inspector)),
    # Reports
    "list_flags": (INSPECTOR, lambda c: Call(c.inspector)),
    "get_mass_balance": (READ_OWN, lambda c: Call(c.farm, c.farm.facility_id, params=PERIOD)),
    "export_mass_balance": (READ_OWN, lambda c: Call(c.farm, c.farm.facility_id, params=PERIOD)),
    "export_product_lot": (
        # A pending plant with a sealed product contradicts the ledger, which blocks the export.
        READ_OWN._replace(pending=409),
        lambda c: Call(c.plant, c.product_lot["id"], params={"format": "epcis"}),
    ),
    # Trace
    "get_trace": (PUBLIC, build_trace_call),
    "list_trace_events": (PUBLIC, build_trace_call),
    "get_trace_page": (PUBLIC, build_trace_call),
    "list_facility_products": (PUBLIC, lambda c: Call(c.plant, c.farm.facility_id)),
    "get_page_asset": (PUBLIC, lambda c: Call(c.farm, "BeVietnamPro-Bold.woff2")),
    "get_android_asset_links": (UNCONFIGURED, lambda c: Call(c.farm)),
    "get_apple_association": (UNCONFIGURED, lambda c: Call(c.farm)),
}
