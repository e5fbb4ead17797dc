"""Shared fixtures. Each pytest process has its own migrated database, emptied before each test."""

import psycopg
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from goctom.app import create_app
from goctom.core.notifications import CHANNEL
from goctom.core.settings import Settings
from tests.factories.chain import Chain
from tests.support.accounts import AccountFactory
from tests.support.database import create_temporary_database, delete_all_rows
from tests.support.mail import RecordingMailer
from tests.support.server import build_environment, find_free_port, run_live_server


@pytest.fixture(scope="session")
def database():
    with create_temporary_database() as database:
        database.migrate()
        yield database


@pytest.fixture
def blank_database():
    """A second database, not migrated."""
    with create_temporary_database() as database:
        yield database


@pytest.fixture(scope="session")
def settings(database, tmp_path_factory):
    return Settings(
        database_url=database.application_url,
        jwt_secret="test-jwt-secret-0123456789abcdef0123",
        ledger_key="test-ledger-key-0123456789abcdef0123",
        public_url="https://goctom.example",
        photo_directory=tmp_path_factory.mktemp("photos"),
    )


@pytest.fixture(scope="session")
def shared_client(settings):
    with TestClient(create_app(settings, RecordingMailer())) as client:
        yield client


@pytest.fixture(scope="session")
def shared_owner_connection(database):
    with psycopg.connect(database.owner_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def empty_tables(shared_owner_connection):
    delete_all_rows(shared_owner_connection)


@pytest.fixture
def owner_connection(shared_owner_connection, empty_tables):
    """An autocommit connection that, unlike the application's, can alter the ledger."""
    return shared_owner_connection


@pytest.fixture
def client(shared_client, empty_tables):
    """An anonymous client. It is thread-safe, and concurrent requests use separate connections."""
    return shared_client


@pytest.fixture
def app(client):
    return client.app


@pytest.fixture
def mailer(app):
    app.state.mailer.codes.clear()
    return app.state.mailer


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def accounts(client, session_factory):
    return AccountFactory(client, session_factory)


@pytest.fixture
def chain(accounts):
    return Chain(accounts)


@pytest.fixture
def packed_chain(chain):
    """A chain with every record up to a sealed, unreleased product lot."""
    chain.create_up_to("product_lot")
    return chain


@pytest.fixture
def count_queries(app):
    """Return a function that calls `send_request` and counts the SQL statements that it ran."""
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    def count_statements(send_request):
        statements.clear()
        send_request()
        return len(statements)

    event.listen(app.state.engine, "before_cursor_execute", record_statement)
    yield count_statements
    event.remove(app.state.engine, "before_cursor_execute", record_statement)


@pytest.fixture
def collect_notifications(database):
    """Return a function that calls `request` and returns the NOTIFY payloads that it caused."""

    def send_and_collect(request):
        payloads = set()
        with psycopg.connect(database.owner_url, autocommit=True) as connection:
            connection.add_notify_handler(lambda notification: payloads.add(notification.payload))
            connection.execute(f"LISTEN {CHANNEL}")
            request()
            # A round trip delivers every notification that was committed before it.
            connection.execute("SELECT")
        return payloads

    return send_and_collect


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def environment(settings, smtp_port, empty_tables):
    return build_environment(settings, smtp_port)


@pytest.fixture
def live_server(environment, tmp_path):
    """A `goctom serve` subprocess on the same database as `client`."""
    with run_live_server(environment, tmp_path / "server.log") as server:
        yield server
