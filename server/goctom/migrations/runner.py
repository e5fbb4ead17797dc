"""Upgrades the schema and grants the application role its privileges."""

import importlib
import pkgutil
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, MetaData, func, make_url, select

from goctom import models
from goctom.core.database import create_database_engine
from goctom.core.settings import MigrationSettings
from goctom.models.base import Base

_GRANTS = (
    "GRANT USAGE ON SCHEMA public TO {role}",
    "GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO {role}",
    "GRANT USAGE ON ALL SEQUENCES IN SCHEMA public TO {role}",
    "REVOKE ALL ON ledger_event, alembic_version FROM {role}",
    "GRANT SELECT, INSERT ON ledger_event TO {role}",
    "GRANT SELECT ON alembic_version TO {role}",
)


class MigrationError(Exception):
    """The database's roles or schema revision do not match what the server needs."""


def load_metadata() -> MetaData:
    """Import every model module and return the tables that they declare."""
    for module in pkgutil.iter_modules(models.__path__, f"{models.__name__}."):
        importlib.import_module(module.name)
    return Base.metadata


def migrate_database(settings: MigrationSettings) -> None:
    """Apply pending revisions and the grants in one transaction."""
    application_role = make_url(settings.database_url).username
    if application_role in (None, make_url(settings.migration_database_url).username):
        raise MigrationError(
            "GOCTOM_DATABASE_URL must name a role other than that of GOCTOM_MIGRATION_DATABASE_URL"
        )
    engine = create_database_engine(settings.migration_database_url)
    try:
        with engine.begin() as connection:
            _upgrade_schema(connection)
            role = connection.dialect.identifier_preparer.quote_identifier(application_role)
            for grant in _GRANTS:
                connection.exec_driver_sql(grant.format(role=role))
    finally:
        engine.dispose()


def check_schema_version(connection: Connection) -> None:
    expected = ScriptDirectory(Path(__file__).parent).get_current_head()
    actual = MigrationContext.configure(connection).get_current_revision()
    if actual != expected:
        raise MigrationError(
            f"The schema revision is {actual or 'missing'}, not {expected}; run `goctom migrate`"
        )


def _upgrade_schema(connection: Connection) -> None:
    # Hosts that deploy at the same time migrate one after another.
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("goctom_migrate"))))
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "goctom:migrations")
    command.upgrade(config, "head")
