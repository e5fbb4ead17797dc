from fastapi import APIRouter

from goctom.auth.dependencies import CurrentCaller
from goctom.core.dependencies import DatabaseSession
from goctom.facilities import account
from goctom.facilities.schemas import AccountReply, AccountUpdate

router = APIRouter()


@router.get("/me")
def get_account(session: DatabaseSession, caller: CurrentCaller) -> AccountReply:
    return account.get_account(session, caller)


@router.patch("/me")
def update_account(
    body: AccountUpdate, session: DatabaseSession, caller: CurrentCaller
) -> AccountReply:
    return account.update_account(session, caller, body)


@router.delete("/me", status_code=204)
def delete_account(session: DatabaseSession, caller: CurrentCaller) -> None:
    """Erase the caller's email and name, and revoke all their tokens. Sealed records stay."""
    account.delete_account(session, caller)
