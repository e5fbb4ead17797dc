"""Reads of the ledger table."""

from collections.abc import Iterable, Iterator
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from goctom.ledger.columns import format_column
from goctom.ledger.verifier import StoredEvent
from goctom.models.ledger import EventAction, LedgerEvent

STREAM_BATCH_SIZE = 5000

_SELECT_EVENTS = select(
    *(format_column(LedgerEvent.__table__.c[name]) for name in StoredEvent._fields)
).order_by(LedgerEvent.seq)


def list_events(session: Session, condition: ColumnElement[bool]) -> list[StoredEvent]:
    """Return the events that match `condition`, in `seq` order."""
    rows = session.connection().execute(_SELECT_EVENTS.where(condition)).all()
    return list(map(StoredEvent._make, rows))


def stream_event_batches(session: Session) -> Iterator[list[StoredEvent]]:
    """Yield the whole ledger in `seq` order, holding one batch in memory at a time."""
    statement = _SELECT_EVENTS.execution_options(yield_per=STREAM_BATCH_SIZE)
    with session.connection().execute(statement) as result:
        for rows in result.partitions():
            yield list(map(StoredEvent._make, rows))


def find_latest_event_id(
    session: Session, subject_id: UUID, actions: Iterable[EventAction]
) -> UUID | None:
    """Return the id of the latest event on `subject_id` whose action is in `actions`."""
    return session.scalar(
        select(LedgerEvent.id)
        .where(LedgerEvent.subject_id == subject_id, LedgerEvent.action.in_(actions))
        .order_by(LedgerEvent.seq.desc())
        .limit(1)
    )
