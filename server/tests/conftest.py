"""Shared fixtures. Each pytest process has its own migrated database, emptied before each test."""

import secrets

import psycopg
import pytest
from fastapi.testclient import TestClient

from goctom.app import create_app
from goctom.core.settings import Settings
from tests.factories.chain import Chain
from tests.support.accounts import AccountFactory
from tests.support.database import Database, delete_all_rows
from tests.support.mail import RecordingMailer
from tests.support.server import build_environment, find_free_port, run_live_server


@pytest.fixture(scope="session")
def database():
    database = Database(f"goctom_test_{secrets.token_hex(4)}")
    try:
        database.recreate()
        database.migrate()
        yield database
    finally:
        database.drop()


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
