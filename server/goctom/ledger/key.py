"""Access to the signing key, which is never stored in the database."""

from sqlalchemy.orm import Session

from goctom.core.database import get_settings


def get_ledger_key(session: Session) -> str:
    return get_settings(session).ledger_key.get_secret_value()
