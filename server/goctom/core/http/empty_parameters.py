"""Treats a query parameter without a value, as in `?q=&role=&limit=`, as absent."""

from starlette.types import ASGIApp, Receive, Scope, Send


class EmptyParameterMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            pairs = scope["query_string"].split(b"&")
            scope["query_string"] = b"&".join(pair for pair in pairs if pair.partition(b"=")[2])
        await self.app(scope, receive, send)
