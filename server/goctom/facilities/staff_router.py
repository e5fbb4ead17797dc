from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from goctom.auth.dependencies import ClientAddress, CurrentCaller, CurrentMember, CurrentOwner
from goctom.core.dependencies import DatabaseSession, PageQuery
from goctom.core.fields import Text
from goctom.core.pagination import Page
from goctom.facilities import invites, members
from goctom.facilities.schemas import InviteReply, MemberReply, MembershipReply

router = APIRouter()

# As typed: the code may contain spaces and hyphens.
InviteCode = Annotated[str, Text(max_length=64)]


@router.get("/members")
def list_members(
    session: DatabaseSession, member: CurrentMember, page: PageQuery
) -> Page[MemberReply]:
    return members.list_members(session, member, page)


@router.delete("/members/{user_id}", status_code=204)
def remove_member(user_id: UUID, session: DatabaseSession, member: CurrentMember) -> None:
    """The owner removes a colleague, or a colleague leaves."""
    members.remove_member(session, member, str(user_id))


@router.post("/invites")
def create_invite(session: DatabaseSession, owner: CurrentOwner) -> InviteReply:
    return invites.create_invite(session, owner)


@router.get("/invites")
def list_invites(
    session: DatabaseSession, owner: CurrentOwner, page: PageQuery
) -> Page[InviteReply]:
    """List the invites that are neither used nor expired."""
    return invites.list_open_invites(session, owner, page)


@router.delete("/invites/{code}", status_code=204)
def revoke_invite(code: InviteCode, session: DatabaseSession, owner: CurrentOwner) -> None:
    invites.revoke_invite(session, owner, code)


@router.post("/invites/{code}/use")
def use_invite(
    code: InviteCode, session: DatabaseSession, caller: CurrentCaller, address: ClientAddress
) -> MembershipReply:
    invites.record_invite_attempt(session, caller, address)
    session.commit()  # The attempt stays counted when the code is refused.
    return invites.use_invite(session, caller, code)
