import re
import socket
from contextlib import ExitStack

import pytest
from aiosmtpd.smtp import AuthResult
from fastapi.testclient import TestClient

from goctom.app import create_app
from goctom.auth.mailer import SmtpMailer
from goctom.core.settings import MailSettings
from tests.factories.responses import get_refusal
from tests.support.mail import UNKNOWN_MAILBOX, get_plain_text, run_smtp_server

CODE_REQUEST = {"email": "farm@example.com"}


@pytest.fixture
def create_client(settings, smtp_port, empty_tables):
    def create_smtp_client(smtp_security="none", **credentials):
        mail_settings = MailSettings(
            smtp_host="127.0.0.1",
            smtp_port=smtp_port,
            smtp_security=smtp_security,
            mail_from="Gốc Tôm <no-reply@goctom.example>",
            **credentials,
        )
        return stack.enter_context(TestClient(create_app(settings, SmtpMailer(mail_settings))))

    with ExitStack() as stack:
        yield create_smtp_client


@pytest.fixture
def messages(smtp_port):
    with run_smtp_server(smtp_port) as messages:
        yield messages


def test_emailed_code_signs_in(create_client, messages):
    client = create_client()
    client.post("/auth/request", json=CODE_REQUEST)
    code = re.search(r"\b\d{8}\b", get_plain_text(messages[0])).group()

    assert client.post("/auth/verify", json=CODE_REQUEST | {"code": code}).status_code == 200


@pytest.mark.parametrize(
    ("locale", "expected_subject"),
    [("vi", "Mã đăng nhập Gốc Tôm của bạn"), ("en", "Your Gốc Tôm sign-in code")],
)
def test_subject_follows_locale(create_client, messages, locale, expected_subject):
    create_client().post("/auth/request", json=CODE_REQUEST | {"locale": locale})

    assert messages[0]["Subject"] == expected_subject


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_message_has_both_languages(create_client, messages, subtype):
    create_client().post("/auth/request", json=CODE_REQUEST)

    content = messages[0].get_body(subtype).get_content()
    assert "trong vòng 10 phút" in content
    assert "within 10 minutes" in content


def test_configured_credentials_are_sent(create_client, smtp_port):
    logins = []

    def record_login(server, session, envelope, mechanism, credentials):
        logins.append(tuple(credentials))
        return AuthResult(success=True)

    client = create_client(smtp_username="goctom", smtp_password="secret")
    with run_smtp_server(smtp_port, authenticator=record_login, auth_require_tls=False):
        client.post("/auth/request", json=CODE_REQUEST)

    assert logins == [(b"goctom", b"secret")]


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_code_is_never_sent_in_cleartext_when_tls_is_configured(create_client, messages, security):
    response = create_client(security).post("/auth/request", json=CODE_REQUEST)

    assert get_refusal(response) == (503, "mail_unavailable", None)
    assert messages == []


def test_unknown_mailbox_is_an_email_field_error(create_client, messages):
    response = create_client().post("/auth/request", json={"email": UNKNOWN_MAILBOX})

    assert get_refusal(response) == (422, "email_rejected", "email")


def test_unresponsive_mail_server_times_out(create_client, smtp_port, monkeypatch):
    monkeypatch.setattr("goctom.auth.mailer.SEND_TIMEOUT_SECONDS", 0.1)

    with socket.create_server(("127.0.0.1", smtp_port)):
        response = create_client().post("/auth/request", json=CODE_REQUEST)

    assert get_refusal(response) == (503, "mail_unavailable", None)


def test_requests_during_mail_outage_do_not_count_toward_limit(create_client, smtp_port):
    client = create_client()
    errors = {get_refusal(client.post("/auth/request", json=CODE_REQUEST)) for _ in range(6)}

    with run_smtp_server(smtp_port):
        response = client.post("/auth/request", json=CODE_REQUEST)

    assert errors == {(503, "mail_unavailable", None)}
    assert response.status_code == 200
