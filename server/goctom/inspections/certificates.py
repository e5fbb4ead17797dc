"""Certificates of facilities. Each is one event, with no row that could differ from it."""

from uuid import UUID

from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.notifications import Topic, notify_facilities
from goctom.core.pagination import Page, PageRequest
from goctom.facilities.access import lock_approved_facility
from goctom.facilities.certificates import list_current_certificates
from goctom.facilities.seals import append_facility_event
from goctom.facilities.search import get_visible_facility
from goctom.inspections.schemas import Certificate, CertificateRequest
from goctom.inspections.service import lock_business
from goctom.ledger.queries import fetch_intact_events, list_intact_events
from goctom.models.facility import FacilityStatus
from goctom.models.ledger import EventAction
from goctom.records.checks import require_date_from


def seal_certificate(
    session: Session, inspector: Member, facility_id: UUID, request: CertificateRequest
) -> Certificate:
    """Seal a certificate. It supersedes any earlier one with the same scheme and number."""
    lock_approved_facility(session, inspector.facility_id)
    facility = lock_business(session, facility_id)
    # A suspension is a common reason to end a certificate.
    if facility.status != FacilityStatus.SUSPENDED:
        lock_approved_facility(session, facility.id)
    require_date_from("validUntil", request.valid_until, request.valid_from)
    notify_facilities(session, [facility.id], Topic.FACILITY)
    data = request.model_dump(by_alias=True)
    event = append_facility_event(session, inspector, facility, EventAction.CERTIFY, data)
    return Certificate(
        **request.model_dump(), id=event.id, hash=event.hash, sealed_at=event.created_at
    )


def list_certificates(
    session: Session, viewer: Member | None, facility_id: UUID, page: PageRequest
) -> Page[Certificate]:
    facility = get_visible_facility(session, viewer, facility_id)
    history = list_intact_events(session, facility.id, [EventAction.CERTIFY])
    current_events = list_current_certificates(history)
    events, next_cursor = fetch_intact_events(session, facility.id, [EventAction.CERTIFY], page)
    items = [
        Certificate(
            **event.data,
            id=event.stored.id,
            hash=event.stored.hash,
            sealed_at=event.stored.created_at,
        )
        for event in events
        if event in current_events
    ]
    return Page(items=items, next_cursor=next_cursor)
