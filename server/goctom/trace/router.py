from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from goctom.auth.dependencies import OptionalMember
from goctom.core.dependencies import DatabaseSession, PageQuery
from goctom.core.pagination import Page
from goctom.trace import facility_products, service
from goctom.trace.page.router import router as page_router
from goctom.trace.schemas import FacilityProduct, Stage, Trace, TraceEvent

router = APIRouter(tags=["trace"])
router.include_router(page_router)


# `code` may be a QR code's whole URL, slashes included, so the longer route comes first.
@router.get("/trace/{code:path}/events")
def list_trace_events(
    code: str,
    session: DatabaseSession,
    page: PageQuery,
    stage: Stage | None = None,
    facility_id: Annotated[UUID | None, Query(alias="facilityId")] = None,
) -> Page[TraceEvent]:
    return service.list_trace_events(session, code, stage, facility_id, page)


@router.get("/trace/{code:path}")
def get_trace(code: str, session: DatabaseSession) -> Trace:
    return service.trace_product(session, code)


@router.get("/facilities/{facility_id}/products")
def list_facility_products(
    facility_id: UUID, session: DatabaseSession, viewer: OptionalMember
) -> Page[FacilityProduct]:
    return facility_products.list_facility_products(session, viewer, facility_id)
