"""The figures at the top of Home, read in one query."""

from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, and_, func, select, true
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.sql import FACILITY_ID_PARAMETER, AnySelect
from goctom.home.schemas import HomeCounts
from goctom.home.stock import (
    match_held_lots,
    match_idle_cycles,
    select_open_seed_batches,
    select_seed_balances,
)
from goctom.models.facility import Facility, FacilityRole, FacilityStatus
from goctom.models.handover import Handover, HandoverStatus
from goctom.models.recall import Recall
from goctom.models.record import RecordStatus
from goctom.records.storage.balances import LOT_REMAINING_KG
from goctom.records.storage.tables import FARM_CYCLE, LOT, PRODUCT_LOT, RECORD, TRIP, match_sealed
from goctom.records.views.recall_replies import match_facility_recalls


def compute_counts(session: Session, member: Member) -> HomeCounts:
    statement = _select_counts(member.role, member.is_inspector)
    row = session.connection().execute(statement, {"facility_id": member.facility_id}).one()
    return HomeCounts(**row._asdict())


@cache
def _select_counts(role: FacilityRole, is_inspector: bool) -> AnySelect:
    facility_id = FACILITY_ID_PARAMETER
    queries = {
        "draft_count": _select_count(
            RECORD.c.facility_id == facility_id, RECORD.c.status == RecordStatus.DRAFT
        ),
        "incoming_handover_count": _select_count(
            Handover.to_facility_id == facility_id, Handover.status == HandoverStatus.SENT
        ),
        "sent_handover_count": _select_count(
            Handover.from_facility_id == facility_id, Handover.decided_at.is_(None)
        ),
        "active_recall_count": _select_count(
            Recall.lifted_at.is_(None),
            true() if is_inspector else match_facility_recalls(facility_id),
        ),
        **_build_role_queries(role, is_inspector),
    }
    return select(*(query.label(name) for name, query in queries.items()))


def match_businesses(status: FacilityStatus) -> ColumnElement[bool]:
    return and_(
        Facility.role != FacilityRole.AGENCY,
        Facility.status == status,
        Facility.closed_at.is_(None),
    )


def _build_role_queries(role: FacilityRole, is_inspector: bool) -> dict[str, AnySelect]:
    facility_id = FACILITY_ID_PARAMETER
    match role:
        case FacilityRole.HATCHERY:
            batches = select_open_seed_batches().subquery()
            return {
                "open_batch_count": _select_count().select_from(batches),
                "seed_available_qty": _select_sum(batches.c.available_qty),
            }
        case FacilityRole.FARM:
            balances = select_seed_balances().subquery()
            return {
                **_build_lot_queries(),
                "seed_available_qty": _select_sum(balances.c.available_qty),
                "growing_cycle_count": _select_count(
                    FARM_CYCLE.c.facility_id == facility_id,
                    match_sealed(FARM_CYCLE),
                    ~match_idle_cycles(),
                ),
            }
        case FacilityRole.TRANSPORT:
            trips = _select_count(TRIP.c.transporter_facility_id == facility_id)
            return {
                **_build_lot_queries(),
                "open_trip_count": trips.where(TRIP.c.status == RecordStatus.SEALED),
            }
        case FacilityRole.PLANT:
            products = _select_count(PRODUCT_LOT.c.plant_facility_id == facility_id)
            status = PRODUCT_LOT.c.status
            return {
                **_build_lot_queries(),
                "unreleased_product_count": products.where(status == RecordStatus.SEALED),
                "released_product_count": products.where(status == RecordStatus.RELEASED),
            }
        case FacilityRole.AGENCY if is_inspector:
            return {
                "pending_facility_count": _select_count(match_businesses(FacilityStatus.PENDING)),
                "approved_facility_count": _select_count(match_businesses(FacilityStatus.APPROVED)),
            }
    return {}


def _build_lot_queries() -> dict[str, AnySelect]:
    is_held = match_held_lots(FACILITY_ID_PARAMETER)
    return {
        "open_lot_count": _select_count(is_held),
        "stock_kg": _select_sum(LOT_REMAINING_KG).select_from(LOT).where(is_held),
    }


def _select_count(*conditions: ColumnElement[bool]) -> AnySelect:
    return select(func.count()).where(*conditions)


def _select_sum(column: ColumnElement[Any]) -> AnySelect:
    return select(func.coalesce(func.sum(column), 0))
