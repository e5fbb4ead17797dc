"""Who may read and change a record. A record that the caller may not read is reported absent."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.errors import CommonErrorCode, ConflictError, ForbiddenError, RuleError
from goctom.models.handover import EFFECTIVE_STATUSES, Handover
from goctom.models.pond_log import PondLog
from goctom.models.record import Record, RecordStatus, RecordT
from goctom.models.trip import Trip
from goctom.records.errors import RecordErrorCode
from goctom.records.storage.client_ids import lock_client_id
from goctom.records.storage.lineage import select_subtree_ids
from goctom.records.storage.repository import (
    RecordNotFoundError,
    get_record,
    load_records,
    lock_records,
)


def is_record_readable(session: Session, member: Member, record_id: UUID) -> bool:
    record = load_records(session, [record_id]).get(record_id)
    return record is not None and _can_read(session, member, record)


def get_readable_record(session: Session, member: Member, record_id: UUID) -> Record:
    record = get_record(session, record_id)
    if not _can_read(session, member, record):
        raise RecordNotFoundError(record_id)
    return record


def get_authored_record(session: Session, member: Member, record_id: UUID) -> Record:
    record = get_record(session, record_id)
    require_author(session, member, record)
    return record


def lock_own_record(session: Session, member: Member, record_id: UUID) -> Record | None:
    """Lock `record_id` against creation and change. Return its record, if it exists yet."""
    lock_client_id(session, record_id)
    record = lock_records(session, [record_id]).get(record_id)
    if record is not None and record.facility_id != member.facility_id:
        raise RecordNotFoundError(record_id)
    return record


def require_author(session: Session, member: Member, record: Record) -> None:
    if not _can_read(session, member, record):
        raise RecordNotFoundError(record.id)
    if record.facility_id != member.facility_id:
        raise ForbiddenError(
            CommonErrorCode.FORBIDDEN, f"Only the authoring facility can change record {record.id}"
        )


def require_draft(record: Record) -> None:
    if record.is_sealed:
        raise ConflictError(
            RecordErrorCode.RECORD_SEALED,
            f"Record {record.id} is sealed and changes only through a correction",
        )
    if record.status is RecordStatus.ARCHIVED:
        raise ConflictError(RecordErrorCode.RECORD_ARCHIVED, f"Record {record.id} is archived")


def require_sealed(record: Record) -> None:
    if not record.is_sealed:
        raise RuleError(
            RecordErrorCode.RECORD_NOT_SEALED,
            f"Record {record.id} must be sealed first, but its status is {record.status}",
        )


def require_model(record: Record, model: type[RecordT]) -> RecordT:
    if not isinstance(record, model):
        raise RuleError(
            RecordErrorCode.ACTION_NOT_AVAILABLE,
            f"This action applies to a {model.__tablename__}, not to a {record.kind}",
        )
    return record


def is_handed_to(session: Session, facility_id: UUID, record: Record) -> bool:
    """Return whether `record`, or anything made from it, was handed to `facility_id`."""
    handover_exists = exists().where(
        Handover.to_facility_id == facility_id,
        Handover.status.in_(EFFECTIVE_STATUSES),
        Handover.subject_id.in_(select_subtree_ids(record)),
    )
    return session.execute(select(handover_exists)).scalar_one()


def _can_read(session: Session, member: Member, record: Record) -> bool:
    if record.facility_id == member.facility_id:
        return True
    if not record.is_sealed:
        return False
    if member.is_inspector:
        return True
    if isinstance(record, PondLog | Trip):
        # Logs and trips are never handed over: they accompany their cycle or lot.
        record = get_record(session, record.source_ids[0])
    return is_handed_to(session, member.facility_id, record)
