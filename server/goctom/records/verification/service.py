"""Verification of one record, and of a product's whole path."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from goctom.core.sql import match_any
from goctom.models.ledger import SubjectType
from goctom.records.storage.tables import HANDOVER
from goctom.records.verification.checks import sort_failures, verify_subject
from goctom.records.verification.loading import (
    load_events_and_attachments,
    load_sealed_child_ids,
    load_subjects,
    load_subjects_by_id,
)
from goctom.records.verification.path import ProductPath, list_seqs, load_product_path
from goctom.records.verification.rows import select_rows
from goctom.records.verification.schemas import Badge, FailureReason, VerificationFailure, get_badge

_SELECT_RECORD_HANDOVERS = select_rows(SubjectType.HANDOVER, match_any(HANDOVER.c.subject_id))


@dataclass(frozen=True)
class RecordVerification:
    badge: Badge
    failures: list[VerificationFailure]


def verify_record(
    session: Session, subject_type: SubjectType, subject_id: UUID
) -> RecordVerification:
    """Verify a record and its handovers. `session` must read from one snapshot."""
    ids = [str(subject_id)]
    [record] = load_subjects_by_id(session, subject_type, ids)
    handovers = load_subjects(session, SubjectType.HANDOVER, _SELECT_RECORD_HANDOVERS, ids=ids)
    sealed_ids = load_sealed_child_ids(session, ids)[SubjectType.HANDOVER]
    if unlinked_ids := sealed_ids - {handover.id for handover in handovers}:
        handovers += load_subjects_by_id(session, SubjectType.HANDOVER, unlinked_ids)
    load_events_and_attachments(session, [record, *handovers])
    # A reader of the record need not be a party to each handover, so their values are left out.
    handover_failures = [
        failure.model_copy(update={"differences": []})
        for handover in handovers
        for failure in verify_subject(handover)
    ]
    failures = sort_failures(verify_subject(record) + handover_failures)
    return RecordVerification(get_badge(bool(failures)), failures)


def verify_path(path: ProductPath) -> list[VerificationFailure]:
    failures = [
        VerificationFailure(reason=FailureReason.EVENT_MISSING, event_seq=seq, differences=[])
        for seq in path.missing_seqs
    ]
    for subject in path.subjects.values():
        failures += verify_subject(subject)
    return sort_failures(failures)


def list_path_seqs(session: Session, product_lot_id: UUID) -> list[int]:
    """Return the `seq` of every event on the product's path, for its release to seal."""
    path = load_product_path(session, str(product_lot_id))
    return sorted(list_seqs(path.subjects.values()))
