"""The dates that a lot's ancestors and descendants impose on its harvest, trips and packing."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from goctom.core.calendar import to_vietnam_date
from goctom.records.lineage import select_downstream_records, select_upstream_lots
from goctom.records.tables import LOT, PRODUCT_LOT, TRIP, match_sealed, match_selected


@dataclass(frozen=True)
class UpstreamDates:
    harvested_on: date
    earliest_depart_on: date
    earliest_pack_on: date


def list_upstream_dates(
    session: Session, lot_condition: ColumnElement[bool]
) -> dict[UUID, UpstreamDates]:
    """Return the lower date bounds of each lot that matches `lot_condition`."""
    upstream = select_upstream_lots(lot_condition)
    # Subqueries rather than joins: the planner overestimates the recursion and would scan tables.
    harvest_date = select(LOT.c.harvested_on).where(LOT.c.id == upstream.c.lot_id)
    trip_time = select(func.max(func.coalesce(TRIP.c.arrive_at, TRIP.c.depart_at))).where(
        TRIP.c.lot_id == upstream.c.lot_id, match_sealed(TRIP)
    )
    last_trip_time = func.max(trip_time.scalar_subquery())
    rows = session.execute(
        select(
            upstream.c.root_id,
            func.coalesce(func.max(harvest_date.scalar_subquery()), date.min),
            last_trip_time.filter(upstream.c.lot_id != upstream.c.root_id),
            last_trip_time,
        ).group_by(upstream.c.root_id)
    )
    return {
        lot_id: UpstreamDates(
            harvested_on=harvested_on,
            earliest_depart_on=_get_later_date(harvested_on, ancestor_trip_time),
            earliest_pack_on=_get_later_date(harvested_on, any_trip_time),
        )
        for lot_id, harvested_on, ancestor_trip_time, any_trip_time in rows
    }


def find_first_downstream_date(
    session: Session, lot_id: UUID, *, includes_own_trips: bool
) -> date | None:
    """Return the first departure, processing or packing date of what `lot_id` became.

    The trips of one lot have no order among themselves, so they pass `includes_own_trips=False`.
    """
    downstream_ids = select(select_downstream_records(LOT.c.id == lot_id))
    departures = select(func.min(TRIP.c.depart_at)).where(
        match_selected(TRIP.c.lot_id, downstream_ids), match_sealed(TRIP)
    )
    if not includes_own_trips:
        departures = departures.where(TRIP.c.lot_id != lot_id)
    runs = select(
        func.min(func.coalesce(PRODUCT_LOT.c.processed_on, PRODUCT_LOT.c.packed_on))
    ).where(match_selected(PRODUCT_LOT.c.id, downstream_ids))

    depart_at, run_date = session.execute(
        select(departures.scalar_subquery(), runs.scalar_subquery())
    ).one()
    dates: list[date | None] = [depart_at and to_vietnam_date(depart_at), run_date]
    return min(filter(None, dates), default=None)


def _get_later_date(day: date, instant: datetime | None) -> date:
    return day if instant is None else max(day, to_vietnam_date(instant))
