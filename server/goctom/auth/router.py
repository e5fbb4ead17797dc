from fastapi import APIRouter, Request

from goctom.auth import sign_in, tokens
from goctom.auth.dependencies import ClientAddress, CurrentCaller
from goctom.auth.mailer import Mailer
from goctom.auth.schemas import CodeReply, CodeRequest, SignInReply, SignInRequest
from goctom.core.database import run_in_transaction
from goctom.core.dependencies import DatabaseSession, SessionFactory
from goctom.core.errors import UnavailableError

router = APIRouter(tags=["auth"])


@router.post("/auth/request")
async def request_code(
    body: CodeRequest, request: Request, session_factory: SessionFactory, address: ClientAddress
) -> CodeReply:
    """Email a sign-in code. The reply is the same whether or not the account exists."""
    mailer: Mailer = request.app.state.mailer
    code: str = request.app.state.generate_code()
    # Separate transactions: a slow mail server must not hold a database connection.
    await run_in_transaction(session_factory, sign_in.record_code_request, body.email, address)
    try:
        await mailer.send_code(body.email, code, body.locale)
    except UnavailableError:
        await run_in_transaction(session_factory, sign_in.revert_code_request, body.email)
        raise
    await run_in_transaction(session_factory, sign_in.store_code, body, code)
    return CodeReply(expires_in_seconds=sign_in.CODE_LIFETIME.seconds)


@router.post("/auth/verify")
def verify_code(body: SignInRequest, session: DatabaseSession) -> SignInReply:
    """Exchange a sign-in code for a bearer token."""
    stored_code = sign_in.record_code_attempt(session, body.email)
    session.commit()  # The attempt stays counted when the code is incorrect.
    return sign_in.redeem_code(session, stored_code, body.code)


@router.post("/auth/sign-out", status_code=204)
def sign_out(session: DatabaseSession, caller: CurrentCaller) -> None:
    """Revoke the caller's token. The user's other devices stay signed in."""
    tokens.revoke_token(session, caller)
