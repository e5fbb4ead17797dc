"""HTTP routes that summarise the caller's facility."""

from fastapi import APIRouter

from goctom.auth.dependencies import CurrentMember
from goctom.core.dependencies import DatabaseSession
from goctom.home import balances, service
from goctom.home.schemas import BalancesReply, HomeReply

router = APIRouter(tags=["home"])


@router.get("/home")
def get_home(session: DatabaseSession, member: CurrentMember) -> HomeReply:
    return service.get_home(session, member)


@router.get("/balances")
def get_balances(session: DatabaseSession, member: CurrentMember) -> BalancesReply:
    """Return the stock, cycles and recent receivers that forms and handovers need offline."""
    return balances.get_balances(session, member)
