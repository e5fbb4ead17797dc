"""Handover requests."""

from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from goctom.core.fields import MAX_COUNT, DecimalRange, OptionalNote, RequiredNote
from goctom.core.schemas import RequestModel
from goctom.models.handover import HandoverSubjectType

# Post-larvae for seed, kilograms for a lot.
Quantity = Annotated[Decimal, DecimalRange(0, MAX_COUNT, places=3, exclusive_minimum=True)]


class HandoverDirection(StrEnum):
    INCOMING = auto()
    SENT = auto()


class HandoverRequest(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    subject_type: HandoverSubjectType
    subject_id: UUID
    to_facility_id: UUID
    sent_qty: Quantity


class AcceptanceRequest(RequestModel):
    received_qty: Quantity
    note: OptionalNote = None


class RejectionRequest(RequestModel):
    reason: RequiredNote
