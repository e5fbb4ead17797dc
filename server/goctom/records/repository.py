"""Loads and locks records of any kind.

Every writer takes its locks in this order: client id, facility, record rows by id, lineage,
lot code counter, chain.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.orm import Session, selectinload, with_polymorphic

from goctom.core.errors import NotFoundError
from goctom.models.farm_cycle import FarmCycle
from goctom.models.lot import BuyerLot, HarvestLot
from goctom.models.pond_log import PondLog
from goctom.models.product_lot import ProductLot
from goctom.models.record import Record
from goctom.models.seed_batch import SeedBatch
from goctom.models.trip import Trip
from goctom.records.errors import RecordErrorCode
from goctom.records.tables import RECORD

_ANY_RECORD = with_polymorphic(
    Record, [SeedBatch, FarmCycle, PondLog, HarvestLot, BuyerLot, Trip, ProductLot]
)
_HAS_ID = RECORD.c.id == any_(bindparam("ids", type_=ARRAY(Uuid)))
_LOAD_RECORDS = (
    select(_ANY_RECORD)
    .where(_HAS_ID)
    .options(selectinload(_ANY_RECORD.BuyerLot.inputs), selectinload(_ANY_RECORD.ProductLot.inputs))
    .execution_options(populate_existing=True)
)
_LOCK_RECORDS = (
    select(RECORD.c.id).where(_HAS_ID).order_by(RECORD.c.id).with_for_update(key_share=True)
)


class RecordNotFoundError(NotFoundError):
    def __init__(self, record_id: UUID) -> None:
        super().__init__(RecordErrorCode.RECORD_NOT_FOUND, f"Record {record_id} not found")


def load_records(session: Session, record_ids: Collection[UUID]) -> dict[UUID, Record]:
    """Return the records among `record_ids` that exist, each as the class of its kind."""
    if not record_ids:
        return {}
    records = session.scalars(_LOAD_RECORDS, {"ids": list(record_ids)})
    return {record.id: record for record in records}


def lock_records(session: Session, record_ids: Collection[UUID]) -> dict[UUID, Record]:
    """Lock the records in id order, then load them.

    Loading is a second statement because one that waited for a lock sees stale joined rows.
    """
    session.execute(_LOCK_RECORDS, {"ids": list(record_ids)})
    return load_records(session, record_ids)


def get_record(session: Session, record_id: UUID) -> Record:
    record = load_records(session, [record_id]).get(record_id)
    if record is None:
        raise RecordNotFoundError(record_id)
    return record
