"""The `data` that events seal for a row. Sealing and verification share the column list."""

from decimal import Decimal
from functools import cache
from operator import attrgetter
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import FromClause, Numeric
from sqlalchemy.sql.elements import KeyedColumnElement

from goctom.ledger.canonical import format_decimal
from goctom.models.base import Base
from goctom.models.handover import Handover
from goctom.models.lot import BuyerLot, HarvestLot
from goctom.models.product_lot import ProductLot
from goctom.models.record import Record

# The payload holds these outside `data`, later events determine them, or they only order rows.
_UNSEALED_COLUMN_NAMES = {
    "id",
    "record_id",
    "input_index",
    "facility_id",
    "transporter_facility_id",
    "plant_facility_id",
    "used_by_facility_id",
    "holder_facility_id",
    "status",
}


@cache
def get_sealed_columns(table: FromClause) -> dict[str, KeyedColumnElement[Any]]:
    """Return the columns of `table` that its events seal, by their key in `data`."""
    excluded_names = {"id"} if table is Handover.__table__ else _UNSEALED_COLUMN_NAMES
    return {to_camel(column.key): column for column in table.c if column.key not in excluded_names}


def build_row_data(row: Base) -> dict[str, object]:
    data: dict[str, object] = {}
    for key, column in get_sealed_columns(row.__table__).items():
        value = getattr(row, column.key)
        if isinstance(value, Decimal) and isinstance(column.type, Numeric):
            value = format_decimal(value, column.type.scale or 0)
        data[key] = value
    return data


def build_record_data(record: Record) -> dict[str, object]:
    data = build_row_data(record)
    if isinstance(record, BuyerLot | ProductLot):
        inputs = sorted(record.inputs, key=attrgetter("lot_id"))
        data["inputs"] = [build_row_data(lot_input) for lot_input in inputs]
    elif isinstance(record, HarvestLot):
        data["inputs"] = []
    return data
