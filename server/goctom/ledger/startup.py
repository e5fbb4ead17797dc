"""Checks that the server runs before it accepts requests."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from goctom.ledger.key import get_ledger_key
from goctom.ledger.queries import list_events, select_events
from goctom.ledger.verifier import has_valid_signature
from goctom.models.ledger import LedgerEvent


class LedgerConfigurationError(Exception):
    """The configured key or database role would damage the ledger."""


def check_ledger_key(session: Session) -> None:
    """Raise unless the ledger is empty or the key signed its first or last event.

    One match is enough, so that a single tampered event cannot keep the server down.
    """
    first_seq = select(func.min(LedgerEvent.seq)).scalar_subquery()
    last_seq = select(func.max(LedgerEvent.seq)).scalar_subquery()
    events = list_events(session, select_events(LedgerEvent.seq.in_([first_seq, last_seq])))
    ledger_key = get_ledger_key(session)
    if events and not any(has_valid_signature(event, ledger_key) for event in events):
        raise LedgerConfigurationError(
            "GOCTOM_LEDGER_KEY matches neither the first nor the last ledger event; "
            "set it to the key that signed this database"
        )


def check_ledger_privileges(session: Session) -> None:
    """Raise if the connected role can change or remove ledger events."""
    table_name = LedgerEvent.__tablename__
    role_name, can_update, can_delete = session.execute(
        select(
            func.current_user(),
            func.has_any_column_privilege(table_name, "UPDATE"),
            func.has_table_privilege(table_name, "DELETE, TRUNCATE"),
        )
    ).one()
    if can_update or can_delete:
        raise LedgerConfigurationError(
            f"role {role_name!r} in GOCTOM_DATABASE_URL can update or delete rows of "
            f"{table_name}; use a role that has only INSERT and SELECT there"
        )
