from base64 import urlsafe_b64encode
from unittest.mock import Mock
from uuid import uuid4

import pytest

from tests.factories.responses import get_refusal

JSON_HEADERS = {"Content-Type": "application/json"}


def test_schema_error_names_field_and_limit(client):
    message = "Input should be less than or equal to 200"

    assert client.get("/facilities?limit=201").json() == {
        "code": "validation_failed",
        "message": f"limit: {message}",
        "params": {},
        "fieldErrors": [
            {
                "field": "limit",
                "code": "above_maximum",
                "message": message,
                "params": {"limit": 200},
            }
        ],
    }


def test_unknown_path_has_the_error_shape(client):
    assert get_refusal(client.get("/unknown")) == (404, "not_found", None)


def test_unsupported_method_has_the_error_shape(client):
    assert get_refusal(client.delete("/health")) == (405, "method_not_allowed", None)


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff\xfe\xfd", b"[" * 100_000 + b"]" * 100_000, b"9" * 5000],
    ids=["truncated", "not_unicode", "deeply_nested", "huge_integer"],
)
def test_unparsable_body_is_refused(client, body):
    response = client.post("/auth/request", content=body, headers=JSON_HEADERS)

    assert get_refusal(response) == (422, "malformed_body", "body")


@pytest.mark.parametrize(
    "body", [rb'{"email": "\ud800@example.com"}', rb'{"\ud800": 1}', b'{"email": NaN}', b"[]", b""]
)
def test_body_that_cannot_be_echoed_is_refused(client, body):
    response = client.post("/auth/request", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] == "validation_failed"


@pytest.mark.parametrize(
    "content", ["{", "[]", '["a", "not-a-uuid"]', f'["\\u0000", "{uuid4()}"]'], ids=range(4)
)
def test_forged_cursor_is_refused(client, content):
    cursor = urlsafe_b64encode(content.encode()).decode()

    response = client.get("/facilities", params={"cursor": cursor})

    assert get_refusal(response) == (422, "invalid", "cursor")


def test_unhandled_exception_reveals_only_the_request_id(client, monkeypatch):
    monkeypatch.setattr("goctom.facilities.search.list_pins", Mock(side_effect=KeyError("secret")))

    response = client.get("/facilities/pins")

    assert get_refusal(response) == (500, "internal_error", None)
    assert response.json()["message"] == f"Request {response.headers['X-Request-ID']} failed"


def test_large_reply_is_compressed(client):
    assert client.get("/openapi.json").headers["Content-Encoding"] == "gzip"


def test_replies_are_not_cached_by_default(accounts):
    assert accounts.create_user().get("/me").headers["Cache-Control"] == "no-store"
