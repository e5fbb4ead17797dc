"""Views of a record whose row was deleted, or altered to values that cannot be loaded."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.errors import STORED_DATA_ERRORS
from goctom.facilities.access import get_facility
from goctom.models.ledger import SubjectType
from goctom.records.kinds.registry import RULES_BY_KIND
from goctom.records.storage.listings import match_listed
from goctom.records.storage.repository import RecordNotFoundError
from goctom.records.storage.tables import RECORD, match_sealed
from goctom.records.verification.schemas import Badge
from goctom.records.verification.service import verify_record
from goctom.records.views.schemas import RecordDetail, RecordRow

CORRUPT_RECORD_ERRORS = (*STORED_DATA_ERRORS, RecordNotFoundError)


def load_corrupt_record_row(session: Session, record_id: UUID) -> RecordRow:
    """Return a list row with only the values of the `record` table."""
    row = session.execute(select(RECORD).where(RECORD.c.id == record_id)).one()
    return RecordRow(
        **row._asdict(),
        facility=get_facility(session, row.facility_id),
        hash=None,
        sealed_at=None,
        amount=None,
        available_qty=None,
        is_recalled=False,
        counterpart=None,
        photos=[],
    )


def find_corrupt_record_detail(
    session: Session, member: Member, record_id: UUID
) -> RecordDetail | None:
    """Return the record's failures without its values, or None if the record verifies."""
    is_readable = (
        match_sealed(RECORD) if member.is_inspector else match_listed(record_id, member.facility_id)
    )
    row = session.execute(select(RECORD).where(RECORD.c.id == record_id, is_readable)).first()
    if row is None:
        raise RecordNotFoundError(record_id)
    subject_type = SubjectType(RULES_BY_KIND[row.kind].model.__tablename__)
    verification = verify_record(session, subject_type, record_id)
    if verification.badge is Badge.VERIFIED:
        return None
    return RecordDetail(
        **load_corrupt_record_row(session, record_id).model_dump(exclude_unset=True),
        badge=verification.badge,
        failures=verification.failures,
        holder=None,
        trace_url=None,
        events=[],
        handovers=[],
        sources=[],
        dispatches=[],
        recalls=[],
        actions=[],
    )
