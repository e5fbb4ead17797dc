from datetime import UTC, date, datetime

import pytest
from pydantic import TypeAdapter, ValidationError

from goctom.core.calendar import to_vietnam_date
from goctom.core.fields import CalendarDate, Count, Latitude, Name, Percentage, Timestamp, WeightKg
from goctom.core.text import fold_text


@pytest.mark.parametrize(
    ("field_type", "value", "expected"),
    [
        (WeightKg, 500, "500.000"),
        (WeightKg, 500.0, "500.000"),
        (WeightKg, "500.0000", "500.000"),
        (WeightKg, 0.1 + 0.2, "0.300"),
        (WeightKg, 9_999_999.999, "9999999.999"),
        (Percentage, -0.0, "0.00"),
        (Latitude, -1e-9, "0.000000"),
        (Count, 100000.0, "100000"),
        (Name, " To\u0302m\n", "Tôm"),
        (Timestamp, "2027-01-08T06:00:00.123999+07:00", "2027-01-07 23:00:00.123000+00:00"),
    ],
)
def test_value_is_normalised(field_type, value, expected):
    assert str(TypeAdapter(field_type).validate_python(value)) == expected


@pytest.mark.parametrize(
    ("field_type", "value"),
    [
        (WeightKg, 0),
        (WeightKg, 0.0005),
        (WeightKg, "1e-999999999"),
        (WeightKg, "1e999999999"),
        (WeightKg, float("nan")),
        (WeightKg, float("inf")),
        (WeightKg, True),
        (Count, True),
        (Count, 12.5),
        (Count, "100.000"),
        (Count, 2**31),
        (Name, "a\x00b"),
        (Name, "\ud800"),
        (CalendarDate, 1799366400),
        (CalendarDate, "0001-01-01"),
        (Timestamp, "2027-01-08T06:00:00"),
        (Timestamp, "9999-12-31T23:59:59-07:00"),
    ],
)
def test_value_is_refused(field_type, value):
    with pytest.raises(ValidationError):
        TypeAdapter(field_type).validate_python(value)


@pytest.mark.parametrize("text", ["Đầm Dơi", "  ĐẦM   DƠI ", "Ðầm Dơi", "dam doi"])
def test_folding_ignores_case_diacritics_and_spacing(text):
    assert fold_text(text) == "dam doi"


def test_late_evening_in_utc_is_the_next_day_in_vietnam():
    assert to_vietnam_date(datetime(2027, 1, 7, 22, 30, tzinfo=UTC)) == date(2027, 1, 8)
