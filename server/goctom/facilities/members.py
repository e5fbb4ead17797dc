"""A facility's staff."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.auth.errors import AuthErrorCode
from goctom.core.errors import ConflictError, ForbiddenError, NotFoundError, RuleError
from goctom.core.notifications import Topic, notify_access_change, notify_facilities
from goctom.core.pagination import Page, PageRequest, fetch_page
from goctom.facilities.access import get_facility
from goctom.facilities.errors import FacilityErrorCode
from goctom.facilities.schemas import MemberReply, MembershipReply
from goctom.models.account import User
from goctom.models.facility import Membership


class AlreadyMemberError(ConflictError):
    def __init__(self) -> None:
        super().__init__(FacilityErrorCode.ALREADY_MEMBER, "You already belong to a facility")


def add_member(
    session: Session, user_id: str, facility_id: UUID, *, is_owner: bool
) -> MembershipReply:
    membership = session.scalar(
        insert(Membership)
        .values(user_id=user_id, facility_id=facility_id, is_owner=is_owner)
        .on_conflict_do_nothing()
        .returning(Membership)
    )
    if membership is None:
        raise AlreadyMemberError
    notify_facilities(session, [facility_id], Topic.MEMBERS)
    return MembershipReply.model_validate(membership)


def list_members(session: Session, member: Member, page: PageRequest) -> Page[MemberReply]:
    columns = (User.display_name, User.email, Membership.is_owner, Membership.joined_at)
    rows, next_cursor = fetch_page(
        session,
        select(Membership.user_id, *columns)
        .join_from(Membership, User)
        .where(Membership.facility_id == member.facility_id),
        page,
        order_by=(Membership.joined_at, Membership.user_id),
        descending=False,
    )
    return Page(items=[MemberReply.model_validate(row) for row in rows], next_cursor=next_cursor)


def remove_member(session: Session, member: Member, user_id: str) -> None:
    """Let the owner remove a colleague, or a colleague leave."""
    if not member.is_owner and user_id != member.user_id:
        raise ForbiddenError(AuthErrorCode.OWNER_REQUIRED, "Only the owner may remove a colleague")
    # The lock keeps ownership from passing to `user_id` during the removal.
    get_facility(session, member.facility_id, for_update=True)
    membership = session.get(Membership, user_id)
    if membership is None or membership.facility_id != member.facility_id:
        raise NotFoundError(FacilityErrorCode.MEMBER_NOT_FOUND, f"Member {user_id} not found")
    if membership.is_owner:
        raise RuleError(FacilityErrorCode.OWNER_CANNOT_LEAVE, "The owner cannot leave the facility")
    delete_membership(session, membership)


def delete_membership(session: Session, membership: Membership) -> None:
    session.delete(membership)
    notify_access_change(session, membership.user_id)
    notify_facilities(session, [membership.facility_id], Topic.MEMBERS)
