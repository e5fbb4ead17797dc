"""Gives the exceptions of services, FastAPI and SQLAlchemy one JSON shape."""

from uuid import UUID

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic_core import ErrorDetails
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from goctom.core.errors import (
    STORED_DATA_ERRORS,
    ApiError,
    CommonErrorCode,
    ConflictError,
    MethodNotAllowedError,
    NotFoundError,
    RuleError,
    TooLargeError,
    UnavailableError,
)
from goctom.core.http.body_limit import BodyTooLargeError
from goctom.core.http.responses import build_error_response
from goctom.core.validation import convert_error_details

logger = structlog.get_logger()


def add_exception_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(BodyTooLargeError)(_handle_body_too_large)
    app.exception_handler(HTTPException)(_handle_http_exception)
    for error_type in (exc.OperationalError, exc.InterfaceError, exc.TimeoutError):
        app.exception_handler(error_type)(_handle_database_error)
    for data_error_type in STORED_DATA_ERRORS:
        app.exception_handler(data_error_type)(_handle_stored_data_error)


async def _handle_api_error(request: Request, error: ApiError) -> Response:
    return build_error_response(error)


async def _handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    details: list[ErrorDetails] = list(error.errors())
    if details[0]["type"] == "json_invalid":
        return _build_malformed_body_response()
    details = [{**detail, "loc": _get_field_location(detail)} for detail in details]
    return build_error_response(convert_error_details(details, error.body))


def _get_field_location(detail: ErrorDetails) -> tuple[int | str, ...]:
    """Drop the source, such as "body" or "query", and the index of a repeated parameter."""
    location = detail["loc"]
    return location[1:] if location[0] == "body" else location[1:2]


async def _handle_body_too_large(request: Request, error: BodyTooLargeError) -> Response:
    params = {"limit": error.max_bytes}
    return build_error_response(
        TooLargeError(CommonErrorCode.BODY_TOO_LARGE, error.detail, params=params)
    )


async def _handle_http_exception(request: Request, error: HTTPException) -> Response:
    """Convert the exceptions of the router and of the body parsers."""
    if error.status_code == NotFoundError.status_code:
        return build_error_response(NotFoundError(CommonErrorCode.NOT_FOUND, "No such path"))
    if error.status_code == MethodNotAllowedError.status_code:
        api_error = MethodNotAllowedError(
            CommonErrorCode.METHOD_NOT_ALLOWED, f"This path does not allow {request.method}"
        )
        api_error.headers.update(error.headers or {})
        return build_error_response(api_error)
    return _build_malformed_body_response()


async def _handle_database_error(request: Request, error: exc.SQLAlchemyError) -> Response:
    logger.error("database_unavailable", exc_info=error)
    return build_error_response(
        UnavailableError(
            CommonErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable; try again shortly"
        )
    )


async def _handle_stored_data_error(request: Request, error: Exception) -> Response:
    # A dangling reference is a missing UUID; any other missing key is a bug.
    if isinstance(error, KeyError) and not isinstance(error.args[0], UUID):
        raise error
    logger.error("stored_data_invalid", exc_info=error)
    return build_error_response(
        ConflictError(
            CommonErrorCode.STORED_DATA_INVALID,
            "A row that this request reads is missing or holds an invalid value",
        )
    )


def _build_malformed_body_response() -> Response:
    return build_error_response(
        RuleError(CommonErrorCode.MALFORMED_BODY, "The request body cannot be parsed", field="body")
    )
