"""Finds facilities, and decides how much of each a viewer sees. A viewer of None is the public."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Double, Text, cast, select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.pagination import Page, PageRequest, fetch_page
from goctom.core.sql import fetch_dicts
from goctom.core.text import fold_text
from goctom.facilities.access import FacilityNotFoundError, get_facility
from goctom.facilities.schemas import FacilityPins, FacilityReply
from goctom.ledger.queries import find_latest_event_id
from goctom.models.facility import (
    Facility,
    FacilityRole,
    FacilityStatus,
    select_public_coordinate,
)
from goctom.models.ledger import EventAction

_SEARCH_TERM = re.compile(r"[^\s,]+")

# The casts spare the driver a UUID and two Decimal objects for each of thousands of rows.
_SELECT_PINS = select(
    cast(Facility.id, Text).label("id"),
    *Facility.__table__.c["name", "role", "district", "status"],
    *(cast(select_public_coordinate(name), Double).label(name) for name in ("lat", "lng")),
)


@dataclass(frozen=True)
class FacilityFilter:
    query: str
    roles: Sequence[FacilityRole]
    district: str
    status: FacilityStatus | None


def search_facilities(
    session: Session, viewer: Member | None, facility_filter: FacilityFilter, page: PageRequest
) -> Page[FacilityReply]:
    """Return the matches in the order of their names, ignoring case and diacritics."""
    rows, next_cursor = fetch_page(
        session,
        select(Facility).where(*_build_conditions(viewer, facility_filter)),
        page,
        order_by=(Facility.search_text, Facility.id),
        descending=False,
    )
    items = [_build_reply(facility, viewer) for (facility,) in rows]
    return Page(items=items, next_cursor=next_cursor)


def list_pins(
    session: Session, viewer: Member | None, facility_filter: FacilityFilter
) -> FacilityPins:
    """Return the public pin of every match."""
    conditions = _build_conditions(viewer, facility_filter)
    statement = _SELECT_PINS.where(Facility.lat.is_not(None), *conditions)
    return FacilityPins.model_validate({"items": fetch_dicts(session, statement)})


def get_visible_facility(
    session: Session, viewer: Member | None, facility_id: UUID
) -> FacilityReply:
    facility = get_facility(session, facility_id)
    if not _has_private_access(viewer, facility) and not _is_public(session, facility):
        raise FacilityNotFoundError(facility_id)
    return _build_reply(facility, viewer)


def _build_conditions(
    viewer: Member | None, facility_filter: FacilityFilter
) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [
        Facility.search_text.contains(term, autoescape=True)
        for term in _SEARCH_TERM.findall(fold_text(facility_filter.query))
    ]
    conditions.append(Facility.closed_at.is_(None))
    if viewer is None or not viewer.is_inspector:
        conditions.append(Facility.status == FacilityStatus.APPROVED)
    if facility_filter.status:
        conditions.append(Facility.status == facility_filter.status)
    if facility_filter.district:
        conditions.append(Facility.search_district == fold_text(facility_filter.district))
    if facility_filter.roles:
        conditions.append(Facility.role.in_(facility_filter.roles))
    else:
        conditions.append(Facility.role != FacilityRole.AGENCY)
    return conditions


def _is_public(session: Session, facility: Facility) -> bool:
    """A facility stays public after a suspension, because earlier products trace to it."""
    return (
        facility.status == FacilityStatus.APPROVED
        or find_latest_event_id(session, facility.id, [EventAction.APPROVE]) is not None
    )


def _has_private_access(viewer: Member | None, facility: Facility) -> bool:
    return viewer is not None and (viewer.is_inspector or viewer.facility_id == facility.id)


def _build_reply(facility: Facility, viewer: Member | None) -> FacilityReply:
    reply = FacilityReply.model_validate(facility)
    if not _has_private_access(viewer, facility):
        reply.lat, reply.lng = facility.public_lat, facility.public_lng
        reply.status_reason = None
        if facility.role == FacilityRole.FARM:
            reply.address_text = None
    return reply
