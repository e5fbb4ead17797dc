"""Balances as SQL expressions. None is stored: each is a sum over rows that events seal.

An expression correlates with the table that its name starts with.
"""

from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Table, func, select
from sqlalchemy.orm import Session, aliased

from goctom.core.sql import UuidOperand
from goctom.models.handover import EFFECTIVE_STATUSES, Handover, HandoverStatus
from goctom.models.lot import LotInput
from goctom.models.product_lot import Dispatch
from goctom.models.record import Record
from goctom.records.storage.tables import FARM_CYCLE, LOT, PRODUCT_LOT, SEED_BATCH, match_sealed

_handover = aliased(Handover)
_input = aliased(LotInput)
_cycle = FARM_CYCLE.alias()


def _select_sum(
    outer_table: Table, column: SQLColumnExpression[Any], *conditions: ColumnElement[bool]
) -> ColumnElement[Decimal]:
    total = func.coalesce(func.sum(column), 0)
    return select(total).where(*conditions).correlate(outer_table).scalar_subquery()


SEED_BATCH_SENT_QTY = _select_sum(
    SEED_BATCH,
    _handover.sent_qty,
    _handover.subject_id == SEED_BATCH.c.id,
    _handover.status.in_(EFFECTIVE_STATUSES),
)
SEED_BATCH_UNSENT_QTY = SEED_BATCH.c.quantity - SEED_BATCH_SENT_QTY

# Roles only hand over forward, so the holder has accepted the lot at most once.
_LOT_RECEIVED_KG = (
    select(func.max(_handover.received_qty))
    .where(_handover.subject_id == LOT.c.id, _handover.to_facility_id == LOT.c.holder_facility_id)
    .correlate(LOT)
    .scalar_subquery()
)
LOT_USED_KG = _select_sum(
    LOT,
    _input.weight_kg,
    _input.lot_id == LOT.c.id,
    _input.used_by_facility_id == LOT.c.holder_facility_id,
)
LOT_REMAINING_KG = func.coalesce(_LOT_RECEIVED_KG, LOT.c.weight_kg) - LOT_USED_KG

PRODUCT_LOT_DISPATCHED_KG = _select_sum(
    PRODUCT_LOT, Dispatch.weight_kg, Dispatch.product_lot_id == PRODUCT_LOT.c.id
)
PRODUCT_LOT_REMAINING_KG = PRODUCT_LOT.c.net_kg - PRODUCT_LOT_DISPATCHED_KG


def select_seed_balance(farm_id: UuidOperand) -> ColumnElement[Decimal]:
    """Return the post-larvae of a `seed_batch` row that `farm_id` received and has not stocked."""
    received_qty = _select_sum(
        SEED_BATCH,
        _handover.received_qty,
        _handover.subject_id == SEED_BATCH.c.id,
        _handover.to_facility_id == farm_id,
        _handover.status == HandoverStatus.ACCEPTED,
    )
    stocked_qty = _select_sum(
        SEED_BATCH,
        _cycle.c.stocked_qty,
        _cycle.c.seed_batch_id == SEED_BATCH.c.id,
        _cycle.c.facility_id == farm_id,
        match_sealed(_cycle),
    )
    return received_qty - stocked_qty


def get_balance(session: Session, record: Record, balance: ColumnElement[Any]) -> Decimal:
    """Evaluate the expression `balance` for the stored row of `record`."""
    table = record.__table__
    statement = select(balance).select_from(table).where(table.c.id == record.id)
    return Decimal(session.execute(statement).scalar_one())
