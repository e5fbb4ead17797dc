"""Whatever the database holds, the trace, its events and its page answer with Mismatch."""

import json
from itertools import filterfalse

import pytest
from sqlalchemy import ARRAY, Date, DateTime, Integer, Numeric, String, Uuid, text
from sqlalchemy.orm import Session

from goctom.core.database import create_database_engine
from goctom.core.pagination import PageRequest
from goctom.models.account import Locale
from goctom.models.base import Base
from goctom.trace.page.rendering import render_trace_page
from goctom.trace.service import list_trace_events, trace_product

TABLE_NAMES = (
    "facility",
    "seed_batch",
    "farm_cycle",
    "pond_log",
    "lot",
    "lot_input",
    "trip",
    "product_lot",
    "handover",
    "ledger_event",
)
PARTLY_SEALED_TABLES = {
    "facility": ("id", "code", "name", "role", "district", "lat", "lng", "status"),
    "lot_input": ("record_id", "lot_id", "weight_kg", "used_by_facility_id"),
}
SEQS = range(1, 20)
MALFORMED_VALUES = {
    ARRAY: "ARRAY[[NULL::uuid], [gen_random_uuid()]]",
    Date: "'infinity'",
    DateTime: "'-infinity'",
    Integer: "-coalesce({column}, 1)",
    Numeric: "'NaN'",
    String: "'<b>' || left(md5(random()::text), 20)",
    Uuid: "gen_random_uuid()",
}


@pytest.fixture
def list_undetected(database, settings, product):
    """Return those of the given statements after which the trace is still Verified.

    Each runs in its own transaction, which is rolled back, so that they can share one chain.
    """
    engine = create_database_engine(database.owner_url)
    code = product["traceCode"]

    def is_detected(statement):
        with Session(engine, info={"settings": settings}) as session:
            session.execute(text("SET LOCAL session_replication_role = replica"))
            session.connection().exec_driver_sql(statement)
            list_trace_events(session, code, None, None, PageRequest()).model_dump_json()
            trace = trace_product(session, code)
        page = render_trace_page(trace, Locale.EN, settings.public_url)
        assert "<b>" not in page
        return json.loads(trace.model_dump_json())["badge"] == "mismatch"

    yield lambda *statements: list(filterfalse(is_detected, statements))
    engine.dispose()


def build_update(column):
    [value] = [sql for base, sql in MALFORMED_VALUES.items() if isinstance(column.type, base)]
    return f"UPDATE {column.table.name} SET {column.name} = {value.format(column=column.name)}"


@pytest.mark.parametrize("table_name", TABLE_NAMES)
def test_malformed_value_in_any_column_is_detected(list_undetected, table_name):
    table = Base.metadata.tables[table_name]
    columns = [table.c[name] for name in PARTLY_SEALED_TABLES.get(table_name, table.c.keys())]

    assert list_undetected(*map(build_update, columns)) == []


def test_emptied_table_is_detected(list_undetected):
    assert list_undetected(*(f"DELETE FROM {name}" for name in TABLE_NAMES)) == []


def test_deletion_of_any_one_event_is_detected(list_undetected):
    assert list_undetected(*(f"DELETE FROM ledger_event WHERE seq = {seq}" for seq in SEQS)) == []


@pytest.mark.parametrize(
    "assignment", ["payload = '{'", "subject_type = 'boat', subject_id = gen_random_uuid()"]
)
def test_corruption_of_any_one_event_is_detected(list_undetected, assignment):
    statements = (f"UPDATE ledger_event SET {assignment} WHERE seq = {seq}" for seq in SEQS)

    assert list_undetected(*statements) == []


def test_payload_that_is_not_a_json_object_is_detected(list_undetected):
    payloads = ("''", "'null'", "'[]'", "repeat('[', 100000)")

    assert list_undetected(*(f"UPDATE ledger_event SET payload = {sql}" for sql in payloads)) == []


def test_cyclic_inputs_is_detected(list_undetected):
    every_lot_from_every_lot = (
        "INSERT INTO lot_input (record_id, lot_id, weight_kg) "
        "SELECT made.id, used.id, 1 FROM lot AS made, lot AS used ON CONFLICT DO NOTHING"
    )

    assert list_undetected(every_lot_from_every_lot) == []


def test_row_with_the_id_of_a_row_in_another_table_is_detected(list_undetected):
    statements = [
        f"UPDATE {name} SET id = (SELECT id FROM {other_name} LIMIT 1)"
        for name in ("trip", "farm_cycle", "product_lot")
        for other_name in ("pond_log", "handover", "facility")
    ]

    assert list_undetected(*statements) == []
