"""Tells a product's history from the other things that happened to its sources.

Only sealed values decide, so altering a row cannot take it off the path.
"""

from dataclasses import dataclass
from datetime import datetime

from goctom.core.calendar import to_vietnam_date
from goctom.models.handover import HandoverSubjectType
from goctom.models.ledger import EventAction, SubjectType
from goctom.records.verification.checks import is_draft
from goctom.records.verification.subject import Subject


@dataclass(frozen=True)
class _Merge:
    """The last use, on this path, of a lot that reached the plant only inside a buyer lot."""

    collector_id: str
    seq: int
    sealed_at: str


def select_relevant_subjects(product: Subject, subjects: list[Subject]) -> list[Subject]:
    """Drop drafts, entries made after the release, and the onward journey of a lot's remainder."""
    releases = product.list_events(EventAction.RELEASE)
    release_seq = releases[0].stored.seq if releases else float("inf")
    merges = _find_merges(product, subjects)
    stockings = {
        (cycle.sealed["seedBatchId"], cycle.latest_snapshot.stored.facility_id)
        for cycle in subjects
        if cycle.latest_snapshot and "seedBatchId" in cycle.latest_snapshot.data
    }

    def is_relevant(subject: Subject) -> bool:
        sealed = subject.sealed
        if subject.altered_events or not sealed:
            return not is_draft(subject)
        precedes_release = subject.events[0].stored.seq < release_seq
        match subject.type:
            case SubjectType.POND_LOG:
                return precedes_release
            case SubjectType.HANDOVER if sealed["subjectType"] == HandoverSubjectType.SEED:
                is_stocked = (sealed["subjectId"], sealed["toFacilityId"]) in stockings
                return is_stocked and precedes_release
            case SubjectType.HANDOVER if merge := merges.get(sealed["subjectId"]):
                return bool(sealed["fromFacilityId"] != merge.collector_id)
            case SubjectType.TRIP if merge := merges.get(sealed["lotId"]):
                return _is_trip_before_merge(subject, merge, product)
        return True

    return list(filter(is_relevant, subjects))


def _is_trip_before_merge(trip: Subject, merge: _Merge, product: Subject) -> bool:
    """A trip sealed after `merge` was entered late, or else it carried the lot's remainder."""
    if trip.events[0].stored.seq < merge.seq:
        return True
    depart_at = trip.sealed["departAt"]
    departed_on = to_vietnam_date(datetime.fromisoformat(depart_at)).isoformat()
    packed_on = product.sealed.get("packedOn", departed_on)
    return bool(depart_at <= merge.sealed_at and departed_on <= packed_on)


def _find_merges(product: Subject, subjects: list[Subject]) -> dict[str, _Merge]:
    delivered_lot_ids = {lot_input["lotId"] for lot_input in product.sealed.get("inputs", ())}
    consumers = [subject for subject in subjects if subject.sealed.get("inputs")]
    merges = {}
    for consumer in sorted(consumers, key=lambda subject: subject.events[0].stored.seq):
        commit = consumer.events[0].stored
        for lot_input in consumer.sealed["inputs"]:
            if lot_input["lotId"] not in delivered_lot_ids:
                merges[lot_input["lotId"]] = _Merge(
                    commit.facility_id, commit.seq, commit.created_at
                )
    return merges
