"""Field types that normalise input and bound it to what the database columns hold."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    Field,
    GetCoreSchemaHandler,
    GetJsonSchemaHandler,
    PlainSerializer,
)
from pydantic.json_schema import JsonSchemaValue
from pydantic_core import CoreSchema, core_schema

from goctom.core.calendar import truncate_to_milliseconds
from goctom.core.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from goctom.core.text import normalize_text

MIN_YEAR = 2000
MAX_YEAR = 2100
MAX_COUNT = 2_000_000_000
MAX_WEIGHT_KG = 10_000_000
COORDINATE_PLACES = 6
# The precision of the widest NUMERIC column.
MAX_SIGNIFICANT_DIGITS = 13
SHA256_PATTERN = r"^[0-9a-fA-F]{64}$"

DateT = TypeVar("DateT", bound=date)


@dataclass(frozen=True, kw_only=True)
class Text:
    """Annotates a `str`: trimmed and NFC-normalised before its length is checked."""

    max_length: int
    min_length: int | None = None

    def __get_pydantic_core_schema__(
        self, source: type, handler: GetCoreSchemaHandler
    ) -> CoreSchema:
        return core_schema.no_info_before_validator_function(
            lambda value: normalize_text(value) if isinstance(value, str) else value,
            core_schema.str_schema(min_length=self.min_length, max_length=self.max_length),
        )


@dataclass(frozen=True)
class DecimalRange:
    """Annotates a `Decimal`: bounded, scaled to exactly `places`, and a number in JSON.

    Further decimal places are refused unless `rounds` is set.
    """

    minimum: int
    maximum: int
    places: int
    exclusive_minimum: bool = False
    rounds: bool = False

    def __get_pydantic_core_schema__(
        self, source: type, handler: GetCoreSchemaHandler
    ) -> CoreSchema:
        bounded_decimal = core_schema.decimal_schema(
            gt=Decimal(self.minimum) if self.exclusive_minimum else None,
            ge=None if self.exclusive_minimum else Decimal(self.minimum),
            le=Decimal(self.maximum),
            decimal_places=None if self.rounds else self.places,
        )
        return core_schema.no_info_after_validator_function(
            self._set_scale,
            core_schema.no_info_before_validator_function(_remove_float_error, bounded_decimal),
            serialization=core_schema.plain_serializer_function_ser_schema(float, when_used="json"),
        )

    def __get_pydantic_json_schema__(
        self, schema: CoreSchema, handler: GetJsonSchemaHandler
    ) -> JsonSchemaValue:
        minimum_keyword = "exclusiveMinimum" if self.exclusive_minimum else "minimum"
        return {
            "type": "number",
            minimum_keyword: self.minimum,
            "maximum": self.maximum,
            "x-decimalPlaces": self.places,
        }

    def _set_scale(self, value: Decimal) -> Decimal:
        return round_decimal(value, self.places)


def round_decimal(value: Decimal, places: int) -> Decimal:
    # Adding zero turns -0.0 into 0.0, which is what NUMERIC stores.
    return round(value, places) + 0


def _remove_float_error(value: object) -> object:
    """Read a client's sum 0.1 + 0.2, which is 0.30000000000000004, as 0.3."""
    return f"{value:.{MAX_SIGNIFICANT_DIGITS}g}" if isinstance(value, float) else value


def require_json_number(value: object) -> object:
    """Refuse true, and text such as "100.000", which Pydantic would read as 1 and 100."""
    if isinstance(value, bool | str):
        raise ValueError("Input should be a JSON number")
    return value


def _require_iso_format(value: object) -> object:
    """Refuse numbers and numeric strings, which Pydantic would read as Unix times."""
    if isinstance(value, date) or (isinstance(value, str) and value[4:5] == "-"):
        return value
    raise ValueError("Input should be in ISO 8601 format, starting with YYYY-MM-DD")


def _check_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Year {value.year} is outside the range {MIN_YEAR} to {MAX_YEAR}")
    return value


Name = Annotated[str, Text(min_length=1, max_length=MAX_NAME_LENGTH)]
OptionalName = Annotated[
    Annotated[str, Text(max_length=MAX_NAME_LENGTH)] | None,
    AfterValidator(lambda name: name or None),
]
Note = Annotated[str, Text(max_length=MAX_NOTE_LENGTH)]
OptionalNote = Annotated[Note | None, AfterValidator(lambda note: note or None)]
RequiredNote = Annotated[str, Text(min_length=1, max_length=MAX_NOTE_LENGTH)]
SearchText = Annotated[str, Text(max_length=MAX_NAME_LENGTH)]

Count = Annotated[int, Field(gt=0, le=MAX_COUNT), BeforeValidator(require_json_number)]
WeightKg = Annotated[Decimal, DecimalRange(0, MAX_WEIGHT_KG, places=3, exclusive_minimum=True)]
Percentage = Annotated[Decimal, DecimalRange(0, 100, places=2)]
Latitude = Annotated[Decimal, DecimalRange(-90, 90, places=COORDINATE_PLACES, rounds=True)]
Longitude = Annotated[Decimal, DecimalRange(-180, 180, places=COORDINATE_PLACES, rounds=True)]

# For replies: Pydantic would otherwise write a Decimal as a JSON string.
DecimalNumber = Annotated[Decimal, PlainSerializer(float, return_type=float, when_used="json")]

CalendarDate = Annotated[date, BeforeValidator(_require_iso_format), AfterValidator(_check_year)]
Timestamp = Annotated[
    datetime,
    AwareDatetime,
    BeforeValidator(_require_iso_format),
    AfterValidator(_check_year),
    AfterValidator(truncate_to_milliseconds),
]
