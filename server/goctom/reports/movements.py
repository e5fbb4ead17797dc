"""Queries for the stock movements of the facility bound to `facility_id`.

A movement has its record's date and current values. An open handover moves nothing yet.
"""

import datetime
from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Numeric,
    SQLColumnExpression,
    Text,
    bindparam,
    case,
    cast,
    exists,
    func,
    select,
    union_all,
)

from goctom.core.sql import FACILITY_ID_PARAMETER, AnySelect, inline_enum, match_selected
from goctom.models.facility import Facility, FacilityRole
from goctom.models.handover import Handover, HandoverStatus, HandoverSubjectType
from goctom.models.ledger import EventAction, LedgerEvent
from goctom.models.lot import LotInput
from goctom.models.product_lot import Dispatch
from goctom.records.storage.balances import SEED_BATCH_UNSENT_QTY
from goctom.records.storage.lineage import extend_downstream
from goctom.records.storage.tables import FARM_CYCLE, LOT, PRODUCT_LOT, SEED_BATCH, match_sealed
from goctom.reports.expressions import HANDOVER_SUBJECT_CODE, select_input_kg, select_vietnam_date
from goctom.reports.schemas import Material

FLOWS = ("received", "produced", "used", "sent", "lost")

_START_TIME = bindparam("start_time", type_=DateTime(timezone=True))
_IS_SEED_HANDOVER = Handover.subject_type == HandoverSubjectType.SEED


def _select_first_packing_date(*input_conditions: ColumnElement[bool]) -> ColumnElement[Any]:
    """Return the first day on which weight from the matching `lot_input` rows was packed."""
    output_ids = select(LotInput.record_id.label("id")).where(*input_conditions)
    downstream = extend_downstream(output_ids.correlate_except(LotInput), is_correlated=True)
    first_date = select(func.min(PRODUCT_LOT.c.packed_on))
    return first_date.where(match_selected(PRODUCT_LOT.c.id, select(downstream))).scalar_subquery()


def _select_effective_date(
    entry_time: SQLColumnExpression[Any], first_use_date: ColumnElement[Any]
) -> ColumnElement[Any]:
    """Count a handover or merge that was entered late on the day its stock was first used.

    Otherwise a balance would be negative until the day of the entry. An entry before the bound
    `start_time` only adds to the opening balance, so its date is not computed.
    """
    effective_date = func.least(select_vietnam_date(entry_time), first_use_date)
    return case((entry_time < _START_TIME, datetime.date.min), else_=effective_date)


_FIRST_STOCKING_DATE = select(func.min(FARM_CYCLE.c.stocked_on)).where(
    FARM_CYCLE.c.seed_batch_id == Handover.subject_id,
    FARM_CYCLE.c.facility_id == Handover.to_facility_id,
    # A stocking sealed before this handover used an earlier delivery of the batch.
    exists()
    .where(LedgerEvent.subject_id == FARM_CYCLE.c.id, LedgerEvent.created_at >= Handover.decided_at)
    .correlate_except(LedgerEvent),
)
_FIRST_USE_DATE = case(
    (_IS_SEED_HANDOVER, _FIRST_STOCKING_DATE.scalar_subquery()),
    else_=_select_first_packing_date(
        LotInput.lot_id == Handover.subject_id,
        LotInput.used_by_facility_id != Handover.from_facility_id,
    ),
)
_HANDOVER_DATE = _select_effective_date(Handover.decided_at, _FIRST_USE_DATE)
_MERGE_TIME = select(func.min(LedgerEvent.created_at)).where(LedgerEvent.subject_id == LOT.c.id)
_MERGE_DATE = _select_effective_date(
    _MERGE_TIME.scalar_subquery(),
    _select_first_packing_date(
        LotInput.lot_id == LOT.c.id, LotInput.used_by_facility_id.is_not(None)
    ),
)


def _select_movement(
    material: Material | SQLColumnExpression[Any],
    date: SQLColumnExpression[Any],
    code: SQLColumnExpression[Any],
    counterpart: SQLColumnExpression[Any] | None = None,
    **flows: SQLColumnExpression[Any],
) -> AnySelect:
    return select(
        date.label("date"),
        cast(material, Text).label("material"),
        code.label("code"),
        cast(counterpart, Text).label("counterpart"),
        # PostgreSQL skips the unused columns of a union only if its branches have equal types.
        *(cast(flows.get(flow, 0), Numeric).label(flow) for flow in FLOWS),
    )


def _select_handovers(
    counterpart_id: SQLColumnExpression[Any], **flows: SQLColumnExpression[Any]
) -> AnySelect:
    return _select_movement(
        case((_IS_SEED_HANDOVER, Material.SEED.value), else_=Material.RAW_SHRIMP.value),
        _HANDOVER_DATE,
        HANDOVER_SUBJECT_CODE,
        select(Facility.name).where(Facility.id == counterpart_id).scalar_subquery(),
        **flows,
    ).where(Handover.status == inline_enum(HandoverStatus.ACCEPTED))


_RECEIPTS = _select_handovers(Handover.from_facility_id, received=Handover.received_qty).where(
    Handover.to_facility_id == FACILITY_ID_PARAMETER
)

_DELIVERIES = _select_handovers(
    Handover.to_facility_id,
    sent=Handover.received_qty,
    lost=Handover.sent_qty - Handover.received_qty,
).where(Handover.from_facility_id == FACILITY_ID_PARAMETER)

_SEED_BATCHES = _select_movement(
    Material.SEED, SEED_BATCH.c.produced_on, SEED_BATCH.c.batch_code, produced=SEED_BATCH.c.quantity
).where(SEED_BATCH.c.facility_id == FACILITY_ID_PARAMETER, match_sealed(SEED_BATCH))

_WRITE_OFFS = _select_movement(
    Material.SEED,
    select_vietnam_date(LedgerEvent.created_at),
    SEED_BATCH.c.batch_code,
    lost=SEED_BATCH_UNSENT_QTY,
).where(
    SEED_BATCH.c.facility_id == FACILITY_ID_PARAMETER,
    LedgerEvent.subject_id == SEED_BATCH.c.id,
    LedgerEvent.action == EventAction.CLOSE,
)

_STOCKINGS = _select_movement(
    Material.SEED,
    FARM_CYCLE.c.stocked_on,
    SEED_BATCH.c.batch_code,
    FARM_CYCLE.c.pond_name,
    used=FARM_CYCLE.c.stocked_qty,
).where(
    FARM_CYCLE.c.facility_id == FACILITY_ID_PARAMETER,
    match_sealed(FARM_CYCLE),
    SEED_BATCH.c.id == FARM_CYCLE.c.seed_batch_id,
)

_HARVESTS = _select_movement(
    Material.RAW_SHRIMP, LOT.c.harvested_on, LOT.c.code, produced=LOT.c.weight_kg
).where(LOT.c.facility_id == FACILITY_ID_PARAMETER, match_sealed(LOT))

_MERGES = _select_movement(
    Material.RAW_SHRIMP,
    _MERGE_DATE,
    LOT.c.code,
    produced=LOT.c.weight_kg,
    used=LOT.c.weight_kg,
    lost=select_input_kg(LOT) - LOT.c.weight_kg,
).where(LOT.c.facility_id == FACILITY_ID_PARAMETER, match_sealed(LOT))

_PROCESSING_RUNS = _select_movement(
    Material.RAW_SHRIMP,
    PRODUCT_LOT.c.packed_on,
    PRODUCT_LOT.c.trace_code,
    used=PRODUCT_LOT.c.net_kg,
    lost=select_input_kg(PRODUCT_LOT) - PRODUCT_LOT.c.net_kg,
).where(PRODUCT_LOT.c.plant_facility_id == FACILITY_ID_PARAMETER, match_sealed(PRODUCT_LOT))

_PRODUCT_LOTS = _select_movement(
    Material.PRODUCT,
    PRODUCT_LOT.c.packed_on,
    PRODUCT_LOT.c.trace_code,
    produced=PRODUCT_LOT.c.net_kg,
).where(PRODUCT_LOT.c.plant_facility_id == FACILITY_ID_PARAMETER, match_sealed(PRODUCT_LOT))

_DISPATCHES = _select_movement(
    Material.PRODUCT,
    Dispatch.dispatched_on,
    PRODUCT_LOT.c.trace_code,
    Dispatch.buyer_name,
    sent=Dispatch.weight_kg,
).where(
    PRODUCT_LOT.c.plant_facility_id == FACILITY_ID_PARAMETER,
    Dispatch.product_lot_id == PRODUCT_LOT.c.id,
)

MOVEMENTS_BY_ROLE = {
    FacilityRole.HATCHERY: union_all(_SEED_BATCHES, _DELIVERIES, _WRITE_OFFS).subquery(),
    FacilityRole.FARM: union_all(_RECEIPTS, _STOCKINGS, _HARVESTS, _DELIVERIES).subquery(),
    FacilityRole.TRANSPORT: union_all(_RECEIPTS, _MERGES, _DELIVERIES).subquery(),
    FacilityRole.PLANT: union_all(
        _RECEIPTS, _PROCESSING_RUNS, _PRODUCT_LOTS, _DISPATCHES
    ).subquery(),
}
