"""Reads of the ledger table."""

from collections.abc import Iterable
from operator import attrgetter
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, and_, select
from sqlalchemy.orm import Session

from goctom.core.pagination import PageRequest, fetch_page
from goctom.ledger.columns import format_column
from goctom.ledger.key import get_ledger_key
from goctom.ledger.verifier import IntactEvent, StoredEvent, verify_event
from goctom.models.ledger import EventAction, LedgerEvent

EVENT_BATCH_SIZE = 2000

_SELECT_EVENTS = select(
    *(format_column(LedgerEvent.__table__.c[name]) for name in StoredEvent._fields)
)


def select_events(*conditions: ColumnElement[bool]) -> Executable:
    """Build a statement for `list_events`: the events that match `conditions`."""
    return _SELECT_EVENTS.where(*conditions)


def list_events(session: Session, statement: Executable, **parameters: object) -> list[StoredEvent]:
    """Return the events in `seq` order. PostgreSQL sorts these wide rows far more slowly."""
    rows = session.connection().execute(statement, parameters).all()
    return sorted(map(StoredEvent._make, rows), key=attrgetter("seq"))


def list_subject_events(
    session: Session, subject_id: UUID, actions: Iterable[str]
) -> list[StoredEvent]:
    return list_events(session, select_events(_match_actions(subject_id, actions)))


def list_event_batch(session: Session, after_seq: int | None) -> list[StoredEvent]:
    """Return the next batch of a scan of the whole ledger. `after_seq` is None for the first."""
    conditions = () if after_seq is None else (LedgerEvent.seq > after_seq,)
    statement = _SELECT_EVENTS.where(*conditions).order_by(LedgerEvent.seq).limit(EVENT_BATCH_SIZE)
    return list_events(session, statement)


def fetch_intact_events(
    session: Session, subject_id: UUID, actions: Iterable[str], page: PageRequest
) -> tuple[list[IntactEvent], str | None]:
    """Return a page of a subject's events, newest first, without those that fail verification."""
    statement = _SELECT_EVENTS.where(_match_actions(subject_id, actions))
    rows, next_cursor = fetch_page(session, statement, page, order_by=(LedgerEvent.seq,))
    return _keep_intact_events(session, map(StoredEvent._make, rows)), next_cursor


def list_intact_events(
    session: Session, subject_id: UUID, actions: Iterable[str]
) -> list[IntactEvent]:
    """Return a subject's events in `seq` order, without those that fail verification."""
    return _keep_intact_events(session, list_subject_events(session, subject_id, actions))


def find_latest_event_id(
    session: Session, subject_id: UUID, actions: Iterable[EventAction]
) -> UUID | None:
    """Return the id of the latest event on `subject_id` whose action is in `actions`."""
    return session.scalar(
        select(LedgerEvent.id)
        .where(_match_actions(subject_id, actions))
        .order_by(LedgerEvent.seq.desc())
        .limit(1)
    )


def _match_actions(subject_id: UUID, actions: Iterable[str]) -> ColumnElement[bool]:
    return and_(LedgerEvent.subject_id == subject_id, LedgerEvent.action.in_(list(actions)))


def _keep_intact_events(session: Session, events: Iterable[StoredEvent]) -> list[IntactEvent]:
    ledger_key = get_ledger_key(session)
    return list(filter(None, (verify_event(event, ledger_key) for event in events)))
