"""Stops the use of recalled stock, also when a recall and a use run concurrently.

A transaction that uses stock holds the lineage lock in shared mode. One that must see every
descendant of a record holds it exclusively.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, func, select
from sqlalchemy.orm import Session, aliased

from goctom.core.errors import RuleError
from goctom.core.sql import match_any
from goctom.models.recall import Recall, RecallScope
from goctom.records.errors import RecordErrorCode
from goctom.records.storage.tables import RECORD

_LINEAGE_LOCK_KEY = func.hashtextextended("record_lineage", 0)
_LOCK_SHARED = select(func.pg_advisory_xact_lock_shared(_LINEAGE_LOCK_KEY))
_LOCK_EXCLUSIVE = select(func.pg_advisory_xact_lock(_LINEAGE_LOCK_KEY))

_recall = aliased(Recall)
_scope = aliased(RecallScope)


def match_recalled(record_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Return the condition that an active recall reaches the column `record_id`."""
    return exists().where(
        _scope.record_id == record_id, _recall.id == _scope.recall_id, _recall.lifted_at.is_(None)
    )


_SELECT_RECALLED_ID = (
    select(RECORD.c.id).where(match_any(RECORD.c.id), match_recalled(RECORD.c.id)).limit(1)
)


def lock_lineage(session: Session) -> None:
    """Wait for running uses of stock, and block new ones until this transaction ends."""
    session.execute(_LOCK_EXCLUSIVE)


def require_not_recalled(
    session: Session, record_ids: Collection[UUID], field: str | None = None
) -> None:
    """Refuse recalled `record_ids`. Take every row lock before calling this."""
    connection = session.connection()
    connection.execute(_LOCK_SHARED)
    recalled_id = connection.scalar(_SELECT_RECALLED_ID, {"ids": record_ids})
    if recalled_id is not None:
        raise RuleError(
            RecordErrorCode.RECORD_RECALLED, f"Record {recalled_id} is recalled", field=field
        )
