"""Rules that harvest lots and buyer lots share."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from goctom.core.errors import RuleError
from goctom.models.facility import Facility
from goctom.models.lot import Lot, LotCodeCounter
from goctom.models.record import RecordStatus
from goctom.records.checks import require_not_below_used
from goctom.records.errors import RecordErrorCode
from goctom.records.storage.balances import LOT_USED_KG, get_balance

_FACILITY_PREFIX_LENGTH = 2

_SELECT_PREFIX = select(
    func.concat(func.left(Facility.code, _FACILITY_PREFIX_LENGTH), bindparam("date", type_=Text))
).where(Facility.id == bindparam("facility_id"))
_INCREMENT_COUNTER = (
    insert(LotCodeCounter)
    .values(prefix=_SELECT_PREFIX.scalar_subquery(), last_number=1)
    .on_conflict_do_update(
        index_elements=[LotCodeCounter.prefix],
        set_={"last_number": LotCodeCounter.last_number + 1},
    )
    .returning(LotCodeCounter.prefix, LotCodeCounter.last_number)
)


def assign_lot_code(session: Session, lot: Lot, lot_date: date) -> None:
    """Give `lot` a unique code such as RG-270108-1: facility code prefix, date and counter."""
    parameters = {"facility_id": lot.facility_id, "date": f"-{lot_date:%y%m%d}"}
    counter = session.connection().execute(_INCREMENT_COUNTER, parameters).one()
    lot.code = f"{counter.prefix}-{counter.last_number}"


def check_weight_correction(session: Session, lot: Lot, weight_kg: Decimal) -> None:
    if weight_kg == lot.weight_kg:
        return
    if lot.holder_facility_id != lot.facility_id or lot.status is RecordStatus.IN_TRANSIT:
        raise RuleError(
            RecordErrorCode.WEIGHT_LOCKED,
            f"weightKg of lot {lot.code} cannot be corrected once it is handed over",
            field="weightKg",
        )
    require_not_below_used("weightKg", weight_kg, get_balance(session, lot, LOT_USED_KG))


def require_lot_in_stock(lot: Lot, facility_id: UUID, field: str) -> None:
    """Refuse a `lot` that `facility_id` has handed on or is handing over."""
    if lot.holder_facility_id != facility_id:
        raise RuleError(
            RecordErrorCode.LOT_NOT_HELD, f"This facility does not hold lot {lot.id}", field=field
        )
    if lot.status is RecordStatus.IN_TRANSIT:
        raise RuleError(
            RecordErrorCode.LOT_IN_HANDOVER, f"Lot {lot.code} is in an open handover", field=field
        )
