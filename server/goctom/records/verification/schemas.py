from enum import StrEnum, auto
from uuid import UUID

from goctom.core.schemas import ApiModel
from goctom.models.ledger import SubjectType


class Badge(StrEnum):
    VERIFIED = auto()
    MISMATCH = auto()


class FailureReason(StrEnum):
    """Causes come before the consequences that they can have on other records."""

    EVENT_ALTERED = auto()
    RECORD_ALTERED = auto()
    RECORD_MISSING = auto()
    EVENT_MISSING = auto()
    RECORD_UNSEALED = auto()
    STATE_ALTERED = auto()


class FieldDifference(ApiModel):
    """Values are in their sealed text form, such as "18.500" or "2027-01-08"."""

    field: str
    sealed: str | None
    stored: str | None


class VerificationFailure(ApiModel):
    reason: FailureReason
    subject_type: SubjectType | None = None
    subject_id: UUID | None = None
    event_id: UUID | None = None
    event_seq: int | None
    differences: list[FieldDifference]


def get_badge(has_failures: bool) -> Badge:
    return Badge.MISMATCH if has_failures else Badge.VERIFIED
