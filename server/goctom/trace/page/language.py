"""Chooses the page's language."""

import re

from goctom.models.account import Locale

_LANGUAGE_RANGE = re.compile(r"\s*([a-z]+)[\w-]*\s*(?:;\s*q=([01](?:\.\d*)?))?\s*", re.ASCII)


def select_locale(requested_language: str, accept_language: str) -> Locale:
    """Prefer `requested_language`, then the Accept-Language header.

    A browser that lists only other languages gets English; one that lists none gets Vietnamese.
    """
    matches = filter(None, map(_LANGUAGE_RANGE.fullmatch, accept_language.lower().split(",")))
    weighted = [(float(match[2] or 1), match[1]) for match in matches]
    weighted.sort(key=lambda item: -item[0])
    accepted_languages = [language for weight, language in weighted if weight > 0]
    for language in (requested_language.lower(), *accepted_languages):
        if language in tuple(Locale):
            return Locale(language)
    return Locale.EN if accepted_languages else Locale.VI
