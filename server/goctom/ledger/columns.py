"""SQL expressions that read columns in their sealed text form.

PostgreSQL does the formatting. That is faster than building UUID, Decimal and date objects, and
it cannot fail on a tampered value that Python has no type for, such as the date 'infinity'.
"""

from collections.abc import Callable, Iterable
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Dialect,
    Integer,
    Text,
    any_,
    bindparam,
    cast,
    func,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.types import UserDefinedType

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


class _ArrayLiteral(UserDefinedType[Iterable[str | int]]):
    """Binds UUID strings or integers as one untyped string, which PostgreSQL parses as an array.

    Adapting thousands of elements one at a time takes longer than the query.
    """

    cache_ok = True

    def bind_processor(self, dialect: Dialect) -> Callable[[Any], str]:
        return lambda values: "{" + ",".join(map(str, values)) + "}"


def match_any(
    column: ColumnElement[Any] | InstrumentedAttribute[Any], parameter: str = "ids"
) -> ColumnElement[bool]:
    """Return the condition that `column` is among the values bound to `parameter`.

    The subquery hides the values from the planner, which would otherwise estimate each of them.
    """
    array_type = ARRAY(column.type)
    values = select(cast(bindparam(parameter, type_=_ArrayLiteral()), array_type))
    return column == any_(cast(values.scalar_subquery(), array_type))
