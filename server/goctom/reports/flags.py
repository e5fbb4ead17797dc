"""Values that deserve an inspector's attention. Flags are computed on request and never stored."""

from datetime import timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Numeric,
    SQLColumnExpression,
    Subquery,
    case,
    cast,
    func,
    literal,
    null,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session, aliased

from goctom.core.calendar import get_vietnam_today
from goctom.core.database import get_settings
from goctom.core.pagination import Page, PageRequest, fetch_page, select_page
from goctom.core.settings import Settings
from goctom.core.sql import AnySelect
from goctom.models.facility import Facility
from goctom.models.handover import Handover
from goctom.models.ledger import EventAction, LedgerEvent
from goctom.models.product_lot import ProductForm
from goctom.models.seed_batch import SeedTestResult
from goctom.records.storage.tables import (
    FARM_CYCLE,
    LOT,
    PRODUCT_LOT,
    SEED_BATCH,
    TRIP,
    match_sealed,
)
from goctom.reports.expressions import HANDOVER_SUBJECT_CODE, select_input_kg, select_vietnam_date
from goctom.reports.schemas import Flag, FlagKind

POND_YIELD_PERIOD = timedelta(days=365)
SQUARE_METRES_PER_HECTARE = 10_000

_SORT_KEY = ("flagged_on", "subject_id")


def list_flags(
    session: Session, kinds: list[FlagKind], facility_id: UUID | None, page: PageRequest
) -> Page[Flag]:
    """Return the flags of `kinds`, or of every kind if it is empty, newest first."""
    settings = get_settings(session)
    branches = []
    for kind in dict.fromkeys(kinds or FlagKind):
        candidates = _SELECTORS[kind](settings).subquery()
        branch = select(candidates, literal(kind.value).label("kind"))
        if facility_id:
            branch = branch.where(candidates.c.facility_id == facility_id)
        # Paged on its own, a kind with a date index stops reading once the page is full.
        branches.append(select_page(branch, page, [candidates.c[name] for name in _SORT_KEY]))
    flags = union_all(*branches).subquery()
    statement = select(flags, Facility).join(Facility, Facility.id == flags.c.facility_id)
    rows, next_cursor = fetch_page(
        session, statement, page, order_by=[flags.c[name] for name in _SORT_KEY]
    )
    items = [Flag.model_validate({**row._asdict(), "facility": row.Facility}) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


def _select_flag(
    *,
    subject_id: SQLColumnExpression[Any],
    record_id: SQLColumnExpression[Any],
    facility_id: SQLColumnExpression[Any],
    label: SQLColumnExpression[Any],
    flagged_on: SQLColumnExpression[Any],
    value: SQLColumnExpression[Any],
    threshold: SQLColumnExpression[Any] | Decimal,
) -> AnySelect:
    return select(
        subject_id.label("subject_id"),
        record_id.label("record_id"),
        facility_id.label("facility_id"),
        label.label("label"),
        flagged_on.label("flagged_on"),
        # Rounded up to one decimal, so that a flagged value never reads as its threshold.
        (func.ceil(cast(value, Numeric) * 10) / 10).label("value"),
        cast(threshold, Numeric).label("threshold"),
    )


def _select_cycle_harvests() -> Subquery:
    """Sum recent harvests by their first cycle. The other cycles of a lot have the same pond."""
    cycle_id = LOT.c.source_cycle_ids[1].label("cycle_id")
    return (
        select(
            LOT.c.facility_id,
            cycle_id,
            func.sum(LOT.c.weight_kg).label("weight_kg"),
            func.max(LOT.c.harvested_on).label("harvested_on"),
        )
        .where(match_sealed(LOT), LOT.c.harvested_on > get_vietnam_today() - POND_YIELD_PERIOD)
        .group_by(LOT.c.facility_id, cycle_id)
        .subquery()
    )


def _select_pond_yields(settings: Settings) -> AnySelect:
    """Divide by the area sealed at stocking, so that enlarging a pond later hides nothing."""
    harvests = _select_cycle_harvests()
    latest_first = (harvests.c.harvested_on.desc(), FARM_CYCLE.c.id)
    kg_per_hectare = func.sum(
        harvests.c.weight_kg * SQUARE_METRES_PER_HECTARE / FARM_CYCLE.c.pond_area_m2
    )
    return (
        _select_flag(
            subject_id=FARM_CYCLE.c.pond_id,
            record_id=func.array_agg(aggregate_order_by(FARM_CYCLE.c.id, *latest_first))[1],
            facility_id=harvests.c.facility_id,
            label=func.array_agg(aggregate_order_by(FARM_CYCLE.c.pond_name, *latest_first))[1],
            flagged_on=func.max(harvests.c.harvested_on),
            value=func.round(kg_per_hectare, 3),
            threshold=settings.flag_pond_yield_kg_per_ha,
        )
        .join_from(harvests, FARM_CYCLE, FARM_CYCLE.c.id == harvests.c.cycle_id)
        .group_by(harvests.c.facility_id, FARM_CYCLE.c.pond_id)
        .having(func.round(kg_per_hectare, 3) > settings.flag_pond_yield_kg_per_ha)
    )


def _select_processing_yields(settings: Settings) -> AnySelect:
    yield_pct = PRODUCT_LOT.c.net_kg * 100 / select_input_kg(PRODUCT_LOT)
    threshold = case(
        (PRODUCT_LOT.c.product_form == ProductForm.HEADLESS, settings.flag_headless_yield_pct),
        (PRODUCT_LOT.c.product_form == ProductForm.PEELED, settings.flag_peeled_yield_pct),
    )
    return _select_flag(
        subject_id=PRODUCT_LOT.c.id,
        record_id=PRODUCT_LOT.c.id,
        facility_id=PRODUCT_LOT.c.plant_facility_id,
        label=PRODUCT_LOT.c.product_type,
        flagged_on=PRODUCT_LOT.c.packed_on,
        value=yield_pct,
        threshold=threshold,
    ).where(match_sealed(PRODUCT_LOT), yield_pct > threshold)


def _select_departure_temperature() -> SQLColumnExpression[Any]:
    """Return the `tempC` that the arrival of a `trip` row replaced. Only the ledger holds it."""
    arrival = aliased(LedgerEvent)
    departure_value, arrival_value = (
        func.substring(event.payload, r'"tempC":"(-?[0-9]+\.[0-9])"')
        for event in (LedgerEvent, arrival)
    )
    return (
        select(func.max(cast(func.nullif(departure_value, arrival_value), Numeric)))
        .join_from(LedgerEvent, arrival, arrival.ref_event_id == LedgerEvent.id)
        .where(arrival.subject_id == TRIP.c.id, arrival.action == EventAction.ARRIVE)
        .scalar_subquery()
    )


def _select_trip_temperatures(settings: Settings) -> AnySelect:
    max_temp_c = func.greatest(TRIP.c.temp_c, _select_departure_temperature())
    return _select_flag(
        subject_id=TRIP.c.id,
        record_id=TRIP.c.id,
        facility_id=TRIP.c.transporter_facility_id,
        label=select(LOT.c.code).where(LOT.c.id == TRIP.c.lot_id).scalar_subquery(),
        flagged_on=select_vietnam_date(TRIP.c.depart_at),
        value=max_temp_c,
        threshold=settings.flag_trip_temp_c,
    ).where(match_sealed(TRIP), max_temp_c > settings.flag_trip_temp_c)


def _select_shortfalls(settings: Settings) -> AnySelect:
    shortfall_pct = (Handover.sent_qty - Handover.received_qty) * 100 / Handover.sent_qty
    return _select_flag(
        subject_id=Handover.id,
        record_id=Handover.subject_id,
        facility_id=Handover.from_facility_id,
        label=HANDOVER_SUBJECT_CODE,
        flagged_on=select_vietnam_date(Handover.decided_at),
        value=shortfall_pct,
        threshold=settings.flag_shortfall_pct,
    ).where(Handover.received_qty < Handover.sent_qty, shortfall_pct > settings.flag_shortfall_pct)


def _select_reversed_test_results(_settings: Settings) -> AnySelect:
    """Select the passed batches that once failed, also by way of a pending result."""
    events = select(LedgerEvent.created_at).where(LedgerEvent.subject_id == SEED_BATCH.c.id)
    # Canonical JSON escapes the quotes in users' text, so only the field itself matches.
    failures = events.where(LedgerEvent.payload.contains('"testResult":"fail"'))
    corrections = events.where(LedgerEvent.action == EventAction.CORRECT)
    corrected_at = corrections.order_by(LedgerEvent.seq.desc()).limit(1).scalar_subquery()
    return _select_flag(
        subject_id=SEED_BATCH.c.id,
        record_id=SEED_BATCH.c.id,
        facility_id=SEED_BATCH.c.facility_id,
        label=SEED_BATCH.c.batch_code,
        flagged_on=select_vietnam_date(corrected_at),
        value=null(),
        threshold=null(),
    ).where(
        SEED_BATCH.c.test_result == SeedTestResult.PASS, corrections.exists(), failures.exists()
    )


_SELECTORS = {
    FlagKind.POND_YIELD: _select_pond_yields,
    FlagKind.PROCESSING_YIELD: _select_processing_yields,
    FlagKind.TRIP_TEMPERATURE: _select_trip_temperatures,
    FlagKind.SHORTFALL: _select_shortfalls,
    FlagKind.TEST_RESULT_REVERSED: _select_reversed_test_results,
}
