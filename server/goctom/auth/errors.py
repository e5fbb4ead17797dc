from enum import auto

from goctom.core.errors import ErrorCode


class AuthErrorCode(ErrorCode):
    CODE_INVALID = auto()
    CODE_EXPIRED = auto()
    CODE_ATTEMPTS_EXCEEDED = auto()
    MAIL_UNAVAILABLE = auto()
    EMAIL_REJECTED = auto()
    MEMBERSHIP_REQUIRED = auto()
    OWNER_REQUIRED = auto()
    INSPECTOR_REQUIRED = auto()
    IDEMPOTENCY_KEY_REUSED = auto()
