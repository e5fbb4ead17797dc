"""Locks a record for a change by its author."""

from uuid import UUID

from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.errors import ConflictError, RuleError
from goctom.facilities.access import lock_approved_facility
from goctom.models.record import Record
from goctom.records.access import get_authored_record, require_sealed
from goctom.records.errors import RecordErrorCode
from goctom.records.kinds.base import RecordT
from goctom.records.kinds.registry import RULES_BY_KIND, AnyRules
from goctom.records.repository import lock_records


def lock_record_with_sources(session: Session, member: Member, record_id: UUID) -> AnyRules:
    """Lock the caller's facility, the record and all that its rules read; return those rules."""
    lock_approved_facility(session, member.facility_id)
    record = get_authored_record(session, member, record_id)
    rules_class = RULES_BY_KIND[record.kind]
    unlocked_version = record.version
    locked = lock_records(session, [record.id, *rules_class.list_lock_ids(session, record)])
    # A draft saved in between may link to other sources than the locked ones.
    require_version(record, unlocked_version)
    return rules_class(session, record, locked)


def lock_sealed_record(
    session: Session, member: Member, record_id: UUID, model: type[RecordT]
) -> RecordT:
    """Lock the caller's facility and its sealed record, which must be a `model`."""
    lock_approved_facility(session, member.facility_id)
    record = require_model(get_authored_record(session, member, record_id), model)
    lock_records(session, [record.id])
    require_sealed(record)
    return record


def require_model(record: Record, model: type[RecordT]) -> RecordT:
    if not isinstance(record, model):
        raise RuleError(
            RecordErrorCode.ACTION_NOT_AVAILABLE,
            f"This action applies to a {model.__tablename__}, not to a {record.kind}",
        )
    return record


def require_version(record: Record, expected_version: int) -> None:
    if record.version != expected_version:
        raise ConflictError(
            RecordErrorCode.DRAFT_CHANGED,
            f"Record {record.id} is at version {record.version}, expected {expected_version}",
        )
