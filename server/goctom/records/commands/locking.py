"""Locks a record for a change by its author."""

from uuid import UUID

from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.errors import ConflictError
from goctom.facilities.access import lock_approved_facility
from goctom.models.record import RecordT
from goctom.records.access import get_authored_record, require_author, require_model, require_sealed
from goctom.records.errors import RecordErrorCode
from goctom.records.kinds.registry import RULES_BY_KIND, AnyRules
from goctom.records.storage.repository import RecordNotFoundError, lock_dependencies, lock_records


def lock_record_with_sources(session: Session, member: Member, record_id: UUID) -> AnyRules:
    """Lock the caller's facility, the record and all that its rules read; return those rules."""
    lock_approved_facility(session, member.facility_id)
    locked = lock_dependencies(session, record_id)
    if record_id not in locked:
        raise RecordNotFoundError(record_id)
    record = locked[record_id]
    require_author(session, member, record)
    if not locked.keys() >= set(record.source_ids):
        raise ConflictError(
            RecordErrorCode.DRAFT_CHANGED,
            f"The sources of record {record_id} changed while this request waited for its locks",
        )
    return RULES_BY_KIND[record.kind](session, record, locked)


def lock_sealed_record(
    session: Session, member: Member, record_id: UUID, model: type[RecordT]
) -> RecordT:
    """Lock the caller's facility and its sealed record, which must be a `model`."""
    lock_approved_facility(session, member.facility_id)
    record = require_model(get_authored_record(session, member, record_id), model)
    lock_records(session, [record.id])
    require_sealed(record)
    return record
