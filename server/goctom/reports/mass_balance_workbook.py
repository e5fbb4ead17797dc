"""A mass balance as a spreadsheet: its totals, and the movements behind them."""

from collections.abc import Iterable, Mapping
from typing import Any

from sqlalchemy.orm import Session

from goctom.models.account import Locale
from goctom.reports.mass_balance import TERMS, list_movements
from goctom.reports.movements import FLOWS
from goctom.reports.schemas import MassBalance
from goctom.reports.translator import load_report_translator
from goctom.reports.workbook import Sheet, write_workbook

_COLUMNS_BY_SHEET = {
    "balance": ("facility", "facility_code", "start_date", "end_date", "material", *TERMS),
    "movements": ("date", "material", "code", "counterpart", *FLOWS),
}


def write_mass_balance_workbook(session: Session, balance: MassBalance, locale: Locale) -> bytes:
    heading = {
        "facility": balance.facility.name,
        "facility_code": balance.facility.code,
        "start_date": balance.start_date,
        "end_date": balance.end_date,
    }
    totals = [heading | material.model_dump(by_alias=False) for material in balance.materials]
    return write_workbook(
        _build_sheet("balance", totals, locale),
        _build_sheet("movements", list_movements(session, balance), locale),
    )


def _build_sheet(name: str, entries: Iterable[Mapping[Any, Any]], locale: Locale) -> Sheet:
    messages = load_report_translator(locale).messages
    columns = _COLUMNS_BY_SHEET[name]
    rows = []
    for entry in entries:
        cells = {**entry, "material": messages["materials"][entry["material"]]}
        rows.append([cells[column] for column in columns])
    headers = [messages["columns"][column] for column in columns]
    return Sheet(messages["sheets"][name], headers, rows)
