"""Assembles the ASGI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import structlog
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from goctom.audit.router import router as audit_router
from goctom.auth.mailer import Mailer, SmtpMailer
from goctom.auth.router import router as auth_router
from goctom.auth.sign_in import CodeGenerator, generate_sign_in_code
from goctom.core.database import create_session_factory, get_engine
from goctom.core.garbage_collection import configure_garbage_collector
from goctom.core.http.body_limit import BodyLimitMiddleware
from goctom.core.http.empty_parameters import EmptyParameterMiddleware
from goctom.core.http.exception_handlers import add_exception_handlers
from goctom.core.http.health import router as health_router
from goctom.core.http.openapi import ERROR_RESPONSES, GocTomApi
from goctom.core.http.request_context import RequestContextMiddleware
from goctom.core.limits import MAX_JSON_BYTES, MAX_PHOTO_BYTES
from goctom.core.logs import configure_logging
from goctom.core.settings import MailSettings, Settings
from goctom.facilities.router import router as facilities_router
from goctom.handovers.router import router as handovers_router
from goctom.home.router import router as home_router
from goctom.inspections.router import router as inspections_router
from goctom.jobs import start_scheduler
from goctom.live.listener import listen_for_changes
from goctom.live.router import router as live_router
from goctom.live.subscriptions import SubscriptionRegistry
from goctom.recalls.router import router as recalls_router
from goctom.records.photo_router import router as photos_router
from goctom.records.router import router as records_router
from goctom.reports.router import router as reports_router
from goctom.trace.router import router as trace_router

ROUTERS = (
    auth_router,
    facilities_router,
    photos_router,
    records_router,
    handovers_router,
    recalls_router,
    home_router,
    inspections_router,
    trace_router,
    audit_router,
    reports_router,
    live_router,
    health_router,
)

MULTIPART_OVERHEAD_BYTES = 16 * 1024

logger = structlog.get_logger()


def create_api() -> FastAPI:
    """Return the routes and middleware alone, which is all that the OpenAPI export needs."""
    app = GocTomApi(
        title="Gốc Tôm API",
        version=version("goctom"),
        lifespan=_run_background_tasks,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        # These pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    add_exception_handlers(app)
    app.add_middleware(EmptyParameterMiddleware)
    app.add_middleware(
        BodyLimitMiddleware,
        max_bytes=MAX_JSON_BYTES,
        max_bytes_by_path={"/photos": MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES},
    )
    app.add_middleware(GZipMiddleware, minimum_size=1024, compresslevel=5)
    app.add_middleware(RequestContextMiddleware)
    return app


def create_app(
    settings: Settings, mailer: Mailer, generate_code: CodeGenerator = generate_sign_in_code
) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.generate_code = generate_code
    app.state.session_factory = create_session_factory(settings)
    app.state.engine = get_engine(app.state.session_factory)
    app.state.snapshot_engine = app.state.engine.execution_options(
        isolation_level="REPEATABLE READ"
    )
    return app


def create_app_from_environment() -> FastAPI:
    """Build the application of one `goctom serve` worker."""
    configure_logging()
    app = create_app(Settings(), SmtpMailer(MailSettings()))
    configure_garbage_collector()
    return app


@asynccontextmanager
async def _run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    state = app.state
    state.subscriptions = SubscriptionRegistry()
    listener = asyncio.create_task(
        listen_for_changes(state.settings.database_url, state.subscriptions)
    )
    scheduler = start_scheduler(state.session_factory)
    logger.info("worker_started", version=app.version)
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
        listener.cancel()
        await asyncio.wait([listener])
        state.engine.dispose()
