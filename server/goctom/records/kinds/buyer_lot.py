"""Rules of a collector's merged or split lot."""

from datetime import date

from goctom.models.facility import FacilityRole
from goctom.models.lot import BuyerLot
from goctom.records.draft_schemas import BuyerLotDraft
from goctom.records.kinds.inputs import InputRules
from goctom.records.kinds.lot import assign_lot_code, check_weight_correction
from goctom.records.storage.status_updates import update_lot_statuses


class BuyerLotRules(InputRules[BuyerLot, BuyerLotDraft]):
    role = FacilityRole.TRANSPORT
    model = BuyerLot
    draft_schema = BuyerLotDraft

    def check_draft(self) -> None:
        super().check_draft()
        cycle_ids = {cycle_id for lot in self.sources for cycle_id in lot.source_cycle_ids}
        self.record.source_cycle_ids = sorted(cycle_ids)
        self.record.holder_facility_id = self.record.facility_id

    def check_values(self) -> None:
        self.require_within_inputs("weightKg", self.record.weight_kg)

    def check_correction(self, corrected: BuyerLotDraft) -> None:
        check_weight_correction(self.session, self.record, corrected.weight_kg)
        super().check_correction(corrected)

    def prepare_commit(self) -> None:
        super().prepare_commit()
        assign_lot_code(self.session, self.record, self.get_record_date())

    def update_status(self) -> None:
        update_lot_statuses(self.session, [self.record])

    def get_record_date(self) -> date:
        """A buyer lot has no date field, so it takes the latest harvest date of its inputs."""
        return max(lot.record_date for lot in self.sources)

    def list_search_terms(self) -> list[str | None]:
        return [self.record.code]
