from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from goctom.auth.dependencies import CurrentInspector, CurrentMember, Idempotency, OptionalMember
from goctom.core.dependencies import DatabaseSession, PageQuery
from goctom.core.pagination import Page
from goctom.inspections import certificates, service
from goctom.inspections.schemas import (
    Certificate,
    CertificateRequest,
    InspectionReply,
    InspectionRequest,
)

router = APIRouter(tags=["inspections"])


@router.post("/inspections")
def create_inspection(
    body: InspectionRequest,
    session: DatabaseSession,
    inspector: CurrentInspector,
    idempotency: Idempotency,
) -> InspectionReply:
    return idempotency.run_once(
        InspectionReply, lambda: service.seal_inspection(session, inspector, body)
    )


@router.get("/inspections")
def list_inspections(
    subject_id: Annotated[UUID, Query(alias="subjectId")],
    session: DatabaseSession,
    member: CurrentMember,
    page: PageQuery,
) -> Page[InspectionReply]:
    return service.list_inspections(session, member, subject_id, page)


@router.post("/facilities/{facility_id}/certificates")
def create_certificate(
    facility_id: UUID,
    body: CertificateRequest,
    session: DatabaseSession,
    inspector: CurrentInspector,
    idempotency: Idempotency,
) -> Certificate:
    return idempotency.run_once(
        Certificate, lambda: certificates.seal_certificate(session, inspector, facility_id, body)
    )


@router.get("/facilities/{facility_id}/certificates")
def list_certificates(
    facility_id: UUID, session: DatabaseSession, viewer: OptionalMember, page: PageQuery
) -> Page[Certificate]:
    return certificates.list_certificates(session, viewer, facility_id, page)
