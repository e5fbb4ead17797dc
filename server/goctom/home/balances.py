"""Everything that the app's forms need to work offline, in one reply."""

from dataclasses import asdict
from functools import cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.auth.idempotency import list_recent_keys
from goctom.core.schemas import ApiModel
from goctom.core.sql import FACILITY_ID_PARAMETER, AnySelect, fetch_dicts, match_selected
from goctom.facilities.schemas import FacilitySummary
from goctom.home.schemas import BalancesReply, HeldLot, OpenSeedBatch, SeedBalance, StockedCycle
from goctom.home.stock import (
    match_held_lots,
    match_idle_cycles,
    select_open_seed_batches,
    select_seed_balances,
)
from goctom.models.facility import Facility, FacilityRole, FacilityStatus
from goctom.models.handover import Handover
from goctom.models.pond import Pond
from goctom.records.storage.lot_dates import load_upstream_dates
from goctom.records.storage.recall_guard import match_recalled
from goctom.records.storage.tables import FARM_CYCLE, LOT, SEED_BATCH, match_sealed
from goctom.records.views.summary import SUMMARY

MAX_PARTNER_COUNT = 20
RECENT_HANDOVER_COUNT = 200

ItemT = TypeVar("ItemT", bound=ApiModel)


def get_balances(session: Session, member: Member) -> BalancesReply:
    def list_items(model: type[ItemT], statement: AnySelect) -> list[ItemT]:
        rows = fetch_dicts(session, statement, {"facility_id": member.facility_id})
        return [model.model_validate(row) for row in rows]

    is_farm = member.role == FacilityRole.FARM
    return BalancesReply(
        seed_batches=list_items(OpenSeedBatch, select_open_seed_batches()),
        seed_balances=list_items(SeedBalance, select_seed_balances()) if is_farm else [],
        cycles=list_items(StockedCycle, _select_cycles()),
        lots=_list_held_lots(session, member.facility_id),
        partners=list_items(FacilitySummary, _select_partners()),
        idempotency_keys=list_recent_keys(session, member.user_id),
    )


@cache
def _select_cycles() -> AnySelect:
    return (
        select(
            *FARM_CYCLE.c["id", "pond_id", "seed_batch_id", "stocked_on", "stocked_qty", "status"],
            *SEED_BATCH.c["batch_code", "species"],
            Pond.name.label("pond_name"),
            match_recalled(FARM_CYCLE.c.id).label("is_recalled"),
            match_idle_cycles().label("is_idle"),
        )
        .join_from(FARM_CYCLE, SEED_BATCH, SEED_BATCH.c.id == FARM_CYCLE.c.seed_batch_id)
        .join(Pond, Pond.id == FARM_CYCLE.c.pond_id)
        .where(FARM_CYCLE.c.facility_id == FACILITY_ID_PARAMETER, match_sealed(FARM_CYCLE))
        .order_by(FARM_CYCLE.c.stocked_on.desc(), FARM_CYCLE.c.id)
    )


def _list_held_lots(session: Session, facility_id: UUID) -> list[HeldLot]:
    rows = fetch_dicts(session, _select_held_lots(), {"facility_id": facility_id})
    dates = load_upstream_dates(session, [row["id"] for row in rows])
    return [HeldLot(**row, **asdict(dates[row["id"]])) for row in rows]


@cache
def _select_held_lots() -> AnySelect:
    return (
        select(
            *SUMMARY.c["id", "kind", "code", "status", "species", "pond_name", "is_recalled"],
            SUMMARY.c.remaining_qty.label("available_kg"),
            Facility.name.label("facility_name"),
        )
        .join_from(SUMMARY, Facility, Facility.id == SUMMARY.c.facility_id)
        .where(
            match_selected(
                SUMMARY.c.id, select(LOT.c.id).where(match_held_lots(FACILITY_ID_PARAMETER))
            )
        )
        .order_by(SUMMARY.c.record_date.desc(), func.length(SUMMARY.c.code), SUMMARY.c.code)
    )


@cache
def _select_partners() -> AnySelect:
    """Select the approved facilities that the facility last handed over to, latest first."""
    recent = (
        select(Handover.to_facility_id, Handover.sent_at)
        .where(Handover.from_facility_id == FACILITY_ID_PARAMETER)
        .order_by(Handover.sent_at.desc())
        .limit(RECENT_HANDOVER_COUNT)
        .subquery()
    )
    return (
        select(Facility.__table__)
        .join(recent, recent.c.to_facility_id == Facility.id)
        .where(Facility.status == FacilityStatus.APPROVED, Facility.closed_at.is_(None))
        .group_by(Facility.id)
        .order_by(func.max(recent.c.sent_at).desc())
        .limit(MAX_PARTNER_COUNT)
    )
