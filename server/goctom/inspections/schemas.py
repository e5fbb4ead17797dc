from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from goctom.core.fields import CalendarDate, Name, OptionalNote
from goctom.core.schemas import ApiModel, RequestModel
from goctom.models.ledger import SubjectType


class InspectionAction(StrEnum):
    APPROVE = auto()
    SUSPEND = auto()
    NOTE = auto()


class InspectionRequest(RequestModel):
    """`approve` also reinstates a suspended facility. `suspend` and `note` require `note`."""

    action: InspectionAction
    subject_type: SubjectType
    subject_id: UUID
    note: OptionalNote = None


class InspectionReply(ApiModel):
    id: UUID
    seq: int
    hash: str
    action: InspectionAction
    subject_type: SubjectType
    subject_id: UUID
    note: str | None
    created_at: datetime


class CertificateRequest(RequestModel):
    scheme: Name
    number: Name
    issuer: Name
    valid_from: CalendarDate
    valid_until: CalendarDate


class Certificate(ApiModel):
    """`id`, `hash` and `sealedAt` are those of the event that holds the certificate."""

    id: UUID
    scheme: str
    number: str
    issuer: str
    valid_from: date
    valid_until: date
    hash: str
    sealed_at: datetime
