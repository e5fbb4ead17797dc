"""Assembles Home."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.auth.idempotency import list_recent_keys
from goctom.core.pagination import PageRequest
from goctom.facilities.schemas import FacilitySummary
from goctom.handovers.queries import list_handovers
from goctom.handovers.schemas import HandoverDirection
from goctom.home.counts import compute_counts, match_businesses
from goctom.home.events import list_recent_events
from goctom.home.schemas import HomeReply
from goctom.models.facility import Facility, FacilityStatus
from goctom.models.handover import HandoverStatus
from goctom.recalls.service import list_recalls
from goctom.records.views.schemas import RecallStatus

PREVIEW_PAGE = PageRequest(limit=5)
PENDING_FACILITY_COUNT = 20


def get_home(session: Session, member: Member) -> HomeReply:
    inbox = list_handovers(
        session, member, HandoverDirection.INCOMING, [HandoverStatus.SENT], PREVIEW_PAGE
    )
    return HomeReply(
        counts=compute_counts(session, member),
        inbox=inbox.items,
        recalls=list_recalls(session, member, RecallStatus.ACTIVE, PREVIEW_PAGE).items,
        pending_facilities=_list_pending_facilities(session) if member.is_inspector else [],
        events=list_recent_events(session, member.facility_id),
        idempotency_keys=list_recent_keys(session, member.user_id),
    )


def _list_pending_facilities(session: Session) -> list[FacilitySummary]:
    facilities = session.scalars(
        select(Facility)
        .where(match_businesses(FacilityStatus.PENDING))
        .order_by(Facility.created_at.desc())
        .limit(PENDING_FACILITY_COUNT)
    )
    return [FacilitySummary.model_validate(facility) for facility in facilities]
