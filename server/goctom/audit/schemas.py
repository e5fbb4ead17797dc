from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from goctom.core.schemas import ApiModel
from goctom.models.ledger import SubjectType
from goctom.records.verification.schemas import FailureReason


class AuditFailureReason(StrEnum):
    """What only a whole-ledger audit can find."""

    LINK_BROKEN = auto()
    PHOTO_ALTERED = auto()
    PHOTO_MISSING = auto()


class AuditFailure(ApiModel):
    """For a gap in the chain, `eventSeq` is the first missing value."""

    reason: FailureReason | AuditFailureReason
    event_seq: int | None
    event_id: UUID | None = None
    subject_type: SubjectType | None = None
    subject_id: UUID | None = None


class Checkpoint(ApiModel):
    """The head of an empty ledger is `seq` 0 with 64 zeros."""

    seq: int
    hash: str


class AuditReport(ApiModel):
    """`failures` holds the first of `failureCount` failures."""

    started_at: datetime
    finished_at: datetime
    event_count: int
    record_count: int
    photo_count: int
    failure_count: int
    head: Checkpoint
    failures: list[AuditFailure]


class LatestAudit(ApiModel):
    run: AuditReport | None


class CheckpointStatus(StrEnum):
    MATCHES = auto()
    DIFFERS = auto()
    MISSING = auto()


class CheckpointCheck(ApiModel):
    status: CheckpointStatus
    head: Checkpoint
