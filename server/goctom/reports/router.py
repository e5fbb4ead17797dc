from typing import Annotated, Any
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from goctom.auth.dependencies import CurrentMember, require_inspector
from goctom.core.dependencies import AppSettings, DatabaseSession, PageQuery
from goctom.core.fields import CalendarDate
from goctom.core.pagination import Page
from goctom.models.account import Locale
from goctom.reports import flags
from goctom.reports.epcis_document import write_epcis_document
from goctom.reports.event_workbook import write_event_workbook
from goctom.reports.mass_balance import Period, compute_mass_balance
from goctom.reports.mass_balance_workbook import write_mass_balance_workbook
from goctom.reports.product_chain import load_product_chain
from goctom.reports.schemas import ExportFormat, Flag, FlagKind, MassBalance

EPCIS_MEDIA_TYPE = "application/ld+json"
XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

_XLSX_CONTENT: dict[str, Any] = {XLSX_MEDIA_TYPE: {}}

router = APIRouter(tags=["reports"])


async def get_period(
    start_date: Annotated[CalendarDate, Query(alias="startDate")],
    end_date: Annotated[CalendarDate, Query(alias="endDate")],
) -> Period:
    return Period(start_date, end_date)


PeriodQuery = Annotated[Period, Depends(get_period)]


@router.get("/flags", dependencies=[Depends(require_inspector)])
def list_flags(
    session: DatabaseSession,
    page: PageQuery,
    kinds: Annotated[list[FlagKind], Query(alias="kind", default_factory=list)],
    facility_id: Annotated[UUID | None, Query(alias="facilityId")] = None,
) -> Page[Flag]:
    return flags.list_flags(session, kinds, facility_id, page)


@router.get("/facilities/{facility_id}/mass-balance")
def get_mass_balance(
    facility_id: UUID, session: DatabaseSession, member: CurrentMember, period: PeriodQuery
) -> MassBalance:
    return compute_mass_balance(session, member, facility_id, period)


@router.get(
    "/facilities/{facility_id}/mass-balance/export",
    response_class=Response,
    responses={200: {"content": _XLSX_CONTENT}},
)
def export_mass_balance(
    facility_id: UUID,
    session: DatabaseSession,
    member: CurrentMember,
    period: PeriodQuery,
    locale: Locale = Locale.EN,
) -> Response:
    balance = compute_mass_balance(session, member, facility_id, period)
    file_name = f"{balance.facility.code}_{period.start_date}_{period.end_date}.xlsx"
    workbook = write_mass_balance_workbook(session, balance, locale)
    return _build_attachment(workbook, XLSX_MEDIA_TYPE, file_name)


@router.get(
    "/records/{record_id}/export",
    response_class=Response,
    responses={200: {"content": {EPCIS_MEDIA_TYPE: {}, **_XLSX_CONTENT}}},
)
def export_product_lot(
    record_id: UUID,
    export_format: Annotated[ExportFormat, Query(alias="format")],
    session: DatabaseSession,
    member: CurrentMember,
    settings: AppSettings,
    locale: Locale = Locale.EN,
) -> Response:
    chain = load_product_chain(session, member, record_id)
    if export_format is ExportFormat.EPCIS:
        document = write_epcis_document(chain, settings.public_url)
        return _build_attachment(document, EPCIS_MEDIA_TYPE, f"{chain.trace_code}.jsonld")
    workbook = write_event_workbook(chain, locale)
    return _build_attachment(workbook, XLSX_MEDIA_TYPE, f"{chain.trace_code}.xlsx")


def _build_attachment(content: bytes, media_type: str, file_name: str) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="{quote(file_name)}"'}
    return Response(content, media_type=media_type, headers=headers)
