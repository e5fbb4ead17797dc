"""The identity behind a request, as services receive it."""

from dataclasses import dataclass
from uuid import UUID

from goctom.models.facility import FacilityRole, FacilityStatus


@dataclass(frozen=True)
class Actor:
    """The user and the facility that a ledger event is attributed to."""

    user_id: str
    facility_id: UUID


@dataclass(frozen=True)
class Member(Actor):
    """A user acting for a facility. `role` and `status` are the facility's."""

    role: FacilityRole
    status: FacilityStatus
    is_owner: bool

    @property
    def is_inspector(self) -> bool:
        return self.role == FacilityRole.AGENCY and self.status == FacilityStatus.APPROVED


@dataclass(frozen=True)
class Caller:
    """A signed-in user. `member` is None until the user creates or joins a facility."""

    user_id: str
    session_id: UUID
    member: Member | None
