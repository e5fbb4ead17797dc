"""Lists and searches records across kinds."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    SelectBase,
    SQLColumnExpression,
    Uuid,
    and_,
    any_,
    func,
    literal,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.codes import normalize_code
from goctom.core.limits import TRACE_CODE_LENGTH
from goctom.core.pagination import Page, PageRequest, fetch_page
from goctom.core.sql import force_custom_plans, match_selected
from goctom.core.text import fold_text
from goctom.models.facility import Facility
from goctom.models.handover import EFFECTIVE_STATUSES, Handover
from goctom.models.pond import Pond
from goctom.models.record import RecordKind, RecordListing, RecordStatus
from goctom.records.access import get_readable_record, is_handed_to
from goctom.records.storage.listings import match_listed
from goctom.records.storage.repository import load_records
from goctom.records.storage.tables import FARM_CYCLE, LOT, POND_LOG, RECORD, TRIP, match_sealed
from goctom.records.views.corrupt_records import CORRUPT_RECORD_ERRORS, load_corrupt_record_row
from goctom.records.views.rows import load_row_fields
from goctom.records.views.schemas import RecordRow, RecordSort


@dataclass(frozen=True)
class RecordFilter:
    statuses: Sequence[RecordStatus] = ()
    kinds: Sequence[RecordKind] = ()
    text: str = ""
    sort: RecordSort = RecordSort.NEWEST
    # A cycle, for its logs and harvests, or a lot, for its trips.
    parent_id: UUID | None = None
    author_id: UUID | None = None


def list_records(
    session: Session, member: Member, record_filter: RecordFilter, page: PageRequest
) -> Page[RecordRow]:
    statement = select(RECORD.c.id).where(*_list_conditions(session, member, record_filter))
    order_by: Sequence[SQLColumnExpression[Any]]
    order_by = (RECORD.c.record_date, RECORD.c.created_at, RECORD.c.id)
    if record_filter.parent_id is not None:
        statement = statement.where(_match_children(session, member, record_filter.parent_id))
    elif not member.is_inspector:
        statement = statement.join(RecordListing, RecordListing.record_id == RECORD.c.id).where(
            RecordListing.facility_id == member.facility_id
        )
        order_by = (RecordListing.record_date, RecordListing.created_at, RecordListing.record_id)

    descending = record_filter.sort is RecordSort.NEWEST
    # A generic plan would scan every record in date order for a filter that matches few.
    with force_custom_plans(session):
        rows, next_cursor = fetch_page(
            session, statement, page, order_by=order_by, descending=descending
        )
    return Page(
        items=_load_rows(session, member, [row.id for row in rows]), next_cursor=next_cursor
    )


def _load_rows(session: Session, member: Member, record_ids: list[UUID]) -> list[RecordRow]:
    """Load the rows together, or one at a time if a tampered record prevents that."""
    try:
        records = load_records(session, record_ids)
        ordered_records = [records[record_id] for record_id in record_ids]
        return [RecordRow(**fields) for fields in load_row_fields(session, member, ordered_records)]
    except CORRUPT_RECORD_ERRORS:
        if len(record_ids) == 1:
            return [load_corrupt_record_row(session, record_ids[0])]
        return [_load_rows(session, member, [record_id])[0] for record_id in record_ids]


def _list_conditions(
    session: Session, member: Member, record_filter: RecordFilter
) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if member.is_inspector:
        conditions.append(match_sealed(RECORD))
    if record_filter.statuses:
        conditions.append(RECORD.c.status.in_(record_filter.statuses))
    else:
        conditions.append(RECORD.c.status != RecordStatus.ARCHIVED)
    if record_filter.kinds:
        conditions.append(RECORD.c.kind.in_(record_filter.kinds))
    if record_filter.author_id is not None:
        conditions.append(RECORD.c.facility_id == record_filter.author_id)
    if text := fold_text(record_filter.text):
        conditions.append(_match_text(session, member, text))
    return conditions


def _match_children(session: Session, member: Member, parent_id: UUID) -> ColumnElement[bool]:
    """Match the logs and harvests of a cycle, or the trips of a lot, that `member` may read."""
    parent = get_readable_record(session, member, parent_id)
    child_ids = union_all(
        select(POND_LOG.c.id).where(POND_LOG.c.cycle_id == parent_id),
        select(TRIP.c.id).where(TRIP.c.lot_id == parent_id),
        select(LOT.c.id).where(
            LOT.c.source_cycle_ids.contains([parent_id]), LOT.c.facility_id == parent.facility_id
        ),
    )
    is_child = RECORD.c.id.in_(child_ids)
    if member.is_inspector:
        return is_child
    is_readable = match_listed(RECORD.c.id, member.facility_id)
    if is_handed_to(session, member.facility_id, parent):
        is_readable |= and_(RECORD.c.kind != RecordKind.HARVEST_LOT, match_sealed(RECORD))
    return and_(is_child, is_readable)


def _match_text(session: Session, member: Member, text: str) -> ColumnElement[bool]:
    """Match the folded `text` in a record's own terms, its facilities or its pond's name."""
    conditions: list[ColumnElement[bool]] = [RECORD.c.search_text.contains(text, autoescape=True)]
    # The last path segment, so that a pasted trace URL finds its product lot.
    trace_code = normalize_code(text.rpartition("/")[2]).lower()
    if len(trace_code) == TRACE_CODE_LENGTH:
        conditions.append(RECORD.c.search_text.contains(trace_code, autoescape=True))

    facility_ids = select(Facility.id).where(
        Facility.search_text.contains(text, autoescape=True), Facility.id != member.facility_id
    )
    conditions.append(_match_resolved_authors(session, facility_ids))
    if member.is_inspector:
        return or_(*conditions)
    conditions.append(_match_sent_to(member, facility_ids))
    if pond_ids := _find_pond_ids(session, member, text):
        conditions.append(_match_ponds(pond_ids))
    return or_(*conditions)


def _match_resolved_authors(session: Session, facility_ids: Select[UUID]) -> ColumnElement[bool]:
    """Resolve `facility_ids` first, so that the planner can estimate how many records match.

    A common text is found fastest in date order, and a rare one through the other indexes.
    """
    author_ids = session.scalars(facility_ids).all()
    return RECORD.c.facility_id == any_(literal(author_ids, ARRAY(Uuid)))


def _match_sent_to(member: Member, facility_ids: SelectBase) -> ColumnElement[bool]:
    return match_selected(
        RECORD.c.id,
        select(Handover.subject_id).where(
            Handover.from_facility_id == member.facility_id,
            Handover.status.in_(EFFECTIVE_STATUSES),
            Handover.to_facility_id.in_(facility_ids),
        ),
    )


def _find_pond_ids(session: Session, member: Member, text: str) -> list[UUID]:
    ponds = session.execute(
        select(Pond.id, Pond.name).where(Pond.facility_id == member.facility_id)
    )
    return [pond_id for pond_id, name in ponds if text in fold_text(name)]


def _match_ponds(pond_ids: Sequence[UUID]) -> ColumnElement[bool]:
    cycle_ids = select(FARM_CYCLE.c.id).where(FARM_CYCLE.c.pond_id.in_(pond_ids))
    log_ids = select(POND_LOG.c.id).where(POND_LOG.c.cycle_id.in_(cycle_ids))
    lot_ids = select(LOT.c.id).where(
        LOT.c.source_cycle_ids.overlap(func.array(cycle_ids.scalar_subquery()))
    )
    return match_selected(RECORD.c.id, union_all(cycle_ids, log_ids, lot_ids))
