"""Saves, archives and commits drafts. Each operation can be repeated with the same result."""

from uuid import UUID

from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.errors import ConflictError
from goctom.core.notifications import Topic, notify_facilities
from goctom.facilities.access import require_role, require_writable
from goctom.models.ledger import EventAction
from goctom.models.record import Record, RecordStatus
from goctom.photos.attachments import retain_photos
from goctom.records.access import get_authored_record, lock_own_record, require_draft
from goctom.records.commands.locking import lock_record_with_sources
from goctom.records.commands.values import assign_values, flush_record, has_same_values
from goctom.records.draft_schemas import Draft
from goctom.records.errors import RecordErrorCode
from goctom.records.kinds.registry import RULES_BY_KIND
from goctom.records.replies import build_reply_fields, list_record_photos, load_record_reply
from goctom.records.schemas import RecordReply
from goctom.records.sealed_data import build_record_data
from goctom.records.seals import append_record_event
from goctom.records.storage.client_ids import require_unused_subject_id
from goctom.records.storage.listings import add_listing
from goctom.records.storage.repository import (
    load_records,
    lock_records,
)


def save_draft(session: Session, member: Member, record_id: UUID, draft: Draft) -> RecordReply:
    """Create or replace a draft.

    Unchanged content succeeds even after the commit, because a client that lost the commit's
    reply repeats its save first.
    """
    require_writable(member)
    rules_class = RULES_BY_KIND[draft.kind]
    require_role(member, rules_class.role)
    record = lock_own_record(session, member, record_id)

    if record is None:
        require_unused_subject_id(session, record_id)
        record = rules_class.model(
            id=record_id, facility_id=member.facility_id, status=RecordStatus.DRAFT, version=0
        )
        _write_draft(session, record, draft)
        add_listing(session, record, member.facility_id)
    elif record.kind != draft.kind:
        raise ConflictError(
            RecordErrorCode.KIND_CHANGED,
            f"kind of record {record_id} is {record.kind} and cannot become {draft.kind}",
            field="kind",
        )
    elif not _has_same_content(session, record, draft):
        require_draft(record)
        _write_draft(session, record, draft)
    return load_record_reply(session, record)


def archive_draft(session: Session, member: Member, record_id: UUID) -> RecordReply:
    require_writable(member)
    record = get_authored_record(session, member, record_id)
    lock_records(session, [record.id])
    if record.status is not RecordStatus.ARCHIVED:
        require_draft(record)
        record.status = RecordStatus.ARCHIVED
        notify_facilities(session, [member.facility_id], Topic.RECORDS)
    return load_record_reply(session, record)


def commit_draft(
    session: Session, member: Member, record_id: UUID, expected_version: int | None = None
) -> RecordReply:
    """Check every rule under lock and seal the draft. A sealed record is returned as it is."""
    rules = lock_record_with_sources(session, member, record_id)
    record = rules.record
    if expected_version not in (None, record.version):
        raise ConflictError(
            RecordErrorCode.DRAFT_CHANGED,
            f"Record {record.id} is at version {record.version}, expected {expected_version}",
        )
    if record.is_sealed:
        return load_record_reply(session, record)
    require_draft(record)

    with session.no_autoflush:
        rules.check_draft()
        rules.check_values()
        photos = list_record_photos(session, record)
        notify_facilities(session, [member.facility_id], Topic.RECORDS)
        record.status = RecordStatus.SEALED
        rules.prepare_commit()
    flush_record(rules)
    rules.update_source_statuses()

    event = append_record_event(
        session,
        member,
        record,
        EventAction.COMMIT,
        build_record_data(record),
        photos=[photo.sha256 for photo in photos],
    )
    return RecordReply(**build_reply_fields(record, photos, event))


def _write_draft(session: Session, record: Record, draft: Draft) -> None:
    with session.no_autoflush:
        assign_values(record, draft)
        # Loading the record as its own source would discard the assigned values.
        sources = load_records(session, set(record.source_ids) - {record.id})
        rules = RULES_BY_KIND[draft.kind](session, record, sources)
        rules.check_draft()
        rules.check_values()
    record.version += 1
    flush_record(rules)
    retain_photos(session, record.facility_id, record.id, draft.photo_ids)
    notify_facilities(session, [record.facility_id], Topic.RECORDS)


def _has_same_content(session: Session, record: Record, draft: Draft) -> bool:
    if not has_same_values(record, draft):
        return False
    if draft.photo_ids is None:
        return True
    return set(draft.photo_ids) == {photo.id for photo in list_record_photos(session, record)}
