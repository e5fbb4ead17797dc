"""Publishes changes to every server process through PostgreSQL's NOTIFY.

Notifications are delivered when the transaction commits, and dropped when it rolls back. A payload
is `<topic>:<facility id>`, or `access:<user id>` when a user's token or membership has ended.
"""

from collections.abc import Iterable
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

CHANNEL = "goctom_changes"
ACCESS_TOPIC = "access"

_NOTIFY = text(f"SELECT pg_notify('{CHANNEL}', unnest(CAST(:payloads AS text[])))")


class Topic(StrEnum):
    FACILITY = auto()
    MEMBERS = auto()
    PONDS = auto()
    RECORDS = auto()
    HANDOVERS = auto()
    RECALLS = auto()
    INSPECTIONS = auto()


def notify_facilities(session: Session, facility_ids: Iterable[UUID], topic: Topic) -> None:
    """Tell the connected members of each facility that their data on `topic` is stale."""
    payloads = [f"{topic}:{facility_id}" for facility_id in facility_ids]
    session.connection().execute(_NOTIFY, {"payloads": payloads})


def notify_access_change(session: Session, user_id: str) -> None:
    """Make each WebSocket of `user_id` authenticate again."""
    session.connection().execute(_NOTIFY, {"payloads": [f"{ACCESS_TOPIC}:{user_id}"]})
