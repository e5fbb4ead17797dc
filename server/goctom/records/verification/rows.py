"""Statements that read the rows under verification, labelled by their sealed keys."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, Executable, FromClause, func, select, text

from goctom.core.sql import match_any
from goctom.ledger.columns import format_column
from goctom.models.facility import select_public_coordinate
from goctom.models.handover import HandoverStatus
from goctom.models.ledger import SubjectType
from goctom.records.sealed_data import get_sealed_columns
from goctom.records.storage.balances import LOT_REMAINING_KG, SEED_BATCH_UNSENT_QTY
from goctom.records.storage.status_updates import (
    CYCLE_HAS_HARVESTS,
    CYCLE_HAS_LOGS,
    CYCLE_HOLDS_HARVEST,
    LOT_HAS_OPEN_HANDOVER,
    LOT_IS_RECEIVED,
)
from goctom.records.storage.tables import (
    DISPATCH,
    FACILITY,
    FARM_CYCLE,
    HANDOVER,
    LOT,
    LOT_INPUT,
    PHOTO,
    POND_LOG,
    PRODUCT_LOT,
    RECALL,
    SEED_BATCH,
    TRIP,
)

SUBJECT_TABLES: dict[str, FromClause] = {
    SubjectType.FACILITY: FACILITY,
    SubjectType.SEED_BATCH: SEED_BATCH,
    SubjectType.FARM_CYCLE: FARM_CYCLE,
    SubjectType.POND_LOG: POND_LOG,
    SubjectType.LOT: LOT,
    SubjectType.TRIP: TRIP,
    SubjectType.PRODUCT_LOT: PRODUCT_LOT,
    SubjectType.HANDOVER: HANDOVER,
}


def _replace_nan(balance: ColumnElement[Any]) -> ColumnElement[Any]:
    """Keep `balance` comparable. The row that holds the NaN fails its own verification."""
    return func.coalesce(func.nullif(balance, text("'NaN'")), 0)


# A lot is accepted at most twice, and only the first handover comes from its author.
_LAST_RECEIVER_ID = (
    select(HANDOVER.c.to_facility_id)
    .where(HANDOVER.c.subject_id == LOT.c.id, HANDOVER.c.status == HandoverStatus.ACCEPTED)
    .order_by(HANDOVER.c.from_facility_id == LOT.c.facility_id)
    .limit(1)
    .scalar_subquery()
)

# What a status is derived from. These read other rows, each verified against its own events.
_STATUS_INPUTS: dict[str, dict[str, ColumnElement[Any]]] = {
    SubjectType.SEED_BATCH: {"unsentQty": _replace_nan(SEED_BATCH_UNSENT_QTY)},
    SubjectType.FARM_CYCLE: {
        "hasLogs": CYCLE_HAS_LOGS,
        "hasHarvests": CYCLE_HAS_HARVESTS,
        "holdsHarvest": CYCLE_HOLDS_HARVEST,
    },
    SubjectType.LOT: {
        "hasOpenHandover": LOT_HAS_OPEN_HANDOVER,
        "isReceived": LOT_IS_RECEIVED,
        "remainingKg": _replace_nan(LOT_REMAINING_KG),
        "lastReceiverId": format_column(_LAST_RECEIVER_ID),
    },
}


def _list_record_columns(
    table: FromClause, author_column: str = "facility_id"
) -> dict[str, ColumnElement[Any]]:
    return {
        "facilityId": table.c[author_column],
        "status": table.c.status,
        **get_sealed_columns(table),
    }


_SUBJECT_COLUMNS: dict[str, Mapping[str, ColumnElement[Any]]] = {
    SubjectType.FACILITY: {
        **{name: FACILITY.c[name] for name in ("code", "name", "role", "district", "status")},
        **{name: select_public_coordinate(name) for name in ("lat", "lng")},
    },
    SubjectType.SEED_BATCH: _list_record_columns(SEED_BATCH),
    SubjectType.FARM_CYCLE: _list_record_columns(FARM_CYCLE),
    SubjectType.POND_LOG: _list_record_columns(POND_LOG),
    SubjectType.LOT: {**_list_record_columns(LOT), "holderFacilityId": LOT.c.holder_facility_id},
    SubjectType.TRIP: _list_record_columns(TRIP, "transporter_facility_id"),
    SubjectType.PRODUCT_LOT: _list_record_columns(PRODUCT_LOT, "plant_facility_id"),
    SubjectType.HANDOVER: get_sealed_columns(HANDOVER),
}


def _format_columns(columns: Mapping[str, ColumnElement[Any]]) -> list[ColumnElement[Any]]:
    return [format_column(column).label(key) for key, column in columns.items()]


def select_rows(subject_type: str, condition: ColumnElement[bool]) -> Executable:
    """Select the rows of `subject_type` that match `condition`, drafts included."""
    table = SUBJECT_TABLES[subject_type]
    columns = _format_columns({"id": table.c.id, **_SUBJECT_COLUMNS[subject_type]})
    status_inputs = [
        value.label(key) for key, value in _STATUS_INPUTS.get(subject_type, {}).items()
    ]
    return select(*columns, *status_inputs).where(condition)


def _select_attachments(
    subject_id: ColumnElement[Any], **columns: ColumnElement[Any]
) -> Executable:
    labelled_columns = _format_columns({"subjectId": subject_id, **columns})
    return select(*labelled_columns).where(match_any(subject_id))


SELECT_ROWS_BY_ID = {
    subject_type: select_rows(subject_type, match_any(table.c.id))
    for subject_type, table in SUBJECT_TABLES.items()
}
SELECT_INPUTS = _select_attachments(
    LOT_INPUT.c.record_id,
    usedByFacilityId=LOT_INPUT.c.used_by_facility_id,
    **get_sealed_columns(LOT_INPUT),
)
SELECT_PHOTOS = _select_attachments(
    PHOTO.c.subject_id, id=PHOTO.c.id, sha256=PHOTO.c.sha256, createdAt=PHOTO.c.created_at
)
SELECT_RECALLS = _select_attachments(
    RECALL.c.record_id, id=RECALL.c.id, **get_sealed_columns(RECALL)
)
SELECT_DISPATCHES = _select_attachments(
    DISPATCH.c.product_lot_id, id=DISPATCH.c.id, **get_sealed_columns(DISPATCH)
)
