"""Recall requests."""

from uuid import UUID, uuid4

from pydantic import Field

from goctom.core.fields import RequiredNote
from goctom.core.schemas import RequestModel


class RecallRequest(RequestModel):
    """`reason` is public: customers read it on the trace."""

    id: UUID = Field(default_factory=uuid4)
    record_id: UUID
    reason: RequiredNote


class RecallLiftRequest(RequestModel):
    reason: RequiredNote
