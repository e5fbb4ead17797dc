"""Engines and sessions."""

import asyncio
from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.orm import Session, sessionmaker

from goctom.core.settings import Settings

# Connections per worker process. Requests never take more than REQUEST_CONNECTION_COUNT, so the
# rest stay available to sign-in, jobs, WebSocket authentication and streamed replies.
REQUEST_CONNECTION_COUNT = 8
BACKGROUND_CONNECTION_COUNT = 4

POOL_TIMEOUT_SECONDS = 5

_SESSION_SETTINGS = {
    # PostgreSQL drops the connections of a host that loses power, which releases the ledger lock.
    "tcp_user_timeout": "30s",
    "tcp_keepalives_idle": "10s",
    "tcp_keepalives_interval": "5s",
    # Overestimated recursive queries would be compiled although they read few rows.
    "jit": "off",
    # Verification compares columns as text, whatever the database's own defaults are.
    "datestyle": "ISO",
    "client_encoding": "UTF8",
}

# libpq parameters that turn an unreachable server into an error within seconds.
CONNECTION_PARAMETERS = {
    "connect_timeout": "3",
    "tcp_user_timeout": "10000",
    "keepalives_idle": "10",
    "keepalives_interval": "5",
    "options": " ".join(f"-c {name}={value}" for name, value in _SESSION_SETTINGS.items()),
}

ArgumentTypes = TypeVarTuple("ArgumentTypes")
ResultT = TypeVar("ResultT")


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args=CONNECTION_PARAMETERS,
        isolation_level="READ COMMITTED",
        pool_size=REQUEST_CONNECTION_COUNT,
        max_overflow=BACKGROUND_CONNECTION_COUNT,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Exception messages are logged, and bound parameters include email addresses.
        hide_parameters=True,
    )


def create_session_factory(settings: Settings) -> sessionmaker[Session]:
    engine = create_database_engine(settings.database_url)
    return sessionmaker(engine, expire_on_commit=False, info={"settings": settings})


def get_engine(session_factory: sessionmaker[Session]) -> Engine:
    engine: Engine = session_factory.kw["bind"]
    return engine


def get_settings(session: Session) -> Settings:
    """Return the settings of the application that opened `session`."""
    settings: Settings = session.info["settings"]
    return settings


async def run_in_transaction(
    session_factory: sessionmaker[Session],
    service: Callable[[Session, *ArgumentTypes], ResultT],
    *arguments: *ArgumentTypes,
) -> ResultT:
    """Call `service(session, *arguments)` from a coroutine, in a transaction of its own."""

    def call_service() -> ResultT:
        with session_factory.begin() as session:
            return service(session, *arguments)

    return await asyncio.to_thread(call_service)
