"""The `goctom` command."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import TemporaryFile
from typing import Annotated, NoReturn, TypeVar

import typer
import uvicorn
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from goctom.audit.command import run_audit_command
from goctom.core.database import create_session_factory, get_engine
from goctom.core.errors import ApiError
from goctom.core.garbage_collection import configure_garbage_collector
from goctom.core.logs import configure_logging
from goctom.core.settings import ENVIRONMENT_PREFIX, MailSettings, MigrationSettings, Settings
from goctom.inspections import facility_status
from goctom.ledger.startup import (
    LedgerConfigurationError,
    check_ledger_key,
    check_ledger_privileges,
)
from goctom.migrations.runner import MigrationError, check_schema_version, migrate_database

MAX_WEBSOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 15
# Uvicorn's default of 5 s restarts workers endlessly on a host where importing takes longer.
WORKER_HEALTHCHECK_TIMEOUT_SECONDS = 120

SettingsT = TypeVar("SettingsT", bound=BaseSettings)
AgencyCode = Annotated[str, typer.Argument(help="The code shown on the agency's Profile screen.")]

app = typer.Typer(
    help="The Gốc Tôm server. It reads its settings from GOCTOM_* environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@app.command("migrate")
def run_migrations() -> None:
    """Upgrade the schema and grant the application role its privileges."""
    settings = _load_settings(MigrationSettings)
    with _report_errors():
        migrate_database(settings)
    typer.echo("The database is up to date.")


@app.command("serve")
def run_server(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Worker processes; one per core.")] = 1,
    trusted_proxies: Annotated[
        str, typer.Option(help="Comma-separated addresses or networks that set X-Forwarded-For.")
    ] = "127.0.0.1",
) -> None:
    """Check the configuration, then serve the API."""
    settings = _load_settings(Settings)
    _load_settings(MailSettings)
    with _open_transaction(settings) as session:
        check_ledger_privileges(session)
    _check_photo_directory(settings)

    # Uvicorn's supervisor reports a worker's death at INFO. Workers configure their own logging.
    configure_logging(library_level=logging.INFO)
    uvicorn.run(
        "goctom.app:create_app_from_environment",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=trusted_proxies,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_SECONDS,
        server_header=False,
        log_config=None,
        access_log=False,
    )


@app.command()
def approve_agency(code: AgencyCode) -> None:
    """Give an agency's members inspector powers."""
    with _open_transaction(_load_settings(Settings)) as session:
        agency = facility_status.approve_agency(session, code)
    typer.echo(f"Approved {agency.name} ({agency.code}).")


@app.command()
def suspend_agency(code: AgencyCode) -> None:
    """Withdraw an agency's inspector powers."""
    with _open_transaction(_load_settings(Settings)) as session:
        agency = facility_status.suspend_agency(session, code)
    typer.echo(f"Suspended {agency.name} ({agency.code}).")


@app.command("audit")
def audit_ledger() -> None:
    """Verify every event, record and photo. The exit status is 1 if anything fails."""
    configure_garbage_collector()
    with _open_transaction(_load_settings(Settings)) as session:
        exit_status = run_audit_command(session)
    raise typer.Exit(exit_status)


def _load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        _exit_with_error(
            "\n".join(
                f"{ENVIRONMENT_PREFIX}{str(detail['loc'][0]).upper()}: {detail['msg']}"
                for detail in error.errors()
            )
        )


def _check_photo_directory(settings: Settings) -> None:
    directory = settings.photo_directory
    try:
        directory.mkdir(parents=True, exist_ok=True)
        TemporaryFile(dir=directory).close()
    except OSError as error:
        _exit_with_error(f"GOCTOM_PHOTO_DIRECTORY: cannot write to {directory}: {error.strerror}")


@contextmanager
def _open_transaction(settings: Settings) -> Iterator[Session]:
    """Yield a session, provided that the schema and the ledger key match this server."""
    session_factory = create_session_factory(settings)
    try:
        with _report_errors(), session_factory.begin() as session:
            check_schema_version(session.connection())
            check_ledger_key(session)
            yield session
    finally:
        get_engine(session_factory).dispose()


@contextmanager
def _report_errors() -> Iterator[None]:
    """Print the errors that an operator can fix as a message, without a traceback."""
    try:
        yield
    except (ApiError, LedgerConfigurationError, MigrationError) as error:
        _exit_with_error(str(error))
    except DBAPIError as error:
        _exit_with_error(f"PostgreSQL: {error.orig}")


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)
