"""Converts dispatches to their reply model, for Record detail and the forward trace."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.models.product_lot import Dispatch
from goctom.records.schemas import DispatchReply


def load_dispatch_replies(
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
