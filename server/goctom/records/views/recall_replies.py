"""Converts recalls to their reply model, for Record detail, the recall list and Home."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, exists, or_, select, true
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.sql import UuidOperand
from goctom.facilities.summaries import load_facility_summaries
from goctom.models.handover import Handover, HandoverStatus
from goctom.models.recall import Recall, RecallScope
from goctom.records.storage.listings import match_listed
from goctom.records.views.schemas import RecallReply, RecallStatus
from goctom.records.views.summary import SUMMARY


def match_readable_recalls(member: Member) -> ColumnElement[bool]:
    return true() if member.is_inspector else match_facility_recalls(member.facility_id)


def match_facility_recalls(facility_id: UuidOperand) -> ColumnElement[bool]:
    """Match the recalls that reach what `facility_id` authored, received or awaits."""
    in_scope = exists().where(RecallScope.recall_id == Recall.id)
    return or_(
        in_scope.where(match_listed(RecallScope.record_id, facility_id)),
        in_scope.where(
            Handover.subject_id == RecallScope.record_id,
            Handover.to_facility_id == facility_id,
            Handover.status == HandoverStatus.SENT,
        ),
    )


def load_recall_reply(session: Session, recall: Recall) -> RecallReply:
    return load_recall_replies(session, [recall])[0]


def load_recall_replies(session: Session, recalls: Sequence[Recall]) -> list[RecallReply]:
    if not recalls:
        return []
    rows = session.execute(
        select(SUMMARY.c.id, SUMMARY.c.kind, SUMMARY.c.code).where(
            SUMMARY.c.id.in_({recall.record_id for recall in recalls})
        )
    )
    records = {row.id: row for row in rows}
    facilities = load_facility_summaries(session, (recall.facility_id for recall in recalls))
    return [
        RecallReply(
            id=recall.id,
            record_id=recall.record_id,
            record_kind=records[recall.record_id].kind,
            record_code=records[recall.record_id].code,
            reason=recall.reason,
            status=RecallStatus.ACTIVE if recall.lifted_at is None else RecallStatus.LIFTED,
            recalled_at=recall.recalled_at,
            facility=facilities[recall.facility_id],
            lifted_at=recall.lifted_at,
            lift_reason=recall.lift_reason,
        )
        for recall in recalls
    ]
