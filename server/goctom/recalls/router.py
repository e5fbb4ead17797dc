"""HTTP routes of recalls."""

from uuid import UUID

from fastapi import APIRouter

from goctom.auth.dependencies import CurrentInspector, CurrentMember, Idempotency
from goctom.core.dependencies import DatabaseSession, PageQuery
from goctom.core.pagination import Page
from goctom.recalls import service
from goctom.recalls.schemas import RecallLiftRequest, RecallRequest
from goctom.records.views.schemas import DescendantTotals, RecallReply, RecallStatus

router = APIRouter(tags=["recalls"])


@router.get("/records/{record_id}/recall-preview")
def preview_recall(
    record_id: UUID, session: DatabaseSession, member: CurrentMember
) -> DescendantTotals:
    """Count what a recall of the record would block, the record included."""
    return service.preview_recall(session, member, record_id)


@router.get("/recalls")
def list_recalls(
    session: DatabaseSession,
    member: CurrentMember,
    page: PageQuery,
    status: RecallStatus | None = None,
) -> Page[RecallReply]:
    """List the recalls that reach the facility's records; for an inspector, all recalls."""
    return service.list_recalls(session, member, status, page)


@router.post("/recalls")
def recall_record(
    body: RecallRequest, session: DatabaseSession, member: CurrentMember, idempotency: Idempotency
) -> RecallReply:
    return idempotency.run_once(RecallReply, lambda: service.recall_record(session, member, body))


@router.post("/recalls/{recall_id}/lift")
def lift_recall(
    recall_id: UUID,
    body: RecallLiftRequest,
    session: DatabaseSession,
    inspector: CurrentInspector,
    idempotency: Idempotency,
) -> RecallReply:
    return idempotency.run_once(
        RecallReply, lambda: service.lift_recall(session, inspector, recall_id, body)
    )
