"""A farm's ponds. They stay editable: each stocking seals its own copy of the pond's values."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.errors import NotFoundError
from goctom.core.notifications import Topic, notify_facilities
from goctom.core.pagination import Page, PageRequest, fetch_page
from goctom.facilities.access import require_role, require_writable
from goctom.facilities.errors import FacilityErrorCode
from goctom.facilities.schemas import PondReply, PondRequest
from goctom.models.facility import FacilityRole
from goctom.models.pond import Pond


def save_pond(session: Session, member: Member, pond_id: UUID, request: PondRequest) -> PondReply:
    """Create or replace the pond, unless `pond_id` belongs to another farm."""
    require_role(member, FacilityRole.FARM)
    require_writable(member)
    values = request.model_dump()
    pond = session.scalar(
        insert(Pond)
        .values(id=pond_id, facility_id=member.facility_id, **values)
        .on_conflict_do_update(
            index_elements=[Pond.id], set_=values, where=Pond.facility_id == member.facility_id
        )
        .returning(Pond)
    )
    if pond is None:
        raise NotFoundError(FacilityErrorCode.POND_NOT_FOUND, f"Pond {pond_id} not found")
    notify_facilities(session, [member.facility_id], Topic.PONDS)
    return PondReply.model_validate(pond)


def list_ponds(session: Session, member: Member, page: PageRequest) -> Page[PondReply]:
    rows, next_cursor = fetch_page(
        session,
        select(Pond).where(Pond.facility_id == member.facility_id),
        page,
        order_by=(Pond.name, Pond.id),
        descending=False,
    )
    items = [PondReply.model_validate(pond) for (pond,) in rows]
    return Page(items=items, next_cursor=next_cursor)
