import unicodedata
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

import pytest

from goctom.ledger.canonical import encode_canonical_json, format_decimal, format_timestamp
from goctom.models.ledger import EventAction


@pytest.mark.parametrize("weight", ["500", "500.0", "500.000", "5E+2"])
def test_equal_decimals_have_one_form(weight):
    assert format_decimal(Decimal(weight), 3) == "500.000"


def test_negative_zero_is_formatted_without_sign():
    assert format_decimal(Decimal("-0.0"), 1) == "0.0"


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [
        ("2027-01-07T22:30:00+00:00", "2027-01-07T22:30:00.000Z"),
        ("2027-01-08T05:30:00.120+07:00", "2027-01-07T22:30:00.120Z"),
        ("2027-01-08T01:02:03.999999+00:00", "2027-01-08T01:02:03.999Z"),
    ],
)
def test_timestamp_is_utc_truncated_to_milliseconds(timestamp, expected):
    assert format_timestamp(datetime.fromisoformat(timestamp)) == expected


def test_timestamp_without_time_zone_is_rejected():
    with pytest.raises(ValueError, match="time zone"):
        format_timestamp(datetime.fromisoformat("2027-01-08T05:30:00"))


def test_text_is_normalized_to_nfc():
    decomposed = unicodedata.normalize("NFD", "Đầm Dơi")

    assert encode_canonical_json({"district": decomposed}) == '{"district":"Đầm Dơi"}'


def test_ids_dates_and_enum_members_are_strings():
    values = [UUID(int=1), date(2027, 1, 8), EventAction.COMMIT]

    assert (
        encode_canonical_json(values)
        == '["00000000-0000-0000-0000-000000000001","2027-01-08","commit"]'
    )


@pytest.mark.parametrize("number", [2.5, Decimal("2.5")])
def test_fractional_number_is_rejected(number):
    with pytest.raises(TypeError, match="cannot hold"):
        encode_canonical_json({"inputs": [{"weightKg": number}]})


def test_non_ascii_key_is_rejected():
    with pytest.raises(ValueError, match="ASCII"):
        encode_canonical_json({"độMặn": "22.0"})
