"""Looks up the rules of a record kind."""

from typing import Any

from goctom.models.record import RecordKind
from goctom.records.kinds.base import KindRules
from goctom.records.kinds.buyer_lot import BuyerLotRules
from goctom.records.kinds.farm_cycle import FarmCycleRules
from goctom.records.kinds.harvest_lot import HarvestLotRules
from goctom.records.kinds.pond_log import PondLogRules
from goctom.records.kinds.product_lot import ProductLotRules
from goctom.records.kinds.seed_batch import SeedBatchRules
from goctom.records.kinds.trip import TripRules

AnyRules = KindRules[Any, Any, Any]

RULES_BY_KIND: dict[RecordKind, type[AnyRules]] = {
    RecordKind.SEED_BATCH: SeedBatchRules,
    RecordKind.FARM_CYCLE: FarmCycleRules,
    RecordKind.POND_LOG: PondLogRules,
    RecordKind.HARVEST_LOT: HarvestLotRules,
    RecordKind.BUYER_LOT: BuyerLotRules,
    RecordKind.TRIP: TripRules,
    RecordKind.PRODUCT_LOT: ProductLotRules,
}
