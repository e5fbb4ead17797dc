"""Converts dispatches to their reply model, for Record detail and the forward trace."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.core.sql import match_any
from goctom.models.product_lot import Dispatch
from goctom.records.schemas import DispatchReply

_SELECT_DISPATCHES = (
    select(Dispatch)
    .where(match_any(Dispatch.product_lot_id))
    .order_by(Dispatch.dispatched_on.desc(), Dispatch.id)
)


def load_dispatch_replies(
    session: Session, product_lot_ids: Collection[UUID]
) -> defaultdict[UUID, list[DispatchReply]]:
    """Return the dispatches of each of `product_lot_ids`, newest first."""
    dispatches = defaultdict(list)
    for dispatch in session.scalars(_SELECT_DISPATCHES, {"ids": product_lot_ids}):
        dispatches[dispatch.product_lot_id].append(DispatchReply.model_validate(dispatch))
    return dispatches
