import pytest

from goctom.jobs import run_job
from goctom.photos.cleanup import delete_removed_files
from goctom.photos.storage import get_photo_path
from tests.factories.records import build_seed_batch, create_draft, post_action, put_draft
from tests.factories.responses import get_body
from tests.support.photos import upload_photo


@pytest.fixture
def has_file_after(session_factory, owner_connection, settings):
    """Return a function that runs the job after `age`, and tells whether a photo has its file."""

    def check_file(photo, age):
        statement = "UPDATE removed_photo SET removed_at = removed_at - %s::interval"
        owner_connection.execute(statement, [age])
        run_job(session_factory, delete_removed_files)
        return get_photo_path(settings.photo_directory, photo["sha256"]).exists()

    return check_file


def create_draft_with_photo(hatchery):
    """Every call uploads the same image."""
    draft = create_draft(hatchery, build_seed_batch())
    return draft, get_body(upload_photo(hatchery, draft["id"]))


def upload_and_delete_photo(hatchery):
    _, photo = create_draft_with_photo(hatchery)
    assert hatchery.delete(photo["uri"]).status_code == 204
    return photo


@pytest.mark.parametrize(("age", "expected"), [("6 days", True), ("8 days", False)])
def test_file_of_a_deleted_photo_is_kept_for_a_week(chain, has_file_after, age, expected):
    photo = upload_and_delete_photo(chain.hatchery)

    assert has_file_after(photo, age) is expected


def test_file_of_a_photo_left_out_of_photo_ids_is_deleted(chain, has_file_after):
    draft, photo = create_draft_with_photo(chain.hatchery)

    get_body(put_draft(chain.hatchery, build_seed_batch(photoIds=[]), draft["id"]))

    assert not has_file_after(photo, "8 days")


def test_file_that_another_draft_uses_is_kept(chain, has_file_after):
    create_draft_with_photo(chain.hatchery)

    assert has_file_after(upload_and_delete_photo(chain.hatchery), "8 days")


def test_uploading_a_removed_photo_again_unmarks_its_file(chain, owner_connection):
    upload_and_delete_photo(chain.hatchery)

    create_draft_with_photo(chain.hatchery)

    assert owner_connection.execute("SELECT * FROM removed_photo").fetchall() == []


def test_sealed_file_is_kept_even_without_its_row(chain, has_file_after, owner_connection):
    draft, _ = create_draft_with_photo(chain.hatchery)
    get_body(post_action(chain.hatchery, draft, "commit"))
    owner_connection.execute("DELETE FROM photo")

    assert has_file_after(upload_and_delete_photo(chain.hatchery), "8 days")
