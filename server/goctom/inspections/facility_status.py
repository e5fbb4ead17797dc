"""Sealed changes of a facility's status."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.core.errors import ConflictError, NotFoundError
from goctom.core.notifications import Topic, notify_facilities
from goctom.facilities.access import get_facility
from goctom.facilities.errors import FacilityErrorCode
from goctom.facilities.registration import notify_inspectors
from goctom.inspections.errors import InspectionErrorCode
from goctom.ledger.append import AppendedEvent, append_event
from goctom.ledger.profile import build_facility_profile
from goctom.models.facility import Facility, FacilityRole, FacilityStatus
from goctom.models.ledger import EventAction, EventType, SubjectType

OPERATOR_USER_ID = "operator"


def approve_agency(session: Session, code: str) -> Facility:
    """Grant inspector powers to the agency `code`, as the operator."""
    agency = _lock_agency(session, code)
    seal_approval(session, agency, agency_id=agency.id, actor_user_id=OPERATOR_USER_ID)
    return agency


def suspend_agency(session: Session, code: str) -> Facility:
    """Withdraw inspector powers from the agency `code`, as the operator."""
    agency = _lock_agency(session, code)
    seal_suspension(session, agency, agency_id=agency.id, actor_user_id=OPERATOR_USER_ID)
    return agency


def seal_approval(
    session: Session,
    facility: Facility,
    *,
    agency_id: UUID,
    actor_user_id: str,
    note: str | None = None,
) -> AppendedEvent:
    """Approve or reinstate the locked `facility`, and seal its public profile."""
    if facility.status == FacilityStatus.APPROVED:
        raise ConflictError(
            InspectionErrorCode.ALREADY_APPROVED, f"Facility {facility.code} is already approved"
        )
    _set_status(session, facility, FacilityStatus.APPROVED, reason=None)
    return append_event(
        session,
        event_type=EventType.INSPECTION,
        action=EventAction.APPROVE,
        subject_type=SubjectType.FACILITY,
        subject_id=facility.id,
        facility_id=agency_id,
        actor_user_id=actor_user_id,
        data={**build_facility_profile(facility), "note": note},
    )


def seal_suspension(
    session: Session,
    facility: Facility,
    *,
    agency_id: UUID,
    actor_user_id: str,
    note: str | None = None,
) -> AppendedEvent:
    """Make the locked `facility` read-only. Suspending a pending facility declines it."""
    if facility.status == FacilityStatus.SUSPENDED:
        raise ConflictError(
            InspectionErrorCode.ALREADY_SUSPENDED, f"Facility {facility.code} is already suspended"
        )
    _set_status(session, facility, FacilityStatus.SUSPENDED, reason=note)
    return append_event(
        session,
        event_type=EventType.INSPECTION,
        action=EventAction.SUSPEND,
        subject_type=SubjectType.FACILITY,
        subject_id=facility.id,
        facility_id=agency_id,
        actor_user_id=actor_user_id,
        data={"note": note},
    )


def _lock_agency(session: Session, code: str) -> Facility:
    agency_id = session.scalar(
        select(Facility.id).where(
            Facility.code == code.strip().upper(), Facility.role == FacilityRole.AGENCY
        )
    )
    if agency_id is None:
        raise NotFoundError(FacilityErrorCode.FACILITY_NOT_FOUND, f"No agency has the code {code}")
    return get_facility(session, agency_id, for_update=True)


def _set_status(
    session: Session, facility: Facility, status: FacilityStatus, *, reason: str | None
) -> None:
    facility.status = status
    facility.status_reason = reason
    notify_facilities(session, [facility.id], Topic.FACILITY)
    notify_inspectors(session)
