"""Keeps client-generated ids unique, and makes creating a row with one safe to retry."""

from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Text, bindparam, exists, func, or_, select
from sqlalchemy.orm import Session

from goctom.core.errors import CommonErrorCode, ConflictError
from goctom.models.base import Base
from goctom.models.facility import Facility
from goctom.models.handover import Handover
from goctom.models.record import Record

RowT = TypeVar("RowT", bound=Base)

_LOCK_ID = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("id", type_=Text), 0)))
_IS_SUBJECT_ID = select(
    or_(
        *(
            exists().where(column == bindparam("id"))
            for column in (Facility.id, Record.id, Handover.id)
        )
    )
)


def lock_client_id(session: Session, client_id: UUID) -> None:
    """Serialize the requests that may insert `client_id`, which has no row to lock yet."""
    session.connection().execute(_LOCK_ID, {"id": str(client_id)})


def require_unused_subject_id(session: Session, client_id: UUID) -> None:
    """Refuse the locked `client_id` for a new record or handover if another subject has it.

    Events are looked up by subject id alone, so it must be unique across subject types.
    """
    if session.connection().scalar(_IS_SUBJECT_ID, {"id": client_id}):
        raise ConflictError(
            CommonErrorCode.CONFLICT,
            f"id {client_id} already identifies a facility, a record or a handover",
            field="id",
        )


def find_replayed_row(
    session: Session, model: type[RowT], values: Mapping[str, object]
) -> RowT | None:
    """Return the row that an earlier request created from the same `values`, id included."""
    row = session.get(model, values["id"])
    if row is not None and any(getattr(row, name) != value for name, value in values.items()):
        raise ConflictError(
            CommonErrorCode.CONFLICT,
            f"id {values['id']} belongs to a {model.__tablename__} with other values",
            field="id",
        )
    return row
