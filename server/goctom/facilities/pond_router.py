from uuid import UUID

from fastapi import APIRouter

from goctom.auth.dependencies import CurrentMember
from goctom.core.dependencies import DatabaseSession, PageQuery
from goctom.core.pagination import Page
from goctom.facilities import ponds
from goctom.facilities.schemas import PondReply, PondRequest

router = APIRouter()


@router.get("/ponds")
def list_ponds(session: DatabaseSession, member: CurrentMember, page: PageQuery) -> Page[PondReply]:
    return ponds.list_ponds(session, member, page)


@router.put("/ponds/{pond_id}")
def save_pond(
    pond_id: UUID, body: PondRequest, session: DatabaseSession, member: CurrentMember
) -> PondReply:
    """Create or replace a pond. The client generates the id."""
    return ponds.save_pond(session, member, pond_id, body)
