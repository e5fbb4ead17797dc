"""The terminal output of `goctom audit`."""

import sys

import typer
from sqlalchemy.orm import Session

from goctom.audit.checkpoints import get_head
from goctom.audit.schemas import AuditFailure
from goctom.audit.service import AUDIT_PASSES, run_audit


def run_audit_command(session: Session) -> int:
    """Audit with a progress bar, print the result and return the exit status."""
    step_count = get_head(session).seq * len(AUDIT_PASSES)
    with typer.progressbar(length=step_count, label="Auditing", file=sys.stderr) as progress:
        report = run_audit(session, progress.update)

    for failure in report.failures:
        typer.echo(_format_failure(failure))
    typer.echo(
        f"Events: {report.event_count}, records: {report.record_count}, "
        f"photos: {report.photo_count}, failures: {report.failure_count}"
    )
    typer.echo(f"Head: {report.head.seq}:{report.head.hash}")
    return 1 if report.failure_count else 0


def _format_failure(failure: AuditFailure) -> str:
    details = failure.model_dump(exclude={"reason"}, exclude_none=True)
    return " ".join([failure.reason, *(f"{name}={value}" for name, value in details.items())])
