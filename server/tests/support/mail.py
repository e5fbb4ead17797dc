import email
import email.policy
from contextlib import contextmanager

from aiosmtpd.controller import Controller

UNKNOWN_MAILBOX = "unknown@example.com"


class RecordingMailer:
    """Stores the latest code for each address instead of sending it."""

    def __init__(self):
        self.codes = {}

    async def send_code(self, email, code, locale):
        self.codes[email] = code


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address == UNKNOWN_MAILBOX:
            return f"550 No such user {address}"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@contextmanager
def run_smtp_server(port, **options):
    """Run an SMTP server on loopback, and yield the list of messages that it receives."""
    handler = RecordingSmtpHandler()
    controller = Controller(
        handler, hostname="127.0.0.1", port=port, server_hostname="localhost", **options
    )
    controller.start()
    try:
        yield handler.messages
    finally:
        controller.stop()


def get_plain_text(message):
    return message.get_body("plain").get_content()
