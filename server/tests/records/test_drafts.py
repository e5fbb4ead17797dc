from uuid import uuid4

import pytest

from tests.factories.records import (
    build_buyer_lot,
    build_farm_cycle,
    build_harvest_lot,
    build_input,
    build_pond_log,
    build_seed_batch,
    create_draft,
    get_record,
    list_records,
    post_action,
    put_draft,
)
from tests.factories.responses import get_body, get_refusal, list_ids, send_concurrently


def test_new_draft_has_version_one_and_no_hash(chain):
    draft = create_draft(chain.hatchery, build_seed_batch())

    assert (draft["status"], draft["version"], draft["hash"]) == ("draft", 1, None)


def test_reply_omits_the_fields_of_other_kinds(chain):
    assert "weightKg" not in create_draft(chain.hatchery, build_seed_batch())


def test_saving_new_values_increments_the_version(chain):
    draft = create_draft(chain.hatchery, build_seed_batch())

    saved = get_body(put_draft(chain.hatchery, build_seed_batch(quantity=5), draft["id"]))

    assert (saved["version"], saved["quantity"]) == (2, 5)


def test_saving_unchanged_values_keeps_the_version(chain):
    body = build_seed_batch()
    draft = create_draft(chain.hatchery, body)

    assert get_body(put_draft(chain.hatchery, body, draft["id"])) == draft


def test_saving_replaces_the_inputs_of_a_draft(chain):
    lot = chain.collected_lot
    draft = create_draft(chain.collector, build_buyer_lot(lot))
    body = build_buyer_lot(inputs=[build_input(lot, 200)], weightKg=200)

    get_body(put_draft(chain.collector, body, draft["id"]))

    assert get_record(chain.collector, draft)["inputs"] == [{"lotId": lot["id"], "weightKg": 200}]


def test_refused_save_leaves_the_previous_draft(chain):
    body = build_farm_cycle(chain.pond, chain.received_seed_batch, stockedQty=60_000)
    draft = create_draft(chain.farm, body)

    put_draft(chain.farm, body | {"stockedQty": 120_000}, draft["id"])

    assert get_record(chain.farm, draft)["stockedQty"] == 60_000


def test_draft_uses_no_balance(chain):
    create_draft(chain.collector, build_buyer_lot(chain.collected_lot))

    assert get_record(chain.collector, chain.collected_lot)["availableQty"] == 500


def test_draft_cannot_be_its_own_input(chain):
    draft = create_draft(chain.collector, build_buyer_lot(chain.collected_lot))

    response = put_draft(chain.collector, build_buyer_lot(draft), draft["id"])

    assert get_refusal(response) == (422, "source_not_found", "inputs")


def test_kind_of_a_draft_cannot_change(chain):
    draft = create_draft(chain.farm, build_pond_log(chain.cycle))

    response = put_draft(chain.farm, build_harvest_lot(chain.cycle), draft["id"])

    assert get_refusal(response) == (409, "kind_changed", "kind")


def test_facility_cannot_draft_the_kind_of_another_role(chain):
    assert get_refusal(put_draft(chain.farm, build_seed_batch())) == (403, "wrong_role", None)


def test_draft_of_another_facility_cannot_be_replaced(chain, accounts):
    draft = create_draft(chain.hatchery, build_seed_batch())

    response = put_draft(accounts.create_member("hatchery"), build_seed_batch(), draft["id"])

    assert get_refusal(response) == (404, "record_not_found", None)


def test_suspended_facility_cannot_save_a_draft(accounts):
    response = put_draft(accounts.create_member("hatchery", "suspended"), build_seed_batch())

    assert get_refusal(response) == (422, "facility_suspended", None)


def test_concurrent_first_saves_create_one_draft(chain):
    hatchery, body, record_id = chain.hatchery, build_seed_batch(), uuid4()

    responses = send_concurrently(*[lambda: put_draft(hatchery, body, record_id)] * 4)

    assert [get_body(response)["version"] for response in responses] == [1, 1, 1, 1]


@pytest.fixture
def archived_draft(chain):
    draft = create_draft(chain.hatchery, build_seed_batch(batchCode="NC-0412"))
    return get_body(post_action(chain.hatchery, draft, "archive"))


def test_archived_draft_is_listed_only_on_request(chain, archived_draft):
    assert list_records(chain.hatchery) == []
    assert list_ids(list_records(chain.hatchery, status="archived")) == [archived_draft["id"]]


def test_archiving_twice_succeeds(chain, archived_draft):
    assert get_body(post_action(chain.hatchery, archived_draft, "archive")) == archived_draft


def test_archived_draft_cannot_be_committed(chain, archived_draft):
    response = post_action(chain.hatchery, archived_draft, "commit")

    assert get_refusal(response) == (409, "record_archived", None)


def test_archiving_frees_the_batch_code(chain, archived_draft):
    assert put_draft(chain.hatchery, build_seed_batch(batchCode="NC-0412")).status_code == 200


def test_sealed_record_cannot_be_archived(chain):
    response = post_action(chain.hatchery, chain.seed_batch, "archive")

    assert get_refusal(response) == (409, "record_sealed", None)
