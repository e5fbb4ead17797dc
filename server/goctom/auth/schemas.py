from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field

from goctom.core.codes import normalize_code
from goctom.core.fields import Text
from goctom.core.limits import SIGN_IN_CODE_LENGTH
from goctom.core.schemas import ApiModel, RequestModel
from goctom.models.account import Locale


def normalize_email(email: str) -> str:
    # test_environment admits the reserved .test domain, which staging mail servers use.
    validated = validate_email(
        email, check_deliverability=False, allow_smtputf8=False, test_environment=True
    )
    return f"{validated.local_part}@{validated.ascii_domain}".lower()


Email = Annotated[str, Text(min_length=3, max_length=254), AfterValidator(normalize_email)]
NumericCode = Annotated[
    str,
    Field(pattern=rf"^[0-9]{{{SIGN_IN_CODE_LENGTH}}}$"),
    BeforeValidator(lambda code: normalize_code(code) if isinstance(code, str) else code),
]


class CodeRequest(RequestModel):
    """`locale` selects the message's first language, and becomes a new account's language."""

    email: Email
    locale: Locale = Locale.VI


class CodeReply(ApiModel):
    expires_in_seconds: int


class SignInRequest(RequestModel):
    email: Email
    code: NumericCode


class SignInReply(ApiModel):
    token: str
    user_id: str
