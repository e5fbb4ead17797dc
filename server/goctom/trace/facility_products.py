"""The latest released products that a facility had a part in."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.pagination import Page
from goctom.core.sql import inline_enum
from goctom.facilities.search import get_visible_facility
from goctom.models.facility import FacilityRole
from goctom.models.handover import Handover, HandoverStatus
from goctom.models.record import RecordStatus
from goctom.records.storage.lineage import select_downstream_records
from goctom.records.storage.recall_guard import match_recalled
from goctom.records.storage.tables import FARM_CYCLE, LOT, PRODUCT_LOT, SEED_BATCH
from goctom.trace.schemas import FacilityProduct

MAX_PRODUCT_COUNT = 10
# Following only the latest deliveries keeps the cost independent of a facility's history.
MAX_SOURCE_COUNT = 50


def list_facility_products(
    session: Session, viewer: Member | None, facility_id: UUID
) -> Page[FacilityProduct]:
    facility = get_visible_facility(session, viewer, facility_id)
    rows = session.execute(
        select(PRODUCT_LOT, match_recalled(PRODUCT_LOT.c.id).label("is_recalled"))
        .where(
            PRODUCT_LOT.c.status == RecordStatus.RELEASED,
            _match_products(facility.role, facility.id),
        )
        .order_by(PRODUCT_LOT.c.packed_on.desc(), PRODUCT_LOT.c.trace_code)
        .limit(MAX_PRODUCT_COUNT)
    )
    return Page(items=[FacilityProduct.model_validate(row) for row in rows], next_cursor=None)


def _match_products(role: FacilityRole, facility_id: UUID) -> ColumnElement[bool]:
    if role == FacilityRole.PLANT:
        return PRODUCT_LOT.c.plant_facility_id == facility_id
    match_lots = _match_grown_lots if role == FacilityRole.HATCHERY else _match_delivered_lots
    return PRODUCT_LOT.c.id.in_(select(select_downstream_records(match_lots(facility_id))))


def _match_delivered_lots(facility_id: UUID) -> ColumnElement[bool]:
    return LOT.c.id.in_(
        select(Handover.subject_id)
        .where(
            Handover.from_facility_id == facility_id,
            Handover.status == inline_enum(HandoverStatus.ACCEPTED),
        )
        .order_by(Handover.sent_at.desc())
        .limit(MAX_SOURCE_COUNT)
    )


def _match_grown_lots(hatchery_id: UUID) -> ColumnElement[bool]:
    harvested_cycle_ids = (
        select(FARM_CYCLE.c.id)
        .join(SEED_BATCH, SEED_BATCH.c.id == FARM_CYCLE.c.seed_batch_id)
        .where(
            SEED_BATCH.c.facility_id == hatchery_id,
            FARM_CYCLE.c.status.in_([RecordStatus.HARVESTED, RecordStatus.HANDED_OVER]),
        )
        .order_by(FARM_CYCLE.c.stocked_on.desc())
        .limit(MAX_SOURCE_COUNT)
    )
    return LOT.c.source_cycle_ids.bool_op("&&")(func.array(harvested_cycle_ids.scalar_subquery()))
