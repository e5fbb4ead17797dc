"""Appends the events whose subject is a facility."""

from collections.abc import Mapping
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from goctom.auth.caller import Actor
from goctom.core.fields import COORDINATE_PLACES
from goctom.ledger.append import AppendedEvent, append_event
from goctom.ledger.canonical import format_decimal
from goctom.models.facility import Facility
from goctom.models.ledger import EventAction, EventType, SubjectType


def build_facility_profile(facility: Facility) -> dict[str, object]:
    """Return the `data` of an approval or a correction. It is public: a farm's pin is rounded."""
    return {
        "code": facility.code,
        "name": facility.name,
        "role": facility.role,
        "district": facility.district,
        "lat": _format_coordinate(facility.public_lat),
        "lng": _format_coordinate(facility.public_lng),
    }


def append_facility_event(
    session: Session,
    actor: Actor,
    facility: Facility,
    action: EventAction,
    data: Mapping[str, object],
    *,
    event_type: EventType = EventType.INSPECTION,
    ref_event_id: UUID | None = None,
) -> AppendedEvent:
    return append_event(
        session,
        event_type=event_type,
        action=action,
        subject_type=SubjectType.FACILITY,
        subject_id=facility.id,
        facility_id=actor.facility_id,
        actor_user_id=actor.user_id,
        data=data,
        ref_event_id=ref_event_id,
    )


def _format_coordinate(value: Decimal | None) -> str | None:
    return None if value is None else format_decimal(value, COORDINATE_PLACES)
