"""Delivers sign-in codes."""

import asyncio
from typing import Protocol

import aiosmtplib
import structlog

from goctom.auth.code_message import build_code_message
from goctom.auth.errors import AuthErrorCode
from goctom.core.errors import RuleError, UnavailableError
from goctom.core.settings import MailSettings
from goctom.models.account import Locale

# For the whole SMTP dialogue, and well below the app's 15 s request timeout.
SEND_TIMEOUT_SECONDS = 8

# "Mailbox unavailable" and "mailbox name not allowed": retrying the same address cannot succeed.
_UNKNOWN_MAILBOX_CODES = (550, 553)

logger = structlog.get_logger()


class Mailer(Protocol):
    async def send_code(self, email: str, code: str, locale: Locale) -> None:
        """Deliver `code` to `email`, or raise ApiError."""


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self.settings = settings

    async def send_code(self, email: str, code: str, locale: Locale) -> None:
        settings = self.settings
        password = settings.smtp_password
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    build_code_message(settings.mail_from, email, code, locale),
                    recipients=[email],
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.exception("mail_not_sent")
            if _is_unknown_mailbox(error):
                raise RuleError(
                    AuthErrorCode.EMAIL_REJECTED,
                    "The mail server rejected this address",
                    field="email",
                ) from error
            raise UnavailableError(
                AuthErrorCode.MAIL_UNAVAILABLE, "The code could not be sent; try again shortly"
            ) from error


def _is_unknown_mailbox(error: Exception) -> bool:
    return (
        isinstance(error, aiosmtplib.SMTPRecipientsRefused)
        and error.recipients[0].code in _UNKNOWN_MAILBOX_CODES
    )
