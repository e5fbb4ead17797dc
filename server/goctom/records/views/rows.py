"""Adds to records what a list row shows, in a fixed number of queries."""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, null, or_, select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.sql import FACILITY_ID_PARAMETER, AnySelect, match_any
from goctom.facilities.summaries import load_facility_summaries
from goctom.models.handover import EFFECTIVE_STATUSES, Handover
from goctom.models.record import LOT_KINDS, Record, RecordKind, RecordStatus
from goctom.photos.attachments import load_photo_replies
from goctom.records.replies import build_reply_fields
from goctom.records.seals import load_latest_seals
from goctom.records.storage.balances import select_seed_balance
from goctom.records.storage.lineage import IS_HARVEST_OF_CYCLE
from goctom.records.storage.tables import FARM_CYCLE, LOT, SEED_BATCH, match_sealed
from goctom.records.views.summary import SUMMARY

_SELECT_HARVEST_TOTALS = (
    select(FARM_CYCLE.c.id, func.max(LOT.c.harvested_on), func.sum(LOT.c.weight_kg))
    .outerjoin_from(FARM_CYCLE, LOT, IS_HARVEST_OF_CYCLE)
    .where(match_any(FARM_CYCLE.c.id))
    .group_by(FARM_CYCLE.c.id)
)


def load_row_fields(
    session: Session, member: Member, records: Sequence[Record]
) -> list[dict[str, Any]]:
    """Return the `RecordRow` fields of each of `records`, as `member` sees them."""
    record_ids = [record.id for record in records]
    summary_rows = session.connection().execute(
        _select_summaries(member.is_inspector),
        {"ids": record_ids, "facility_id": member.facility_id},
    )
    summaries = {summary.id: summary for summary in summary_rows}
    counterpart_ids = [summary.counterpart_id for summary in summaries.values()]
    author_ids = [record.facility_id for record in records]
    facilities = load_facility_summaries(session, filter(None, author_ids + counterpart_ids))
    photos = load_photo_replies(session, record_ids)
    seals = load_latest_seals(session, record_ids)
    harvest_totals = _load_harvest_totals(session, record_ids)

    rows = []
    for record in records:
        summary = summaries[record.id]
        rows.append(
            {
                **build_reply_fields(record, photos[record.id], seals.get(record.id)),
                **harvest_totals.get(record.id, {}),
                "record_date": record.record_date,
                "code": summary.code,
                "pond_name": summary.pond_name,
                "amount": summary.amount,
                "available_qty": summary.available_qty,
                "is_recalled": summary.is_recalled,
                "facility": facilities[record.facility_id],
                "counterpart": facilities.get(summary.counterpart_id),
            }
        )
    return rows


@cache
def _select_summaries(is_inspector: bool) -> AnySelect:
    return select(
        *SUMMARY.c["id", "code", "pond_name", "amount", "is_recalled"],
        _select_available_qty(is_inspector).label("available_qty"),
        _select_counterpart_id().label("counterpart_id"),
    ).where(match_any(SUMMARY.c.id))


def _select_available_qty(is_inspector: bool) -> ColumnElement[Any]:
    """Return what the facility can still use of a record; for an inspector, what its holder can."""
    conditions: list[tuple[ColumnElement[bool], Any]] = [
        (~match_sealed(SUMMARY), null()),
        (SUMMARY.c.status == RecordStatus.IN_TRANSIT, 0),
    ]
    if not is_inspector:
        is_held_elsewhere = SUMMARY.c.holder_id != FACILITY_ID_PARAMETER
        seed_balance = select(select_seed_balance(FACILITY_ID_PARAMETER)).where(
            SEED_BATCH.c.id == SUMMARY.c.id
        )
        is_seed_batch = SUMMARY.c.kind == RecordKind.SEED_BATCH
        conditions += [
            (is_held_elsewhere & is_seed_batch, seed_balance.scalar_subquery()),
            (is_held_elsewhere & SUMMARY.c.kind.in_(LOT_KINDS), 0),
        ]
    return case(*conditions, else_=SUMMARY.c.remaining_qty)


def _select_counterpart_id() -> ColumnElement[Any]:
    """Return the other party of the latest open or accepted handover of the facility."""
    is_sender = Handover.from_facility_id == FACILITY_ID_PARAMETER
    return (
        select(case((is_sender, Handover.to_facility_id), else_=Handover.from_facility_id))
        .where(
            Handover.subject_id == SUMMARY.c.id,
            Handover.status.in_(EFFECTIVE_STATUSES),
            or_(is_sender, Handover.to_facility_id == FACILITY_ID_PARAMETER),
        )
        .order_by(Handover.sent_at.desc())
        .limit(1)
        .scalar_subquery()
    )


def _load_harvest_totals(
    session: Session, record_ids: Sequence[UUID]
) -> dict[UUID, dict[str, Any]]:
    """Return the latest harvest date and the harvested weight of the cycles in `record_ids`."""
    rows = session.connection().execute(_SELECT_HARVEST_TOTALS, {"ids": record_ids})
    return {
        cycle_id: {"harvested_on": harvested_on, "harvest_kg": harvest_kg}
        for cycle_id, harvested_on, harvest_kg in rows
    }
