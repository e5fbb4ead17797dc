"""Single-use codes with which staff join a facility."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.auth.caller import Caller, Member
from goctom.auth.rate_limits import RateLimit, increment_attempt_count
from goctom.core.calendar import get_current_time
from goctom.core.codes import generate_code, normalize_code
from goctom.core.errors import NotFoundError, RuleError
from goctom.core.limits import INVITE_CODE_LENGTH
from goctom.core.pagination import Page, PageRequest, fetch_page
from goctom.facilities.access import get_facility, refuse_suspended, require_writable
from goctom.facilities.errors import FacilityErrorCode
from goctom.facilities.members import add_member
from goctom.facilities.schemas import InviteReply, MembershipReply
from goctom.models.facility import Invite

INVITE_LIFETIME = timedelta(days=7)
HOURLY_ATTEMPTS_PER_USER = 10
HOURLY_ATTEMPTS_PER_ADDRESS = 300


class InviteNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__(FacilityErrorCode.INVITE_NOT_FOUND, "No such invite code", field="code")


def create_invite(session: Session, owner: Member) -> InviteReply:
    require_writable(owner)
    invite = Invite(
        code=generate_code(INVITE_CODE_LENGTH),
        facility_id=owner.facility_id,
        expires_at=get_current_time() + INVITE_LIFETIME,
    )
    session.add(invite)
    return InviteReply.model_validate(invite)


def list_open_invites(session: Session, owner: Member, page: PageRequest) -> Page[InviteReply]:
    statement = select(Invite.code, Invite.expires_at).where(
        Invite.facility_id == owner.facility_id,
        Invite.used_by.is_(None),
        Invite.expires_at > get_current_time(),
    )
    rows, next_cursor = fetch_page(
        session, statement, page, order_by=(Invite.expires_at, Invite.code)
    )
    return Page(items=[InviteReply.model_validate(row) for row in rows], next_cursor=next_cursor)


def revoke_invite(session: Session, owner: Member, code: str) -> None:
    invite = _lock_invite(session, code)
    if invite.facility_id != owner.facility_id:
        raise InviteNotFoundError
    _refuse_used(invite)
    session.delete(invite)


def record_invite_attempt(session: Session, caller: Caller, address: str) -> None:
    increment_attempt_count(
        session, RateLimit("invite_by_address", address, HOURLY_ATTEMPTS_PER_ADDRESS)
    )
    increment_attempt_count(
        session, RateLimit("invite_by_user", caller.user_id, HOURLY_ATTEMPTS_PER_USER)
    )


def use_invite(session: Session, caller: Caller, code: str) -> MembershipReply:
    invite = _lock_invite(session, code)
    _refuse_used(invite)
    if invite.expires_at <= get_current_time():
        raise RuleError(
            FacilityErrorCode.INVITE_EXPIRED, "This invite code has expired", field="code"
        )
    refuse_suspended(get_facility(session, invite.facility_id).status)
    invite.used_by = caller.user_id
    return add_member(session, caller.user_id, invite.facility_id, is_owner=False)


def _lock_invite(session: Session, code: str) -> Invite:
    invite = session.get(Invite, normalize_code(code), with_for_update=True)
    if invite is None:
        raise InviteNotFoundError
    return invite


def _refuse_used(invite: Invite) -> None:
    if invite.used_by is not None:
        raise RuleError(
            FacilityErrorCode.INVITE_USED, "This invite code has already been used", field="code"
        )
