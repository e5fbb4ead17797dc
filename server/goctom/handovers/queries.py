"""Reads handovers."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.errors import NotFoundError
from goctom.core.pagination import Page, PageRequest, fetch_page
from goctom.handovers.errors import HandoverErrorCode
from goctom.handovers.schemas import HandoverDirection
from goctom.models.handover import Handover, HandoverStatus
from goctom.records.views.handover_replies import (
    load_handover_replies,
    load_handover_reply,
    match_readable_handovers,
)
from goctom.records.views.schemas import HandoverReply


def get_readable_handover(session: Session, member: Member, handover_id: UUID) -> Handover:
    handover = session.scalar(
        select(Handover).where(Handover.id == handover_id, match_readable_handovers(member))
    )
    if handover is None:
        raise NotFoundError(
            HandoverErrorCode.HANDOVER_NOT_FOUND, f"Handover {handover_id} not found"
        )
    return handover


def get_handover(session: Session, member: Member, handover_id: UUID) -> HandoverReply:
    return load_handover_reply(session, get_readable_handover(session, member, handover_id))


def list_handovers(
    session: Session,
    member: Member,
    direction: HandoverDirection,
    statuses: Sequence[HandoverStatus],
    page: PageRequest,
) -> Page[HandoverReply]:
    """List newest first. Empty `statuses` matches every status."""
    is_incoming = direction is HandoverDirection.INCOMING
    party_id = Handover.to_facility_id if is_incoming else Handover.from_facility_id
    statement = select(Handover).where(party_id == member.facility_id)
    if statuses:
        statement = statement.where(Handover.status.in_(statuses))
    rows, next_cursor = fetch_page(
        session, statement, page, order_by=(Handover.sent_at, Handover.id)
    )
    items = load_handover_replies(session, [handover for (handover,) in rows])
    return Page(items=items, next_cursor=next_cursor)
