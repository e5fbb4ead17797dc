"""One subquery that describes a record of any kind for display.

PostgreSQL inlines it, and drops the columns and outer joins that a query does not use.
"""

from sqlalchemy import case, func, select

from goctom.models.pond import Pond
from goctom.models.record import LOT_KINDS, RecordKind, RecordStatus
from goctom.records.storage.balances import (
    LOT_REMAINING_KG,
    PRODUCT_LOT_REMAINING_KG,
    SEED_BATCH_UNSENT_QTY,
)
from goctom.records.storage.recall_guard import match_recalled
from goctom.records.storage.tables import (
    FARM_CYCLE,
    LOT,
    POND_LOG,
    PRODUCT_LOT,
    RECORD,
    SEED_BATCH,
    TRIP,
)

_kind = RECORD.c.kind

_LOT_ID = func.coalesce(TRIP.c.lot_id, RECORD.c.id)
_CYCLE_ID = case(
    (_kind == RecordKind.FARM_CYCLE, RECORD.c.id),
    (_kind == RecordKind.HARVEST_LOT, LOT.c.source_cycle_ids[1]),
    else_=POND_LOG.c.cycle_id,
)
_BATCH_ID = case((_kind == RecordKind.FARM_CYCLE, FARM_CYCLE.c.seed_batch_id), else_=RECORD.c.id)

_AMOUNT = case(
    (_kind == RecordKind.SEED_BATCH, SEED_BATCH.c.quantity),
    (_kind == RecordKind.FARM_CYCLE, FARM_CYCLE.c.stocked_qty),
    else_=func.coalesce(LOT.c.weight_kg, PRODUCT_LOT.c.net_kg),
)
_REMAINING_QTY = case(
    (RECORD.c.status == RecordStatus.CLOSED, 0),
    (_kind == RecordKind.SEED_BATCH, SEED_BATCH_UNSENT_QTY),
    (_kind.in_(LOT_KINDS), LOT_REMAINING_KG),
    (_kind == RecordKind.PRODUCT_LOT, PRODUCT_LOT_REMAINING_KG),
)

SUMMARY = (
    select(
        RECORD.c.id,
        RECORD.c.kind,
        RECORD.c.status,
        RECORD.c.facility_id,
        RECORD.c.record_date,
        # A cycle shows the code of its seed batch, and a trip that of its lot.
        func.coalesce(LOT.c.code, PRODUCT_LOT.c.trace_code, SEED_BATCH.c.batch_code).label("code"),
        func.coalesce(LOT.c.species, PRODUCT_LOT.c.species, SEED_BATCH.c.species).label("species"),
        func.coalesce(LOT.c.holder_facility_id, RECORD.c.facility_id).label("holder_id"),
        Pond.name.label("pond_name"),
        POND_LOG.c.salinity_ppt,
        SEED_BATCH.c.test_result,
        LOT.c.source_cycle_ids,
        PRODUCT_LOT.c.product_type,
        # Post-larvae for a seed batch or a cycle, otherwise kilograms.
        _AMOUNT.label("amount"),
        _REMAINING_QTY.label("remaining_qty"),
        match_recalled(RECORD.c.id).label("is_recalled"),
    )
    .select_from(RECORD)
    .outerjoin(PRODUCT_LOT, PRODUCT_LOT.c.id == RECORD.c.id)
    .outerjoin(POND_LOG, POND_LOG.c.id == RECORD.c.id)
    .outerjoin(TRIP, TRIP.c.id == RECORD.c.id)
    .outerjoin(LOT, LOT.c.id == _LOT_ID)
    .outerjoin(FARM_CYCLE, FARM_CYCLE.c.id == _CYCLE_ID)
    .outerjoin(Pond, Pond.id == FARM_CYCLE.c.pond_id)
    .outerjoin(SEED_BATCH, SEED_BATCH.c.id == _BATCH_ID)
    .subquery("summary")
)
