"""Queries along the links: seed batch → cycle → harvest lot → buyer lots → product lot."""

from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    Select,
    SelectBase,
    and_,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import array

from goctom.core.sql import unnest_correlated
from goctom.models.lot import LotInput
from goctom.models.record import LOT_KINDS, Record, RecordKind
from goctom.records.storage.tables import FARM_CYCLE, LOT, POND_LOG, TRIP, match_sealed

# Joins a `farm_cycle` row to its sealed harvest lots. Buyer lots have another author.
IS_HARVEST_OF_CYCLE = and_(
    LOT.c.facility_id == FARM_CYCLE.c.facility_id,
    LOT.c.source_cycle_ids.contains(array([FARM_CYCLE.c.id])),
    match_sealed(LOT),
)


def select_upstream_lots(root_condition: ColumnElement[bool]) -> CTE:
    """Pair each lot matching `root_condition` (`root_id`) with itself and its ancestors."""
    roots = select(LOT.c.id.label("root_id"), LOT.c.id.label("lot_id")).where(root_condition)
    upstream = roots.cte(recursive=True)
    input_ids = select(LotInput.lot_id).where(LotInput.record_id == upstream.c.lot_id)
    return upstream.union(select(upstream.c.root_id, unnest_correlated(input_ids, upstream)))


def extend_upstream(roots: Select[UUID]) -> CTE:
    """Select each `id` in `roots`, and those of all lots that they were made from.

    UNION drops repeated ids, so a forged cycle terminates.
    """
    upstream = roots.cte(recursive=True)
    input_ids = select(LotInput.lot_id).where(LotInput.record_id == upstream.c.id)
    return upstream.union(select(unnest_correlated(input_ids, upstream)).select_from(upstream))


def select_dependency_ids(record_id: ColumnElement[UUID]) -> SelectBase:
    """Select `record_id`, its direct sources, and every lot upstream of them."""
    start_ids = union_all(
        select(record_id.label("id")), select(TRIP.c.lot_id).where(TRIP.c.id == record_id)
    )
    return union_all(
        select(extend_upstream(select(start_ids.subquery().c.id))),
        select(FARM_CYCLE.c.seed_batch_id).where(FARM_CYCLE.c.id == record_id),
        select(POND_LOG.c.cycle_id).where(POND_LOG.c.id == record_id),
        select(func.unnest(LOT.c.source_cycle_ids)).where(
            LOT.c.id == record_id, LOT.c.harvested_on.is_not(None)
        ),
    )


def select_downstream_records(root_condition: ColumnElement[bool]) -> CTE:
    """Select the `id` of each sealed lot matching `root_condition` and of all made from them."""
    return extend_downstream(select(LOT.c.id).where(root_condition, match_sealed(LOT)))


def extend_downstream(roots: Select[UUID], *, is_correlated: bool = False) -> CTE:
    """Select each `id` in `roots`, and those of all sealed records made from them."""
    downstream = roots.cte(recursive=True, nesting=is_correlated)
    output_ids = select(LotInput.record_id).where(
        LotInput.lot_id == downstream.c.id, LotInput.used_by_facility_id.is_not(None)
    )
    next_ids = select(unnest_correlated(output_ids, downstream)).select_from(downstream)
    return downstream.union(next_ids)


def select_batch_cycle_ids(batch_id: UUID) -> SelectBase:
    return select(FARM_CYCLE.c.id).where(
        FARM_CYCLE.c.seed_batch_id == batch_id, match_sealed(FARM_CYCLE)
    )


def match_lots_of_batch(batch_id: UUID) -> ColumnElement[bool]:
    """Return the condition that a `lot` row grew from the seed batch `batch_id`."""
    cycle_ids = func.array(select_batch_cycle_ids(batch_id).scalar_subquery())
    return and_(LOT.c.source_cycle_ids.overlap(cycle_ids), match_sealed(LOT))


def select_subtree_ids(record: Record) -> SelectBase:
    """Select the ids of `record` and of every sealed cycle, lot and product lot made from it."""
    root = select(literal(record.id).label("id"))
    if record.kind is RecordKind.SEED_BATCH:
        downstream = select_downstream_records(match_lots_of_batch(record.id))
        return union_all(root, select_batch_cycle_ids(record.id), select(downstream))
    if record.kind is RecordKind.FARM_CYCLE:
        downstream = select_downstream_records(LOT.c.source_cycle_ids.contains([record.id]))
        return union_all(root, select(downstream))
    if record.kind in LOT_KINDS:
        return select(select_downstream_records(LOT.c.id == record.id))
    return root
