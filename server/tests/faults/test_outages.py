"""Each outage gives a 503 and ends without a restart. Mail outages are in test_mail_delivery."""

from contextlib import contextmanager
from uuid import uuid4

import pytest

from tests.factories.responses import get_refusal
from tests.support.photos import upload_photo


@contextmanager
def refuse_connections(database):
    database.execute_as_admin("ALTER ROLE {role} NOLOGIN")
    try:
        database.terminate_application_connections()
        yield
    finally:
        database.execute_as_admin("ALTER ROLE {role} LOGIN")


@contextmanager
def replace_with_file(directory):
    """Make `directory` unusable. Permissions would not stop a test run as root."""
    moved_directory = directory.rename(directory.with_suffix(".moved"))
    try:
        directory.touch()
        yield
    finally:
        directory.unlink()
        moved_directory.rename(directory)


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/health", None),
        ("GET", "/me", None),
        ("POST", "/invites", None),
        ("POST", "/auth/request", {"email": "farm@example.com"}),
    ],
)
def test_request_succeeds_after_database_outage(accounts, database, method, path, body):
    farm = accounts.create_member()

    with refuse_connections(database):
        response = farm.request(method, path, json=body)

    assert get_refusal(response) == (503, "database_unavailable", None)
    assert farm.request(method, path, json=body).status_code == 200


def test_upload_succeeds_after_photo_directory_outage(accounts, settings):
    farm, record_id = accounts.create_member(), uuid4()

    with replace_with_file(settings.photo_directory):
        response = upload_photo(farm, record_id)

    assert get_refusal(response) == (503, "photo_storage_unavailable", None)
    assert farm.get(upload_photo(farm, record_id).json()["uri"]).status_code == 200
