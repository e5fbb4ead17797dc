"""Exceptions that services raise, and the JSON body that they become."""

from collections.abc import Mapping, Sequence
from datetime import date
from decimal import Decimal, DecimalException
from enum import StrEnum, auto
from typing import ClassVar

from pydantic import ValidationError
from sqlalchemy.exc import DataError, IntegrityError, NoResultFound

from goctom.core.schemas import ApiModel

ErrorParams = Mapping[str, str | int | float | Decimal | date]
JsonParams = dict[str, str | int | float]

# Raised by a row that was altered outside the server: NaN, an unexpected NULL, a zero divisor, an
# infinite date, an unknown enum value or a dangling reference.
STORED_DATA_ERRORS = (
    DataError,
    DecimalException,
    IntegrityError,
    LookupError,
    NoResultFound,
    ValidationError,
)


class ErrorCode(StrEnum):
    """Base of each package's error codes. The OpenAPI file lists the members of every subclass."""


class CommonErrorCode(ErrorCode):
    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    CONFLICT = auto()
    BODY_TOO_LARGE = auto()
    MALFORMED_BODY = auto()
    VALIDATION_FAILED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    DATABASE_UNAVAILABLE = auto()
    STORED_DATA_INVALID = auto()


class FieldErrorCode(ErrorCode):
    REQUIRED = auto()
    INVALID = auto()
    UNKNOWN_FIELD = auto()
    TOO_SHORT = auto()
    TOO_LONG = auto()
    BELOW_MINIMUM = auto()
    NOT_ABOVE_MINIMUM = auto()
    ABOVE_MAXIMUM = auto()
    TOO_MANY_DECIMALS = auto()


class FieldError(ApiModel):
    field: str
    code: str
    message: str
    params: JsonParams


class ErrorReply(ApiModel):
    """`code` is an ErrorCode; `params` holds the values that its translation interpolates."""

    code: str
    message: str
    params: JsonParams
    field_errors: list[FieldError]


def list_error_codes() -> list[str]:
    return sorted({code.value for subclass in ErrorCode.__subclasses__() for code in subclass})


def serialize_params(params: ErrorParams) -> JsonParams:
    return {name: _serialize_param(value) for name, value in params.items()}


def _serialize_param(value: str | int | float | Decimal | date) -> str | int | float:
    if isinstance(value, Decimal):
        return float(value)
    if isinstance(value, date):
        return value.isoformat()
    return value


class ApiError(Exception):
    status_code: ClassVar[int] = 500

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field: str | None = None,
        params: ErrorParams | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.params = serialize_params(params or {})
        self.headers: dict[str, str] = {}
        self.field_errors: list[FieldError] = []
        if field is not None:
            self.field_errors.append(
                FieldError(field=field, code=code, message=message, params=self.params)
            )

    def build_reply(self) -> ErrorReply:
        return ErrorReply(
            code=self.code, message=self.message, params=self.params, field_errors=self.field_errors
        )


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class MethodNotAllowedError(ApiError):
    status_code = 405


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class RuleError(ApiError):
    """The request is well formed and breaks a business rule."""

    status_code = 422


class SchemaError(ApiError):
    """One or more fields do not match the request schema."""

    status_code = 422

    def __init__(self, field_errors: Sequence[FieldError]) -> None:
        first_error = field_errors[0]
        super().__init__(
            CommonErrorCode.VALIDATION_FAILED, f"{first_error.field}: {first_error.message}"
        )
        self.field_errors = list(field_errors)


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, code: ErrorCode, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(code, message, params={"retryAfterSeconds": retry_after_seconds})
        self.headers["Retry-After"] = str(retry_after_seconds)


class UnavailableError(ApiError):
    status_code = 503
