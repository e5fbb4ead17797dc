"""Decides which of a facility's sealed certificates are current."""

from collections.abc import Iterable

from goctom.ledger.verifier import IntactEvent


def fold_certificate_text(text: str) -> str:
    """Return the form in which schemes and numbers are compared: without case or spacing."""
    return "".join(text.casefold().split())


def list_current_certificates(events: Iterable[IntactEvent]) -> list[IntactEvent]:
    """Keep the last of the `certify` events, given in `seq` order, for each scheme and number."""
    latest_events = {
        tuple(fold_certificate_text(event.data[key]) for key in ("scheme", "number")): event
        for event in events
    }
    return list(latest_events.values())
