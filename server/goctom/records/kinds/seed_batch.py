"""Rules of a seed batch."""

from datetime import date

from sqlalchemy import exists, func, select

from goctom.core.errors import RuleError
from goctom.models.facility import FacilityRole
from goctom.models.record import Record, RecordStatus
from goctom.models.seed_batch import SeedBatch
from goctom.records.checks import require_date_between, require_not_below_used
from goctom.records.draft_schemas import SeedBatchDraft
from goctom.records.errors import RecordErrorCode
from goctom.records.kinds.base import KindRules
from goctom.records.storage.balances import SEED_BATCH_SENT_QTY, get_balance
from goctom.records.storage.lineage import match_lots_of_batch
from goctom.records.storage.recall_guard import lock_lineage
from goctom.records.storage.status_updates import update_seed_batch_status
from goctom.records.storage.tables import FARM_CYCLE, match_sealed


def require_open_batch(batch: SeedBatch, field: str) -> None:
    if batch.status is RecordStatus.CLOSED:
        raise RuleError(
            RecordErrorCode.BATCH_CLOSED, f"Seed batch {batch.batch_code} is closed", field=field
        )


class SeedBatchRules(KindRules[SeedBatch, Record, SeedBatchDraft]):
    role = FacilityRole.HATCHERY
    model = SeedBatch
    draft_schema = SeedBatchDraft

    def check_values(self) -> None:
        latest = self._find_first_stocking_date() if self.record.is_sealed else None
        require_date_between("producedOn", self.record.produced_on, latest=latest)

    def check_correction(self, corrected: SeedBatchDraft) -> None:
        batch = self.record
        if corrected.quantity != batch.quantity:
            require_open_batch(batch, "quantity")
            sent_qty = get_balance(self.session, batch, SEED_BATCH_SENT_QTY)
            require_not_below_used("quantity", corrected.quantity, sent_qty)
        if corrected.species != batch.species:
            self._require_no_harvest()

    def update_status(self) -> None:
        update_seed_batch_status(self.session, self.record)

    def get_record_date(self) -> date:
        return self.record.produced_on

    def list_search_terms(self) -> list[str | None]:
        return [self.record.batch_code, self.record.broodstock_origin]

    def _find_first_stocking_date(self) -> date | None:
        first_date: date | None = self.session.scalar(
            select(func.min(FARM_CYCLE.c.stocked_on)).where(
                FARM_CYCLE.c.seed_batch_id == self.record.id, match_sealed(FARM_CYCLE)
            )
        )
        return first_date

    def _require_no_harvest(self) -> None:
        lock_lineage(self.session)
        if self.session.scalar(select(exists().where(match_lots_of_batch(self.record.id)))):
            raise RuleError(
                RecordErrorCode.SPECIES_IN_USE,
                f"species {self.record.species} is already sealed in harvest lots of this batch",
                field="species",
            )
