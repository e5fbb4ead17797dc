"""Issues, checks and revokes session tokens."""

from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from goctom.auth.caller import Caller, Member
from goctom.core.calendar import get_current_time
from goctom.core.database import get_settings
from goctom.core.errors import CommonErrorCode, UnauthorizedError
from goctom.core.notifications import notify_access_change
from goctom.models.account import UserSession
from goctom.models.facility import Facility, Membership

TOKEN_LIFETIME = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"

_SELECT_CALLER = (
    select(UserSession.user_id, Facility.id, Facility.role, Facility.status, Membership.is_owner)
    .outerjoin(Membership, Membership.user_id == UserSession.user_id)
    .outerjoin(Facility, Facility.id == Membership.facility_id)
    .where(UserSession.id == bindparam("session_id"))
)


def issue_token(session: Session, user_id: str) -> str:
    session_id, expires_at = uuid4(), get_current_time() + TOKEN_LIFETIME
    session.add(UserSession(id=session_id, user_id=user_id, expires_at=expires_at))
    claims = {"sub": user_id, "jti": str(session_id), "exp": expires_at}
    return jwt.encode(claims, _load_signing_key(session), TOKEN_ALGORITHM)


def authenticate_token(session: Session, token: str) -> Caller:
    """Return the user of `token` with the membership as it is now, in one query."""
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(session),
            [TOKEN_ALGORITHM],
            options={"require": ["exp", "jti"]},
        )
        session_id = UUID(claims["jti"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise UnauthorizedError(
            CommonErrorCode.UNAUTHORIZED, "The bearer token is invalid or expired"
        ) from error

    row = session.connection().execute(_SELECT_CALLER, {"session_id": session_id}).first()
    if row is None:
        raise UnauthorizedError(CommonErrorCode.UNAUTHORIZED, "The bearer token was revoked")
    user_id, facility_id, role, status, is_owner = row
    member = Member(user_id, facility_id, role, status, is_owner) if facility_id else None
    return Caller(user_id, session_id, member)


def revoke_token(session: Session, caller: Caller) -> None:
    session.execute(delete(UserSession).where(UserSession.id == caller.session_id))
    notify_access_change(session, caller.user_id)


def revoke_all_tokens(session: Session, user_id: str) -> None:
    session.execute(delete(UserSession).where(UserSession.user_id == user_id))
    notify_access_change(session, user_id)


def _load_signing_key(session: Session) -> jwt.Key:
    return jwt.Key.load(get_settings(session).jwt_secret.get_secret_value(), TOKEN_ALGORITHM)
