"""The public trace of a product. The API and the public page share it."""

from uuid import UUID

from sqlalchemy.orm import Session

from goctom.core.database import get_settings
from goctom.core.pagination import Page, PageRequest
from goctom.core.urls import build_trace_url
from goctom.records.verification.schemas import get_badge
from goctom.records.verification.service import verify_path
from goctom.trace.codes import parse_trace_code
from goctom.trace.events import build_event_page
from goctom.trace.failures import build_trace_failure
from goctom.trace.farming import compute_mangrove_cover, list_certificate_schemes
from goctom.trace.lookup import load_released_path
from goctom.trace.path_index import PathIndex
from goctom.trace.product import build_product, find_recall
from goctom.trace.schemas import Stage, Trace, TraceEvent
from goctom.trace.sites import list_legs, list_sites
from goctom.trace.stages import build_stages

MAX_LISTED_FAILURES = 50


def trace_product(session: Session, code: str) -> Trace:
    """Verify the whole path of the released product `code`, and summarize it by stage."""
    trace_code = parse_trace_code(code)
    path = load_released_path(session, trace_code)
    index = PathIndex(path)
    failures = [build_trace_failure(index, failure) for failure in verify_path(path)]
    sites = list_sites(index, failures)
    stages = build_stages(index, sites, failures)
    return Trace(
        badge=get_badge(bool(failures)),
        failing_event_id=next((failure.event_id for failure in failures if failure.event_id), None),
        failure_count=len(failures),
        failures=failures[:MAX_LISTED_FAILURES],
        event_count=sum(stage.event_count for stage in stages),
        share_url=build_trace_url(get_settings(session), trace_code),
        product=build_product(index, trace_code),
        recall=find_recall(index),
        # These are claims about every source, and a mismatch may hide one.
        certificate_schemes=[] if failures else list_certificate_schemes(index),
        mangrove_cover=None if failures else compute_mangrove_cover(index),
        stages=stages,
        sites=sites,
        legs=list_legs(index, sites),
    )


def list_trace_events(
    session: Session, code: str, stage: Stage | None, facility_id: UUID | None, page: PageRequest
) -> Page[TraceEvent]:
    index = PathIndex(load_released_path(session, parse_trace_code(code)))
    return build_event_page(index, stage, facility_id, page)
