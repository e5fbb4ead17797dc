import json
import re
from dataclasses import replace

from tests.support.mail import UNKNOWN_MAILBOX, get_plain_text, run_smtp_server
from tests.support.server import wait_until


def read_log_after(live_server, response):
    wait_until(lambda: response.headers["X-Request-ID"] in live_server.log_path.read_text())
    return live_server.log_path.read_text()


def test_request_is_logged_as_json_with_its_id(live_server):
    response = live_server.client.get("/me")

    entries = [json.loads(line) for line in read_log_after(live_server, response).splitlines()]
    assert entries[-1]["request_id"] == response.headers["X-Request-ID"]
    assert (entries[-1]["operation"], entries[-1]["status"]) == ("get_account", 401)


def test_log_holds_no_email_code_or_token(live_server, accounts, smtp_port):
    client = live_server.client
    owner = replace(accounts.create_member(), client=client)
    with run_smtp_server(smtp_port) as messages:
        client.post("/auth/request", json={"email": UNKNOWN_MAILBOX})
        client.post("/auth/request", json={"email": owner.email})
    code = re.search(r"\d{8}", get_plain_text(messages[0])).group()
    token = client.post("/auth/verify", json={"email": owner.email, "code": code}).json()["token"]
    invite_code = owner.post("/invites").json()["code"]

    log = read_log_after(live_server, owner.post(f"/invites/{invite_code}/use"))

    secrets = [UNKNOWN_MAILBOX, owner.email, code, token, owner.token, invite_code]
    assert "SMTPRecipientsRefused" in log
    assert [secret for secret in secrets if secret in log] == []
