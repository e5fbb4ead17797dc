from typing import Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.responses import StreamingResponse

from goctom.audit import checkpoints, service
from goctom.audit.export import stream_ledger_lines
from goctom.audit.schemas import Checkpoint, CheckpointCheck, LatestAudit
from goctom.auth.dependencies import require_inspector
from goctom.core.dependencies import DatabaseSession, SessionFactory
from goctom.core.fields import SHA256_PATTERN

# The largest integer that a JavaScript client holds exactly.
MAX_SEQ = 2**53 - 1

router = APIRouter(tags=["audit"], dependencies=[Depends(require_inspector)])


class JsonLinesResponse(StreamingResponse):
    media_type = "application/x-ndjson"


@router.get("/audit/latest")
def get_latest_audit(session: DatabaseSession) -> LatestAudit:
    return service.get_latest_audit(session)


@router.get("/ledger/head")
def get_ledger_head(session: DatabaseSession) -> Checkpoint:
    return checkpoints.get_head(session)


@router.get("/ledger/checkpoint")
def check_checkpoint(
    seq: Annotated[int, Query(ge=1, le=MAX_SEQ)],
    event_hash: Annotated[str, Query(alias="hash", pattern=SHA256_PATTERN)],
    session: DatabaseSession,
) -> CheckpointCheck:
    return checkpoints.check_checkpoint(session, Checkpoint(seq=seq, hash=event_hash))


@router.get("/ledger/export", response_class=JsonLinesResponse)
def export_ledger(session_factory: SessionFactory) -> JsonLinesResponse:
    return JsonLinesResponse(
        stream_ledger_lines(session_factory),
        headers={"Content-Disposition": 'attachment; filename="ledger.jsonl"'},
    )
