"""Sealed changes of a facility's status."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.auth.caller import Actor
from goctom.core.codes import normalize_code
from goctom.core.errors import ConflictError, NotFoundError
from goctom.core.notifications import Topic, notify_facilities
from goctom.facilities.access import get_facility
from goctom.facilities.agencies import notify_inspectors
from goctom.facilities.errors import FacilityErrorCode
from goctom.facilities.seals import append_facility_event, build_facility_profile
from goctom.inspections.errors import InspectionErrorCode
from goctom.ledger.append import AppendedEvent
from goctom.models.facility import Facility, FacilityRole, FacilityStatus
from goctom.models.ledger import EventAction

OPERATOR_USER_ID = "operator"


def approve_agency(session: Session, code: str) -> Facility:
    """Grant inspector powers to the agency `code`, as the operator."""
    agency = _lock_agency(session, code)
    seal_approval(session, Actor(OPERATOR_USER_ID, agency.id), agency)
    return agency


def suspend_agency(session: Session, code: str) -> Facility:
    """Withdraw inspector powers from the agency `code`, as the operator."""
    agency = _lock_agency(session, code)
    seal_suspension(session, Actor(OPERATOR_USER_ID, agency.id), agency)
    return agency


def seal_approval(
    session: Session, actor: Actor, facility: Facility, note: str | None = None
) -> AppendedEvent:
    """Approve or reinstate the locked `facility`, and seal its public profile."""
    if facility.status == FacilityStatus.APPROVED:
        raise ConflictError(
            InspectionErrorCode.ALREADY_APPROVED, f"Facility {facility.code} is already approved"
        )
    _set_status(session, facility, FacilityStatus.APPROVED, reason=None)
    data = {**build_facility_profile(facility), "note": note}
    return append_facility_event(session, actor, facility, EventAction.APPROVE, data)


def seal_suspension(
    session: Session, actor: Actor, facility: Facility, note: str | None = None
) -> AppendedEvent:
    """Make the locked `facility` read-only. Suspending a pending facility declines it."""
    if facility.status == FacilityStatus.SUSPENDED:
        raise ConflictError(
            InspectionErrorCode.ALREADY_SUSPENDED, f"Facility {facility.code} is already suspended"
        )
    _set_status(session, facility, FacilityStatus.SUSPENDED, reason=note)
    return append_facility_event(session, actor, facility, EventAction.SUSPEND, {"note": note})


def _lock_agency(session: Session, code: str) -> Facility:
    agency_id = session.scalar(
        select(Facility.id).where(
            Facility.code == normalize_code(code), Facility.role == FacilityRole.AGENCY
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
