"""The public form of verification failures."""

from goctom.records.verification.schemas import FieldDifference, VerificationFailure
from goctom.trace.path_index import PathIndex, get_kind, get_label, truncate_text
from goctom.trace.privacy import PUBLIC_FIELDS
from goctom.trace.schemas import TraceFailure


def build_trace_failure(index: PathIndex, failure: VerificationFailure) -> TraceFailure:
    if failure.subject_id is None:
        return TraceFailure(reason=failure.reason, event_seq=failure.event_seq, differences=[])
    subject = index.subjects[str(failure.subject_id)]
    events_by_seq = {event.stored.seq: event.stored for event in subject.events}
    facility_id = index.get_facility_id(subject, events_by_seq.get(failure.event_seq or 0))
    return TraceFailure(
        reason=failure.reason,
        stage=index.get_stage(facility_id),
        kind=get_kind(subject),
        label=get_label(subject),
        facility_id=facility_id,
        facility_name=index.get_facility_name(facility_id),
        event_id=failure.event_id,
        event_seq=failure.event_seq,
        differences=[
            FieldDifference(
                field=difference.field,
                sealed=difference.sealed,
                stored=truncate_text(difference.stored),
            )
            for difference in failure.differences
            if difference.field in PUBLIC_FIELDS.get(subject.type, ())
        ],
    )
