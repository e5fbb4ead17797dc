"""Audits the whole ledger and stores the result."""

from collections.abc import Callable

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.audit.chain import audit_chain
from goctom.audit.checkpoints import get_head
from goctom.audit.findings import Findings
from goctom.audit.records import audit_records
from goctom.audit.schemas import AuditReport, LatestAudit
from goctom.core.calendar import get_current_time
from goctom.facilities.agencies import notify_inspectors
from goctom.models.audit import AuditRun

AUDIT_PASSES = (audit_chain, audit_records)

logger = structlog.get_logger()


def run_audit(
    session: Session, report_progress: Callable[[int], None] = lambda event_count: None
) -> AuditReport:
    """Verify one snapshot of the database, and add the report to `session`.

    Writers are not blocked. Each pass calls `report_progress` with the event count of each batch.
    """
    started_at = get_current_time()
    findings = Findings()
    snapshot_engine = session.get_bind().execution_options(isolation_level="REPEATABLE READ")
    with Session(snapshot_engine, info=session.info) as snapshot:
        head = get_head(snapshot)
        for run_pass in AUDIT_PASSES:
            run_pass(snapshot, findings, report_progress)

    report = AuditReport(
        **vars(findings), head=head, started_at=started_at, finished_at=get_current_time()
    )
    session.add(AuditRun(started_at=started_at, report=report.model_dump(mode="json")))
    notify_inspectors(session)
    return report


def run_scheduled_audit(session: Session) -> None:
    report = run_audit(session)
    if report.failure_count:
        logger.error("audit_failed", head_seq=report.head.seq, failure_count=report.failure_count)
    else:
        logger.info("audit_passed", head_seq=report.head.seq, head_hash=report.head.hash)


def get_latest_audit(session: Session) -> LatestAudit:
    report = session.scalar(select(AuditRun.report).order_by(AuditRun.started_at.desc()).limit(1))
    return LatestAudit.model_validate({"run": report})
