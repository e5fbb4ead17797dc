"""Rules of a stocking."""

from datetime import date
from decimal import Decimal

from sqlalchemy import func, select

from goctom.core.errors import RuleError
from goctom.models.facility import FacilityRole
from goctom.models.farm_cycle import FarmCycle
from goctom.models.pond import Pond
from goctom.models.seed_batch import SeedBatch
from goctom.records.checks import require_available, require_date_between
from goctom.records.draft_schemas import FarmCycleDraft
from goctom.records.errors import RecordErrorCode
from goctom.records.kinds.base import KindRules
from goctom.records.storage.balances import get_balance, select_seed_balance
from goctom.records.storage.listings import is_listed
from goctom.records.storage.recall_guard import require_not_recalled
from goctom.records.storage.tables import LOT, POND_LOG, match_sealed


class FarmCycleRules(KindRules[FarmCycle, SeedBatch, FarmCycleDraft]):
    role = FacilityRole.FARM
    source_field = "seedBatchId"
    model = FarmCycle
    source_model = SeedBatch
    draft_schema = FarmCycleDraft

    def check_draft(self) -> None:
        cycle = self.record
        if not is_listed(self.session, cycle.seed_batch_id, cycle.facility_id):
            raise self.build_source_error(cycle.seed_batch_id)
        self._copy_pond()
        require_not_recalled(self.session, cycle.source_ids, self.source_field)
        require_available("stockedQty", cycle.stocked_qty, self._get_seed_balance())

    def check_values(self) -> None:
        require_date_between(
            "stockedOn",
            self.record.stocked_on,
            earliest=self.sources[0].produced_on,
            latest=self._find_first_activity_date() if self.record.is_sealed else None,
        )

    def check_correction(self, corrected: FarmCycleDraft) -> None:
        cycle = self.record
        if corrected.stocked_qty > cycle.stocked_qty:
            require_not_recalled(self.session, cycle.source_ids, "stockedQty")
            available = self._get_seed_balance() + cycle.stocked_qty
            require_available("stockedQty", corrected.stocked_qty, available)

    def get_record_date(self) -> date:
        return self.record.stocked_on

    def list_search_terms(self) -> list[str | None]:
        return [self.sources[0].batch_code]

    def _get_seed_balance(self) -> Decimal:
        balance = select_seed_balance(self.record.facility_id)
        return get_balance(self.session, self.sources[0], balance)

    def _copy_pond(self) -> None:
        cycle = self.record
        pond = self.session.get(Pond, cycle.pond_id)
        if pond is None or pond.facility_id != cycle.facility_id:
            raise RuleError(
                RecordErrorCode.SOURCE_NOT_FOUND,
                f"pondId {cycle.pond_id} is not a pond of this facility",
                field="pondId",
            )
        cycle.pond_name = pond.name
        cycle.pond_area_m2 = pond.area_m2
        cycle.mangrove_cover_pct = pond.mangrove_cover_pct

    def _find_first_activity_date(self) -> date | None:
        first_log = select(func.min(POND_LOG.c.date)).where(
            POND_LOG.c.cycle_id == self.record.id, match_sealed(POND_LOG)
        )
        first_harvest = select(func.min(LOT.c.harvested_on)).where(
            LOT.c.source_cycle_ids.contains([self.record.id]), match_sealed(LOT)
        )
        first_date: date | None = self.session.scalar(
            select(func.least(first_log.scalar_subquery(), first_harvest.scalar_subquery()))
        )
        return first_date
