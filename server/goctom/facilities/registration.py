"""Creates and edits a facility."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from goctom.auth.caller import Caller, Member
from goctom.core.codes import generate_code
from goctom.core.errors import ConflictError, FieldErrorCode, RuleError
from goctom.core.notifications import Topic, notify_facilities
from goctom.core.text import fold_text
from goctom.facilities.access import FacilityNotFoundError, get_facility, refuse_suspended
from goctom.facilities.agencies import notify_inspectors
from goctom.facilities.errors import FacilityErrorCode
from goctom.facilities.members import AlreadyMemberError, add_member
from goctom.facilities.schemas import FacilityRegistration, FacilityReply, FacilityUpdate
from goctom.facilities.seals import append_facility_event, build_facility_profile
from goctom.ledger.amendments import get_amendable_event, merge_changed_data
from goctom.models.facility import Facility, FacilityRole, FacilityStatus
from goctom.models.ledger import EventAction, EventType

GENERATED_CODE_LENGTH = 10


def register_facility(
    session: Session, caller: Caller, registration: FacilityRegistration
) -> FacilityReply:
    """Create a pending facility that `caller` owns."""
    if caller.member is not None:
        raise AlreadyMemberError
    facility = Facility(**registration.model_dump(), owner_user_id=caller.user_id)
    if facility.role == FacilityRole.AGENCY:
        facility.code = generate_code(GENERATED_CODE_LENGTH)
    update_search_columns(facility)
    _insert_facility(session, facility)
    add_member(session, caller.user_id, facility.id, is_owner=True)
    notify_inspectors(session)
    return FacilityReply.model_validate(facility)


def update_facility(
    session: Session, owner: Member, facility_id: UUID, update: FacilityUpdate
) -> FacilityReply:
    """Apply `update`, and seal a correction if it changes an approved facility's public profile."""
    if facility_id != owner.facility_id:
        raise FacilityNotFoundError(facility_id)
    facility = get_facility(session, facility_id, for_update=True)
    refuse_suspended(facility.status)
    changes = update.model_dump(exclude_none=True, exclude={"reason"})
    if facility.role == FacilityRole.AGENCY and changes.keys() - {"name"}:
        raise RuleError(FieldErrorCode.UNKNOWN_FIELD, "An agency has no district, address or pin")

    previous_profile = build_facility_profile(facility)
    for column, value in changes.items():
        setattr(facility, column, value)
    update_search_columns(facility)
    notify_facilities(session, [facility.id], Topic.FACILITY)
    is_sealed = facility.status == FacilityStatus.APPROVED
    if is_sealed and build_facility_profile(facility) != previous_profile:
        _seal_profile_correction(session, owner, facility, previous_profile, update.reason)
    return FacilityReply.model_validate(facility)


def update_search_columns(facility: Facility) -> None:
    facility.search_district = fold_text(facility.district or "")
    facility.search_text = fold_text(f"{facility.name} {facility.code} {facility.search_district}")


def _insert_facility(session: Session, facility: Facility) -> None:
    session.add(facility)
    try:
        session.flush()
    except IntegrityError as error:
        raise ConflictError(
            FacilityErrorCode.FACILITY_CODE_TAKEN,
            f"Facility code {facility.code} is already registered",
            field="code",
        ) from error


def _seal_profile_correction(
    session: Session,
    owner: Member,
    facility: Facility,
    previous_profile: dict[str, object],
    reason: str | None,
) -> None:
    if not reason:
        raise RuleError(
            FieldErrorCode.REQUIRED,
            "A reason is required to change an approved facility's name, district or public pin",
            field="reason",
        )
    previous_seal = get_amendable_event(
        session, facility.id, [EventAction.APPROVE, EventAction.CORRECT]
    )
    data = merge_changed_data(previous_seal, previous_profile, build_facility_profile(facility))
    data.pop("note", None)
    append_facility_event(
        session,
        owner,
        facility,
        EventAction.CORRECT,
        {**data, "reason": reason},
        event_type=EventType.CORRECTION,
        ref_event_id=UUID(previous_seal.stored.id),
    )
