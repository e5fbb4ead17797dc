"""Trace codes as customers type, paste and read them."""

import re

from goctom.core.codes import CODE_ALPHABET, normalize_code
from goctom.core.limits import TRACE_CODE_LENGTH
from goctom.trace.errors import ProductNotFoundError

_TRACE_CODE = re.compile(f"[{CODE_ALPHABET}]{{{TRACE_CODE_LENGTH}}}")
_TRACE_URL_PATH = re.compile(r"/t/([^/?#]+)", re.IGNORECASE)


def parse_trace_code(text: str) -> str:
    """Return the canonical code in `text`, which is a code or the URL in a QR code."""
    url_match = _TRACE_URL_PATH.search(text)
    code = normalize_code(url_match[1] if url_match else text)
    if not _TRACE_CODE.fullmatch(code):
        raise ProductNotFoundError
    return code


def format_trace_code(code: str) -> str:
    middle = TRACE_CODE_LENGTH // 2
    return f"{code[:middle]} {code[middle:]}"
