"""HTTP routes of handovers."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from goctom.auth.dependencies import CurrentMember, Idempotency
from goctom.core.dependencies import DatabaseSession, PageQuery
from goctom.core.pagination import Page
from goctom.handovers import decisions, queries, sending
from goctom.handovers.schemas import (
    AcceptanceRequest,
    HandoverDirection,
    HandoverRequest,
    RejectionRequest,
)
from goctom.models.handover import HandoverStatus
from goctom.records.views.schemas import HandoverReply

router = APIRouter(prefix="/handovers", tags=["handovers"])


@router.get("")
def list_handovers(
    session: DatabaseSession,
    member: CurrentMember,
    page: PageQuery,
    direction: HandoverDirection = HandoverDirection.INCOMING,
    status: Annotated[list[HandoverStatus] | None, Query()] = None,
) -> Page[HandoverReply]:
    return queries.list_handovers(session, member, direction, status or (), page)


@router.get("/{handover_id}")
def get_handover(
    handover_id: UUID, session: DatabaseSession, member: CurrentMember
) -> HandoverReply:
    return queries.get_handover(session, member, handover_id)


@router.post("")
def send_handover(
    body: HandoverRequest, session: DatabaseSession, member: CurrentMember, idempotency: Idempotency
) -> HandoverReply:
    return idempotency.run_once(HandoverReply, lambda: sending.send_handover(session, member, body))


@router.post("/{handover_id}/accept")
def accept_handover(
    handover_id: UUID,
    body: AcceptanceRequest,
    session: DatabaseSession,
    member: CurrentMember,
    idempotency: Idempotency,
) -> HandoverReply:
    return idempotency.run_once(
        HandoverReply, lambda: decisions.accept_handover(session, member, handover_id, body)
    )


@router.post("/{handover_id}/reject")
def reject_handover(
    handover_id: UUID,
    body: RejectionRequest,
    session: DatabaseSession,
    member: CurrentMember,
    idempotency: Idempotency,
) -> HandoverReply:
    return idempotency.run_once(
        HandoverReply, lambda: decisions.reject_handover(session, member, handover_id, body)
    )


@router.post("/{handover_id}/cancel")
def cancel_handover(
    handover_id: UUID, session: DatabaseSession, member: CurrentMember, idempotency: Idempotency
) -> HandoverReply:
    return idempotency.run_once(
        HandoverReply, lambda: decisions.cancel_handover(session, member, handover_id)
    )
