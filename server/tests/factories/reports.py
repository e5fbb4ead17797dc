"""Requests for reports, and a reader for their spreadsheets."""

from io import BytesIO

from openpyxl import load_workbook

from tests.factories.responses import get_body

ALL_TIME = {"startDate": "2000-01-01", "endDate": "2100-01-01"}


def list_flags(inspector, **params):
    return get_body(inspector.get("/flags", params=params))["items"]


def request_mass_balance(account, facility_id, **period):
    return account.get(f"/facilities/{facility_id}/mass-balance", params=ALL_TIME | period)


def get_material_balances(member, **period):
    """Return the non-zero terms of each material of the member's own facility."""
    reply = get_body(request_mass_balance(member, member.facility_id, **period))
    return {
        balance.pop("material"): {term: value for term, value in balance.items() if value}
        for balance in reply["materials"]
    }


def request_export(account, record, export_format, **params):
    return account.get(f"/records/{record['id']}/export", params={"format": export_format} | params)


def read_workbook(response):
    assert response.is_success, response.text
    return load_workbook(BytesIO(response.content))


def read_rows(worksheet):
    """Return each row below the header as a dict of its non-empty cells."""
    headers, *rows = worksheet.values
    return [
        {header: cell for header, cell in zip(headers, row, strict=True) if cell is not None}
        for row in rows
    ]
