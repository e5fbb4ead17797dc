"""The running totals of an audit, in bounded memory."""

from dataclasses import dataclass, field

from goctom.audit.schemas import AuditFailure, AuditFailureReason
from goctom.ledger.verifier import StoredEvent
from goctom.records.verification.schemas import FailureReason
from goctom.records.verification.subject import parse_subject_type

MAX_LISTED_FAILURES = 200


@dataclass
class Findings:
    event_count: int = 0
    record_count: int = 0
    photo_count: int = 0
    failure_count: int = 0
    failures: list[AuditFailure] = field(default_factory=list)

    def add_failure(self, failure: AuditFailure) -> None:
        self.failure_count += 1
        if len(self.failures) < MAX_LISTED_FAILURES:
            self.failures.append(failure)

    def add_event_failure(
        self, reason: FailureReason | AuditFailureReason, event: StoredEvent
    ) -> None:
        self.add_failure(
            AuditFailure(
                reason=reason,
                event_seq=event.seq,
                event_id=event.id,
                subject_type=parse_subject_type(event.subject_type),
                subject_id=event.subject_id,
            )
        )
