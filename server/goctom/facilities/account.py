"""The caller's own account, with its membership and facility."""

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from goctom.auth.caller import Caller
from goctom.auth.tokens import revoke_all_tokens
from goctom.core.calendar import get_current_time
from goctom.core.codes import generate_code
from goctom.core.notifications import Topic, notify_facilities
from goctom.facilities.access import get_facility
from goctom.facilities.agencies import notify_inspectors
from goctom.facilities.members import delete_membership
from goctom.facilities.registration import GENERATED_CODE_LENGTH
from goctom.facilities.schemas import AccountReply, AccountUpdate, FacilityReply, MembershipReply
from goctom.models.account import IdempotencyKey, SignInCode, User
from goctom.models.facility import Facility, FacilityRole, FacilityStatus, Invite, Membership
from goctom.models.pond import Pond


def get_account(session: Session, caller: Caller) -> AccountReply:
    user, membership, facility = session.execute(
        select(User, Membership, Facility)
        .outerjoin(Membership, Membership.user_id == User.id)
        .outerjoin(Facility, Facility.id == Membership.facility_id)
        .where(User.id == caller.user_id)
    ).one()
    return AccountReply(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        locale=user.locale,
        created_at=user.created_at,
        membership=MembershipReply.model_validate(membership) if membership else None,
        facility=FacilityReply.model_validate(facility) if facility else None,
    )


def update_account(session: Session, caller: Caller, changes: AccountUpdate) -> AccountReply:
    user = session.get_one(User, caller.user_id)
    user.display_name = changes.display_name or user.display_name
    user.locale = changes.locale or user.locale
    return get_account(session, caller)


def delete_account(session: Session, caller: Caller) -> None:
    """Erase the user's email and name. The random id stays, because ledger hashes cover it."""
    if caller.member is not None:
        facility = get_facility(session, caller.member.facility_id, for_update=True)
        _leave_facility(session, caller.user_id, facility)
    user = session.get_one(User, caller.user_id)
    session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    session.execute(delete(IdempotencyKey).where(IdempotencyKey.user_id == user.id))
    revoke_all_tokens(session, user.id)
    user.email = None
    user.display_name = ""


def _leave_facility(session: Session, user_id: str, facility: Facility) -> None:
    """Remove the membership. An owner is succeeded by the colleague who joined first."""
    if membership := session.get(Membership, user_id):
        delete_membership(session, membership)
    if facility.owner_user_id != user_id:
        return

    session.execute(delete(Invite).where(Invite.facility_id == facility.id))
    successor = session.scalar(
        select(Membership).filter_by(facility_id=facility.id).order_by(Membership.joined_at)
    )
    if successor is None:
        _close_facility(session, facility)
    else:
        successor.is_owner = True
        facility.owner_user_id = successor.user_id
        notify_facilities(session, [facility.id], Topic.FACILITY)


def _close_facility(session: Session, facility: Facility) -> None:
    """Remove a facility without members from search, leaving its sealed profile unchanged."""
    facility.closed_at = get_current_time()
    if facility.role == FacilityRole.FARM:
        # A farm's address and exact positions locate its owner's home.
        facility.address_text = None
        facility.lat, facility.lng = facility.public_lat, facility.public_lng
        session.execute(
            update(Pond)
            .where(Pond.facility_id == facility.id)
            .values(lat=facility.lat, lng=facility.lng)
        )
    if facility.status == FacilityStatus.PENDING:
        # The code was never sealed, so it can be registered again.
        facility.code = generate_code(GENERATED_CODE_LENGTH)
        notify_inspectors(session)
