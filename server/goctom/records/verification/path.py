"""Loads everything that a product lot was made from, with one query for each table."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any

from sqlalchemy import and_, or_, select
from sqlalchemy.orm import Session

from goctom.core.sql import match_any, match_selected
from goctom.ledger.queries import list_events, select_events
from goctom.models.handover import HandoverStatus
from goctom.models.ledger import EventAction, LedgerEvent, SubjectType
from goctom.models.record import RecordStatus
from goctom.records.storage.lineage import extend_upstream
from goctom.records.storage.tables import (
    FARM_CYCLE,
    HANDOVER,
    LOT,
    LOT_INPUT,
    POND_LOG,
    SEED_BATCH,
    TRIP,
)
from goctom.records.verification.loading import (
    load_events_and_attachments,
    load_sealed_child_ids,
    load_subjects,
    load_subjects_by_id,
)
from goctom.records.verification.relevance import select_relevant_subjects
from goctom.records.verification.rows import select_rows
from goctom.records.verification.subject import Subject

_SOURCE_LOTS = extend_upstream(
    select(LOT_INPUT.c.lot_id.label("id")).where(match_any(LOT_INPUT.c.record_id))
)
_SELECT_LOTS = select_rows(SubjectType.LOT, match_selected(LOT.c.id, select(_SOURCE_LOTS)))
_SELECT_CYCLES = select_rows(SubjectType.FARM_CYCLE, match_any(FARM_CYCLE.c.id))
_SELECT_BATCHES = select_rows(SubjectType.SEED_BATCH, match_any(SEED_BATCH.c.id))
_SELECT_POND_LOGS = select_rows(SubjectType.POND_LOG, match_any(POND_LOG.c.cycle_id))
_SELECT_TRIPS = select_rows(SubjectType.TRIP, match_any(TRIP.c.lot_id))
_SELECT_HANDOVERS = select_rows(
    SubjectType.HANDOVER,
    or_(
        match_any(HANDOVER.c.subject_id, "lot_ids"),
        and_(
            match_any(HANDOVER.c.subject_id, "batch_ids"),
            match_any(HANDOVER.c.to_facility_id, "farm_ids"),
        ),
    ),
)
_SELECT_EVENTS_BY_SEQ = select_events(match_any(LedgerEvent.seq, "seqs"))


@dataclass(frozen=True)
class ProductPath:
    product: Subject
    # Records, handovers and facilities by id. The product is among them.
    subjects: dict[str, Subject]
    # The values in the release's `pathSeqs` whose event no longer exists.
    missing_seqs: list[int]


def load_product_path(session: Session, product_lot_id: str) -> ProductPath:
    [product] = load_subjects_by_id(session, SubjectType.PRODUCT_LOT, [product_lot_id])
    linked_subjects = [*_load_sources(session, product_lot_id), product]
    linked_subjects += _load_unlinked_children(session, product, linked_subjects)
    load_events_and_attachments(session, linked_subjects)
    relevant_subjects = select_relevant_subjects(product, linked_subjects)
    subjects = {subject.id: subject for subject in [*relevant_subjects, product]}
    _add_subjects(session, subjects, {SubjectType.FACILITY: _list_facility_ids(subjects.values())})

    # An altered or deleted link hides its sources from the walk, but the release lists them all.
    releases = product.list_events(EventAction.RELEASE)
    sealed_seqs = releases[0].data["pathSeqs"] if releases else ()
    unreached_seqs = set(sealed_seqs).difference(list_seqs(subjects.values()))
    if unreached_seqs:
        ids_by_type = defaultdict(set)
        for event in list_events(session, _SELECT_EVENTS_BY_SEQ, seqs=unreached_seqs):
            unreached_seqs.discard(event.seq)
            ids_by_type[event.subject_type].add(event.subject_id)
        _add_subjects(session, subjects, ids_by_type)
    return ProductPath(product, subjects, sorted(unreached_seqs))


def list_seqs(subjects: Iterable[Subject]) -> list[int]:
    seqs: list[int] = []
    for subject in subjects:
        for event in subject.events:
            seqs.append(event.stored.seq)
        for altered_event in subject.altered_events:
            seqs.append(altered_event.seq)
    return seqs


def _load_sources(session: Session, product_lot_id: str) -> list[Subject]:
    lots = load_subjects(session, SubjectType.LOT, _SELECT_LOTS, ids=[product_lot_id])
    lot_ids = [lot.id for lot in lots]
    cycle_ids = set().union(*_list_stored_values(lots, "sourceCycleIds"))
    cycles = load_subjects(session, SubjectType.FARM_CYCLE, _SELECT_CYCLES, ids=cycle_ids)
    batch_ids = set(_list_stored_values(cycles, "seedBatchId"))
    handovers = load_subjects(
        session,
        SubjectType.HANDOVER,
        _SELECT_HANDOVERS,
        lot_ids=lot_ids,
        batch_ids=batch_ids,
        farm_ids=set(_list_stored_values(cycles, "facilityId")),
    )
    return [
        *load_subjects(session, SubjectType.SEED_BATCH, _SELECT_BATCHES, ids=batch_ids),
        *cycles,
        *load_subjects(session, SubjectType.POND_LOG, _SELECT_POND_LOGS, ids=cycle_ids),
        *lots,
        *load_subjects(session, SubjectType.TRIP, _SELECT_TRIPS, ids=lot_ids),
        *handovers,
    ]


def _load_unlinked_children(
    session: Session, product: Subject, linked_subjects: list[Subject]
) -> list[Subject]:
    """Load the subjects that events link to `linked_subjects` and that the rows did not reach."""
    parent_types = {SubjectType.LOT}
    # After the release, its `pathSeqs` list every pond log and seed handover of the path.
    if (product.row or {}).get("status") != RecordStatus.RELEASED:
        parent_types |= {SubjectType.FARM_CYCLE, SubjectType.SEED_BATCH}
    parent_ids = [subject.id for subject in linked_subjects if subject.type in parent_types]
    linked_ids = {subject.id for subject in linked_subjects}
    children = []
    for subject_type, child_ids in load_sealed_child_ids(session, parent_ids).items():
        if unlinked_ids := child_ids - linked_ids:
            children += load_subjects_by_id(session, subject_type, unlinked_ids)
    return children


def _list_stored_values(subjects: Iterable[Subject], key: str) -> list[Any]:
    return [subject.row[key] for subject in subjects if subject.row and subject.row[key]]


def _list_facility_ids(subjects: Iterable[Subject]) -> set[str]:
    """Return the authors of the records and the receivers of the accepted handovers."""
    return {
        snapshot.stored.facility_id
        for subject in subjects
        if (snapshot := subject.latest_snapshot)
        and snapshot.data.get("status") != HandoverStatus.REJECTED
    }


def _add_subjects(
    session: Session, subjects: dict[str, Subject], ids_by_type: dict[str, set[str]]
) -> None:
    """Load those of `ids_by_type` that are not yet in `subjects`, and add them to it."""
    added_subjects = []
    for subject_type, ids in ids_by_type.items():
        for subject in load_subjects_by_id(session, subject_type, ids.difference(subjects)):
            subjects[subject.id] = subject
            added_subjects.append(subject)
    load_events_and_attachments(session, added_subjects)
