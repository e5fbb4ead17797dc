"""What a facility's role and status allow."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.errors import ForbiddenError, NotFoundError, RuleError
from goctom.facilities.errors import FacilityErrorCode
from goctom.models.facility import Facility, FacilityRole, FacilityStatus

_LOCK_STATUS = (
    select(Facility.status).where(Facility.id == bindparam("id")).with_for_update(read=True)
)


class FacilityNotFoundError(NotFoundError):
    def __init__(self, facility_id: UUID) -> None:
        super().__init__(FacilityErrorCode.FACILITY_NOT_FOUND, f"Facility {facility_id} not found")


def get_facility(session: Session, facility_id: UUID, *, for_update: bool = False) -> Facility:
    statement = select(Facility).where(Facility.id == facility_id)
    if for_update:
        # FOR NO KEY UPDATE does not block other transactions' foreign key checks.
        statement = statement.with_for_update(key_share=True)
    facility = session.scalar(statement.execution_options(populate_existing=for_update))
    if facility is None:
        raise FacilityNotFoundError(facility_id)
    return facility


def lock_approved_facility(session: Session, facility_id: UUID) -> None:
    """Require the approved status, and block its suspension until the transaction ends."""
    status = session.connection().execute(_LOCK_STATUS, {"id": facility_id}).scalar_one()
    if status == FacilityStatus.PENDING:
        raise RuleError(FacilityErrorCode.FACILITY_NOT_APPROVED, "Facility not yet approved")
    refuse_suspended(status)


def require_writable(member: Member) -> None:
    """Allow unsealed writes, such as drafts, to pending and approved facilities."""
    refuse_suspended(member.status)


def refuse_suspended(status: FacilityStatus) -> None:
    if status == FacilityStatus.SUSPENDED:
        raise RuleError(FacilityErrorCode.FACILITY_SUSPENDED, "Facility is suspended and read-only")


def require_role(member: Member, *roles: FacilityRole) -> None:
    if member.role not in roles:
        raise ForbiddenError(
            FacilityErrorCode.WRONG_ROLE,
            f"This action requires the role {' or '.join(roles)}, not {member.role}",
        )
