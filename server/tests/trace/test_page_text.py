import pytest

from goctom.models.account import Locale
from goctom.models.record import RecordKind
from goctom.records.verification.schemas import FailureReason
from goctom.trace.page.language import select_locale
from goctom.trace.page.translator import load_translator
from goctom.trace.privacy import PUBLIC_FIELDS


def list_keys(messages, prefix=""):
    """Return the dotted keys of `messages`. Vietnamese has no singular forms."""
    keys = set()
    for name, message in messages.items():
        if isinstance(message, dict):
            keys |= list_keys(message, f"{prefix}{name}.")
        elif name != "one":
            keys.add(prefix + name)
    return keys


@pytest.mark.parametrize(
    ("requested_language", "accept_language", "expected"),
    [
        ("", "", "vi"),
        ("", "*", "vi"),
        ("", "vi-VN,vi;q=0.9,en;q=0.8", "vi"),
        ("", "vi;q=0.5, EN-us", "en"),
        ("", "ja,vi;q=0.3", "vi"),
        ("", "de-DE,vi;q=0", "en"),
        ("", "en;q=high", "vi"),
        ("vi", "en", "vi"),
        ("fr", "en", "en"),
    ],
)
def test_locale_selection(requested_language, accept_language, expected):
    assert select_locale(requested_language, accept_language) == expected


def test_both_languages_have_the_same_keys():
    vietnamese, english = (load_translator(locale).messages for locale in Locale)

    assert list_keys(vietnamese) == list_keys(english)


def test_every_field_kind_and_failure_reason_has_a_message():
    expected_keys = {
        *(f"fields.{field}" for fields in PUBLIC_FIELDS.values() for field in fields),
        *(f"kinds.{kind}" for kind in RecordKind),
        *(f"reasons.{reason}" for reason in FailureReason),
    }

    assert expected_keys - list_keys(load_translator(Locale.EN).messages) == set()


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("quantity", "2000000", "2.000.000"),
        ("tempC", "-18.0", "−18 °C"),
        ("departAt", "2027-01-07T23:00:00.000Z", "08/01/2027, 06:00"),
        ("testResult", "fail", "Không đạt"),
        ("sizeCount", None, "Để trống"),
        ("harvestedOn", "infinity", "infinity"),
    ],
)
def test_vietnamese_field_format(field, value, expected):
    assert load_translator(Locale.VI).format_field(field, value) == expected
