"""Loads subjects in bulk. The number of queries does not depend on the number of subjects."""

from collections import defaultdict
from collections.abc import Collection, Iterable

from sqlalchemy import Executable, Text, literal_column, select, text
from sqlalchemy.orm import Session

from goctom.core.sql import fetch_dicts, match_any
from goctom.ledger.columns import format_column
from goctom.ledger.key import get_ledger_key
from goctom.ledger.queries import list_events, select_events
from goctom.models.ledger import IS_CHILD_EVENT_SQL, SEALED_PARENT_ID_SQL, LedgerEvent, SubjectType
from goctom.records.verification.rows import (
    SELECT_DISPATCHES,
    SELECT_INPUTS,
    SELECT_PHOTOS,
    SELECT_RECALLS,
    SELECT_ROWS_BY_ID,
)
from goctom.records.verification.subject import RECALLABLE_TYPES, Subject

_SELECT_SUBJECT_EVENTS = select_events(match_any(LedgerEvent.subject_id))
_SELECT_CHILDREN = select(
    LedgerEvent.subject_type, format_column(LedgerEvent.__table__.c.subject_id)
).where(text(IS_CHILD_EVENT_SQL), match_any(literal_column(SEALED_PARENT_ID_SQL, Text)))

# The table name, its statement, and the subject types that can have rows in it.
_ATTACHMENT_TABLES = (
    ("photo", SELECT_PHOTOS, {*RECALLABLE_TYPES, SubjectType.POND_LOG, SubjectType.TRIP}),
    ("lot_input", SELECT_INPUTS, {SubjectType.LOT, SubjectType.PRODUCT_LOT}),
    ("recall", SELECT_RECALLS, RECALLABLE_TYPES),
    ("dispatch", SELECT_DISPATCHES, {SubjectType.PRODUCT_LOT}),
)


def load_subjects(
    session: Session, subject_type: str, statement: Executable, **parameters: object
) -> list[Subject]:
    """Run a statement from `select_rows`. The subjects have no events or attachments yet."""
    rows = fetch_dicts(session, statement, parameters)
    return [Subject(subject_type, row["id"], row) for row in rows]


def load_subjects_by_id(session: Session, subject_type: str, ids: Collection[str]) -> list[Subject]:
    """Return one subject for each of `ids`. Its `row` is None if the row does not exist."""
    statement = SELECT_ROWS_BY_ID.get(subject_type)
    rows = [] if statement is None else fetch_dicts(session, statement, {"ids": ids})
    rows_by_id = {row["id"]: row for row in rows}
    return [Subject(subject_type, subject_id, rows_by_id.get(subject_id)) for subject_id in ids]


def load_sealed_child_ids(
    session: Session, parent_ids: Iterable[str]
) -> defaultdict[str, set[str]]:
    """Return the pond logs, trips and handovers that the ledger links to `parent_ids`, by type.

    Unlike a query of their tables, this finds those whose row was deleted or linked elsewhere.
    """
    ids_by_type = defaultdict(set)
    for subject_type, subject_id in session.connection().execute(
        _SELECT_CHILDREN, {"ids": parent_ids}
    ):
        ids_by_type[subject_type].add(subject_id)
    return ids_by_type


def load_events_and_attachments(session: Session, subjects: Iterable[Subject]) -> None:
    """Give each subject its attachments and its events, verifying each event's hashes."""
    subjects_by_id = {subject.id: subject for subject in subjects}
    ledger_key = get_ledger_key(session)
    for event in list_events(session, _SELECT_SUBJECT_EVENTS, ids=list(subjects_by_id)):
        subjects_by_id[event.subject_id].add_event(event, ledger_key)

    for table_name, statement, subject_types in _ATTACHMENT_TABLES:
        ids = [subject.id for subject in subjects_by_id.values() if subject.type in subject_types]
        for row in fetch_dicts(session, statement, {"ids": ids}) if ids else ():
            subjects_by_id[row["subjectId"]].attachments.setdefault(table_name, []).append(row)
