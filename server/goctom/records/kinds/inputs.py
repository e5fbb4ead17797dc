"""Rules of the kinds that are made from lots."""

from collections.abc import Collection
from decimal import Decimal
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from goctom.core.errors import RuleError
from goctom.models.lot import BuyerLot, Lot
from goctom.models.product_lot import ProductLot
from goctom.records.checks import get_single_species, require_available
from goctom.records.draft_schemas import BuyerLotDraft, ProductLotDraft
from goctom.records.errors import RecordErrorCode
from goctom.records.kinds.base import KindRules
from goctom.records.kinds.lot import require_lot_in_stock
from goctom.records.storage.balances import LOT_REMAINING_KG
from goctom.records.storage.recall_guard import require_not_recalled
from goctom.records.storage.status_updates import update_lot_statuses
from goctom.records.storage.tables import LOT

OutputT = TypeVar("OutputT", bound=BuyerLot | ProductLot)
OutputDraftT = TypeVar("OutputDraftT", bound=BuyerLotDraft | ProductLotDraft)


class InputRules(KindRules[OutputT, Lot, OutputDraftT]):
    source_field = "inputs"
    source_model = Lot

    def check_draft(self) -> None:
        record = self.record
        remaining_kg = self._get_usable_weights(self.sources)
        require_not_recalled(self.session, record.source_ids, "inputs")
        for index, lot_input in enumerate(record.inputs):
            available = remaining_kg[lot_input.lot_id]
            require_available(f"inputs.{index}.weightKg", lot_input.weight_kg, available)
        record.species = get_single_species("inputs", (lot.species for lot in self.sources))

    def check_correction(self, corrected: OutputDraftT) -> None:
        sealed_kg = {lot_input.lot_id: lot_input.weight_kg for lot_input in self.record.inputs}
        if sorted(lot_input.lot_id for lot_input in corrected.inputs) != sorted(sealed_kg):
            raise RuleError(
                RecordErrorCode.FIELD_NOT_CORRECTABLE,
                "The lotId values of inputs cannot be corrected, only their weightKg",
                field="inputs",
            )
        changed_ids = {
            lot_input.lot_id
            for lot_input in corrected.inputs
            if lot_input.weight_kg != sealed_kg[lot_input.lot_id]
        }
        changed_lots = [lot for lot in self.sources if lot.id in changed_ids]
        remaining_kg = self._get_usable_weights(changed_lots)
        increased_ids = {
            lot_input.lot_id
            for lot_input in corrected.inputs
            if lot_input.weight_kg > sealed_kg[lot_input.lot_id]
        }
        require_not_recalled(self.session, increased_ids, "inputs")
        for index, lot_input in enumerate(corrected.inputs):
            if lot_input.lot_id in increased_ids:
                available = remaining_kg[lot_input.lot_id] + sealed_kg[lot_input.lot_id]
                require_available(f"inputs.{index}.weightKg", lot_input.weight_kg, available)

    def prepare_commit(self) -> None:
        for lot_input in self.record.inputs:
            lot_input.used_by_facility_id = self.record.facility_id

    def update_source_statuses(self) -> None:
        update_lot_statuses(self.session, self.sources)

    def require_within_inputs(self, field: str, output_kg: Decimal) -> None:
        input_kg = sum((lot_input.weight_kg for lot_input in self.record.inputs), Decimal(0))
        if output_kg > input_kg:
            raise RuleError(
                RecordErrorCode.EXCEEDS_INPUTS,
                f"{field} {output_kg} exceeds the sum of inputs, {input_kg}",
                field=field,
                params={"available": input_kg},
            )

    def _get_usable_weights(self, lots: Collection[Lot]) -> dict[UUID, Decimal]:
        """Return the remaining weight of each of `lots`, refusing any that is not in stock."""
        lot_ids = [lot.id for lot in lots]
        for lot in lots:
            require_lot_in_stock(lot, self.record.facility_id, "inputs")
        rows = self.session.execute(select(LOT.c.id, LOT_REMAINING_KG).where(LOT.c.id.in_(lot_ids)))
        return dict(rows.all())
