"""Converts handovers to their reply model, for Record detail, the inbox and Home."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, any_, distinct, func, or_, select, true
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.sql import match_any
from goctom.facilities.summaries import load_facility_summaries
from goctom.models.handover import Handover
from goctom.records.storage.tables import FARM_CYCLE, TRIP, match_sealed
from goctom.records.views.schemas import HandoverReply, HandoverSubject
from goctom.records.views.summary import SUMMARY

_FARM_COUNT = select(func.nullif(func.count(distinct(FARM_CYCLE.c.facility_id)), 0)).where(
    FARM_CYCLE.c.id == any_(SUMMARY.c.source_cycle_ids)
)
_MAX_TRIP_TEMP_C = select(func.max(TRIP.c.temp_c)).where(
    TRIP.c.lot_id == SUMMARY.c.id, match_sealed(TRIP)
)
_SELECT_SUBJECTS = select(
    SUMMARY.c.id,
    SUMMARY.c.kind,
    SUMMARY.c.code,
    SUMMARY.c.species,
    SUMMARY.c.record_date,
    SUMMARY.c.test_result,
    SUMMARY.c.is_recalled,
    _FARM_COUNT.label("farm_count"),
    _MAX_TRIP_TEMP_C.label("temp_c"),
).where(match_any(SUMMARY.c.id))


def match_readable_handovers(member: Member) -> ColumnElement[bool]:
    """Return the condition that `member` is a party to a handover, or an inspector."""
    if member.is_inspector:
        return true()
    return or_(
        Handover.from_facility_id == member.facility_id,
        Handover.to_facility_id == member.facility_id,
    )


def load_handover_reply(session: Session, handover: Handover) -> HandoverReply:
    return load_handover_replies(session, [handover])[0]


def load_handover_replies(session: Session, handovers: Sequence[Handover]) -> list[HandoverReply]:
    if not handovers:
        return []
    subject_ids = {handover.subject_id for handover in handovers}
    subjects = {
        row.id: HandoverSubject.model_validate(row)
        for row in session.execute(_SELECT_SUBJECTS, {"ids": subject_ids})
    }
    sender_ids = [handover.from_facility_id for handover in handovers]
    receiver_ids = [handover.to_facility_id for handover in handovers]
    facilities = load_facility_summaries(session, sender_ids + receiver_ids)
    return [
        HandoverReply(
            **{column.key: getattr(handover, column.key) for column in Handover.__table__.c},
            from_facility=facilities[handover.from_facility_id],
            to_facility=facilities[handover.to_facility_id],
            subject=subjects[handover.subject_id],
        )
        for handover in handovers
    ]
