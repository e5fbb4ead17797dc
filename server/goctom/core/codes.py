"""Random codes that people read aloud and type, in Crockford's base32."""

import re
import secrets

CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"

_SEPARATORS = re.compile(r"[\s\-\u2010-\u2015]")
_AMBIGUOUS_LETTERS = str.maketrans("OIL", "011")


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def normalize_code(text: str) -> str:
    """Ignore case, spaces and hyphens; read O as 0, and I or L as 1."""
    return _SEPARATORS.sub("", text).upper().translate(_AMBIGUOUS_LETTERS)
