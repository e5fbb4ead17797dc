import time
from dataclasses import replace

import jwt
import pytest

from goctom.auth.tokens import issue_token
from tests.factories.responses import get_refusal


@pytest.fixture
def user(accounts):
    return accounts.create_user()


@pytest.fixture
def signing_key(settings):
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), "HS256")


@pytest.fixture
def claims(user, signing_key):
    return jwt.decode(user.token, signing_key, ["HS256"])


def get_status_with_token(user, token):
    return replace(user, token=token).get("/me").status_code


def test_missing_token_is_unauthorized(client):
    response = client.get("/me")

    assert get_refusal(response) == (401, "unauthorized", None)
    assert response.headers["WWW-Authenticate"] == "Bearer"


def test_token_lasts_thirty_days(claims):
    assert round((claims["exp"] - time.time()) / 86400) == 30


def test_expired_token_is_refused(user, claims, signing_key):
    assert get_status_with_token(user, jwt.encode(claims | {"exp": 1}, signing_key)) == 401


def test_token_without_expiry_is_refused(user, claims, signing_key):
    del claims["exp"]

    assert get_status_with_token(user, jwt.encode(claims, signing_key)) == 401


def test_token_signed_with_another_secret_is_refused(user, claims):
    assert get_status_with_token(user, jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"))) == 401


def test_unsigned_token_is_refused(user, claims):
    assert get_status_with_token(user, jwt.encode(claims, None, "none")) == 401


def test_sign_out_revokes_only_its_own_token(user, session_factory):
    with session_factory.begin() as session:
        other_token = issue_token(session, user.user_id)

    user.post("/auth/sign-out")

    assert get_status_with_token(user, user.token) == 401
    assert get_status_with_token(user, other_token) == 200
