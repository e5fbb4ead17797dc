"""Rules of a product lot."""

from datetime import date, timedelta

from sqlalchemy import func, select

from goctom.core.codes import generate_code
from goctom.core.limits import TRACE_CODE_LENGTH
from goctom.models.facility import FacilityRole
from goctom.models.product_lot import Dispatch, ProductLot
from goctom.records.checks import require_date_between, require_date_from, require_not_below_used
from goctom.records.draft_schemas import ProductLotDraft
from goctom.records.kinds.inputs import InputRules
from goctom.records.storage.balances import PRODUCT_LOT_DISPATCHED_KG, get_balance
from goctom.records.storage.lot_dates import load_upstream_dates


class ProductLotRules(InputRules[ProductLot, ProductLotDraft]):
    role = FacilityRole.PLANT
    model = ProductLot
    draft_schema = ProductLotDraft

    def check_draft(self) -> None:
        super().check_draft()
        self.record.trace_code = self.record.trace_code or generate_code(TRACE_CODE_LENGTH)

    def check_values(self) -> None:
        product = self.record
        self.require_within_inputs("netKg", product.net_kg)
        upstream_dates = load_upstream_dates(self.session, product.source_ids)
        earliest = max(dates.earliest_pack_on for dates in upstream_dates.values())
        latest = self._find_first_dispatch_date() if product.is_sealed else None
        require_date_between("packedOn", product.packed_on, earliest=earliest, latest=latest)
        if product.processed_on is not None:
            require_date_between(
                "processedOn", product.processed_on, earliest=earliest, latest=product.packed_on
            )
        require_date_from("expiresOn", product.expires_on, product.packed_on + timedelta(days=1))

    def check_correction(self, corrected: ProductLotDraft) -> None:
        dispatched_kg = get_balance(self.session, self.record, PRODUCT_LOT_DISPATCHED_KG)
        require_not_below_used("netKg", corrected.net_kg, dispatched_kg)
        super().check_correction(corrected)

    def get_record_date(self) -> date:
        return self.record.packed_on

    def list_search_terms(self) -> list[str | None]:
        return [self.record.trace_code, self.record.product_type]

    def _find_first_dispatch_date(self) -> date | None:
        return self.session.scalar(
            select(func.min(Dispatch.dispatched_on)).where(
                Dispatch.product_lot_id == self.record.id
            )
        )
