"""A product's chain as a spreadsheet with one row per event.

Plants hand this file to importers, so it holds only what the public trace may show.
"""

from collections.abc import Callable
from datetime import date, datetime
from decimal import Decimal

from goctom.ledger.verifier import IntactEvent
from goctom.models.account import Locale
from goctom.models.ledger import SubjectType
from goctom.records.verification.schemas import get_badge
from goctom.records.verification.subject import SNAPSHOT_ACTIONS, Subject, Values
from goctom.reports.product_chain import ProductChain
from goctom.reports.translator import load_report_translator
from goctom.reports.workbook import Cell, Sheet, write_workbook
from goctom.trace.events import get_event_label, iterate_public_events
from goctom.trace.page.translator import DATE_FIELDS, FIELD_UNITS, TIMESTAMP_FIELDS, Translator
from goctom.trace.path_index import PathIndex, get_kind
from goctom.trace.privacy import PUBLIC_FIELDS, get_public_values

Cells = dict[str, Cell]

_LEADING_COLUMNS = (
    "seq",
    "sealed_at",
    "badge",
    "kind",
    "action",
    "code",
    "facility",
    "facility_code",
    "role",
    "district",
    "sources",
    "receiver",
)
_TRAILING_COLUMNS = ("details", "hash")
_CODE_FIELDS = ("batchCode", "code", "traceCode")
_FIELD_COLUMNS = tuple(
    dict.fromkeys(
        field
        for subject_type, fields in PUBLIC_FIELDS.items()
        for field in fields
        if subject_type != SubjectType.FACILITY and field not in _CODE_FIELDS
    )
)
_FIELD_PARSERS: dict[str, Callable[[str], Cell]] = {
    **dict.fromkeys(FIELD_UNITS, Decimal),
    **dict.fromkeys(DATE_FIELDS, date.fromisoformat),
    **dict.fromkeys(TIMESTAMP_FIELDS, datetime.fromisoformat),
}


def write_event_workbook(chain: ProductChain, locale: Locale) -> bytes:
    translator = load_report_translator(locale)
    columns = (*_LEADING_COLUMNS, *_FIELD_COLUMNS, *_TRAILING_COLUMNS)
    rows = [[cells.get(column) for column in columns] for cells in _list_rows(chain, translator)]
    headers = [_get_header(column, translator) for column in columns]
    return write_workbook(Sheet(translator.messages["sheets"]["events"], headers, rows))


def _get_header(column: str, translator: Translator) -> str:
    if column not in _FIELD_COLUMNS:
        return translator.translate_key(f"columns.{column}")
    name, unit = translator.translate_key(f"fields.{column}"), FIELD_UNITS.get(column, "").strip()
    return f"{name} ({unit})" if unit else name


def _list_rows(chain: ProductChain, translator: Translator) -> list[Cells]:
    index, messages = chain.index, translator.messages
    failing_seqs = {failure.event_seq for failure in chain.failures}
    # A deleted event, or a record without any event, still gets a row that reads Mismatch.
    rows_by_seq: dict[int | None, Cells] = {seq: {} for seq in failing_seqs}
    for subject, stored, event, facility_id in iterate_public_events(index):
        facility = index.subjects.get(facility_id or "")
        rows_by_seq[stored.seq] = {
            "kind": messages["kinds"][get_kind(subject) or "unknown"],
            "code": None if subject is facility else get_event_label(index, subject),
            "hash": stored.hash,
            **(_build_facility_cells(facility, translator) if facility else {}),
            **(_build_event_cells(index, event, translator) if event else {}),
        }
    return [
        {
            "seq": seq,
            "badge": messages["badges"][get_badge(seq in failing_seqs)],
            **rows_by_seq[seq],
        }
        for seq in sorted(rows_by_seq, key=lambda seq: seq or 0)
    ]


def _build_facility_cells(facility: Subject, translator: Translator) -> Cells:
    profile = facility.sealed
    return {
        "facility": profile.get("name"),
        "facility_code": profile.get("code"),
        "role": translator.messages["values"]["role"].get(profile.get("role")),
        "district": profile.get("district"),
    }


def _build_event_cells(index: PathIndex, event: IntactEvent, translator: Translator) -> Cells:
    stored = event.stored
    values = get_public_values(event)
    cells: Cells = {
        "sealed_at": datetime.fromisoformat(stored.created_at),
        "action": translator.messages["event_actions"][stored.action],
        "sources": _format_sources(index, event.data, translator) or None,
        "receiver": index.get_facility_name(event.data.get("toFacilityId")),
    }
    if stored.action not in SNAPSHOT_ACTIONS:
        return cells | {"details": "; ".join(values.values()) or None}
    for field in values.keys() & _FIELD_COLUMNS:
        cells[field] = _parse_field(field, values[field], translator)
    return cells


def _parse_field(field: str, value: str, translator: Translator) -> Cell:
    if field in _FIELD_PARSERS:
        return _FIELD_PARSERS[field](value)
    enum_names: dict[str, str] = translator.messages["values"].get(field, {})
    return enum_names.get(value, value)


def _format_sources(index: PathIndex, data: Values, translator: Translator) -> str:
    """Name a lot's inputs with their weights, or the seed batches of a harvest's cycles."""

    def get_code(subject_id: str) -> str:
        subject = index.subjects.get(subject_id)
        return (subject and get_event_label(index, subject)) or subject_id

    input_names = [
        f"{get_code(lot_input['lotId'])} "
        f"({translator.format_field('weightKg', lot_input['weightKg'])})"
        for lot_input in data.get("inputs", ())
    ]
    return "; ".join(sorted(input_names or set(map(get_code, data.get("sourceCycleIds", ())))))
