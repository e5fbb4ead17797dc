"""The development API: python -m dev.server --database NAME --port N [--reset]."""

import logging
import shutil
import sys
from pathlib import Path
from typing import Annotated

import psycopg
import typer
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url

from dev.server.demo import print_demo_summary, seed_demo_data
from dev.server.logins import ConsoleMailer, SilentMailer, get_fixed_code
from goctom.app import create_app
from goctom.auth.mailer import Mailer
from goctom.core.logs import configure_logging
from goctom.core.settings import Settings
from tests.support.database import ADMIN_URL, Database, connect_as_admin

DATA_DIRECTORY = Path(__file__).parents[2] / ".dev"
HOST = "127.0.0.1"

# Written last, as the database's comment, so that interrupted seeding starts again from empty.
SEEDED_COMMENT = "goctom: seeded"
SEEDING_COMMENT = "goctom: seeding"

# End-to-end tests sign the same logins in far more often than production allows.
HOURLY_CODE_LIMIT = 100_000


def run_server(
    database_name: Annotated[str, typer.Option("--database")] = "goctom_dev",
    port: int = 8000,
    reset: Annotated[bool, typer.Option("--reset", help="Discard all data first.")] = False,
    prepare_only: Annotated[
        bool, typer.Option("--prepare-only", help="Print the demo logins and codes, then exit.")
    ] = False,
) -> None:
    """Create, migrate and seed the database as needed, then serve the API."""
    configure_logging(logging.WARNING)
    database = Database(database_name)
    comment = read_database_comment(database)
    if not reset and comment not in (None, SEEDING_COMMENT, SEEDED_COMMENT):
        sys.exit(f"Database {database.name} holds other data: use another name, or pass --reset.")

    if comment == SEEDED_COMMENT and not reset:
        database.migrate()
    else:
        create_demo_database(database, port)
    app = create_development_app(database, port, ConsoleMailer())
    if prepare_only:
        print_demo_summary(app)
    else:
        uvicorn.run(app, host=HOST, port=port, log_config=None)


def read_database_comment(database: Database) -> str | None:
    """Return the database's comment, or None if the database does not exist."""
    try:
        connection = connect_as_admin()
    except psycopg.OperationalError:
        sys.exit(
            f"Cannot connect to PostgreSQL at {make_url(ADMIN_URL)}: start it, or set DATABASE_URL."
        )
    with connection:
        row = connection.execute(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s",
            [database.name],
        ).fetchone()
    return None if row is None else row[0] or ""


def create_demo_database(database: Database, port: int) -> None:
    print(f"Creating database {database.name} with demo data", flush=True)
    database.recreate()
    database.execute_as_admin(f"COMMENT ON DATABASE {{database}} IS '{SEEDING_COMMENT}'")
    database.migrate()
    app = create_development_app(database, port, SilentMailer())
    shutil.rmtree(app.state.settings.photo_directory, ignore_errors=True)
    seed_demo_data(app)
    database.execute_as_admin(f"COMMENT ON DATABASE {{database}} IS '{SEEDED_COMMENT}'")


def create_development_app(database: Database, port: int, mailer: Mailer) -> FastAPI:
    settings = Settings(
        database_url=database.application_url,
        jwt_secret="development-jwt-secret-not-for-production",
        ledger_key="development-ledger-key-not-for-production",
        public_url=f"http://{HOST}:{port}",
        photo_directory=DATA_DIRECTORY / database.name / "photos",
        hourly_codes_per_email=HOURLY_CODE_LIMIT,
        hourly_codes_per_address=HOURLY_CODE_LIMIT,
    )
    app = create_app(settings, mailer, get_fixed_code)
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


typer.run(run_server)
