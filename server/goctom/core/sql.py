"""SQL building blocks that belong to no table."""

from collections.abc import Callable, Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Dialect,
    Select,
    SelectBase,
    SQLColumnExpression,
    any_,
    bindparam,
    cast,
    func,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.types import UserDefinedType

AnySelect = Select[*tuple[Any, ...]]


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


def match_selected(column: SQLColumnExpression[UUID], ids: SelectBase) -> ColumnElement[bool]:
    """Return the condition that `column` is among the rows of the query `ids`.

    Unlike IN, an array makes PostgreSQL run `ids` first and look each id up by index, however
    many rows it estimates.
    """
    return column == any_(func.array(ids.scalar_subquery()))
