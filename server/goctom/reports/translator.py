"""The spreadsheets' text: the public page's vocabulary and their own headers."""

from functools import cache

from goctom.models.account import Locale
from goctom.trace.page.translator import Translator, load_translator, read_messages


@cache
def load_report_translator(locale: Locale) -> Translator:
    return Translator(load_translator(locale).messages | read_messages(__package__, locale))
