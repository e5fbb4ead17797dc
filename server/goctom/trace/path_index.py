"""Assigns the subjects and events of a path to their kind, facility and stage."""

from collections import defaultdict

from goctom.ledger.verifier import StoredEvent
from goctom.models.ledger import SubjectType
from goctom.models.record import RecordKind
from goctom.records.verification.path import ProductPath
from goctom.records.verification.subject import Subject, Values, parse_subject_type
from goctom.trace.schemas import Stage

MAX_STORED_TEXT_LENGTH = 200

_STAGES_BY_ROLE = {stage.value: stage for stage in Stage}


class PathIndex:
    def __init__(self, path: ProductPath) -> None:
        self.product = path.product
        self.subjects = path.subjects
        self._sealed_subjects: dict[str, list[Subject]] = defaultdict(list)
        for subject in path.subjects.values():
            if subject.latest_snapshot:
                self._sealed_subjects[subject.type].append(subject)
        self._profiles: dict[str | None, Values] = {
            subject.id: _get_known_values(subject)
            for subject in path.subjects.values()
            if subject.type == SubjectType.FACILITY
        }

    def list_sealed(self, subject_type: SubjectType) -> list[Subject]:
        """Return the subjects of `subject_type` whose `sealed` values are known."""
        return self._sealed_subjects[subject_type]

    def get_facility_id(self, subject: Subject, event: StoredEvent | None = None) -> str | None:
        """Return the facility on the path that acted, or else the one that `subject` belongs to."""
        if event and event.facility_id in self._profiles:
            return event.facility_id
        if subject.type == SubjectType.FACILITY:
            return subject.id
        if subject.events:
            return subject.events[0].stored.facility_id
        row = subject.row or {}
        return row.get("facilityId") or row.get("fromFacilityId")

    def get_facility_name(self, facility_id: str | None) -> str | None:
        return truncate_text(self._profiles.get(facility_id, {}).get("name"))

    def get_stage(self, facility_id: str | None) -> Stage | None:
        return _STAGES_BY_ROLE.get(self._profiles.get(facility_id, {}).get("role", ""))


def get_kind(subject: Subject) -> str | None:
    if subject.type == SubjectType.LOT:
        is_harvest = _get_known_values(subject).get("harvestedOn") is not None
        return RecordKind.HARVEST_LOT if is_harvest else RecordKind.BUYER_LOT
    return parse_subject_type(subject.type)


def get_label(subject: Subject) -> str | None:
    values = _get_known_values(subject)
    return truncate_text(values.get("code") or values.get("batchCode") or values.get("traceCode"))


def truncate_text(text: str | None) -> str | None:
    """Bound text that may come from a tampered row."""
    return text and text[:MAX_STORED_TEXT_LENGTH]


def _get_known_values(subject: Subject) -> Values:
    """Fall back to the row, so that a subject with no intact event can still be named."""
    return subject.sealed or subject.row or {}
