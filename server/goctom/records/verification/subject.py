"""A record, handover or facility, together with the events that seal it."""

from dataclasses import dataclass, field
from typing import Any

from goctom.ledger.verifier import IntactEvent, StoredEvent, verify_event
from goctom.models.ledger import EventAction, SubjectType

# A row or sealed `data`, by camelCase key, with values in their sealed text form.
Values = dict[str, Any]

# The actions whose `data` is a full copy of the row.
SNAPSHOT_ACTIONS = frozenset(
    {
        EventAction.COMMIT,
        EventAction.ARRIVE,
        EventAction.CORRECT,
        EventAction.SEND,
        EventAction.ACCEPT,
        EventAction.REJECT,
        EventAction.CANCEL,
        EventAction.APPROVE,
    }
)

RECALLABLE_TYPES = frozenset(
    {SubjectType.SEED_BATCH, SubjectType.FARM_CYCLE, SubjectType.LOT, SubjectType.PRODUCT_LOT}
)


@dataclass(slots=True)
class Subject:
    """`type`, `row`, `attachments` and `altered_events` are untrusted and may hold any text."""

    type: str
    id: str
    row: Values | None
    # Rows of other tables that belong to this subject, by table name.
    attachments: dict[str, list[Values]] = field(default_factory=dict)
    events: list[IntactEvent] = field(default_factory=list)
    altered_events: list[StoredEvent] = field(default_factory=list)
    latest_snapshot: IntactEvent | None = None

    @property
    def sealed(self) -> Values:
        """The current sealed values; empty when no intact event holds them."""
        return self.latest_snapshot.data if self.latest_snapshot else {}

    def add_event(self, stored: StoredEvent, ledger_key: str) -> None:
        """Verify and add the next event in `seq` order."""
        event = verify_event(stored, ledger_key)
        if event is None:
            self.altered_events.append(stored)
        # A forged row may reuse the id of a subject in another table.
        elif stored.subject_type == self.type:
            self.events.append(event)
            if stored.action in SNAPSHOT_ACTIONS:
                self.latest_snapshot = event

    def list_events(self, *actions: EventAction) -> list[IntactEvent]:
        return [event for event in self.events if event.stored.action in actions]


def parse_subject_type(text: str) -> SubjectType | None:
    return SubjectType(text) if text in tuple(SubjectType) else None
