"""The audit's second pass: every row and photo file against its events."""

import hashlib
from collections.abc import Callable, Iterator
from pathlib import Path

from sqlalchemy import select, union
from sqlalchemy.orm import Session

from goctom.audit.findings import Findings
from goctom.audit.schemas import AuditFailure, AuditFailureReason
from goctom.core.database import get_settings
from goctom.ledger.columns import format_column
from goctom.ledger.verifier import IntactEvent
from goctom.models.ledger import LedgerEvent
from goctom.photos.storage import get_photo_path
from goctom.records.verification.checks import is_draft, verify_subject
from goctom.records.verification.loading import load_events_and_attachments, load_subjects_by_id
from goctom.records.verification.rows import SUBJECT_TABLES
from goctom.records.verification.subject import Subject

SUBJECT_BATCH_SIZE = 500


def audit_records(
    session: Session, findings: Findings, report_progress: Callable[[int], None]
) -> None:
    photo_directory = get_settings(session).photo_directory
    for subject_type in SUBJECT_TABLES:
        for ids in _stream_subject_ids(session, subject_type):
            subjects = load_subjects_by_id(session, subject_type, ids)
            load_events_and_attachments(session, subjects)
            for subject in subjects:
                _audit_subject(subject, photo_directory, findings)
            report_progress(sum(len(item.events) + len(item.altered_events) for item in subjects))


def _stream_subject_ids(session: Session, subject_type: str) -> Iterator[list[str]]:
    """Yield batches of the ids in the table or in the ledger, since either may lack one."""
    ids = union(
        select(SUBJECT_TABLES[subject_type].c.id),
        select(LedgerEvent.subject_id).where(LedgerEvent.subject_type == subject_type),
    ).subquery()
    statement = select(format_column(ids.c.id)).order_by(ids.c.id)
    with session.execute(statement.execution_options(yield_per=SUBJECT_BATCH_SIZE)) as result:
        yield from map(list, result.scalars().partitions())


def _audit_subject(subject: Subject, photo_directory: Path, findings: Findings) -> None:
    if is_draft(subject):
        return
    findings.record_count += 1
    # The first pass has already reported each altered event.
    if not subject.altered_events:
        for failure in verify_subject(subject):
            findings.add_failure(AuditFailure.model_validate(failure))
    if subject.latest_snapshot:
        _audit_photos(subject.latest_snapshot, photo_directory, findings)


def _audit_photos(event: IntactEvent, photo_directory: Path, findings: Findings) -> None:
    for sealed_hash in event.photos:
        findings.photo_count += 1
        try:
            content = get_photo_path(photo_directory, sealed_hash).read_bytes()
        except OSError:
            findings.add_event_failure(AuditFailureReason.PHOTO_MISSING, event.stored)
            continue
        if hashlib.sha256(content).hexdigest() != sealed_hash:
            findings.add_event_failure(AuditFailureReason.PHOTO_ALTERED, event.stored)
