import json
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import UUID

import pytest
from psycopg.errors import InsufficientPrivilege
from pydantic import SecretStr
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from goctom.ledger.append import append_event
from goctom.ledger.key import get_ledger_key
from goctom.ledger.queries import list_event_batch
from goctom.ledger.startup import LedgerConfigurationError, check_ledger_key
from goctom.ledger.verifier import verify_event
from goctom.models.ledger import EventAction, EventType, SubjectType


def append_commit(session, **overrides):
    arguments = {
        "event_type": EventType.SEAL,
        "action": EventAction.COMMIT,
        "subject_type": SubjectType.LOT,
        "subject_id": UUID(int=1),
        "facility_id": UUID(int=2),
        "actor_user_id": "user-1",
        "data": {"weightKg": "500.000"},
    }
    return append_event(session, **arguments | overrides)


def seal_event(session_factory, **overrides):
    with session_factory.begin() as session:
        return append_commit(session, **overrides)


def list_stored_events(session_factory):
    with session_factory() as session:
        return list_event_batch(session, after_seq=None)


def test_first_event_follows_the_genesis_hash(session_factory):
    seal_event(session_factory)

    [event] = list_stored_events(session_factory)
    assert (event.seq, event.prev_hash) == (1, "0" * 64)


def test_photo_hashes_are_sealed_in_sorted_order(session_factory):
    seal_event(session_factory, photos=["b" * 64, "a" * 64])

    [event] = list_stored_events(session_factory)

    assert json.loads(event.payload)["photos"] == ["a" * 64, "b" * 64]


def test_payload_repeats_the_columns(session_factory):
    appended = seal_event(session_factory)

    [event] = list_stored_events(session_factory)
    assert json.loads(event.payload) == {
        "version": 1,
        "id": str(appended.id),
        "type": "seal",
        "action": "commit",
        "subjectType": "lot",
        "subjectId": "00000000-0000-0000-0000-000000000001",
        "facilityId": "00000000-0000-0000-0000-000000000002",
        "refEventId": None,
        "data": {"weightKg": "500.000"},
        "photos": [],
    }


def test_rolled_back_event_leaves_no_gap(session_factory):
    with session_factory() as session:
        append_commit(session)
        session.rollback()

    assert seal_event(session_factory).seq == 1


def test_concurrent_writers_form_one_chain(session_factory):
    with ThreadPoolExecutor(8) as executor:
        list(executor.map(seal_event, [session_factory] * 200))

    events = list_stored_events(session_factory)
    assert [event.seq for event in events] == list(range(1, 201))
    assert [event.prev_hash for event in events[1:]] == [event.hash for event in events[:-1]]


def test_event_on_a_whole_second_verifies_in_another_time_zone(session_factory, monkeypatch):
    whole_second = datetime(2027, 1, 7, 22, 30, tzinfo=UTC)
    monkeypatch.setattr("goctom.ledger.append.get_current_time", lambda: whole_second)
    seal_event(session_factory)

    with session_factory() as session:
        session.execute(text("SET LOCAL TIME ZONE 'Asia/Ho_Chi_Minh'"))
        [event] = list_event_batch(session, after_seq=None)
        verified = verify_event(event, get_ledger_key(session))

    assert verified.stored.created_at == "2027-01-07T22:30:00.000Z"


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE ledger_event SET hash = 'forged'",
        "DELETE FROM ledger_event",
        "TRUNCATE ledger_event",
        "DROP TABLE ledger_event",
    ],
)
def test_postgresql_denies_the_application_role_any_change(session_factory, statement):
    with session_factory() as session, pytest.raises(DBAPIError) as raised:
        session.execute(text(statement))

    assert isinstance(raised.value.orig, InsufficientPrivilege)


def test_key_check_refuses_another_key(session_factory, settings):
    seal_event(session_factory)
    other_settings = settings.model_copy(update={"ledger_key": SecretStr("x" * 32)})

    with (
        session_factory(info={"settings": other_settings}) as session,
        pytest.raises(LedgerConfigurationError, match="GOCTOM_LEDGER_KEY"),
    ):
        check_ledger_key(session)


@pytest.mark.parametrize("forged_seq", [1, 2])
def test_key_check_tolerates_one_forged_signature(session_factory, owner_connection, forged_seq):
    seal_event(session_factory)
    seal_event(session_factory)
    owner_connection.execute("UPDATE ledger_event SET signature = '' WHERE seq = %s", [forged_seq])

    with session_factory() as session:
        assert check_ledger_key(session) is None
