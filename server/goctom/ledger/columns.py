"""SQL expressions that read columns in their sealed text form.

PostgreSQL does the formatting. That is faster than building UUID, Decimal and date objects, and
it cannot fail on a tampered value that Python has no type for, such as the date 'infinity'.
"""

from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Integer,
    Text,
    cast,
    func,
)

_TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Return an expression for the value of `column` as canonical JSON holds it."""
    if isinstance(column.type, Integer):
        return column
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone("UTC", column), _TIMESTAMP_FORMAT)
    if isinstance(column.type, ARRAY):
        # The round trip flattens nested arrays and keeps NULL elements as text.
        return func.string_to_array(func.array_to_string(column, ",", "NULL"), ",")
    return cast(column, Text)
