"""Finds the released product that a trace code names."""

from sqlalchemy import Text, bindparam, literal_column, select, text
from sqlalchemy.orm import Session

from goctom.models.ledger import (
    IS_PRODUCT_EVENT_SQL,
    SEALED_TRACE_CODE_SQL,
    EventAction,
    LedgerEvent,
)
from goctom.models.record import RecordStatus
from goctom.records.storage.tables import PRODUCT_LOT
from goctom.records.verification.path import ProductPath, load_product_path
from goctom.trace.errors import ProductNotFoundError

# The ledger comes first, so that a printed code still finds its product, as a mismatch, after the
# row was deleted or given another code.
_SELECT_PRODUCT_IDS = select(
    select(LedgerEvent.subject_id)
    .where(
        text(IS_PRODUCT_EVENT_SQL), literal_column(SEALED_TRACE_CODE_SQL, Text) == bindparam("code")
    )
    .limit(1)
    .scalar_subquery(),
    select(PRODUCT_LOT.c.id)
    .where(PRODUCT_LOT.c.trace_code == bindparam("code"))
    .limit(1)
    .scalar_subquery(),
)


def load_released_path(session: Session, trace_code: str) -> ProductPath:
    """Load the path of a product that its row or its events call released."""
    product_ids = session.connection().execute(_SELECT_PRODUCT_IDS, {"code": trace_code}).one()
    for product_id in dict.fromkeys(filter(None, product_ids)):
        path = load_product_path(session, str(product_id))
        stored_status = (path.product.row or {}).get("status")
        if stored_status == RecordStatus.RELEASED or path.product.list_events(EventAction.RELEASE):
            return path
    raise ProductNotFoundError
