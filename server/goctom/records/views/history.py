"""The events of a record, as Record detail shows them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.sql import FACILITY_ID_PARAMETER, fetch_dicts, match_any
from goctom.ledger.payload import parse_data
from goctom.models.account import User
from goctom.models.facility import Facility
from goctom.models.ledger import LedgerEvent
from goctom.records.views.schemas import RecordEvent

_IS_COLLEAGUE = and_(
    User.id == LedgerEvent.actor_user_id, LedgerEvent.facility_id == FACILITY_ID_PARAMETER
)
_SELECT_EVENTS = (
    select(
        LedgerEvent.__table__,
        Facility.name.label("facility_name"),
        User.display_name.label("actor_name"),
    )
    .outerjoin_from(LedgerEvent, Facility, Facility.id == LedgerEvent.facility_id)
    .outerjoin(User, _IS_COLLEAGUE)
    .where(match_any(LedgerEvent.subject_id))
    .order_by(LedgerEvent.seq)
)


def list_record_events(
    session: Session, member: Member, subject_ids: Collection[UUID]
) -> list[RecordEvent]:
    """List the events of `subject_ids`, oldest first. Only colleagues' names are disclosed."""
    parameters = {"ids": subject_ids, "facility_id": member.facility_id}
    rows = fetch_dicts(session, _SELECT_EVENTS, parameters)
    return [RecordEvent(**row, data=parse_data(row["payload"])) for row in rows]
