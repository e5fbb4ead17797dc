"""FastAPI dependencies that every router shares."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Query, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session, sessionmaker

from goctom.core.database import REQUEST_CONNECTION_COUNT
from goctom.core.limits import MAX_PAGE_SIZE
from goctom.core.pagination import DEFAULT_PAGE_SIZE, MAX_CURSOR_LENGTH, PageRequest
from goctom.core.settings import Settings

# Dependencies that do no I/O are coroutines, because FastAPI sends plain functions to a thread.


async def get_app_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_session_factory(connection: HTTPConnection) -> sessionmaker[Session]:
    session_factory: sessionmaker[Session] = connection.app.state.session_factory
    return session_factory


async def open_transaction(request: Request) -> AsyncIterator[Session]:
    """Yield the request's session; commit it before the reply, or roll it back on an error.

    GET requests read one snapshot. Otherwise a correction committed between two of their queries
    would verify as a mismatch.
    """
    state = request.app.state
    is_read_only = request.method in ("GET", "HEAD")
    session = state.session_factory(bind=state.snapshot_engine if is_read_only else state.engine)
    try:
        yield session
        if session.in_transaction():
            await run_in_threadpool(session.commit)
    finally:
        if session.in_transaction():
            await run_in_threadpool(session.close)


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


AppSettings = Annotated[Settings, Depends(get_app_settings)]
SessionFactory = Annotated[sessionmaker[Session], Depends(get_session_factory)]
PageQuery = Annotated[PageRequest, Depends(get_page_request)]

# A session keeps its connection between thread-pool calls. Without max_concurrency, requests
# waiting for a connection occupy every thread and deadlock those that hold one.
DatabaseSession = Annotated[
    Session, Depends(open_transaction, scope="function", max_concurrency=REQUEST_CONNECTION_COUNT)
]
