"""Rules of a pond log."""

from datetime import date

from goctom.models.facility import FacilityRole
from goctom.models.farm_cycle import FarmCycle
from goctom.models.pond_log import PondLog
from goctom.models.record import RecordStatus
from goctom.records.checks import require_date_between
from goctom.records.draft_schemas import PondLogDraft
from goctom.records.kinds.base import KindRules
from goctom.records.storage.status_updates import update_cycle_statuses


class PondLogRules(KindRules[PondLog, FarmCycle, PondLogDraft]):
    role = FacilityRole.FARM
    source_field = "cycleId"
    model = PondLog
    source_model = FarmCycle
    draft_schema = PondLogDraft

    def check_draft(self) -> None:
        if self.sources[0].facility_id != self.record.facility_id:
            raise self.build_source_error(self.record.cycle_id)

    def check_values(self) -> None:
        require_date_between("date", self.record.date, earliest=self.sources[0].stocked_on)

    def update_source_statuses(self) -> None:
        # A log cannot change the status of a cycle that already has a log or a harvest.
        if self.sources[0].status is RecordStatus.SEALED:
            update_cycle_statuses(self.session, self.sources)

    def get_record_date(self) -> date:
        return self.record.date

    def list_search_terms(self) -> list[str | None]:
        return [self.record.note]
