"""Summarizes a path by stage, from sealed values only."""

from collections import Counter
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from decimal import Decimal

from goctom.core.calendar import to_vietnam_date
from goctom.models.ledger import EventAction, SubjectType
from goctom.models.seed_batch import SeedTestResult
from goctom.records.verification.schemas import get_badge
from goctom.trace.events import iterate_public_events
from goctom.trace.farming import list_harvests
from goctom.trace.path_index import PathIndex
from goctom.trace.schemas import Stage, StageSummary, TraceFailure, TraceSite, TraceStage

MAX_FACILITY_NAMES = 3

_TEST_RESULTS_WORST_FIRST = (SeedTestResult.FAIL, SeedTestResult.PENDING, SeedTestResult.PASS)


def build_stages(
    index: PathIndex, sites: Sequence[TraceSite], failures: Sequence[TraceFailure]
) -> list[TraceStage]:
    facility_action_counts = Counter(
        (facility_id, stored.action) for _, stored, _, facility_id in iterate_public_events(index)
    )
    action_counts: dict[Stage | None, Counter[str]] = {key: Counter() for key in (*Stage, None)}
    for (facility_id, action), count in facility_action_counts.items():
        action_counts[index.get_stage(facility_id)][action] += count

    summaries = {
        Stage.HATCHERY: _summarize_hatching(index),
        Stage.FARM: _summarize_farming(index),
        Stage.TRANSPORT: _summarize_transport(index),
        Stage.PLANT: _summarize_packing(index),
    }
    stages = []
    for stage, summary in summaries.items():
        stage_sites = [site for site in sites if site.role == stage]
        district_counts = Counter(site.district for site in stage_sites)
        stages.append(
            TraceStage(
                **dict(summary),
                stage=stage,
                badge=get_badge(any(failure.stage == stage for failure in failures)),
                event_count=action_counts[stage].total(),
                correction_count=action_counts[stage][EventAction.CORRECT],
                facility_count=len(stage_sites),
                facility_names=[site.name for site in stage_sites[:MAX_FACILITY_NAMES]],
                districts=[district for district, _ in district_counts.most_common()],
            )
        )
    return stages


def _summarize_hatching(index: PathIndex) -> StageSummary:
    results = _list_values(index, SubjectType.SEED_BATCH, "testResult")
    return _build_summary(
        _list_values(index, SubjectType.SEED_BATCH, "producedOn"),
        test_result=min(results, key=_TEST_RESULTS_WORST_FIRST.index, default=None),
    )


def _summarize_farming(index: PathIndex) -> StageSummary:
    harvests = [harvest.sealed for harvest in list_harvests(index)]
    stocking_dates = _list_values(index, SubjectType.FARM_CYCLE, "stockedOn")
    return _build_summary(
        stocking_dates + [harvest["harvestedOn"] for harvest in harvests],
        harvest_count=len(harvests),
        harvest_kg=sum(Decimal(harvest["weightKg"]) for harvest in harvests),
    )


def _summarize_transport(index: PathIndex) -> StageSummary:
    trips = [trip.sealed for trip in index.list_sealed(SubjectType.TRIP)]
    # One journey with several lots on board is one trip record for each lot.
    journeys = {(trip["vehiclePlate"], trip["departAt"]) for trip in trips}
    periods = [
        [datetime.fromisoformat(trip[key]) for key in ("departAt", "arriveAt") if trip[key]]
        for trip in trips
    ]
    durations = [period[1] - period[0] for period in periods if len(period) == 2]
    temperatures = list(map(Decimal, _list_values(index, SubjectType.TRIP, "tempC")))
    delivered_lot_ids = {lot_input["lotId"] for lot_input in index.product.sealed.get("inputs", ())}
    return _build_summary(
        [to_vietnam_date(instant) for period in periods for instant in period],
        trip_count=len(journeys),
        trip_minutes=max(durations) // timedelta(minutes=1) if durations else None,
        min_temp_c=min(temperatures, default=None),
        max_temp_c=max(temperatures, default=None),
        lots_without_trip_count=len(delivered_lot_ids - {trip["lotId"] for trip in trips}),
    )


def _summarize_packing(index: PathIndex) -> StageSummary:
    product = index.product.sealed
    return _build_summary([product[key] for key in ("processedOn", "packedOn") if product.get(key)])


def _list_values(index: PathIndex, subject_type: SubjectType, key: str) -> list[str]:
    values = (subject.sealed[key] for subject in index.list_sealed(subject_type))
    return [value for value in values if value is not None]


def _build_summary(dates: Sequence[str] | Sequence[date], **fields: object) -> StageSummary:
    period = {"started_on": min(dates, default=None), "ended_on": max(dates, default=None)}
    return StageSummary.model_validate({**period, **fields})
