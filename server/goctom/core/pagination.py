"""Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar, TypeVarTuple

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Row,
    Select,
    SQLColumnExpression,
    literal,
    tuple_,
)
from sqlalchemy.orm import Session

from goctom.core.errors import FieldErrorCode, RuleError
from goctom.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 50
MAX_CURSOR_LENGTH = 4000

ItemT = TypeVar("ItemT")
ColumnTypes = TypeVarTuple("ColumnTypes")

# Only values that PostgreSQL accepts as parameters: no NUL, and no integer overflow.
_CURSOR_VALUES = TypeAdapter[list[str | int]](
    list[Annotated[str, Field(pattern=r"^[^\x00]*$")] | Annotated[int, Field(ge=0, lt=2**31)]]
)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


class InvalidCursorError(RuleError):
    def __init__(self) -> None:
        super().__init__(
            FieldErrorCode.INVALID, "cursor is not a nextCursor of this list", field="cursor"
        )


def fetch_page(
    session: Session,
    statement: Select[*ColumnTypes],
    page: PageRequest,
    *,
    order_by: Sequence[SQLColumnExpression[Any]],
    descending: bool = True,
) -> tuple[Sequence[Row[*ColumnTypes]], str | None]:
    """Return one page of `statement` and the cursor of the next page, if there is one.

    The `order_by` columns must be non-null and, taken together, unique.
    """
    key_columns: list[ColumnElement[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(order_by)
    ]
    column_count = len(statement.column_descriptions)
    frozen_result = session.execute(
        select_page(statement.add_columns(*key_columns), page, key_columns, descending=descending)
    ).freeze()
    rows = frozen_result().columns(*range(column_count)).all()
    if len(rows) <= page.limit:
        return rows, None
    last_row = frozen_result().all()[page.limit - 1]
    return rows[: page.limit], urlsafe_b64encode(to_json(last_row[column_count:])).decode()


def select_page(
    statement: Select[*ColumnTypes],
    page: PageRequest,
    order_by: Sequence[ColumnElement[Any]],
    *,
    descending: bool = True,
) -> Select[*ColumnTypes]:
    """Limit `statement` to the rows of `page` and the first row after it."""
    if page.cursor:
        sort_key, last_key = tuple_(*order_by), tuple_(*_decode_cursor(page.cursor, order_by))
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)
    ordering = (column.desc() if descending else column for column in order_by)
    return statement.order_by(*ordering).limit(page.limit + 1)


def _decode_cursor(
    cursor: str, key_columns: Sequence[ColumnElement[Any]]
) -> list[BindParameter[Any]]:
    try:
        values = _CURSOR_VALUES.validate_json(urlsafe_b64decode(cursor))
        return [
            literal(TypeAdapter(column.type.python_type).validate_python(value), column.type)
            for column, value in zip(key_columns, values, strict=True)
        ]
    except ValueError as error:
        raise InvalidCursorError from error
