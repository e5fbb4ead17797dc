"""Dispatches of a released product lot, the last and private step of the chain."""

from uuid import UUID

from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.errors import RuleError
from goctom.core.notifications import Topic, notify_facilities
from goctom.models.ledger import EventAction
from goctom.models.product_lot import Dispatch, ProductLot
from goctom.models.record import RecordStatus
from goctom.records.checks import require_available, require_date_between
from goctom.records.commands.locking import lock_sealed_record
from goctom.records.errors import RecordErrorCode
from goctom.records.schemas import DispatchReply, DispatchRequest
from goctom.records.sealed_data import build_row_data
from goctom.records.seals import append_record_event
from goctom.records.storage.balances import PRODUCT_LOT_REMAINING_KG, get_balance
from goctom.records.storage.client_ids import find_replayed_row, lock_client_id
from goctom.records.storage.recall_guard import require_not_recalled


def dispatch_product_lot(
    session: Session, member: Member, record_id: UUID, request: DispatchRequest
) -> DispatchReply:
    lock_client_id(session, request.id)
    product = lock_sealed_record(session, member, record_id, ProductLot)
    values = {**request.model_dump(), "product_lot_id": product.id}
    if replayed := find_replayed_row(session, Dispatch, values):
        return DispatchReply.model_validate(replayed)

    require_not_recalled(session, [product.id])
    if product.status is not RecordStatus.RELEASED:
        raise RuleError(
            RecordErrorCode.PRODUCT_NOT_RELEASED,
            f"Product lot {product.trace_code} must be released before a dispatch",
        )
    require_date_between("dispatchedOn", request.dispatched_on, earliest=product.packed_on)
    remaining_kg = get_balance(session, product, PRODUCT_LOT_REMAINING_KG)
    require_available("weightKg", request.weight_kg, remaining_kg)

    dispatch = Dispatch(**values)
    session.add(dispatch)
    notify_facilities(session, [member.facility_id], Topic.RECORDS)
    data = {"dispatchId": dispatch.id, **build_row_data(dispatch)}
    append_record_event(session, member, product, EventAction.DISPATCH, data)
    return DispatchReply.model_validate(dispatch)
