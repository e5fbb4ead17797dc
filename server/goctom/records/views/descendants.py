"""The forward trace: everything that was made from a record, and who holds it."""

from uuid import UUID

from sqlalchemy import ColumnElement, case, distinct, func, or_, select, true
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.pagination import PageRequest, fetch_page
from goctom.core.sql import match_any, match_selected
from goctom.facilities.summaries import load_facility_summaries
from goctom.models.record import LOT_KINDS, STOCK_KINDS, Record, RecordKind, RecordStatus
from goctom.records.access import get_readable_record
from goctom.records.storage.lineage import select_subtree_ids
from goctom.records.storage.listings import match_listed
from goctom.records.storage.tables import RECORD
from goctom.records.views.dispatch_replies import load_dispatch_replies
from goctom.records.views.schemas import Descendant, DescendantPage, DescendantTotals
from goctom.records.views.summary import SUMMARY

_STAGE_INDEX = case({kind: index for index, kind in enumerate(STOCK_KINDS)}, value=RECORD.c.kind)


def list_descendants(
    session: Session, member: Member, record_id: UUID, page: PageRequest
) -> DescendantPage:
    """List product lots first. A business sees its own records and the released product lots."""
    record = get_readable_record(session, member, record_id)
    visible = select(RECORD.c.id).where(
        match_selected(RECORD.c.id, select_subtree_ids(record)), RECORD.c.id != record.id
    )
    if not member.is_inspector:
        is_public = RECORD.c.status == RecordStatus.RELEASED
        visible = visible.where(or_(is_public, match_listed(RECORD.c.id, member.facility_id)))

    rows, next_cursor = fetch_page(
        session, visible, page, order_by=(_STAGE_INDEX, RECORD.c.record_date, RECORD.c.id)
    )
    return DescendantPage(
        items=_load_descendants(session, member, [row.id for row in rows]),
        next_cursor=next_cursor,
        totals=_compute_totals(session, member, match_selected(SUMMARY.c.id, visible)),
    )


def compute_subtree_totals(session: Session, member: Member, record: Record) -> DescendantTotals:
    """Return the totals of `record` together with all its descendants."""
    return _compute_totals(
        session, member, match_selected(SUMMARY.c.id, select_subtree_ids(record))
    )


def _match_disclosed(member: Member) -> ColumnElement[bool]:
    """Match the records whose balance and dispatches `member` may see."""
    return true() if member.is_inspector else SUMMARY.c.holder_id == member.facility_id


def _compute_totals(
    session: Session, member: Member, condition: ColumnElement[bool]
) -> DescendantTotals:
    is_lot = SUMMARY.c.kind.in_(LOT_KINDS)
    is_product = SUMMARY.c.kind == RecordKind.PRODUCT_LOT
    is_released = SUMMARY.c.status == RecordStatus.RELEASED
    is_disclosed = _match_disclosed(member)
    stock_kg = func.sum(SUMMARY.c.remaining_qty).filter(is_lot | is_product, is_disclosed)
    dispatched_kg = func.sum(SUMMARY.c.amount - SUMMARY.c.remaining_qty).filter(
        is_product, is_disclosed
    )
    totals = select(
        func.count().filter(SUMMARY.c.kind == RecordKind.FARM_CYCLE).label("cycle_count"),
        func.count().filter(is_lot).label("lot_count"),
        func.count().filter(is_product).label("product_count"),
        func.count().filter(is_released).label("released_product_count"),
        func.count(distinct(SUMMARY.c.holder_id)).label("facility_count"),
        func.coalesce(stock_kg, 0).label("stock_kg"),
        func.coalesce(dispatched_kg, 0).label("dispatched_kg"),
    )
    return DescendantTotals.model_validate(session.execute(totals.where(condition)).one())


def _load_descendants(session: Session, member: Member, record_ids: list[UUID]) -> list[Descendant]:
    is_disclosed = _match_disclosed(member).label("is_disclosed")
    statement = select(SUMMARY, is_disclosed).where(match_any(SUMMARY.c.id))
    rows = session.execute(statement, {"ids": record_ids}).all()
    holders = load_facility_summaries(session, (row.holder_id for row in rows))
    dispatches = load_dispatch_replies(session, [row.id for row in rows if row.is_disclosed])
    descendants = {
        row.id: Descendant(
            **row._asdict(),
            holder=holders[row.holder_id],
            available_qty=row.remaining_qty if row.is_disclosed else None,
            dispatches=dispatches[row.id],
        )
        for row in rows
    }
    return [descendants[record_id] for record_id in record_ids]
