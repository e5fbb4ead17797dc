"""Converts Pydantic's validation errors to the API's field errors."""

from collections.abc import Sequence

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from goctom.core.errors import FieldError, FieldErrorCode, SchemaError, serialize_params

MAX_FIELD_ERROR_COUNT = 50
MAX_ECHOED_LENGTH = 200

# Pydantic error type -> (field error code, context key of the violated limit).
_ERROR_TYPES: dict[str, tuple[FieldErrorCode, str | None]] = {
    "missing": (FieldErrorCode.REQUIRED, None),
    "union_tag_not_found": (FieldErrorCode.REQUIRED, None),
    "extra_forbidden": (FieldErrorCode.UNKNOWN_FIELD, None),
    "string_too_short": (FieldErrorCode.TOO_SHORT, "min_length"),
    "too_short": (FieldErrorCode.TOO_SHORT, "min_length"),
    "string_too_long": (FieldErrorCode.TOO_LONG, "max_length"),
    "too_long": (FieldErrorCode.TOO_LONG, "max_length"),
    "greater_than_equal": (FieldErrorCode.BELOW_MINIMUM, "ge"),
    "greater_than": (FieldErrorCode.NOT_ABOVE_MINIMUM, "gt"),
    "less_than_equal": (FieldErrorCode.ABOVE_MAXIMUM, "le"),
    "decimal_max_places": (FieldErrorCode.TOO_MANY_DECIMALS, "decimal_places"),
}


def convert_validation_error(error: ValidationError, data: object) -> SchemaError:
    """Return the API error for `error`, which Pydantic raised while validating `data`."""
    return convert_error_details(error.errors(), data)


def convert_error_details(details: Sequence[ErrorDetails], data: object) -> SchemaError:
    return SchemaError(
        [_convert_detail(detail, data) for detail in details[:MAX_FIELD_ERROR_COUNT]]
    )


def _convert_detail(detail: ErrorDetails, data: object) -> FieldError:
    code, limit_key = _ERROR_TYPES.get(detail["type"], (FieldErrorCode.INVALID, None))
    context = detail.get("ctx", {})
    path = _remove_union_tags(detail["loc"], data)
    if "discriminator" in context:
        path.append(context["discriminator"].split("'")[1])
    return FieldError(
        field=_sanitize_text(".".join(path) or "body"),
        code=code,
        message=_sanitize_text(detail["msg"].removeprefix("Value error, ")),
        params=serialize_params({"limit": context[limit_key]} if limit_key else {}),
    )


def _remove_union_tags(location: Sequence[int | str], data: object) -> list[str]:
    """Drop the union tags that Pydantic adds to `location`: they address nothing in `data`."""
    path = []
    for segment in location[:-1]:
        if isinstance(data, list) and isinstance(segment, int):
            data = data[segment]
        elif isinstance(data, dict) and segment in data:
            data = data.get(segment)
        else:
            continue
        path.append(segment)
    return [str(segment) for segment in (*path, *location[-1:])]


def _sanitize_text(text: str) -> str:
    """Bound text that echoes the request, and replace lone surrogates, which UTF-8 cannot hold."""
    return text[:MAX_ECHOED_LENGTH].encode(errors="replace").decode()
