import pytest

from tests.factories.responses import send_concurrently

EMAIL = "vuong.tom@example.com"


@pytest.fixture
def code(client, mailer):
    request_code(client)
    return mailer.codes[EMAIL]


@pytest.fixture
def incorrect_code(code):
    return "11111111" if code == "00000000" else "00000000"


def request_code(client, email=EMAIL, **fields):
    return client.post("/auth/request", json={"email": email, **fields})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_account(client, sign_in_response):
    token = sign_in_response.json()["token"]
    return client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()


def test_first_sign_in_creates_account_without_facility(client, code):
    response = verify_code(client, code)

    account = get_account(client, response)
    assert account["id"] == response.json()["userId"]
    assert (account["email"], account["locale"], account["facility"]) == (EMAIL, "vi", None)


def test_new_account_takes_requested_locale(client, mailer):
    request_code(client, locale="en")

    assert get_account(client, verify_code(client, mailer.codes[EMAIL]))["locale"] == "en"


def test_email_ignores_case_and_surrounding_spaces(client, accounts, mailer):
    user = accounts.create_user(EMAIL)
    request_code(client, " Vuong.Tom@Example.COM ")

    response = verify_code(client, mailer.codes[EMAIL], "VUONG.TOM@example.com")

    assert response.json()["userId"] == user.user_id


def test_code_ignores_spaces(client, code):
    assert verify_code(client, f" {code[:4]} {code[4:]}\n").status_code == 200


def test_reply_is_identical_for_known_and_unknown_email(client, accounts):
    accounts.create_user(EMAIL)

    replies = [request_code(client, email).json() for email in (EMAIL, "new@example.com")]

    assert replies == [{"expiresInSeconds": 600}, {"expiresInSeconds": 600}]


@pytest.mark.parametrize("email", ["", "farm", "farm@", "a@example.com\r\nBcc: b@example.com"])
def test_invalid_email_is_refused(client, mailer, email):
    response = request_code(client, email)

    assert response.status_code == 422
    assert response.json()["fieldErrors"][0]["field"] == "email"
    assert mailer.codes == {}


def test_code_is_stored_hashed(code, owner_connection):
    (code_hash,) = owner_connection.execute("SELECT code_hash FROM sign_in_code").fetchone()

    assert code_hash.startswith("$pbkdf2-sha256$")


def test_incorrect_code_is_refused(client, incorrect_code):
    response = verify_code(client, incorrect_code)

    assert (response.status_code, response.json()["code"]) == (401, "code_invalid")


def test_code_of_another_email_is_refused(client, code):
    assert verify_code(client, code, "other@example.com").status_code == 401


def test_code_signs_in_once_under_concurrent_use(client, code):
    responses = send_concurrently(*[lambda: verify_code(client, code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_code_expires_after_ten_minutes(client, code, owner_connection):
    owner_connection.execute("UPDATE sign_in_code SET expires_at = expires_at - interval '10 min'")

    response = verify_code(client, code)

    assert (response.status_code, response.json()["code"]) == (401, "code_expired")


def test_new_code_replaces_previous_code(client, code):
    request_code(client)

    assert verify_code(client, code).status_code == 401


def test_fifth_attempt_can_succeed(client, code, incorrect_code):
    for _ in range(4):
        verify_code(client, incorrect_code)

    assert verify_code(client, code).status_code == 200


def test_correct_code_is_refused_after_five_incorrect_attempts(client, code, incorrect_code):
    for _ in range(5):
        verify_code(client, incorrect_code)

    response = verify_code(client, code)

    assert (response.status_code, response.json()["code"]) == (429, "code_attempts_exceeded")


def test_concurrent_attempts_share_the_limit_of_five(client, incorrect_code):
    responses = send_concurrently(*[lambda: verify_code(client, incorrect_code)] * 8)

    assert sorted(response.status_code for response in responses) == [401] * 5 + [429] * 3


def test_sixth_code_for_one_email_is_refused(client):
    responses = [request_code(client) for _ in range(6)]

    assert [response.status_code for response in responses] == [200] * 5 + [429]
    assert 3000 < int(responses[-1].headers["Retry-After"]) <= 3600


def test_email_limit_resets_after_an_hour(client, owner_connection):
    for _ in range(5):
        request_code(client)
    owner_connection.execute(
        "UPDATE rate_limit_counter SET expires_at = expires_at - interval '1 hour'"
    )

    assert request_code(client).status_code == 200


def test_code_301_from_one_address_is_refused(client, owner_connection):
    request_code(client)
    owner_connection.execute(
        "UPDATE rate_limit_counter SET attempt_count = 299 WHERE key LIKE 'code_by_address:%'"
    )

    responses = [request_code(client, email) for email in ("a@example.com", "b@example.com")]

    assert [response.status_code for response in responses] == [200, 429]
