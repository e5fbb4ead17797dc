"""The table of each kind, for queries that should not join `record` as the ORM classes do."""

from sqlalchemy import ColumnElement, FromClause

from goctom.models.farm_cycle import FarmCycle
from goctom.models.lot import Lot
from goctom.models.pond_log import PondLog
from goctom.models.product_lot import ProductLot
from goctom.models.record import UNSEALED_STATUSES, Record
from goctom.models.seed_batch import SeedBatch
from goctom.models.trip import Trip

RECORD = Record.__table__
SEED_BATCH = SeedBatch.__table__
FARM_CYCLE = FarmCycle.__table__
POND_LOG = PondLog.__table__
LOT = Lot.__table__
TRIP = Trip.__table__
PRODUCT_LOT = ProductLot.__table__


def match_sealed(table: FromClause) -> ColumnElement[bool]:
    """Return the condition that a row of `table` has been committed."""
    return table.c.status.not_in(UNSEALED_STATUSES)
