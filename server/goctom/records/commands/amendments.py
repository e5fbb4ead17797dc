"""Changes the values of a sealed record: corrections, and the arrival of a trip."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from pydantic import ValidationError
from pydantic.alias_generators import to_camel, to_snake
from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.errors import ConflictError, FieldErrorCode, RuleError
from goctom.core.notifications import Topic, notify_facilities
from goctom.core.validation import convert_validation_error
from goctom.ledger.amendments import merge_changed_data
from goctom.models.handover import EFFECTIVE_STATUSES, Handover
from goctom.models.ledger import EventAction, EventType
from goctom.models.record import Record
from goctom.models.trip import Trip
from goctom.records.access import require_model, require_sealed
from goctom.records.commands.locking import lock_record_with_sources
from goctom.records.commands.values import (
    assign_values,
    flush_record,
    get_record_values,
    has_same_values,
)
from goctom.records.draft_schemas import Draft
from goctom.records.errors import RecordErrorCode
from goctom.records.kinds.registry import AnyRules
from goctom.records.replies import build_reply_fields, list_record_photos, load_record_reply
from goctom.records.schemas import ArrivalRequest, CorrectionRequest, RecordReply
from goctom.records.sealed_data import build_record_data
from goctom.records.seals import append_record_event, get_latest_seal

_LINK_FIELDS = {"pondId", "seedBatchId", "cycleId", "sourceCycleIds", "lotId"}


def correct_record(
    session: Session, member: Member, record_id: UUID, request: CorrectionRequest
) -> RecordReply:
    rules = lock_record_with_sources(session, member, record_id)
    require_sealed(rules.record)
    corrected = _apply_changes(rules, request.changes)
    if has_same_values(rules.record, corrected):
        raise RuleError(
            RecordErrorCode.NO_CHANGES,
            "changes must differ from the sealed values",
            field="changes",
        )
    rules.check_correction(corrected)
    return _seal_amendment(rules, member, corrected, reason=request.reason)


def record_arrival(
    session: Session, member: Member, record_id: UUID, request: ArrivalRequest
) -> RecordReply:
    """Seal the arrival of a trip. Without `temp_c`, the temperature at departure stays."""
    rules = lock_record_with_sources(session, member, record_id)
    trip = require_model(rules.record, Trip)
    require_sealed(trip)
    arrived = _apply_changes(rules, request.model_dump(by_alias=True, exclude_none=True))
    if has_same_values(trip, arrived):
        return load_record_reply(session, trip)
    if trip.arrive_at is not None:
        raise ConflictError(
            RecordErrorCode.ALREADY_ARRIVED, f"Trip {trip.id} already arrived at {trip.arrive_at}"
        )
    return _seal_amendment(rules, member, arrived, reason=None)


def _apply_changes(rules: AnyRules, changes: Mapping[str, Any]) -> Draft:
    """Return the record's values with `changes`, validated by the schema of its drafts."""
    values = {to_camel(name): value for name, value in get_record_values(rules.record).items()}
    for field in changes:
        if field not in values or field in _LINK_FIELDS:
            raise RuleError(
                RecordErrorCode.FIELD_NOT_CORRECTABLE,
                f"{field} is not a correctable field of a {rules.record.kind}",
                field=field,
            )
    values.update(changes, kind=rules.record.kind)
    try:
        draft: Draft = rules.draft_schema.model_validate(values)
    except ValidationError as error:
        raise convert_validation_error(error, values) from error
    for field, value in changes.items():
        # In a correction, null clears a field. It must not stand for a default such as a species.
        if value is None and getattr(draft, to_snake(field)) is not None:
            raise RuleError(FieldErrorCode.REQUIRED, f"{field} cannot be null", field=field)
    return draft


def _seal_amendment(
    rules: AnyRules, member: Member, amended: Draft, *, reason: str | None
) -> RecordReply:
    """Store and seal `amended`: as a correction if there is a `reason`, else as an arrival."""
    session, record = rules.session, rules.record
    previous_seal = get_latest_seal(session, record.id)
    previous_data = build_record_data(record)
    with session.no_autoflush:
        assign_values(record, amended)
        rules.check_values()
    flush_record(rules)
    rules.update_status()
    rules.update_source_statuses()
    photos = list_record_photos(session, record)
    _notify_readers(session, record)

    data = merge_changed_data(previous_seal, previous_data, build_record_data(record))
    if reason is None:
        event_type, action = EventType.SEAL, EventAction.ARRIVE
        # The previous seal has a reason if it was a correction.
        data.pop("reason", None)
    else:
        event_type, action = EventType.CORRECTION, EventAction.CORRECT
        data["reason"] = reason
    event = append_record_event(
        session,
        member,
        record,
        action,
        data,
        event_type=event_type,
        photos=previous_seal.photos,
        ref_event_id=UUID(previous_seal.stored.id),
    )
    return RecordReply(**build_reply_fields(record, photos, event))


def _notify_readers(session: Session, record: Record) -> None:
    receiver_ids = session.scalars(
        select(Handover.to_facility_id)
        .where(Handover.subject_id == record.id, Handover.status.in_(EFFECTIVE_STATUSES))
        .distinct()
    ).all()
    notify_facilities(session, [record.facility_id, *receiver_ids], Topic.RECORDS)
    notify_facilities(session, receiver_ids, Topic.HANDOVERS)
