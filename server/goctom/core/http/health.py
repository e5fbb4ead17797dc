from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from goctom.core.dependencies import DatabaseSession
from goctom.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthReply(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(session: DatabaseSession) -> HealthReply:
    """Public. 200 when the database answers, otherwise 503."""
    session.execute(select(1))
    return HealthReply(status="ok")
