"""The audit's first pass: every event, and every link between events."""

from collections.abc import Callable

from sqlalchemy.orm import Session

from goctom.audit.findings import Findings
from goctom.audit.schemas import AuditFailure, AuditFailureReason
from goctom.ledger.hashing import GENESIS_HASH
from goctom.ledger.key import get_ledger_key
from goctom.ledger.queries import list_event_batch
from goctom.ledger.verifier import verify_event
from goctom.records.verification.schemas import FailureReason


def audit_chain(
    session: Session, findings: Findings, report_progress: Callable[[int], None]
) -> None:
    ledger_key = get_ledger_key(session)
    previous_seq, previous_hash = 0, GENESIS_HASH
    events = list_event_batch(session, after_seq=None)
    while events:
        for event in events:
            if event.seq > previous_seq + 1:
                findings.add_failure(
                    AuditFailure(reason=FailureReason.EVENT_MISSING, event_seq=previous_seq + 1)
                )
            elif event.prev_hash != previous_hash:
                findings.add_event_failure(AuditFailureReason.LINK_BROKEN, event)
            if verify_event(event, ledger_key) is None:
                findings.add_event_failure(FailureReason.EVENT_ALTERED, event)
            previous_seq, previous_hash = event.seq, event.hash
        findings.event_count += len(events)
        report_progress(len(events))
        events = list_event_batch(session, after_seq=previous_seq)
