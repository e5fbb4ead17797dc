"""Tables for Core queries. Unlike its ORM class, the table of a kind does not join `record`."""

from sqlalchemy import ColumnElement, FromClause

from goctom.core.sql import inline_enum
from goctom.models.facility import Facility
from goctom.models.farm_cycle import FarmCycle
from goctom.models.handover import Handover
from goctom.models.lot import Lot, LotInput
from goctom.models.photo import Photo
from goctom.models.pond_log import PondLog
from goctom.models.product_lot import Dispatch, ProductLot
from goctom.models.recall import Recall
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

FACILITY = Facility.__table__
HANDOVER = Handover.__table__
LOT_INPUT = LotInput.__table__
PHOTO = Photo.__table__
RECALL = Recall.__table__
DISPATCH = Dispatch.__table__


def match_sealed(table: FromClause) -> ColumnElement[bool]:
    """Return the condition that a row of `table` has been committed."""
    return table.c.status.not_in([inline_enum(status) for status in UNSEALED_STATUSES])
