"""The caller and the Idempotency-Key, as typed FastAPI dependencies."""

import hashlib
import json
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from goctom.auth.caller import Caller, Member
from goctom.auth.errors import AuthErrorCode
from goctom.auth.idempotency import IdempotentRequest
from goctom.auth.tokens import authenticate_token
from goctom.core.dependencies import DatabaseSession
from goctom.core.errors import CommonErrorCode, ForbiddenError, UnauthorizedError

SEALING_THREAD_COUNT = 2

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_client_address(request: Request) -> str:
    """Return the peer's address, which Uvicorn takes from X-Forwarded-For for a trusted proxy."""
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]


async def require_caller(session: DatabaseSession, credentials: Credentials) -> Caller:
    if credentials is None:
        raise UnauthorizedError(CommonErrorCode.UNAUTHORIZED, "A bearer token is required")
    return await run_in_threadpool(authenticate_token, session, credentials.credentials)


CurrentCaller = Annotated[Caller, Depends(require_caller)]


async def find_member(session: DatabaseSession, credentials: Credentials) -> Member | None:
    """For public routes: no token is anonymous, and a refused token is still 401."""
    if credentials is None:
        return None
    return (await require_caller(session, credentials)).member


OptionalMember = Annotated[Member | None, Depends(find_member)]


async def require_member(caller: CurrentCaller) -> Member:
    if caller.member is None:
        raise ForbiddenError(AuthErrorCode.MEMBERSHIP_REQUIRED, "Create or join a facility first")
    return caller.member


CurrentMember = Annotated[Member, Depends(require_member)]


async def require_owner(member: CurrentMember) -> Member:
    if not member.is_owner:
        raise ForbiddenError(AuthErrorCode.OWNER_REQUIRED, "Only the facility's owner may do this")
    return member


CurrentOwner = Annotated[Member, Depends(require_owner)]


async def require_inspector(member: CurrentMember) -> Member:
    if not member.is_inspector:
        raise ForbiddenError(
            AuthErrorCode.INSPECTOR_REQUIRED, "Only a member of an approved agency may do this"
        )
    return member


CurrentInspector = Annotated[Member, Depends(require_inspector)]


async def open_idempotent_request(
    request: Request,
    session: DatabaseSession,
    caller: CurrentCaller,
    key: Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[ -~]{1,200}$")] = None,
) -> AsyncIterator[IdempotentRequest]:
    request_hash = _hash_request(request.scope["path"], await request.body())
    yield IdempotentRequest(session, caller.user_id, key, request_hash)


# Sealing requests serialize on the chain lock. More threads would only compete with its holder for
# the GIL, so the others wait here, in order of arrival.
Idempotency = Annotated[
    IdempotentRequest,
    Depends(open_idempotent_request, scope="function", max_concurrency=SEALING_THREAD_COUNT),
]


def _hash_request(path: str, body: bytes) -> str:
    """Hash a request so that JSON key order and whitespace make no difference."""
    try:
        content = json.dumps(json.loads(body or b"{}"), sort_keys=True)
    except (ValueError, RecursionError):
        content = body.hex()
    return hashlib.sha256(f"{path}\n{content}".encode()).hexdigest()
