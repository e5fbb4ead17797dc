"""A facility's stock movements over a period, and their totals."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import date
from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, bindparam, func, select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.calendar import get_day_start
from goctom.core.sql import AnySelect
from goctom.facilities.access import FacilityNotFoundError, get_facility
from goctom.models.facility import FacilityRole
from goctom.records.checks import require_date_from
from goctom.reports.movements import FLOWS, MOVEMENTS_BY_ROLE
from goctom.reports.schemas import MassBalance, Material, MaterialBalance

TERMS = ("opening", *FLOWS, "closing")

_MATERIALS_BY_ROLE = {
    FacilityRole.HATCHERY: [Material.SEED],
    FacilityRole.FARM: [Material.RAW_SHRIMP, Material.SEED],
    FacilityRole.TRANSPORT: [Material.RAW_SHRIMP],
    FacilityRole.PLANT: [Material.RAW_SHRIMP, Material.PRODUCT],
}


@dataclass(frozen=True)
class Period:
    """Both dates are included."""

    start_date: date
    end_date: date

    def __post_init__(self) -> None:
        require_date_from("endDate", self.end_date, self.start_date)


def compute_mass_balance(
    session: Session, member: Member, facility_id: UUID, period: Period
) -> MassBalance:
    """Only the facility's members and inspectors may read it. An agency has none."""
    facility = get_facility(session, facility_id)
    is_readable = member.is_inspector or member.facility_id == facility_id
    if not is_readable or facility.role is FacilityRole.AGENCY:
        raise FacilityNotFoundError(facility_id)

    rows = session.execute(_select_totals(facility.role), _build_parameters(facility_id, period))
    balances = {row.material: MaterialBalance.model_validate(row) for row in rows}
    return MassBalance(
        facility=facility,
        start_date=period.start_date,
        end_date=period.end_date,
        materials=[
            balances.get(material) or MaterialBalance(material=material, **dict.fromkeys(TERMS, 0))
            for material in _MATERIALS_BY_ROLE[facility.role]
        ],
    )


def list_movements(session: Session, balance: MassBalance) -> Sequence[RowMapping]:
    """Return the movements that `balance` sums, oldest first."""
    movements = MOVEMENTS_BY_ROLE[balance.facility.role]
    statement = (
        select(movements)
        .where(movements.c.date.between(bindparam("start_date"), bindparam("end_date")))
        .order_by(
            movements.c.date,
            movements.c.sent > 0,
            movements.c.used > 0,
            func.length(movements.c.code),
            movements.c.code,
        )
    )
    parameters = _build_parameters(
        balance.facility.id, Period(balance.start_date, balance.end_date)
    )
    return session.execute(statement, parameters).mappings().all()


def _build_parameters(facility_id: UUID, period: Period) -> dict[str, object]:
    start_time = get_day_start(period.start_date)
    return {"facility_id": facility_id, "start_time": start_time, **asdict(period)}


@cache
def _select_totals(role: FacilityRole) -> AnySelect:
    movement = MOVEMENTS_BY_ROLE[role].c
    change = movement.received + movement.produced - movement.used - movement.sent - movement.lost
    is_in_period = movement.date >= bindparam("start_date")
    return (
        select(
            movement.material,
            _select_total(change, ~is_in_period).label("opening"),
            *(_select_total(movement[flow], is_in_period).label(flow) for flow in FLOWS),
            func.sum(change).label("closing"),
        )
        .where(movement.date <= bindparam("end_date"))
        .group_by(movement.material)
    )


def _select_total(
    quantity: ColumnElement[Any], condition: ColumnElement[bool]
) -> ColumnElement[Decimal]:
    return func.coalesce(func.sum(quantity).filter(condition), 0)
