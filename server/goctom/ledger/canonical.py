"""Canonical JSON: the one byte sequence that a payload is hashed as."""

import unicodedata
from collections.abc import Mapping
from datetime import UTC, date, datetime
from decimal import Decimal
from uuid import UUID

import orjson


def format_decimal(value: Decimal | float, scale: int) -> str:
    """Format `value` with exactly `scale` fraction digits and no sign on zero."""
    return f"{value:z.{scale}f}"


def format_timestamp(value: datetime) -> str:
    """Format `value` as YYYY-MM-DDTHH:MM:SS.mmmZ, truncating to milliseconds."""
    if value.tzinfo is None:
        raise ValueError(f"value must have a time zone, got {value!r}")
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def encode_canonical_json(value: object) -> str:
    """Serialize `value` with sorted keys, no whitespace and NFC text.

    Raises TypeError for a float or Decimal: seal those through `format_decimal`.
    """
    return orjson.dumps(_normalize_value(value), option=orjson.OPT_SORT_KEYS).decode()


def _normalize_value(value: object) -> object:
    match value:
        case str():
            return unicodedata.normalize("NFC", value)
        case datetime():
            return format_timestamp(value)
        case None | int() | UUID() | date():
            return value
        case list() | tuple():
            return [_normalize_value(item) for item in value]
        case Mapping():
            return {_validate_key(key): _normalize_value(item) for key, item in value.items()}
    raise TypeError(f"canonical JSON cannot hold {type(value).__name__} value {value!r}")


def _validate_key(key: str) -> str:
    if not key.isascii():
        raise ValueError(f"canonical JSON keys must be ASCII, got {key!r}")
    return key
