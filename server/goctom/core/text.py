"""Unicode normalisation for stored text and for search."""

import re
import unicodedata

# Control characters other than tab and line breaks, lone surrogates, and the two noncharacters
# that XML forbids. PostgreSQL, UTF-8 or a spreadsheet cannot hold them.
_FORBIDDEN_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff\ufffe\uffff]")


def normalize_text(text: str) -> str:
    """Return `text` trimmed and in NFC. Raise ValueError if it holds a forbidden character."""
    if match := _FORBIDDEN_CHARACTERS.search(text):
        raise ValueError(f"Text must not contain the character U+{ord(match.group()):04X}")
    return unicodedata.normalize("NFC", text).strip()


def to_upper_case(text: str) -> str:
    """`str.upper` can leave NFC, and a stored value must equal its sealed NFC form."""
    return unicodedata.normalize("NFC", text.upper())


def fold_text(text: str) -> str:
    """Return `text` in lower case without diacritics or repeated spaces: "Đầm Dơi" -> "dam doi"."""
    # "đ" has no Unicode decomposition, and some keyboards type the look-alike "ð" for it.
    decomposed = unicodedata.normalize("NFD", text.casefold()).replace("đ", "d").replace("ð", "d")
    letters = "".join(letter for letter in decomposed if not unicodedata.combining(letter))
    return " ".join(letters.split())
