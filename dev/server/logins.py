"""Sign-in without a mail server: every address gets the same code."""

from goctom.models.account import Locale

SIGN_IN_CODE = "12345678"


def get_fixed_code() -> str:
    return SIGN_IN_CODE


class ConsoleMailer:
    async def send_code(self, email: str, code: str, locale: Locale) -> None:
        print(f"Sign-in code for {email}: {code}", flush=True)


class SilentMailer:
    async def send_code(self, email: str, code: str, locale: Locale) -> None:
        """Discard the code: seeding signs dozens of demo accounts in."""
