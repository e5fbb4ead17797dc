from datetime import UTC, datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest

from goctom.photos.storage import get_photo_path
from tests.factories.handovers import transfer_record
from tests.factories.records import (
    build_product_lot,
    build_seed_batch,
    create_draft,
    get_record,
    post_action,
    put_draft,
)
from tests.factories.responses import get_refusal, send_concurrently
from tests.support.photos import build_image, upload_photo

COLORS = ["red", "green", "blue", "yellow", "black", "white", "purple"]


@pytest.fixture
def hatchery(chain):
    return chain.hatchery


@pytest.fixture
def draft(hatchery):
    return create_draft(hatchery, build_seed_batch())


@pytest.fixture
def photo(hatchery, draft):
    return upload_photo(hatchery, draft["id"]).json()


@pytest.fixture
def sealed_photo(hatchery, draft, photo):
    post_action(hatchery, draft, "commit")
    return photo


def test_photo_uploaded_before_its_draft_is_attached(hatchery):
    record_id = uuid4()
    photo = upload_photo(hatchery, record_id).json()

    response = put_draft(hatchery, build_seed_batch(photoIds=[photo["id"]]), record_id)

    assert response.json()["photos"] == [photo]


def test_upload_by_another_facility_is_not_attached(chain, hatchery):
    record_id = uuid4()
    upload_photo(chain.farm, record_id)

    assert put_draft(hatchery, build_seed_batch(), record_id).json()["photos"] == []


def test_upload_with_facility_as_subject_leaves_trace_verified(client, chain, accounts):
    upload_photo(accounts.create_member(status="pending"), chain.farm.facility_id)

    trace = client.get(f"/trace/{chain.released_product_lot['traceCode']}").json()

    assert trace["badge"] == "verified"


def test_draft_naming_unknown_photo_is_refused(hatchery):
    response = put_draft(hatchery, build_seed_batch(photoIds=[str(uuid4())]))

    assert get_refusal(response) == (422, "photo_missing", "photoIds")


def test_photo_omitted_from_photo_ids_is_removed(hatchery, draft, photo):
    assert put_draft(hatchery, build_seed_batch(photoIds=[]), draft["id"]).json()["photos"] == []


def test_deleted_photo_is_removed_from_draft(hatchery, draft, photo):
    hatchery.delete(photo["uri"])

    assert get_record(hatchery, draft)["photos"] == []


def test_upload_invalidates_reviewed_draft_version(hatchery, draft, photo):
    response = post_action(hatchery, draft, "commit", version=draft["version"])

    assert (response.status_code, response.json()["code"]) == (409, "draft_changed")


def test_seventh_concurrent_upload_is_refused(hatchery):
    upload = partial(upload_photo, hatchery, uuid4())

    responses = send_concurrently(*(partial(upload, build_image(color)) for color in COLORS))

    refusals = [get_refusal(response) for response in responses if response.is_error]
    assert refusals == [(422, "too_many_photos", "file")]


def test_replayed_upload_returns_first_photo_after_sealing(hatchery, draft, sealed_photo):
    assert upload_photo(hatchery, draft["id"]).json() == sealed_photo


def test_sealed_record_takes_no_new_photo(hatchery, draft, sealed_photo):
    response = upload_photo(hatchery, draft["id"], build_image("red"))

    assert get_refusal(response) == (409, "record_sealed", None)


def test_sealed_photo_cannot_be_deleted(hatchery, sealed_photo):
    assert get_refusal(hatchery.delete(sealed_photo["uri"])) == (409, "record_sealed", None)


def test_receiver_reads_photo_only_after_handover(chain, draft, sealed_photo):
    assert chain.farm.get(sealed_photo["uri"]).status_code == 404

    transfer_record(chain.hatchery, chain.farm, draft, 1000)

    assert chain.farm.get(sealed_photo["uri"]).status_code == 200


def test_inspector_cannot_read_photo_of_draft(chain, photo):
    assert chain.inspector.get(photo["uri"]).status_code == 404


def test_product_photo_is_public_only_after_release(client, chain):
    product_lot = create_draft(chain.plant, build_product_lot(chain.delivered_lot))
    uri = upload_photo(chain.plant, product_lot["id"]).json()["uri"]
    post_action(chain.plant, product_lot, "commit")
    assert client.get(uri).status_code == 404

    post_action(chain.plant, product_lot, "release")

    assert client.get(uri).status_code == 200


@pytest.mark.parametrize(("day_count", "expected_status"), [(0, 200), (1, 200), (2, 404)])
def test_signed_uri_expires_on_second_day(client, photo, monkeypatch, day_count, expected_status):
    later_time = datetime.now(UTC) + timedelta(days=day_count)
    monkeypatch.setattr("goctom.photos.signatures.get_current_time", lambda: later_time)

    assert client.get(photo["displayUri"]).status_code == expected_status


def test_signature_of_another_photo_is_refused(client, hatchery, photo):
    other_id = upload_photo(hatchery, uuid4()).json()["id"]

    assert client.get(photo["displayUri"].replace(photo["id"], other_id)).status_code == 404


@pytest.mark.parametrize("uri_field", ["displayUri", "thumbnailUri"])
def test_replaced_file_is_not_served(client, settings, sealed_photo, uri_field):
    get_photo_path(settings.photo_directory, sealed_photo["sha256"]).write_bytes(build_image("red"))

    assert get_refusal(client.get(sealed_photo[uri_field])) == (404, "photo_not_found", None)
