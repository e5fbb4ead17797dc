"""The spreadsheets' text: the public page's vocabulary and their own headers."""

import tomllib
from functools import cache
from importlib.resources import files

from goctom.models.account import Locale
from goctom.trace.page.translator import Translator, load_translator


@cache
def load_report_translator(locale: Locale) -> Translator:
    path = files(__package__) / "messages" / f"{locale}.toml"
    report_messages = tomllib.loads(path.read_text(encoding="utf-8"))
    return Translator(load_translator(locale).messages | report_messages)
