"""Builds the `data` of an event that amends an earlier one, without sealing a tampered value."""

from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy.orm import Session

from goctom.core.errors import CommonErrorCode, ConflictError
from goctom.ledger.key import get_ledger_key
from goctom.ledger.queries import list_subject_events
from goctom.ledger.verifier import IntactEvent, verify_event


def get_amendable_event(session: Session, subject_id: UUID, actions: Iterable[str]) -> IntactEvent:
    """Return the subject's latest event with one of `actions`, which must pass verification."""
    events = list_subject_events(session, subject_id, actions)
    event = verify_event(events[-1], get_ledger_key(session)) if events else None
    if event is None:
        raise ConflictError(
            CommonErrorCode.CONFLICT,
            f"The latest ledger event of subject {subject_id} is missing or fails verification",
        )
    return event


def merge_changed_data(
    event: IntactEvent, previous_data: Mapping[str, object], current_data: Mapping[str, object]
) -> dict[str, object]:
    """Return the data of `event`, updated with the changes from `previous_data` to `current_data`.

    Unchanged values come from the ledger, not the row, so a tampered column is never sealed anew.
    """
    changes = {key: value for key, value in current_data.items() if value != previous_data[key]}
    return {**event.data, **changes}
