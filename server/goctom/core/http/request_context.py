"""Gives each request an id, default reply headers and one log line."""

import secrets
import time

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from goctom.core.errors import ApiError, CommonErrorCode
from goctom.core.http.responses import build_error_response

logger = structlog.get_logger()


class RequestContextMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-ID"] = request_id
                headers["X-Content-Type-Options"] = "nosniff"
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception:
            logger.exception("unhandled_error")
            if status_code is not None:
                # Uvicorn drops the connection, so the client sees that the reply is incomplete.
                raise
            error = ApiError(CommonErrorCode.INTERNAL_ERROR, f"Request {request_id} failed")
            await build_error_response(error)(scope, receive, send_with_headers)
        finally:
            # The operation id stands for the URL, which can hold an invite code or a signature.
            logger.info(
                "request",
                method=scope["method"],
                operation=scope["route"].name if "route" in scope else None,
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
