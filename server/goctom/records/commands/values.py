"""Copies values between a draft schema and its record, and stores them."""

from operator import attrgetter, itemgetter
from typing import Any

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from goctom.core.errors import RuleError
from goctom.core.text import fold_text
from goctom.models.lot import BuyerLot, LotInput
from goctom.models.product_lot import ProductLot
from goctom.models.record import Record
from goctom.models.seed_batch import BATCH_CODE_INDEX
from goctom.records.draft_schemas import Draft
from goctom.records.errors import RecordErrorCode
from goctom.records.kinds.registry import RULES_BY_KIND, AnyRules
from goctom.records.storage.listings import update_listing_dates


def get_draft_values(draft: Draft) -> dict[str, Any]:
    return draft.model_dump(exclude=set(Draft.model_fields))


def get_record_values(record: Record) -> dict[str, Any]:
    """Return the values of `record` that a client writes, in the form of `get_draft_values`."""
    names = RULES_BY_KIND[record.kind].draft_schema.model_fields.keys() - Draft.model_fields.keys()
    values = {name: getattr(record, name) for name in names}
    if isinstance(record, BuyerLot | ProductLot):
        values["inputs"] = [
            {"lot_id": lot_input.lot_id, "weight_kg": lot_input.weight_kg}
            for lot_input in sorted(record.inputs, key=attrgetter("lot_id"))
        ]
    return values


def has_same_values(record: Record, draft: Draft) -> bool:
    values = get_draft_values(draft)
    if "inputs" in values:
        values["inputs"].sort(key=itemgetter("lot_id"))
    return values == get_record_values(record)


def assign_values(record: Record, draft: Draft) -> None:
    values = get_draft_values(draft)
    if isinstance(record, BuyerLot | ProductLot):
        used_by_facility_id = record.facility_id if record.is_sealed else None
        values["inputs"] = [
            LotInput(**lot_input, input_index=index, used_by_facility_id=used_by_facility_id)
            for index, lot_input in enumerate(values["inputs"])
        ]
    for name, value in values.items():
        setattr(record, name, value)


def flush_record(rules: AnyRules) -> None:
    """Write the checked `rules.record`, with the columns that lists sort and search by."""
    session, record = rules.session, rules.record
    previous_date = record.record_date
    record.record_date = rules.get_record_date()
    record.search_text = fold_text(" ".join(filter(None, rules.list_search_terms())))
    session.add(record)
    try:
        session.flush()
    except IntegrityError as error:
        if _is_batch_code_violation(error):
            raise RuleError(
                RecordErrorCode.BATCH_CODE_TAKEN,
                "batchCode is already used by another seed batch of this facility",
                field="batchCode",
            ) from error
        raise
    if previous_date not in (None, record.record_date):
        update_listing_dates(session, record)


def _is_batch_code_violation(error: IntegrityError) -> bool:
    cause = error.orig
    return isinstance(cause, UniqueViolation) and cause.diag.constraint_name == BATCH_CODE_INDEX
