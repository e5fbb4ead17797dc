"""Dispatches of a released product lot, the last and private step of the chain."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.errors import RuleError
from goctom.core.notifications import Topic, notify_facilities
from goctom.models.ledger import EventAction
from goctom.models.product_lot import Dispatch, ProductLot
from goctom.models.record import RecordStatus
from goctom.records.balances import PRODUCT_LOT_REMAINING_KG, get_balance
from goctom.records.checks import require_available, require_date_between
from goctom.records.client_ids import find_replayed_row, lock_client_id
from goctom.records.errors import RecordErrorCode
from goctom.records.locking import lock_sealed_record
from goctom.records.recall_guard import require_not_recalled
from goctom.records.schemas import DispatchReply, DispatchRequest
from goctom.records.sealed_data import build_row_data
from goctom.records.seals import append_record_event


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


def list_dispatches(
    session: Session, product_lot_ids: Collection[UUID]
) -> defaultdict[UUID, list[DispatchReply]]:
    """Return the dispatches of each of `product_lot_ids`, newest first."""
    dispatches = defaultdict(list)
    for dispatch in session.scalars(
        select(Dispatch)
        .where(Dispatch.product_lot_id.in_(product_lot_ids))
        .order_by(Dispatch.dispatched_on.desc(), Dispatch.id)
    ):
        dispatches[dispatch.product_lot_id].append(DispatchReply.model_validate(dispatch))
    return dispatches
