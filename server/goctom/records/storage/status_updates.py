"""Recomputes stored statuses after a change. The caller holds the lock on each record."""

from collections.abc import Iterable

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from goctom.core.sql import match_any
from goctom.models.handover import Handover, HandoverStatus
from goctom.models.record import Record, RecordStatus
from goctom.records.status import derive_cycle_status, derive_lot_status, derive_seed_batch_status
from goctom.records.storage.balances import LOT_REMAINING_KG, SEED_BATCH_UNSENT_QTY, get_balance
from goctom.records.storage.lineage import IS_HARVEST_OF_CYCLE
from goctom.records.storage.tables import FARM_CYCLE, LOT, POND_LOG, match_sealed

CYCLE_HAS_LOGS = exists().where(POND_LOG.c.cycle_id == FARM_CYCLE.c.id, match_sealed(POND_LOG))
CYCLE_HAS_HARVESTS = exists().where(IS_HARVEST_OF_CYCLE)
CYCLE_HOLDS_HARVEST = CYCLE_HAS_HARVESTS.where(LOT.c.holder_facility_id == FARM_CYCLE.c.facility_id)
LOT_HAS_OPEN_HANDOVER = exists().where(
    Handover.subject_id == LOT.c.id, Handover.status == HandoverStatus.SENT
)
LOT_IS_RECEIVED = LOT.c.holder_facility_id != LOT.c.facility_id

_SELECT_CYCLES = select(
    FARM_CYCLE.c.id, CYCLE_HAS_LOGS, CYCLE_HAS_HARVESTS, CYCLE_HOLDS_HARVEST
).where(match_any(FARM_CYCLE.c.id))
_SELECT_LOTS = select(LOT.c.id, LOT_HAS_OPEN_HANDOVER, LOT_IS_RECEIVED, LOT_REMAINING_KG).where(
    match_any(LOT.c.id)
)


def update_seed_batch_status(session: Session, batch: Record) -> None:
    unsent_qty = get_balance(session, batch, SEED_BATCH_UNSENT_QTY)
    batch.status = derive_seed_batch_status(batch.status is RecordStatus.CLOSED, unsent_qty)


def update_cycle_statuses(session: Session, cycles: Iterable[Record]) -> None:
    cycles_by_id = {cycle.id: cycle for cycle in cycles}
    rows = session.execute(_SELECT_CYCLES, {"ids": cycles_by_id.keys()})
    for cycle_id, has_logs, has_harvests, holds_harvest in rows:
        cycles_by_id[cycle_id].status = derive_cycle_status(has_logs, has_harvests, holds_harvest)


def update_lot_statuses(session: Session, lots: Iterable[Record]) -> None:
    lots_by_id = {lot.id: lot for lot in lots}
    rows = session.execute(_SELECT_LOTS, {"ids": lots_by_id.keys()})
    for lot_id, has_open_handover, is_received, remaining_kg in rows:
        lots_by_id[lot_id].status = derive_lot_status(has_open_handover, is_received, remaining_kg)
