import psycopg
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from goctom.migrations.runner import load_metadata


def test_migrations_match_the_models(session_factory):
    with session_factory() as session:
        context = MigrationContext.configure(session.connection())

        assert compare_metadata(context, load_metadata()) == []


def test_migrating_again_revokes_extra_ledger_privileges(database, owner_connection):
    owner_connection.execute(f"GRANT ALL ON ledger_event TO {database.role_name}")

    database.migrate()

    with (
        psycopg.connect(database.application_url) as connection,
        pytest.raises(psycopg.errors.InsufficientPrivilege),
    ):
        connection.execute("DELETE FROM ledger_event")
