"""Rules of a harvest."""

from datetime import date

from sqlalchemy import select

from goctom.core.errors import RuleError
from goctom.core.sql import match_any
from goctom.models.facility import FacilityRole
from goctom.models.farm_cycle import FarmCycle
from goctom.models.lot import HarvestLot
from goctom.records.checks import get_single_species, require_date_between
from goctom.records.draft_schemas import HarvestLotDraft
from goctom.records.errors import RecordErrorCode
from goctom.records.kinds.base import KindRules
from goctom.records.kinds.lot import assign_lot_code, check_weight_correction
from goctom.records.storage.lot_dates import find_latest_harvest_date
from goctom.records.storage.recall_guard import require_not_recalled
from goctom.records.storage.status_updates import update_cycle_statuses, update_lot_statuses
from goctom.records.storage.tables import SEED_BATCH

_SELECT_SPECIES = select(SEED_BATCH.c.species).where(match_any(SEED_BATCH.c.id))


class HarvestLotRules(KindRules[HarvestLot, FarmCycle, HarvestLotDraft]):
    role = FacilityRole.FARM
    source_field = "sourceCycleIds"
    model = HarvestLot
    source_model = FarmCycle
    draft_schema = HarvestLotDraft

    def check_draft(self) -> None:
        lot = self.record
        for cycle in self.sources:
            if cycle.facility_id != lot.facility_id:
                raise self.build_source_error(cycle.id)
        if len({cycle.pond_id for cycle in self.sources}) > 1:
            raise RuleError(
                RecordErrorCode.MIXED_PONDS,
                "sourceCycleIds must belong to one pond",
                field=self.source_field,
            )
        require_not_recalled(self.session, lot.source_ids, self.source_field)
        batch_ids = [cycle.seed_batch_id for cycle in self.sources]
        species = self.session.scalars(_SELECT_SPECIES, {"ids": batch_ids})
        lot.species = get_single_species("sourceCycleIds", species)
        lot.holder_facility_id = lot.facility_id

    def check_values(self) -> None:
        lot = self.record
        latest = None
        if lot.is_sealed:
            latest = find_latest_harvest_date(self.session, lot.id)
        earliest = max(cycle.stocked_on for cycle in self.sources)
        require_date_between(
            "harvestedOn", self.get_record_date(), earliest=earliest, latest=latest
        )

    def check_correction(self, corrected: HarvestLotDraft) -> None:
        check_weight_correction(self.session, self.record, corrected.weight_kg)

    def prepare_commit(self) -> None:
        assign_lot_code(self.session, self.record, self.get_record_date())

    def update_status(self) -> None:
        update_lot_statuses(self.session, [self.record])

    def update_source_statuses(self) -> None:
        update_cycle_statuses(self.session, self.sources)

    def get_record_date(self) -> date:
        assert self.record.harvested_on is not None, "harvested_on is NULL only in a buyer lot"
        return self.record.harvested_on

    def list_search_terms(self) -> list[str | None]:
        return [self.record.code]
