"""The pure comparison of a loaded subject with its events."""

from collections.abc import Iterable, Iterator
from operator import itemgetter

from goctom.ledger.canonical import encode_canonical_json
from goctom.ledger.verifier import IntactEvent, StoredEvent
from goctom.models.facility import FacilityStatus
from goctom.models.ledger import EventAction, SubjectType
from goctom.models.record import UNSEALED_STATUSES
from goctom.records.verification.schemas import FailureReason, FieldDifference, VerificationFailure
from goctom.records.verification.states import derive_state
from goctom.records.verification.subject import (
    RECALLABLE_TYPES,
    Subject,
    Values,
    parse_subject_type,
)

_REASON_ORDER = list(FailureReason)


def verify_subject(subject: Subject) -> list[VerificationFailure]:
    """Return the failures of `subject`. A draft has none."""
    if subject.altered_events:
        # The row cannot be compared with values that are no longer known.
        return [
            _build_failure(FailureReason.EVENT_ALTERED, subject, event)
            for event in subject.altered_events
        ]
    if not subject.events:
        return [] if is_draft(subject) else [_build_failure(FailureReason.RECORD_UNSEALED, subject)]

    failures = _verify_row(subject)
    if subject.type in RECALLABLE_TYPES:
        failures += _verify_attachments(subject, "recall", _build_expected_recalls(subject))
        failures += _verify_attachments(subject, "dispatch", _build_expected_dispatches(subject))
    return failures


def is_draft(subject: Subject) -> bool:
    """Return whether `subject` has no event and its row claims none."""
    if subject.events or subject.altered_events or subject.type == SubjectType.HANDOVER:
        return False
    is_facility = subject.type == SubjectType.FACILITY
    statuses = (FacilityStatus.PENDING,) if is_facility else UNSEALED_STATUSES
    return subject.row is not None and subject.row["status"] in statuses


def sort_failures(failures: Iterable[VerificationFailure]) -> list[VerificationFailure]:
    """Order `failures` so that the first is the most direct evidence."""
    return sorted(
        failures, key=lambda failure: (_REASON_ORDER.index(failure.reason), failure.event_seq or 0)
    )


def _verify_row(subject: Subject) -> list[VerificationFailure]:
    row, snapshot = subject.row, subject.latest_snapshot
    event = (snapshot or subject.events[0]).stored
    if row is None:
        return [_build_failure(FailureReason.RECORD_MISSING, subject, event)]
    # Only a facility can have an event, its suspension, before any snapshot.
    if snapshot is None and subject.type != SubjectType.FACILITY:
        return [_build_failure(FailureReason.RECORD_UNSEALED, subject)]
    if orphan := _find_orphaned_event(subject):
        return [_build_failure(FailureReason.EVENT_MISSING, subject, orphan)]
    if snapshot and (differences := _compare_snapshot(subject, row, snapshot)):
        return [_build_failure(FailureReason.RECORD_ALTERED, subject, event, differences)]
    if differences := _compare_values(derive_state(subject, row), row):
        return [_build_failure(FailureReason.STATE_ALTERED, subject, event, differences)]
    return []


def _find_orphaned_event(subject: Subject) -> StoredEvent | None:
    """Return the first event that refers to an earlier event which no longer exists."""
    earlier_ids: set[str | None] = {None}
    for event in subject.events:
        if event.stored.ref_event_id not in earlier_ids:
            return event.stored
        earlier_ids.add(event.stored.id)
    return None


def _compare_snapshot(
    subject: Subject, row: Values, snapshot: IntactEvent
) -> list[FieldDifference]:
    differences = _compare_values(snapshot.data, row)
    if not (subject.attachments or snapshot.photos or snapshot.data.get("inputs")):
        return differences
    inputs = [
        {"lotId": lot_input["lotId"], "weightKg": lot_input["weightKg"]}
        for lot_input in sorted(subject.attachments.get("lot_input", ()), key=itemgetter("lotId"))
    ]
    photos = sorted(photo["sha256"] for photo in subject.attachments.get("photo", ()))
    differences += _compare_values(
        {**snapshot.data, "photos": snapshot.photos}, {"inputs": inputs, "photos": photos}
    )
    for lot_input in subject.attachments.get("lot_input", ()):
        differences += _compare_values({"usedByFacilityId": snapshot.stored.facility_id}, lot_input)
    return differences


def _compare_values(sealed: Values, stored: Values) -> list[FieldDifference]:
    """Compare the keys that both hold.

    A correction's `reason` has no column, and a column added by a later release has no sealed key.
    """
    if sealed.items() <= stored.items():
        return []
    return [
        FieldDifference(field=key, sealed=_format_value(value), stored=_format_value(stored[key]))
        for key, value in sealed.items()
        if stored.get(key, value) != value
    ]


def _build_expected_recalls(subject: Subject) -> dict[str, tuple[IntactEvent, Values]]:
    expected = {}
    for event in subject.list_events(EventAction.RECALL):
        values = {"reason": event.data["reason"], "liftedAt": None, "liftReason": None}
        expected[event.data["recallId"]] = (event, values)
    for event in subject.list_events(EventAction.LIFT_RECALL):
        _, recalled = expected.get(event.data["recallId"], (event, {"reason": None}))
        values = {"reason": recalled["reason"], "liftReason": event.data["reason"]}
        expected[event.data["recallId"]] = (event, values)
    return expected


def _build_expected_dispatches(subject: Subject) -> dict[str, tuple[IntactEvent, Values]]:
    events = subject.list_events(EventAction.DISPATCH)
    return {event.data["dispatchId"]: (event, event.data) for event in events}


def _verify_attachments(
    subject: Subject, table_name: str, expected: dict[str, tuple[IntactEvent, Values]]
) -> Iterator[VerificationFailure]:
    """Compare the subject's rows in `table_name` with the event and values expected for each id."""
    rows = {row["id"]: row for row in subject.attachments.get(table_name, ())}
    if rows.keys() - expected.keys():
        yield _build_failure(FailureReason.EVENT_MISSING, subject)
    for row_id, (event, values) in expected.items():
        if row_id not in rows:
            yield _build_failure(FailureReason.RECORD_MISSING, subject, event.stored)
        elif differences := _compare_values(values, rows[row_id]):
            yield _build_failure(FailureReason.RECORD_ALTERED, subject, event.stored, differences)


def _format_value(value: object) -> str | None:
    return value if value is None or isinstance(value, str) else encode_canonical_json(value)


def _build_failure(
    reason: FailureReason,
    subject: Subject,
    event: StoredEvent | None = None,
    differences: Iterable[FieldDifference] = (),
) -> VerificationFailure:
    return VerificationFailure(
        reason=reason,
        subject_type=parse_subject_type(subject.type),
        subject_id=subject.id,
        event_id=event.id if event else None,
        event_seq=event.seq if event else None,
        differences=list(differences),
    )
