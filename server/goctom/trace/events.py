"""The public list of a path's events."""

from collections.abc import Iterator
from uuid import UUID

from goctom.core.pagination import InvalidCursorError, Page, PageRequest
from goctom.ledger.verifier import IntactEvent, StoredEvent
from goctom.records.verification.checks import verify_subject
from goctom.records.verification.schemas import get_badge
from goctom.records.verification.subject import Subject
from goctom.trace.path_index import PathIndex, get_kind, get_label, truncate_text
from goctom.trace.privacy import PRIVATE_ACTIONS, get_public_values
from goctom.trace.schemas import Stage, TraceEvent, TraceField

# A subject, one of its events, that event's content unless it was altered, and its facility's id.
PathEvent = tuple[Subject, StoredEvent, IntactEvent | None, str | None]


def iterate_public_events(index: PathIndex) -> Iterator[PathEvent]:
    for subject in index.subjects.values():
        for event in subject.events:
            if event.stored.action not in PRIVATE_ACTIONS:
                yield subject, event.stored, event, index.get_facility_id(subject, event.stored)
        for stored in subject.altered_events:
            yield subject, stored, None, index.get_facility_id(subject)


def build_event_page(
    index: PathIndex, stage: Stage | None, facility_id: UUID | None, page: PageRequest
) -> Page[TraceEvent]:
    """Return the matching events, oldest first. The cursor is the last `seq` of a page."""
    after_seq = _parse_cursor(page.cursor)
    matches = [
        (subject, stored, event, event_facility_id)
        for subject, stored, event, event_facility_id in iterate_public_events(index)
        if stored.seq > after_seq
        and (stage is None or stage == index.get_stage(event_facility_id))
        and (facility_id is None or str(facility_id) == event_facility_id)
    ]
    matches.sort(key=lambda match: match[1].seq)
    items = [_build_trace_event(index, match) for match in matches[: page.limit]]
    return Page(items=items, next_cursor=str(items[-1].seq) if len(matches) > page.limit else None)


def get_event_label(index: PathIndex, subject: Subject) -> str | None:
    """Return the subject's code. A handover, trip or stocking takes that of its lot or batch."""
    sealed = subject.sealed
    linked_id = sealed.get("subjectId") or sealed.get("lotId") or sealed.get("seedBatchId", "")
    return get_label(index.subjects.get(linked_id, subject))


def _parse_cursor(cursor: str | None) -> float:
    try:
        return int(cursor) if cursor else float("-inf")
    except ValueError as error:
        raise InvalidCursorError from error


def _build_trace_event(index: PathIndex, path_event: PathEvent) -> TraceEvent:
    subject, stored, event, facility_id = path_event
    failing_seqs = [failure.event_seq for failure in verify_subject(subject)]
    return TraceEvent(
        seq=stored.seq,
        id=stored.id,
        hash=truncate_text(stored.hash),
        type=stored.type if event else None,
        action=stored.action if event else None,
        created_at=stored.created_at if event else None,
        kind=get_kind(subject),
        label=get_event_label(index, subject),
        stage=index.get_stage(facility_id),
        facility_id=facility_id,
        facility_name=index.get_facility_name(facility_id),
        badge=get_badge(stored.seq in failing_seqs),
        fields=_list_fields(event) if event else [],
    )


def _list_fields(event: IntactEvent) -> list[TraceField]:
    values = get_public_values(event)
    return [TraceField(field=field, value=str(value)) for field, value in values.items()]
