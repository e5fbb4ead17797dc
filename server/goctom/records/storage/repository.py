"""Loads and locks records of any kind.

Every writer takes its locks in this order: client id, facility, record rows by id, lineage,
lot code counter, chain.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Uuid, bindparam, select
from sqlalchemy.orm import Session, selectinload, with_polymorphic

from goctom.core.errors import NotFoundError
from goctom.core.sql import match_any, match_selected
from goctom.models.farm_cycle import FarmCycle
from goctom.models.lot import BuyerLot, HarvestLot
from goctom.models.pond_log import PondLog
from goctom.models.product_lot import ProductLot
from goctom.models.record import Record
from goctom.models.seed_batch import SeedBatch
from goctom.models.trip import Trip
from goctom.records.errors import RecordErrorCode
from goctom.records.storage.lineage import select_dependency_ids
from goctom.records.storage.tables import RECORD

_ANY_RECORD = with_polymorphic(
    Record, [SeedBatch, FarmCycle, PondLog, HarvestLot, BuyerLot, Trip, ProductLot]
)
_HAS_ID = match_any(RECORD.c.id)
_LOAD_RECORDS = (
    select(_ANY_RECORD)
    .where(_HAS_ID)
    .options(selectinload(_ANY_RECORD.BuyerLot.inputs), selectinload(_ANY_RECORD.ProductLot.inputs))
    .execution_options(populate_existing=True)
)
_LOCK_IN_ID_ORDER = select(RECORD.c.id).order_by(RECORD.c.id).with_for_update(key_share=True)
_LOCK_RECORDS = _LOCK_IN_ID_ORDER.where(_HAS_ID)
_LOCK_DEPENDENCIES = _LOCK_IN_ID_ORDER.where(
    match_selected(RECORD.c.id, select_dependency_ids(bindparam("record_id", type_=Uuid)))
)


class RecordNotFoundError(NotFoundError):
    def __init__(self, record_id: UUID) -> None:
        super().__init__(RecordErrorCode.RECORD_NOT_FOUND, f"Record {record_id} not found")


def load_records(session: Session, record_ids: Collection[UUID]) -> dict[UUID, Record]:
    """Return the records among `record_ids` that exist, each as the class of its kind."""
    if not record_ids:
        return {}
    records = session.scalars(_LOAD_RECORDS, {"ids": record_ids})
    return {record.id: record for record in records}


def lock_records(session: Session, record_ids: Collection[UUID]) -> dict[UUID, Record]:
    """Lock the records in id order, then load them.

    Loading is a second statement because one that waited for a lock sees stale joined rows.
    """
    locked_ids = session.connection().scalars(_LOCK_RECORDS, {"ids": record_ids}).all()
    return load_records(session, locked_ids)


def lock_dependencies(session: Session, record_id: UUID) -> dict[UUID, Record]:
    """Lock and load the record together with every record whose values its rules read."""
    locked_ids = session.connection().scalars(_LOCK_DEPENDENCIES, {"record_id": record_id}).all()
    return load_records(session, locked_ids)


def get_record(session: Session, record_id: UUID) -> Record:
    record = load_records(session, [record_id]).get(record_id)
    if record is None:
        raise RecordNotFoundError(record_id)
    return record
