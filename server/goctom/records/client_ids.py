"""Makes the creation of a row with a client-generated id safe to retry."""

from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.orm import Session

from goctom.core.errors import CommonErrorCode, ConflictError
from goctom.models.base import Base

RowT = TypeVar("RowT", bound=Base)

_LOCK_ID = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("id", type_=Text), 0)))


def lock_client_id(session: Session, client_id: UUID) -> None:
    """Serialize the requests that may insert `client_id`, which has no row to lock yet."""
    session.connection().execute(_LOCK_ID, {"id": str(client_id)})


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
