"""Writes tables as a sortable XLSX workbook."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO

from xlsxwriter import Workbook

from goctom.core.calendar import VIETNAM_TIME_ZONE

COLUMN_WIDTH = 20

Cell = str | int | Decimal | date | datetime | None


@dataclass(frozen=True)
class Sheet:
    name: str
    headers: Sequence[str]
    rows: Sequence[Sequence[Cell]]


def write_workbook(*sheets: Sheet) -> bytes:
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        for sheet in sheets:
            _write_sheet(workbook, sheet)
    return output.getvalue()


def _write_sheet(workbook: Workbook, sheet: Sheet) -> None:
    header_format = workbook.add_format(
        {"bold": True, "bg_color": "#A5E3DA", "text_wrap": True, "valign": "top"}
    )
    date_format = workbook.add_format({"num_format": "yyyy-mm-dd"})
    time_format = workbook.add_format({"num_format": "yyyy-mm-dd hh:mm"})

    worksheet = workbook.add_worksheet(sheet.name)
    last_column = len(sheet.headers) - 1
    worksheet.write_row(0, 0, sheet.headers, header_format)
    worksheet.set_column(0, last_column, COLUMN_WIDTH)
    worksheet.freeze_panes(1, 0)
    worksheet.autofilter(0, 0, len(sheet.rows), last_column)

    for row_index, row in enumerate(sheet.rows, start=1):
        for column_index, cell in enumerate(row):
            match cell:
                case str():
                    # The generic write() would turn users' text into formulas and links.
                    worksheet.write_string(row_index, column_index, cell)
                case datetime():
                    local_time = cell.astimezone(VIETNAM_TIME_ZONE).replace(tzinfo=None)
                    worksheet.write_datetime(row_index, column_index, local_time, time_format)
                case date():
                    worksheet.write_datetime(row_index, column_index, cell, date_format)
                case int() | Decimal():
                    worksheet.write_number(row_index, column_index, float(cell))
