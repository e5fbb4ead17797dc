"""Queries for the stock of the facility bound to `facility_id`, for balances and Home."""

from datetime import timedelta
from functools import cache

from sqlalchemy import ColumnElement, and_, exists, select

from goctom.core.calendar import get_vietnam_today
from goctom.core.sql import FACILITY_ID_PARAMETER, AnySelect, UuidOperand
from goctom.models.facility import Facility
from goctom.models.handover import Handover, HandoverStatus
from goctom.models.record import RecordStatus
from goctom.records.storage.balances import SEED_BATCH_UNSENT_QTY, select_seed_balance
from goctom.records.storage.lineage import IS_HARVEST_OF_CYCLE
from goctom.records.storage.recall_guard import match_recalled
from goctom.records.storage.tables import FARM_CYCLE, LOT, POND_LOG, SEED_BATCH, match_sealed

# A cycle has no end: it keeps growing between harvests, until the farm stops recording it.
CYCLE_IDLE_PERIOD = timedelta(days=365)

_HELD_STATUSES = (RecordStatus.SEALED, RecordStatus.RECEIVED, RecordStatus.IN_TRANSIT)
_SELECT_SEED = select(
    SEED_BATCH.c.batch_code,
    SEED_BATCH.c.species,
    SEED_BATCH.c.test_result,
    SEED_BATCH.c.produced_on,
    match_recalled(SEED_BATCH.c.id).label("is_recalled"),
).order_by(SEED_BATCH.c.produced_on.desc(), SEED_BATCH.c.batch_code)


@cache
def select_open_seed_batches() -> AnySelect:
    return _SELECT_SEED.add_columns(
        SEED_BATCH.c.id, SEED_BATCH_UNSENT_QTY.label("available_qty")
    ).where(
        SEED_BATCH.c.facility_id == FACILITY_ID_PARAMETER,
        SEED_BATCH.c.status == RecordStatus.SEALED,
    )


@cache
def select_seed_balances() -> AnySelect:
    balance = select_seed_balance(FACILITY_ID_PARAMETER)
    received_ids = select(Handover.subject_id).where(
        Handover.to_facility_id == FACILITY_ID_PARAMETER, Handover.status == HandoverStatus.ACCEPTED
    )
    return (
        _SELECT_SEED.add_columns(
            SEED_BATCH.c.id.label("seed_batch_id"),
            Facility.name.label("hatchery_name"),
            balance.label("available_qty"),
        )
        .join(Facility, Facility.id == SEED_BATCH.c.facility_id)
        .where(SEED_BATCH.c.id.in_(received_ids), balance > 0)
    )


def match_held_lots(facility_id: UuidOperand) -> ColumnElement[bool]:
    """Match the lots with weight left at `facility_id`, including those it is handing over."""
    return and_(LOT.c.holder_facility_id == facility_id, LOT.c.status.in_(_HELD_STATUSES))


def match_idle_cycles() -> ColumnElement[bool]:
    """Match the cycles that were not stocked, logged or harvested within CYCLE_IDLE_PERIOD."""
    cutoff_date = get_vietnam_today() - CYCLE_IDLE_PERIOD
    has_recent_log = exists().where(
        POND_LOG.c.cycle_id == FARM_CYCLE.c.id,
        match_sealed(POND_LOG),
        POND_LOG.c.date > cutoff_date,
    )
    has_recent_harvest = exists().where(IS_HARVEST_OF_CYCLE, LOT.c.harvested_on > cutoff_date)
    return and_(FARM_CYCLE.c.stocked_on <= cutoff_date, ~has_recent_log, ~has_recent_harvest)
