"""The approved agencies, whose members are the inspectors."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.core.notifications import Topic, notify_facilities
from goctom.models.facility import Facility, FacilityRole, FacilityStatus

SELECT_APPROVED_AGENCY_IDS = select(Facility.id).where(
    Facility.role == FacilityRole.AGENCY, Facility.status == FacilityStatus.APPROVED
)


def notify_inspectors(session: Session) -> None:
    """Tell every inspector that a facility's status or the audit result has changed."""
    notify_facilities(session, session.scalars(SELECT_APPROVED_AGENCY_IDS), Topic.INSPECTIONS)
