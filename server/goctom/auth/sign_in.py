"""Sign-in with a single-use code. Only a correct code reveals whether an account exists."""

import secrets
from collections.abc import Callable
from datetime import timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from goctom.auth.errors import AuthErrorCode
from goctom.auth.rate_limits import (
    RateLimit,
    decrement_attempt_count,
    get_seconds_until,
    increment_attempt_count,
)
from goctom.auth.schemas import CodeRequest, SignInReply
from goctom.auth.tokens import issue_token
from goctom.core.calendar import get_current_time
from goctom.core.database import get_settings
from goctom.core.errors import RateLimitError, UnauthorizedError
from goctom.core.limits import SIGN_IN_CODE_LENGTH
from goctom.models.account import SignInCode, User

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5

CodeGenerator = Callable[[], str]


class InvalidCodeError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(
            AuthErrorCode.CODE_INVALID, "The code is incorrect or already used", field="code"
        )


def generate_sign_in_code() -> str:
    return str(secrets.randbelow(10**SIGN_IN_CODE_LENGTH)).zfill(SIGN_IN_CODE_LENGTH)


def record_code_request(session: Session, email: str, client_address: str) -> None:
    max_per_address = get_settings(session).hourly_codes_per_address
    increment_attempt_count(session, RateLimit("code_by_address", client_address, max_per_address))
    increment_attempt_count(session, _build_email_limit(session, email))


def revert_code_request(session: Session, email: str) -> None:
    """Undo the count of an undelivered code, so that a mail outage locks no account out."""
    decrement_attempt_count(session, _build_email_limit(session, email))


def store_code(session: Session, request: CodeRequest, code: str) -> None:
    """Store the hash of `code` in place of any earlier code for the same email."""
    values = {
        "code_hash": pbkdf2_sha256.hash(code),
        "locale": request.locale,
        "attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    session.execute(
        insert(SignInCode)
        .values(email=request.email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )


def record_code_attempt(session: Session, email: str) -> SignInCode:
    """Count one attempt against the current code of `email`, and return that code's row."""
    stored_code = session.get(SignInCode, email, with_for_update=True)
    if stored_code is None:
        raise InvalidCodeError
    if stored_code.expires_at <= get_current_time():
        raise UnauthorizedError(
            AuthErrorCode.CODE_EXPIRED, "The code has expired; request a new one", field="code"
        )
    if stored_code.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise RateLimitError(
            AuthErrorCode.CODE_ATTEMPTS_EXCEEDED,
            f"The code was entered incorrectly {MAX_ATTEMPTS_PER_CODE} times; request a new one",
            retry_after_seconds=get_seconds_until(stored_code.expires_at),
        )
    stored_code.attempt_count += 1
    return stored_code


def redeem_code(session: Session, stored_code: SignInCode, code: str) -> SignInReply:
    """Exchange a correct `code` for a token, creating the account on its first sign-in."""
    if not pbkdf2_sha256.verify(code, stored_code.code_hash):
        raise InvalidCodeError
    # Of two concurrent requests, only the one that deletes the row signs in.
    email = session.scalar(
        delete(SignInCode)
        .filter_by(email=stored_code.email, code_hash=stored_code.code_hash)
        .returning(SignInCode.email)
    )
    if email is None:
        raise InvalidCodeError
    user_id = session.scalars(
        insert(User)
        .values(email=email, locale=stored_code.locale)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    ).one()
    return SignInReply(token=issue_token(session, user_id), user_id=user_id)


def _build_email_limit(session: Session, email: str) -> RateLimit:
    return RateLimit("code_by_email", email, get_settings(session).hourly_codes_per_email)
