"""The dates that a lot's ancestors and descendants impose on its harvest, trips and packing."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from functools import cache
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, SQLColumnExpression, func, or_, select
from sqlalchemy.orm import Session

from goctom.core.calendar import to_vietnam_date
from goctom.core.sql import AnySelect, match_any, match_selected
from goctom.models.handover import Handover
from goctom.models.ledger import LedgerEvent
from goctom.models.lot import LotInput
from goctom.models.trip import Trip
from goctom.records.storage.lineage import (
    extend_downstream,
    select_downstream_records,
    select_upstream_lots,
)
from goctom.records.storage.tables import LOT, PRODUCT_LOT, TRIP, match_sealed


@dataclass(frozen=True)
class UpstreamDates:
    harvested_on: date
    earliest_depart_on: date
    earliest_pack_on: date


def load_upstream_dates(session: Session, lot_ids: Iterable[UUID]) -> dict[UUID, UpstreamDates]:
    """Return the lower date bounds of each of `lot_ids`."""
    rows = session.execute(_select_upstream_dates(), {"ids": lot_ids})
    return {
        lot_id: UpstreamDates(
            harvested_on=harvested_on,
            earliest_depart_on=_get_latest_date(harvested_on, ancestor_time),
            earliest_pack_on=_get_latest_date(harvested_on, ancestor_time, own_time),
        )
        for lot_id, harvested_on, ancestor_time, own_time in rows
    }


def find_latest_harvest_date(session: Session, lot_id: UUID) -> date | None:
    """Return the upper bound of the harvest date of `lot_id`, if it has one."""
    return _find_first_activity_date(session, select_downstream_records(LOT.c.id == lot_id))


def find_latest_trip_date(session: Session, trip: Trip) -> date | None:
    """Return the upper bound of the dates of `trip`. The other trips of its lot impose none."""
    is_used_at_plant = LotInput.used_by_facility_id != trip.facility_id
    output_ids = select(LotInput.record_id.label("id")).where(
        LotInput.lot_id == trip.lot_id,
        LotInput.used_by_facility_id.is_not(None),
        or_(is_used_at_plant, _match_carried_inputs(trip.id)),
    )
    return _find_first_activity_date(session, extend_downstream(output_ids))


def _match_carried_inputs(trip_id: ColumnElement[UUID] | UUID) -> ColumnElement[bool]:
    """Match the `lot_input` rows of a lot whose weight was certainly on its trip `trip_id`.

    A trip sealed after a buyer lot took part of the lot may have carried only the remainder.
    """
    received_kg = select(func.max(Handover.received_qty)).where(
        Handover.subject_id == LotInput.lot_id,
        Handover.to_facility_id == LotInput.used_by_facility_id,
    )
    sealed_kg = select(LOT.c.weight_kg).where(LOT.c.id == LotInput.lot_id)
    whole_kg = func.coalesce(received_kg.scalar_subquery(), sealed_kg.scalar_subquery())
    return or_(
        LotInput.weight_kg >= whole_kg,
        _select_commit_seq(trip_id) < _select_commit_seq(LotInput.record_id),
    )


def _select_commit_seq(record_id: SQLColumnExpression[UUID] | UUID) -> ColumnElement[int]:
    first_seq = select(func.min(LedgerEvent.seq)).where(LedgerEvent.subject_id == record_id)
    return first_seq.scalar_subquery()


def _find_first_activity_date(session: Session, records: CTE) -> date | None:
    """Return the first departure, processing or packing date of the lots in `records`."""
    record_ids = select(records)
    departures = select(func.min(TRIP.c.depart_at)).where(
        match_selected(TRIP.c.lot_id, record_ids), match_sealed(TRIP)
    )
    runs = select(
        func.min(func.coalesce(PRODUCT_LOT.c.processed_on, PRODUCT_LOT.c.packed_on))
    ).where(match_selected(PRODUCT_LOT.c.id, record_ids))

    depart_at, run_date = session.execute(
        select(departures.scalar_subquery(), runs.scalar_subquery())
    ).one()
    dates: list[date | None] = [depart_at and to_vietnam_date(depart_at), run_date]
    return min(filter(None, dates), default=None)


def _get_latest_date(day: date, *instants: datetime | None) -> date:
    return max([day, *(to_vietnam_date(instant) for instant in instants if instant)])


@cache
def _select_upstream_dates() -> AnySelect:
    upstream = select_upstream_lots(match_any(LOT.c.id))
    # Subqueries rather than joins: the planner overestimates the recursion and would scan tables.
    harvest_date = select(LOT.c.harvested_on).where(LOT.c.id == upstream.c.lot_id)
    trip_time = select(func.max(func.coalesce(TRIP.c.arrive_at, TRIP.c.depart_at))).where(
        match_sealed(TRIP)
    )
    own_trip_time = trip_time.where(TRIP.c.lot_id == upstream.c.root_id)
    input_trip_time = trip_time.where(
        LotInput.record_id == upstream.c.lot_id,
        TRIP.c.lot_id == LotInput.lot_id,
        _match_carried_inputs(TRIP.c.id),
    )
    return select(
        upstream.c.root_id,
        func.coalesce(func.max(harvest_date.scalar_subquery()), date.min),
        func.max(input_trip_time.scalar_subquery()),
        own_trip_time.scalar_subquery(),
    ).group_by(upstream.c.root_id)
