"""SQL expressions that read columns in their sealed text form.

PostgreSQL does the formatting. That is faster than building UUID, Decimal and date objects, and
it cannot fail on a tampered value that Python has no type for, such as the date 'infinity'.
"""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, DateTime, Integer, Text, any_, cast, func, literal

_TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Return an expression for the value of `column` as canonical JSON holds it."""
    if isinstance(column.type, Integer):
        return column
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone("UTC", column), _TIMESTAMP_FORMAT)
    return cast(column, Text)


def match_any(column: ColumnElement[Any], ids: Iterable[str | int]) -> ColumnElement[bool]:
    """Return `column = ANY(ids)` for UUID strings or integers.

    The array is bound as one string, since adapting thousands of elements one at a time takes
    longer than the query.
    """
    array_literal = "{" + ",".join(map(str, ids)) + "}"
    return column == any_(cast(literal(array_literal), ARRAY(column.type)))
