from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from goctom.auth.dependencies import CurrentCaller, CurrentOwner, Idempotency, OptionalMember
from goctom.core.dependencies import DatabaseSession, PageQuery
from goctom.core.fields import SearchText
from goctom.core.pagination import Page
from goctom.facilities import account_router, pond_router, registration, search, staff_router
from goctom.facilities.schemas import (
    FacilityPins,
    FacilityRegistration,
    FacilityReply,
    FacilityUpdate,
)
from goctom.models.facility import FacilityRole, FacilityStatus

router = APIRouter(tags=["facilities"])
router.include_router(account_router.router)
router.include_router(staff_router.router)
router.include_router(pond_router.router)


async def get_facility_filter(
    role: Annotated[list[FacilityRole], Query(default_factory=list)],
    q: SearchText = "",
    district: SearchText = "",
    status: FacilityStatus | None = None,
) -> search.FacilityFilter:
    return search.FacilityFilter(query=q, roles=role, district=district, status=status)


FilterQuery = Annotated[search.FacilityFilter, Depends(get_facility_filter)]


@router.post("/facilities")
def register_facility(
    body: FacilityRegistration, session: DatabaseSession, caller: CurrentCaller
) -> FacilityReply:
    """Create a pending facility that the caller owns. An agency's code is generated."""
    return registration.register_facility(session, caller, body)


@router.get("/facilities")
def search_facilities(
    session: DatabaseSession, viewer: OptionalMember, facility_filter: FilterQuery, page: PageQuery
) -> Page[FacilityReply]:
    """Public. Each word of `q` must occur in the name, code or district.

    Only inspectors get facilities that are not approved. Agencies need `role=agency`.
    """
    return search.search_facilities(session, viewer, facility_filter, page)


@router.get("/facilities/pins")
def list_facility_pins(
    session: DatabaseSession, viewer: OptionalMember, facility_filter: FilterQuery
) -> FacilityPins:
    """Public. The map pin of every facility that the same search finds, unpaged."""
    return search.list_pins(session, viewer, facility_filter)


@router.get("/facilities/{facility_id}")
def get_facility(
    facility_id: UUID, session: DatabaseSession, viewer: OptionalMember
) -> FacilityReply:
    """Public once the facility has been approved."""
    return search.get_visible_facility(session, viewer, facility_id)


@router.patch("/facilities/{facility_id}")
def update_facility(
    facility_id: UUID,
    body: FacilityUpdate,
    session: DatabaseSession,
    owner: CurrentOwner,
    idempotency: Idempotency,
) -> FacilityReply:
    """Edit the caller's facility. A change to an approved public profile seals a correction."""
    return idempotency.run_once(
        FacilityReply, lambda: registration.update_facility(session, owner, facility_id, body)
    )
