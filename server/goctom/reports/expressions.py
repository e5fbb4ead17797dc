"""SQL expressions that the reports share."""

from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Date, SQLColumnExpression, Table, cast, func, select

from goctom.core.calendar import VIETNAM_TIME_ZONE
from goctom.models.handover import Handover
from goctom.models.lot import LotInput
from goctom.records.storage.tables import LOT, SEED_BATCH

HANDOVER_SUBJECT_CODE = func.coalesce(
    select(LOT.c.code).where(LOT.c.id == Handover.subject_id).scalar_subquery(),
    select(SEED_BATCH.c.batch_code).where(SEED_BATCH.c.id == Handover.subject_id).scalar_subquery(),
)


def select_vietnam_date(instant: SQLColumnExpression[Any]) -> ColumnElement[date]:
    return cast(func.timezone(VIETNAM_TIME_ZONE.key, instant), Date)


def select_input_kg(table: Table) -> ColumnElement[Decimal]:
    """Return the total weight of the inputs of a `lot` or `product_lot` row."""
    total = select(func.sum(LotInput.weight_kg)).where(LotInput.record_id == table.c.id)
    return total.scalar_subquery()
