"""Parsing of stored payload text, which may have been tampered with."""

from typing import Any

import orjson


def parse_payload(payload: str) -> dict[str, Any]:
    """Return the JSON object in `payload`, or an empty dict if it holds anything else."""
    try:
        parsed = orjson.loads(payload)
    except orjson.JSONDecodeError:
        return {}
    return parsed if isinstance(parsed, dict) else {}


def parse_data(payload: str) -> dict[str, Any]:
    """Return the `data` object in `payload`, or an empty dict if there is none."""
    data = parse_payload(payload).get("data")
    return data if isinstance(data, dict) else {}
